import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time, updated every minute, for labels such as "Today" and "Waiting 5 minutes". */
export function useCurrentTime() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
