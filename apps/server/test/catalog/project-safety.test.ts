import { deriveProjectContent, isBannedMaterial, type HazardTag } from '@kids-stem/domain';
import { describe, expect, it } from 'vitest';
import { joinStepText, listMaterialIds, projectIds, readProject } from './project-files';

const MAX_CELL_COUNT = 2;
const CELL_IDS = ['battery-aa', 'battery-aaa'];
const LOAD_IDS = ['buzzer', 'dc-motor', 'led', 'light-bulb'];
const CAUTION_ONLY_TAGS: HazardTag[] = ['cord', 'projectile', 'sunlight', 'water'];

const BANNED_TEXT =
  /\b(button (cell|batter)|coin cell|neodymium|lithium|rechargeable|9 ?V\b|laser|water bead|borax|candle|flame|wall socket|electromagnet)/i;
const ADULT_TASK_TEXT = /\b((?<!is )cut|snip|trim|poke|inflate|blow (it )?up|batter(y|ies))\b/i;
const ADULT_TEXT = /\bgrown-up\b/;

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

  it('names the batteries in its challenge test if and only if it requires cells', () => {
    const { requirements, challenge } = readProject(projectId);
    const hasCells = requirements.some(({ materialId }) => CELL_IDS.includes(materialId));

    expect(challenge.test.includes('batteries')).toBe(hasCells);
  });

  it('names an adult in each challenge text and fix that names an adult task', () => {
    const { challenge, troubleshooting } = readProject(projectId);
    const texts = [challenge.test, challenge.change, ...troubleshooting.map(({ fix }) => fix)];

    expect(texts.filter((text) => ADULT_TASK_TEXT.test(text) && !ADULT_TEXT.test(text))).toEqual(
      [],
    );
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
