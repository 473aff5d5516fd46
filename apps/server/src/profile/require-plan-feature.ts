import { getPlanLimits } from '@kids-stem/domain';
import { ApiError } from '../http/api-error';
import type { ProfileRow } from './profile-repository';

export function requirePlanFeature(
  profile: ProfileRow,
  feature: 'hasDetailedGuides' | 'hasToyRescue',
  now: Date,
): void {
  if (!getPlanLimits(profile, now)[feature]) {
    throw new ApiError('pro_required', `${feature} is false without an active Pro plan`);
  }
}
