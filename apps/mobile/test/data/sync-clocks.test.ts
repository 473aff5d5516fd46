import { expect, it } from 'vitest';
import { MINUTE_MS, syncInOrder, YEAR_MS } from './support/test-device';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

/** Returns two offline devices that share one part. Each edit is a minute after the previous one. */
async function createSharedPart() {
  const devices = await server.signInTwoDevices();
  const [skewedDevice, otherDevice] = devices;
  const { id } = skewedDevice.addPart();
  await syncInOrder(...devices);
  for (const { network } of devices) network.setOnline(false);

  return {
    skewedDevice,
    otherDevice,
    editQuantity({ store }: typeof skewedDevice, quantity: number) {
      server.advanceClock(MINUTE_MS);
      store.updatePart(id, { quantity });
    },
    getQuantities: () => devices.map((device) => device.getPart(id).quantity),
  };
}

it('syncs an edit from a device whose clock is a year ahead', async () => {
  const { skewedDevice, otherDevice, editQuantity, getQuantities } = await createSharedPart();
  skewedDevice.clockSkewMs = YEAR_MS;

  editQuantity(skewedDevice, 2);
  await syncInOrder(skewedDevice, otherDevice);

  expect(getQuantities()).toEqual([2, 2]);
});

it('lets a later edit beat a synced edit from a clock that is a year ahead', async () => {
  const { skewedDevice, otherDevice, editQuantity, getQuantities } = await createSharedPart();
  skewedDevice.clockSkewMs = YEAR_MS;
  editQuantity(skewedDevice, 2);
  await skewedDevice.syncNow();

  editQuantity(otherDevice, 3);
  await syncInOrder(otherDevice, skewedDevice);

  expect(getQuantities()).toEqual([3, 3]);
});

it('lets a later edit beat a queued edit from a clock that is a year ahead', async () => {
  const { skewedDevice, otherDevice, editQuantity, getQuantities } = await createSharedPart();
  skewedDevice.clockSkewMs = YEAR_MS;
  editQuantity(skewedDevice, 2);
  editQuantity(otherDevice, 3);
  server.advanceClock(MINUTE_MS);

  await syncInOrder(otherDevice, skewedDevice, otherDevice);

  expect(getQuantities()).toEqual([3, 3]);
});

it('syncs a queued edit after a clock that was a year ahead is corrected', async () => {
  const { skewedDevice, otherDevice, editQuantity, getQuantities } = await createSharedPart();
  skewedDevice.clockSkewMs = YEAR_MS;
  editQuantity(skewedDevice, 2);

  skewedDevice.clockSkewMs = 0;
  await syncInOrder(skewedDevice, otherDevice);

  expect(getQuantities()).toEqual([2, 2]);
});

it('syncs an edit after the clock is set back a year offline', async () => {
  const { skewedDevice, otherDevice, editQuantity, getQuantities } = await createSharedPart();
  skewedDevice.clockSkewMs = -YEAR_MS;

  editQuantity(skewedDevice, 2);
  await syncInOrder(skewedDevice, otherDevice);

  expect(getQuantities()).toEqual([2, 2]);
});

it('lets a later edit win from a clock that is a year behind, once the offset is known', async () => {
  const { skewedDevice, otherDevice, editQuantity, getQuantities } = await createSharedPart();
  skewedDevice.clockSkewMs = -YEAR_MS;
  await skewedDevice.syncNow();
  await skewedDevice.restartApp();
  editQuantity(otherDevice, 2);

  editQuantity(skewedDevice, 3);
  await syncInOrder(skewedDevice, otherDevice, skewedDevice);

  expect(getQuantities()).toEqual([3, 3]);
});

it('lets an edit beat the version it changed when that version is 4 minutes ahead', async () => {
  const { skewedDevice, otherDevice, editQuantity, getQuantities } = await createSharedPart();
  skewedDevice.clockSkewMs = 4 * MINUTE_MS;
  editQuantity(skewedDevice, 2);
  await syncInOrder(skewedDevice, otherDevice);

  editQuantity(otherDevice, 3);
  await syncInOrder(otherDevice, skewedDevice);

  expect(getQuantities()).toEqual([3, 3]);
});

it("lets a corrected edit beat the same device's edit whose response was lost", async () => {
  const { skewedDevice, otherDevice, editQuantity, getQuantities } = await createSharedPart();
  skewedDevice.clockSkewMs = 4 * MINUTE_MS;
  editQuantity(skewedDevice, 2);
  skewedDevice.network.dropNextResponse('/v1/sync');
  await skewedDevice.syncNow();
  skewedDevice.clockSkewMs = YEAR_MS;

  editQuantity(skewedDevice, 3);
  await syncInOrder(skewedDevice, otherDevice);

  expect(getQuantities()).toEqual([3, 3]);
});

it("corrects the account's clock to the server's time", async () => {
  const device = await server.signInDevice();
  device.clockSkewMs = YEAR_MS;

  await device.syncNow();

  expect(device.account.clock.now()).toEqual(server.clock.now());
});
