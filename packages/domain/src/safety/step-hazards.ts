import type { CatalogProject, CatalogStep } from '../catalog/catalog-project';
import { getMaterial } from '../materials/materials';
import { getTool } from '../materials/tool-vocabulary';
import type { HazardTag } from './hazard-tags';

/**
 * Returns the tags that `step` declares, those of its tools, and those of each material that it
 * is the first to use. A material's substitutes count, because the family may be using one.
 */
export function listStepHazardTags(project: CatalogProject, step: CatalogStep): HazardTag[] {
  const introducedMaterials = project.requirements
    .filter(
      ({ materialId }) =>
        step ===
        project.steps.find(({ parts }) => parts.some((part) => part.materialId === materialId)),
    )
    .flatMap((requirement) => [requirement, ...requirement.substitutes]);
  return [
    ...new Set([
      ...step.hazards.map(({ tag }) => tag),
      ...step.toolIds.flatMap((toolId) => getTool(toolId).hazardTags),
      ...introducedMaterials.flatMap(({ materialId }) => getMaterial(materialId).hazardTags),
    ]),
  ];
}
