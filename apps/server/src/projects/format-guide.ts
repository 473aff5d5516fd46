import { applyPlan, getPlanLimits, type ProjectContent } from '@kids-stem/domain';
import type { AppDependencies } from '../dependencies';
import { createSignedUrl } from '../media/signed-urls';
import type { ProfileRow } from '../profile/profile-repository';

/** Withholds the Pro text and pictures from a free account, and signs the pictures for Pro. */
export function formatGuide<Content extends ProjectContent>(
  { config, clock }: AppDependencies,
  profile: ProfileRow,
  content: Content,
): Content {
  const now = clock.now();
  const guide = applyPlan(content, getPlanLimits(profile, now).hasDetailedGuides);
  const steps = guide.steps.map((step) => ({
    ...step,
    imageUrl: step.imageKey && createSignedUrl(config, step.imageKey, now),
  }));
  return { ...guide, steps };
}
