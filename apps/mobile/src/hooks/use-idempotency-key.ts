import { useRef } from 'react';

import { createAttempt, type Attempt } from '../utils/idempotency';

/**
 * Returns a function that passes `sendRequest` an Idempotency-Key header. An equal `body` repeats
 * the key until a request succeeds, so neither a double tap nor a retry creates anything twice.
 */
export function useIdempotencyKey() {
  const attemptRef = useRef<Attempt>(undefined);
  return async function sendWithKey<Data>(
    body: object,
    sendRequest: (header: { 'Idempotency-Key': string }) => Promise<Data>,
  ) {
    attemptRef.current = createAttempt(body, attemptRef.current);
    const data = await sendRequest({ 'Idempotency-Key': attemptRef.current.idempotencyKey });
    attemptRef.current = undefined;
    return data;
  };
}
