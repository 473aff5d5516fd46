import type { Object3D } from 'three';
import {
  addPoints,
  createCurvedArrow,
  createDot,
  createGroup,
  createLine,
  createRotationArrow,
  markNew,
  palette,
  placeObject,
} from '../../kit';
import type { Point } from '../../kit';
import {
  createBlock,
  createCylinder,
  createMetal,
  createScrew,
  createScrewdriver,
  repeatAroundY,
  SCREWDRIVER,
  translateObject,
} from '../../parts';
import { createPartsTray } from './actions';

const SCREW_LENGTH = 2.2;
const SCREW_CLEARANCE = 1.6;
// Wider than the real screw, so that its head is legible beside a whole toy.
const SCREW_SCALE: Point = [1.35, 1, 1.35];

/** The head of a driven screw on an upward-facing surface at `position`. */
export function createScrewHead(position: Point): Object3D {
  return translateObject(
    createGroup(
      createCylinder(0.42, 0.1, [0, 0, 0], createMetal()),
      repeatAroundY(createBlock([0.3, 0.04, 0.11], [0.13, 0.09, 0], palette.ink, 0.01), 4),
    ),
    position,
  );
}

function createLooseScrew(position: Point): Object3D {
  return placeObject(createScrew({ length: SCREW_LENGTH }), { position, scale: SCREW_SCALE });
}

/** Screws raised above their `holes`, with a screwdriver turning the first one counterclockwise. */
export function createScrewRemoval(holes: readonly Point[], scale = 1): Object3D {
  const headHeight = SCREW_CLEARANCE + SCREW_LENGTH;
  return createGroup(
    ...holes.map((hole, index) => {
      const removal = createGroup(
        createDot([0, 0.02, 0], { radius: 0.42 }),
        createLine(
          [
            [0, 0, 0],
            [0, SCREW_CLEARANCE, 0],
          ],
          { color: palette.ink, widthPx: 4, dashPx: [8, 8] },
        ),
        markNew(createLooseScrew([0, SCREW_CLEARANCE, 0])),
      );
      if (index === 0) {
        const screwdriver = placeObject(createScrewdriver(), {
          position: [-SCREWDRIVER.radius, SCREWDRIVER.length / 2, 0],
          rotation: [0, 0, -90],
        });
        removal.add(
          placeObject(screwdriver, { position: [0, headHeight, 0], scale: 0.75 }),
          createRotationArrow([0, headHeight + 3, 0], 'y', 2, { startAngle: -110, endAngle: 150 }),
        );
      }
      return placeObject(removal, { position: hole, scale });
    }),
  );
}

/** A tray at `position`, with an arrow that leads into it from `source`. */
export function createScrewTray(source: Point, position: Point, scale = 1): Object3D {
  return createGroup(
    placeObject(createPartsTray([0, 0, 0]), { position, scale }),
    createCurvedArrow(source, addPoints(position, [0, scale, 0]), [scale, 2 * scale, 0]),
  );
}
