import { screen, waitFor } from '@testing-library/react-native';

import { createJourneyApi } from '../../../../dev/testing/couple-journey';
import { createCouple } from '../../../../dev/testing/factories/couples';
import { createDeliveryLink, createStudio } from '../../../../dev/testing/factories/journey';
import { createPage, createProblemResponse } from '../../../../dev/testing/fake-api';
import { pressControl, renderApp } from '../../../../dev/testing/render-app';

it.each([
  ['2027-01-11', '152'],
  ['2027-06-11', 'day to go'],
  ['2027-06-12', '12 June 2027 · today is the day'],
  ['2027-06-13', '12 June 2027 · married 1 day'],
  ['2027-07-06', '12 June 2027 · married 24 days'],
])('counts from the studio’s date %s: "%s"', async (today, expected) => {
  const api = createJourneyApi().setReply('GET /studio', createStudio(today));
  await renderApp({ role: 'couple', api });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('dates the reached stages, but not a skipped one, and describes the current one', async () => {
  const couple = createCouple({
    stage: 'shot',
    timeline: [
      { stage: 'agreement', reachedOn: '2025-01-04' },
      { stage: 'shot', reachedOn: '2025-06-12' },
    ],
  });
  await renderApp({ role: 'couple', api: createJourneyApi(couple) });

  expect(await screen.findByLabelText('Agreement, completed, 4 Jan 2025')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shoot scheduled, completed')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Shot, current stage, 12 Jun 2025, Your day/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/still to come$/)).toHaveLength(4);
});

it('shows the progress of the selection and opens the gallery', async () => {
  const couple = createCouple({ stage: 'selection', photoCount: 200, favouriteCount: 34 });
  await renderApp({ role: 'couple', api: createJourneyApi(couple) });

  await pressControl('34 / 80 chosen for your album');

  expect(await screen.findByRole('tab', { name: 'Gallery', selected: true })).toBeOnTheScreen();
});

it('opens Deliveries from "Links ready"', async () => {
  const links = createPage([createDeliveryLink({ expiresAt: '2027-09-30' })]);
  const api = createJourneyApi().setReply('GET /couples/{coupleId}/delivery-links', links);
  await renderApp({ role: 'couple', api });

  await pressControl('Links ready');

  expect(await screen.findByText('Available until 30 September 2027')).toBeOnTheScreen();
});

it('requests the cards’ data while the couple is still loading', async () => {
  const api = createJourneyApi().setReply('GET /couples/{coupleId}', () => new Promise(() => {}));
  await renderApp({ role: 'couple', api });

  await waitFor(() => expect(api.listRequests('GET /couples/{coupleId}/songs')).toHaveLength(1));
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('keeps the timeline and says so when a card fails to load', async () => {
  const failure = createProblemResponse(403, 'forbidden');
  await renderApp({
    role: 'couple',
    api: createJourneyApi().setReply('GET /guide-notes', failure),
  });

  expect(await screen.findByText(/Part of this page didn’t load/)).toBeOnTheScreen();
  expect(await screen.findByText('Your progress')).toBeOnTheScreen();
});

it('loads on a retry after a failure', async () => {
  const failure = createProblemResponse(404, 'not_found');
  const api = createJourneyApi().setReply('GET /couples/{coupleId}', failure);
  await renderApp({ role: 'couple', api });
  await screen.findByText('This didn’t load');

  api.setReply('GET /couples/{coupleId}', createCouple());
  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: 'Elif & Mert' })).toBeOnTheScreen();
});
