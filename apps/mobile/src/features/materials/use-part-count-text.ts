import { usePartCount, usePlan } from '../../account';
import { formatCount } from '../../ui/format-text';

/** Returns, for example, "18 of 25 parts", or "40 parts" on Pro or above the limit. */
export function usePartCountText(): string {
  const partLimit = usePlan().limits.partCount;
  const partCount = usePartCount();
  const isLimitShown = Number.isFinite(partLimit) && partCount <= partLimit;
  return isLimitShown ? `${partCount} of ${partLimit} parts` : formatCount(partCount, 'part');
}
