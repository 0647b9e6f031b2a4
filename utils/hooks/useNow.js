import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 15_000;

/** The current time in milliseconds, for text such as "2 hours ago" that must not go stale. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return now;
}
