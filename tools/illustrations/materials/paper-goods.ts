import type { Object3D } from 'three';
import {
  computeNoise,
  createArcPoints,
  createExtrusion,
  createFlap,
  createGroup,
  createOpenBox,
  createRange,
  createRectanglePoints,
  createRectangularSheet,
  createSheet,
  createSurface,
  palette,
  placeObject,
} from '../kit';
import type { IllustrationRecord, Point2 } from '../kit';
import {
  createCardboardTube,
  createCoffeeFilter,
  createDrinkCarton,
  createEggCarton,
  createEllipsoid,
  createPaperBag,
  createPaperCup,
  createPaperPlate,
  createParametricMesh,
  createPrintedText,
  createRoundedOutline,
  createSleeve,
  lightenColor,
  mirrorObject,
  repeatAroundY,
  translateObject,
} from '../parts';
import {
  ASSORTED_COLORS,
  createHighAngleScene,
  createLowAngleScene,
  createStandardScene,
  tiltObject,
} from './shared/arrangements';

function createCardboardBox(): Object3D {
  const stock = 'cardboard';
  const flaps = createGroup(
    mirrorObject(
      createFlap(
        [
          [7, -5],
          [7, 5],
          [11, 5],
          [11, -5],
        ],
        35,
        { stock },
      ),
      'x',
    ),
    createFlap(
      [
        [-7, 5],
        [7, 5],
        [7, 8.5],
        [-7, 8.5],
      ],
      -15,
      { stock },
    ),
    createFlap(
      [
        [-7, -5],
        [7, -5],
        [7, -9],
        [-7, -9],
      ],
      55,
      { stock },
    ),
  );
  return createGroup(createOpenBox([14, 10, 10]), translateObject(flaps, [0, 9.6, 0]));
}

function createNewspaper(): Object3D {
  const createInk = (width: number, depth: number, center: Point2, color: string): Object3D =>
    createExtrusion(createRectanglePoints(width, depth, center), 1.02, color);
  const pages = [8, 4, 0].map((angle, index) =>
    placeObject(createRectangularSheet(15, 16, { color: '#E9E7E4', thickness: 0.3 }), {
      position: [0, index * 0.34, 0],
      rotation: [0, angle, 0],
    }),
  );
  return createGroup(
    ...pages,
    placeObject(createPrintedText('NEWS', 4.4), {
      position: [0, 1.05, -5.2],
      rotation: [-90, 0, 0],
    }),
    createInk(12.6, 0.3, [0, -2.6], palette.ink),
    createInk(5.8, 4.8, [-3.4, 0.9], palette.sky),
    createExtrusion(
      [
        [-6.3, 3.3],
        [-4.4, 0],
        [-3, 2],
        [-2.1, 1.1],
        [-0.5, 3.3],
      ],
      1.05,
      palette.teal,
    ),
    ...createRange(-1.2, 6.4, 6).map((z) => createInk(5.8, 0.55, [3.4, z], palette.gray)),
    ...[4.88, 6.4].map((z) => createInk(5.8, 0.55, [-3.4, z], palette.gray)),
  );
}

function createPaperTowel(): Object3D {
  const dots = [2.5, 5.5, 8.5].flatMap((x) =>
    createRange(3, 17, 5).map((y) => createEllipsoid([0.6, 0.6, 0.05], [x, y, 5.55], palette.sky)),
  );
  const column = createGroup(
    ...createRange(3, 17, 5).map((y) =>
      createEllipsoid([0.6, 0.6, 0.08], [-0.3, y, 5.48], palette.sky),
    ),
  );
  return createGroup(
    createSleeve(2, 5.5, [0, 20], palette.white),
    createSleeve(1.6, 2, [0, 20.1], palette.cardboardDark),
    placeObject(createRectangularSheet(10.5, 20, { color: palette.white }), {
      position: [5.25, 10, 5.5],
      rotation: [90, 0, 0],
    }),
    repeatAroundY(column, 11),
    ...dots,
  );
}

