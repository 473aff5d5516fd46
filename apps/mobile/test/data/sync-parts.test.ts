import { describe, expect, it } from 'vitest';
import { ROW_COUNT_PER_REQUEST } from '../../src/sync/exchange-rows';
import { buildPartInputs, MINUTE_MS, syncInOrder } from './support/test-device';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

describe('offline edits', () => {
  it('delivers a deletion and an edit after a restart', async () => {
    const [device, otherDevice] = await server.signInTwoDevices();
    const [deletedPart, editedPart] = [device.addPart(), device.addPart()];
    await syncInOrder(device, otherDevice);
    device.network.setOnline(false);
    device.store.deletePart(deletedPart.id);
    device.store.updatePart(editedPart.id, { quantity: 9 });

    await device.restartApp();
    await syncInOrder(device, otherDevice, device);

    const expectedParts = [{ id: editedPart.id, quantity: 9 }];
    expect(otherDevice.store.listParts()).toMatchObject(expectedParts);
    expect(device.store.listParts()).toMatchObject(expectedParts);
  });

  it('keeps a part deleted when an earlier edit arrives after the deletion', async () => {
    const [device, staleDevice] = await server.signInTwoDevices();
    const { id } = device.addPart();
    await syncInOrder(device, staleDevice);
    staleDevice.network.setOnline(false);
    staleDevice.store.updatePart(id, { quantity: 9 });
    server.advanceClock(MINUTE_MS);
    device.store.deletePart(id);

    await syncInOrder(device, staleDevice, device);

    expect(staleDevice.store.listParts()).toEqual([]);
    expect(device.store.listParts()).toEqual([]);
  });

  it('reports an edit as pending until the server acknowledges it', async () => {
    const device = await server.signInDevice();
    const part = device.addPart();
    expect(device.store.getRowSyncState(part)).toBe('pending');
    expect(device.getSyncStatus().pendingCount).toBe(1);

    await device.syncNow();

    expect(device.store.getRowSyncState(part)).toBe('synced');
    expect(device.getSyncStatus().pendingCount).toBe(0);
  });

  it('splits a large outbox into several requests', async () => {
    const [device, otherDevice] = await server.signInTwoDevices({ isPro: true });
    device.network.requests.length = 0;
    device.store.saveParts(buildPartInputs(ROW_COUNT_PER_REQUEST + 1));

    await syncInOrder(device, otherDevice);

    expect(device.network.findRequests('/v1/sync')).toHaveLength(2);
    expect(otherDevice.store.listParts()).toHaveLength(ROW_COUNT_PER_REQUEST + 1);
  });
});

describe('network faults', () => {
  it('syncs an edit after stalled requests recover, without a connectivity event', async () => {
    const [device, otherDevice] = await server.signInTwoDevices();
    const recoverServer = device.network.stallRequests();
    device.responseTimeoutMs = 1000;
    await device.restartApp();
    const part = device.addPart();
    await expect.poll(() => device.getSyncStatus().hasFailed).toBe(true);

    recoverServer();

    await expect
      .poll(() => device.getSyncStatus())
      .toMatchObject({ pendingCount: 0, hasFailed: false });
    await otherDevice.syncNow();
    expect(otherDevice.store.listParts()).toEqual([part]);
  });

  it('changes nothing on the server when it retries after a lost response', async () => {
    const device = await server.signInDevice();
    const readServerState = async () => {
      const changes = { parts: [], activeProjects: [] };
      const { cursor, parts } = await device.account.api.syncChanges({ cursor: 0, changes });
      return { cursor, parts };
    };
    const part = device.addPart();
    device.network.dropNextResponse('/v1/sync');
    await device.syncNow();
    expect(await readServerState()).toEqual({ cursor: 1, parts: [part] });

    await device.syncNow();

    expect(await readServerState()).toEqual({ cursor: 1, parts: [part] });
    expect(device.getSyncStatus().pendingCount).toBe(0);
  });

  it('keeps an edit that is made while the previous edit is being sent', async () => {
    const [device, otherDevice] = await server.signInTwoDevices();
    const { id } = device.addPart();
    const releaseRequests = device.network.deferRequests('/v1/sync');
    const sync = device.syncNow();

    device.store.updatePart(id, { quantity: 9 });
    releaseRequests();
    await sync;

    await otherDevice.syncNow();
    expect(otherDevice.getPart(id).quantity).toBe(9);
  });
});

describe('rejections', () => {
  /** Two offline devices at 24 parts each add one, and `device` syncs first. */
  async function exceedPartLimit() {
    const [device, lateDevice] = await server.signInTwoDevices();
    device.store.saveParts(buildPartInputs(24));
    await syncInOrder(device, lateDevice);
    lateDevice.network.setOnline(false);
    const acceptedPart = device.addPart();
    const rejectedPart = lateDevice.addPart();
    await syncInOrder(device, lateDevice, device);
    return { device, lateDevice, acceptedPart, rejectedPart };
  }

  it('syncs 25 parts and keeps the 26th on its device, marked', async () => {
    const { device, lateDevice, rejectedPart } = await exceedPartLimit();

    await lateDevice.restartApp();

    expect(device.store.listParts()).toHaveLength(25);
    expect(lateDevice.store.listParts()).toHaveLength(26);
    expect(lateDevice.store.getRowSyncState(rejectedPart)).toBe('part_limit_reached');
    expect(lateDevice.getSyncStatus()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });

  it('syncs the rejected part after a deletion on the other device', async () => {
    const { device, lateDevice, acceptedPart, rejectedPart } = await exceedPartLimit();

    device.store.deletePart(acceptedPart.id);
    await syncInOrder(device, lateDevice, device);

    expect(device.store.findPart(rejectedPart.id)).toEqual(rejectedPart);
  });

  it('syncs the rejected part after an upgrade', async () => {
    const { lateDevice, rejectedPart } = await exceedPartLimit();

    await server.upgradeAccount(lateDevice);

    await expect.poll(() => lateDevice.store.getRowSyncState(rejectedPart)).toBe('synced');
  });

  it('marks an invalid row and syncs the others', async () => {
    const [device, otherDevice] = await server.signInTwoDevices();
    const validPart = device.addPart();
    const invalidPart = device.addPart();
    // restorePart is the one edit that does not validate its row.
    device.store.restorePart({ ...invalidPart, quantity: 0 });

    await syncInOrder(device, otherDevice);

    expect(device.store.getRowSyncState(invalidPart)).toBe('invalid_change');
    expect(otherDevice.store.listParts()).toEqual([validPart]);
  });
});
