import type { Couple } from '@duvak/api-types';

import { COUPLE_ID } from './sessions';

export function createCouple(overrides?: Partial<Couple>): Couple {
  return {
    id: COUPLE_ID,
    partnerNames: ['Elif', 'Mert'],
    phoneE164: '+905321234567',
    weddingDate: '2027-06-12',
    stage: 'agreement',
    timeline: [{ stage: 'agreement', reachedOn: '2027-01-04' }],
    pendingActions: [],
    favouriteLimit: 80,
    favouriteCount: 0,
    photoCount: 0,
    selectionStatus: 'open',
    credentialsDeliveryStatus: 'sent',
    credentialsIssuedAt: '2027-01-04T09:00:00Z',
    hasSignedIn: true,
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}
