import type { Object3D } from 'three';
import {
  createArcPoints,
  createGroup,
  createLabel,
  createLathe,
  createRod,
  createRotationArrow,
  mixColors,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createBlock,
  createCylinder,
  createEllipsoid,
  createGearbox,
  createGloss,
  createMetal,
  createSleeve,
  createWindingKey,
  mirrorObject,
  translateObject,
} from '../parts';
import { createOffsetArrow, detachPart, createDisassemblyScene } from './shared/actions';
import { createScrewRemoval, createScrewTray } from './shared/screws';

const HALF_WIDTH = 2.8;

/** Creates a hollow half ellipsoid on the +Z side of `center`. */
function createDome(radii: Point, center: Point): Object3D {
  const dome = createGroup(
    createLathe(createArcPoints(1, 0, 90), createGloss(palette.yellow)),
    createLathe(createArcPoints(0.92, 0, 90), mixColors(palette.yellow, palette.orange, 0.7)),
    createSleeve(0.92, 1, [0, 0.01], palette.yellow),
  );
  return placeObject(placeObject(dome, { rotation: [90, 0, 0] }), {
    position: center,
    scale: radii,
  });
}

/** The +Z half of the upright duck, which faces +X. */
function createNearHalf(): Object3D {
  return createGroup(
    createDome([4, 2.9, HALF_WIDTH], [0, 4, 0]),
    createDome([2.1, 2.1, 2], [2.4, 7.9, 0]),
    createEllipsoid([0.3, 0.36, 0.16], [3.3, 8.5, 1.68], palette.ink),
    placeObject(createEllipsoid([1.7, 1, 0.3], [0, 0, 0], palette.orange), {
      position: [-0.1, 3.9, 2.68],
      rotation: [0, 0, -15],
    }),
  );
}

function createFarHalf(): Object3D {
  const leg = createGroup(
    createCylinder(0.28, 1.2, [0, 0.2, 1], palette.orange),
    createBlock([3.2, 0.45, 1.7], [0.7, 0, 1.1], palette.orange, 0.22),
  );
  return createGroup(
    placeObject(createNearHalf(), { scale: [1, 1, -1] }),
    createEllipsoid([1.1, 0.42, 1], [5.1, 7.6, 0], palette.orange),
    createRod([-3.65, 4.6, 0], [-5.2, 6, 0], 0.8, palette.yellow, 0.12),
    mirrorObject(leg, 'z'),
  );
}

function createMechanism(): Object3D {
  return placeObject(
    createGroup(
      translateObject(createGearbox(), [0.4, -1.1, 0]),
      createCylinder(0.2, 1.5, [0, 1, 0], createMetal()),
      translateObject(createWindingKey({ color: palette.blue }), [0, 2.3, 0]),
    ),
    { position: [-0.6, 4, 0], rotation: [0, 0, 22] },
  );
}

function createDuck(): Object3D {
  return createGroup(createNearHalf(), createFarHalf(), createMechanism());
}

/** Turns a piece of the upright duck so that the near half faces up. */
function rotatePieceOntoSide(piece: Object3D): Object3D {
  return placeObject(piece, { position: [0, HALF_WIDTH, 4], rotation: [-90, 0, 0] });
}

export const cover: Illustration = () => ({ objects: [createDuck()], viewpoint: viewpoints.low });

export const steps: Illustration[] = [
  () => ({
    objects: [
      createDuck(),
      createOffsetArrow([4, 0.6, 0], [5.5, 0, 0]),
      placeObject(createRotationArrow([0, 0, 0], 'y', 1.9, { startAngle: -110, endAngle: 150 }), {
        position: [-3.2, 10.5, 0],
        rotation: [12, 0, 22],
      }),
    ],
    viewpoint: viewpoints.low,
  }),
  () =>
    createDisassemblyScene(
      rotatePieceOntoSide(createDuck()),
      createScrewRemoval(
        [
          [-2.5, 5.05, 0],
          [2.5, 5.05, 0],
        ],
        0.55,
      ),
      createScrewTray([3.8, 6.4, 0.5], [9.5, 0, 0], 0.6),
    ),
  () =>
    createDisassemblyScene(
      rotatePieceOntoSide(createGroup(createFarHalf(), createMechanism())),
      detachPart(rotatePieceOntoSide(createNearHalf()), [0, 8.5, 0], [8.5, 5, -1]),
    ),
  () =>
    createDisassemblyScene(
      rotatePieceOntoSide(createFarHalf()),
      detachPart(rotatePieceOntoSide(createMechanism()), [-3, 7, 0], [0, 2, 0]),
      createLabel([-2.6, 10.6, -0.4], 'Keep closed', [260, -110]),
    ),
];
