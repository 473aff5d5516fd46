import type { Object3D } from 'three';
import {
  addPoints,
  convertToVector,
  createArrow,
  createCurvedArrow,
  createDimension,
  createDot,
  createGroup,
  createHand,
  createLabel,
  createRectanglePoints,
  createRectangularSheet,
  createRingPoints,
  createRotationArrow,
  createTapePatch,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Placement, Point } from '../kit';
import {
  BATTERY_HOLDER,
  CORK,
  createBatteryHolder,
  createCork,
  createMotor,
  createPen,
  createSleeve,
  layAlongX,
  mirrorObject,
  MOTOR,
  translateObject,
} from '../parts';
import { createCellInsertion, createTerminalLead } from './shared/battery-wiring';
import {
  BOT_TOP,
  createBotFace,
  createLegs,
  createScribbles,
  createUpturnedCup,
  LEGS,
  RIM_HEIGHT,
} from './shared/scribble-bot-body';

const MOTOR_X = 2.3;
const TAPE_X = 1.95;
const CORK_X = 2.8;
const CORK_OFFSET = CORK.length / 2 - 1.5;
const HOLDER_PLACEMENT: Placement = { position: [-1.5, BOT_TOP, 0], rotation: [0, -90, 0] };
const BOT_VIEWPOINT: Point = [-0.3, 0.36, 1];
const TOP_CLOSE_UP = { center: [0.8, BOT_TOP - 0.4, 0], radius: 6.2 } as const;

/** Creates the cork across the motor's shaft at `x`. Its long end points up at an `angle` of 0. */
function createWeight(x: number, angle: number): Object3D {
  const uprightCork = placeObject(createCork(), {
    position: [CORK.radius, CORK_OFFSET, 0],
    rotation: [0, 0, 90],
  });
  return placeObject(uprightCork, { position: [x, MOTOR.radius, 0], rotation: [angle, 0, 0] });
}

function createMountedMotor(): Object3D {
  const tapePoints: Point[] = [
    [TAPE_X, BOT_TOP - 1.4, -2.4],
    [TAPE_X, BOT_TOP + 0.06, -2.2],
    [TAPE_X, BOT_TOP + 0.06, -1.2],
    ...createRingPoints([TAPE_X, BOT_TOP + MOTOR.radius, 0], 'x', MOTOR.radius + 0.06, -80, 80),
    [TAPE_X, BOT_TOP + 0.06, 1.2],
    [TAPE_X, BOT_TOP + 0.06, 2.2],
    [TAPE_X, BOT_TOP - 1.4, 2.4],
  ];
  return createGroup(
    translateObject(createGroup(createMotor(), createWeight(CORK_X, -20)), [MOTOR_X, BOT_TOP, 0]),
    createTapeStrip(tapePoints, [1, 0, 0]),
  );
}

/** Creates the holder at `placement`, with its leads twisted onto the tabs of the mounted motor. */
function createWiredHolder(hasCells: boolean, placement = HOLDER_PLACEMENT): Object3D {
  const holder = placeObject(createBatteryHolder({ hasCells }), placement);
  const leads = [
    {
      terminal: BATTERY_HOLDER.positiveTerminal,
      tab: MOTOR.negativeTerminal,
      color: palette.red,
      rise: 1.8,
    },
    {
      terminal: BATTERY_HOLDER.negativeTerminal,
      tab: MOTOR.positiveTerminal,
      color: palette.ink,
      rise: 0.7,
    },
  ].map(({ terminal, tab, color, rise }) => {
    const start = holder.localToWorld(convertToVector(terminal)).toArray();
    const end = addPoints(tab, [MOTOR_X, BOT_TOP, 0]);
    return createTerminalLead(
      [start, addPoints(start, [0.3, 0.5, 1.4]), addPoints(end, [-0.5, rise, 2.6])],
      end,
      color,
    );
  });
  return createGroup(holder, ...leads);
}

function createHolderTape(): Object3D {
  const strip = createTapeStrip(
    [
      [-3.2, BOT_TOP + 1.1, 1.7],
      [-3.2, BOT_TOP, 1.7],
      [-2.5, BOT_TOP - 1.6, 1.7],
    ],
    [0, 0, 1.1],
  );
  return mirrorObject(strip, 'z');
}

function createBody(hasCaps: boolean): Object3D {
  return createGroup(createUpturnedCup(), createBotFace(), ...createLegs(hasCaps));
}

function createBot(hasCells: boolean): Object3D {
  return createGroup(
    createBody(false),
    createMountedMotor(),
    createWiredHolder(hasCells),
    createHolderTape(),
  );
}

