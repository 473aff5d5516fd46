import { BackSide, Mesh } from 'three';
import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCurvedArrow,
  createCutLine,
  createDimension,
  createDrop,
  createExtrusion,
  createGroup,
  createHand,
  createLabel,
  createLathe,
  createRingPoints,
  createRotationArrow,
  createTube,
  createWaterVolume,
  makeTranslucent,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  BOTTLE,
  createBottleCap,
  createGloss,
  createPaperClip,
  createRoundedOutline,
  createTub,
  PAPER_CLIP,
  STRAW,
  translateObject,
} from '../parts';
import { createSqueezedBottle } from './shared/squeezed-bottle';

// The top of the diver's fold is its origin.
const PIECE_LENGTH = 8;
const LEG_LENGTH = PIECE_LENGTH / 2;
const STRAW_COLOR = palette.red;
const FULL_LEVEL = BOTTLE.height - 0.3;
const BASIN_LEVEL = 12;
const VIEWPOINT: Point = [0.15, 0.25, 1];
const DIVER_VIEW = { viewpoint: [0.25, -0.2, 1], hasGroundShadow: false } as const;

/** Creates an upright straw that is centered on the origin. Stripes would suggest a paper straw. */
function createPlasticStraw(length: number): Object3D {
  const innerRadius = STRAW.radius - 0.05;
  return createLathe(
    [
      [innerRadius, length / 2],
      [innerRadius, -length / 2],
      [STRAW.radius, -length / 2],
      [STRAW.radius, length / 2],
    ],
    createGloss(STRAW_COLOR),
  );
}

function createLyingStraw(length: number, center: Point): Object3D {
  return placeObject(createPlasticStraw(length), { position: center, rotation: [0, 0, 90] });
}

function createFoldedStraw(): Object3D {
  const { radius } = STRAW;
  const length = LEG_LENGTH - 2 * radius;
  const legs = [-radius, radius].map((x) =>
    translateObject(createPlasticStraw(length), [x, length / 2 - LEG_LENGTH, 0]),
  );
  const foldPoints = createRingPoints([0, -2 * radius, 0], 'z', radius, 0, 180);
  return createGroup(...legs, createTube(foldPoints, radius, createGloss(STRAW_COLOR)));
}

/** Creates a clip that hangs from its top end at `position`. */
function createHangingClip(position: Point, rotation: Point): Object3D {
  const clip = placeObject(createPaperClip({ color: palette.purple }), {
    position: [0, -PAPER_CLIP.length / 2, 0],
    rotation: [90, 0, 90],
  });
  return placeObject(clip, { position, rotation });
}

function createTapedClip(): Object3D {
  return createGroup(
    createHangingClip([0, PAPER_CLIP.length / 2 - LEG_LENGTH, STRAW.radius], [0, 0, 0]),
    translateObject(
      createExtrusion(createRoundedOutline(1.52, 0.94, 0.36, [0, 0.07]), 0.9, palette.tape),
      [0, -3.6, 0],
    ),
  );
}

function createBallastClips(): Object3D[] {
  return [-1, 1].map((side) =>
    createHangingClip([side * 0.14, -5.3, STRAW.radius], [0, side * 40, side * 17]),
  );
}

function createDiver(topHeight: number): Object3D {
  return translateObject(
    createGroup(createFoldedStraw(), createTapedClip(), ...createBallastClips()),
    [0, topHeight, 0],
  );
}

/** Renders only the far faces of transparent meshes, so that they do not tint the diver. */
function cullNearFaces(container: Object3D): Object3D {
  container.traverse((descendant) => {
    if (descendant instanceof Mesh && descendant.material.transparent)
      descendant.material.side = BackSide;
  });
  return container;
}

function createFullBottle(squeezeRatio = 0): Object3D {
  return cullNearFaces(
    createSqueezedBottle(squeezeRatio, { hasCap: false, waterLevel: FULL_LEVEL }),
  );
}

