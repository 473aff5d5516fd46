import { useEffect, useState } from 'react';

interface Throttle {
  isThrottled: boolean;
  startThrottle: () => void;
}

/** `isThrottled` is true for `durationMs` after `startThrottle`. */
export function useThrottle(durationMs: number): Throttle {
  const [isThrottled, setIsThrottled] = useState(false);

  useEffect(() => {
    if (!isThrottled) return;
    const timer = setTimeout(() => setIsThrottled(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, isThrottled]);

  return { isThrottled, startThrottle: () => setIsThrottled(durationMs > 0) };
}
