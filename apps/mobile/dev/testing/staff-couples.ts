import type { Couple, CoupleWithCredentials, DeliveryStatus } from '@duvak/api-types';
import { screen } from '@testing-library/react-native';

import { createCouple } from './factories/couples';
import { createPage, FakeApi } from './fake-api';
import { pressControl, renderApp } from './render-app';

/** Returns an API that lists `couple` and serves its detail screen. */
export function createCoupleApi(couple: Couple = createCouple()) {
  return new FakeApi()
    .setReply('GET /couples', createPage([couple]))
    .setReply('GET /couples/{coupleId}', couple);
}

/** Signs in as staff and opens the detail screen of Elif & Mert. */
export async function renderCoupleDetail(api = createCoupleApi()) {
  const app = await renderApp({ role: 'staff', api });
  await pressControl(/Elif & Mert/);
  await screen.findByText(/^Stage \d of 7$/);
  return app;
}

export function createCredentialsReply(
  deliveryStatus: DeliveryStatus,
  password: string,
): CoupleWithCredentials {
  const couple = createCouple({ credentialsDeliveryStatus: deliveryStatus, hasSignedIn: false });
  const messageText = `Password: ${password}`;
  return {
    couple,
    credentials: { username: couple.phoneE164, password, deliveryStatus, messageText },
  };
}
