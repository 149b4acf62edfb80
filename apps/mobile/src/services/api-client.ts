import type { paths } from '@duvak/api-types';
import createClient, { type Client } from 'openapi-fetch';

import { createNetworkError, createResponseError } from './api-error';

export const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  headers?: Record<string, string>;
  /** Called when the server refuses the token in `headers`. */
  onUnauthenticated?: () => void;
  /** Called for a 5xx, a timeout or a transport failure. */
  onServerFailure?: () => void;
}

export function createApiClient({
  apiUrl,
  headers,
  onUnauthenticated,
  onServerFailure,
}: ApiClientOptions) {
  const client = createClient<paths>({ baseUrl: apiUrl, headers, fetch: fetchWithTimeout });
  client.use({
    onResponse({ response }) {
      if (response.status === 401) onUnauthenticated?.();
      if (response.status >= 500) onServerFailure?.();
    },
    onError({ request }) {
      if (!request.signal.aborted) onServerFailure?.();
    },
  });
  return client;
}

/** Resolves with the response body of an `ApiClient` call, or rejects with an `ApiError`. */
export async function readResponse<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call.catch(() => {
    throw createNetworkError();
  });
  if (!response.ok) throw createResponseError(response.status, error);
  return data as Data;
}

/** Resolves with false if the server does not respond or reports a failure. */
export function checkServerHealth(client: ApiClient) {
  return client.GET('/healthz').then(
    ({ response }) => response.status < 500,
    () => false,
  );
}

/** Resolves with a response whose body has been received, so that the timeout covers the body. */
async function fetchWithTimeout(request: Request) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    // On Android, `text()` of Expo's fetch never settles after an abort or a lost connection.
    return await Promise.race([
      fetchBufferedResponse(request, controller.signal),
      rejectOnAbort(controller.signal),
    ]);
  } finally {
    clearTimeout(timeout);
  }
}

async function fetchBufferedResponse(request: Request, signal: AbortSignal) {
  const response = await fetch(request, { signal });
  const body = await response.text();
  // The constructor requires a null body for status 204.
  return new Response(body || null, { status: response.status, headers: response.headers });
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(createNetworkError()));
  });
}
