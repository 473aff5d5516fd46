import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildRequirement } from '../../test/build-catalog-project';
import type { Requirement } from '../catalog/catalog-project';
import { allocateMaterials } from './allocate-materials';

function allocateQuantities(requirements: Requirement[], quantities: Record<string, number>) {
  return allocateMaterials(requirements, new Map(Object.entries(quantities)));
}

function countOwned(requirements: Requirement[], quantities: Record<string, number>) {
  return allocateQuantities(requirements, quantities).filter(({ owned }) => owned).length;
}

describe('allocateMaterials', () => {
  it('reports a partial quantity as not owned', () => {
    expect(
      allocateQuantities([buildRequirement('bottle-cap', 4)], { 'bottle-cap': 2 }),
    ).toMatchObject([{ name: 'bottle cap', quantity: 4, ownedQuantity: 2, owned: false }]);
  });

  it('completes a quantity with a substitute and returns its note', () => {
    const requirement = {
      materialId: 'coin',
      quantity: 4,
      substitutes: [{ materialId: 'washer', note: 'Tape it on.' }],
    };

    expect(allocateQuantities([requirement], { coin: 3, washer: 9 })[0]?.allocations).toEqual([
      { materialId: 'coin', quantity: 3, note: null },
      { materialId: 'washer', quantity: 1, note: 'Tape it on.' },
    ]);
  });

  it('fills one requirement with one unit, preferring the one that names the material', () => {
    const requirements = [buildRequirement('skewer', 1, ['pencil']), buildRequirement('pencil')];

    expect(allocateQuantities(requirements, { pencil: 1 })).toMatchObject([
      { owned: false },
      { owned: true },
    ]);
  });

  it('fills every requirement with one unit of a bulk material', () => {
    const requirements = [
      buildRequirement('paper', 6),
      buildRequirement('card-stock', 2, ['paper']),
    ];

    expect(countOwned(requirements, { paper: 1 })).toBe(2);
  });

  it('moves a requirement to its substitute when another requirement has no alternative', () => {
    const requirements = [
      buildRequirement('pencil', 1, ['pen']),
      buildRequirement('skewer', 1, ['pencil']),
    ];

    expect(allocateQuantities(requirements, { pencil: 1, pen: 1 })).toMatchObject([
      { owned: true, allocations: [{ materialId: 'pen' }] },
      { owned: true, allocations: [{ materialId: 'pencil' }] },
    ]);
  });

  it('fills two small requirements instead of one large one', () => {
    const requirements = [
      buildRequirement('coin', 4),
      buildRequirement('washer', 2, ['coin']),
      buildRequirement('button', 1, ['coin']),
    ];

    expect(allocateQuantities(requirements, { coin: 4 })).toMatchObject([
      { owned: false, ownedQuantity: 1 },
      { owned: true },
      { owned: true },
    ]);
  });
});

describe('allocateMaterials properties', () => {
  const materialIds = ['coin', 'washer', 'button', 'bead', 'marble'];
  const requirementLists = fc.array(
    fc
      .tuple(
        fc.shuffledSubarray(materialIds, { minLength: 1, maxLength: 3 }),
        fc.integer({ min: 1, max: 4 }),
      )
      .map(([[materialId = '', ...substituteIds], quantity]) =>
        buildRequirement(materialId, quantity, substituteIds),
      ),
    { minLength: 1, maxLength: 5 },
  );
  const inventories = fc.dictionary(
    fc.constantFrom(...materialIds),
    fc.integer({ min: 1, max: 5 }),
  );

  it('never allocates more units than the inventory has', () => {
    fc.assert(
      fc.property(requirementLists, inventories, (requirements, quantities) => {
        const allocations = allocateQuantities(requirements, quantities).flatMap(
          (material) => material.allocations,
        );
        for (const materialId of materialIds) {
          const allocatedCount = allocations
            .filter((allocation) => allocation.materialId === materialId)
            .reduce((total, { quantity }) => total + quantity, 0);
          expect(allocatedCount).toBeLessThanOrEqual(quantities[materialId] ?? 0);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('owns the same number of requirements in reverse order', () => {
    fc.assert(
      fc.property(requirementLists, inventories, (requirements, quantities) => {
        expect(countOwned([...requirements].reverse(), quantities)).toBe(
          countOwned(requirements, quantities),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
