import type { z } from 'zod';
import { catalogProjectSchema } from '../src/catalog/catalog-project';

type CatalogProjectInput = z.input<typeof catalogProjectSchema>;
type StepInput = CatalogProjectInput['steps'][number];

const MIN_STEP_COUNT = 5;

export function buildRequirement(materialId: string, quantity = 1, substituteIds: string[] = []) {
  return { materialId, quantity, substitutes: substituteIds.map((id) => ({ materialId: id })) };
}

/** Builds a valid project. `steps` overrides the fields of its first steps. */
export function buildCatalogProject({
  steps = [],
  ...overrides
}: Partial<Omit<CatalogProjectInput, 'steps'>> & { steps?: Partial<StepInput>[] } = {}) {
  return catalogProjectSchema.parse({
    id: 'fixture',
    title: overrides.id ?? 'Fixture',
    conceptId: 'motion',
    conceptTitle: 'Concept title',
    concept: 'Concept.',
    ageMin: 7,
    ageMax: 11,
    minutes: 15,
    difficulty: 1,
    messLevel: 'low',
    requirements: [buildRequirement('paper')],
    steps: Array.from({ length: MIN_STEP_COUNT }, (_, stepIndex) => ({
      title: 'Step title',
      summary: 'Summary.',
      text: 'Detailed text.',
      imageHint: 'Image hint.',
      ...steps[stepIndex],
    })),
    challenge: { question: 'Question?', unit: 'cm', test: 'Test.', change: 'Change.' },
    explanation: 'Explanation.',
    realWorldUse: 'Use.',
    troubleshooting: [
      { problem: 'First problem.', fix: 'First fix.' },
      { problem: 'Second problem.', fix: 'Second fix.' },
    ],
    ...overrides,
  });
}
