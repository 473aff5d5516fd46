import type { Object3D } from 'three';
import {
  createArrow,
  createDimension,
  createDrop,
  createGroup,
  createHand,
  createLabel,
  createPenLine,
  createRingPoints,
  createTapeStrip,
  createTube,
  markEffect,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { createEllipsoid, createJar, createPen, JAR, PEN, translateObject } from '../parts';

interface Chime {
  x: number;
  waterLevel: number;
}

const GAP = 5;
const HIGH_NOTE: Chime = { x: -(JAR.radius + GAP / 2), waterLevel: JAR.height * 0.25 };
const LOW_NOTE: Chime = { x: JAR.radius + GAP / 2, waterLevel: JAR.height * 0.72 };
const CHIMES = [HIGH_NOTE, LOW_NOTE];
const VIEWPOINT: Point = [0.12, 0.36, 1];

function createChimeJar({ x }: Chime, waterLevel: number): Object3D {
  return translateObject(createJar({ waterLevel }), [x, 0, 0]);
}

function createEmptyJars(): Object3D[] {
  return CHIMES.map((chime) => createChimeJar(chime, 0));
}

function createLevelMark({ x, waterLevel }: Chime): Object3D {
  const center: Point = [x, waterLevel, 0];
  return createGroup(
    createTapeStrip(createRingPoints(center, 'y', JAR.radius + 0.05, -18, 32), [0, 1.6, 0]),
    createPenLine(createRingPoints(center, 'y', JAR.radius + 0.1, -12, 26)),
  );
}

function createFilledChime(chime: Chime): Object3D {
  return createGroup(createChimeJar(chime, chime.waterLevel), createLevelMark(chime));
}

function createPour({ x }: Chime): Object3D {
  return createGroup(
    createDrop([x - 0.4, 11.6, 0], 0.55),
    createDrop([x + 0.4, 13.6, 0], 0.55),
    createDrop([x - 0.3, 15.6, 0], 0.55),
    createArrow([
      [x + 2.4, 16.6, 0],
      [x + 2.4, 12.6, 0],
    ]),
  );
}

/** Creates a hand with a pen whose blunt end touches the left jar. */
function createStrikingPen(): Object3D {
  const pen = translateObject(createPen({ color: palette.red }), [PEN.length / 2, -PEN.radius, 0]);
  const hand = createHand([PEN.length - 3, 0, 0.3], { wristDirection: [1, -0.75, 0] });
  return placeObject(createGroup(pen, hand), {
    position: [HIGH_NOTE.x + JAR.radius, 8.8, 0],
    rotation: [0, 0, 42],
  });
}

function createMusicNote(position: Point, color: string): Object3D {
  const note = createGroup(
    placeObject(createEllipsoid([0.95, 0.68, 0.45], [0, 0, 0], color), { rotation: [0, 0, 20] }),
    createTube(
      [
        [0.75, 0.2, 0],
        [0.75, 3.2, 0],
      ],
      0.18,
      color,
    ),
    createTube(
      [
        [0.75, 3.2, 0],
        [1.2, 2.6, 0],
        [1.9, 2.1, 0],
        [1.8, 1.3, 0],
      ],
      0.2,
      color,
    ),
  );
  return markEffect(translateObject(note, position));
}

export const cover: Illustration = () => ({
  objects: [
    ...CHIMES.map(createFilledChime),
    createStrikingPen(),
    createMusicNote([-9, 14, 0], palette.orange),
    createMusicNote([-4.5, 15.5, 0], palette.pink),
    createMusicNote([12.5, 6, 0], palette.purple),
  ],
  viewpoint: VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(...createEmptyJars()),
      createDimension([-GAP / 2, 4, 0], [GAP / 2, 4, 0], '5 cm', { labelOffsetPx: [0, -90] }),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      ...createEmptyJars(),
      createStrikingPen(),
      ...[-13.5, 12.5].map((x) => createMusicNote([x, 8, 0], palette.orange)),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      ...createEmptyJars(),
      markNew(...CHIMES.map(createLevelMark)),
      createLabel([HIGH_NOTE.x - 1.2, HIGH_NOTE.waterLevel, JAR.radius], '¼ up', [-215, 0]),
      createLabel([LOW_NOTE.x + 2.2, LOW_NOTE.waterLevel, JAR.radius], '¾ up', [190, 0]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createFilledChime(HIGH_NOTE),
      createChimeJar(LOW_NOTE, 0),
      createLevelMark(LOW_NOTE),
      createPour(HIGH_NOTE),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [...CHIMES.map(createFilledChime), createPour(LOW_NOTE)],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      ...CHIMES.map(createFilledChime),
      createStrikingPen(),
      createMusicNote([-13.5, 11, 0], palette.orange),
      createMusicNote([12.5, 2.5, 0], palette.purple),
      createLabel([HIGH_NOTE.x, -3.4, 0], 'Ding!'),
      createLabel([LOW_NOTE.x, -3.4, 0], 'Dong!'),
    ],
    viewpoint: VIEWPOINT,
  }),
];
