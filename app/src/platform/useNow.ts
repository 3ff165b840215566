import { MINUTE } from '@cake-market/contract';
import { useEffect, useState } from 'react';

/** Returns `Date.now()`, updated every `intervalMs`. */
export function useNow(intervalMs = MINUTE): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
