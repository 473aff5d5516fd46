import type { Object3D } from 'three';
import {
  createArrow,
  createCurvedArrow,
  createDimension,
  createGroup,
  createLabel,
  createTapeBridge,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { COIN, createCoin, createPen, createRuler, PEN, RULER, translateObject } from '../parts';

const PIVOT_HEIGHT = 2 * PEN.radius;
/** The tilt at which one end of the ruler touches the table. */
const MAX_TILT = 3.8;
const LOAD_X = -5;
const LIFTING_X = 11.5;
const VIEWPOINT: Point = [0, 0.5, 1];

function createPivot(): Object3D {
  return createGroup(
    placeObject(createPen(), { rotation: [0, -90, 0] }),
    createTapeBridge(PEN.radius, { position: [0, 0, 4.4], length: 5 }),
    // The far strip also covers the pen's clip.
    createTapeBridge(PEN.radius + 0.22, { position: [0, 0, -4.4], length: 5 }),
  );
}

function createLoad(): Object3D {
  const height = 2 * COIN.thickness + 0.06;
  const edgeX = COIN.radius + 0.04;
  return createGroup(
    createCoin({ color: palette.copper }),
    translateObject(createCoin({ color: palette.copper }), [0, COIN.thickness + 0.02, 0]),
    createTapeStrip(
      [
        [-edgeX, 0, 0],
        [-edgeX, height, 0],
        [edgeX, height, 0],
        [edgeX, 0, 0],
      ],
      [0, 0, 0.8],
    ),
  );
}

function createPlacedLoad(): Object3D {
  return translateObject(createLoad(), [LOAD_X, RULER.thickness, 0]);
}

function createPlacedCoin(x: number): Object3D {
  return translateObject(createCoin({ color: palette.copper }), [x, RULER.thickness, 0]);
}

/** Creates the ruler on its pivot. A positive `tilt` lowers the left end. */
function createBeam(tilt: number, ...contents: Object3D[]): Object3D {
  return placeObject(createGroup(createRuler({ color: palette.green }), ...contents), {
    position: [0, PIVOT_HEIGHT, 0],
    rotation: [0, 0, tilt],
  });
}

export const cover: Illustration = () => ({
  objects: [createPivot(), createBeam(-MAX_TILT, createPlacedLoad(), createPlacedCoin(LIFTING_X))],
  viewpoint: [0.7, 0.8, 1],
});

export const steps: Illustration[] = [
  () => ({ objects: [markNew(createPivot())] }),
  () => ({
    objects: [
      createPivot(),
      markNew(createBeam(0)),
      ...[-15, 15].map((x) => createDimension([0, 6, 0], [x, 6, 0], '15 cm')),
      createArrow(
        [
          [6, 0, 5],
          [13, 0, 5],
        ],
        { isDoubleEnded: true },
      ),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      markNew(createLoad(), translateObject(createCoin({ color: palette.copper }), [4, 0, 0])),
      createLabel([0, 1.7, 0], '2 coins'),
      createLabel([4, 1.7, 0], '1 coin'),
    ],
  }),
  () => ({
    objects: [
      createPivot(),
      createBeam(MAX_TILT, markNew(createPlacedLoad())),
      createDimension([LOAD_X, 5.5, 0], [0, 5.5, 0], '5 cm', { labelOffsetPx: [0, -80] }),
      createArrow([
        [-13, 6, 0],
        [-13, 2, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createPivot(),
      createBeam(MAX_TILT, createPlacedLoad(), markNew(createPlacedCoin(-LOAD_X))),
      createDimension([0, 5.5, 0], [-LOAD_X, 5.5, 0], '5 cm', { labelOffsetPx: [0, -80] }),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createPivot(),
      createBeam(-MAX_TILT, createPlacedLoad(), markNew(createPlacedCoin(LIFTING_X))),
      createCurvedArrow([-LOAD_X, 2.4, 0], [LIFTING_X, 2, 0], [0, 2, 0]),
      createArrow([
        [-13, 3.6, 0],
        [-13, 7.6, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
];
