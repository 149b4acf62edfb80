import { FakeConnectivity } from '../../../dev/fakes/fake-services';
import { createConnectionStore, selectIsOffline } from '../connection-store';

function startStore({ isServerUp }: { isServerUp: boolean }) {
  const connectivity = new FakeConnectivity();
  const checkServer = jest.fn().mockResolvedValue(isServerUp);
  const store = createConnectionStore(connectivity, checkServer);
  store.getState().startMonitoring();

  async function reportFailure() {
    store.getState().reportFailure();
    await jest.advanceTimersByTimeAsync(0);
  }
  return {
    connectivity,
    checkServer,
    reportFailure,
    isOffline: () => selectIsOffline(store.getState()),
  };
}

beforeEach(() => jest.useFakeTimers());

it('is offline without a network', () => {
  const { connectivity, isOffline } = startStore({ isServerUp: true });

  connectivity.setHasNetwork(false);

  expect(isOffline()).toBe(true);
});

it('is offline after a failure that the health check confirms', async () => {
  const { reportFailure, isOffline } = startStore({ isServerUp: false });

  await reportFailure();

  expect(isOffline()).toBe(true);
});

it('stays online when only one route fails', async () => {
  const { reportFailure, isOffline } = startStore({ isServerUp: true });

  await reportFailure();

  expect(isOffline()).toBe(false);
});

it('is online again once a repeated health check passes', async () => {
  const { checkServer, reportFailure, isOffline } = startStore({ isServerUp: false });
  await reportFailure();

  checkServer.mockResolvedValue(true);
  await jest.advanceTimersToNextTimerAsync();

  expect(isOffline()).toBe(false);
});

it('checks the server as soon as the network returns', async () => {
  const { connectivity, checkServer, reportFailure, isOffline } = startStore({ isServerUp: false });
  await reportFailure();
  connectivity.setHasNetwork(false);

  checkServer.mockResolvedValue(true);
  connectivity.setHasNetwork(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(isOffline()).toBe(false);
});
