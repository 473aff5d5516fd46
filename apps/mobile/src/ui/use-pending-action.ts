import { useRef, useState } from 'react';

interface PendingAction {
  isPending: boolean;
  runAction: () => Promise<void>;
}

/** Wraps `action` so that calls are ignored while the promise that it returned is pending. */
export function usePendingAction(action: () => unknown): PendingAction {
  // State lags one render behind, so the ref blocks a second tap within the same frame.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(): Promise<void> {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
