import { createNativeImageStores } from '../../src/platform/native/native-image-stores';
import { contentsByUri } from '../support/memory-file-system';

jest.mock('expo-file-system', () => jest.requireActual('../support/memory-file-system'));

const imageKey = 'catalog/projects/balloon-racer/cover.webp';
const bytes = new Uint8Array([1, 2, 3]);
const stores = createNativeImageStores();

beforeEach(() => contentsByUri.clear());

it('stores a written image in the document directory of the account', async () => {
  const store = await stores.openImageStore('user-1');

  await store.writeImage(imageKey, bytes);

  expect(store.findUri(imageKey)).toBe(
    'file:///documents/images/user-1/catalog_projects_balloon-racer_cover.webp',
  );
});

it('keeps a copied image after its temporary source is deleted', async () => {
  const store = await stores.openImageStore('user-1');
  contentsByUri.set('file:///cache/picked.jpg', bytes);

  await store.importImage(imageKey, 'file:///cache/picked.jpg');
  contentsByUri.delete('file:///cache/picked.jpg');

  expect(await store.readImage(imageKey)).toEqual(bytes);
});

it('leaves no copy of a photo after the store is deleted', async () => {
  const store = await stores.openImageStore('user-1');
  contentsByUri.set('file:///cache/picked.jpg', bytes);
  await store.importImage(imageKey, 'file:///cache/picked.jpg');

  await stores.deleteImageStore('user-1');

  expect([...contentsByUri.keys()]).toEqual([]);
});

it('resolves deleteImage for a key that is not stored', async () => {
  const store = await stores.openImageStore('user-1');

  await expect(store.deleteImage(imageKey)).resolves.toBeUndefined();
});

it('deletes the images of one account only', async () => {
  const firstStore = await stores.openImageStore('user-1');
  const secondStore = await stores.openImageStore('user-2');
  await firstStore.writeImage(imageKey, bytes);
  await secondStore.writeImage(imageKey, bytes);

  await stores.deleteImageStore('user-1');

  expect(firstStore.findUri(imageKey)).toBeNull();
  expect(secondStore.findUri(imageKey)).not.toBeNull();
});
