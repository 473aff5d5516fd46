import type { UploadKind } from '@kids-stem/domain';
import { useRef, useState } from 'react';
import { useAccount } from '../../account';
import type { PhotoSource, PickPhotoResult } from '../../platform/photo-picker';
import { useServices } from '../../platform/services-context';

export type PickerFailure =
  Extract<PickPhotoResult, { status: 'denied' | 'failed' }> | { status: 'not_stored' };

interface PhotoPickerState {
  pickPhoto: (source: PhotoSource) => Promise<void>;
  /** Why the last `pickPhoto` gave no photo. Cancelling is not a failure. */
  failure: PickerFailure | null;
  clearFailure: () => void;
}

/** Picks a photo, puts it in permanent storage and passes its key to `onPhotoStored`. */
export function usePhotoPicker(
  kind: UploadKind,
  onPhotoStored: (imageKey: string) => void,
): PhotoPickerState {
  const { photoPicker } = useServices();
  const { images } = useAccount();
  const isPickingRef = useRef(false);
  const [failure, setFailure] = useState<PickerFailure | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    // The native picker holds one promise, so a second call would leave the first pending.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const result = await photoPicker.pickPhoto(source);
    isPickingRef.current = false;

    if (result.status === 'cancelled') return setFailure(null);
    if (result.status !== 'picked') return setFailure(result);
    await images
      .storePhoto(kind, result.photo.uri)
      .then(onPhotoStored, () => setFailure({ status: 'not_stored' }));
  }

  return { pickPhoto, failure, clearFailure: () => setFailure(null) };
}
