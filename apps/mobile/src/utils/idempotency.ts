import { randomUUID } from 'expo-crypto';

/** The Idempotency-Key of a request, and the body that it was sent with. */
export interface Attempt {
  idempotencyKey: string;
  serializedBody: string;
}

/** Reuses the key of `lastAttempt` for an equal `body`. The server refuses it for any other. */
export function createAttempt(body: object, lastAttempt?: Attempt): Attempt {
  const serializedBody = JSON.stringify(body);
  if (lastAttempt?.serializedBody === serializedBody) return lastAttempt;
  return { idempotencyKey: randomUUID(), serializedBody };
}
