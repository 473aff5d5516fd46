import {
  countRemainingScans,
  countUsedScans,
  formatScanMonth,
  FREE_LIMITS,
  type AnalyzeScanRequest,
  type AnalyzeScanResponse,
} from '@kids-stem/domain';
import { runTransaction, type Queryable } from '../database/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { requireUpload } from '../media/upload-repository';
import { lockProfile, updateProfile, type ProfileRow } from '../profile/profile-repository';
import { recognizeImage } from './recognize-image';
import {
  findScanResult,
  markScanAnalyzing,
  markScanFailed,
  storeScanResult,
} from './scan-repository';

function requireRemainingScan(profile: ProfileRow, now: Date): void {
  if (countRemainingScans(profile, now) === 0) {
    throw new ApiError(
      'scan_limit_reached',
      `scansThisMonth has reached the free limit of ${FREE_LIMITS.scansPerMonth}`,
    );
  }
}

async function incrementScanCount(
  transaction: Queryable,
  lockedProfile: ProfileRow,
  now: Date,
): Promise<void> {
  requireRemainingScan(lockedProfile, now);
  await updateProfile(transaction, lockedProfile.id, {
    scansThisMonth: countUsedScans(lockedProfile, now) + 1,
    scanMonth: formatScanMonth(now),
  });
}

/** The counter and the result commit together, so a scan that ends in any other way is free. */
export async function analyzeScan(
  dependencies: AppDependencies,
  profile: ProfileRow,
  request: AnalyzeScanRequest,
  cancelSignal: AbortSignal,
): Promise<AnalyzeScanResponse> {
  const { database, mediaStore, clock } = dependencies;
  const storedResult = await findScanResult(database, profile.id, request.id);
  if (storedResult) return storedResult;

  requireRemainingScan(profile, clock.now());
  await requireUpload(database, profile.id, request.imageKey);
  await markScanAnalyzing(database, profile.id, request, clock.now());
  try {
    const image = await mediaStore.readImage(request.imageKey);
    const recognition = await recognizeImage(dependencies, image, cancelSignal);

    return await runTransaction(database, async (transaction) => {
      const lockedProfile = await lockProfile(transaction, profile.id);
      const concurrentResult = await findScanResult(transaction, profile.id, request.id);
      if (concurrentResult) return concurrentResult;

      const result = await storeScanResult(transaction, profile.id, request.id, recognition);
      if (result.items.length > 0)
        await incrementScanCount(transaction, lockedProfile, clock.now());
      cancelSignal.throwIfAborted();
      return result;
    });
  } catch (error) {
    const reason = error instanceof ApiError ? error.message : 'storing the result failed';
    await markScanFailed(database, profile.id, request.id, reason);
    throw error;
  }
}
