import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../platform/services-context';
import type { DraftItem } from './confirm-draft';

const MAX_REVEAL_INTERVAL_MS = 260;
const MAX_REVEAL_DURATION_MS = 1600;

export function countBoxes(items: DraftItem[]): number {
  return items.reduce((boxCount, { boundingBoxes }) => boxCount + boundingBoxes.length, 0);
}

/** Returns the leading part of `items`, which grows by one bounding box at a time after mounting. */
export function useRevealedItems(items: DraftItem[]): DraftItem[] {
  const boxCount = countBoxes(items);
  const revealedCount = useRevealedCount(boxCount);
  if (revealedCount === boxCount) return items;

  return items.flatMap((item, index) => {
    const remainingCount = revealedCount - countBoxes(items.slice(0, index));
    if (remainingCount <= 0) return [];
    return { ...item, boundingBoxes: item.boundingBoxes.slice(0, remainingCount) };
  });
}

/** Counts from 1 up to `boxCount` once after mounting, and equals `boxCount` from then on. */
function useRevealedCount(boxCount: number): number {
  const { device } = useServices();
  const isMotionReduced = useReducedMotion();
  const [initialCount] = useState(boxCount);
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

  return isRevealing ? Math.min(revealedCount, boxCount) : boxCount;
}
