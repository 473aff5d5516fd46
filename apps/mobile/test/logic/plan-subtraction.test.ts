import { expect, it } from 'vitest';
import { planSubtraction } from '../../src/features/completion/plan-subtraction';

const fourCaps = { materialId: 'bottle-cap', quantity: 4, ownedQuantity: 0, allocations: [] };

function listUsedQuantities(material, parts) {
  const subtractions = planSubtraction(
    [material],
    parts.map((part) => ({ condition: 'good', ...part })),
  );
  return subtractions.map(({ part, usedQuantity }) => [part.name, usedQuantity]);
}

it('spreads a requirement over several parts of one material', () => {
  const parts = [
    { name: 'red bottle caps', quantity: 3 },
    { name: 'bottle tops', quantity: 5 },
  ];

  expect(listUsedQuantities(fourCaps, parts)).toEqual([
    ['red bottle caps', 3],
    ['bottle tops', 1],
  ]);
});

it('subtracts the substitute that the build used', () => {
  const material = {
    ...fourCaps,
    ownedQuantity: 4,
    allocations: [{ materialId: 'toy-wheel', quantity: 4 }],
  };
  const parts = [
    { name: 'bottle cap', quantity: 4 },
    { name: 'toy wheel', quantity: 4 },
  ];

  expect(listUsedQuantities(material, parts)).toEqual([['toy wheel', 4]]);
});

it('leaves a damaged part alone', () => {
  expect(
    listUsedQuantities(fourCaps, [{ name: 'bottle cap', quantity: 4, condition: 'damaged' }]),
  ).toEqual([]);
});
