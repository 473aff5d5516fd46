import {
  analyzeScanRequestSchema,
  type AnalyzeScanRequest,
  type AnalyzeScanResponse,
} from '@kids-stem/domain';
import { defineStoredValue, type Account } from '../../account';
import { hasErrorCode } from '../../api';
import { confirmDraftValue, createScanDraft } from '../confirm/confirm-draft';

/**
 * A scan that the server may have counted although its result never arrived. Sending the same
 * request again returns the stored result and costs nothing.
 */
export const interruptedScanValue = defineStoredValue({
  key: 'interruptedScan',
  schema: analyzeScanRequestSchema.nullable(),
  defaultValue: null,
});

/** Analyzes an uploaded photo, and stores any items that it has as the Confirm draft. */
export async function analyzeAndStoreScan(
  { api, store, refreshProfile }: Account,
  request: AnalyzeScanRequest,
  signal: AbortSignal,
): Promise<AnalyzeScanResponse> {
  store.setValue(interruptedScanValue, request);
  try {
    const result = await api.analyzeScan(request, signal);
    if (result.items.length > 0)
      store.setValue(confirmDraftValue, createScanDraft(request.imageKey, result));
    store.setValue(interruptedScanValue, null);
    return result;
  } catch (error) {
    const isUncounted = hasErrorCode(error, 'scan_failed', 'service_busy', 'scan_limit_reached');
    if (isUncounted) store.setValue(interruptedScanValue, null);
    throw error;
  } finally {
    void refreshProfile();
  }
}
