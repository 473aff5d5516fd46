import { expect, it } from 'vitest';
import { computeBadges, findEarnedBadge } from '../../src/features/learning/badges';

function buildAirBuilds(catalogProjectIds) {
  return catalogProjectIds.map((catalogProjectId, index) => ({
    id: `build-${index + 1}`,
    conceptId: 'air',
    catalogProjectId,
  }));
}

function computeAirLevel(catalogProjectIds) {
  return computeBadges(buildAirBuilds(catalogProjectIds)).find(
    ({ conceptId }) => conceptId === 'air',
  ).level;
}

it.each([
  [0, 0],
  [1, 1],
  [2, 1],
  [3, 2],
  [5, 3],
  [8, 3],
])('for %i different projects gives level %i', (projectCount, expectedLevel) => {
  const catalogProjectIds = Array.from({ length: projectCount }, (_, index) => `project-${index}`);

  expect(computeAirLevel(catalogProjectIds)).toBe(expectedLevel);
});

it('counts a repeated project once', () => {
  expect(computeAirLevel(['glider', 'glider', 'glider'])).toBe(1);
});

it('attributes a badge only to the builds that raised its level', () => {
  const builds = buildAirBuilds(['glider', 'rocket', 'parachute']);

  expect(builds.map(({ id }) => findEarnedBadge(builds, id)?.level)).toEqual([1, undefined, 2]);
});
