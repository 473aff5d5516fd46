import type { Object3D } from 'three';
import {
  closePath,
  createAirPuff,
  createArrow,
  createBadge,
  createChildHead,
  createCurvedArrow,
  createCutLine,
  createDimension,
  createGroup,
  createLine,
  createRingPoints,
  createRod,
  createSoundWaves,
  createTapePatch,
  createTapeStrip,
  markNew,
  palette,
  placeObject,
  skinTones,
  viewpoints,
} from '../kit';
import type { Illustration } from '../kit';
import { createStraw, STRAW, translateObject } from '../parts';

// The straws lie along X with their open ends at x = 0. The lengths give a major pentatonic scale.
const PIPES = [
  { length: 15, color: palette.red },
  { length: 13.3, color: palette.orange },
  { length: 12, color: palette.green },
  { length: 10, color: palette.blue },
  { length: 9, color: palette.purple },
];
const PIPE_SPACING = 1.4;
const LOOSE_SPACING = 2.6;
const FLUTE_WIDTH = (PIPES.length - 1) * PIPE_SPACING;
const BAND_X_POSITIONS = [2.6, 6] as const;

type Pipe = (typeof PIPES)[number];

function arrangePipes(spacing: number, createObjects: (pipe: Pipe) => Object3D[]): Object3D[] {
  return PIPES.map((pipe, index) =>
    translateObject(createGroup(...createObjects(pipe)), [0, 0, index * spacing]),
  );
}

function createPipe({ length, color }: Pipe): Object3D {
  return translateObject(createStraw({ length, color }), [length / 2, 0, 0]);
}

function createSeal({ length }: Pipe): Object3D {
  return createRod(
    [length - 1.1, STRAW.radius, 0],
    [length + 0.06, STRAW.radius, 0],
    STRAW.radius + 0.06,
    palette.tape,
  );
}

function createPipeRow(): Object3D[] {
  return arrangePipes(PIPE_SPACING, (pipe) => [createPipe(pipe), createSeal(pipe)]);
}

function createBand(x: number): Object3D {
  const radius = STRAW.radius + 0.05;
  const loop = [
    ...createRingPoints([x, STRAW.radius, FLUTE_WIDTH], 'x', radius, 0, 180),
    ...createRingPoints([x, STRAW.radius, 0], 'x', radius, 180, 360),
  ];
  return createTapeStrip(closePath(loop), [1.8, 0, 0]);
}

function createUprightFlute(): Object3D {
  return placeObject(createGroup(...createPipeRow(), ...BAND_X_POSITIONS.map(createBand)), {
    position: [FLUTE_WIDTH / 2, 0, 0],
    rotation: [90, 0, -90],
  });
}

export const cover: Illustration = () => ({
  objects: [placeObject(createUprightFlute(), { rotation: [-25, 0, 38] })],
  viewpoint: [-0.35, 0.6, 1],
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      ...arrangePipes(3.2, (pipe) => [
        createPipe({ ...pipe, length: STRAW.length }),
        createCutLine([
          [pipe.length, 0.8, -0.6],
          [pipe.length, 0.8, 1.1],
        ]),
        createDimension([0, 0, -1.3], [pipe.length, 0, -1.3], `${pipe.length} cm`),
      ]),
      createBadge([17, 0, -1.7], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: arrangePipes(LOOSE_SPACING, (pipe) => [
      createPipe(pipe),
      markNew(createSeal(pipe)),
      createArrow([
        [pipe.length + 3.4, 0.35, 0],
        [pipe.length + 0.7, 0.35, 0],
      ]),
    ]),
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      ...createPipeRow(),
      markNew(
        createTapePatch({
          position: [BAND_X_POSITIONS[0], -0.06, FLUTE_WIDTH / 2],
          rotation: [0, 90, 0],
          length: 15,
        }),
      ),
      createLine(
        [
          [-0.15, 0.35, -2],
          [-0.15, 0.35, FLUTE_WIDTH + 2],
        ],
        { color: palette.gray, widthPx: 5, dashPx: [14, 12] },
      ),
      createBadge([-1.8, 0, FLUTE_WIDTH / 2], 'check'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      ...createPipeRow(),
      markNew(...BAND_X_POSITIONS.map(createBand)),
      ...BAND_X_POSITIONS.map((x) =>
        createCurvedArrow([x, 0, FLUTE_WIDTH + 3.4], [x, 1.2, FLUTE_WIDTH - 1.4], [0, 1.4, 0]),
      ),
    ],
    viewpoint: [0.62, 1.1, 1],
  }),
  () => ({
    objects: [
      createUprightFlute(),
      placeObject(createChildHead({ color: skinTones.light }), {
        position: [0, 0.7, -0.6],
        rotation: [0, -90, 0],
      }),
      createAirPuff([0, 1, 3.5], [0, 1.6, 11]),
      createSoundWaves([4, -7, 2], [7, -8, 5]),
    ],
    viewpoint: [-0.85, 0.3, 1],
    hasGroundShadow: false,
  }),
];
