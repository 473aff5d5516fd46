import {
  getMaterial,
  listStepHazardTags,
  type CatalogStep,
  type HazardTag,
} from '@kids-stem/domain';
import { describe, expect, it } from 'vitest';
import { joinStepText, projectIds, readProject } from './project-files';

/** Tools, materials and actions that need their tag in every step that names them. */
const HAZARD_PATTERNS: [HazardTag, RegExp][] = [
  ['sharp', /\b(scissors|knife|needle|pins?|toothpicks?|fasteners?|pierce)\b/i],
  ['sharp', /(^|\. |\bto |\b[Tt]hen |\band )([Cc]ut|[Ss]nip|[Tt]rim|[Pp]oke)\b/],
  ['heat', /\b(hot|boiling) water\b/i],
  ['glue_gun', /\b(glue gun|hot glue)\b/i],
  ['battery', /\bbatter(y|ies)\b(?! holder)/i],
  ['spring', /\b(gearbox|the spring)\b/i],
  ['magnet', /\bmagnets?\b/i],
  ['balloon', /\b(inflate|blow (it |the balloon )?up)\b/i],
  ['projectile', /\b(launch(?! tube)|throw it|shoot)\b/i],
  ['sunlight', /\bsun(ny|light)?\b/i],
  ['water', /\b(basin|bath|the sink)\b/i],
];

const SKEWER_TRIMMING_TEXT = /\b(no points|points? (must come )?off)\b/;
const BALLOON_TYING_TEXT = /\bballoon[^.]* and tie it\b/;
const LONG_STRING_TEXT = /(?<!short )\bstrings?\b/i;

function filterStepsByText(steps: CatalogStep[], pattern: RegExp) {
  return steps.filter((step) => pattern.test(joinStepText(step)));
}

/** Returns the steps up to and including the first match of `pattern`, or all if none matches. */
function sliceStepsThrough(steps: CatalogStep[], pattern: RegExp) {
  const matchIndex = steps.findIndex((step) => pattern.test(joinStepText(step)));
  return matchIndex === -1 ? steps : steps.slice(0, matchIndex + 1);
}

/** Returns the steps from the first that lists `materialId`, or none if no step lists it. */
function sliceStepsFromFirstUse(steps: CatalogStep[], materialId: string) {
  const firstUseIndex = steps.findIndex(({ parts }) =>
    parts.some((part) => part.materialId === materialId),
  );
  return firstUseIndex === -1 ? [] : steps.slice(firstUseIndex);
}

function listUntaggedTitles(steps: CatalogStep[], expectedTag: HazardTag) {
  return steps
    .filter(({ hazards }) => !hazards.some(({ tag }) => tag === expectedTag))
    .map(({ title }) => title);
}

describe.each(projectIds)('%s hazard tags', (projectId) => {
  it('declares one hazard for each tag of a tool or of a material at its first use', () => {
    const project = readProject(projectId);

    for (const step of project.steps) {
      const declaredTags = step.hazards.map(({ tag }) => tag);

      expect.soft(declaredTags, step.title).toEqual(listStepHazardTags(project, step));
    }
  });

  it('tags each step whose text names a hazardous tool, material or action', () => {
    const { steps } = readProject(projectId);

    for (const [tag, pattern] of HAZARD_PATTERNS) {
      expect.soft(listUntaggedTitles(filterStepsByText(steps, pattern), tag), tag).toEqual([]);
    }
  });

  it.each<HazardTag>(['sharp', 'small_part'])('tags each step that lists a %s material', (tag) => {
    const steps = readProject(projectId).steps.filter(({ parts }) =>
      parts.some(({ materialId }) => getMaterial(materialId).hazardTags.includes(tag)),
    );

    expect(listUntaggedTitles(steps, tag)).toEqual([]);
  });

  it('tags each step that names a skewer until its point is removed', () => {
    const steps = sliceStepsThrough(readProject(projectId).steps, SKEWER_TRIMMING_TEXT);

    expect(listUntaggedTitles(filterStepsByText(steps, /\bskewers?\b/i), 'sharp')).toEqual([]);
  });

  it('tags each step that names a balloon until it is inflated and tied', () => {
    const steps = sliceStepsThrough(readProject(projectId).steps, BALLOON_TYING_TEXT);

    expect(listUntaggedTitles(filterStepsByText(steps, /\bballoons?\b/i), 'balloon')).toEqual([]);
  });

  it('tags each step that names a long string from its first use', () => {
    const steps = sliceStepsFromFirstUse(readProject(projectId).steps, 'string');

    expect(listUntaggedTitles(filterStepsByText(steps, LONG_STRING_TEXT), 'cord')).toEqual([]);
  });
});
