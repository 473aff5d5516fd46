import type { Object3D } from 'three';
import {
  createArcPoints,
  createArrow,
  createBadge,
  createBentSheet,
  createDimension,
  createGroup,
  createHand,
  createRectanglePoints,
  createRingPoints,
  createRotationArrow,
  createSheet,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { createStraw, STRAW, translateObject } from '../parts';

const STRIP_WIDTH = 2.5;
const OVERLAP = 1;
const FRONT_HOOP = { stripLength: 13, x: (STRAW.length - STRIP_WIDTH) / 2, color: palette.red };
const REAR_HOOP = { stripLength: 25, x: -FRONT_HOOP.x, color: palette.blue };
const VIEWPOINT: Point = [1, 0.7, 0.95];

interface Hoop {
  stripLength: number;
  x: number;
  color: string;
}

function getHoopRadius({ stripLength }: Hoop): number {
  return (stripLength - OVERLAP) / (2 * Math.PI);
}

/** Creates a hoop that stands on the ground, with its axis along X and its taped seam on top. */
function createHoop(hoop: Hoop): Object3D {
  const radius = getHoopRadius(hoop);
  const band = createBentSheet(createArcPoints(radius, 90, 450, [0, radius]), STRIP_WIDTH, {
    stock: 'card',
    color: hoop.color,
  });
  const seam = createTapeStrip(
    createRingPoints([0, radius, 0], 'z', radius + 0.06, 90 - 70 / radius, 90 + 70 / radius),
    [0, 0, 1.9],
  );
  return placeObject(createGroup(band, seam), { position: [hoop.x, 0, 0], rotation: [0, 90, 0] });
}

function createCurlArrow(hoop: Hoop): Object3D {
  const radius = getHoopRadius(hoop);
  return createRotationArrow([hoop.x + 1.4, radius, 0], 'x', radius + 1, {
    startAngle: -130,
    endAngle: -10,
  });
}

function createStrip({ stripLength, color }: Hoop, z: number): Object3D {
  return createSheet(createRectanglePoints(stripLength, STRIP_WIDTH, [stripLength / 2, z]), {
    stock: 'card',
    color,
  });
}

function createFuselage(): Object3D {
  return translateObject(createStraw(), [0, 0.04, 0]);
}

function createJoint(hoop: Hoop): Object3D {
  const radius = getHoopRadius(hoop);
  const center: Point = [hoop.x, radius, 0];
  return createTapeStrip(
    [
      ...createRingPoints(center, 'x', radius - 0.06, 180 - 90 / radius, 180 - 28 / radius),
      ...createRingPoints([hoop.x, STRAW.radius + 0.04, 0], 'x', STRAW.radius + 0.06, 80, -80),
      ...createRingPoints(center, 'x', radius - 0.06, 180 + 28 / radius, 180 + 90 / radius),
    ],
    [1.8, 0, 0],
  );
}

function createGlider(): Object3D {
  return createGroup(
    createFuselage(),
    ...[FRONT_HOOP, REAR_HOOP].flatMap((hoop) => [createHoop(hoop), createJoint(hoop)]),
  );
}

export const cover: Illustration = () => ({
  objects: [placeObject(createGlider(), { rotation: [0, 0, 28] })],
  viewpoint: [0.9, 0.55, 1],
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(createStrip(FRONT_HOOP, 0), createStrip(REAR_HOOP, 5)),
      createDimension([0, 0, -3.4], [13, 0, -3.4], '13 cm'),
      createDimension([0, 0, 8.4], [25, 0, 8.4], '25 cm'),
      createDimension([14, 0, -1.25], [14, 0, 1.25], '2.5 cm', { labelOffsetPx: [150, 0] }),
      createBadge([24, 0, 0], 'scissors'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [markNew(createHoop(FRONT_HOOP)), createCurlArrow(FRONT_HOOP)],
    viewpoint: VIEWPOINT,
    closeUp: { center: [FRONT_HOOP.x, 2, 0], radius: 4.6 },
  }),
  () => ({
    objects: [
      createHoop({ ...FRONT_HOOP, x: 3 }),
      markNew(createHoop(REAR_HOOP)),
      createCurlArrow(REAR_HOOP),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createHoop(FRONT_HOOP),
      markNew(createFuselage(), createJoint(FRONT_HOOP)),
      createArrow([
        [-3, 0.3, 2],
        [4, 0.3, 2],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createFuselage(),
      createHoop(FRONT_HOOP),
      createJoint(FRONT_HOOP),
      markNew(createHoop(REAR_HOOP), createJoint(REAR_HOOP)),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createGlider(),
      createHand([0, STRAW.radius, 0], { wristDirection: [0.1, -1, 0.2], scale: 0.8 }),
      createArrow([
        [12, 2, 0],
        [19, 3, 0],
      ]),
    ],
    viewpoint: [0.5, 0.3, 1],
    hasGroundShadow: false,
  }),
];
