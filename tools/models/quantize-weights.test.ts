import fc from 'fast-check';
import { expect, test } from 'vitest';

import { QUANTIZATION_BLOCK_SIZE, quantizeWeights } from './quantize-weights';

test('reconstructs each weight to within half of the scale of its block', () => {
  const length = 2 * QUANTIZATION_BLOCK_SIZE;
  const weights = fc
    .array(fc.integer({ min: -4000, max: 4000 }), { minLength: length, maxLength: length })
    .map((integers) => Float32Array.from(integers, (integer) => integer / 1000));

  fc.assert(
    fc.property(weights, (values) => {
      const { bytes, scales } = quantizeWeights(values);
      values.forEach((value, index) => {
        const scale = scales[Math.floor(index / QUANTIZATION_BLOCK_SIZE)];
        expect(Math.abs((bytes[index] - 128) * scale - value)).toBeLessThan(0.501 * scale);
      });
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('encodes a block of zeros as the zero point', () => {
  const { bytes } = quantizeWeights(new Float32Array(QUANTIZATION_BLOCK_SIZE));

  expect(new Set(bytes)).toEqual(new Set([128]));
});
