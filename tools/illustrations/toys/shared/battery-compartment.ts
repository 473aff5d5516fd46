import type { Object3D } from 'three';
import {
  createCurvedArrow,
  createDot,
  createExtrusion,
  createGroup,
  markNew,
  palette,
  placeObject,
} from '../../kit';
import type { Point } from '../../kit';
import {
  createAaCell,
  createBlock,
  createMetal,
  createRoundedOutline,
  createSpring,
  darkenColor,
  repeatAroundY,
  translateObject,
} from '../../parts';
import { createOffsetArrow } from './actions';
import { createScrewHead } from './screws';

const COMPARTMENT = { length: 7.2, width: 3.9, rimHeight: 0.35 } as const;

/** The door in its closed position, above a compartment at the origin. */
export function createBatteryDoor(color: string): Object3D {
  const { length, width, rimHeight } = COMPARTMENT;
  return translateObject(
    createGroup(
      createBlock([length, 0.25, width], [0, 0, 0], color, 0.12),
      ...[-2.6, -2, -1.4].map((x) =>
        createBlock([0.22, 0.1, 2], [x, 0.22, 0], darkenColor(color), 0.04),
      ),
      createScrewHead([2.9, 0.25, 0]),
    ),
    [0, rimHeight, 0],
  );
}

/** An open, empty compartment for two cells along X, on an upward-facing surface at `center`. */
export function createEmptyCompartment(center: Point): Object3D {
  const { length, width, rimHeight } = COMPARTMENT;
  const opening = createRoundedOutline(5.8, 3.3, 0.2);
  const contacts = createGroup(
    translateObject(createSpring({ length: 1, radius: 0.36, turnCount: 3 }), [-2.3, 0, 0.8]),
    createBlock([0.3, 0.5, 0.9], [2.7, 0, 0.8], createMetal()),
  );
  return translateObject(
    createGroup(
      createExtrusion(createRoundedOutline(length, width, 0.3), rimHeight, palette.gray, {
        holes: [opening],
      }),
      createExtrusion(opening, 0.04, palette.charcoal),
      createBlock([5.8, 0.2, 0.12], [0, 0, 0], palette.gray, 0.04),
      createDot([3.25, rimHeight, 0]),
      repeatAroundY(contacts, 2),
    ),
    center,
  );
}

/** The compartment at `center`, with its door moved aside and both cells lifted out. */
export function createBatteryRemoval(center: Point, doorColor: string): Object3D {
  const cells = [0, 180].map((angle) =>
    placeObject(translateObject(createAaCell(), [0, 7, 1]), { rotation: [0, angle, 0] }),
  );
  return createGroup(
    createEmptyCompartment(center),
    translateObject(
      createGroup(
        markNew(
          ...cells,
          placeObject(createBatteryDoor(doorColor), {
            position: [10.5, 6.5, -1],
            rotation: [0, 0, -10],
          }),
        ),
        createOffsetArrow([0, 0.5, 0], [0, 4.8, 0]),
        createCurvedArrow([4, 0.8, 0], [9.4, 4.6, 0], [0.9, -0.7, 0]),
      ),
      center,
    ),
  );
}
