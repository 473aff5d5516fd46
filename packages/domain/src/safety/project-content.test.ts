import { describe, expect, it } from 'vitest';
import { buildCatalogProject, buildRequirement } from '../../test/build-catalog-project';
import { projectContentSchema } from '../entities/project';
import type { HazardTag } from './hazard-tags';
import { applyPlan, deriveProjectContent } from './project-content';

function deriveContent(overrides: Parameters<typeof buildCatalogProject>[0] = {}) {
  return deriveProjectContent(buildCatalogProject(overrides));
}

function deriveContentWithHazard(tag: HazardTag) {
  return deriveContent({
    steps: [{ hazards: [{ tag, caution: 'Adult caution.', childCaution: 'Child caution.' }] }],
  });
}

describe('deriveProjectContent', () => {
  it('returns exactly the fields of projectContentSchema', () => {
    const content = deriveContent();

    expect(content).toEqual(projectContentSchema.parse(content));
  });

  it.each<HazardTag>([
    'sharp',
    'heat',
    'glue_gun',
    'battery',
    'spring',
    'small_part',
    'magnet',
    'balloon',
  ])('sets adultRequired and flags only the step with the tag %s', (tag) => {
    const content = deriveContentWithHazard(tag);

    expect(content.adultRequired).toBe(true);
    expect(content.steps.map(({ adult }) => adult)).toEqual([true, false, false, false, false]);
  });

  it.each<HazardTag>(['cord', 'projectile', 'sunlight', 'water'])(
    'gives a caution without a hold for the tag %s',
    (tag) => {
      const content = deriveContentWithHazard(tag);

      expect(content.adultRequired).toBe(false);
      expect(content.steps[0]).toMatchObject({ adult: false, caution: 'Adult caution.' });
    },
  );

  it('flags a step that uses a hazardous tool without declaring its tag', () => {
    const { steps } = deriveContent({ steps: [{ toolIds: ['scissors'] }] });

    expect(steps[0]).toMatchObject({
      adult: true,
      caution: expect.stringContaining('An adult cuts'),
    });
  });

  it('flags the first step that uses a requirement with a hazardous substitute', () => {
    const parts = [{ materialId: 'pencil', quantity: 1 }];
    const { steps } = deriveContent({
      requirements: [buildRequirement('pencil', 1, ['skewer'])],
      steps: [{}, { parts }, { parts }],
    });

    expect(steps.map(({ adult }) => adult)).toEqual([false, true, false, false, false]);
  });

  it('lists each tool once', () => {
    const content = deriveContent({
      steps: [{ toolIds: ['basin', 'tape'] }, { toolIds: ['tape'] }],
    });

    expect(content).toMatchObject({ toolIds: ['tape', 'basin'], tools: ['tape', 'basin or sink'] });
  });

  it('adds an allergen note that names the material', () => {
    const { safetyNotes } = deriveContent({ requirements: [buildRequirement('rubber-band')] });

    expect(safetyNotes).toEqual(['Allergy note: rubber bands may contain latex.']);
  });

  it('numbers step image keys from 1', () => {
    expect(deriveContent({ id: 'kite' }).steps[0]).toMatchObject({
      n: 1,
      imageKey: 'catalog/projects/kite/step-1.webp',
    });
  });
});

describe('applyPlan', () => {
  const content = deriveContentWithHazard('sharp');

  it('returns the full content for Pro', () => {
    expect(applyPlan(content, true).steps[0]).toMatchObject({
      text: 'Detailed text.',
      childCaution: 'Child caution.',
    });
  });

  it('withholds the detailed text, childCaution and picture on the free plan', () => {
    expect(applyPlan(content, false).steps[0]).toMatchObject({
      text: 'Summary.',
      childCaution: null,
      imageKey: null,
      imageUrl: null,
    });
  });

  it('keeps the safety notes, cautions and holds on the free plan', () => {
    const freeContent = applyPlan(content, false);

    expect(freeContent.safetyNotes).toEqual(content.safetyNotes);
    expect(freeContent.steps[0]).toMatchObject({ adult: true, caution: 'Adult caution.' });
  });
});
