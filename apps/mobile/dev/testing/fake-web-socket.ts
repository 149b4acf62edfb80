/** The part of `WebSocket` that the app uses. Tests play the server with the last three methods. */
export class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentFrames: string[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(frame: string) {
    this.sentFrames.push(frame);
  }

  close() {
    this.isClosed = true;
  }

  acceptConnection() {
    this.onopen?.();
    this.receiveEvent({ type: 'ready' });
  }

  receiveEvent(event: { type: string; coupleId?: string }) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  closeFromServer(code: number) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}

/** Replaces the global `WebSocket`, and records each connection that the app opens. */
export function installFakeWebSocket() {
  const opened: FakeWebSocket[] = [];
  class RecordedWebSocket extends FakeWebSocket {
    constructor(url: string) {
      super(url);
      opened.push(this);
    }
  }
  Object.assign(globalThis, { WebSocket: RecordedWebSocket });

  function getLatest() {
    const socket = opened.at(-1);
    if (!socket) throw new Error('the app has opened no WebSocket');
    return socket;
  }
  return { opened, getLatest };
}
