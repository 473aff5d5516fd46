import type { Inventory } from './inventory';
import type { AcceptedMaterial, PreparedRequirement } from './prepare-requirements';

/** Returns the number of units that requirements can take from `inventory`. */
export function getCapacity(
  inventory: Inventory,
  { materialId, isBulk }: AcceptedMaterial,
): number {
  const quantity = inventory.get(materialId) ?? 0;
  return quantity > 0 && isBulk ? Infinity : quantity;
}

/** Returns true when `inventory` fills `requirement` if no other requirement competes with it. */
export function canFillAlone(requirement: PreparedRequirement, inventory: Inventory): boolean {
  let capacity = 0;
  for (const material of requirement.acceptedMaterials)
    capacity += getCapacity(inventory, material);
  return capacity >= requirement.quantity;
}

export function canFillAll(
  requirements: readonly PreparedRequirement[],
  inventory: Inventory,
): boolean {
  return (
    requirements.every((requirement) => canFillAlone(requirement, inventory)) &&
    new Assignment(inventory).fillRequirements(requirements)
  );
}

/** A bipartite matching of inventory units to requirements, grown by augmenting paths. */
export class Assignment {
  /** Maps a material id to the requirement that holds each of its assigned units. */
  private readonly holdersByMaterialId = new Map<string, PreparedRequirement[]>();

  constructor(private readonly inventory: Inventory) {}

  /**
   * Assigns as many units as possible to `requirements`, own materials before substitutes, and
   * returns true when all are full. A requirement from an earlier call keeps its unit count.
   */
  fillRequirements(requirements: readonly PreparedRequirement[]): boolean {
    const shortfalls = requirements.map((requirement) => {
      const [ownMaterial] = requirement.acceptedMaterials;
      let missingCount = requirement.quantity;
      while (missingCount > 0 && this.assignFreeUnit(requirement, ownMaterial)) missingCount -= 1;
      return { requirement, missingCount };
    });
    for (const shortfall of shortfalls) {
      while (shortfall.missingCount > 0 && this.assignUnit(shortfall.requirement, new Set())) {
        shortfall.missingCount -= 1;
      }
    }
    return shortfalls.every(({ missingCount }) => missingCount === 0);
  }

  countUnits(requirement: PreparedRequirement, materialId: string): number {
    return this.getHolders(materialId).filter((holder) => holder === requirement).length;
  }

  private getHolders(materialId: string): PreparedRequirement[] {
    return this.holdersByMaterialId.get(materialId) ?? [];
  }

  private assignFreeUnit(requirement: PreparedRequirement, material: AcceptedMaterial): boolean {
    const holders = this.getHolders(material.materialId);
    if (holders.length >= getCapacity(this.inventory, material)) return false;
    holders.push(requirement);
    this.holdersByMaterialId.set(material.materialId, holders);
    return true;
  }

  /** Assigns a free unit, or else a unit whose holder can use another material instead. */
  private assignUnit(requirement: PreparedRequirement, visited: Set<PreparedRequirement>): boolean {
    visited.add(requirement);
    const { acceptedMaterials } = requirement;
    if (acceptedMaterials.some((material) => this.assignFreeUnit(requirement, material))) {
      return true;
    }

    for (const { materialId } of acceptedMaterials) {
      const holders = this.getHolders(materialId);
      for (const holder of new Set(holders)) {
        if (!visited.has(holder) && this.assignUnit(holder, visited)) {
          holders[holders.indexOf(holder)] = requirement;
          return true;
        }
      }
    }
    return false;
  }
}
