import { isPublicImageKey, parseUploadKey } from '@kids-stem/domain';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import type { ProfileRow } from '../profile/profile-repository';
import { requirePlanFeature } from '../profile/require-plan-feature';
import { listToyRescues } from '../rescue/rescue-repository';
import { isDisassemblyAllowed } from '../rescue/rescue-rules';
import { requireUpload } from './upload-repository';

/** Throws unless `profile` may receive a signed URL for `imageKey`. */
export async function authorizeImage(
  { database, clock }: AppDependencies,
  profile: ProfileRow,
  imageKey: string,
): Promise<void> {
  if (isPublicImageKey(imageKey)) return;
  if (parseUploadKey(imageKey)) return requireUpload(database, profile.id, imageKey);

  const [, section, catalogId] = imageKey.split('/');
  if (section === 'projects') return requirePlanFeature(profile, 'hasDetailedGuides', clock.now());

  requirePlanFeature(profile, 'hasToyRescue', clock.now());
  const rescues = await listToyRescues(database, profile.id);
  if (!rescues.some((rescue) => rescue.toyType === catalogId && isDisassemblyAllowed(rescue))) {
    throw new ApiError(
      'hazard_check_required',
      `no rescue with toyType ${catalogId} has passed its hazard check`,
    );
  }
}
