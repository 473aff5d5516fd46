import type { Object3D } from 'three';
import {
  createCirclePoints,
  createDrop,
  createExtrusion,
  createGroup,
  createHelixPoints,
  createLathe,
  createRod,
  createTube,
  mixColors,
  palette,
  placeObject,
  rotateAboutHinge,
} from '../kit';
import type { Point2 } from '../kit';
import { createGloss, darkenColor } from './finishes';
import type { ColorOptions, LengthOptions } from './finishes';
import { createRoundedOutline, mirrorOutline } from './outlines';
import {
  createBlock,
  createParametricMesh,
  createSleeve,
  createUprightExtrusion,
  layAlongX,
  mirrorObject,
  translateObject,
} from './solids';

export const CARDBOARD_TUBE = { length: 10, radius: 2.2 } as const;
const EGG_CARTON = { length: 15, width: 10, height: 3.5, cellSpacing: 4.8 } as const;
export const DRINK_CARTON = { width: 7, bodyHeight: 14, height: 18 } as const;

const PULP_COLOR = '#CDBBA0';

/** Radius 2.2, length 10 (a kitchen roll's is 23). Upright, or along X with `isLying`. */
export function createCardboardTube({
  length = CARDBOARD_TUBE.length,
  radius = CARDBOARD_TUBE.radius,
  color = palette.cardboard,
  isLying = false,
}: LengthOptions & { radius?: number; isLying?: boolean } = {}): Object3D {
  const innerColor = mixColors(color, palette.cardboardDark, 0.8);
  const tube = createGroup(
    createSleeve(radius - 0.1, radius, [0, length], color),
    createSleeve(radius - 0.12, radius - 0.1, [0.02, length - 0.02], innerColor),
    createTube(createHelixPoints([0, 0, 0], [0, length, 0], radius, length / 6), 0.03, innerColor),
  );
  return isLying ? layAlongX(tube, length, radius) : tube;
}

/** One cup of an egg carton, mouth up: rim radius 2.2, height 3.5. */
function createEggCup({ color = PULP_COLOR }: ColorOptions = {}): Object3D {
  return createLathe(
    [
      [0, 0.02],
      [1.2, 0.02],
      [1.5, 0.4],
      [2.2, EGG_CARTON.height],
    ],
    color,
    24,
  );
}

/** Six cups 4.8 apart, 15 (X) by 10 (Z) by 3.5 high. With `hasLid`, the lid stands open at -Z. */
export function createEggCarton({
  color = PULP_COLOR,
  hasLid = false,
}: ColorOptions & { hasLid?: boolean } = {}): Object3D {
  const { length, width, height, cellSpacing } = EGG_CARTON;
  const centers = [-1, 0, 1].flatMap((column) =>
    [-0.5, 0.5].map((row): Point2 => [column * cellSpacing, row * cellSpacing]),
  );
  const outline = createRoundedOutline(length, width, 1.6);
  const carton = createGroup(
    translateObject(
      createExtrusion(outline, 0.25, color, {
        holes: centers.map((center) => createCirclePoints(2.15, center)),
      }),
      [0, height - 0.25, 0],
    ),
    ...centers.map(([x, z]) =>
      translateObject(createEggCup({ color: darkenColor(color, 0.15) }), [x, 0, z]),
    ),
    mirrorObject(
      createRod([cellSpacing / 2, height, 0], [cellSpacing / 2, height + 2, 0], 1.15, color, 0.5),
      'x',
    ),
  );
  if (!hasLid) return carton;
  const lid = createGroup(
    createExtrusion(outline, 2.2, color, {
      holes: [createRoundedOutline(length - 0.8, width - 0.8, 1.2)],
    }),
    translateObject(createExtrusion(outline, 0.2, darkenColor(color, 0.15)), [0, 2.2, 0]),
  );
  return carton.add(
    rotateAboutHinge(
      translateObject(lid, [0, height, 0]),
      [0, height, -width / 2],
      [1, height, -width / 2],
      -105,
    ),
  );
}

/** An upright gable-top carton: 7 by 7, height 18, with its ridge along X. */
export function createDrinkCarton({ color = palette.blue }: ColorOptions = {}): Object3D {
  const { width, bodyHeight, height } = DRINK_CARTON;
  const gable = createUprightExtrusion(
    [
      [-width / 2, 0],
      [width / 2, 0],
      [0, 3],
    ],
    width,
    color,
  );
  return createGroup(
    createBlock([width, bodyHeight, width], [0, 0, 0], palette.white),
    createBlock([width + 0.06, 4, width + 0.06], [0, 0, 0], color),
    placeObject(gable, { position: [0, bodyHeight, 0], rotation: [0, 90, 0] }),
    createBlock([width, 1.3, 0.3], [0, height - 1.3, 0], color),
    createRod([0, 15.3, 1.7], [0, 16.2, 2.5], 1.1, palette.white),
    placeObject(createDrop([0, 2, 0], 2), { position: [0, 5.8, width / 2], scale: [1, 1, 0.05] }),
  );
}

/** An upright, slightly filled carrier bag with two handles: 26 (X) by 36 high, 9 deep. */
export function createPlasticBag({ color = palette.sky }: ColorOptions = {}): Object3D {
  const surface = createGloss(color);
  const side = createParametricMesh((across, along) => {
    const bulge = Math.sin(Math.PI * across) ** 0.6 * Math.sin(2.5 * along) ** 0.6;
    const neckline = 3 * along * Math.exp(-(((across - 0.5) / 0.2) ** 4));
    return [
      (across - 0.5) * (23 + 3 * Math.sin(2 * along)),
      25 * along - neckline,
      bulge * (4.5 + 0.45 * along * Math.sin(26 * across + 3 * along)),
    ];
  }, surface);
  const handle = createParametricMesh(
    (across, along) => {
      const rise = Math.sin(Math.PI * along);
      return [
        9.8 + (across - 0.5) * (5.6 - 2.4 * rise),
        24 + 12 * rise,
        (2.9 - 2.4 * across + 2 * rise) * Math.cos(Math.PI * along),
      ];
    },
    surface,
    [6, 30],
  );
  return createGroup(mirrorObject(side, 'z'), mirrorObject(handle, 'x'));
}

/** An open, upright paper bag with handles: 18 (X) by 10 (Z) by 21 high without the handles. */
export function createPaperBag({ color = palette.cardboard }: ColorOptions = {}): Object3D {
  const outline = mirrorOutline([
    [-7.8, 0],
    [-9, 5],
    [9, 5],
    [7.8, 0],
  ]);
  const opening = outline.map(([x, z]): Point2 => [x * 0.98, z * 0.96]);
  const handle = createTube(
    [
      [-4, 18, 5.2],
      [-3.6, 25, 5.2],
      [0, 28, 5.2],
      [3.6, 25, 5.2],
      [4, 18, 5.2],
    ],
    0.4,
    palette.brown,
  );
  return createGroup(
    createExtrusion(outline, 21, color, { holes: [opening] }),
    createExtrusion(opening, 20.9, palette.cardboardDark, {
      holes: [opening.map(([x, z]) => [x * 0.99, z * 0.99])],
    }),
    createExtrusion(opening, 0.1, color),
    mirrorObject(handle, 'z'),
  );
}
