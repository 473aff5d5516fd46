import { isBannedMaterial, MAX_QUANTITY, type Part } from '@kids-stem/domain';
import { createId, type LocalStore } from '../../storage';
import { findMergeTarget } from '../materials/item-key';
import { confirmDraftValue, type ConfirmDraft, type DraftItem } from './confirm-draft';

/** Returns the quantity of `part` without the units that `draft` has already put into it. */
export function getPriorQuantity(draft: ConfirmDraft, part: Part | null): number {
  if (!part) return 0;
  return Math.max(0, part.quantity - (draft.addedQuantitiesByPartId[part.id] ?? 0));
}

export function computeSavedQuantity(item: DraftItem, priorQuantity: number): number {
  if (item.mergeMode === 'keep_larger') return Math.max(priorQuantity, item.quantity);
  return Math.min(MAX_QUANTITY, priorQuantity + item.quantity);
}

/**
 * Confirms the stored draft and saves its marked items to the Parts Box. A second call replaces
 * what the first one saved. Returns the names of the items that exceeded the plan's limit.
 */
export function saveDraft(store: LocalStore): string[] {
  const draft = store.getValue(confirmDraftValue);
  const partWrites = draft.items
    .filter((item) => item.shouldSave && !isBannedMaterial(item.materialId))
    .map((item) => {
      const { id: itemId, name, category, source } = item;
      const existingPart = findMergeTarget(store.listParts(), name);
      const part = existingPart ?? {
        id: createId(),
        name,
        category,
        source,
        condition: 'good' as const,
      };
      const priorQuantity = getPriorQuantity(draft, existingPart);
      return {
        ...part,
        quantity: computeSavedQuantity(item, priorQuantity),
        itemId,
        priorQuantity,
      };
    });

  for (const partId of Object.keys(draft.addedQuantitiesByPartId)) {
    if (partWrites.some(({ id }) => id === partId)) continue;
    store.setPartQuantity(partId, getPriorQuantity(draft, store.findPart(partId)));
  }

  const { savedParts, unsavedParts } = store.saveParts(partWrites);
  const partIdsByItemId = new Map(savedParts.map(({ itemId, id }) => [itemId, id]));
  store.setValue(confirmDraftValue, {
    ...draft,
    isConfirmed: true,
    items: draft.items.map((item) => ({ ...item, partId: partIdsByItemId.get(item.id) ?? null })),
    addedQuantitiesByPartId: Object.fromEntries(
      savedParts.map(({ id, quantity, priorQuantity }) => [id, quantity - priorQuantity]),
    ),
  });
  return unsavedParts.map(({ name }) => name);
}