/** Creates four taped sheets. They are below real size, so that the bot fills the picture. */
function createMat(): Object3D {
  const sheets = createRectanglePoints(12, 10.5).flatMap(([x, z]) => [
    translateObject(createRectangularSheet(12, 10.5), [x, 0, z]),
    createTapePatch({
      position: [1.9 * x, 0.05, 1.9 * z],
      rotation: [0, 45 * Math.sign(x * z), 0],
      width: 1.4,
    }),
  ]);
  return createGroup(...sheets);
}

export const cover: Illustration = () => ({
  objects: [createRectangularSheet(23, 21), ...createScribbles(), createBot(true)],
  viewpoint: BOT_VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createUpturnedCup(),
      markNew(...createLegs(true)),
      createDimension([-7, 0, 0], [-7, RIM_HEIGHT, 0], '5 cm', { labelOffsetPx: [-110, 0] }),
    ],
    viewpoint: [-0.35, 0.45, 1],
  }),
  () => ({
    objects: [
      createUpturnedCup(),
      ...createLegs(true),
      markNew(createBotFace()),
      placeObject(createPen(), { position: [-9.6, 9.6, 6], rotation: [0, 15, -15] }),
    ],
    viewpoint: BOT_VIEWPOINT,
  }),
  () => ({
    objects: [
      markNew(createMotor(), createWeight(6.4, 0)),
      createDot([6.4 - CORK.radius, 1, 0], { normal: [-1, 0, 0], radius: 0.14 }),
      createArrow([
        [2.7, 1, 0],
        [4.9, 1, 0],
      ]),
      createDimension([8.2, -0.5, 0], [8.2, 1, 0], '1.5 cm', { labelOffsetPx: [130, 0] }),
    ],
    viewpoint: [-0.6, 0.35, 1],
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      createMotor(),
      createWeight(CORK_X, -90),
      markNew(translateObject(createBatteryHolder({ hasCells: false }), [-9, 0, 0])),
      createTerminalLead(
        [
          [-5.9, 0.6, 0.75],
          [-4, 0.7, 1.8],
        ],
        MOTOR.positiveTerminal,
        palette.red,
      ),
      createTerminalLead(
        [
          [-5.9, 0.6, -0.75],
          [-4, 0.7, -1.8],
        ],
        MOTOR.negativeTerminal,
        palette.ink,
      ),
      createLabel([-1.7, 1.2, 0.8], 'Twist', [30, 170]),
    ],
    viewpoint: [-0.6, 1.1, 1],
  }),
  () => ({
    objects: [
      createBody(true),
      markNew(createMountedMotor()),
      createWiredHolder(false, { ...HOLDER_PLACEMENT, position: [-6, BOT_TOP + 1, 0] }),
      createHand([-7.6, BOT_TOP + 1.6, 0], { wristDirection: [-1, -0.3, 0] }),
      createDimension([2.6, BOT_TOP + 2.8, 0], [3.6, BOT_TOP + 2.8, 0], '1 cm', {
        labelOffsetPx: [-40, -110],
      }),
    ],
    viewpoint: [-0.1, 0.45, 1],
    closeUp: { center: [-1.6, BOT_TOP, 0], radius: 7.2 },
  }),
  () => ({
    objects: [
      createBody(true),
      createMountedMotor(),
      markNew(createWiredHolder(false), createHolderTape()),
      createArrow([
        [-1.5, BOT_TOP + 5.6, 0],
        [-1.5, BOT_TOP + 3.2, 0],
      ]),
    ],
    viewpoint: [-0.45, 0.55, 1],
    closeUp: TOP_CLOSE_UP,
  }),
  () => ({
    objects: [
      markNew(createMat()),
      createBot(false),
      ...LEGS.map(({ color }, index) =>
        translateObject(layAlongX(createSleeve(0.55, 0.76, [0, 3], color), 3, 0.8), [
          9,
          0,
          1 + 2.6 * index,
        ]),
      ),
      createCurvedArrow([3.4, 0.5, 6], [7, 0.5, 7.6], [0, 0, 1]),
    ],
    viewpoint: BOT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createMat(),
      createBot(false),
      placeObject(createCellInsertion(), HOLDER_PLACEMENT),
      createHand([-5, 3.6, 0], { wristDirection: [-1, 0.2, 0] }),
    ],
    viewpoint: [-0.45, 0.4, 1],
  }),
  () => ({
    objects: [
      createMat(),
      ...createScribbles(),
      createBot(true),
      createRotationArrow([7.6, BOT_TOP + 1, 0], 'x', 3.4, { startAngle: -30, endAngle: 190 }),
    ],
    viewpoint: [-0.45, 0.36, 1],
  }),
];
