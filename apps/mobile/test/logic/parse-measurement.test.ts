import { expect, it } from 'vitest';
import { parseMeasurement } from '../../src/features/learning/parse-measurement';

it.each([
  ['0', 0],
  [' 12 ', 12],
  ['12.', 12],
  ['.5', 0.5],
  ['1,5', 1.5],
  ['0,125', 0.125],
  ['1,200', 1200],
  ['1 200', 1200],
  ['2½', 2.5],
  ['2 ¾', 2.75],
  ['120cm', 120],
  ['120 CM', 120],
  ['１２', 12],
])('parses "%s" as %s', (text, expectedValue) => {
  expect(parseMeasurement(text, 'cm')).toEqual({ ok: true, value: expectedValue });
});

it.each(['', 'far', '-3', '2 m', '1.2.3', '1e3', '1/2'])(
  'refuses "%s" and names the unit',
  (text) => {
    expect(parseMeasurement(text, 'cm')).toEqual({
      ok: false,
      errorText: 'Type just the number of cm, like 12',
    });
  },
);

it('refuses a value above the maximum and names it', () => {
  expect(parseMeasurement('100000', 'cm')).toEqual({
    ok: false,
    errorText: 'Pick a number up to 99999',
  });
});
