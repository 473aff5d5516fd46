import type { Requirement } from '../catalog/catalog-project';
import { isBulkMaterial } from '../materials/materials';
import { canFillAll, selectOwnedRequirements } from './allocate-materials';
import { acceptsMaterial, canFillAlone, listAcceptedMaterialIds } from './assignment';
import type { Inventory } from './inventory';

/** What ranking needs to know about one project. It costs far less than `allocateMaterials`. */
export interface Assessment {
  ownedCount: number;
  /** The materials of which a sufficient quantity would fill every missing requirement. */
  completingMaterialIds: string[];
}

const sharedMaterialCache = new WeakMap<readonly Requirement[], boolean>();

/** Returns true when two requirements accept the same material and can run short of it. */
function haveSharedMaterial(requirements: readonly Requirement[]): boolean {
  let hasSharedMaterial = sharedMaterialCache.get(requirements);
  if (hasSharedMaterial === undefined) {
    const materialIds = requirements
      .flatMap(listAcceptedMaterialIds)
      .filter((materialId) => !isBulkMaterial(materialId));
    hasSharedMaterial = new Set(materialIds).size < materialIds.length;
    sharedMaterialCache.set(requirements, hasSharedMaterial);
  }
  return hasSharedMaterial;
}

function listMaterialsAcceptedByAll(requirements: readonly Requirement[]): string[] {
  const [firstRequirement] = requirements;
  if (!firstRequirement) return [];
  return listAcceptedMaterialIds(firstRequirement).filter((materialId) =>
    requirements.every((requirement) => acceptsMaterial(requirement, materialId)),
  );
}

export function assessRequirements(
  requirements: readonly Requirement[],
  inventory: Inventory,
): Assessment {
  const fillable: Requirement[] = [];
  const unfillable: Requirement[] = [];
  for (const requirement of requirements) {
    (canFillAlone(requirement, inventory) ? fillable : unfillable).push(requirement);
  }

  const mayCompete = fillable.length > 1 && haveSharedMaterial(requirements);
  const ownedCount = (mayCompete ? selectOwnedRequirements(fillable, inventory) : fillable).length;
  if (ownedCount === fillable.length) {
    return { ownedCount, completingMaterialIds: listMaterialsAcceptedByAll(unfillable) };
  }

  // Competition leaves a fillable requirement short, so any accepted material may free its units.
  const completingMaterialIds = [...new Set(requirements.flatMap(listAcceptedMaterialIds))].filter(
    (materialId) => canFillAll(requirements, new Map(inventory).set(materialId, Infinity)),
  );
  return { ownedCount, completingMaterialIds };
}
