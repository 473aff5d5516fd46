import { describe, expect, it } from 'vitest';
import { EXISTING_PART_ID } from './collect-scene';
import { computeOutline } from './compute-outline';

const WIDTH = 20;
const NEW_PART_ID = EXISTING_PART_ID + 1;

function createMask(rowCount = 1) {
  return new Uint8Array(WIDTH * rowCount);
}

describe('computeOutline', () => {
  it('is opaque beside a new part', () => {
    const partIds = createMask().fill(NEW_PART_ID, 0, 5);

    expect(computeOutline(partIds, WIDTH)[5]).toBe(255);
  });

  it('is transparent inside a new part', () => {
    const partIds = createMask().fill(NEW_PART_ID, 0, 5);

    expect(computeOutline(partIds, WIDTH)[3]).toBe(0);
  });

  it('has 20% opacity or less beside an existing part', () => {
    const partIds = createMask().fill(EXISTING_PART_ID, 0, 5);

    const alpha = computeOutline(partIds, WIDTH)[5];

    expect(alpha).toBeGreaterThan(0);
    expect(alpha).toBeLessThanOrEqual(0.2 * 255);
  });

  it('outlines a new part that lies on an existing part', () => {
    const partIds = createMask().fill(EXISTING_PART_ID).fill(NEW_PART_ID, 0, 5);

    expect(computeOutline(partIds, WIDTH)[5]).toBe(255);
  });

  it('does not wrap from the last column to the next row', () => {
    const partIds = createMask(2).fill(NEW_PART_ID, WIDTH - 1, WIDTH);

    expect(computeOutline(partIds, WIDTH)[WIDTH]).toBe(0);
  });
});
