import type { DeliveryLink } from '@duvak/api-types';
import { screen } from '@testing-library/react-native';

import { createJourneyApi, renderMoreEntry } from '../../../../dev/testing/couple-journey';
import { createDeliveryLink } from '../../../../dev/testing/factories/journey';
import { createPage } from '../../../../dev/testing/fake-api';
import { pressControl, renderApp } from '../../../../dev/testing/render-app';

function renderLink(overrides?: Partial<DeliveryLink>) {
  const links = createPage([createDeliveryLink(overrides)]);
  const api = createJourneyApi().setReply('GET /couples/{coupleId}/delivery-links', links);
  return renderMoreEntry('Deliveries', api);
}

it('has no entry until a link is published', async () => {
  await renderApp({ role: 'couple', api: createJourneyApi() });
  await screen.findByText('Choose your clip music');

  await pressControl('More', 'tab');

  expect(await screen.findByRole('button', { name: 'Shoot guide' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Deliveries' })).not.toBeOnTheScreen();
});

it('opens a link in the browser', async () => {
  const { services } = await renderLink({ url: 'https://files.example/1' });

  await pressControl('No expiry date');

  expect(services.externalLinks.opened).toEqual([
    { app: 'browser', target: 'https://files.example/1' },
  ]);
});

it.each([
  [7, '7 days left'],
  [1, '1 day left'],
  [0, 'Last day'],
])('warns when %i days remain', async (daysRemaining, expected) => {
  await renderLink({ expiresAt: '2027-07-09', daysRemaining });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('does not warn when 8 days remain', async () => {
  await renderLink({ expiresAt: '2027-07-09', daysRemaining: 8 });

  await screen.findByText('Available until 9 July 2027');

  expect(screen.queryByText(/days left/)).not.toBeOnTheScreen();
});

it('starts a delivery request about an expired link', async () => {
  await renderLink({ state: 'expired', url: undefined, expiresAt: '2027-06-30' });

  await pressControl('Ask the studio for a new link');

  expect(await screen.findByRole('radio', { name: 'Delivery', checked: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(/link has expired/);
});
