import type { paths } from '@duvak/api-types';
import createClient, { type Client } from 'openapi-fetch';

import { createNetworkError, createResponseError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;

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

async function fetchWithTimeout(request: Request) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    return await fetch(request, { signal: controller.signal });
  } finally {
    clearTimeout(timeout);
  }
}
