import { resolveMaterial } from '@kids-stem/domain';
import { waitFor } from '@testing-library/react-native';
import { createId } from '../../src/account';
import { arrangeAccount, createSignedInPhone } from './test-phone';

/** Stores and syncs parts, given as `{ name: quantity }`. */
export function arrangeParts(phone, quantitiesByName) {
  return arrangeAccount(phone, async ({ store, sync }) => {
    const parts = Object.entries(quantitiesByName).map(([name, quantity]) => ({
      id: createId(),
      name,
      quantity,
      category: resolveMaterial(name)?.category ?? 'other',
      condition: 'good',
      source: 'manual',
    }));
    store.saveParts(parts);
    await sync.syncNow();
  });
}

/** Returns `{ name: quantity }` for `partCount` parts that are not materials. */
export function buildFillerParts(partCount) {
  return Object.fromEntries(
    Array.from({ length: partCount }, (_, index) => [`gadget no. ${index + 1}`, 1]),
  );
}

/** Starts a project of the fixture catalog, applies `changes`, and returns the ActiveProject's id. */
export function arrangeBuild(phone, catalogProjectId, changes = {}) {
  return arrangeAccount(phone, async ({ api, store, sync, startProject }) => {
    const activeProjectId = createId();
    const { materials } = await api.getCatalogProject(catalogProjectId);
    await startProject({ activeProjectId, projectId: createId(), catalogProjectId, materials });
    store.updateActiveProject(activeProjectId, changes);
    await sync.syncNow();
    return activeProjectId;
  });
}

/** Signs in on a second phone, and returns it once `isSynced(store)` is true there. */
export async function arrangeSecondPhone(server, { email }, isSynced) {
  const phone = await createSignedInPhone(server, { email });
  await arrangeAccount(phone, ({ store, sync }) =>
    waitFor(async () => {
      await sync.syncNow();
      expect(isSynced(store)).toBe(true);
    }),
  );
  return phone;
}
