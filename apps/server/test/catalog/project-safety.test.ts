import {
  deriveProjectContent,
  isBannedMaterial,
  listStepHazardTags,
  type HazardTag,
} from '@kids-stem/domain';
import { describe, expect, it } from 'vitest';
import { joinStepText, listMaterialIds, projectIds, readProject } from './project-files';

const MAX_CELL_COUNT = 2;
const CELL_IDS = ['battery-aa', 'battery-aaa'];
const LOAD_IDS = ['buzzer', 'dc-motor', 'led', 'light-bulb'];
const CAUTION_ONLY_TAGS: HazardTag[] = ['cord', 'projectile', 'sunlight', 'water'];

const BANNED_TEXT =
  /\b(button (cell|batter)|coin cell|neodymium|lithium|rechargeable|9 ?V\b|laser|water bead|borax|candle|flame|wall socket|electromagnet)/i;

/** Tools, materials and actions that need their tag in every step that names them. */
const HAZARD_PATTERNS: [HazardTag, RegExp][] = [
  [
    'sharp',
    /\b(scissors|knife|needle|push pins?|pierce)\b|(^|\. |\bto |\b[Tt]hen )([Cc]ut|[Ss]nip|[Tt]rim|[Pp]oke)\b/,
  ],
  ['heat', /\b(hot|boiling) water\b/i],
  ['glue_gun', /\b(glue gun|hot glue)\b/i],
  ['battery', /\bbatter(y|ies)\b(?! holder)/i],
  ['spring', /\b(gearbox|the spring)\b/i],
  ['magnet', /\bmagnets?\b/i],
  ['balloon', /\b(inflate|blow (it |the balloon )?up)\b/i],
];

describe.each(projectIds)('%s safety', (projectId) => {
  it('requires no banned material', () => {
    expect(listMaterialIds(readProject(projectId)).filter(isBannedMaterial)).toEqual([]);
  });

  it('names no banned item in a step', () => {
    expect(readProject(projectId).steps.map(joinStepText).join(' ')).not.toMatch(BANNED_TEXT);
  });

  it('uses at most two cells, and none without a load', () => {
    const { requirements } = readProject(projectId);
    const hasLoad = requirements.some(({ materialId }) => LOAD_IDS.includes(materialId));
    const cellCount = requirements
      .filter(({ materialId }) => CELL_IDS.includes(materialId))
      .reduce((total, { quantity }) => total + quantity, 0);

    expect(cellCount).toBeLessThanOrEqual(hasLoad ? MAX_CELL_COUNT : 0);
  });

  it('declares one hazard for each tag of a tool or of a material at its first use', () => {
    const project = readProject(projectId);

    for (const step of project.steps) {
      expect
        .soft(
          step.hazards.map(({ tag }) => tag),
          step.title,
        )
        .toEqual(listStepHazardTags(project, step));
    }
  });

  it('tags each step whose text names a hazardous tool, material or action', () => {
    for (const step of readProject(projectId).steps) {
      const namedTags = HAZARD_PATTERNS.filter(([, pattern]) =>
        pattern.test(joinStepText(step)),
      ).map(([tag]) => tag);

      expect
        .soft(
          step.hazards.map(({ tag }) => tag),
          step.title,
        )
        .toEqual(expect.arrayContaining(namedTags));
    }
  });

  it('derives the caution and adult flag of each step from its hazards', () => {
    const project = readProject(projectId);
    const expectedSteps = project.steps.map(({ hazards }) => ({
      adult: hazards.some(({ tag }) => !CAUTION_ONLY_TAGS.includes(tag)),
      caution: hazards.map(({ caution }) => caution).join(' ') || null,
    }));

    expect(deriveProjectContent(project).steps).toMatchObject(expectedSteps);
  });
});
