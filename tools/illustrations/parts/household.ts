import { IcosahedronGeometry, Vector3 } from 'three';
import type { Object3D } from 'three';
import {
  computeNoise,
  createArcPoints,
  createGroup,
  createLathe,
  createMesh,
  createRange,
  createSurface,
  createTube,
  mixColors,
  palette,
  placeObject,
  placeOnGround,
} from '../kit';
import type { Point2 } from '../kit';
import { createGloss, lightenColor } from './finishes';
import type { ColorOptions, LengthOptions } from './finishes';
import { mirrorOutline } from './outlines';
import {
  createBlock,
  createCylinder,
  createEllipsoid,
  createParametricMesh,
  repeatAroundY,
  translateObject,
} from './solids';

const SPONGE = { length: 9, width: 6, height: 3 } as const;
const COAT_HANGER = { width: 40, shoulderHeight: 13, height: 22 } as const;

/** A kitchen sponge with its scourer up: 9 (X) by 6 (Z) by 3 high. */
export function createSponge({
  length = SPONGE.length,
  width = SPONGE.width,
  color = palette.yellow,
}: LengthOptions & { width?: number } = {}): Object3D {
  const poreColor = mixColors(color, palette.brown, 0.5);
  const createPores = (span: number, z: number): Object3D =>
    repeatAroundY(
      createGroup(
        ...createRange(0.7 - span / 2, span / 2 - 0.7, Math.round(span * 1.2)).map((x, index) => {
          const radius = 0.13 + 0.17 * computeNoise(index, span);
          return createEllipsoid(
            [radius, radius, 0.03],
            [x, 0.55 + (index % 2) * 0.7 + 0.4 * computeNoise(x, 1), z],
            poreColor,
          );
        }),
      ),
      2,
    );
  return createGroup(
    createBlock(
      [length, SPONGE.height - 0.6, width],
      [0, 0, 0],
      createSurface(color, 'rough'),
      0.35,
    ),
    createBlock(
      [length, 0.8, width],
      [0, SPONGE.height - 0.8, 0],
      createSurface(palette.green, 'rough'),
      0.3,
    ),
    createPores(length, width / 2),
    placeObject(createPores(width, length / 2), { rotation: [0, 90, 0] }),
  );
}

/** A fluted basket filter, mouth up: radius 4 at the base and 7 at the rim, height 5.5. */
export function createCoffeeFilter({ color = palette.wood }: ColorOptions = {}): Object3D {
  const wall = createParametricMesh(
    (across, along) => {
      const angle = 2 * Math.PI * across;
      const radius = 4 + along * (3 + 0.5 * Math.sin(20 * angle));
      return [radius * Math.sin(angle), 5.5 * along, radius * Math.cos(angle)];
    },
    createSurface(color, 'rough'),
    [200, 4],
  );
  return createGroup(wall, createCylinder(4, 0.06, [0, 0, 0], color));
}

/** A flat sheet of bubbles 2.2 apart, 5 (X) by 5 (Z): 11.6 by 11.6. */
export function createBubbleWrap(): Object3D {
  const offsets = createRange(-4.4, 4.4, 5);
  const bubble = createLathe(createArcPoints(0.92, 0, 90), createGloss(palette.sky), 20);
  return createGroup(
    createBlock([11.6, 0.12, 11.6], [0, 0, 0], lightenColor(palette.clearPlastic), 0.05),
    ...offsets.flatMap((x) => offsets.map((z) => translateObject(bubble.clone(), [x, 0.05, z]))),
  );
}

/** Upright in the XY plane on its bar: width 40, shoulders meeting at y = 13, hook top at y = 22. */
export function createCoatHanger({
  color = palette.purple,
  wireRadius = 0.4,
}: ColorOptions & { wireRadius?: number } = {}): Object3D {
  const { width, shoulderHeight, height } = COAT_HANGER;
  const frame = mirrorOutline([
    [wireRadius, 0],
    [wireRadius, 14],
    [0.7, width / 2 - 1],
    [3.4, width / 2 - 1],
    [8, 11],
    [shoulderHeight, 0],
  ]);
  const hook: Point2[] = [
    [0, shoulderHeight],
    [0.2, 15.2],
    ...createArcPoints(3, -45, 190, [0, height - 3]),
  ];
  return createGroup(
    createTube(
      frame.map(([y, x]) => [x, y, 0]),
      wireRadius,
      color,
      { isClosed: true },
    ),
    createTube(
      hook.map(([x, y]) => [x, y, 0]),
      wireRadius,
      color,
    ),
  );
}

/** A faceted ball of crumpled foil, or of paper with another `color`: `radius` 1.2. */
export function createCrumpledBall({
  radius = 1.2,
  color = palette.foil,
}: ColorOptions & { radius?: number } = {}): Object3D {
  const geometry = new IcosahedronGeometry(radius, 2);
  const positions = geometry.getAttribute('position');
  for (let index = 0; index < positions.count; index += 1) {
    const vertex = new Vector3().fromBufferAttribute(positions, index);
    vertex.multiplyScalar(0.86 + 0.18 * computeNoise(vertex.x + 3 * vertex.y, vertex.z));
    positions.setXYZ(index, vertex.x, vertex.y, vertex.z);
  }
  return placeOnGround(createMesh(geometry, createSurface(color, 'faceted')));
}
