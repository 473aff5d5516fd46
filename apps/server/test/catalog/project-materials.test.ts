import { getMaterial, materials, toolIdSchema, type ToolId } from '@kids-stem/domain';
import { describe, expect, it } from 'vitest';
import { joinStepText, listMaterialIds, projectIds, readProject } from './project-files';

/** Materials whose name is also a tool, a verb or a part that the child builds. */
const AMBIGUOUS_MATERIAL_IDS = new Set([
  ...toolIdSchema.options,
  'axle',
  'cardboard-sheet',
  'gear',
  'paper',
  'propeller',
  'pulley',
  'speaker',
  'spring',
  'string',
  'switch',
  'wire',
]);

const TOOL_PATTERNS: [ToolId, RegExp][] = [
  ['scissors', /\bscissors\b/i],
  ['tape', /\btape\b/i],
  ['glue', /\bglue\b/i],
  ['ruler', /\bruler\b/i],
  ['pen', /\bpen\b/i],
  ['water', /\bwater\b/i],
  ['basin', /\bbasin\b/i],
  ['timer', /\btimer\b/i],
  ['books', /\bbooks\b/i],
];

describe.each(projectIds)('%s materials', (projectId) => {
  it('lists each requirement once', () => {
    const materialIds = readProject(projectId).requirements.map(({ materialId }) => materialId);

    expect(materialIds).toEqual([...new Set(materialIds)]);
  });

  it('lists each accepted material of a requirement once', () => {
    for (const requirement of readProject(projectId).requirements) {
      const materialIds = [requirement, ...requirement.substitutes].map(
        ({ materialId }) => materialId,
      );

      expect(materialIds).toEqual([...new Set(materialIds)]);
    }
  });

  it('uses every requirement, and no other material, in the parts of its steps', () => {
    const { requirements, steps } = readProject(projectId);
    const usedIds = steps.flatMap(({ parts }) => parts).map(({ materialId }) => materialId);

    expect(new Set(usedIds)).toEqual(new Set(requirements.map(({ materialId }) => materialId)));
  });

  it('uses at most the required quantity in each step', () => {
    const { requirements, steps } = readProject(projectId);
    const quantities = new Map(
      requirements.map(({ materialId, quantity }) => [materialId, quantity]),
    );
    const parts = steps.flatMap((step) => step.parts);

    expect(parts.filter((part) => part.quantity > (quantities.get(part.materialId) ?? 0))).toEqual(
      [],
    );
  });

  it('names no unlisted material in a step', () => {
    const project = readProject(projectId);
    const text = project.steps.map(joinStepText).join(' ');
    const listedNames = listMaterialIds(project).map((materialId) => getMaterial(materialId).name);
    const unlistedNames = materials
      .filter(({ id, name }) => !AMBIGUOUS_MATERIAL_IDS.has(id) && !listedNames.includes(name))
      .map(({ name }) => name);

    expect(unlistedNames.filter((name) => new RegExp(`\\b${name}s?\\b`).test(text))).toEqual([]);
  });

  it('lists every tool that a step names', () => {
    const { steps } = readProject(projectId);
    const text = steps.map(joinStepText).join(' ');
    const namedToolIds = TOOL_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(
      ([toolId]) => toolId,
    );

    expect(steps.flatMap(({ toolIds }) => toolIds)).toEqual(expect.arrayContaining(namedToolIds));
  });
});
