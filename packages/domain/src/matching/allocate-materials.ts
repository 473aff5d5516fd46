import type { Requirement } from '../catalog/catalog-project';
import type { ProjectMaterial } from '../entities/project';
import { Assignment, canFillAll, canFillAlone, getCapacity } from './assignment';
import type { Inventory } from './inventory';
import {
  describeRequirement,
  prepareRequirements,
  type PreparedRequirement,
} from './prepare-requirements';

/** Allocates in order of preference, as if no other requirement used `inventory`. */
function allocateAlone(requirement: PreparedRequirement, inventory: Inventory): ProjectMaterial {
  const allocations: ProjectMaterial['allocations'] = [];
  let missingCount = requirement.quantity;
  for (const material of requirement.acceptedMaterials) {
    const quantity = Math.min(missingCount, getCapacity(inventory, material));
    if (quantity === requirement.quantity) return material.filledResult;
    if (quantity === 0) continue;
    allocations.push({ materialId: material.materialId, quantity, note: material.note });
    missingCount -= quantity;
  }
  if (allocations.length === 0) return requirement.emptyResult;
  return describeRequirement(requirement, allocations);
}

function countAllocatedUnits(materials: ProjectMaterial[], materialId: string): number {
  let unitCount = 0;
  for (const { allocations } of materials) {
    unitCount += allocations.find((entry) => entry.materialId === materialId)?.quantity ?? 0;
  }
  return unitCount;
}

/**
 * Returns the largest subset of `candidates` that can be full together with `selected`, preferring
 * earlier candidates. The search branches only while requirements compete for a material.
 */
function selectOwnedRequirements(
  candidates: readonly PreparedRequirement[],
  inventory: Inventory,
  selected: readonly PreparedRequirement[] = [],
): readonly PreparedRequirement[] {
  const [candidate, ...remaining] = candidates;
  const all = [...selected, ...candidates];
  if (!candidate || canFillAll(all, inventory)) return all;

  const withoutCandidate = selectOwnedRequirements(remaining, inventory, selected);
  if (!canFillAll([...selected, candidate], inventory)) return withoutCandidate;
  const withCandidate = selectOwnedRequirements(remaining, inventory, [...selected, candidate]);
  return withCandidate.length >= withoutCandidate.length ? withCandidate : withoutCandidate;
}

function allocateJointly(
  requirements: readonly PreparedRequirement[],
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

  return requirements.map((requirement) => {
    const allocations = requirement.acceptedMaterials
      .map(({ materialId, note }) => ({
        materialId,
        quantity: assignment.countUnits(requirement, materialId),
        note,
      }))
      .filter(({ quantity }) => quantity > 0);
    return describeRequirement(requirement, allocations);
  });
}

/**
 * Assigns `inventory` to `requirements` so that as many as possible are owned. One unit fills one
 * requirement, and the units left over give the partial quantities.
 */
export function allocateMaterials(
  catalogRequirements: readonly Requirement[],
  inventory: Inventory,
): ProjectMaterial[] {
  const { requirements, sharedMaterialIds } = prepareRequirements(catalogRequirements);
  const materials = requirements.map((requirement) => allocateAlone(requirement, inventory));
  const exceedsInventory = sharedMaterialIds.some((materialId) => {
    const quantity = inventory.get(materialId);
    return quantity !== undefined && countAllocatedUnits(materials, materialId) > quantity;
  });
  return exceedsInventory ? allocateJointly(requirements, inventory) : materials;
}
