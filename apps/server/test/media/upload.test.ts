import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTES } from '@kids-stem/domain';
import sharp from 'sharp';
import { expect } from 'vitest';
import { expectError } from '../support/assertions';
import { test as serverTest } from '../support/fixtures';
import { createImage } from '../support/images';
import { listMediaFiles } from '../support/media-files';

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

const test = serverTest
  .extend(
    'sendUpload',
    ({ user }) =>
      (bytes: Buffer, id = randomUUID()) =>
        user.sendRequest('PUT', `/v1/upload/scan/${id}`, bytes),
  )
  .extend('storePhoto', ({ server, user }) => async (image: sharp.Sharp) => {
    const imageKey = await user.uploadPhoto('scan', await image.toBuffer());
    return sharp(await server.dependencies.mediaStore.readImage(imageKey));
  });

test('stores one file at users/{uid}/{kind}/{id}.jpg when an upload is repeated', async ({
  storage,
  user,
  sendUpload,
}) => {
  const id = randomUUID();
  const photo = await createImage().jpeg().toBuffer();
  const expectedKey = `users/${user.id}/scan/${id}.jpg`;
  await sendUpload(photo, id);

  expect((await sendUpload(photo, id)).json()).toEqual({ imageKey: expectedKey });
  expect(listMediaFiles(storage, user.id)).toEqual([expectedKey]);
});

test.for([
  ['progressive JPEG', createImage().jpeg({ progressive: true })],
  ['CMYK JPEG', createImage().toColourspace('cmyk').jpeg()],
  ['PNG', createImage().png()],
  ['16-bit PNG', createImage().toColourspace('rgb16').png()],
  ['WebP', createImage().webp()],
] as const)('stores a red %s as a red sRGB JPEG', async ([, image], { storePhoto }) => {
  const photo = await storePhoto(image);

  expect(await photo.metadata()).toMatchObject({ format: 'jpeg', space: 'srgb', width: 64 });
  const [red, green, blue] = await photo.raw().toBuffer();
  expect(red).toBeGreaterThan(200);
  expect(Math.max(green, blue)).toBeLessThan(70);
});

test('stores a grayscale JPEG with three channels', async ({ storePhoto }) => {
  const photo = await storePhoto(createImage().toColourspace('b-w').jpeg());

  expect(await photo.metadata()).toMatchObject({ space: 'srgb', channels: 3 });
});

test('fills transparent pixels with white', async ({ storePhoto }) => {
  const photo = await storePhoto(createImage().ensureAlpha(0).png());

  expect([...(await photo.raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('rotates the pixels by the EXIF orientation', async ({ storePhoto }) => {
  const photo = await storePhoto(createImage(64, 48).withMetadata({ orientation: 6 }).jpeg());

  expect(await photo.metadata()).toMatchObject({ width: 48, height: 64 });
});

test('removes EXIF and GPS data', async ({ storePhoto }) => {
  const exif = { IFD0: { Make: 'Camera' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } };

  const photo = await storePhoto(createImage().withExif(exif).jpeg());

  expect((await photo.metadata()).exif).toBeUndefined();
});

test('limits the longest side to 1600 pixels', async ({ storePhoto }) => {
  const photo = await storePhoto(createImage(2000, 1000).jpeg());

  expect(await photo.metadata()).toMatchObject({ width: 1600, height: 800 });
});

test.for([
  ['an empty body', Buffer.alloc(0), 'image_empty', '0 bytes'],
  ['HEIC', HEIC_HEADER, 'image_format_unsupported', 'image/heic'],
  ['SVG', Buffer.from('<svg width="9" height="9"/>'), 'image_format_unsupported', 'unknown format'],
  ['too many bytes', Buffer.alloc(MAX_UPLOAD_BYTES + 1), 'image_too_large', 'bytes'],
] as const)(
  'refuses %s and names the cause',
  async ([, bytes, expectedCode, expectedText], { sendUpload }) => {
    expectError(await sendUpload(bytes), expectedCode, expectedText);
  },
);

test.for(['jpeg', 'png', 'webp'] as const)(
  'refuses a truncated %s',
  async (format, { sendUpload }) => {
    const raw = { width: 200, height: 200, channels: 3 } as const;
    const photo = await sharp(randomBytes(200 * 200 * 3), { raw })
      .toFormat(format)
      .toBuffer();

    expectError(
      await sendUpload(photo.subarray(0, photo.length / 2)),
      'image_corrupt',
      'truncated',
    );
  },
);

test('refuses too many pixels from the header alone', async ({ sendUpload }) => {
  const photo = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(30_000, frameHeaderOffset + 5);
  photo.writeUInt16BE(40_000, frameHeaderOffset + 7);

  expectError(await sendUpload(photo), 'image_too_large', '40000x30000');
});

test.for([`avatar/${randomUUID()}`, 'scan/..%2F..%2Fphoto'])(
  'refuses invalid path parameters (%#)',
  async (uploadPath, { user }) => {
    const photo = await createImage().jpeg().toBuffer();

    expectError(
      await user.sendRequest('PUT', `/v1/upload/${uploadPath}`, photo),
      'invalid_request',
      'params/',
    );
  },
);
