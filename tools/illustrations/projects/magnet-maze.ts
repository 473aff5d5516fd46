import type { Object3D } from 'three';
import {
  addPoints,
  createArrow,
  createCurvedArrow,
  createDot,
  createExtrusion,
  createGroup,
  createHand,
  createLabel,
  createLine,
  createPenLine,
  createRingPoints,
  makeTranslucent,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createBlock,
  createMagnet,
  createPaperClip,
  createPaperPlate,
  createPrintedText,
  createStarOutline,
  MAGNET,
  translateObject,
} from '../parts';
import { createWritingPen } from './shared/writing-pen';

const SURFACE_CENTER: Point = [0, 0.16, 0];
const RING_RADII = { outer: 7.9, middle: 5, inner: 2.3 };
const START: Point = [0, 0.12, 6.45];
const PLATE_VIEWPOINT: Point = [0, 1.4, 1];

function createWall(points: readonly Point[], color: string): Object3D {
  return createLine(points, { color, widthPx: 9 });
}

function createOuterRing(color: string = palette.ink): Object3D {
  return createWall(createRingPoints(SURFACE_CENTER, 'y', RING_RADII.outer), color);
}

function createInnerRings(color: string = palette.ink): Object3D {
  return createGroup(
    createWall(createRingPoints(SURFACE_CENTER, 'y', RING_RADII.middle, -162, 162), color),
    createWall(createRingPoints(SURFACE_CENTER, 'y', RING_RADII.inner, 38, 322), color),
  );
}

function createBarriers(color: string = palette.ink): Object3D {
  const spans = [
    [RING_RADII.middle, RING_RADII.outer],
    [-RING_RADII.middle, -RING_RADII.inner],
  ];
  return createGroup(
    ...spans.map((span) =>
      createWall(
        span.map((x) => addPoints(SURFACE_CENTER, [x, 0, 0])),
        color,
      ),
    ),
  );
}

function createEndpoints(): Object3D[] {
  return [
    createDot(START, { radius: 0.7, color: palette.green }),
    createExtrusion(createStarOutline(1.5), 0.16, palette.orange),
  ];
}

function createMazeDrawing(): Object3D {
  return createGroup(createOuterRing(), createInnerRings(), createBarriers(), ...createEndpoints());
}

/** Creates the clip along X, with its tape flag at -X. */
function createRunner(): Object3D {
  return createGroup(
    createPaperClip({ color: palette.gray }),
    createBlock([1.7, 0.2, 1.7], [-1.5, 0, 0], palette.tape, 0.05),
    ...[-1.85, -1.15].map((x) => createDot([x, 0.2, -0.25], { radius: 0.15 })),
    createPenLine(createRingPoints([-1.5, 0.22, 0], 'y', 0.5, -55, 55)),
  );
}

/** Puts `object` in the outer lane, `angle` degrees about Y from the start. */
function placeInLane(object: Object3D, angle: number): Object3D {
  return placeObject(translateObject(object, addPoints(START, [0, 0.05, 0])), {
    rotation: [0, angle, 0],
  });
}

function createLabeledMagnet(): Object3D {
  const letters = ['S', 'N'].map((letter, index) =>
    placeObject(createPrintedText(letter, 1.7, palette.white), {
      position: [4 * index - 2, MAGNET.height + 0.02, 0],
      rotation: [-90, -90, 0],
    }),
  );
  return createGroup(createMagnet(), ...letters);
}

/** Creates an upright magnet whose upper pole is at `pole`, and the hand that holds it. */
function createHeldMagnet(pole: Point): Object3D {
  const magnet = placeObject(createLabeledMagnet(), {
    position: [0, -MAGNET.length / 2, -MAGNET.height / 2],
    rotation: [90, 0, 90],
  });
  return translateObject(
    createGroup(markNew(magnet), createHand([1.1, -5.6, 0.2], { wristDirection: [1, -0.5, 0.2] })),
    pole,
  );
}

function createSolutionArrow(): Object3D {
  return createArrow([
    ...createRingPoints(SURFACE_CENTER, 'y', 6.45, -65, -170),
    ...createRingPoints(SURFACE_CENTER, 'y', 3.65, 160, 20),
    [0.1, 0.16, 2.9],
    [0, 0.16, 1.1],
  ]);
}

export const cover: Illustration = () => ({
  objects: [
    createPaperPlate(),
    createMazeDrawing(),
    placeInLane(createRunner(), -35),
    placeObject(createLabeledMagnet(), { position: [11.8, 0, 7.8], rotation: [0, 50, 0] }),
  ],
  viewpoint: [0, 1.1, 1],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createPaperPlate(),
      createOuterRing(palette.action),
      createWritingPen([RING_RADII.outer, 0.2, 0]),
    ],
    viewpoint: PLATE_VIEWPOINT,
  }),
  () => ({
    objects: [
      createPaperPlate(),
      createOuterRing(),
      createInnerRings(palette.action),
      createArrow(
        [
          [0, 0.2, -7],
          [0, 0.2, -3.2],
        ],
        { color: palette.orange },
      ),
      createArrow(
        [
          [0, 0.2, 4.2],
          [0, 0.2, 0.2],
        ],
        { color: palette.orange },
      ),
    ],
    viewpoint: PLATE_VIEWPOINT,
  }),
  () => ({
    objects: [
      createPaperPlate(),
      createOuterRing(),
      createInnerRings(),
      createBarriers(palette.action),
      markNew(...createEndpoints()),
      createLabel(addPoints(START, [0, 0, 3]), 'Start'),
    ],
    viewpoint: PLATE_VIEWPOINT,
  }),
  () => ({
    objects: [
      markNew(createRunner()),
      createCurvedArrow([-3.6, 0, -0.6], [-1.5, 0.4, -1.1], [0, 0.7, -0.5]),
    ],
    viewpoint: PLATE_VIEWPOINT,
  }),
  () => ({
    objects: [
      createPaperPlate(),
      createMazeDrawing(),
      markNew(placeInLane(createRunner(), 0)),
      createHeldMagnet(addPoints(START, [0, -4, 0])),
      createArrow([
        [-3, -9.5, 6.5],
        [-3, -4, 6.5],
      ]),
    ],
    viewpoint: [0, 0.6, 1],
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      makeTranslucent(createPaperPlate(), 0.45),
      createMazeDrawing(),
      markNew(placeInLane(createRunner(), -35)),
      createHeldMagnet([-3.7, -0.1, 5.3]),
      createSolutionArrow(),
    ],
    viewpoint: [0, 0.9, 1],
    hasGroundShadow: false,
  }),
];
