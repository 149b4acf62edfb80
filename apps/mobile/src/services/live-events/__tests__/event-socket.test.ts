import { installFakeWebSocket } from '../../../../dev/testing/fake-web-socket';
import { calculateRetryDelayMs, openEventSocket, READY_TIMEOUT_MS } from '../event-socket';

const ABNORMAL_CLOSE_CODE = 1006;

function openSocket() {
  const sockets = installFakeWebSocket();
  const listeners = { onReady: jest.fn(), onEvent: jest.fn(), onUnauthenticated: jest.fn() };
  const close = openEventSocket({ apiUrl: 'https://api.example', token: 'secret', ...listeners });
  return { sockets, close, ...listeners };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => jest.useRealTimers());

test.each([
  { failureCount: 0, expected: [500, 1_000] },
  { failureCount: 3, expected: [4_000, 8_000] },
  { failureCount: 5_000, expected: [15_000, 30_000] },
])('the delay after $failureCount failures is in $expected ms', ({ failureCount, expected }) => {
  expect([0, 1].map((random) => calculateRetryDelayMs(failureCount, random))).toEqual(expected);
});

test('the token is sent in the first frame and not in the URL', () => {
  const socket = openSocket().sockets.getLatest();
  socket.acceptConnection();

  expect(socket.url).toBe('wss://api.example/events');
  expect(socket.sentFrames).toEqual(['{"token":"secret"}']);
});

test('a malformed frame is skipped', () => {
  const { sockets, onEvent } = openSocket();
  sockets.getLatest().onmessage?.({ data: '<html>' });
  sockets.getLatest().receiveEvent({ type: 'songs', coupleId: 'couple-1' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'songs', coupleId: 'couple-1' }]]);
});

test('the delay doubles with each failure, and starts again after ready', () => {
  const { sockets } = openSocket();
  function measureReconnectDelay() {
    const closedAt = Date.now();
    sockets.getLatest().closeFromServer(ABNORMAL_CLOSE_CODE);
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  }

  const delays = [measureReconnectDelay(), measureReconnectDelay(), measureReconnectDelay()];
  sockets.getLatest().acceptConnection();

  expect([...delays, measureReconnectDelay()]).toEqual([1_000, 2_000, 4_000, 1_000]);
  expect(sockets.opened).toHaveLength(5);
});

test('a connection that never becomes ready is replaced', () => {
  const { sockets } = openSocket();
  jest.advanceTimersByTime(READY_TIMEOUT_MS + 1_000);

  expect(sockets.opened.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('close code 4401 is reported, and no reconnection follows', () => {
  const { sockets, onUnauthenticated } = openSocket();
  sockets.getLatest().closeFromServer(4401);
  jest.runAllTimers();

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(sockets.opened).toHaveLength(1);
});

test('closing cancels a scheduled reconnection', () => {
  const { sockets, close } = openSocket();
  sockets.getLatest().closeFromServer(ABNORMAL_CLOSE_CODE);
  close();
  jest.runAllTimers();

  expect(sockets.opened).toHaveLength(1);
});
