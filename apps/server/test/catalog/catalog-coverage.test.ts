import {
  buildInventory,
  conceptIdSchema,
  matchProjects,
  parseItemText,
  type Inventory,
} from '@kids-stem/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { projectIds, readProject } from './project-files';

const MIN_MATCH_COUNT = 5;
const MIN_READY_COUNT = 2;
const SAMPLE_COUNT = 1000;

const HOUSEHOLDS = [
  [
    'recycling bin',
    'plastic bottle x2, bottle cap x4, cardboard box x1, cardboard tube x2, metal can x1',
  ],
  ['desk drawer', 'paper x10, paper clip x8, pencil x3, rubber band x4'],
  ['kitchen drawer', 'aluminum foil x1, straw x6, paper cup x4, string x1, spoon x2'],
  ['party leftovers', 'balloon x5, paper cup x6, paper plate x6, straw x10'],
  ['craft tray', 'craft stick x20, rubber band x6, yarn x1, paper x5, bottle cap x2'],
  ['delivery day', 'cardboard box x2, newspaper x10, plastic bag x2, string x1'],
  ['hotel room', 'paper x4, plastic bottle x2, coin x6, paper cup x2'],
  [
    'rescued car',
    'motor x1, toy wheel x4, wire x4, AA battery x2, battery holder x1, cardboard x1, paper cup x1, straw x2',
  ],
  ['garage shelf', 'washer x6, string x1, cork x4, glass jar x3, rubber band x3, CD x2'],
  ['picnic', 'plastic cup x4, plastic bottle x1, aluminum foil x1, plastic bag x1, straw x3'],
  ['school bag', 'paper x6, pencil x2, eraser x1, coin x3, paper clip x2'],
  [
    'one week saved',
    'cardboard tube x5, egg carton x1, plastic tub x2, cardboard box x1, rubber band x2',
  ],
];

/** The smallest and largest quantity of each material that a random inventory can hold. */
const QUANTITY_RANGES: Record<string, [number, number]> = {
  paper: [2, 10],
  'cardboard-box': [1, 2],
  'cardboard-tube': [1, 5],
  'plastic-bottle': [1, 3],
  'bottle-cap': [2, 6],
  'rubber-band': [2, 8],
  straw: [2, 10],
  string: [1, 1],
  'paper-cup': [2, 6],
  'paper-clip': [2, 10],
  balloon: [1, 5],
  'aluminum-foil': [1, 1],
  'craft-stick': [5, 20],
  pencil: [1, 4],
  coin: [3, 12],
  'plastic-bag': [1, 3],
  'paper-plate': [2, 6],
  'plastic-cup': [2, 6],
  newspaper: [2, 10],
  'cardboard-sheet': [1, 3],
  'plastic-tub': [1, 2],
  'metal-can': [1, 3],
  'glass-jar': [1, 3],
  spoon: [1, 4],
  skewer: [2, 8],
  clothespin: [2, 6],
  yarn: [1, 1],
  'egg-carton': [1, 2],
  cork: [1, 4],
  marble: [2, 10],
  eraser: [1, 2],
  cd: [1, 2],
  washer: [2, 8],
};

const catalogProjects = projectIds.map(readProject);

function countMatches(inventory: Inventory) {
  const { matches } = matchProjects({ catalogProjects, inventory });
  return {
    matchCount: matches.length,
    readyCount: matches.filter(({ coverage }) => coverage === 1).length,
  };
}

/** Samples inventories of 4 to 6 materials, each material being equally likely. */
function sampleInventories() {
  const entryLists = fc
    .subarray(Object.entries(QUANTITY_RANGES), { minLength: 4, maxLength: 6 })
    .chain((ranges) =>
      fc.tuple(
        ...ranges.map(([materialId, [min, max]]) =>
          fc.tuple(fc.constant(materialId), fc.integer({ min, max })),
        ),
      ),
    );
  return fc
    .sample(entryLists, { seed: 1, numRuns: SAMPLE_COUNT, unbiased: true })
    .map((entries) => new Map(entries));
}

describe('catalog quotas', () => {
  it('has at least 60 projects', () => {
    expect(catalogProjects.length).toBeGreaterThanOrEqual(60);
  });

  it('has unique titles', () => {
    expect(new Set(catalogProjects.map(({ title }) => title)).size).toBe(catalogProjects.length);
  });

  it.each(conceptIdSchema.options)('has at least 5 projects for the concept %s', (conceptId) => {
    expect(
      catalogProjects.filter((project) => project.conceptId === conceptId).length,
    ).toBeGreaterThanOrEqual(5);
  });

  it.each([7, 8, 9, 10, 11])('has at least 25 projects for age %i', (age) => {
    expect(
      catalogProjects.filter(({ ageMin, ageMax }) => ageMin <= age && age <= ageMax).length,
    ).toBeGreaterThanOrEqual(25);
  });

  it('has at least 15 projects of 15 minutes or less', () => {
    expect(catalogProjects.filter(({ minutes }) => minutes <= 15).length).toBeGreaterThanOrEqual(
      15,
    );
  });

  it('has at most three requirements in at least half of its projects', () => {
    expect(
      catalogProjects.filter(({ requirements }) => requirements.length <= 3).length,
    ).toBeGreaterThanOrEqual(catalogProjects.length / 2);
  });
});

describe('catalog coverage', () => {
  it.each(HOUSEHOLDS)(
    'gives the household "%s" 5 matches, 2 of them with full coverage',
    (_name, itemList) => {
      const items = itemList
        .split(', ')
        .map(parseItemText)
        .filter((item) => item.ok);

      const { matchCount, readyCount } = countMatches(buildInventory({ items, parts: [] }));

      expect(matchCount).toBeGreaterThanOrEqual(MIN_MATCH_COUNT);
      expect(readyCount).toBeGreaterThanOrEqual(MIN_READY_COUNT);
    },
  );

  it('gives 9 in 10 random inventories 5 matches, 2 of them with full coverage', () => {
    const passingCount = sampleInventories()
      .map(countMatches)
      .filter(
        ({ matchCount, readyCount }) =>
          matchCount >= MIN_MATCH_COUNT && readyCount >= MIN_READY_COUNT,
      ).length;

    expect(passingCount / SAMPLE_COUNT).toBeGreaterThanOrEqual(0.9);
  });
});
