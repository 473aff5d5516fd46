import { expect, test } from 'vitest';

import { computeSceneMetrics, computeSingleItemMetrics, type Prediction } from './compute-metrics';

function buildPrediction(
  kind: Prediction['kind'],
  expectedItems: Record<string, number>,
  predictedItems: Record<string, number>,
  rankedMaterialIds: string[] = [],
) {
  const items = Object.entries(predictedItems).map(([materialId, quantity]) => ({
    materialId,
    quantity,
  }));
  return { kind, expectedItems, items, rankedMaterialIds };
}

const mixedScene = buildPrediction(
  'complete-scene',
  { straw: 2, coin: 3, cork: 1, cd: 1 },
  { straw: 2, coin: 5, fork: 1 },
);

test('computes precision, recall and F1 over the classes of a scene', () => {
  expect(computeSceneMetrics([mixedScene])).toMatchObject({
    precision: 2 / 3,
    recall: 2 / 4,
    f1: 4 / 7,
  });
});

test('computes exactQuantity over the classes that were found', () => {
  expect(computeSceneMetrics([mixedScene]).exactQuantity).toBe(1 / 2);
});

test('restricts the metrics to className', () => {
  expect(computeSceneMetrics([mixedScene], 'coin')).toMatchObject({ f1: 1, exactQuantity: 0 });
});

test('counts a partial scene towards partialSceneRecall only', () => {
  const scene = buildPrediction('partial-scene', { straw: 1, cork: 1 }, { straw: 1, fork: 1 });

  expect(computeSceneMetrics([scene])).toMatchObject({ precision: NaN, partialSceneRecall: 0.5 });
});

test('sums the quantities of merged classes', () => {
  const scene = buildPrediction('complete-scene', { screw: 3 }, { screw: 1, washer: 2 });

  expect(computeSceneMetrics([scene])).toMatchObject({ f1: 1, exactQuantity: 1 });
});

test('counts a third-ranked material towards top3 but not top1', () => {
  const photo = buildPrediction('single-item', { straw: 1 }, {}, ['pen', 'pencil', 'straw']);

  expect(computeSingleItemMetrics([photo])).toMatchObject({ top1: 0, top3: 1 });
});

test('counts a scan without items as a scanTop1 miss', () => {
  const photo = buildPrediction('single-item', { straw: 1 }, {}, ['straw']);

  expect(computeSingleItemMetrics([photo])).toMatchObject({ top1: 1, scanTop1: 0 });
});

test('computes falsePositiveRate over the negative photos', () => {
  const photos = [buildPrediction('negative', {}, { pen: 1 }), buildPrediction('negative', {}, {})];

  expect(computeSingleItemMetrics(photos).falsePositiveRate).toBe(0.5);
});
