import assert from 'node:assert/strict';
import type { UploadKind } from '@kids-stem/domain';
import { expect } from 'vitest';
import { createImage } from '../../../../server/test/support/images';
import { createDataUri } from '../../fakes/memory-image-stores';
import type { TestDevice } from './test-device';

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8);
const photoUri = createDataUri(await createImage().jpeg().toBuffer());

/** Returns the image key. */
export function storePhoto(device: TestDevice, kind: UploadKind) {
  return device.account.images.storePhoto(kind, photoUri);
}

/** Downloads `photoKey` from the server, whether or not the device has cached it. */
export async function expectServerPhoto({ account: { api } }: TestDevice, photoKey: string | null) {
  assert(photoKey, 'photoKey must not be null');
  const { url } = await api.signUrl(photoKey);
  const bytes = await api.downloadImage(url);
  expect(bytes.slice(0, JPEG_SIGNATURE.length)).toEqual(JPEG_SIGNATURE);
}
