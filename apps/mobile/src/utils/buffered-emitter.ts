/** An emitter that keeps the last event that had no listener, and gives it to the next listener. */
export function createBufferedEmitter<Event extends NonNullable<unknown>>() {
  const listeners = new Set<(event: Event) => void>();
  let bufferedEvent: Event | null = null;

  function emit(event: Event) {
    bufferedEvent = listeners.size === 0 ? event : null;
    listeners.forEach((listener) => listener(event));
  }

  function subscribe(listener: (event: Event) => void) {
    listeners.add(listener);
    if (bufferedEvent !== null) emit(bufferedEvent);
    return () => void listeners.delete(listener);
  }

  return { emit, subscribe };
}
