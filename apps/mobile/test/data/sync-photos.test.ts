import { describe, expect, it } from 'vitest';
import { createDataUri } from '../fakes/memory-image-stores';
import { expectServerPhoto, storePhoto } from './support/photos';
import { DAY_MS, MINUTE_MS, syncInOrder } from './support/test-device';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

describe('uploads', () => {
  it('delivers a queued photo after a restart', async () => {
    const [device, otherDevice] = await server.signInTwoDevices();
    device.network.setOnline(false);
    const photoKey = await storePhoto(device, 'part');
    const { id } = device.addPart({ photoKey });

    await device.restartApp();
    await syncInOrder(device, otherDevice);

    expect(otherDevice.getPart(id).photoKey).toBe(photoKey);
    await expect
      .poll(() => otherDevice.account.images.findUri(photoKey))
      .toBe(`memory://${photoKey}`);
  });

  it('does not upload the photo again when its part is edited', async () => {
    const device = await server.signInDevice();
    const { id } = device.addPart({ photoKey: await storePhoto(device, 'part') });
    await device.syncNow();

    device.store.updatePart(id, { quantity: 2 });
    await device.syncNow();

    expect(device.network.findRequests('/v1/upload')).toHaveLength(1);
  });

  it('skips the queued photo of a part that is deleted during an earlier upload', async () => {
    const device = await server.signInDevice();
    device.addPart({ photoKey: await storePhoto(device, 'part') });
    const deletedPart = device.addPart({ photoKey: await storePhoto(device, 'part') });
    device.network.interceptRequests('/v1/upload', (forwardRequest) => {
      device.store.deletePart(deletedPart.id);
      return forwardRequest();
    });

    await device.syncNow();

    expect(device.network.findRequests('/v1/upload')).toHaveLength(1);
  });

  it('defers only the row whose upload failed', async () => {
    const [device, otherDevice] = await server.signInTwoDevices();
    device.network.failRequests('/v1/upload', 'storage_unavailable');
    device.addPart({ photoKey: await storePhoto(device, 'part') });
    const plainPart = device.addPart();

    await syncInOrder(device, otherDevice);

    expect(otherDevice.store.listParts()).toEqual([plainPart]);
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 1, hasFailed: true });
  });

  it('syncs a row without the photo that the server refuses, and marks it', async () => {
    const [device, otherDevice] = await server.signInTwoDevices();
    const photoKey = await device.account.images.storePhoto(
      'part',
      createDataUri(Buffer.from('text')),
    );
    const part = device.addPart({ photoKey });

    await syncInOrder(device, otherDevice);

    expect(otherDevice.store.listParts()).toEqual([{ ...part, photoKey: null }]);
    expect(device.store.getRowSyncState(part)).toBe('photo_refused');
  });

  it('omits a refused photo from a row that is resent with a corrected time', async () => {
    const [device, otherDevice] = await server.signInTwoDevices();
    device.network.failRequests('/v1/upload', 'image_corrupt');
    device.clockSkewMs = DAY_MS;
    const { id } = device.addPart({ photoKey: await storePhoto(device, 'part') });

    await syncInOrder(device, otherDevice);

    expect(otherDevice.getPart(id).photoKey).toBeNull();
  });

  it('clears the photo_refused mark at the next edit', async () => {
    const device = await server.signInDevice();
    device.network.failRequests('/v1/upload', 'image_corrupt');
    const part = device.addPart({ photoKey: await storePhoto(device, 'part') });
    await device.syncNow();

    device.store.updatePart(part.id, { quantity: 2 });
    await device.syncNow();

    expect(device.store.getRowSyncState(part)).toBe('synced');
  });

  it('restores the photo when a synced deletion is undone', async () => {
    const [device, otherDevice] = await server.signInTwoDevices();
    const part = device.addPart({ photoKey: await storePhoto(device, 'part') });
    await device.syncNow();
    device.store.deletePart(part.id);
    await device.syncNow();

    device.store.restorePart(part);
    await syncInOrder(device, otherDevice);

    await expectServerPhoto(otherDevice, otherDevice.getPart(part.id).photoKey);
  });

  it('keeps a readable photo when a stale device edits a part whose photo was replaced', async () => {
    const [staleDevice, device] = await server.signInTwoDevices();
    const { id } = staleDevice.addPart({ photoKey: await storePhoto(staleDevice, 'part') });
    await syncInOrder(staleDevice, device);
    const newPhotoKey = await storePhoto(device, 'part');
    device.store.updatePart(id, { photoKey: newPhotoKey });
    await device.syncNow();
    server.advanceClock(MINUTE_MS);

    staleDevice.store.updatePart(id, { quantity: 2 });
    await syncInOrder(staleDevice, device);

    await expectServerPhoto(device, device.getPart(id).photoKey);
  });

  it('keeps the replacement photo when the stale device never downloaded the previous one', async () => {
    const [device, staleDevice] = await server.signInTwoDevices();
    staleDevice.network.failRequests('/v1/media', 'storage_unavailable');
    const { id } = device.addPart({ photoKey: await storePhoto(device, 'part') });
    await syncInOrder(device, staleDevice);
    const photoKey = await storePhoto(device, 'part');
    device.store.updatePart(id, { photoKey });
    await device.syncNow();
    server.advanceClock(MINUTE_MS);

    staleDevice.store.updatePart(id, { quantity: 2 });
    await syncInOrder(staleDevice, device);

    expect(device.getPart(id)).toMatchObject({ quantity: 2, photoKey });
  });
});

