import {
  boundingBoxSchema,
  categorySchema,
  MAX_QUANTITY,
  photoIssueSchema,
  type AnalyzeScanResponse,
  type MatchItem,
} from '@kids-stem/domain';
import { z } from 'zod';
import { createId, defineStoredValue } from '../../storage';
import { computeItemKey } from '../materials/item-key';

const draftItemSchema = z.object({
  /** The id of the DetectedItem, or a new id for an item that was added by hand. */
  id: z.string(),
  name: z.string(),
  materialId: z.string().nullable(),
  category: categorySchema,
  quantity: z.number(),
  source: z.enum(['scan', 'manual']),
  /** Null when the user chose the name. */
  confidence: z.number().nullable(),
  boundingBoxes: z.array(boundingBoxSchema),
  alternativeMaterialIds: z.array(z.string()),
  shouldSave: z.boolean(),
  /** How `quantity` combines with a part of the same material. */
  mergeMode: z.enum(['keep_larger', 'add']),
  /** The part that this item was last saved to. */
  partId: z.string().nullable(),
});
export type DraftItem = z.infer<typeof draftItemSchema>;
export type ItemIdentity = Pick<DraftItem, 'name' | 'materialId' | 'category'>;

const confirmDraftSchema = z.object({
  imageKey: z.string().nullable(),
  photoIssue: photoIssueSchema.nullable(),
  items: z.array(draftItemSchema),
  isConfirmed: z.boolean(),
  /** The units that this draft has put into each part, so that confirming again replaces them. */
  addedQuantitiesByPartId: z.record(z.string(), z.number()),
});
export type ConfirmDraft = z.infer<typeof confirmDraftSchema>;

export const EMPTY_DRAFT: ConfirmDraft = {
  imageKey: null,
  photoIssue: null,
  items: [],
  isConfirmed: false,
  addedQuantitiesByPartId: {},
};

/** The latest scan's list. It is stored, so that a restart does not waste the scan. */
export const confirmDraftValue = defineStoredValue({
  key: 'confirmDraft',
  schema: confirmDraftSchema,
  defaultValue: EMPTY_DRAFT,
});

const SAVE_DEFAULTS = { shouldSave: true, mergeMode: 'keep_larger', partId: null } as const;

export function createScanDraft(
  imageKey: string,
  { items, photoIssue }: AnalyzeScanResponse,
): ConfirmDraft {
  return {
    ...EMPTY_DRAFT,
    imageKey,
    photoIssue,
    items: items.map((item) => ({ ...item, ...SAVE_DEFAULTS, source: 'scan' })),
  };
}

export function isAwaitingConfirmation(draft: ConfirmDraft): boolean {
  return !draft.isConfirmed && draft.items.length > 0;
}

/** Increases the quantity when the list already has the item. */
export function addItem(
  items: DraftItem[],
  { name, materialId, category, quantity }: ItemIdentity & { quantity: number },
): DraftItem[] {
  const newItem: DraftItem = {
    ...SAVE_DEFAULTS,
    id: createId(),
    name,
    materialId,
    category,
    quantity,
    source: 'manual',
    confidence: null,
    boundingBoxes: [],
    alternativeMaterialIds: [],
  };
  return insertItem(items, items.length, newItem);
}

export function insertItem(items: DraftItem[], index: number, item: DraftItem): DraftItem[] {
  return mergeDuplicates([...items.slice(0, index), item, ...items.slice(index)]);
}

export function updateItem(
  items: DraftItem[],
  id: string,
  changes: Partial<DraftItem>,
): DraftItem[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

/** Changes what an item is. It joins another item when they become the same. */
export function correctItem(
  items: DraftItem[],
  id: string,
  { name, materialId, category }: ItemIdentity,
): DraftItem[] {
  return mergeDuplicates(
    updateItem(items, id, {
      name,
      materialId,
      category,
      confidence: null,
      alternativeMaterialIds: [],
    }),
  );
}

function mergeDuplicates(items: DraftItem[]): DraftItem[] {
  const itemsByKey = new Map<string, DraftItem>();
  for (const item of items) {
    const itemKey = computeItemKey(item.name);
    const earlierItem = itemsByKey.get(itemKey);
    itemsByKey.set(itemKey, earlierItem ? mergeItems(earlierItem, item) : item);
  }
  return [...itemsByKey.values()];
}

function mergeItems(earlierItem: DraftItem, laterItem: DraftItem): DraftItem {
  return {
    ...earlierItem,
    quantity: Math.min(MAX_QUANTITY, earlierItem.quantity + laterItem.quantity),
    boundingBoxes: [...earlierItem.boundingBoxes, ...laterItem.boundingBoxes],
  };
}

export function listMatchItems(draft: ConfirmDraft): MatchItem[] {
  if (!draft.isConfirmed) return [];
  return draft.items.map(({ id, name, quantity, source, partId }) => ({
    name,
    quantity,
    partId,
    detectedItemId: source === 'scan' ? id : null,
  }));
}
