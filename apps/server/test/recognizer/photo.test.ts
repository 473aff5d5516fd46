import { expect, test } from 'vitest';

import { decodePhoto } from '../../src/recognizer/pipeline/photo';
import { drawPhoto, PHOTO_HEIGHT, PHOTO_WIDTH } from './support/drawn-photos';

test('applies the EXIF orientation', async () => {
  const image = await drawPhoto().withMetadata({ orientation: 6 }).toBuffer();

  const { width, height } = await decodePhoto(image);

  expect({ width, height }).toEqual({ width: PHOTO_HEIGHT, height: PHOTO_WIDTH });
});
