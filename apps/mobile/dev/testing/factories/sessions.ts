import type { Role, Session } from '@duvak/api-types';

export const COUPLE_ID = 'couple-1';

export function createSession(role: Role, overrides?: Partial<Session>): Session {
  return {
    token: `${role}-token`,
    expiresAt: '2999-01-01T00:00:00Z',
    account: {
      id: `${role}-account`,
      role,
      username: '+905321234567',
      ...(role === 'couple' ? { coupleId: COUPLE_ID } : { staffName: 'Lale Aydın' }),
    },
    ...overrides,
  };
}