describe('cleanup at launch', () => {
  it('deletes the files of replaced, deleted and never saved photos', async () => {
    const device = await server.signInDevice();
    const editedPart = device.addPart({ photoKey: await storePhoto(device, 'part') });
    const deletedPart = device.addPart({ photoKey: await storePhoto(device, 'part') });
    await storePhoto(device, 'completion');
    const photoKey = await storePhoto(device, 'part');
    device.store.updatePart(editedPart.id, { photoKey });
    device.store.deletePart(deletedPart.id);

    await device.restartApp();

    expect(device.imageStores.listImageKeys(device.account.userId)).toEqual([photoKey]);
  });

  it('deletes only the scan photos that are 30 days old', async () => {
    const device = await server.signInDevice();
    await storePhoto(device, 'scan');
    server.advanceClock(DAY_MS);
    const recentKey = await storePhoto(device, 'scan');
    server.advanceClock(29 * DAY_MS);

    await device.restartApp();

    expect(device.imageStores.listImageKeys(device.account.userId)).toEqual([recentKey]);
  });
});

describe('downloads', () => {
  async function createRemotePhoto() {
    const [sourceDevice, device] = await server.signInTwoDevices();
    const imageKey = await storePhoto(sourceDevice, 'part');
    await sourceDevice.account.images.uploadPhoto(imageKey);
    return { ...device.account, network: device.network, imageKey };
  }

  it('shares one download between concurrent calls', async () => {
    const { images, network, imageKey } = await createRemotePhoto();

    await Promise.all([images.cacheImage(imageKey), images.cacheImage(imageKey)]);

    expect(network.findRequests(`/v1/media/${imageKey}`)).toHaveLength(1);
  });

  it('requests a new URL when the given one has expired', async () => {
    const { api, images, imageKey } = await createRemotePhoto();
    const { url } = await api.signUrl(imageKey);
    server.advanceClock(6 * MINUTE_MS);

    await images.cacheImage(imageKey, url);

    expect(images.findUri(imageKey)).toBe(`memory://${imageKey}`);
  });

  it('downloads again after a failure', async () => {
    const { images, network, imageKey } = await createRemotePhoto();
    network.dropNextResponse('/v1/media');
    await expect(images.cacheImage(imageKey)).rejects.toMatchObject({ code: 'network_error' });

    await images.cacheImage(imageKey);

    expect(images.findUri(imageKey)).toBe(`memory://${imageKey}`);
  });
});
