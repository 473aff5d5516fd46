import { MathUtils } from 'three';
import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createDot,
  createGroup,
  createPenLine,
  createRod,
  createRotationArrow,
  createSphere,
  createSurface,
  createTapeStrip,
  invertObject,
  markEffect,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Point, Point2 } from '../kit';
import {
  createBlock,
  createPaperPlate,
  createPencil,
  createPrintedText,
  createRuler,
  PAPER_PLATE,
  PENCIL,
  repeatAroundY,
  translateObject,
} from '../parts';
import { createWritingPen } from './shared/writing-pen';

const DIAL_HEIGHT = PAPER_PLATE.height + 0.1;
const GNOMON_LENGTH = 13;
const VIEWPOINT: Point = [0.1, 0.95, 1];
/** Hours, with the shadow's angle in degrees from +Z toward +X. */
const HOUR_MARKS = [
  { hour: '10', angle: 60 },
  { hour: '11', angle: 33 },
  { hour: '12', angle: 2 },
  { hour: '1', angle: -29 },
  { hour: '2', angle: -56 },
] as const;
const [FIRST_MARK] = HOUR_MARKS;
const LAST_MARK = HOUR_MARKS[4];

function createDial(): Object3D {
  return invertObject(createPaperPlate(), DIAL_HEIGHT);
}

function createGnomon(): Object3D {
  return placeObject(createPencil({ length: GNOMON_LENGTH, color: palette.red }), {
    position: [-PENCIL.radius, GNOMON_LENGTH / 2, 0],
    rotation: [0, 0, -90],
  });
}

/** Creates `count` evenly spaced strips that follow a `profile` of [radius, y] points. */
function createRadialStrips(profile: Point2[], width: number, count: number): Object3D[] {
  const points = profile.map(([x, y]): Point => [x, y, 0]);
  return Array.from({ length: count }, (_, index) =>
    placeObject(createTapeStrip(points, [0, 0, width]), {
      rotation: [0, (360 * index) / count, 0],
    }),
  );
}

function createBraces(): Object3D[] {
  return createRadialStrips(
    [
      [0.45, 5],
      [0.45, 3.5],
      [1.1, DIAL_HEIGHT + 0.08],
      [2.2, DIAL_HEIGHT + 0.08],
    ],
    0.85,
    4,
  );
}

function createAnchors(): Object3D[] {
  return createRadialStrips(
    [
      [9.6, 0.9],
      [11.5, 0.3],
      [12, 0.05],
      [14.5, 0.05],
    ],
    1.8,
    2,
  );
}

function createSundial(): Object3D {
  return createGroup(createDial(), createGnomon(), ...createBraces());
}

function createSun(position: Point): Object3D {
  const ray = createRod([2.3, 0, 0], [3.4, 0, 0], 0.2, palette.orange);
  const sun = createGroup(
    createSphere(
      1.8,
      createSurface(palette.yellow, 'matte', { emissive: palette.orange, emissiveIntensity: 0.3 }),
    ),
    repeatAroundY(ray, 10),
  );
  return markEffect(placeObject(sun, { position, rotation: [46, 0, 0] }));
}

/** Creates the gnomon's shadow at `angle`, and the sun on the opposite side. */
function createSunlight(angle: number): Object3D {
  const shadow = createBlock(
    [0.9, 0.02, PAPER_PLATE.baseRadius],
    [0, DIAL_HEIGHT, PAPER_PLATE.baseRadius / 2],
    createSurface(palette.ink, 'clear', { opacity: 0.2 }),
    0.01,
  );
  const radians = MathUtils.degToRad(angle);
  return createGroup(
    placeObject(markEffect(shadow), { rotation: [0, angle, 0] }),
    createSun([-13 * Math.sin(radians), 10, -13 * Math.cos(radians)]),
  );
}

function createHourMark({ hour, angle }: { hour: string; angle: number }): Object3D {
  const height = DIAL_HEIGHT + 0.04;
  const numeral = placeObject(createPrintedText(hour, 1.9), {
    position: [0, height, 6.8],
    rotation: [-90, -angle, 0],
  });
  return placeObject(
    createGroup(
      createPenLine([
        [0, height, 2.4],
        [0, height, 5.4],
      ]),
      numeral,
    ),
    { rotation: [0, angle, 0] },
  );
}

export const cover: Illustration = () => ({
  objects: [createSundial(), ...HOUR_MARKS.map(createHourMark), createSunlight(FIRST_MARK.angle)],
  viewpoint: VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createDial(),
      translateObject(createRuler(), [0, DIAL_HEIGHT, -2]),
      createDot([0, DIAL_HEIGHT, 0], { radius: 0.35 }),
      createWritingPen([0.2, DIAL_HEIGHT + 0.2, 0]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createDial(),
      markNew(createGnomon()),
      createBadge([-0.6, DIAL_HEIGHT, 0.3], 'scissors', [-170, 70]),
      createArrow([
        [2.5, 11, 0],
        [2.5, 4, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({ objects: [createDial(), createGnomon(), markNew(...createBraces())] }),
  () => ({
    objects: [createSundial(), markNew(...createAnchors()), createSunlight(FIRST_MARK.angle)],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createSundial(),
      ...createAnchors(),
      createSunlight(FIRST_MARK.angle),
      createHourMark(FIRST_MARK),
      createWritingPen([4.2, DIAL_HEIGHT, 2.4]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createSundial(),
      ...createAnchors(),
      ...HOUR_MARKS.map(createHourMark),
      createSunlight(LAST_MARK.angle),
      createRotationArrow([0, 0, 0], 'y', 13.5, {
        startAngle: FIRST_MARK.angle,
        endAngle: LAST_MARK.angle,
      }),
    ],
    viewpoint: VIEWPOINT,
  }),
];
