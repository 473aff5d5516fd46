import type { Object3D } from 'three';
import {
  createArcPoints,
  createCirclePoints,
  createExtrusion,
  createGroup,
  createHelixPoints,
  createLathe,
  createRange,
  createRectanglePoints,
  createRod,
  createTube,
  palette,
  placeObject,
} from '../kit';
import type { Point2 } from '../kit';
import { createGloss, createMetal, darkenColor } from './finishes';
import type { ColorOptions, LengthOptions } from './finishes';
import { createPolarOutline } from './outlines';
import {
  createBlock,
  createCylinder,
  createEllipsoid,
  createSleeve,
  createTorus,
  createUprightExtrusion,
  layAlongX,
  mirrorObject,
  repeatAroundY,
} from './solids';

const GEAR = { pitchRadiusPerTooth: 0.16, toothHeight: 0.56, thickness: 0.5 } as const;
export const AXLE = { length: 8, radius: 0.13 } as const;
export const MAGNET = { length: 7, width: 2, height: 1.2 } as const;
export const PULLEY = { radius: 2, grooveRadius: 1.6, thickness: 1 } as const;
const PROPELLER = { radius: 4, hubHeight: 0.9 } as const;

/** Flat, 0.5 thick. Two gears mesh when their centers are 0.16 times their total teeth apart. */
export function createGear({
  toothCount = 12,
  color = palette.yellow,
}: ColorOptions & { toothCount?: number } = {}): Object3D {
  const { pitchRadiusPerTooth, toothHeight, thickness } = GEAR;
  const pitchRadius = toothCount * pitchRadiusPerTooth;
  const outline = createPolarOutline(
    toothCount * 4,
    (index) => pitchRadius + (index % 4 < 2 ? toothHeight : -toothHeight) / 2,
  );
  return createGroup(
    createExtrusion(outline, thickness, color, { holes: [createCirclePoints(0.3)], bevel: 0.05 }),
    createSleeve(0.25, 0.62, [0.01, thickness + 0.2], darkenColor(color, 0.2)),
  );
}

/** A steel rod along X: length 8, axis at y = 0.13. */
export function createAxle({
  length = AXLE.length,
  color = palette.steel,
}: LengthOptions = {}): Object3D {
  return layAlongX(
    createCylinder(AXLE.radius, length, [0, 0, 0], createMetal(color)),
    length,
    AXLE.radius,
  );
}

/** A large encased bar magnet along X, red at +X and blue at -X: 7 by 2 (Z) by 1.2 high. */
export function createMagnet(): Object3D {
  const { length, width, height } = MAGNET;
  return createGroup(
    createBlock([length / 2, height, width], [length / 4, 0, 0], createGloss(palette.red), 0.15),
    createBlock([length / 2, height, width], [-length / 4, 0, 0], createGloss(palette.blue), 0.15),
  );
}

/** A large encased horseshoe magnet, flat, with its poles at x = 4.5: 8 by 7 (Z) by 1.4 high. */
export function createHorseshoeMagnet(): Object3D {
  const outline: Point2[] = [
    [3, 3.5],
    ...createArcPoints(3.5, 90, 270),
    [3, -3.5],
    [3, -1.6],
    ...createArcPoints(1.6, 270, 90),
    [3, 1.6],
  ];
  return createGroup(
    createExtrusion(outline, 1.4, createGloss(palette.red), { bevel: 0.15 }),
    mirrorObject(createBlock([1.7, 1.4, 1.9], [3.7, 0, 2.55], createMetal(), 0.15), 'z'),
  );
}

/** A flat grooved wheel: radius 2, groove radius 1.6, 1 thick. */
export function createPulley({ color = palette.orange }: ColorOptions = {}): Object3D {
  const { radius, grooveRadius, thickness } = PULLEY;
  return createLathe(
    [
      [0.2, 0],
      [radius, 0],
      [radius, 0.18],
      [grooveRadius, 0.4],
      [grooveRadius, 0.6],
      [radius, 0.82],
      [radius, thickness],
      [1.55, thickness],
      [1.4, 0.85],
      [0.6, 0.85],
      [0.5, thickness],
      [0.2, thickness],
      [0.2, 0],
    ],
    color,
  );
}

