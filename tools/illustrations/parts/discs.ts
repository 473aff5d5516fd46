import { RingGeometry } from 'three';
import type { Object3D } from 'three';
import {
  createCirclePoints,
  createExtrusion,
  createGroup,
  createMesh,
  createRange,
  createRectanglePoints,
  listAdjacentPairs,
  mixColors,
  palette,
} from '../kit';
import { createGloss, createMetal, darkenColor } from './finishes';
import type { ColorOptions } from './finishes';
import { createStarOutline } from './outlines';
import {
  createCylinder,
  createSleeve,
  createTorus,
  repeatAroundY,
  translateObject,
} from './solids';

export const COIN = { radius: 1.2, thickness: 0.2 } as const;
export const CD = { radius: 6, holeRadius: 0.75, thickness: 0.12 } as const;
const WASHER = { radius: 1, holeRadius: 0.42, thickness: 0.16 } as const;
const BUTTON = { radius: 1, thickness: 0.3 } as const;

/** Flat, with an embossed star: radius 1.2, 0.2 thick. */
export function createCoin({ color = palette.brass }: ColorOptions = {}): Object3D {
  const { radius, thickness } = COIN;
  return createGroup(
    createCylinder(
      radius - 0.05,
      thickness - 0.08,
      [0, 0.04, 0],
      createMetal(darkenColor(color, 0.22)),
    ),
    createExtrusion(createCirclePoints(radius), thickness, createMetal(color), {
      holes: [createCirclePoints(radius - 0.18)],
      bevel: 0.04,
    }),
    createExtrusion(createStarOutline(0.72), thickness, createMetal(color)),
  );
}

/** Flat, with the rainbow side up: radius 6, hole radius 0.75, 0.12 thick. */
export function createCd(): Object3D {
  const { radius, holeRadius, thickness } = CD;
  const { foil, pink, yellow, green, sky, purple } = palette;
  const halfTurnColors = listAdjacentPairs([
    foil,
    foil,
    foil,
    pink,
    yellow,
    green,
    sky,
    purple,
    foil,
    foil,
  ]).flatMap(([color, nextColor]) =>
    createRange(0, 0.875, 8).map((ratio) =>
      mixColors(mixColors(color, nextColor, ratio), foil, 0.25),
    ),
  );
  const sectorAngle = Math.PI / halfTurnColors.length;
  const sectors = halfTurnColors.map((color, index) =>
    createMesh(
      new RingGeometry(2, radius - 0.15, 1, 1, index * sectorAngle, sectorAngle).rotateX(
        -Math.PI / 2,
      ),
      color,
    ),
  );
  return createGroup(
    createSleeve(1.7, radius, [0, thickness - 0.02], palette.gray),
    createSleeve(holeRadius, 1.7, [0, thickness], foil),
    translateObject(repeatAroundY(createGroup(...sectors), 2), [0, thickness, 0]),
  );
}

/** Flat: `radius` 1, hole radius 0.42 times `radius`, 0.16 thick. */
export function createWasher({ radius = WASHER.radius }: { radius?: number } = {}): Object3D {
  return createExtrusion(createCirclePoints(radius), WASHER.thickness, createMetal(), {
    holes: [createCirclePoints(radius * WASHER.holeRadius)],
    bevel: 0.03,
  });
}

/** A flat four-hole clothes button: radius 1, 0.3 thick. */
export function createButton({ color = palette.pink }: ColorOptions = {}): Object3D {
  const { radius, thickness } = BUTTON;
  const holes = createRectanglePoints(0.52, 0.52).map((center) => createCirclePoints(0.15, center));
  return createGroup(
    createExtrusion(createCirclePoints(radius - 0.1), 0.1, color, { holes }),
    createTorus(radius - thickness / 2, thickness / 2, thickness / 2, createGloss(color)),
  );
}
