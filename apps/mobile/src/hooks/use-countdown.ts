import { useEffect, useState } from 'react';

/** Counts down in whole seconds, by the clock, so time spent in the background counts too. */
export function useCountdown() {
  const [deadlineMs, setDeadlineMs] = useState(0);
  const [nowMs, setNowMs] = useState(0);
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  function startCountdown(seconds: number) {
    const startMs = Date.now();
    setNowMs(startMs);
    setDeadlineMs(startMs + seconds * 1000);
  }

  return { remainingSeconds, startCountdown };
}
