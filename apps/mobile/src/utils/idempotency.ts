import { randomUUID } from 'expo-crypto';

/** The Idempotency-Key of a request, and the body that it was sent with. */
export interface Attempt {
  idempotencyKey: string;
  serializedBody: string;
}

/** Reuses the key of `failedAttempt` for an equal `body`. The server refuses it for any other. */
export function createAttempt(body: object, failedAttempt?: Attempt): Attempt {
  const serializedBody = JSON.stringify(body);
  if (failedAttempt?.serializedBody === serializedBody) return failedAttempt;
  return { idempotencyKey: randomUUID(), serializedBody };
}