function createPlayingCard(): Object3D {
  const outline = createRoundedOutline(6.3, 8.8, 0.6);
  const heart: Point2[] = [
    [0, 2],
    ...createArcPoints(1, 140, 355, [-0.98, -0.6]),
    ...createArcPoints(1, 200, 400, [0.98, -0.6]),
  ];
  const rank = placeObject(createPrintedText('A', 1.9, palette.cutLine), {
    position: [-2.1, 0.14, -3.1],
    rotation: [-90, 0, 0],
  });
  const createCard = (): Object3D => createSheet(outline, { stock: 'card', color: palette.white });
  return createGroup(
    placeObject(
      createGroup(
        createCard(),
        createExtrusion(createRoundedOutline(5.4, 7.9, 0.3), 0.1, palette.blue),
      ),
      { position: [-2.4, 0, 0], rotation: [0, 32, 0] },
    ),
    placeObject(
      createGroup(
        createCard(),
        createExtrusion(heart, 0.1, palette.cutLine),
        repeatAroundY(rank, 2),
      ),
      { position: [0, 0.25, 0], rotation: [0, 5, 0] },
    ),
  );
}

function createLinedPaper(): Object3D {
  const sheet = createGroup(
    createSheet(
      [
        [-10.5, -14],
        [5, -14],
        [10.5, -8.5],
        [10.5, 14],
        [-10.5, 14],
      ],
      { color: palette.white },
    ),
    createSheet(
      [
        [5, -14],
        [10.5, -8.5],
        [5, -8.5],
      ],
      { color: palette.foil, thickness: 0.2 },
    ),
    ...createRange(-5.5, 10, 5).map((z) =>
      createExtrusion(createRectanglePoints(16, 0.4, [0, z]), 0.08, palette.sky),
    ),
  );
  return createGroup(
    placeObject(createRectangularSheet(21, 28), { rotation: [0, 12, 0] }),
    translateObject(sheet, [0, 0.5, 0]),
  );
}

function createTissueSheet(color: string, layerIndex: number): Object3D {
  const sheet = createParametricMesh(
    (across, along) => [
      14 * across - 7 + 0.5 * computeNoise(along, across),
      1.1 * computeNoise(across + layerIndex, along),
      14 * along - 7 + 0.5 * computeNoise(across, along + 1),
    ],
    createSurface(color, 'rough', { flatShading: true }),
    [8, 8],
  );
  return placeObject(sheet, {
    position: [0, layerIndex * 1.1, 0],
    rotation: [0, 50 - layerIndex * 25, 0],
  });
}

export const illustrations: IllustrationRecord = {
  'cardboard-box': () => createStandardScene(createCardboardBox()),
  'cardboard-sheet': () => ({
    objects: [createRectangularSheet(5.6, 4.8, { stock: 'cardboard', thickness: 0.5 })],
    viewpoint: [0.5, 0.95, 1],
  }),
  'cardboard-tube': () => createStandardScene(createCardboardTube()),
  'egg-carton': () =>
    createStandardScene(
      createEggCarton({ hasLid: true }),
      ...[-4.8, 0].map((x) => createEllipsoid([2, 2.7, 2], [x, 4.3, -2.4], palette.white)),
    ),
  'drink-carton': () => createLowAngleScene(createDrinkCarton()),
  newspaper: () => createHighAngleScene(createNewspaper()),
  'paper-bag': () => createStandardScene(createPaperBag()),
  'paper-cup': () => createStandardScene(createPaperCup()),
  'paper-plate': () => createHighAngleScene(createPaperPlate()),
  'paper-towel': () => createStandardScene(tiltObject(createPaperTowel(), [0, 45, 0])),
  'coffee-filter': () => createStandardScene(createCoffeeFilter()),
  'playing-card': () => createHighAngleScene(createPlayingCard()),
  paper: () => createHighAngleScene(createLinedPaper()),
  'card-stock': () =>
    createHighAngleScene(
      ...ASSORTED_COLORS.map((color, index) =>
        placeObject(createRectangularSheet(10, 13, { stock: 'card', color, thickness: 0.2 }), {
          position: [index * 1.6, index * 0.3, 0],
          rotation: [0, 34 - index * 17, 0],
        }),
      ),
    ),
  'tissue-paper': () =>
    createHighAngleScene(
      ...[palette.teal, palette.purple, palette.pink].map((color, index) =>
        createTissueSheet(lightenColor(color, 0.15), index),
      ),
    ),
};
