import type { SuggestedMaterial } from '../api/projects';
import type { Requirement } from '../catalog/catalog-project';
import { materialsByFrequency } from '../materials/common-materials';
import { canFillAll } from './allocate-materials';
import { listAcceptedMaterialIds } from './assignment';
import type { Inventory } from './inventory';

/**
 * Returns the material of which a sufficient quantity would complete the most of
 * `incompleteRequirementLists` (one list per project). A tie goes to the more common material.
 */
export function suggestMaterial(
  incompleteRequirementLists: readonly Requirement[][],
  inventory: Inventory,
): SuggestedMaterial | null {
  const projectCounts = new Map<string, number>();
  const trialInventory = new Map(inventory);
  for (const requirements of incompleteRequirementLists) {
    for (const materialId of new Set(requirements.flatMap(listAcceptedMaterialIds))) {
      trialInventory.set(materialId, Infinity);
      if (canFillAll(requirements, trialInventory)) {
        projectCounts.set(materialId, (projectCounts.get(materialId) ?? 0) + 1);
      }
      trialInventory.set(materialId, inventory.get(materialId) ?? 0);
    }
  }

  const projectCount = Math.max(...projectCounts.values());
  const material = materialsByFrequency.find(({ id }) => projectCounts.get(id) === projectCount);
  return material ? { materialId: material.id, projectCount } : null;
}
