import type { ProjectMaterial } from '@kids-stem/domain';
import { capitalizeText } from '../../ui/format-text';
import { formatMaterialAmount, getMaterialName } from '../materials/material-text';

export interface MaterialUsage {
  materialId: string;
  quantity: number;
}

/** Returns the materials that fill a requirement. A missing unit counts as the listed material. */
export function listUsages({
  materialId,
  quantity,
  allocations,
}: ProjectMaterial): MaterialUsage[] {
  const substitutes = allocations.filter((allocation) => allocation.materialId !== materialId);
  const listedQuantity = substitutes.reduce(
    (remainder, usage) => remainder - usage.quantity,
    quantity,
  );
  if (materialId === null || listedQuantity === 0) return substitutes;
  return [{ materialId, quantity: listedQuantity }, ...substitutes];
}

/** Returns one sentence for each substitute that fills `material`, with the project's note on it. */
export function listSubstituteNotes(material: ProjectMaterial): string[] {
  return material.allocations
    .filter(({ materialId }) => materialId !== material.materialId)
    .map((substitute) => {
      const sentence = capitalizeText(formatSubstitution(substitute, material));
      return substitute.note === null ? sentence : `${sentence} ${substitute.note}`;
    });
}

/** Gives the quantity when the substitute fills only part of the requirement. */
function formatSubstitution(
  { materialId, quantity }: MaterialUsage,
  material: ProjectMaterial,
): string {
  if (quantity === material.quantity || material.materialId === null) {
    return `${getMaterialName(materialId)} instead of ${material.name}.`;
  }
  return `${formatMaterialAmount(materialId, quantity)} instead of ${formatMaterialAmount(material.materialId, quantity)}.`;
}
