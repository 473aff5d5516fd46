import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { PhotoPicker, PhotoSource, PickPhotoResult } from '../../src/platform/photo-picker';

const SAMPLE_PHOTO_URI = pathToFileURL(
  path.join(__dirname, '../../../../dev/preview/sample-tray.jpg'),
).href;

/** Returns the sample tray from every source that is not in `deniedSources`. */
export class FakePhotoPicker implements PhotoPicker {
  readonly deniedSources = new Set<PhotoSource>();

  async pickPhoto(source: PhotoSource): Promise<PickPhotoResult> {
    if (this.deniedSources.has(source)) return { status: 'denied', permission: source };
    return { status: 'picked', photo: { uri: SAMPLE_PHOTO_URI } };
  }
}
