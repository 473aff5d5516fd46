import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createDrop,
  createGroup,
  createLabel,
  createPenLine,
  createRingPoints,
  createTapePatch,
  createTapeStrip,
  invertObject,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  BOTTLE,
  createBasin,
  createBottle,
  createPebble,
  createPrintedText,
  createRuler,
  createSleeve,
  translateObject,
} from '../parts';

const CUT_HEIGHT = 13;
const ZERO_HEIGHT = 4;
const SCALE_VALUES = [0, 1, 2, 3, 4, 5, 6, 7];
const SCALE_Z = BOTTLE.radius + 0.05;
/** Height of the funnel's cut edge when its shoulder rests on the base. */
const FUNNEL_TOP = 15;
const PEBBLES: { position: Point; color: string }[] = [
  { position: [-1.4, 0.1, 0.9], color: palette.gray },
  { position: [1.3, 0.1, 1], color: palette.cork },
  { position: [0, 0.1, -1.4], color: palette.charcoal },
  { position: [-0.9, 1.15, -0.3], color: palette.brown },
  { position: [1.1, 1.2, 0.1], color: palette.steel },
];
const DROP_POSITIONS: Point[] = [
  [-1.4, 17.4, 0],
  [1.3, 18.6, 0],
  [-0.3, 20.6, 0],
  [-5.4, 19, 0],
  [5.2, 20, 0],
  [-7, 14.4, 0],
  [6.6, 15.6, 0],
];
const GAUGE_VIEWPOINT: Point = [0.15, 0.32, 1];
// A nearly level camera avoids parallax between the water surface and the scale.
const SCALE_VIEWPOINT: Point = [0.1, 0.07, 1];

function createEdgeTape(height: number): Object3D {
  return createSleeve(
    BOTTLE.radius - 0.09,
    BOTTLE.radius + 0.09,
    [height - 0.45, height + 0.3],
    palette.tape,
  );
}

function createBottlePiece(section: 'top' | 'bottom', waterLevel = 0): Object3D {
  return createBottle({ section, cutHeight: CUT_HEIGHT, hasCap: false, waterLevel });
}

function createBase(waterLevel = 0): Object3D {
  return createGroup(createBottlePiece('bottom', waterLevel), createEdgeTape(CUT_HEIGHT));
}

function createPebbles(): Object3D[] {
  return PEBBLES.map(({ position, color }, index) =>
    placeObject(createPebble({ length: 2.6, color }), { position, rotation: [0, 140 * index, 0] }),
  );
}

function createScaleStrip(): Object3D {
  return createTapePatch({
    length: 9,
    width: 2,
    position: [0, 7.7, SCALE_Z],
    rotation: [90, 0, 90],
  });
}

function createScaleMarks(): Object3D[] {
  const z = SCALE_Z + 0.08;
  return SCALE_VALUES.flatMap((value) => [
    createPenLine([
      [-0.95, ZERO_HEIGHT + value, z],
      [-0.05, ZERO_HEIGHT + value, z],
    ]),
    translateObject(createPrintedText(String(value), 0.95), [0.48, ZERO_HEIGHT + value, z]),
  ]);
}

function createMarkedBase(waterLevel = 0): Object3D {
  return createGroup(
    createBase(waterLevel),
    ...createPebbles(),
    createScaleStrip(),
    ...createScaleMarks(),
  );
}

function createFunnel(): Object3D {
  const tabs = [-55, 65].map((angle) =>
    createTapeStrip(
      createRingPoints([0, 13.4, 0], 'y', BOTTLE.radius + 0.14, angle - 12, angle + 12),
      [0, 3, 0],
    ),
  );
  const funnel = createGroup(createBottlePiece('top'), createEdgeTape(0));
  return createGroup(invertObject(funnel, FUNNEL_TOP), ...tabs);
}

function createGaugeInRain(waterLevel: number): Object3D {
  return createGroup(
    createMarkedBase(waterLevel),
    createFunnel(),
    ...DROP_POSITIONS.map((position) => createDrop(position, 0.5)),
  );
}

export const cover: Illustration = () => ({
  objects: [createGaugeInRain(ZERO_HEIGHT + 2)],
  viewpoint: [0.5, 0.32, 1],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createBottle({ hasCap: false }),
      createCutLine(createRingPoints([0, CUT_HEIGHT, 0], 'y', BOTTLE.radius + 0.05, -90, 105)),
      createBadge([BOTTLE.radius + 0.3, CUT_HEIGHT, 0], 'scissors', [120, 0]),
    ],
    viewpoint: GAUGE_VIEWPOINT,
  }),
  () => ({
    objects: [
      createBottlePiece('bottom'),
      markNew(createEdgeTape(CUT_HEIGHT)),
      translateObject(
        createGroup(createBottlePiece('top'), markNew(createEdgeTape(0))),
        [9, 0.45, 0],
      ),
    ],
    viewpoint: GAUGE_VIEWPOINT,
  }),
  () => ({
    objects: [
      createBase(),
      markNew(...createPebbles()),
      createArrow([
        [0, 16, 0],
        [0, 5, 0],
      ]),
    ],
    viewpoint: GAUGE_VIEWPOINT,
  }),
  () => ({
    objects: [createBase(), ...createPebbles(), markNew(createScaleStrip())],
    viewpoint: SCALE_VIEWPOINT,
  }),
  () => ({
    objects: [
      createMarkedBase(),
      placeObject(createRuler({ length: 12, color: palette.white }), {
        position: [-2.7, ZERO_HEIGHT + 6, SCALE_Z],
        rotation: [90, 0, 90],
      }),
      createDimension([1.6, 7, SCALE_Z], [1.6, 8, SCALE_Z], '1 cm', { labelOffsetPx: [220, 0] }),
    ],
    viewpoint: SCALE_VIEWPOINT,
  }),
  () => ({
    objects: [
      createMarkedBase(ZERO_HEIGHT),
      ...[14.6, 16.6].map((y) => createDrop([0, y, 0], 0.5)),
      createArrow([
        [8, ZERO_HEIGHT, 0],
        [3.8, ZERO_HEIGHT, 0],
      ]),
      createLabel([9.4, ZERO_HEIGHT, 0], '0'),
    ],
    viewpoint: SCALE_VIEWPOINT,
  }),
  () => ({
    objects: [
      createMarkedBase(ZERO_HEIGHT),
      markNew(createFunnel()),
      createArrow([
        [0, 20.5, 0],
        [0, 16.8, 0],
      ]),
    ],
    viewpoint: [0.7, 0.32, 1],
  }),
  () => ({
    objects: [
      translateObject(
        createBasin({ length: 24, width: 17, height: 4, waterLevel: 0 }),
        [0, -0.35, 0],
      ),
      createGaugeInRain(ZERO_HEIGHT),
      createBadge([BOTTLE.radius, ZERO_HEIGHT, 0], 'eye', [150, 0]),
    ],
    viewpoint: [0.3, 0.5, 1],
  }),
];
