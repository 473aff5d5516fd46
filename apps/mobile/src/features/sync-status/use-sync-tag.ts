import type { ActiveProject, Part } from '@kids-stem/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useRowSyncState } from '../../account';
import type { RowSyncState } from '../../storage';
import type { TagProps } from '../../ui/tag';

const TAG_BY_SYNC_STATE: Record<RowSyncState, TagProps | null> = {
  synced: null,
  pending: { tone: 'neutral', icon: CloudUpload, label: 'Waiting to sync' },
  part_limit_reached: { tone: 'caution', icon: CloudAlert, label: 'Box full: only on this phone' },
  invalid_change: { tone: 'danger', icon: CloudAlert, label: 'Couldn’t sync: only on this phone' },
  photo_refused: { tone: 'caution', icon: CloudAlert, label: 'Photo not saved: try another' },
};

/** Returns the tag that shows the sync state of `row`, or null when it is synced. */
export function useSyncTag(row: Part | ActiveProject): TagProps | null {
  return TAG_BY_SYNC_STATE[useRowSyncState(row)];
}
