import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@/constants/durations';

/** The current time in milliseconds, updated at each interval. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
