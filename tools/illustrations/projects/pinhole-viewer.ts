import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createChildHead,
  createCirclePoints,
  createCutLine,
  createDimension,
  createDot,
  createGroup,
  createLabel,
  createRectanglePoints,
  createRectangularSheet,
  createRingPoints,
  createRotationArrow,
  createSurface,
  createTapeStrip,
  createTapeWrap,
  invertObject,
  markEffect,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point, Surface } from '../kit';
import {
  CARDBOARD_TUBE,
  createCardboardTube,
  createSleeve,
  createUprightExtrusion,
  darkenColor,
  translateObject,
} from '../parts';
import { createMeasuredSheet } from './shared/measured-sheet';
import { createCoverFoldArrows, createPiercingPen, createTubeCover } from './shared/tube-cover';

const SHORT_LENGTH = 5;
const LONG_LENGTH = CARDBOARD_TUBE.length;
const UPRIGHT_VIEWPOINT: Point = [0.1, 0.55, 1];

function createFoilSurface(): Surface {
  return createSurface(palette.steel, 'faceted');
}

function createScreenCover(): Object3D {
  return createTubeCover(SHORT_LENGTH, palette.paper);
}

/** Creates the short tube, upright on its screen. */
function createScreenTube(): Object3D {
  const tube = createGroup(createCardboardTube({ length: SHORT_LENGTH }), createScreenCover());
  return invertObject(tube, SHORT_LENGTH);
}

function createPinholeTube(): Object3D {
  return createGroup(
    createScreenTube(),
    createTubeCover(SHORT_LENGTH, createFoilSurface()),
    createDot([0, SHORT_LENGTH + 0.09, 0], { radius: 0.13 }),
  );
}

function createEyeTube(gap = 0): Object3D {
  return translateObject(createCardboardTube(), [0, -LONG_LENGTH - gap, 0]);
}

function createLightShield(): Object3D {
  const radius = CARDBOARD_TUBE.radius + 0.22;
  return createGroup(
    createSleeve(CARDBOARD_TUBE.radius, radius, [-3, 2.6], createFoilSurface()),
    createTapeStrip(createRingPoints([0, -0.2, 0], 'y', radius + 0.05, -70, 10), [0, 1.6, 0]),
  );
}

/** Turns upright `objects` so that the pinhole end points to +X. */
function rotateViewerParts(...objects: Object3D[]): Object3D {
  return placeObject(createGroup(...objects), { rotation: [0, 0, -90] });
}

function createViewer(): Object3D {
  return rotateViewerParts(createPinholeTube(), createEyeTube(), createLightShield());
}

/** Creates a miniature window with a tree outside, centered on the origin and facing +Z. */
function createWindow(): Object3D {
  return createGroup(
    createUprightExtrusion(createRectanglePoints(13.4, 16.4), 0.8, palette.white, {
      holes: [createRectanglePoints(12, 15)],
    }),
    createUprightExtrusion(createRectanglePoints(15, 0.9, [0, -8.4]), 1.6, palette.white),
    createUprightExtrusion(createRectanglePoints(12, 0.4), 0.6, palette.white),
    ...[-2, 2].map((x) =>
      createUprightExtrusion(createRectanglePoints(0.25, 15, [x, 0]), 0.5, palette.white),
    ),
    createUprightExtrusion(createRectanglePoints(12, 15), 0.1, palette.water),
    createUprightExtrusion(createRectanglePoints(12, 3, [0, -6]), 0.2, palette.green),
    createUprightExtrusion(createRectanglePoints(1.4, 4, [0, -3.6]), 0.3, palette.brown),
    ...[0, 1, 2].map((tier) =>
      createUprightExtrusion(
        [
          [tier * 0.8 - 4, tier * 2.2 - 2.4],
          [4 - tier * 0.8, tier * 2.2 - 2.4],
          [0, tier * 1.9 + 2],
        ],
        0.4,
        darkenColor(palette.green, 0.5),
      ),
    ),
  );
}

