import { describe, expect, it } from 'vitest';
import { buildCatalogProject, buildRequirement } from '../../test/build-catalog-project';
import type { CatalogProject } from '../catalog/catalog-project';
import { matchProjects, type MatchOptions } from './match-projects';

const OWNED_IDS = ['paper', 'straw', 'string', 'coin', 'cork', 'spoon'];
const MISSING_IDS = ['gear', 'pulley', 'spring', 'axle'];
const inventory = new Map(OWNED_IDS.map((materialId) => [materialId, 1]));

function buildProject(id: string, ownedCount: number, missingCount: number) {
  const materialIds = [...OWNED_IDS.slice(0, ownedCount), ...MISSING_IDS.slice(0, missingCount)];
  return buildCatalogProject({
    id,
    requirements: materialIds.map((materialId) => buildRequirement(materialId)),
  });
}

function listMatchIds(catalogProjects: CatalogProject[], options: Partial<MatchOptions> = {}) {
  const { matches } = matchProjects({ catalogProjects, inventory, ...options });
  return matches.map(({ catalogProject }) => catalogProject.id);
}

describe('matchProjects coverage', () => {
  it('includes a project with a coverage of exactly 0.6', () => {
    const { matches } = matchProjects({
      catalogProjects: [buildProject('boundary', 3, 2)],
      inventory,
    });

    expect(matches).toMatchObject([{ coverage: 0.6 }]);
  });

  it('excludes a project with a coverage below 0.6', () => {
    expect(listMatchIds([buildProject('below', 4, 3)])).toEqual([]);
  });
});

describe('matchProjects order', () => {
  it('sorts by coverage before completion', () => {
    const projects = [buildProject('partial', 3, 1), buildProject('ready', 1, 0)];

    expect(listMatchIds(projects, { completedCatalogProjectIds: ['ready'] })).toEqual([
      'ready',
      'partial',
    ]);
  });

  it('sorts a completed project last at equal coverage', () => {
    const projects = [buildProject('completed', 2, 0), buildProject('new', 1, 0)];

    expect(listMatchIds(projects, { completedCatalogProjectIds: ['completed'] })).toEqual([
      'new',
      'completed',
    ]);
  });

  it('sorts by fewer missing requirements at equal coverage', () => {
    expect(listMatchIds([buildProject('large', 4, 2), buildProject('small', 2, 1)])).toEqual([
      'small',
      'large',
    ]);
  });

  it('sorts by more materials used when none is missing', () => {
    expect(listMatchIds([buildProject('one', 1, 0), buildProject('three', 3, 0)])).toEqual([
      'three',
      'one',
    ]);
  });

  it('sorts by title last', () => {
    expect(listMatchIds([buildProject('beta', 1, 0), buildProject('alpha', 1, 0)])).toEqual([
      'alpha',
      'beta',
    ]);
  });
});

describe('matchProjects filters', () => {
  const projects = [
    buildCatalogProject({ id: 'easy', ageMin: 7, ageMax: 9, minutes: 15, difficulty: 1 }),
    buildCatalogProject({ id: 'hard', ageMin: 9, ageMax: 11, minutes: 40, difficulty: 3 }),
  ];

  it.each([
    [{ age: 8 }, ['easy']],
    [{ age: 9 }, ['easy', 'hard']],
    [{ age: 10 }, ['hard']],
    [{ maxMinutes: 15 }, ['easy']],
    [{ difficulty: 3 }, ['hard']],
    [{ age: 7, difficulty: 3 }, []],
  ])('applies the filters %o', (filters, expectedIds) => {
    expect(listMatchIds(projects, { filters })).toEqual(expectedIds);
  });
});

describe('matchProjects suggestedMaterial', () => {
  it('is the material that completes the most projects, substitutes included', () => {
    const catalogProjects = [
      buildCatalogProject({ requirements: [buildRequirement('balloon')] }),
      buildCatalogProject({ requirements: [buildRequirement('marble', 4)] }),
      buildCatalogProject({ requirements: [buildRequirement('bead', 1, ['marble'])] }),
    ];

    expect(matchProjects({ catalogProjects, inventory }).suggestedMaterial).toEqual({
      materialId: 'marble',
      projectCount: 2,
    });
  });

  it('is null when no single material completes a project', () => {
    const catalogProjects = [buildProject('ready', 1, 0), buildProject('two-missing', 4, 2)];

    expect(matchProjects({ catalogProjects, inventory }).suggestedMaterial).toBeNull();
  });

  it('ignores a project that the filters exclude', () => {
    const catalogProjects = [buildProject('one-missing', 2, 1)];

    expect(
      matchProjects({ catalogProjects, inventory, filters: { difficulty: 3 } }).suggestedMaterial,
    ).toBeNull();
  });
});
