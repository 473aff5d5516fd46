import type { Object3D } from 'three';
import {
  addPoints,
  createArcPoints,
  createCirclePoints,
  createExtrusion,
  createGroup,
  createHelixPoints,
  createLathe,
  createRange,
  createRod,
  createSurface,
  createTube,
  palette,
  placeObject,
} from '../kit';
import { createGloss, createMetal, lightenColor } from './finishes';
import type { ColorOptions } from './finishes';
import { createRoundedOutline } from './outlines';
import {
  createBlock,
  createCylinder,
  createEllipsoid,
  createSleeve,
  createTorus,
  layAlongX,
  mirrorObject,
  translateObject,
} from './solids';

export const MOTOR = {
  length: 2.6,
  radius: 1,
  shaftTip: [2.3, 1, 0],
  positiveTerminal: [-1.65, 1.4, 0.5],
  negativeTerminal: [-1.65, 1.4, -0.5],
} as const;
const LED = { positiveTerminal: [0.15, 0, 0], negativeTerminal: [-0.15, 0.4, 0] } as const;
const BULB = { baseRadius: 0.45, baseHeight: 1.2 } as const;
export const FLASHLIGHT = { length: 14, bodyRadius: 1.5, headRadius: 2.3 } as const;

/** A hobby motor along X with its shaft at +X: body length 2.6, radius 1, axis at y = 1. */
export function createMotor({ color = palette.red }: ColorOptions = {}): Object3D {
  const { length, radius, shaftTip, positiveTerminal } = MOTOR;
  const body = createGroup(
    createCylinder(radius, 0.6, [0, 0, 0], color),
    createCylinder(radius, length - 0.45, [0, 0.45, 0], createMetal()),
    createCylinder(0.33, 0.25, [0, length - 0.03, 0], createMetal(palette.brass)),
    mirrorObject(createCylinder(0.1, 0.03, [0, length - 0.01, 0.6], palette.charcoal), 'z'),
  );
  return createGroup(
    layAlongX(body, length, radius),
    createRod([0, radius, 0], shaftTip, 0.1, createMetal(palette.gray)),
    mirrorObject(
      createBlock(
        [0.5, 0.28, 0.06],
        addPoints(positiveTerminal, [0.17, -0.14, 0]),
        createMetal(palette.copper),
        0.03,
      ),
      'z',
    ),
  );
}

/** Upright on its long, positive leg (at +X): height is `legLength` (2.5) plus 0.9. */
export function createLed({
  color = palette.red,
  legLength = 2.5,
}: ColorOptions & { legLength?: number } = {}): Object3D {
  const surface = createSurface(color, 'glossy', { emissive: color, emissiveIntensity: 0.1 });
  const lens = createGroup(
    createLathe(
      [[0, 0], [0.36, 0], [0.36, 0.12], [0.3, 0.12], ...createArcPoints(0.3, 0, 90, [0, 0.6])],
      surface,
      24,
    ),
  );
  return createGroup(
    translateObject(lens, [0, legLength, 0]),
    ...[LED.positiveTerminal, LED.negativeTerminal].map((terminal) =>
      createRod(terminal, [terminal[0], legLength, 0], 0.04, createMetal(palette.gray)),
    ),
  );
}

/** A fan of rays in the XY plane, which starts at `radius` from the origin. */
export function createGlowRays(radius: number): Object3D {
  return createGroup(
    ...createRange(-80, 80, 5).map((angle) =>
      placeObject(
        createTube(
          [
            [0, radius, 0],
            [0, radius * 1.45, 0],
          ],
          radius * 0.07,
          palette.orange,
        ),
        { rotation: [0, 0, angle] },
      ),
    ),
  );
}

/** A flashlight bulb, upright on its bottom contact: height 2.8, threaded up to y = 1.2. */
export function createBulb({ isLit = false } = {}): Object3D {
  const { baseRadius, baseHeight } = BULB;
  const glass = createSurface(palette.yellow, 'clear', {
    emissive: palette.yellow,
    emissiveIntensity: isLit ? 0.5 : 0,
    opacity: isLit ? 0.6 : 0.3,
  });
  const bulb = createGroup(
    createEllipsoid([0.18, 0.14, 0.18], [0, 0.14, 0], createMetal()),
    createRod([0, 0.15, 0], [0, 0.4, 0], 0.2, palette.charcoal, 0.38),
    createCylinder(baseRadius - 0.04, baseHeight - 0.36, [0, 0.38, 0], createMetal()),
    createTube(
      createHelixPoints([0, 0.48, 0], [0, 1.08, 0], baseRadius - 0.06, 3),
      0.07,
      createMetal(),
    ),
    createTube(
      [
        [-0.1, 1.2, 0],
        [-0.3, 2.1, 0],
        [-0.15, 1.95, 0],
        [0, 2.15, 0],
        [0.15, 1.95, 0],
        [0.3, 2.1, 0],
        [0.1, 1.2, 0],
      ],
      0.035,
      palette.brown,
    ),
    createLathe([[0.38, baseHeight], ...createArcPoints(0.76, -52, 90, [0, 2.04])], glass),
  );
  return isLit ? bulb.add(translateObject(createGlowRays(1.05), [0, 2.04, 0])) : bulb;
}

