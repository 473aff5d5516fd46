import type { Object3D } from 'three';
import { createGroup, createSheet, createTapeStrip, palette, placeObject } from '../../kit';

export const PADDLE_CARD = { length: 6, width: 4 } as const;
export const PADDLE_STYLE = { stock: 'card', color: palette.orange } as const;

/** Creates a flat card whose slot runs from the middle of its +Z edge to the origin. */
function createSlottedCard(): Object3D {
  const [halfLength, halfWidth] = [PADDLE_CARD.length / 2, PADDLE_CARD.width / 2];
  return createSheet(
    [
      [-halfLength, -halfWidth],
      [halfLength, -halfWidth],
      [halfLength, halfWidth],
      [0.09, halfWidth],
      [0.09, 0],
      [-0.09, 0],
      [-0.09, halfWidth],
      [-halfLength, halfWidth],
    ],
    PADDLE_STYLE,
  );
}

/** Creates two crossed cards about the Z axis. The upright one is `separation` short of seated. */
export function createCrossedCards(separation: number): Object3D[] {
  return [
    createSlottedCard(),
    placeObject(createSlottedCard(), { position: [0, 0, separation], rotation: [0, 180, 90] }),
  ];
}

export function createPaddleWheel(): Object3D {
  const tapes = [0, 90, 180, 270].map((angle) =>
    placeObject(
      createTapeStrip(
        [
          [1.2, 0.13, 0],
          [0.13, 0.13, 0],
          [0.13, 1.2, 0],
        ],
        [0, 0, 1.8],
      ),
      { rotation: [0, 0, angle] },
    ),
  );
  return createGroup(...createCrossedCards(0), ...tapes);
}
