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

it('gives the note of a substitute on a step that uses it', () => {
  expect(listStepSubstituteNotes({ project, step })).toEqual([
    'Yarn instead of string. Pull it extra tight.',
  ]);
});

it('gives no note on a step that does not use the substitute', () => {
  expect(listStepSubstituteNotes({ project, step: { ...step, parts: [] } })).toEqual([]);
});
