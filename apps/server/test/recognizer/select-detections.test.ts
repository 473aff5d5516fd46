import { expect, test } from 'vitest';

import { selectDetections } from '../../src/recognizer/pipeline/select-detections';
import { buildBox, buildRegion } from './support/regions';

test('keeps the items on a tray and drops the box around them', () => {
  const tray = buildRegion(buildBox(0, 0, 100, 0.6), { coin: 0.9 });
  const coins = [10, 50].map((left) => buildRegion(buildBox(left, 10, 20), { coin: 0.9 }));

  expect(selectDetections([tray, ...coins])).toEqual(coins);
});

test('keeps an item and drops the weaker boxes on its parts', () => {
  const car = buildRegion(buildBox(0, 0, 100, 0.9), { 'toy-car': 0.9 });
  const wheels = [10, 70].map((left) =>
    buildRegion(buildBox(left, 70, 20, 0.4), { 'toy-wheel': 0.8 }),
  );

  expect(selectDetections([...wheels, car])).toEqual([car]);
});

test('drops a part of an object that is no material', () => {
  const shirt = buildRegion(buildBox(0, 0, 100, 0.9), { 'other-object': 0.9 });
  const button = buildRegion(buildBox(40, 40, 10), { button: 0.9 });

  expect(selectDetections([shirt, button])).toEqual([]);
});

test('keeps an item inside a background region', () => {
  const table = buildRegion(buildBox(0, 0, 100, 0.9), { background: 0.9 });
  const button = buildRegion(buildBox(40, 40, 10), { button: 0.9 });

  expect(selectDetections([table, button])).toEqual([button]);
});

test('drops a material that has one uncertain region', () => {
  expect(selectDetections([buildRegion(buildBox(0, 0, 20), { cork: 0.3 })])).toEqual([]);
});

test('keeps an uncertain region whose box score is high', () => {
  expect(selectDetections([buildRegion(buildBox(0, 0, 20, 0.9), { cork: 0.3 })])).toHaveLength(1);
});

test('counts an uncertain region when another region of its material is confident', () => {
  const confidentCork = buildRegion(buildBox(0, 0, 20), { cork: 0.9 });
  const uncertainCork = buildRegion(buildBox(50, 0, 20), { cork: 0.3 });

  expect(selectDetections([uncertainCork, confidentCork])).toEqual([confidentCork, uncertainCork]);
});
