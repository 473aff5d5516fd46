import type { Requirement } from '../catalog/catalog-project';
import { isBulkMaterial } from '../materials/materials';
import type { Inventory } from './inventory';

/** Returns the requirement's own material, then its substitutes, in order of preference. */
export function listAcceptedMaterialIds({ materialId, substitutes }: Requirement): string[] {
  return [materialId, ...substitutes.map((substitute) => substitute.materialId)];
}

function getCapacity(inventory: Inventory, materialId: string): number {
  const quantity = inventory.get(materialId) ?? 0;
  return quantity > 0 && isBulkMaterial(materialId) ? Infinity : quantity;
}

/** Returns true when `inventory` fills `requirement` if no other requirement competes with it. */
export function canFillAlone(requirement: Requirement, inventory: Inventory): boolean {
  let capacity = getCapacity(inventory, requirement.materialId);
  for (const { materialId } of requirement.substitutes) {
    if (capacity >= requirement.quantity) break;
    capacity += getCapacity(inventory, materialId);
  }
  return capacity >= requirement.quantity;
}

export function acceptsMaterial(requirement: Requirement, materialId: string): boolean {
  return (
    requirement.materialId === materialId ||
    requirement.substitutes.some((substitute) => substitute.materialId === materialId)
  );
}

/** A bipartite matching of inventory units to requirements, grown by augmenting paths. */
export class Assignment {
  private readonly inventory: Inventory;
  /** Maps a material id to the requirement that holds each of its assigned units. */
  private readonly holdersByMaterialId = new Map<string, Requirement[]>();

  constructor(inventory: Inventory) {
    this.inventory = inventory;
  }

  /**
   * Assigns as many units as possible to `requirements`, own materials before substitutes, and
   * returns true when all are full. A requirement from an earlier call keeps its unit count.
   */
  fillRequirements(requirements: readonly Requirement[]): boolean {
    const shortfalls = requirements.map((requirement) => {
      let missingCount = requirement.quantity;
      while (missingCount > 0 && this.assignFreeUnit(requirement, requirement.materialId)) {
        missingCount -= 1;
      }
      return { requirement, missingCount };
    });
    for (const shortfall of shortfalls) {
      while (shortfall.missingCount > 0 && this.assignUnit(shortfall.requirement, new Set())) {
        shortfall.missingCount -= 1;
      }
    }
    return shortfalls.every(({ missingCount }) => missingCount === 0);
  }

  countUnits(requirement: Requirement, materialId: string): number {
    return this.getHolders(materialId).filter((holder) => holder === requirement).length;
  }

  private getHolders(materialId: string): Requirement[] {
    return this.holdersByMaterialId.get(materialId) ?? [];
  }

  private assignFreeUnit(requirement: Requirement, materialId: string): boolean {
    const holders = this.getHolders(materialId);
    if (holders.length >= getCapacity(this.inventory, materialId)) return false;
    holders.push(requirement);
    this.holdersByMaterialId.set(materialId, holders);
    return true;
  }

  /** Assigns a free unit, or else a unit whose holder can use another material instead. */
  private assignUnit(requirement: Requirement, visited: Set<Requirement>): boolean {
    visited.add(requirement);
    const materialIds = listAcceptedMaterialIds(requirement);
    if (materialIds.some((materialId) => this.assignFreeUnit(requirement, materialId))) return true;

    for (const materialId of materialIds) {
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
