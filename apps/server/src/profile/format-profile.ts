import { countUsedScans, formatScanMonth, type Profile } from '@kids-stem/domain';
import type { ProfileRow } from './profile-repository';

/** Returns the API's Profile, whose scan counter always refers to the month of `now`. */
export function formatProfile({ revision, ...profile }: ProfileRow, now: Date): Profile {
  return {
    ...profile,
    scansThisMonth: countUsedScans(profile, now),
    scanMonth: formatScanMonth(now),
  };
}
