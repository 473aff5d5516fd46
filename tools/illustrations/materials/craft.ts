import type { Object3D } from 'three';
import {
  addPoints,
  createCord,
  createGroup,
  createRange,
  createRingPoints,
  createRod,
  createSurface,
  createTube,
  palette,
  placeObject,
} from '../kit';
import type { IllustrationRecord, Point } from '../kit';
import {
  createBalloon,
  createBead,
  createBlock,
  createButton,
  createClayLump,
  createCottonBall,
  createCraftStick,
  createCrayon,
  createDowel,
  createEraser,
  createMarker,
  createParametricMesh,
  createPen,
  createPencil,
  createPlushToy,
  createPomPom,
  createRibbonBow,
  createRuler,
  createScissors,
  createStraw,
  createStringRoll,
  createThreadSpool,
  createYarnBall,
  lightenColor,
  translateObject,
} from '../parts';
import {
  arrangeInCircle,
  ASSORTED_COLORS,
  createDiagonalScene,
  createHighAngleScene,
  createLowAngleScene,
  createStandardScene,
  tiltObject,
} from './shared/arrangements';

function createPipeCleaner(color: string): Object3D {
  const spine = createRange(-7, 7, 260).map((x): Point => [x, 0.7, 0.9 * Math.sin(x * 0.8)]);
  const surface = createSurface(color, 'rough');
  const bristles = spine.map((point, index) =>
    createRod(
      point,
      addPoints(point, [0, 0.75 * Math.cos(index * 2.4), 0.75 * Math.sin(index * 2.4)]),
      0.2,
      surface,
      0.05,
    ),
  );
  return createGroup(createTube(spine, 0.36, surface), ...bristles);
}

/** Creates a rippled gingham swatch. */
function createFabricSwatch(): Object3D {
  const offsets = createRange(-4.2, 4.2, 7);
  const getHeight = (x: number, z: number): number => 0.5 + 0.4 * Math.sin(0.9 * x + 0.6 * z);
  const colors = [palette.red, lightenColor(palette.red, 0.35), palette.white];
  return createGroup(
    ...offsets.flatMap((centerX, column) =>
      offsets.map((centerZ, row) =>
        createParametricMesh(
          (across, along) => {
            const x = centerX + 1.4 * (across - 0.5);
            const z = centerZ + 1.4 * (along - 0.5);
            return [x, getHeight(x, z), z];
          },
          createSurface(colors[(column % 2) + (row % 2)] ?? palette.white, 'rough'),
          [4, 4],
        ),
      ),
    ),
  );
}

function createClaySet(): Object3D {
  return createGroup(
    ...ASSORTED_COLORS.map((color, index) =>
      createBlock([1.5, 1.5, 6], [index * 1.45 - 3, 0, -1], color, 0.45),
    ),
    translateObject(createClayLump({ radius: 1.5 }), [2.8, 0, -1.4]),
    createTube(
      createRange(0, 11, 24).map((angle) => [
        2.4 + (0.2 + angle * 0.13) * Math.cos(angle),
        0.42,
        3 + (0.2 + angle * 0.13) * Math.sin(angle),
      ]),
      0.42,
      palette.pink,
    ),
  );
}

function createBeadString(): Object3D {
  const colors = [...ASSORTED_COLORS, palette.pink];
  const beads = colors.map((color, index) =>
    placeObject(
      placeObject(createBead({ color }), { position: [0.35, 0.5, -1.9], rotation: [0, 0, 90] }),
      { rotation: [0, 75 - index * 27, 0] },
    ),
  );
  return createGroup(
    ...beads,
    createCord(createRingPoints([0, 0.5, 0], 'y', 1.9, 135, 295), { radius: 0.07 }),
    translateObject(createBead({ color: palette.teal }), [-0.3, 0, 0.4]),
    translateObject(createBead({ color: palette.purple }), [0.8, 0, -0.3]),
  );
}

export const illustrations: IllustrationRecord = {
  straw: () =>
    createDiagonalScene(
      [palette.teal, palette.red].map((color) => createStraw({ color, length: 15, radius: 0.65 })),
      { spacing: 3, fanAngle: 12 },
    ),
  'craft-stick': () =>
    createDiagonalScene(
      [palette.teal, palette.wood, palette.orange].map((color) => createCraftStick({ color })),
      { spacing: 2.1, thicknessScale: 1.45, fanAngle: 5 },
    ),
  balloon: () => createLowAngleScene(tiltObject(createBalloon({ radius: 5 }), [0, 0, -12])),
  string: () => createStandardScene(createStringRoll()),
  yarn: () => createStandardScene(createYarnBall({ color: palette.purple })),
  'thread-spool': () => createStandardScene(createThreadSpool()),
  ribbon: () => ({
    objects: [createRibbonBow({ color: palette.pink })],
    viewpoint: [0.15, 0.5, 1],
  }),
  'pipe-cleaner': () =>
    createDiagonalScene([palette.pink, palette.green, palette.purple].map(createPipeCleaner), {
      spacing: 2.8,
    }),
  'modeling-clay': () => createHighAngleScene(createClaySet()),
  'pom-pom': () =>
    createHighAngleScene(
      arrangeInCircle(
        [palette.pink, palette.yellow, palette.teal].map((color) => createPomPom({ color })),
        1.45,
      ),
    ),
  bead: () => createHighAngleScene(createBeadString()),
  button: () =>
    createHighAngleScene(
      arrangeInCircle(
        ASSORTED_COLORS.map((color) => createButton({ color })),
        1.22,
      ),
    ),
  fabric: () => createHighAngleScene(createFabricSwatch()),
  pencil: () => createDiagonalScene([createPencil({ length: 8 })], { thicknessScale: 1.2 }),
  pen: () =>
    createDiagonalScene([tiltObject(createPen({ length: 11 }), [-50, 0, 0])], {
      thicknessScale: 1.25,
    }),
  marker: () =>
    createDiagonalScene(
      [
        createMarker({ length: 10, color: palette.green, hasCap: true }),
        createMarker({ length: 10 }),
      ],
      { spacing: 2.2, fanAngle: 6 },
    ),
  crayon: () =>
    createDiagonalScene(
      ASSORTED_COLORS.map((color) => createCrayon({ color, length: 6.5 })),
      { spacing: 1.35, fanAngle: 6 },
    ),
  eraser: () => createDiagonalScene([createEraser()]),
  'wooden-dowel': () =>
    createStandardScene(
      tiltObject(
        createGroup(
          ...[-1.1, 1.1].map((z) =>
            translateObject(createDowel({ length: 16, radius: 0.85 }), [z, 0, z]),
          ),
          translateObject(
            createDowel({ length: 16, radius: 0.85, color: palette.wood }),
            [0, 1.3, 0],
          ),
        ),
        [0, -22, 0],
      ),
    ),
  ruler: () => createDiagonalScene([createRuler({ length: 12 })]),
  scissors: () => createDiagonalScene([createScissors()]),
  stuffing: () =>
    createLowAngleScene(
      placeObject(createPlushToy(), { position: [-1.2, 0.6, -2.6], scale: 0.36 }),
      ...[-2.8, 0, 2.8].map((x) =>
        translateObject(createCottonBall({ radius: 1.9 }), [x, 0, 1.6 - x * 0.4]),
      ),
      ...[-1.6, 1.6].map((x) =>
        translateObject(createCottonBall({ radius: 2 }), [x, 1.4, 0.4 - x * 0.4]),
      ),
    ),
};