/** Along X with its lens at +X: length 14, body radius 1.5, head radius 2.3, axis at y = 2.3. */
export function createFlashlight({ color = palette.blue }: ColorOptions = {}): Object3D {
  const { length, bodyRadius, headRadius } = FLASHLIGHT;
  const glow = { emissive: palette.yellow, emissiveIntensity: 0.6 };
  const flashlight = createGroup(
    createCylinder(bodyRadius, 10, [0, 0.1, 0], createGloss(color)),
    ...[0, 1.6, 2.6, 3.6].map((height) =>
      createCylinder(bodyRadius + 0.07, height === 0 ? 1 : 0.4, [0, height, 0], palette.charcoal),
    ),
    createRod([0, 9.6, 0], [0, 12.4, 0], bodyRadius, createGloss(color), headRadius - 0.1),
    createSleeve(headRadius - 0.35, headRadius, [12.4, length], palette.charcoal),
    createCylinder(
      headRadius - 0.3,
      0.2,
      [0, length - 0.3, 0],
      createSurface(lightenColor(palette.yellow), 'glossy', glow),
    ),
    createBlock([0.8, 1.8, 1.1], [-bodyRadius, 6.4, 0], palette.yellow, 0.3),
  );
  return layAlongX(flashlight, length, headRadius);
}

/** A round buzzer with its sound hole up and two mounting tabs along X: radius 1.2, height 1.1. */
export function createBuzzer(): Object3D {
  return createGroup(
    createExtrusion(createRoundedOutline(3.7, 0.9, 0.44), 0.18, palette.charcoal, {
      holes: [-1.5, 1.5].map((x) => createCirclePoints(0.16, [x, 0])),
    }),
    createCylinder(1.2, 1.1, [0, 0, 0], createGloss(palette.charcoal)),
    createSleeve(0.22, 0.42, [1, 1.12], createMetal(palette.brass)),
  );
}

/** A rocker switch with a terminal at each end (x = -1.6 and 1.6, y = 0.2): 2.4 by 1.7, 1.6 high. */
export function createSwitch(): Object3D {
  const rocker = createGroup(
    createBlock([1.8, 0.6, 1.15], [0, -0.3, 0], createGloss(palette.red)),
    createBlock([0.42, 0.04, 0.1], [0.48, 0.29, 0], palette.white, 0.02),
    translateObject(createSleeve(0.13, 0.22, [0.29, 0.32], palette.white), [-0.48, 0, 0]),
  );
  return createGroup(
    createBlock([2.1, 0.95, 1.4], [0, 0, 0], palette.charcoal),
    createBlock([2.4, 0.2, 1.7], [0, 0.9, 0], palette.charcoal),
    placeObject(rocker, { position: [0, 1.15, 0], rotation: [0, 0, -14] }),
    createBlock([3.4, 0.07, 0.5], [0, 0.16, 0], createMetal(palette.brass), 0.03),
  );
}

/** Rests on its magnet with its cone up: radius 2, height 1.4. */
export function createSpeaker(): Object3D {
  return createGroup(
    createCylinder(1, 0.6, [0, 0, 0], createMetal(palette.gray)),
    createLathe(
      [
        [0.9, 0.55],
        [1.8, 1.15],
        [2, 1.15],
        [2, 1.35],
        [1.75, 1.35],
      ],
      createMetal(),
    ),
    createLathe(
      [
        [0, 0.75],
        [0.5, 0.8],
        [1.75, 1.3],
      ],
      lightenColor(palette.charcoal, 0.04),
    ),
    createTorus(1.62, 0.15, 1.27, palette.ink),
    createEllipsoid([0.6, 0.35, 0.6], [0, 0.88, 0], createMetal()),
  );
}
