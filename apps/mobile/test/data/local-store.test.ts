import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { defineStoredValue } from '../../src/storage';
import { buildPartInput, buildPartInputs } from './support/test-device';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

async function createOfflineDevice(options?: { isPro: boolean }) {
  const device = await server.signInDevice(options);
  device.network.setOnline(false);
  return device;
}

describe('parts', () => {
  it('creates one part when the same input is saved three times', async () => {
    const { store } = await createOfflineDevice();
    const input = buildPartInput();

    for (let index = 0; index < 3; index += 1) store.savePart(input);

    expect(store.listParts()).toMatchObject([input]);
  });

  it('returns the parts of a batch that exceed the free limit', async () => {
    const { store } = await createOfflineDevice();
    store.saveParts(buildPartInputs(24));
    const inputs = buildPartInputs(3);

    const result = store.saveParts(inputs);

    expect(result).toEqual({ savedParts: inputs.slice(0, 1), unsavedParts: inputs.slice(1) });
    expect(store.listParts()).toHaveLength(25);
  });

  it('saves nothing of a batch that has an invalid part', async () => {
    const { store } = await createOfflineDevice();

    expect(() => store.saveParts([buildPartInput(), buildPartInput({ quantity: 0 })])).toThrow();

    expect(store.listParts()).toEqual([]);
  });

  it('throws and keeps the previous value when the database cannot be written', async () => {
    const device = await createOfflineDevice();
    const part = device.addPart();
    device.databases.setReadOnly(true);

    expect(() => device.store.updatePart(part.id, { quantity: 2 })).toThrow();

    expect(device.store.findPart(part.id)).toBe(part);
  });

  it('does not recreate a deleted part on update', async () => {
    const device = await createOfflineDevice();
    const { id } = device.addPart();
    device.store.deletePart(id);

    device.store.updatePart(id, { quantity: 2 });

    expect(device.store.listParts()).toEqual([]);
  });

  it('writes one row when one of 5,000 parts is edited', async () => {
    const { store, databases } = await createOfflineDevice({ isPro: true });
    store.saveParts(buildPartInputs(5000));
    databases.statements.length = 0;

    store.updatePart(store.listParts()[0].id, { quantity: 2 });

    expect(databases.statements).toEqual(['begin', expect.stringContaining('"outbox"'), 'commit']);
  });

  it('keeps the identity of the parts that an edit does not change', async () => {
    const device = await createOfflineDevice();
    const [editedPart, otherPart] = [device.addPart(), device.addPart()];

    device.store.updatePart(editedPart.id, { quantity: 2 });

    expect(device.store.findPart(otherPart.id)).toBe(otherPart);
  });

  it('keeps the identity of the list when the server acknowledges an edit', async () => {
    const device = await createOfflineDevice();
    device.addPart();
    const parts = device.store.listParts();

    await device.syncNow();

    expect(device.store.listParts()).toBe(parts);
  });
});

describe('a lapsed Pro account with 30 parts', () => {
  async function createLapsedStore() {
    const { store, getProfile, setProfile } = (await createOfflineDevice({ isPro: true })).account;
    store.saveParts(buildPartInputs(30));
    setProfile({ ...getProfile(), plan: 'free' });
    return store;
  }

  it('cannot add a part', async () => {
    const store = await createLapsedStore();

    expect(store.savePart(buildPartInput())).toBe(false);
  });

  it('can edit a part', async () => {
    const store = await createLapsedStore();
    const [{ id }] = store.listParts();

    store.updatePart(id, { quantity: 7 });

    expect(store.findPart(id)?.quantity).toBe(7);
  });

  it('can undo a deletion', async () => {
    const store = await createLapsedStore();
    const [part] = store.listParts();
    store.deletePart(part.id);

    store.restorePart(part);

    expect(store.listParts()).toHaveLength(30);
  });
});

describe('stored values', () => {
  const ageValue = defineStoredValue({ key: 'age', schema: z.int(), defaultValue: 7 });

  it('survive a restart', async () => {
    const device = await createOfflineDevice();
    device.store.setValue(ageValue, 9);

    await device.restartApp();

    expect(device.store.getValue(ageValue)).toBe(9);
  });

  it('give the default when the stored value does not match the schema', async () => {
    const device = await createOfflineDevice();
    device.store.setValue({ key: 'age', schema: z.string(), defaultValue: '' }, 'nine');

    await device.restartApp();

    expect(device.store.getValue(ageValue)).toBe(7);
  });
});
