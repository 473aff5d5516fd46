import { FREE_LIMITS } from '@kids-stem/domain';

export function formatScanCounter(remainingScanCount: number): string {
  if (remainingScanCount === Infinity) return 'Unlimited scans';
  return `${remainingScanCount} of ${FREE_LIMITS.scansPerMonth} scans left this month`;
}
