import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  isBannedMaterial,
  toyTemplateSchema,
  toyTypeSchema,
  type ToyType,
} from '@kids-stem/domain';
import { describe, expect, it } from 'vitest';
import { BUNDLED_CATALOG_DIRECTORY } from '../../src/catalog/load-catalog';

const TEMPLATE_DIRECTORY = path.join(BUNDLED_CATALOG_DIRECTORY, 'toys');
const IMAGE_DIRECTORY = path.join(BUNDLED_CATALOG_DIRECTORY, 'images', 'toys');
const DISASSEMBLY_PATTERN = /\b(open|unscrew|undo|batteries|body off|sound box|gears)\b/i;

const toyTypes = toyTypeSchema.options;
const batteryToyTypes = toyTypeSchema.exclude([
  'wind-up-toy',
  'plain-plush',
  'unpowered-toy',
]).options;

function readTemplate(toyType: ToyType) {
  const filePath = path.join(TEMPLATE_DIRECTORY, `${toyType}.json`);
  return toyTemplateSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

function listImageFileNames(toyType: ToyType) {
  return readdirSync(path.join(IMAGE_DIRECTORY, toyType));
}

describe('toy templates', () => {
  it('has one file for each of the 13 toy types', () => {
    const expectedFileNames = toyTypes.map((toyType) => `${toyType}.json`);

    expect(expectedFileNames).toHaveLength(13);
    expect(new Set(readdirSync(TEMPLATE_DIRECTORY))).toEqual(new Set(expectedFileNames));
  });

  it('has no two images with equal content', () => {
    const imageContents = toyTypes.flatMap((toyType) =>
      listImageFileNames(toyType).map((fileName) =>
        readFileSync(path.join(IMAGE_DIRECTORY, toyType, fileName), 'base64'),
      ),
    );

    expect(new Set(imageContents).size).toBe(imageContents.length);
  });

  it('offers only external parts of an unknown toy', () => {
    const materialIds = readTemplate('unknown').reusableParts.map(({ materialId }) => materialId);

    expect(materialIds).toEqual(['toy-wheel', 'toy-figure']);
  });

  it.each(batteryToyTypes)('ends the reassembly of %s with the screwed battery door', (toyType) => {
    expect(readTemplate(toyType).reassemblySteps.at(-1)).toContain(
      'close the battery door and tighten its screw',
    );
  });
});

describe.each(toyTypes)('%s template', (toyType) => {
  it('parses with the toyType of its file name', () => {
    expect(readTemplate(toyType).toyType).toBe(toyType);
  });

  it('begins its hazards with button cells, magnets and springs', () => {
    const hazardNames = readTemplate(toyType).hazards.map((hazard) => hazard.split(': ')[0]);

    expect(hazardNames.slice(0, 3)).toEqual(['Button cells', 'Magnets', 'Springs']);
  });

  it('offers no banned part', () => {
    const { reusableParts } = readTemplate(toyType);

    expect(reusableParts.filter(({ materialId }) => isBannedMaterial(materialId))).toEqual([]);
  });

  it('offers each material once', () => {
    const materialIds = readTemplate(toyType).reusableParts.map(({ materialId }) => materialId);

    expect(materialIds).toEqual([...new Set(materialIds)]);
  });

  it('has unique symptom ids', () => {
    const symptomIds = readTemplate(toyType).symptoms.map(({ id }) => id);

    expect(symptomIds).toEqual([...new Set(symptomIds)]);
  });

  it('has no first fix that opens the toy or its battery door', () => {
    const firstFixes = readTemplate(toyType).symptoms.map(({ fixes }) => fixes[0]);

    expect(firstFixes.join(' ')).not.toMatch(DISASSEMBLY_PATTERN);
  });

  it('has no straight apostrophe', () => {
    expect(JSON.stringify(readTemplate(toyType))).not.toContain("'");
  });

  it('has a caution on every step', () => {
    expect(readTemplate(toyType).steps.filter(({ caution }) => caution === null)).toEqual([]);
  });

  it('directs batteries to a collection point', () => {
    expect(readTemplate(toyType).recyclingGuidance).toContainEqual({
      piece: 'Batteries',
      instruction: expect.stringContaining('battery collection point'),
    });
  });

  it('has a cover and one image for each step', () => {
    const stepFileNames = readTemplate(toyType).steps.map(
      (_, stepIndex) => `step-${stepIndex + 1}.webp`,
    );

    expect(new Set(listImageFileNames(toyType))).toEqual(new Set(['cover.webp', ...stepFileNames]));
  });
});
