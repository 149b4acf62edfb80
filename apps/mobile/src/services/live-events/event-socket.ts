import type { LiveEvent } from '@duvak/api-types';
import { z } from 'zod';

export const READY_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

const eventSchema = z.object({ type: z.string(), coupleId: z.string().optional() });

/** A `LiveEvent`, or an event whose type only a newer server knows. */
export type ReceivedEvent = Pick<LiveEvent, 'coupleId'> & { type: string };

interface EventSocketOptions {
  apiUrl: string;
  token: string;
  /** Called for each connection, once no later event can be missed. */
  onReady: () => void;
  onEvent: (event: ReceivedEvent) => void;
  /** Called when the server refuses or revokes `token`. No reconnection follows. */
  onUnauthenticated: () => void;
}

/** Doubles with each failure. `random`, from 0 to 1, spreads clients out after a server restart. */
export function calculateRetryDelayMs(failureCount: number, random: number) {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + random)) / 2;
}

/** Connects to `GET /events`, and reconnects with backoff, until the returned function is called. */
export function openEventSocket(options: EventSocketOptions) {
  let socket: WebSocket;
  let failureCount = 0;
  /** Waits for `ready` while connecting, and for the next attempt while disconnected. */
  let timeout: ReturnType<typeof setTimeout>;

  function connect() {
    timeout = setTimeout(scheduleReconnect, READY_TIMEOUT_MS);
    socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token: options.token }));
    socket.onmessage = ({ data }) => {
      const event = parseEvent(String(data));
      if (!event) return;
      if (event.type !== 'ready') return options.onEvent(event);
      clearTimeout(timeout);
      failureCount = 0;
      options.onReady();
    };
    socket.onclose = ({ code }) => {
      if (code !== UNAUTHENTICATED_CLOSE_CODE) return scheduleReconnect();
      disconnect();
      options.onUnauthenticated();
    };
  }

  function disconnect() {
    clearTimeout(timeout);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    disconnect();
    timeout = setTimeout(connect, calculateRetryDelayMs(failureCount, Math.random()));
    failureCount += 1;
  }

  connect();
  return disconnect;
}

function parseEvent(frame: string) {
  try {
    return eventSchema.parse(JSON.parse(frame));
  } catch {
    return null;
  }
}
