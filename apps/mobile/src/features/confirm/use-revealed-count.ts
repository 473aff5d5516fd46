import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../platform/services-context';

const MAX_REVEAL_INTERVAL_MS = 260;
const MAX_REVEAL_DURATION_MS = 1600;

/** Counts from 1 up to `itemCount` once after mounting, and equals `itemCount` from then on. */
export function useRevealedCount(itemCount: number): number {
  const { device } = useServices();
  const isMotionReduced = useReducedMotion();
  const [initialCount] = useState(itemCount);
  const [revealedCount, setRevealedCount] = useState(1);
  const isRevealing = !isMotionReduced && revealedCount < initialCount;

  useEffect(() => {
    if (!isRevealing) return;
    const intervalMs = Math.min(MAX_REVEAL_INTERVAL_MS, MAX_REVEAL_DURATION_MS / initialCount);
    const timer = setTimeout(() => {
      device.playHaptic('tap');
      setRevealedCount(revealedCount + 1);
    }, intervalMs);
    return () => clearTimeout(timer);
  }, [device, initialCount, isRevealing, revealedCount]);

  return isRevealing ? Math.min(revealedCount, itemCount) : itemCount;
}
