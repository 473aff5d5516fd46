import type { Object3D } from 'three';
import {
  addPoints,
  closePath,
  convertToPoints,
  createAirPuff,
  createArrow,
  createBadge,
  createCord,
  createCurvedSheet,
  createCutLine,
  createDimension,
  createExtrusion,
  createGroup,
  createHand,
  createKnot,
  createLabel,
  createLoft,
  createRange,
  createRectanglePoints,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { CordStyle, Illustration, Point, Point2 } from '../kit';
import {
  CLOTHESPIN,
  createClothespin,
  createRoundedOutline,
  mirrorObject,
  translateObject,
} from '../parts';
import { createCutStrings } from './shared/cut-strings';

const CANOPY_SIZE = 28;
const STRIPE_WIDTH = 4;
const LINE_LENGTH = 30;
const LINE_STYLE: CordStyle = { color: palette.blue, radius: 0.17 };
const CORNERS = createRectanglePoints(CANOPY_SIZE, CANOPY_SIZE);
const MID_AIR_VIEW = { viewpoint: [0.35, 0.22, 1], hasGroundShadow: false } as const;

/** Maps an [x, z] point of the flat canopy to its position in the scene. */
type CanopyShape = (point: Point2) => Point;

function getFlatPoint([x, z]: Point2): Point {
  return [x, 0, z];
}

function getInflatedPoint([x, z]: Point2): Point {
  const domeRadius = 15;
  const polarAngle = Math.hypot(x, z) / domeRadius;
  const azimuth = Math.atan2(z, x);
  const radius = domeRadius * Math.sin(polarAngle);
  return [
    radius * Math.cos(azimuth),
    domeRadius * (Math.cos(polarAngle) - 1),
    radius * Math.sin(azimuth),
  ];
}

function getDrapedPoint([x, z]: Point2): Point {
  const spread = 0.32 + 0.07 * Math.cos(8 * Math.atan2(z, x));
  return [x * spread, -0.92 * Math.hypot(x, z), z * spread];
}

function createStripedFilm(getPoint: CanopyShape, size = CANOPY_SIZE): Object3D {
  const stripes = createRange(-size / 2, size / 2 - STRIPE_WIDTH, size / STRIPE_WIDTH).map(
    (startX, index) => {
      const rows = createRange(startX, startX + STRIPE_WIDTH, 9).map((x) =>
        createRange(-size / 2, size / 2, 57).map((z) => getPoint([x, z])),
      );
      return createLoft(rows, index % 2 === 0 ? palette.orange : palette.white);
    },
  );
  return createGroup(...stripes);
}

function createFlatBag(): Object3D {
  const size = 36;
  const handle = createExtrusion(
    createRoundedOutline(9, 16, 3, [13.5, -20]),
    0.05,
    palette.orange,
    { holes: [createRoundedOutline(4, 7, 1.9, [13.5, -22])] },
  );
  return createGroup(
    createStripedFilm(getFlatPoint, size),
    translateObject(mirrorObject(handle, 'x'), [0, -0.1, 0]),
  );
}

function createCornerTape(getPoint: CanopyShape, [x, z]: Point2): Object3D {
  const ratios = createRange(0.8, 1, 4);
  const rows = ratios.map((ratioX) =>
    ratios.map((ratioZ) => addPoints(getPoint([x * ratioX, z * ratioZ]), [x / 150, 0.2, z / 150])),
  );
  return createCurvedSheet(rows, { stock: 'card', color: palette.tape });
}

/** Returns where the taut lines meet, above (`direction` 1) or below (-1) the canopy. */
function getKnotPoint(getPoint: CanopyShape, direction: number): Point {
  const [x, y, z] = getPoint([CANOPY_SIZE / 2, CANOPY_SIZE / 2]);
  // The tape and the knot take 4 cm of each line.
  return [0, y + direction * Math.sqrt((LINE_LENGTH - 4) ** 2 - x ** 2 - z ** 2), 0];
}

function createRiggedCanopy(getPoint: CanopyShape, knot: Point): Object3D {
  return createGroup(
    createStripedFilm(getPoint),
    ...CORNERS.flatMap((corner) => [
      createCornerTape(getPoint, corner),
      createCord([getPoint(corner), knot], LINE_STYLE),
    ]),
    createKnot(knot, { ...LINE_STYLE, radius: 0.28 }),
  );
}

function createPayload(knot: Point): Object3D {
  return placeObject(createClothespin({ color: palette.teal }), {
    position: addPoints(knot, [CLOTHESPIN.height / 2, -3.7, 0]),
    rotation: [0, 0, 90],
  });
}

function createParachute(getPoint: CanopyShape): Object3D {
  const knot = getKnotPoint(getPoint, -1);
  return createGroup(createRiggedCanopy(getPoint, knot), createPayload(knot));
}

function createLooseLine([x, z]: Point2): Object3D {
  const path: Point2[] = [
    [x, z],
    [x * 1.3, z * 1.2],
    [x * 1.8, z * 1.1],
    [x * 2, z * 0.7],
    [x * 1.8, z * 0.25],
  ];
  return createCord(convertToPoints(path, 0.1), LINE_STYLE);
}

export const cover: Illustration = () => ({
  objects: [placeObject(createParachute(getInflatedPoint), { rotation: [0, 0, -28] })],
  ...MID_AIR_VIEW,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createFlatBag(),
      createCutLine(closePath(convertToPoints(CORNERS, 0.1))),
      createBadge([14, 0, -14], 'scissors'),
      createDimension([-14, 0, 21.5], [14, 0, 21.5], '28 cm'),
      createDimension([-24, 0, -14], [-24, 0, 14], '28 cm'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [createCutStrings(CORNERS.length, LINE_LENGTH, LINE_STYLE)],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createStripedFilm(getFlatPoint),
      ...CORNERS.map(createLooseLine),
      markNew(...CORNERS.map((corner) => createCornerTape(getFlatPoint, corner))),
    ],
    viewpoint: viewpoints.high,
  }),
  () => {
    const knot = getKnotPoint(getFlatPoint, 1);
    const looseEnds = CORNERS.map(([x, z]) =>
      createCord([knot, addPoints(knot, [x / 16, 2.4, z / 16])], LINE_STYLE),
    );
    return {
      objects: [
        createRiggedCanopy(getFlatPoint, knot),
        ...looseEnds,
        createLabel(addPoints(knot, [1.4, 0, 0]), 'Knot', [170, -20]),
      ],
      viewpoint: [0.35, 0.5, 1],
    };
  },
  () => {
    const knot = getKnotPoint(getDrapedPoint, -1);
    return {
      objects: [
        createRiggedCanopy(getDrapedPoint, knot),
        markNew(createPayload(knot)),
        createArrow([addPoints(knot, [3, -6, 0]), addPoints(knot, [3, -1, 0])]),
      ],
      closeUp: { center: addPoints(knot, [0, -1, 0]), radius: 7 },
      ...MID_AIR_VIEW,
    };
  },
  () => ({
    objects: [
      createParachute(getDrapedPoint),
      createHand([0, -0.3, 0], { wristDirection: [1, 0.3, 0], scale: 1.3 }),
      createArrow([
        [-11, -16, 0],
        [-11, -2, 0],
      ]),
    ],
    ...MID_AIR_VIEW,
  }),
  () => ({
    objects: [
      createParachute(getInflatedPoint),
      ...[-1, 1].map((side) => createAirPuff([side * 14, -28, 0], [side * 12, -17, 0])),
      createArrow([
        [23, -12, 0],
        [23, -32, 0],
      ]),
    ],
    ...MID_AIR_VIEW,
  }),
];
