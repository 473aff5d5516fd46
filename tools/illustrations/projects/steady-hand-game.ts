import type { Object3D } from 'three';
import {
  addPoints,
  createBadge,
  createCurvedArrow,
  createDimension,
  createGroup,
  createHand,
  createLabel,
  createRod,
  createSoundWaves,
  markNew,
  palette,
  placeObject,
} from '../kit';
import type { Illustration, Placement, Point } from '../kit';
import { createBlock, createMetal, translateObject } from '../parts';
import { createCellInsertion } from './shared/battery-wiring';
import {
  BUZZER_POSITION,
  createConnectedBuzzer,
  createConnectedHolder,
  createFoilTrack,
  createFootTapes,
  createRestZones,
  createTrackWire,
  createWand,
  createWiredWand,
  GAME_HOLDER_PLACEMENT,
  LOOP_RADIUS,
  TRACK_LEG_X,
  TRACK_Z,
} from './shared/foil-track-circuit';
import { createMeasuredSheet } from './shared/measured-sheet';

const LOOSE_WAND: Placement = { position: [-1, 0.3, 4], rotation: [0, 80, 0] };
const RESTING_WAND: Placement = { position: [TRACK_LEG_X, 1.2, TRACK_Z], rotation: [4, 12, 0] };
const MOVING_WAND: Placement = { position: [9.3, 6.6, TRACK_Z + 0.3], rotation: [0, 60, 0] };
const GAME_VIEWPOINT: Point = [0.25, 0.8, 1];
const TRACK_VIEWPOINT: Point = [0.55, 0.7, 1];
const WIRING_VIEW = {
  viewpoint: GAME_VIEWPOINT,
  closeUp: { center: [0.8, 0, 3], radius: 10.2 },
} as const;
const FOIL_STYLE = { stock: 'foil', color: palette.steel } as const;

function createBox(): Object3D {
  return createGroup(
    createBlock([27.4, 4, 18.4], [0, -4.5, 1.5], palette.cardboard),
    createBlock([28, 1.6, 19], [0, -1.6, 1.5], palette.cardboard),
  );
}

function createInsulatedTrack(): Object3D {
  return createGroup(createFoilTrack(), createTrackWire(), ...createRestZones());
}

function createMountedTrack(wandPlacement: Placement): Object3D {
  return createGroup(
    createBox(),
    createInsulatedTrack(),
    ...createFootTapes(),
    createWiredWand(wandPlacement),
  );
}

function createGame(wandPlacement: Placement, hasCells: boolean): Object3D {
  return createGroup(
    createMountedTrack(wandPlacement),
    createConnectedBuzzer(),
    createConnectedHolder(hasCells),
  );
}

/** Creates a strip that starts at x = 0, with its far edge rolled and an arrow for the rolling. */
function createRolledStrip(length: number, z: number): Object3D {
  const strip = createGroup(
    createMeasuredSheet(length, 15, FOIL_STYLE),
    markNew(
      createRod([-length / 2, 0.8, -7.5], [length / 2, 0.8, -7.5], 0.8, createMetal(palette.foil)),
    ),
    createCurvedArrow([length / 4, 1.5, -6], [length / 4, 0.5, 3.5], [1, 2, 0]),
  );
  return translateObject(strip, [length / 2, 0, z]);
}

export const cover: Illustration = () => ({
  objects: [createGame(MOVING_WAND, true)],
  viewpoint: [0.3, 0.55, 1],
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createRolledStrip(50, 0),
      createRolledStrip(22, 23),
      createBadge([30, 0, 23], 'scissors'),
    ],
    viewpoint: [0, 1, 0.35],
  }),
  () => ({
    objects: [
      markNew(createFoilTrack(), placeObject(createWand(), LOOSE_WAND)),
      createDimension([-1 - LOOP_RADIUS, 0, 6.5], [-1 + LOOP_RADIUS, 0, 6.5], '3 cm', {
        labelOffsetPx: [0, 75],
      }),
    ],
    viewpoint: TRACK_VIEWPOINT,
  }),
  () => ({
    objects: [
      createFoilTrack(),
      markNew(createTrackWire(), createWiredWand(LOOSE_WAND)),
      createLabel([-8.5, 0.3, 0], 'Twist', [150, -30]),
      createLabel([8.4, 0.8, 5.6], 'Twist', [170, -30]),
    ],
    viewpoint: TRACK_VIEWPOINT,
  }),
  () => ({
    objects: [
      createFoilTrack(),
      createTrackWire(),
      createWiredWand(LOOSE_WAND),
      markNew(...createRestZones()),
      createDimension([-7.6, 0.2, TRACK_Z], [-7.6, 3.2, TRACK_Z], '3 cm', {
        labelOffsetPx: [110, 0],
      }),
    ],
    viewpoint: TRACK_VIEWPOINT,
  }),
  () => ({
    objects: [
      createInsulatedTrack(),
      markNew(createWiredWand(RESTING_WAND)),
      createCurvedArrow([11, 0.5, -9], [11.6, 1, -3.4], [1.4, 0, 0]),
    ],
    viewpoint: TRACK_VIEWPOINT,
  }),
  () => ({
    objects: [
      createBox(),
      createInsulatedTrack(),
      createWiredWand(RESTING_WAND),
      markNew(...createFootTapes()),
    ],
    viewpoint: GAME_VIEWPOINT,
  }),
  () => ({
    objects: [createMountedTrack(RESTING_WAND), markNew(createConnectedBuzzer())],
    ...WIRING_VIEW,
  }),
  () => ({
    objects: [
      createMountedTrack(RESTING_WAND),
      createConnectedBuzzer(),
      markNew(createConnectedHolder(false)),
    ],
    ...WIRING_VIEW,
  }),
  () => ({
    objects: [
      createGame(RESTING_WAND, false),
      placeObject(createCellInsertion(), GAME_HOLDER_PLACEMENT),
    ],
    viewpoint: GAME_VIEWPOINT,
  }),
  () => ({
    objects: [
      createGame(MOVING_WAND, true),
      createHand([15, 6.6, 0.6], { wristDirection: [1, 0.5, -0.2] }),
      createCurvedArrow([10.6, 9.5, TRACK_Z], [3.5, 12.4, TRACK_Z], [1, 1.4, 0]),
      createSoundWaves(
        addPoints(BUZZER_POSITION, [0.6, 2, 0]),
        addPoints(BUZZER_POSITION, [2, 6.5, 0]),
        palette.action,
      ),
    ],
    viewpoint: GAME_VIEWPOINT,
  }),
];
