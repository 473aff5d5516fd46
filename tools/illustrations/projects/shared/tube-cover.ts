import type { Object3D } from 'three';
import {
  createArrow,
  createCurvedArrow,
  createGroup,
  createLathe,
  createRod,
  createTapeWrap,
  placeObject,
} from '../../kit';
import type { Point, Surface } from '../../kit';
import { CARDBOARD_TUBE, createPen, PEN, repeatAroundY, translateObject } from '../../parts';

const COVER_RADIUS = CARDBOARD_TUBE.radius + 0.07;
const SKIRT_LENGTH = 1.8;

/** Creates a sheet that is folded over the top of an upright tube at y = `height` and taped. */
export function createTubeCover(height: number, surface: Surface): Object3D {
  const sheet = createLathe(
    [
      [0, 0.08],
      [COVER_RADIUS - 0.06, 0.08],
      [COVER_RADIUS, 0],
      [COVER_RADIUS, -SKIRT_LENGTH],
    ],
    surface,
  );
  const pleat = createRod([COVER_RADIUS, -0.1, 0], [COVER_RADIUS, -1.2, 0.15], 0.01, surface, 0.11);
  const cover = createGroup(
    sheet,
    repeatAroundY(pleat, 16),
    createTapeWrap([0, -1.6, 0], 'y', COVER_RADIUS, 0.9),
  );
  return translateObject(cover, [0, height, 0]);
}

/** Draws two arrows that fold a cover down around the tube's end at y = `height`. */
export function createCoverFoldArrows(height: number): Object3D[] {
  return [-1, 1].map((side) =>
    createCurvedArrow(
      [side * 2.9, height + 1, 0],
      [side * 3.2, height - 2, 0],
      [side * 0.8, 0.3, 0],
    ),
  );
}

/** Creates an upright pen with its point at `tip`, and an arrow that pushes it down. */
export function createPiercingPen(tip: Point): Object3D {
  const length = 8;
  const pen = createGroup(
    placeObject(createPen({ length }), {
      position: [-PEN.radius, length / 2, 0],
      rotation: [0, 0, -90],
    }),
    createArrow([
      [-1.6, 4.5, 0],
      [-1.6, 1.5, 0],
    ]),
  );
  return translateObject(pen, tip);
}
