import { Box3 } from 'three';
import { describe, expect, it } from 'vitest';
import { createFlap, sheetStocks } from './sheets';

describe('createFlap', () => {
  it.each([5, -5])('raises a flap that extends to x = %d when the angle is positive', (tipX) => {
    const flap = createFlap(
      [
        [0, 0],
        [0, 2],
        [tipX, 1],
      ],
      90,
    );

    expect(new Box3().setFromObject(flap).max.y).toBeCloseTo(5 + sheetStocks.paper.thickness);
  });
});
