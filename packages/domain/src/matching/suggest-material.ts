import type { SuggestedMaterial } from '../api/projects';
import { materialsByFrequency } from '../materials/common-materials';
import type { Assessment } from './assess-requirements';

/** Returns the material that would complete the most projects. A tie goes to the more common one. */
export function suggestMaterial(assessments: readonly Assessment[]): SuggestedMaterial | null {
  const projectCounts = new Map<string, number>();
  for (const { completingMaterialIds } of assessments) {
    for (const materialId of completingMaterialIds) {
      projectCounts.set(materialId, (projectCounts.get(materialId) ?? 0) + 1);
    }
  }

  const projectCount = Math.max(...projectCounts.values());
  const material = materialsByFrequency.find(({ id }) => projectCounts.get(id) === projectCount);
  return material ? { materialId: material.id, projectCount } : null;
}
