import { expect, test } from 'vitest';

import { buildItems } from '../../src/recognizer/pipeline/build-items';
import { buildBox, buildRegion } from './support/regions';

const photoBox = { left: 0, top: 0, right: 200, bottom: 100 };

test('counts the regions of a material and reports the highest confidence', () => {
  const regions = [
    buildRegion(buildBox(0, 0, 20), { coin: 0.6 }),
    buildRegion(buildBox(50, 0, 20), { coin: 0.8 }),
  ];

  expect(buildItems(regions, photoBox)).toMatchObject([
    { materialId: 'coin', quantity: 2, confidence: expect.closeTo(0.8) },
  ]);
});

test('clips a box to the photo and converts it to fractions', () => {
  const [item] = buildItems([buildRegion(buildBox(50, 80, 40), { coin: 0.9 })], photoBox);

  expect(item.boundingBoxes).toEqual([{ x: 0.25, y: 0.8, width: 0.2, height: 0.2 }]);
});

test('offers the next two materials as alternatives', () => {
  const probabilities = { coin: 0.4, background: 0.25, washer: 0.15, button: 0.1, cd: 0.05 };

  const [item] = buildItems([buildRegion(buildBox(0, 0, 20), probabilities)], photoBox);

  expect(item.alternativeMaterialIds).toEqual(['washer', 'button']);
});