/** Creates the view into the eye end: the window, rotated half a turn on the dark screen. */
function createScreenImage(): Object3D {
  return createGroup(
    createUprightExtrusion(createCirclePoints(8), 2, palette.cardboard, {
      holes: [createCirclePoints(7.3)],
    }),
    createUprightExtrusion(createCirclePoints(7.4), 0.1, palette.ink),
    placeObject(createWindow(), { position: [0, 0, 0.3], rotation: [0, 0, 180], scale: 0.58 }),
  );
}

export const cover: Illustration = () => ({
  objects: [
    placeObject(createViewer(), { position: [0, 2.4, 0], rotation: [0, -30, 0] }),
    placeObject(markEffect(createScreenImage()), {
      position: [5.5, 7.5, -5],
      rotation: [-15, 15, 0],
      scale: 0.52,
    }),
  ],
  viewpoint: [0.3, 0.4, 1],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createCardboardTube(),
      translateObject(createCardboardTube(), [8, 0, 0]),
      createCutLine(createRingPoints([0, SHORT_LENGTH, 0], 'y', CARDBOARD_TUBE.radius + 0.06)),
      createBadge([3.4, SHORT_LENGTH, 0], 'scissors'),
      createDimension([-3.2, 0, 0], [-3.2, SHORT_LENGTH, 0], '5 cm', { labelOffsetPx: [-110, 0] }),
    ],
    viewpoint: [0, 0.4, 1],
  }),
  () => ({
    objects: [
      translateObject(createMeasuredSheet(8, 8, { stock: 'paper' }), [-5, 0, 0]),
      markNew(
        translateObject(
          createRectangularSheet(8, 8, { stock: 'foil', color: palette.steel }),
          [5, 0, 0],
        ),
      ),
      translateObject(
        createMeasuredSheet(18, 6, { stock: 'foil', color: palette.steel }),
        [0, 0, 11.5],
      ),
      createBadge([11.5, 0, 6], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createCardboardTube({ length: SHORT_LENGTH }),
      markNew(createScreenCover()),
      ...createCoverFoldArrows(SHORT_LENGTH),
    ],
    viewpoint: UPRIGHT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createScreenTube(),
      markNew(createTubeCover(SHORT_LENGTH, createFoilSurface())),
      ...createCoverFoldArrows(SHORT_LENGTH),
    ],
    viewpoint: UPRIGHT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createPinholeTube(),
      createPiercingPen([0, SHORT_LENGTH + 0.6, 0]),
      createLabel([0.4, SHORT_LENGTH, 0], 'Tiny hole', [300, -40]),
    ],
    viewpoint: UPRIGHT_VIEWPOINT,
  }),
  () => ({
    objects: [
      translateObject(rotateViewerParts(createPinholeTube(), createEyeTube(3.5)), [1.5, 8, 0]),
      createArrow([
        [-8, 11.6, 0],
        [-2, 11.6, 0],
      ]),
      rotateViewerParts(
        createPinholeTube(),
        createEyeTube(),
        markNew(createTapeWrap([0, 0, 0], 'y', CARDBOARD_TUBE.radius + 0.16)),
      ),
    ],
    viewpoint: [-0.45, 0.25, 1],
  }),
  () => ({
    objects: [
      rotateViewerParts(createPinholeTube(), createEyeTube(), markNew(createLightShield())),
      createRotationArrow([-2, 0, 0], 'x', 3.6, { startAngle: -50, endAngle: 140 }),
    ],
  }),
  () => ({
    objects: [
      placeObject(createChildHead({ mouth: 'smile' }), {
        position: [-12.3, -4.8, -3.15],
        scale: 1.8,
      }),
      createViewer(),
      placeObject(createWindow(), { position: [25, 0, 0], rotation: [0, -10, 0], scale: 1.2 }),
      createArrow(
        [
          [15.5, 0, 0],
          [7.5, 0, 0],
        ],
        { color: palette.orange },
      ),
    ],
    viewpoint: [0.45, 0.05, 1],
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      translateObject(createWindow(), [-21, 0, 0]),
      createArrow([
        [-13.4, 0, 0],
        [-8.8, 0, 0],
      ]),
      createScreenImage(),
      createBadge([0, 10.2, 0], 'eye'),
    ],
    viewpoint: [0, 0.05, 1],
    hasGroundShadow: false,
  }),
];
