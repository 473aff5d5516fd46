import type { Object3D } from 'three';
import {
  closePath,
  convertToPoints,
  createArcPoints,
  createArrow,
  createCurvedArrow,
  createDimension,
  createGroup,
  createHand,
  createLabel,
  createRotationArrow,
  createSoundWaves,
  createTapeStrip,
  createTapeWrap,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Placement, Point, Point2 } from '../kit';
import { BOTTLE, createBottle, createPaperClip, createSpoon, SPOON } from '../parts';

const CLIP_COLORS = [palette.red, palette.purple, palette.green];
const HANDLE_LENGTH = 8;
const VIEWPOINT: Point = [0.15, 0.45, 1];

function createClips(getPlacement: (clipIndex: number) => Placement): Object3D[] {
  return CLIP_COLORS.map((color, clipIndex) =>
    placeObject(createPaperClip({ color }), getPlacement(clipIndex)),
  );
}

function createSeal(): Object3D {
  return createTapeWrap([0, 19.8, 0], 'y', 1.6, 1.3);
}

function createSealedBottle(): Object3D {
  return createGroup(createBottle(), createSeal());
}

/** Creates the spoon on the -X side of the upright bottle, with its bowl facing the wall. */
function createHandle(): Object3D {
  return placeObject(createSpoon({ color: palette.orange }), {
    position: [-BOTTLE.radius - SPOON.height, SPOON.length / 2 - HANDLE_LENGTH, 0],
    rotation: [180, 0, 90],
  });
}

/** Creates a band of tape around the bottle and the part of the spoon at `height`. */
function createHandleBand(height: number, spoonOutline: Point2[]): Object3D {
  const outline = [...createArcPoints(BOTTLE.radius + 0.08, -135, 135), ...spoonOutline];
  return createTapeStrip(closePath(convertToPoints(outline, height)), [0, 1.6, 0]);
}

function createHandleBands(): Object3D[] {
  return [
    createHandleBand(1.6, [
      [-3.05, 1.4],
      [-3.5, 0.4],
      [-3.5, -0.4],
      [-3.05, -1.4],
    ]),
    createHandleBand(4.6, [
      [-3.5, 1.85],
      [-4.02, 1.05],
      [-4.12, 0],
      [-4.02, -1.05],
      [-3.5, -1.85],
    ]),
  ];
}

/** Lays the bottle along +X with the handle's side up and the clips on the lower wall. */
function createLyingBottle(...attachments: Object3D[]): Object3D {
  const clips = createClips((clipIndex) => ({
    position: [2.95, 8 + 2.2 * clipIndex, clipIndex - 1],
    rotation: [0, 0, 90],
  }));
  return placeObject(createGroup(createSealedBottle(), ...clips, ...attachments), {
    position: [0, BOTTLE.radius, 0],
    rotation: [0, 0, -90],
  });
}

function createShakenMaraca(...attachments: Object3D[]): Object3D {
  const clips = createClips((clipIndex) => ({
    position: [(clipIndex % 2) - 0.5, 8.5 + 2.8 * clipIndex, 0],
    rotation: [90, -50, 30 - 35 * clipIndex],
  }));
  const maraca = createGroup(
    createSealedBottle(),
    ...clips,
    createHandle(),
    ...createHandleBands(),
  );
  return placeObject(createGroup(placeObject(maraca, { rotation: [0, 60, 0] }), ...attachments), {
    rotation: [0, 0, -40],
  });
}

function createRattleWaves(): Object3D[] {
  return [-1, 1].map((side) => createSoundWaves([side * 4.5, 12, 0], [side * 9.5, 12, 0]));
}

export const cover: Illustration = () => ({
  objects: [createShakenMaraca(...createRattleWaves())],
  viewpoint: viewpoints.front,
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createBottle({ hasCap: false }),
      ...createClips((clipIndex) => ({
        position: [0, 8 + 7.8 * clipIndex, 0],
        rotation: [90, 0, 40 + 25 * clipIndex],
      })),
      createArrow([
        [3.6, 25, 0],
        [3.6, 19.5, 0],
      ]),
      createLabel([-0.6, 23.6, 0], '3 clips', [-190, 0]),
    ],
    viewpoint: viewpoints.front,
  }),
  () => ({
    objects: [
      createBottle(),
      ...createClips((clipIndex) => ({
        position: [0, 0.1, 1.3 * (clipIndex - 1)],
        rotation: [0, 12 * clipIndex, 0],
      })),
      markNew(createSeal()),
      createRotationArrow([0, 19.6, 0], 'y', 3.6, { startAngle: 110, endAngle: -110 }),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createLyingBottle(markNew(createHandle())),
      createDimension([-HANDLE_LENGTH, 10, 0], [0, 10, 0], '8 cm'),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [createLyingBottle(createHandle(), markNew(...createHandleBands()))],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createShakenMaraca(
        ...createRattleWaves(),
        createHand([-1.65, -5.5, 2.9], { wristDirection: [-0.2, -1, 0] }),
        createCurvedArrow([-6, 22.5, 0], [6, 22.5, 0], [0, 1.5, 0], { isDoubleEnded: true }),
      ),
    ],
    viewpoint: viewpoints.front,
    hasGroundShadow: false,
  }),
];
