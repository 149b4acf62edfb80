import { createApiClient, readResponse, REQUEST_TIMEOUT_MS } from '../api-client';

const NETWORK_ERROR = { code: 'network_error' };

/** Sends a request whose headers arrive, and whose body is the result of `readBody`. */
function requestWithBody(readBody: () => Promise<string>, signal?: AbortSignal) {
  const response = Object.assign(new Response(), { text: readBody });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  const onServerFailure = jest.fn();
  const api = createApiClient({ apiUrl: 'https://api.test', onServerFailure });
  const result = readResponse(api.GET('/healthz', { signal })).catch((error: unknown) => error);
  return { result, onServerFailure };
}

function readStalledBody() {
  return new Promise<string>(() => {});
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('times out when the response body stalls', async () => {
  const { result, onServerFailure } = requestWithBody(readStalledBody);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject(NETWORK_ERROR);
  expect(onServerFailure).toHaveBeenCalledTimes(1);
});

it('reports a server failure when the connection is lost during the response body', async () => {
  const { result, onServerFailure } = requestWithBody(() => Promise.reject(new Error('reset')));

  expect(await result).toMatchObject(NETWORK_ERROR);
  expect(onServerFailure).toHaveBeenCalledTimes(1);
});

it('reports no server failure when the caller aborts during the response body', async () => {
  const controller = new AbortController();
  const { result, onServerFailure } = requestWithBody(readStalledBody, controller.signal);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(await result).toMatchObject(NETWORK_ERROR);
  expect(onServerFailure).not.toHaveBeenCalled();
});
