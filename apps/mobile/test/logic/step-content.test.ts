import { expect, it } from 'vitest';
import {
  formatSupply,
  listStepSubstituteNotes,
  listSupplies,
} from '../../src/features/guide/step-content';

const project = {
  materials: [
    {
      materialId: 'string',
      name: 'string',
      quantity: 1,
      allocations: [{ materialId: 'yarn', quantity: 1, note: 'Pull it extra tight.' }],
    },
  ],
};
const step = {
  parts: [
    { materialId: 'string', quantity: 1 },
    { materialId: 'paper-cup', quantity: 2 },
  ],
  toolIds: ['scissors'],
};

it('lists the chosen substitute in place of the required material', () => {
  expect(listSupplies({ project, step }).map(formatSupply)).toEqual([
    'Yarn',
    'Paper cup ×2',
    'Scissors',
  ]);
});

it.each([
  { allocatedQuantity: 4, stepQuantity: 2, expectedSupplies: ['Jar lid ×2'] },
  { allocatedQuantity: 1, stepQuantity: 4, expectedSupplies: ['Bottle cap ×3', 'Jar lid ×1'] },
  { allocatedQuantity: 1, stepQuantity: 2, expectedSupplies: ['Bottle cap ×2'] },
])(
  'lists $expectedSupplies when $allocatedQuantity of 4 units are substitutes and the step uses $stepQuantity',
  ({ allocatedQuantity, stepQuantity, expectedSupplies }) => {
    const allocations = [{ materialId: 'jar-lid', quantity: allocatedQuantity }];

    const supplies = listSupplies({
      project: { materials: [{ materialId: 'bottle-cap', quantity: 4, allocations }] },
      step: { parts: [{ materialId: 'bottle-cap', quantity: stepQuantity }], toolIds: [] },
    });

    expect(supplies.map(formatSupply)).toEqual(expectedSupplies);
  },
);

it('gives the note of a substitute on a step that uses it', () => {
  expect(listStepSubstituteNotes({ project, step })).toEqual([
    'Yarn instead of string. Pull it extra tight.',
  ]);
});

it('gives no note on a step that does not use the substitute', () => {
  expect(listStepSubstituteNotes({ project, step: { ...step, parts: [] } })).toEqual([]);
});
