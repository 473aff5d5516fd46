import type { Object3D } from 'three';
import {
  createCord,
  createDrop,
  createExtrusion,
  createGroup,
  createLathe,
  createRange,
  createRod,
  createSphere,
  createSurface,
  createTube,
  markEffect,
  palette,
  placeObject,
} from '../kit';
import type { IllustrationRecord } from '../kit';
import {
  createBlock,
  createButtonCell,
  createCylinder,
  createGloss,
  createHorseshoeMagnet,
  createMetal,
  createPolarOutline,
  createPrintedText,
  createSleeve,
  createTorus,
  mirrorObject,
  sampleSphere,
  smoothOutline,
  translateObject,
} from '../parts';
import {
  createDiagonalScene,
  createHighAngleScene,
  createLowAngleScene,
  createStandardScene,
} from './shared/arrangements';

function createLithiumPack(): Object3D {
  return createGroup(
    createBlock([5, 0.9, 3.6], [0, 0, 0], createMetal(palette.foil), 0.35),
    createBlock([1.1, 0.96, 3.66], [2.2, -0.02, 0], createGloss(palette.yellow), 0.2),
    placeObject(createPrintedText('Li-ion', 1.35), {
      position: [-0.4, 0.94, 0],
      rotation: [-90, 0, 0],
    }),
    createCord(
      [
        [2.6, 0.4, 0.3],
        [3.4, 0.3, 0.8],
        [3.1, 0.3, 2.5],
        [1.4, 0.3, 2.9],
      ],
      { color: palette.red },
    ),
    createCord(
      [
        [2.6, 0.4, -0.3],
        [3.8, 0.3, 0.5],
        [3.5, 0.3, 2.8],
        [1.4, 0.3, 3.3],
      ],
      { color: palette.charcoal },
    ),
    createBlock([1.1, 0.6, 1], [1, 0, 3.1], palette.white),
  );
}

function createNineVoltBattery(): Object3D {
  return createGroup(
    createBlock([2.6, 3.2, 1.7], [0, 0, 0], createGloss(palette.charcoal), 0.2),
    createBlock([2.62, 1.5, 1.72], [0, 2.9, 0], createGloss(palette.teal), 0.2),
    translateObject(createPrintedText('9V', 1.6, palette.white), [0, 1.5, 0.88]),
    translateObject(createSleeve(0.28, 0.44, [4.4, 4.8], createMetal()), [-0.62, 0, 0]),
    createCylinder(0.3, 0.4, [0.62, 4.4, 0], createMetal()),
  );
}

function createLaserPointer(): Object3D {
  return createGroup(
    createRod([-5, 0.7, 0], [0.4, 0.7, 0], 0.7, createGloss(palette.charcoal)),
    createRod([0.4, 0.7, 0], [1.4, 0.7, 0], 0.7, createMetal(), 0.45),
    createCylinder(0.32, 0.3, [-0.8, 1.3, 0], palette.red),
    translateObject(createTorus(0.7, 0.1, 0.7, createMetal()), [-5.6, 0, 0]),
    createRod([1.4, 0.7, 0], [5, 0.7, 0], 0.11, palette.cutLine),
    translateObject(
      createExtrusion(
        createPolarOutline(16, (index) => (index % 2 === 0 ? 1.3 : 0.5)),
        0.1,
        palette.cutLine,
      ),
      [5.2, 0.65, 0],
    ),
  );
}

function createWaterBeadDish(): Object3D {
  const colors = [
    palette.pink,
    palette.teal,
    palette.yellow,
    palette.purple,
    palette.orange,
    palette.blue,
  ];
  const centers = sampleSphere(2.7, 70).filter(([, y]) => y > 0);
  const beads = centers.map(([x, y, z], index) =>
    translateObject(
      createSphere(0.58, createGloss(colors[index % colors.length] ?? palette.pink)),
      [x, 1.9 + y * 0.6, z],
    ),
  );
  return createGroup(
    createLathe(
      [
        [0, 0],
        ...smoothOutline([
          [2, 0],
          [3.1, 0.8],
          [3.5, 2],
        ]),
      ],
      palette.sky,
    ),
    createTorus(3.5, 0.12, 2, palette.sky),
    ...beads,
  );
}

function createCandle(): Object3D {
  return createGroup(
    createCylinder(2.6, 0.45, [0, 0, 0], createMetal(palette.brass)),
    createCylinder(1.4, 4, [0, 0.4, 0], palette.red),
    createRod([0, 4.4, 0], [0, 5.1, 0], 0.1, palette.ink),
    markEffect(
      createGroup(
        createDrop([0, 6, 0], 1.05, palette.orange),
        createDrop([0.28, 5.9, 0.65], 0.58, palette.yellow),
      ),
    ),
  );
}

function createMainsCable(): Object3D {
  return createGroup(
    createBlock([2.8, 1.8, 2.8], [1.6, 0, 0], palette.charcoal, 0.6),
    createBlock([0.5, 2, 3.3], [2.9, -0.1, 0], palette.charcoal, 0.2),
    mirrorObject(createBlock([2, 0.4, 0.45], [4, 0.7, 0.8], createMetal(palette.brass), 0.15), 'z'),
    createRod([0.4, 0.9, 0], [-1, 0.9, 0], 0.7, palette.charcoal, 0.42),
    createTube(
      [
        [0, 0.9, 0],
        [-2.6, 0.7, 0.1],
        [-3.8, 0.4, 2],
        [-2, 0.4, 3.4],
        [1, 0.4, 3.2],
        [1.6, 0.4, 5],
        [-1.4, 0.4, 5.6],
      ],
      0.34,
      palette.charcoal,
    ),
  );
}

export const illustrations: IllustrationRecord = {
  'button-cell': () =>
    createHighAngleScene(
      createButtonCell(),
      placeObject(createButtonCell(), { position: [1.35, 0, 1], scale: [0.58, 1.4, 0.58] }),
    ),
  'small-magnet': () =>
    createStandardScene(
      ...createRange(0, 1.28, 5).map((y) => createCylinder(0.6, 0.3, [0, y, 0], createMetal())),
      ...createRange(-0.2, 1.6, 4).map((x) =>
        translateObject(createSphere(0.3, createMetal(palette.gray)), [x, 0.3, 1.4]),
      ),
      placeObject(createHorseshoeMagnet(), {
        position: [1.6, 1.7, -0.3],
        rotation: [90, 0, -125],
        scale: 0.17,
      }),
    ),
  'lithium-battery': () => createHighAngleScene(createLithiumPack()),
  'battery-9v': () => createStandardScene(createNineVoltBattery()),
  'water-bead': () => createStandardScene(createWaterBeadDish()),
  'laser-pointer': () => createDiagonalScene([createLaserPointer()]),
  borax: () =>
    createLowAngleScene(
      createBlock([9, 12, 4], [0, 0, 0], palette.green),
      createBlock([8, 4, 0.1], [0, 6, 2], palette.white, 0.04),
      translateObject(createPrintedText('Borax', 2.6), [0, 8, 2.1]),
      translateObject(
        createLathe(
          smoothOutline([
            [3.6, 0],
            [2.2, 1.2],
            [0.8, 2.8],
            [0, 3.1],
          ]),
          createSurface(palette.white, 'rough'),
        ),
        [4.5, 0, 5],
      ),
    ),
  'flame-source': () => createLowAngleScene(createCandle()),
  'mains-cable': () => createDiagonalScene([createMainsCable()]),
};
