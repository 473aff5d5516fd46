import { expect, it } from 'vitest';
import { layoutLabels } from '../../src/features/confirm/layout-labels';

const photoSize = { width: 400, height: 200 };

it('puts the label of a box in the top-right corner below it and inside the photo', () => {
  const [label] = layoutLabels(
    [{ text: 'Cardboard tube', boundingBoxes: [{ x: 0.95, y: 0, width: 0.05, height: 0.5 }] }],
    photoSize,
  );

  expect({ top: label.top, right: label.left + label.width }).toEqual({ top: 100, right: 400 });
});

it('moves a label below its box when the space above holds another label', () => {
  const boundingBoxes = [{ x: 0.25, y: 0.25, width: 0.25, height: 0.25 }];

  const labels = layoutLabels(
    [
      { text: 'Cork', boundingBoxes },
      { text: 'Coin', boundingBoxes },
    ],
    photoSize,
  );

  expect(labels.map(({ top }) => top)).toEqual([30, 100]);
});
