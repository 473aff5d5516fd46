import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createChildHead,
  createCurvedArrow,
  createCutLine,
  createDimension,
  createDot,
  createGroup,
  createHand,
  createLabel,
  createLathe,
  createRectangularSheet,
  createRingPoints,
  createSoundWaves,
  markNew,
  palette,
  placeObject,
  skinTones,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { CARDBOARD_TUBE, createCardboardTube, createParametricMesh, createTorus } from '../parts';

const HOLE_HEIGHT = CARDBOARD_TUBE.length - 4;
const MEMBRANE_RADIUS = 5;
const UPRIGHT_VIEWPOINT: Point = [0.2, 0.5, 1];
const SINGING_VIEW = { viewpoint: [0.5, 0.2, 1], hasGroundShadow: false } as const;

function createPiercedTube(): Object3D {
  return createGroup(
    createCardboardTube(),
    createDot([0, HOLE_HEIGHT, CARDBOARD_TUBE.radius + 0.02], { radius: 0.38, normal: [0, 0, 1] }),
  );
}

/** Creates the paper over the top of the tube, with its pleated skirt. */
function createMembrane(): Object3D {
  const radius = CARDBOARD_TUBE.radius + 0.07;
  const top = CARDBOARD_TUBE.length + 0.08;
  const skirt = createParametricMesh(
    (across, along) => {
      const angle = 2 * Math.PI * across;
      const flare = Math.max(0, along - 0.45) * (0.7 + 0.4 * Math.sin(14 * angle));
      return [
        (radius + flare) * Math.sin(angle),
        top - along * (MEMBRANE_RADIUS - radius),
        (radius + flare) * Math.cos(angle),
      ];
    },
    palette.paper,
    [140, 10],
  );
  return createGroup(
    skirt,
    createLathe(
      [
        [radius + 0.02, top],
        [0, top],
      ],
      palette.paper,
    ),
  );
}

function createBand(): Object3D {
  return createGroup(
    ...[8.85, 9.15].map((height) =>
      createTorus(CARDBOARD_TUBE.radius + 0.16, 0.13, height, palette.red),
    ),
  );
}

/** Creates the kazoo along +X, with its open end at the origin. */
function createKazoo(): Object3D {
  return placeObject(createGroup(createPiercedTube(), createMembrane(), createBand()), {
    rotation: [0, 0, -90],
  });
}

function createHummingHead(): Object3D {
  return placeObject(createChildHead({ color: skinTones.dark }), {
    position: [0.5, 0.7, 0],
    scale: 1.5,
  });
}

export const cover: Illustration = () => ({
  objects: [
    placeObject(createGroup(createKazoo(), createSoundWaves([12, 0, 0], [16, 0, 0])), {
      rotation: [0, 0, 22],
    }),
  ],
  viewpoint: [0.5, 0.45, 1],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createPiercedTube(),
      createDimension([3.4, HOLE_HEIGHT, 1.6], [3.4, CARDBOARD_TUBE.length, 1.6], '4 cm', {
        labelOffsetPx: [110, 0],
      }),
      createBadge([-0.6, HOLE_HEIGHT, CARDBOARD_TUBE.radius], 'scissors', [-220, 0]),
    ],
    viewpoint: UPRIGHT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createRectangularSheet(14, 12),
      createCutLine(createRingPoints([0, 0.06, 0], 'y', MEMBRANE_RADIUS)),
      createBadge([3.5, 0, -3.5], 'scissors'),
      createDimension([-MEMBRANE_RADIUS, 0, 0], [MEMBRANE_RADIUS, 0, 0], '10 cm'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createPiercedTube(),
      markNew(createMembrane()),
      ...[-1, 1].map((side) =>
        createCurvedArrow([side * 3.2, 11, 0], [side * 3.8, 7, 0], [side, 0.4, 0]),
      ),
    ],
    viewpoint: UPRIGHT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createPiercedTube(),
      createMembrane(),
      markNew(createBand()),
      ...[-1, 1].map((side) =>
        createArrow([
          [side * 6, 9, 0],
          [side * 3.1, 9, 0],
        ]),
      ),
    ],
    viewpoint: UPRIGHT_VIEWPOINT,
  }),
  () => ({
    objects: [
      createHummingHead(),
      createKazoo(),
      createSoundWaves([12.5, 0, 0], [19, 0, 0]),
      createLabel([11, 7, 0], 'Doo, doo!'),
    ],
    ...SINGING_VIEW,
  }),
  () => ({
    objects: [
      createHummingHead(),
      createKazoo(),
      createHand([CARDBOARD_TUBE.length + 0.1, 0, 0], {
        pose: 'point',
        wristDirection: [1, -0.3, -0.4],
        color: skinTones.dark,
      }),
      createArrow(
        [
          [7, 4.2, 0],
          [13, 4.2, 0],
        ],
        { isDoubleEnded: true },
      ),
    ],
    ...SINGING_VIEW,
  }),
];
