import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes';
import { dumpStorage } from '../../../../dev/testing/app-storage';
import { createJourneyApi } from '../../../../dev/testing/couple-journey';
import { createGuideNote, createStudio } from '../../../../dev/testing/factories/journey';
import { createPage, failNetwork, FakeApi } from '../../../../dev/testing/fake-api';
import { FakeThread, renderThread } from '../../../../dev/testing/fake-thread';
import { pressControl, renderApp } from '../../../../dev/testing/render-app';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Waits until storage holds each of `storedTexts`, then starts the app without a network. */
async function restartOffline(services: FakeServices, storedTexts: string[]) {
  for (const text of storedTexts) {
    await waitFor(async () => expect(await dumpStorage()).toContain(text), { timeout: 15_000 });
  }
  screen.unmount();
  services.connectivity.hasNetwork = false;
  await renderApp({ api: Object.assign(new FakeApi(), { fetch: failNetwork }), services });
}

afterEach(() => jest.useRealTimers());

it('shows the guide after an offline cold start, although only Home was opened', async () => {
  const api = createJourneyApi().setReply('GET /guide-notes', createPage([createGuideNote(1)]));
  const { services } = await renderApp({ role: 'couple', api });

  await restartOffline(services, ['Advice 1']);
  await pressControl('More', 'tab');
  await pressControl('Shoot guide');

  expect(await screen.findByText('Advice 1')).toBeOnTheScreen();
  expect(screen.getByText(/Showing what was last loaded/)).toBeOnTheScreen();
});

it('shows an opened thread after an offline cold start', async () => {
  const server = new FakeThread('couple');
  server.addMessage({ authorRole: 'staff', text: 'Both are updated.' });
  const { services } = await renderThread(server);

  await restartOffline(services, ['"threads","list"', '"threads","detail"']);
  await pressControl(/^Messages/, 'tab');
  await pressControl(/Retouch/);

  expect(await screen.findByText('Could you soften the flare?')).toBeOnTheScreen();
  expect(screen.getByText(/Showing what was last loaded/)).toBeOnTheScreen();
});

it('advances the countdown by the days that have passed offline', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
  jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
  const api = createJourneyApi().setReply('GET /studio', createStudio('2027-01-11'));
  const { services } = await renderApp({ role: 'couple', api });
  await screen.findByText('152');
  act(() => services.connectivity.setHasNetwork(false));

  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('150')).toBeOnTheScreen();
});