/** A coil spring along X: length 3, coil `radius` 0.6. */
export function createSpring({ length = 3, radius = 0.6, turnCount = 6 } = {}): Object3D {
  const wireRadius = radius * 0.14;
  return layAlongX(
    createTube(
      createHelixPoints([0, 0, 0], [0, length, 0], radius, turnCount),
      wireRadius,
      createMetal(),
    ),
    length,
    radius + wireRadius,
  );
}

/** Three pitched blades about the Y axis: `radius` 4, hub height 0.9. */
export function createPropeller({
  radius = PROPELLER.radius,
  color = palette.orange,
}: ColorOptions & { radius?: number } = {}): Object3D {
  const blade = placeObject(
    createEllipsoid(
      [radius * 0.48, 0.07, radius * 0.21],
      [radius * 0.52, 0, 0],
      createGloss(color),
    ),
    { position: [0, 0.4, 0], rotation: [20, 0, 0] },
  );
  return createGroup(
    repeatAroundY(blade, 3),
    createLathe(
      [[0, 0], [0.6, 0], ...createArcPoints(0.6, 0, 90, [0, PROPELLER.hubHeight - 0.5])],
      createGloss(palette.yellow),
    ),
  );
}

/** A winding key with its shaft on the Y axis from the origin: height 3.6, width 3.4 (X). */
export function createWindingKey({ color = palette.brass }: ColorOptions = {}): Object3D {
  const metal = createMetal(color);
  const wing = createUprightExtrusion(createCirclePoints(0.92, [0.8, 2.7]), 0.3, metal, {
    holes: [createCirclePoints(0.38, [0.92, 2.75])],
    bevel: 0.08,
  });
  return createGroup(createCylinder(0.2, 2.7, [0, 0, 0], metal), mirrorObject(wing, 'x'));
}

/** A closed spring gearbox, 3.6 (X) by 1.8 (Z) by 2.2 high, with a gear showing at its top. */
export function createGearbox({ color = palette.white }: ColorOptions = {}): Object3D {
  return createGroup(
    mirrorObject(createBlock([3.6, 2.2, 0.88], [0, 0, 0.46], color, 0.25), 'z'),
    placeObject(createGear({ color: palette.red }), {
      position: [0.7, 1.8, -0.2],
      rotation: [90, 0, 0],
      scale: [0.45, 0.8, 0.45],
    }),
    ...createRectanglePoints(2.7, 1.3, [0, 1.1]).map(([x, y]) =>
      createRod([x, y, -0.93], [x, y, 0.93], 0.13, palette.gray),
    ),
  );
}

/** A cross-head screw, upright on its point: `length` 1.6, head radius 0.42. */
export function createScrew({ length = 1.6, color = palette.steel }: LengthOptions = {}): Object3D {
  const metal = createMetal(color);
  const thread = createRange(0.42, length - 0.45, 2 * Math.round(length * 3.5)).map(
    (height, index): Point2 => [index % 2 === 0 ? 0.22 : 0.13, height],
  );
  return createGroup(
    createLathe(
      [
        [0, 0],
        [0.12, 0.32],
        ...thread,
        [0.16, length - 0.3],
        [0.42, length - 0.12],
        [0.42, length - 0.02],
        [0, length - 0.02],
      ],
      metal,
      24,
    ),
    repeatAroundY(createBlock([0.3, 0.04, 0.11], [0.13, length - 0.04, 0], palette.ink, 0.01), 4),
  );
}

/** A flat hexagonal nut: 1.5 across its corners, 0.6 thick. */
export function createNut(): Object3D {
  return createGroup(
    createExtrusion(
      createPolarOutline(6, () => 0.75),
      0.6,
      createMetal(),
      { holes: [createCirclePoints(0.38)], bevel: 0.05 },
    ),
    ...createRange(0.1, 0.5, 4).map((height) => createTorus(0.38, 0.04, height, palette.gray)),
  );
}
