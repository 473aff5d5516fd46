import { MAX_PHOTO_SIDE } from '@kids-stem/domain';
import type { PhotoPicker, PickPhotoResult } from '@kids-stem/mobile/src/platform/photo-picker';
import sampleTray from '../sample-tray.jpg';
import { showDialog } from './show-dialog';

const TITLE_BY_SOURCE = { camera: 'Camera', library: 'Photo library' };

export function createBrowserPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      const result = await showDialog<PickPhotoResult>(TITLE_BY_SOURCE[source], (closeDialog) => (
        <>
          <button
            onClick={async () =>
              closeDialog(await resizePhoto(await (await fetch(sampleTray.uri)).blob()))
            }
          >
            <img src={sampleTray.uri} alt="" />
            Use the sample tray
          </button>
          <label className="file-button">
            Choose a file
            <input
              type="file"
              accept="image/*"
              onChange={async ({ target }) => {
                const file = target.files?.[0];
                if (file) closeDialog(await resizePhoto(file));
              }}
            />
          </label>
          <button onClick={() => closeDialog({ status: 'denied', permission: source })}>
            Deny permission
          </button>
        </>
      ));
      return result ?? { status: 'cancelled' };
    },
  };
}

async function resizePhoto(file: Blob): Promise<PickPhotoResult> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return { status: 'failed' };

  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return { status: 'picked', photo: { uri: URL.createObjectURL(jpeg) } };
}
