import type { SuggestedMaterial } from '../api/projects';
import type { Requirement } from '../catalog/catalog-project';
import type { ProjectMaterial } from '../entities/project';
import { materialsByFrequency } from '../materials/common-materials';
import { canFillAll, canFillAlone } from './assignment';
import type { Inventory } from './inventory';
import { prepareRequirements } from './prepare-requirements';

/** `materials` is the result of `allocateMaterials` for the project's requirements. */
interface AllocatedProject {
  catalogProject: { requirements: readonly Requirement[] };
  materials: readonly ProjectMaterial[];
}

/** Returns the materials of which a sufficient quantity would fill every missing requirement. */
export function listCompletingMaterialIds(
  { catalogProject, materials }: AllocatedProject,
  inventory: Inventory,
): string[] {
  if (materials.every(({ owned }) => owned)) return [];
  const { requirements } = prepareRequirements(catalogProject.requirements);
  const missingRequirements = requirements.filter(
    (_requirement, index) => !materials[index]?.owned,
  );

  // Where competition leaves a requirement short, any accepted material may free its units.
  if (missingRequirements.some((requirement) => canFillAlone(requirement, inventory))) {
    return [
      ...new Set(requirements.flatMap(({ acceptedMaterialIds }) => acceptedMaterialIds)),
    ].filter((materialId) =>
      canFillAll(requirements, new Map(inventory).set(materialId, Infinity)),
    );
  }
  return missingRequirements
    .map(({ acceptedMaterialIds }) => acceptedMaterialIds)
    .reduce((commonIds, acceptedIds) => commonIds.filter((id) => acceptedIds.includes(id)));
}

/** Returns the material that would complete the most projects. A tie goes to the more common one. */
export function suggestMaterial(
  projects: readonly AllocatedProject[],
  inventory: Inventory,
): SuggestedMaterial | null {
  const projectCounts = new Map<string, number>();
  for (const project of projects) {
    for (const materialId of listCompletingMaterialIds(project, inventory)) {
      projectCounts.set(materialId, (projectCounts.get(materialId) ?? 0) + 1);
    }
  }

  const projectCount = Math.max(...projectCounts.values());
  const material = materialsByFrequency.find(({ id }) => projectCounts.get(id) === projectCount);
  return material ? { materialId: material.id, projectCount } : null;
}
