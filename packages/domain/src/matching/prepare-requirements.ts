import type { Requirement } from '../catalog/catalog-project';
import type { ProjectMaterial } from '../entities/project';
import { getMaterial, isBulkMaterial } from '../materials/materials';
import { memoizeByIdentity } from '../memoize';

export interface AcceptedMaterial {
  materialId: string;
  isBulk: boolean;
  note: string | null;
  /** The requirement's result when this material alone fills it. */
  filledResult: ProjectMaterial;
}

/** A requirement with every value that does not depend on the inventory. */
export interface PreparedRequirement extends Requirement {
  /** The requirement's own material, then its substitutes, in order of preference. */
  acceptedMaterials: [AcceptedMaterial, ...AcceptedMaterial[]];
  acceptedMaterialIds: string[];
  /** The result when the inventory has no accepted material. */
  emptyResult: ProjectMaterial;
}

interface PreparedRequirements {
  requirements: PreparedRequirement[];
  /** The materials that several requirements accept, except bulk ones, whose capacity is infinite. */
  sharedMaterialIds: string[];
}

export function describeRequirement(
  { materialId, quantity, substitutes }: Requirement,
  allocations: ProjectMaterial['allocations'],
): ProjectMaterial {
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

function prepareRequirement(requirement: Requirement): PreparedRequirement {
  const { materialId, quantity, substitutes } = requirement;

  function prepareMaterial(acceptedId: string, note: string | null = null): AcceptedMaterial {
    const { id, isBulk } = getMaterial(acceptedId);
    const filledResult = describeRequirement(requirement, [{ materialId: id, quantity, note }]);
    return { materialId: id, isBulk, note, filledResult };
  }

  const acceptedMaterials: PreparedRequirement['acceptedMaterials'] = [
    prepareMaterial(materialId),
    ...substitutes.map((substitute) => prepareMaterial(substitute.materialId, substitute.note)),
  ];
  return {
    materialId,
    quantity,
    substitutes,
    acceptedMaterials,
    acceptedMaterialIds: acceptedMaterials.map((material) => material.materialId),
    emptyResult: describeRequirement(requirement, []),
  };
}

/** Runs once for each project. Every caller shares the results, so none may modify them. */
export const prepareRequirements = memoizeByIdentity(
  (catalogRequirements: readonly Requirement[]): PreparedRequirements => {
    const requirements = catalogRequirements.map(prepareRequirement);
    const materialIds = requirements.flatMap(({ acceptedMaterialIds }) => acceptedMaterialIds);
    const sharedMaterialIds = materialIds.filter(
      (materialId, index) => materialIds.indexOf(materialId) < index && !isBulkMaterial(materialId),
    );
    return { requirements, sharedMaterialIds };
  },
);
