import type { Object3D } from 'three';
import {
  closePath,
  createAirPuff,
  createArcPoints,
  createArrow,
  createBadge,
  createBandWrap,
  createBentSheet,
  createCutLine,
  createDimension,
  createGroup,
  createLabel,
  createRotationArrow,
  createSoundWaves,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point, Point2 } from '../kit';
import { CRAFT_STICK, createCraftStick, createStraw, STRAW, translateObject } from '../parts';

const SPACER = { length: 3, radius: 0.26 };
/** Distance of each spacer from the middle of the stick. */
const SPACER_OFFSET = CRAFT_STICK.length / 2 - 2;
const REED_HEIGHT = CRAFT_STICK.thickness + 0.03;
const TOP_STICK_HEIGHT = REED_HEIGHT + 2 * SPACER.radius + 0.06;
const HARMONICA_VIEWPOINT: Point = [0.35, 0.55, 1];

/** Creates the wide band. It passes over a spacer at x = -`spacerOffset`, if one is given. */
function createReed(spacerOffset?: number): Object3D {
  const endX = CRAFT_STICK.length / 2 + 0.02;
  const raisedSection: Point2[] =
    spacerOffset === undefined
      ? []
      : [
          ...createArcPoints(SPACER.radius + 0.03, 110, 85, [
            -spacerOffset,
            REED_HEIGHT + SPACER.radius,
          ]),
          [spacerOffset, REED_HEIGHT],
        ];
  const profile: Point2[] = [
    [-endX, -0.03],
    [-endX, REED_HEIGHT],
    ...raisedSection,
    [endX, REED_HEIGHT],
    [endX, -0.03],
  ];
  return createBentSheet(closePath(profile), 0.6, { stock: 'card', color: palette.red });
}

function createSpacer(x: number): Object3D {
  return placeObject(createStraw(SPACER), { position: [x, REED_HEIGHT, 0], rotation: [0, 90, 0] });
}

function createLowerHalf(spacerOffset = SPACER_OFFSET): Object3D {
  return createGroup(
    createCraftStick(),
    createReed(spacerOffset),
    createSpacer(-spacerOffset),
    createSpacer(spacerOffset),
  );
}

function createTopStick(height = TOP_STICK_HEIGHT): Object3D {
  return translateObject(createCraftStick(), [0, height, 0]);
}

function createEndBands(): Object3D[] {
  const height = TOP_STICK_HEIGHT + CRAFT_STICK.thickness;
  return [-4.8, 4.8].map((x) =>
    createBandWrap(height, CRAFT_STICK.width, {
      color: palette.blue,
      position: [x, height / 2, 0],
    }),
  );
}

function createHarmonica(spacerOffset = SPACER_OFFSET): Object3D {
  return createGroup(createLowerHalf(spacerOffset), createTopStick(), ...createEndBands());
}

function createSpacerDimension(side: number): Object3D {
  return createDimension(
    [side * SPACER_OFFSET, 0, 2.1],
    [(side * CRAFT_STICK.length) / 2, 0, 2.1],
    '2 cm',
    { labelOffsetPx: [0, 80] },
  );
}

function createHarmonicaSound(): Object3D {
  return createSoundWaves([0, 1, -1.2], [0, 2, -4.4]);
}

export const cover: Illustration = () => ({
  objects: [
    placeObject(createGroup(createHarmonica(), createHarmonicaSound()), { rotation: [0, 0, 28] }),
  ],
  viewpoint: [0.4, 0.5, 1],
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createCraftStick(),
      markNew(createReed()),
      createArrow(
        [
          [-5, 1.6, 0],
          [5, 1.6, 0],
        ],
        { isDoubleEnded: true },
      ),
    ],
    viewpoint: [0.5, 0.9, 1],
  }),
  () => ({
    objects: [
      translateObject(createStraw(), [STRAW.length / 2, 0, 0]),
      ...[SPACER.length, 2 * SPACER.length].flatMap((x) => [
        createCutLine([
          [x, 0.8, -1.2],
          [x, 0.8, 1.4],
        ]),
        createBadge([x, 0.8, -2.4], 'scissors'),
        createDimension([x - SPACER.length, 0, 2], [x, 0, 2], '3 cm', { labelOffsetPx: [0, 80] }),
      ]),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createCraftStick(),
      createReed(SPACER_OFFSET),
      markNew(createSpacer(-SPACER_OFFSET)),
      createSpacerDimension(-1),
      createLabel([-SPACER_OFFSET, 0.9, -1.3], 'Under', [60, -120]),
    ],
    viewpoint: HARMONICA_VIEWPOINT,
  }),
  () => ({
    objects: [
      createCraftStick(),
      createReed(SPACER_OFFSET),
      createSpacer(-SPACER_OFFSET),
      markNew(createSpacer(SPACER_OFFSET)),
      createSpacerDimension(1),
      createLabel([SPACER_OFFSET, 0.9, -1.3], 'On top', [0, -120]),
    ],
    viewpoint: HARMONICA_VIEWPOINT,
  }),
  () => ({
    objects: [
      createLowerHalf(),
      markNew(createTopStick(3.6)),
      ...[-2, 2].map((x) =>
        createArrow([
          [x, 3, 0],
          [x, 1.1, 0],
        ]),
      ),
    ],
    viewpoint: HARMONICA_VIEWPOINT,
  }),
  () => ({
    objects: [
      createLowerHalf(),
      createTopStick(),
      markNew(...createEndBands()),
      createRotationArrow([5.8, 0.5, 0], 'x', 1.5, { startAngle: -100, endAngle: 140 }),
    ],
    viewpoint: [0.6, 0.4, 1],
  }),
  () => ({
    objects: [
      createHarmonica(),
      createAirPuff([0, 0.5, 5.6], [0, 0.5, 1.6]),
      createHarmonicaSound(),
    ],
    viewpoint: [0.7, 0.55, 1],
  }),
  () => ({
    objects: [
      createHarmonica(2),
      createHarmonicaSound(),
      ...[-1, 1].map((side) =>
        createArrow([
          [side * 4.4, 0, 2.4],
          [side * 1.8, 0, 2.4],
        ]),
      ),
    ],
    viewpoint: HARMONICA_VIEWPOINT,
  }),
];
