import type { Object3D } from 'three';
import {
  createBandWrap,
  createGroup,
  createHelixPoints,
  createRange,
  createRectangularSheet,
  createRod,
  createSphere,
  createSurface,
  createTube,
  palette,
  rotateAboutHinge,
} from '../../kit';
import type { Point } from '../../kit';
import { createBulb, createMetal, translateObject } from '../../parts';

// A folded strip that presses the tip of a bulb on a wire coil. Its lower jaw is centered on the origin.
const JAW = { length: 4.5, width: 2.5, thickness: 0.3 };
/** Degrees between the jaws when the tip of the bulb touches the coil. */
export const CLOSED_ANGLE = 21;
export const OPEN_ANGLE = 80;
const GLOW_COLOR = '#FFE93B';

export function createCopperWire(points: readonly Point[]): Object3D {
  return createTube(points, 0.07, createMetal(palette.copper));
}

function createJaw(): Object3D {
  return createRectangularSheet(JAW.length, JAW.width, {
    stock: 'cardboard',
    thickness: JAW.thickness,
  });
}

/** Rotates `object` about the fold, from its position on a flat upper jaw. */
export function rotateWithUpperJaw(object: Object3D, angle: number): Object3D {
  const foldX = -JAW.length / 2;
  return rotateAboutHinge(object, [foldX, JAW.thickness, 0], [foldX, JAW.thickness, 1], angle);
}

export function createJaws(angle: number): Object3D {
  const upperJaw = translateObject(createJaw(), [0, JAW.thickness, 0]);
  return createGroup(createJaw(), rotateWithUpperJaw(upperJaw, angle));
}

function createGlow(): Object3D {
  const surface = createSurface(GLOW_COLOR, 'matte', { emissive: GLOW_COLOR });
  return translateObject(createSphere(0.8, surface), [0, 2.04, 0]);
}

export function createClampedBulb(angle: number, isLit = false): Object3D {
  const bulb = createGroup(createBulb(), ...(isLit ? [createGlow()] : []));
  return rotateWithUpperJaw(translateObject(bulb, [0, -0.45, 0]), angle);
}

/** Creates the turns of bare wire around the bulb's thread, below the upper jaw. */
export function createWireCollar(angle: number): Object3D {
  return rotateWithUpperJaw(
    createCopperWire(createHelixPoints([0, 0.02, 0], [0, 0.24, 0], 0.53, 2)),
    angle,
  );
}

export function createCollarTape(angle: number): Object3D {
  return rotateWithUpperJaw(
    createRod([0, -0.07, 0], [0, JAW.thickness, 0], 0.63, palette.tape),
    angle,
  );
}

export function createContactCoil(): Object3D {
  return createCopperWire(
    createRange(0, 1, 41).map((ratio): Point => {
      const angle = 8 * Math.PI * ratio;
      return [0.6 * ratio * Math.sin(angle), JAW.thickness + 0.07, 0.6 * ratio * Math.cos(angle)];
    }),
  );
}

export function createClampBand(): Object3D {
  return createBandWrap(2, JAW.width, { position: [1.4, 1, 0], turnCount: 2 });
}
