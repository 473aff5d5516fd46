import type { Profile } from '../entities/profile';

/** The numeric limits of the free plan. Pro has none. */
export const FREE_LIMITS = { scansPerMonth: 3, partCount: 25, matchCount: 5 } as const;

export interface PlanLimits {
  scansPerMonth: number;
  partCount: number;
  matchCount: number;
  hasDetailedGuides: boolean;
  hasToyRescue: boolean;
}

const FREE_PLAN_LIMITS: PlanLimits = {
  ...FREE_LIMITS,
  hasDetailedGuides: false,
  hasToyRescue: false,
};

const PRO_PLAN_LIMITS: PlanLimits = {
  scansPerMonth: Infinity,
  partCount: Infinity,
  matchCount: Infinity,
  hasDetailedGuides: true,
  hasToyRescue: true,
};

type PlanFields = Pick<Profile, 'plan' | 'planExpiresAt'>;
type ScanCounterFields = Pick<Profile, 'scansThisMonth' | 'scanMonth'>;

export function isProActive({ plan, planExpiresAt }: PlanFields, now: Date): boolean {
  if (plan === 'pro_lifetime') return true;
  return plan === 'pro_sub' && planExpiresAt !== null && Date.parse(planExpiresAt) > now.getTime();
}

export function getPlanLimits(profile: PlanFields, now: Date): PlanLimits {
  return isProActive(profile, now) ? PRO_PLAN_LIMITS : FREE_PLAN_LIMITS;
}

/** Returns the UTC month of `now` as YYYY-MM. */
export function formatScanMonth(now: Date): string {
  return now.toISOString().slice(0, 'YYYY-MM'.length);
}

/** Returns the scans counted in the month of `now`: 0 when `scanMonth` is another month. */
export function countUsedScans(
  { scansThisMonth, scanMonth }: ScanCounterFields,
  now: Date,
): number {
  return scanMonth === formatScanMonth(now) ? scansThisMonth : 0;
}

/** Returns Infinity for Pro. */
export function countRemainingScans(profile: PlanFields & ScanCounterFields, now: Date): number {
  return Math.max(0, getPlanLimits(profile, now).scansPerMonth - countUsedScans(profile, now));
}
