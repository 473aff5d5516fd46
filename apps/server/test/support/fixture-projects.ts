import { catalogProjectSchema, type CatalogProject } from '@kids-stem/domain';
import type { z } from 'zod';

type ProjectInput = z.input<typeof catalogProjectSchema>;
type StepInput = ProjectInput['steps'][number];

const STEP_TITLES = ['Lay it out', 'Mark it', 'Fold it', 'Tape it', 'Cut it', 'Try it'];
const ADULT_STEP_NUMBER = 5;

function buildStep(title: string, stepIndex: number): StepInput {
  const stepNumber = stepIndex + 1;
  return {
    title,
    summary: `Summary of step ${stepNumber}.`,
    text: `Detailed text of step ${stepNumber}.`,
    imageHint: `Picture of step ${stepNumber}`,
    ...(stepNumber === ADULT_STEP_NUMBER && {
      toolIds: ['scissors'],
      hazards: [
        {
          tag: 'sharp',
          caution: 'An adult does the cutting.',
          childCaution: 'Scissors are sharp, so your grown-up cuts.',
        },
      ],
    }),
  };
}

/** Returns a project of six steps whose only adult step is step 5, which also uses the materials. */
function buildCatalogProject(
  title: string,
  quantitiesByMaterialId: Record<string, number>,
  overrides: Partial<ProjectInput>,
): CatalogProject {
  const requirements = Object.entries(quantitiesByMaterialId).map(([materialId, quantity]) => ({
    materialId,
    quantity,
  }));
  return catalogProjectSchema.parse({
    id: title.toLowerCase().replaceAll(' ', '-'),
    title,
    conceptId: 'motion',
    conceptTitle: 'Pushes and pulls',
    concept: 'A force changes how things move.',
    ageMin: 7,
    ageMax: 11,
    minutes: 20,
    difficulty: 1,
    messLevel: 'low',
    requirements,
    steps: STEP_TITLES.map(buildStep).map((step) => ({
      ...step,
      parts: step.hazards ? requirements : [],
    })),
    challenge: {
      question: 'How far will it go?',
      unit: 'cm',
      test: 'Let it go and measure the distance.',
      change: 'Make it lighter.',
    },
    explanation: 'A bigger push makes it go further.',
    realWorldUse: 'Engineers use this idea in cars.',
    troubleshooting: [
      { problem: 'It falls apart', fix: 'Add more tape.' },
      { problem: 'It does not move', fix: 'Check that nothing rubs.' },
    ],
    ...overrides,
  });
}

export const FIXTURE_PROJECTS: CatalogProject[] = [
  // The sample tray covers these completely.
  buildCatalogProject(
    'Cup Tower',
    { 'paper-cup': 1, 'craft-stick': 4 },
    { conceptId: 'structures' },
  ),
  buildCatalogProject(
    'Stick Bridge',
    { 'craft-stick': 6 },
    { conceptId: 'structures', ageMin: 9, minutes: 45, difficulty: 3 },
  ),
  buildCatalogProject('Straw Pan Flute', { straw: 3 }, { conceptId: 'sound', minutes: 15 }),
  buildCatalogProject(
    'Tube Kazoo',
    { 'cardboard-tube': 1 },
    { conceptId: 'sound', ageMax: 8, minutes: 10 },
  ),

  // The sample tray covers two of the three requirements of each of these.
  buildCatalogProject(
    'Craft Stick Catapult',
    { 'craft-stick': 7, 'rubber-band': 4, 'bottle-cap': 1 },
    { difficulty: 2 },
  ),
  buildCatalogProject(
    'Sail Car',
    { 'bottle-cap': 4, straw: 2, paper: 1 },
    { conceptId: 'air', minutes: 30, difficulty: 2 },
  ),
  buildCatalogProject(
    'Tube Winch',
    { 'cardboard-tube': 2, 'paper-cup': 1, string: 1 },
    { conceptId: 'machines', minutes: 30, difficulty: 2 },
  ),

  // The sample tray does not match these. The parts of a rescued toy cover the last one.
  buildCatalogProject(
    'Paper Helicopter',
    { paper: 1, 'paper-clip': 1 },
    { conceptId: 'air', minutes: 10 },
  ),
  buildCatalogProject('Wheel Roller', { 'toy-wheel': 4, axle: 2 }, { minutes: 15 }),
];
