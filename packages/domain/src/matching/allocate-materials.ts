import type { Requirement } from '../catalog/catalog-project';
import type { ProjectMaterial } from '../entities/project';
import { getMaterial } from '../materials/materials';
import { Assignment, canFillAlone, listAcceptedMaterialIds } from './assignment';
import type { Inventory } from './inventory';

export function canFillAll(requirements: readonly Requirement[], inventory: Inventory): boolean {
  return (
    requirements.every((requirement) => canFillAlone(requirement, inventory)) &&
    new Assignment(inventory).fillRequirements(requirements)
  );
}

/**
 * Returns the largest subset of `candidates` that can be full together with `selected`, preferring
 * earlier candidates. The search branches only while requirements compete for a material.
 */
export function selectOwnedRequirements(
  candidates: readonly Requirement[],
  inventory: Inventory,
  selected: readonly Requirement[] = [],
): readonly Requirement[] {
  const [candidate, ...remaining] = candidates;
  const all = [...selected, ...candidates];
  if (!candidate || canFillAll(all, inventory)) return all;

  const withoutCandidate = selectOwnedRequirements(remaining, inventory, selected);
  if (!canFillAll([...selected, candidate], inventory)) return withoutCandidate;
  const withCandidate = selectOwnedRequirements(remaining, inventory, [...selected, candidate]);
  return withCandidate.length >= withoutCandidate.length ? withCandidate : withoutCandidate;
}

function describeRequirement(requirement: Requirement, assignment: Assignment): ProjectMaterial {
  const { materialId, quantity, substitutes } = requirement;
  const allocations = listAcceptedMaterialIds(requirement)
    .map((acceptedId) => ({
      materialId: acceptedId,
      quantity: assignment.countUnits(requirement, acceptedId),
      note: substitutes.find((substitute) => substitute.materialId === acceptedId)?.note ?? null,
    }))
    .filter((allocation) => allocation.quantity > 0);
  const ownedQuantity = allocations.reduce((total, allocation) => total + allocation.quantity, 0);
  return {
    materialId,
    name: getMaterial(materialId).name,
    quantity,
    owned: ownedQuantity === quantity,
    ownedQuantity,
    allocations,
    substituteMaterialIds: substitutes.map((substitute) => substitute.materialId),
  };
}

/**
 * Assigns `inventory` to `requirements` so that as many as possible are owned. One unit fills one
 * requirement, and the units left over give the partial quantities.
 */
export function allocateMaterials(
  requirements: readonly Requirement[],
  inventory: Inventory,
): ProjectMaterial[] {
  // On a tie, a material goes to the requirement that names it, so it is never reported missing.
  const candidates = requirements
    .filter((requirement) => canFillAlone(requirement, inventory))
    .sort(
      (first, second) =>
        Number(inventory.has(second.materialId)) - Number(inventory.has(first.materialId)),
    );
  const owned = selectOwnedRequirements(candidates, inventory);
  const assignment = new Assignment(inventory);
  assignment.fillRequirements(owned);
  assignment.fillRequirements(requirements.filter((requirement) => !owned.includes(requirement)));
  return requirements.map((requirement) => describeRequirement(requirement, assignment));
}
