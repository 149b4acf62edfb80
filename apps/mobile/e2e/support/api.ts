import type { CoupleInput } from '@duvak/api-types';

import { createApiClient, readResponse, type ApiClient } from '../../src/services/api-client';

export interface Login {
  phone: string;
  password: string;
}

const SEED_PASSWORD = 'duvak-demo';

export const STAFF_LOGIN: Login = { phone: '0555 000 00 00', password: SEED_PASSWORD };

/** Returns the login of a seeded couple; 1 is Elif & Mert. It needs `hasDemoData`. */
export function getDemoCoupleLogin(coupleNumber: number): Login {
  return { phone: `0555 000 00 0${coupleNumber}`, password: SEED_PASSWORD };
}

/** Returns a client with a new session, to arrange and verify state outside the screens. */
export async function signInToApi(apiUrl: string, login: Login) {
  const { token } = await readResponse(
    createApiClient({ apiUrl }).POST('/auth/login', { body: login }),
  );
  return createApiClient({ apiUrl, headers: { Authorization: `Bearer ${token}` } });
}

export async function createCouple(staffApi: ApiClient, overrides?: Partial<CoupleInput>) {
  const body = {
    partnerNames: ['Elif', 'Mert'],
    phone: '0532 123 45 67',
    weddingDate: '2027-06-12',
    ...overrides,
  };
  const { couple, credentials } = await readResponse(staffApi.POST('/couples', { body }));
  const login: Login = { phone: credentials.username, password: credentials.password };
  return { ...couple, login, params: { path: { coupleId: couple.id } } };
}
