import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Requirement } from '../catalog/catalog-project';
import { allocateMaterials } from './allocate-materials';
import type { Inventory } from './inventory';
import { listCompletingMaterialIds } from './suggest-material';

// Few materials, so that requirements often compete. `paper` is a bulk material.
const MATERIAL_IDS = ['coin', 'paper', 'pencil', 'straw'];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const quantityArbitrary = fc.integer({ min: 1, max: 4 });
const requirementsArbitrary = fc.array(
  fc
    .tuple(fc.shuffledSubarray(MATERIAL_IDS, { minLength: 1, maxLength: 2 }), quantityArbitrary)
    .map(([[materialId, ...substituteIds], quantity]) => ({
      materialId,
      quantity,
      substitutes: substituteIds.map((substituteId) => ({ materialId: substituteId })),
    })),
  { minLength: 1, maxLength: 4 },
);
const inventoryArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...MATERIAL_IDS), quantityArbitrary), { maxLength: 5 })
  .map((entries) => new Map(entries));

function countAllocated(requirements: Requirement[], inventory: Inventory): number {
  return allocateMaterials(requirements, inventory).filter(({ owned }) => owned).length;
}

test('listCompletingMaterialIds equals the result of trying every material', () => {
  const property = fc.property(
    requirementsArbitrary,
    inventoryArbitrary,
    (requirements, inventory) => {
      fc.pre(countAllocated(requirements, inventory) < requirements.length);
      const expectedIds = MATERIAL_IDS.filter(
        (materialId) =>
          countAllocated(requirements, new Map(inventory).set(materialId, 99)) ===
          requirements.length,
      );
      const project = {
        catalogProject: { requirements },
        materials: allocateMaterials(requirements, inventory),
      };

      expect(listCompletingMaterialIds(project, inventory).sort()).toEqual(expectedIds);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