function createFittedCap(): Object3D {
  return translateObject(createBottleCap(), [0, BOTTLE.height - 1, 0]);
}

function createTestBasin(): Object3D {
  return cullNearFaces(
    createGroup(
      createTub({ length: 18, width: 10, height: BASIN_LEVEL + 2.5, color: palette.teal }),
      createWaterVolume(createRoundedOutline(17.6, 9.6, 1.8), BASIN_LEVEL),
    ),
  );
}

function createDive(): Object3D {
  const hands = [-1, 1].map((side) =>
    createHand([side * 3.05, 10, 0], {
      pose: 'flat',
      wristDirection: [side * 0.12, -1, 0],
      facing: [-side, 0, 0],
    }),
  );
  return createGroup(createFullBottle(0.17), createFittedCap(), createDiver(12), ...hands);
}

export const cover: Illustration = () => ({ objects: [createDive()], viewpoint: VIEWPOINT });

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(createFullBottle(), translateObject(createBottleCap(), [6.5, 0, 1])),
      createDrop([0, 22.2, 0], 0.5),
      createDrop([0.2, 24.2, 0], 0.5),
      createLabel([BOTTLE.neckRadius, FULL_LEVEL, 0], 'Full', [170, 0]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createLyingStraw(STRAW.length, [STRAW.length / 2, STRAW.radius, 0]),
      createCutLine([
        [PIECE_LENGTH, 0.8, -1.5],
        [PIECE_LENGTH, 0.8, 2],
      ]),
      createBadge([PIECE_LENGTH, 0.8, -3], 'scissors'),
      createDimension([0, 0, 2.8], [PIECE_LENGTH, 0, 2.8], '8 cm'),
      createLabel([15, STRAW.radius, 0], 'Plastic', [40, -140]),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      markNew(createFoldedStraw()),
      makeTranslucent(createLyingStraw(PIECE_LENGTH, [0, -STRAW.radius, -0.4]), 0.12),
      ...[-1, 1].map((side) =>
        createCurvedArrow([side * 3.7, -1.1, 0], [side * 1.2, -3.8, 0], [side * 0.5, -0.5, 0]),
      ),
    ],
    ...DIVER_VIEW,
  }),
  () => ({
    objects: [
      createFoldedStraw(),
      markNew(createTapedClip()),
      createLabel([0.6, -LEG_LENGTH, 0], 'Ends open', [270, 60]),
    ],
    ...DIVER_VIEW,
  }),
  () => ({
    objects: [createFoldedStraw(), createTapedClip(), markNew(...createBallastClips())],
    ...DIVER_VIEW,
  }),
  () => ({
    objects: [
      createTestBasin(),
      createDiver(BASIN_LEVEL + 0.25),
      createDimension([11, 0, 0], [11, BASIN_LEVEL, 0], '12 cm', { labelOffsetPx: [130, 0] }),
      createBadge([0, BASIN_LEVEL + 0.4, 0], 'check', [0, -210]),
    ],
    viewpoint: [0.15, 0.14, 1],
  }),
  () => ({
    objects: [
      createFullBottle(),
      createDiver(30.2),
      createArrow([
        [3.4, 29, 0],
        [3.4, 22, 0],
      ]),
    ],
    closeUp: { center: [0, 22.5, 0], radius: 8 },
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createFullBottle(),
      createDiver(FULL_LEVEL - 0.3),
      markNew(createFittedCap()),
      createRotationArrow([0, BOTTLE.height + 2, 0], 'y', 2.8, { startAngle: 140, endAngle: -100 }),
    ],
    closeUp: { center: [0, 17, 0], radius: 7.2 },
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      createDive(),
      ...[-1, 1].map((side) =>
        createArrow([
          [side * 11, 10, 0],
          [side * 6, 10, 0],
        ]),
      ),
      createArrow(
        [
          [0, 17, 0],
          [0, 12.8, 0],
        ],
        { color: palette.green },
      ),
    ],
    viewpoint: VIEWPOINT,
  }),
];
