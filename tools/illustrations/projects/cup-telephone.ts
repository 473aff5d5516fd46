import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createChildHead,
  createCord,
  createDimension,
  createDot,
  createGroup,
  createKnot,
  createLabel,
  createLine,
  createRange,
  createSagPoints,
  createSoundWaves,
  createTapePatch,
  makeTranslucent,
  markNew,
  palette,
  placeObject,
  skinTones,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { createPaperCup, CUP } from '../parts';
import { createWritingPen } from './shared/writing-pen';

const STRING_STYLE = { color: palette.purple, radius: 0.14 };
const AXIS_HEIGHT = CUP.topRadius;
const CUP_COLORS = [palette.red, palette.blue];
const BASE_VIEWPOINT: Point = [-0.7, 0.45, 1];

/** Creates a pierced cup on its side, with its base at x = 0 and its mouth toward +X. */
function createLyingCup(color: string = palette.red): Object3D {
  const cup = createGroup(createPaperCup({ color }), createDot([0, 0, 0], { normal: [0, -1, 0] }));
  return placeObject(cup, { position: [0, AXIS_HEIGHT, 0], rotation: [0, 0, -90] });
}

function createTautTelephone(): Object3D {
  return createGroup(
    placeObject(createLyingCup(), { position: [-7, 0, 0], rotation: [0, 180, 0] }),
    placeObject(createLyingCup(palette.blue), { position: [7, 0, 0] }),
    createCord(
      [
        [-7.5, AXIS_HEIGHT, 0],
        [7.5, AXIS_HEIGHT, 0],
      ],
      STRING_STYLE,
    ),
  );
}

/** Creates a translucent cup whose string ends in a knot at `knotX` and a tape tag. */
function createThreadedCup(color: string, knotX: number): Object3D {
  const knotPosition: Point = [knotX, AXIS_HEIGHT, 0];
  return createGroup(
    makeTranslucent(createLyingCup(color), 0.45),
    createCord(
      [
        [-7, AXIS_HEIGHT, 0],
        [knotX + 0.9, AXIS_HEIGHT, 0],
      ],
      STRING_STYLE,
    ),
    markNew(
      createKnot(knotPosition, { ...STRING_STYLE, radius: 0.18 }),
      createTapePatch({
        position: [knotX + 1.7, AXIS_HEIGHT, 0],
        rotation: [90, 0, 90],
        length: 2.6,
      }),
    ),
  );
}

export const cover: Illustration = () => ({
  objects: [
    placeObject(createLyingCup(), { position: [-3, 0, 0], rotation: [0, 180, 0] }),
    placeObject(createPaperCup({ color: palette.blue }), {
      position: [7, CUP.height, -2],
      rotation: [180, 0, 0],
    }),
    createCord(
      [
        [-3.5, AXIS_HEIGHT, 0],
        [-1.5, 3, 0.4],
        [-1, 0.2, 4],
        [0, 0.2, 8],
        [5, 0.2, 8],
        [5, 0.2, 5],
        [2.5, 0.4, 6],
        [7, 0.3, 9],
        [12, 0.2, 4],
        [13, 3, -2],
        [10.5, 10, -2.5],
        [7.6, 10.6, -2],
        [7, 8.4, -2],
      ],
      STRING_STYLE,
    ),
  ],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      ...CUP_COLORS.flatMap((color, index) => [
        markNew(
          placeObject(createPaperCup({ color }), {
            position: [index * 11, CUP.height, 0],
            rotation: [180, 0, 0],
          }),
        ),
        createDot([index * 11, CUP.height, 0], { radius: 0.25 }),
      ]),
      createWritingPen([11, CUP.height + 0.1, 0]),
      createArrow([
        [0, 15, 0],
        [0, 10, 0],
      ]),
    ],
  }),
  () => ({
    objects: [
      markNew(
        createCord(
          createRange(-12, 12, 49).map((x) => [x, 0.15, 3 * Math.cos((x * Math.PI) / 3)]),
          STRING_STYLE,
        ),
      ),
      createDimension([-12, 0, 6], [12, 0, 6], '4 m'),
      createBadge([12, 0.15, 3], 'scissors', [90, -60]),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createLyingCup(),
      markNew(
        createCord(
          [
            [-10, 0.2, 1],
            [-6, 2.6, 0],
            [-2, AXIS_HEIGHT, 0],
            [4, AXIS_HEIGHT, 0],
            [15, AXIS_HEIGHT, 0],
          ],
          STRING_STYLE,
        ),
      ),
      createArrow([
        [-7.5, 5.4, 0],
        [-2.2, 5.4, 0],
      ]),
    ],
    viewpoint: BASE_VIEWPOINT,
  }),
  () => ({
    objects: [
      createThreadedCup(palette.red, 12),
      createLabel([12, AXIS_HEIGHT + 0.7, 0], 'Knot', [0, -150]),
    ],
    viewpoint: [0.25, 0.3, 1],
    closeUp: { center: [8, AXIS_HEIGHT, 0], radius: 6.5 },
  }),
  () => ({
    objects: CUP_COLORS.map((color, index) =>
      placeObject(
        createGroup(
          createThreadedCup(color, 1.1),
          createArrow([
            [8.5, AXIS_HEIGHT, 0],
            [4.4, AXIS_HEIGHT, 0],
          ]),
        ),
        { position: [12 * index - 6, 0, 0], rotation: [0, 180 * (1 - index), 0] },
      ),
    ),
    viewpoint: [0.2, 0.3, 1],
  }),
  () => ({
    objects: [
      createTautTelephone(),
      ...[-1, 1].map((side) =>
        createArrow([
          [8 * side, 10, 0],
          [16 * side, 10, 0],
        ]),
      ),
      createBadge([0, 6, 0], 'check'),
      createLine(createSagPoints([-7, AXIS_HEIGHT, 0], [7, AXIS_HEIGHT, 0], 5), {
        color: palette.gray,
        widthPx: 6,
        dashPx: [16, 12],
      }),
      createBadge([0, -1.2, 0], 'cross'),
    ],
    viewpoint: viewpoints.low,
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      createTautTelephone(),
      placeObject(createChildHead(), { position: [-18.6, AXIS_HEIGHT, 1], rotation: [0, -30, 0] }),
      createLabel([-14, 12, 0], 'Hello!'),
      createSoundWaves([-4, AXIS_HEIGHT, 0], [2, AXIS_HEIGHT, 0]),
      placeObject(createChildHead({ mouth: 'smile', color: skinTones.light }), {
        position: [20.6, AXIS_HEIGHT - 1.1, 4.7],
        rotation: [0, -90, 0],
      }),
      createBadge([13, 12, 0], 'ear'),
    ],
    viewpoint: [0.1, 0.25, 1],
    hasGroundShadow: false,
  }),
];
