import type { Object3D } from 'three';
import {
  computeNoise,
  createGroup,
  createLathe,
  createRange,
  createRod,
  createSphere,
  createSurface,
  createTube,
  palette,
  placeObject,
} from '../kit';
import type { Point, Point2 } from '../kit';
import { createGloss, darkenColor } from './finishes';
import type { ColorOptions } from './finishes';
import { smoothOutline } from './outlines';
import {
  createBlock,
  createEllipsoid,
  createParametricMesh,
  createSleeve,
  createTorus,
  createUprightExtrusion,
  mirrorObject,
  repeatAroundY,
  sampleSphere,
  translateObject,
} from './solids';

export const THREAD_SPOOL = { radius: 1.6, coreRadius: 1.2, holeRadius: 0.35, height: 4 } as const;
const BEAD = { radius: 0.5, holeRadius: 0.2, height: 0.7 } as const;

/** An upright spool: flange radius 1.6, hole radius 0.35, height 4. `color` is the thread's. */
export function createThreadSpool({ color = palette.red }: ColorOptions = {}): Object3D {
  const { radius, coreRadius, holeRadius, height } = THREAD_SPOOL;
  const spool = createGroup(
    createLathe(
      [
        [holeRadius, 0],
        [radius, 0],
        [radius, 0.3],
        [coreRadius, 0.55],
        [coreRadius, height - 0.55],
        [radius, height - 0.3],
        [radius, height],
        [holeRadius, height],
        [holeRadius, 0],
      ],
      palette.wood,
    ),
  );
  const thread = createRange(0.5, height - 0.5, 31).map((y, index): Point2 => [
    coreRadius + 0.08 + (index % 2) * 0.06,
    y,
  ]);
  return spool.add(createLathe(thread, color));
}

/** A barrel bead with its hole on the Y axis: radius 0.5, height 0.7. */
export function createBead({ color = palette.pink }: ColorOptions = {}): Object3D {
  const { radius, holeRadius, height } = BEAD;
  return createLathe(
    [
      ...smoothOutline([
        [holeRadius, 0],
        [0.4, 0.08],
        [radius, height / 2],
        [0.4, height - 0.08],
        [holeRadius, height],
      ]),
      [holeRadius, 0],
    ],
    createGloss(color),
    24,
  );
}

/** A fluffy ball: `radius` 1.3, center at y = `radius`. */
export function createPomPom({
  radius = 1.3,
  color = palette.pink,
}: ColorOptions & { radius?: number } = {}): Object3D {
  const surface = createSurface(color, 'rough');
  const strands = sampleSphere(1, 220).map((tip) => createRod([0, 0, 0], tip, 0.3, surface, 0.06));
  return placeObject(createGroup(createSphere(0.84, surface), ...strands), {
    position: [0, radius, 0],
    scale: radius,
  });
}

/** A soft lump of cotton or stuffing: `radius` 1.5, center at y = `radius`. */
export function createCottonBall({
  radius = 1.5,
  color = palette.white,
}: ColorOptions & { radius?: number } = {}): Object3D {
  const surface = createSurface(color, 'rough');
  const lumps = sampleSphere(0.52, 18).map((center, index) =>
    translateObject(createSphere(0.42 + 0.12 * computeNoise(index, radius), surface), center),
  );
  return placeObject(createGroup(...lumps), { position: [0, radius, 0], scale: radius });
}

/** A slightly flattened ball of modeling clay: `radius` 1.2, height 1.6 times `radius`. */
export function createClayLump({
  radius = 1.2,
  color = palette.green,
}: ColorOptions & { radius?: number } = {}): Object3D {
  return createEllipsoid([radius, radius * 0.8, radius], [0, radius * 0.8, 0], color);
}

/** A wound ball of yarn with a loose end toward +X: radius 4. */
export function createYarnBall({ color = palette.pink }: ColorOptions = {}): Object3D {
  const rotations: Point[] = [
    [0, 0, 0],
    [90, 0, 0],
    [0, 20, 80],
    [25, 0, -40],
  ];
  const layers = rotations.map((rotation, layerIndex) => {
    const radius = 3.2 + layerIndex * 0.22;
    const turns = createRange(-1.3, 1.3, 6).map((height) =>
      createTorus(
        Math.sqrt(radius ** 2 - height ** 2),
        0.25,
        height,
        darkenColor(color, 0.3 - layerIndex * 0.1),
      ),
    );
    return placeObject(createGroup(...turns), { rotation });
  });
  return createGroup(
    translateObject(createGroup(createSphere(3.2, darkenColor(color)), ...layers), [0, 4, 0]),
    createTube(
      [
        [1, 1, 1],
        [2.5, 0.25, 3],
        [5, 0.25, 2],
        [4.6, 0.25, 0],
        [6, 0.25, -1.5],
      ],
      0.25,
      color,
    ),
  );
}

/** An upright cross-wound roll of string with a loose end toward +X: radius 2.6, height 5. */
export function createStringRoll({ color = palette.string }: ColorOptions = {}): Object3D {
  const strand = createTube(
    createRange(0, 1, 14).map((ratio) => {
      const radius = 1.1 + 1.5 * Math.sin(Math.PI * ratio) ** 0.6;
      return [
        radius * Math.sin(4 * ratio),
        2.5 - 2.3 * Math.cos(Math.PI * ratio),
        radius * Math.cos(4 * ratio),
      ];
    }),
    0.17,
    color,
  );
  return createGroup(
    createSleeve(0.85, 1.05, [0, 5.2], palette.cardboardDark),
    createSleeve(1.05, 2.1, [0.55, 4.45], palette.cardboardDark),
    repeatAroundY(strand, 20),
    createTube(
      [
        [1, 0.5, 1.5],
        [2, 0.17, 3.2],
        [4, 0.17, 2.4],
        [3.6, 0.17, 0.5],
        [5, 0.17, -0.6],
      ],
      0.17,
      color,
    ),
  );
}

/** An upright ribbon bow in the XY plane: width 10, height 8.5, with its knot at y = 5. */
export function createRibbonBow({ color = palette.red }: ColorOptions = {}): Object3D {
  const surface = createGloss(color);
  const loop = createParametricMesh(
    (across, along) => {
      const reach = Math.sin(Math.PI * along);
      return [
        5 * reach,
        5 + 1.4 * reach + (across - 0.5) * (1 + 2.8 * reach),
        1.1 * Math.sin(2 * Math.PI * along) * reach,
      ];
    },
    surface,
    [4, 40],
  );
  const tail = createUprightExtrusion(
    [
      [-0.4, 4.6],
      [2, 0],
      [2.6, 1.3],
      [4.1, 1],
      [0.6, 5.2],
    ],
    0.12,
    darkenColor(color, 0.15),
  );
  return createGroup(
    mirrorObject(createGroup(loop, tail), 'x'),
    createBlock([1.6, 1.9, 1.2], [0, 4.1, 0], surface, 0.5),
  );
}
