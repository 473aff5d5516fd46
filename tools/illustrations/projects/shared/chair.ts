import type { Object3D } from 'three';
import { createGroup, palette } from '../../kit';
import { createBlock, mirrorObject } from '../../parts';

/** `legOffset` is the distance of each leg from the middle of the seat, along both X and Z. */
export const CHAIR = {
  seatHeight: 45,
  seatSize: 38,
  legOffset: 16,
  railHeights: [56, 74],
} as const;

const FRAME_THICKNESS = 3.2;
const BACK_HEIGHT = 82;

/** Creates a chair that faces +Z, with the middle of its seat above the origin. */
export function createChair(): Object3D {
  const { seatHeight, seatSize, legOffset, railHeights } = CHAIR;
  const legHeight = seatHeight - FRAME_THICKNESS;
  const legs = createGroup(
    createBlock(
      [FRAME_THICKNESS, legHeight + 1, FRAME_THICKNESS],
      [legOffset, 0, legOffset],
      palette.cork,
      0.7,
    ),
    createBlock(
      [FRAME_THICKNESS, BACK_HEIGHT, FRAME_THICKNESS],
      [legOffset, 0, -legOffset],
      palette.cork,
      0.7,
    ),
  );
  return createGroup(
    mirrorObject(legs, 'x'),
    createBlock([seatSize, FRAME_THICKNESS, seatSize], [0, legHeight, 0], palette.wood, 0.9),
    ...railHeights.map((y) =>
      createBlock([2 * legOffset, 6, 2], [0, y - 3, -legOffset], palette.wood, 0.6),
    ),
  );
}
