import type { MatchItem, MatchPart } from '../api/projects';
import { resolveMaterial } from '../materials/resolve-material';

/** Maps a material id to the number of usable units. */
export type Inventory = ReadonlyMap<string, number>;

export interface InventorySources {
  /** The confirmed items of a scan. */
  items: readonly MatchItem[];
  parts: readonly MatchPart[];
}

/**
 * Sums `items` and `parts` by material. Unknown names, banned materials and damaged or deleted
 * parts are excluded. An item whose `partId` is in `parts` counts only through that part.
 */
export function buildInventory({ items, parts }: InventorySources): Inventory {
  const existingParts = parts.filter((part) => !part.deletedAt);
  const existingPartIds = new Set(existingParts.map((part) => part.id));
  const usableParts = existingParts.filter((part) => part.condition !== 'damaged');
  const unsavedItems = items.filter((item) => !item.partId || !existingPartIds.has(item.partId));

  const inventory = new Map<string, number>();
  for (const { name, quantity } of [...usableParts, ...unsavedItems]) {
    const material = resolveMaterial(name);
    if (material && material.banWarning === null) {
      inventory.set(material.id, (inventory.get(material.id) ?? 0) + quantity);
    }
  }
  return inventory;
}
