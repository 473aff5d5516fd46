import type { Object3D } from 'three';
import {
  closePath,
  convertToPoints,
  createArrow,
  createBadge,
  createCirclePoints,
  createCurvedArrow,
  createCutLine,
  createDimension,
  createDot,
  createFoldLine,
  createGroup,
  createLabel,
  createLightBeam,
  createLine,
  createRectangularSheet,
  createSheet,
  createSurface,
  createTapeWrap,
  invertObject,
  makeTranslucent,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  CARDBOARD_TUBE,
  createCardboardTube,
  createFlashlight,
  createRoundedOutline,
  createStarOutline,
  createUprightExtrusion,
  FLASHLIGHT,
  lightenColor,
  translateObject,
} from '../parts';
import { createCoverFoldArrows, createPiercingPen, createTubeCover } from './shared/tube-cover';

const TUBE_LENGTH = CARDBOARD_TUBE.length;
const STAR_RADIUS = 1.5;
const PAPER_STYLE = { stock: 'paper', color: palette.pink } as const;
const UPRIGHT_VIEWPOINT: Point = [0.1, 0.8, 1];
const WALL_VIEW = { viewpoint: [-0.9, 0.3, 1], hasGroundShadow: false } as const;

function createFilmCover(): Object3D {
  return createTubeCover(
    TUBE_LENGTH,
    createSurface(palette.sky, 'clear', {
      opacity: 0.62,
      emissive: palette.water,
      emissiveIntensity: 0.4,
    }),
  );
}

function createStar(): Object3D {
  return translateObject(createSheet(createStarOutline(STAR_RADIUS), PAPER_STYLE), [
    0,
    TUBE_LENGTH + 0.1,
    0,
  ]);
}

/** Creates the tube with the film and the star at y = 0, and its open end up. */
function createInvertedTube(): Object3D {
  return invertObject(
    createGroup(createCardboardTube(), createFilmCover(), createStar()),
    TUBE_LENGTH,
  );
}

function createApertureCover(): Object3D {
  return createGroup(
    createTubeCover(TUBE_LENGTH, PAPER_STYLE.color),
    createDot([0, TUBE_LENGTH + 0.09, 0], { radius: 0.3 }),
  );
}

/** Creates the projector along +X with its aperture at the origin, and the flashlight behind it. */
function createProjector(): Object3D {
  return createGroup(
    placeObject(createGroup(createInvertedTube(), createApertureCover()), {
      position: [TUBE_LENGTH, 0, 0],
      rotation: [0, -90, 90],
    }),
    translateObject(createFlashlight(), [-FLASHLIGHT.length / 2 - 0.15, -FLASHLIGHT.headRadius, 0]),
  );
}

/** Creates a dark wall that faces +Z, with the lit disc and the shadow scaled by `magnification`. */
function createWallImage(magnification: number, wallSize: number): Object3D {
  const light = createSurface(lightenColor(palette.yellow, 0.4), 'rough', {
    emissive: palette.yellow,
    emissiveIntensity: 0.25,
  });
  return createGroup(
    createUprightExtrusion(createRoundedOutline(wallSize, wallSize, 1), 0.1, palette.charcoal),
    createUprightExtrusion(createCirclePoints(CARDBOARD_TUBE.radius * magnification), 0.16, light),
    createUprightExtrusion(createStarOutline(STAR_RADIUS * magnification), 0.22, palette.ink),
  );
}

/** Creates the projector, its beam and a wall at `distance` from the film. */
function createProjection(distance: number, wallSize = 20): Object3D {
  const wallX = TUBE_LENGTH + distance;
  const magnification = wallX / TUBE_LENGTH;
  const beam = createLightBeam(
    [TUBE_LENGTH, 0, 0],
    [wallX, 0, 0],
    CARDBOARD_TUBE.radius,
    CARDBOARD_TUBE.radius * magnification,
  );
  return createGroup(
    createProjector(),
    makeTranslucent(beam, 0.2),
    placeObject(createWallImage(magnification, wallSize), {
      position: [wallX, 0, 0],
      rotation: [0, -90, 0],
    }),
  );
}

/** Creates a sheet with a fold line along Z through its middle, and the folding arrow. */
function createFoldStage(width: number, depth: number): Object3D {
  return createGroup(
    createRectangularSheet(width, depth, PAPER_STYLE),
    createFoldLine([
      [0, 0.06, -depth / 2],
      [0, 0.06, depth / 2],
    ]),
    createCurvedArrow([-width / 3, 0.3, 0], [width / 3, 0.3, 0], [0, 2.5, 0]),
  );
}

export const cover: Illustration = () => ({
  objects: [createProjection(20, 16)],
  ...WALL_VIEW,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createRectangularSheet(24, 18, PAPER_STYLE),
      createCutLine([
        [-12, 0.06, -7],
        [4, 0.06, -7],
        [4, 0.06, 9],
      ]),
      placeObject(
        createLine(closePath(convertToPoints(createStarOutline(STAR_RADIUS), 0.06)), {
          color: palette.cutLine,
          widthPx: 7,
        }),
        { position: [8, 0, 1], rotation: [0, 180, 0] },
      ),
      createDimension([-12, 0, 10.8], [4, 0, 10.8], '16 cm'),
      createDimension([6.5, 0, 3.2], [9.5, 0, 3.2], '3 cm', { labelOffsetPx: [0, 75] }),
      createBadge([4, 0, -7], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createCardboardTube(),
      markNew(createFilmCover()),
      ...createCoverFoldArrows(TUBE_LENGTH),
    ],
    viewpoint: UPRIGHT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createCardboardTube(),
      createFilmCover(),
      markNew(
        translateObject(createStar(), [0, 4.4, 0]),
        createTapeWrap([0, TUBE_LENGTH + 0.45, 0], 'z', 0.3, 0.8),
      ),
      createArrow([
        [3.2, 14.5, 0],
        [3.2, 11, 0],
      ]),
      createLabel([-0.4, TUBE_LENGTH + 0.4, 0], 'Tape loop', [-330, 0]),
    ],
    viewpoint: UPRIGHT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createFoldStage(16, 16),
      placeObject(createFoldStage(16, 8), { position: [14.5, 0, 0], rotation: [0, -90, 0] }),
      markNew(
        translateObject(
          createRectangularSheet(8, 8, { ...PAPER_STYLE, thickness: 0.16 }),
          [25, 0, 4],
        ),
      ),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createRectangularSheet(8, 8, { ...PAPER_STYLE, thickness: 0.16 }),
      createDot([0, 0.16, 0], { radius: 0.3 }),
      createPiercingPen([0, 0.8, 0]),
    ],
    viewpoint: [0.3, 0.8, 1],
  }),
  () => ({
    objects: [
      createInvertedTube(),
      markNew(createApertureCover()),
      ...createCoverFoldArrows(TUBE_LENGTH),
    ],
    viewpoint: UPRIGHT_VIEWPOINT,
  }),
  () => ({ objects: [createProjection(8)], ...WALL_VIEW }),
  () => ({
    objects: [
      createProjection(28),
      createArrow([
        [8, -5.5, 0],
        [-6, -5.5, 0],
      ]),
    ],
    ...WALL_VIEW,
  }),
];
