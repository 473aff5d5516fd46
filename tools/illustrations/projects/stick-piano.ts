import type { Object3D } from 'three';
import {
  addPoints,
  createArrow,
  createDimension,
  createGroup,
  createHand,
  createLabel,
  createPenLine,
  createSoundWaves,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { BOOK, CRAFT_STICK, createBook, createCraftStick, createPrintedText } from '../parts';
import { createTable } from './shared/table';
import { createWritingPen } from './shared/writing-pen';

interface PianoKey {
  label: string;
  x: number;
  /** Length beyond the table edge, which is at z = 0. */
  overhang: number;
  color: string;
}

// Frequency is proportional to 1 / overhang², so adjacent keys are about a whole tone apart.
const KEYS = [
  { label: '1', x: -2.6, overhang: 8, color: palette.red },
  { label: '2', x: 0, overhang: 7.5, color: palette.orange },
  { label: '3', x: 2.6, overhang: 7, color: palette.teal },
] as const satisfies PianoKey[];
const KEY_TOP = CRAFT_STICK.thickness + 0.02;
// The book and the table are below life size, so that the keys fill the picture.
const BOOK_SCALE = 0.65;
const TABLE_SIZE: Point = [17, 5, 10];
const TABLE_VIEW = { viewpoint: [0.6, 0.75, 1], hasGroundShadow: false } as const;

function createMarkedStick({ x, overhang, color }: PianoKey): Object3D {
  return createGroup(
    placeObject(createCraftStick({ color }), {
      position: [x, 0, overhang - CRAFT_STICK.length / 2],
      rotation: [0, 90, 0],
    }),
    createPenLine([
      [x - 0.5, KEY_TOP, 0],
      [x + 0.5, KEY_TOP, 0],
    ]),
  );
}

function getKeyTip({ x, overhang }: PianoKey): Point {
  return [x, KEY_TOP, overhang];
}

function createKey(key: PianoKey): Object3D {
  return createGroup(
    createMarkedStick(key),
    placeObject(createPrintedText(key.label, 1.2), {
      position: addPoints(getKeyTip(key), [0, 0, -1]),
      rotation: [-90, 0, 0],
    }),
  );
}

function createTapedKeys(): Object3D[] {
  return [
    ...KEYS.map(createKey),
    createTapeStrip(
      [
        [-5.5, 0.04, -1.8],
        [-3.6, 0.04, -1.8],
        [-3.2, 0.26, -1.8],
        [3.2, 0.26, -1.8],
        [3.6, 0.04, -1.8],
        [5.5, 0.04, -1.8],
      ],
      [0, 0, 1.8],
    ),
  ];
}

function createClampBook(): Object3D {
  return placeObject(createBook(), {
    position: [0, 0.28, (-BOOK.width * BOOK_SCALE) / 2],
    scale: BOOK_SCALE,
  });
}

function createPressingHand(): Object3D {
  return createHand([0, BOOK.thickness * BOOK_SCALE + 0.3, -1.8], {
    pose: 'flat',
    wristDirection: [-1, 0, -0.1],
    facing: [0, -1, 0],
  });
}

function createPluckingHand(key: PianoKey): Object3D {
  return createHand(getKeyTip(key), {
    pose: 'point',
    wristDirection: [Math.sign(key.x), 0.55, 0.3],
    scale: 0.9,
  });
}

function createPiano(): Object3D {
  return createGroup(createTable(TABLE_SIZE), ...createTapedKeys(), createClampBook());
}

export const cover: Illustration = () => ({
  objects: [createPiano(), createSoundWaves([4.5, 0, 6.5], [8.5, 0, 8])],
  ...TABLE_VIEW,
});

export const steps: Illustration[] = [
  () => ({
    objects: KEYS.flatMap((key) => [
      createMarkedStick(key),
      createDimension([key.x, KEY_TOP, 0], getKeyTip(key), `${key.overhang} cm`, {
        offset: [-1.1, 0, 0],
      }),
    ]),
    viewpoint: [0.3, 1, 0],
  }),
  () => ({
    objects: [
      ...KEYS.map(createKey),
      createWritingPen([3, 0.3, 6.2], { direction: [1, 0.6, -0.7] }),
    ],
    viewpoint: [0.1, 1.6, 1],
  }),
  () => ({ objects: [createTable(TABLE_SIZE), markNew(...createTapedKeys())], ...TABLE_VIEW }),
  () => ({
    objects: [
      createTable(TABLE_SIZE),
      ...createTapedKeys(),
      markNew(createClampBook()),
      createPressingHand(),
      createArrow([
        [0, 11, -1.8],
        [0, 5.5, -1.8],
      ]),
    ],
    ...TABLE_VIEW,
  }),
  () => ({
    objects: [
      createPiano(),
      createPressingHand(),
      createPluckingHand(KEYS[0]),
      createArrow([
        [-2.6, -0.8, 8.4],
        [-2.6, -5.5, 8.4],
      ]),
      createSoundWaves([-0.6, -1, 9], [3, -2, 12]),
    ],
    ...TABLE_VIEW,
  }),
  () => ({
    objects: [
      createPiano(),
      createPressingHand(),
      createPluckingHand(KEYS[2]),
      ...KEYS.map((key) => createLabel([key.x * 1.4, 0, 10.4], key.label)),
      createArrow([
        [4.5, 0, 14],
        [-4.5, 0, 14],
      ]),
    ],
    viewpoint: [0.1, 1, 1],
    hasGroundShadow: false,
  }),
];
