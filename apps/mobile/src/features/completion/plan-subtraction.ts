import {
  isBulkMaterial,
  resolveMaterial,
  type Part,
  type ProjectMaterial,
} from '@kids-stem/domain';
import { listUsages } from '../projects/substitutes';

export interface Subtraction {
  part: Part;
  usedQuantity: number;
}

/** Returns the units that a build used by material id. */
function countUsedUnits(materials: ProjectMaterial[]): Map<string, number> {
  const quantitiesByMaterialId = new Map<string, number>();
  for (const { materialId, quantity } of materials.flatMap(listUsages)) {
    quantitiesByMaterialId.set(
      materialId,
      (quantitiesByMaterialId.get(materialId) ?? 0) + quantity,
    );
  }
  return quantitiesByMaterialId;
}

/** Returns what a build takes out of `parts`. Bulk materials and damaged parts are left alone. */
export function planSubtraction(
  materials: ProjectMaterial[],
  parts: readonly Part[],
): Subtraction[] {
  const remainingUnits = countUsedUnits(materials);
  const subtractions: Subtraction[] = [];
  for (const part of parts) {
    const materialId = resolveMaterial(part.name)?.id;
    if (!materialId || isBulkMaterial(materialId) || part.condition === 'damaged') continue;
    const remainingQuantity = remainingUnits.get(materialId) ?? 0;
    const usedQuantity = Math.min(part.quantity, remainingQuantity);
    remainingUnits.set(materialId, remainingQuantity - usedQuantity);
    if (usedQuantity > 0) subtractions.push({ part, usedQuantity });
  }
  return subtractions;
}
