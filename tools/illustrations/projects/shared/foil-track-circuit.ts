import { CatmullRomCurve3 } from 'three';
import type { Object3D } from 'three';
import {
  addPoints,
  convertToVector,
  createGroup,
  createHelixPoints,
  createRingPoints,
  createRoundedBox,
  createTapeBridge,
  createTapePatch,
  createTube,
  palette,
  placeObject,
} from '../../kit';
import type { Placement, Point } from '../../kit';
import {
  createBuzzer,
  createCylinder,
  createMetal,
  mirrorObject,
  translateObject,
} from '../../parts';
import { createLead, createTapedHolder } from './battery-wiring';

// The parts of the Steady Hand Game, each at its position on a box whose top is y = 0.
export const TRACK_LEG_X = 9;
export const TRACK_Z = -3;
export const LOOP_RADIUS = 1.5;
const WAND_LENGTH = 10;
export const BUZZER_POSITION: Point = [2.4, 0, 6.6];
export const GAME_HOLDER_PLACEMENT: Placement = { position: [-8.5, 0, 7] };

const ROPE_RADIUS = 0.3;
const TRACK_SPLICE: Point = [-4.6, 0.25, 2.2];
const BUZZER_SPLICE: Point = [-2, 0.25, 8.4];
const WAND_SPLICE: Point = [6.6, 0.25, 7];

/** Creates two foil strands that are twisted about a smooth curve through `points`. */
function createFoilRope(points: readonly Point[]): Object3D {
  const curve = new CatmullRomCurve3(points.map(convertToVector));
  const segmentCount = Math.ceil(curve.getLength() * 3);
  const { normals } = curve.computeFrenetFrames(segmentCount);
  const strands = [0, Math.PI].map((phase) => {
    const path = normals.map((normal, index) => {
      const ratio = index / segmentCount;
      const offset = normal.clone().applyAxisAngle(curve.getTangentAt(ratio), phase + index * 0.8);
      return curve.getPointAt(ratio).addScaledVector(offset, 0.11).toArray();
    });
    return createTube(path, ROPE_RADIUS - 0.08, createMetal());
  });
  return createGroup(...strands);
}

export function createFoilTrack(): Object3D {
  const leftHalf: Point[] = [
    [-TRACK_LEG_X, ROPE_RADIUS, 3.4],
    [-TRACK_LEG_X, ROPE_RADIUS, 0.7],
    [-TRACK_LEG_X, 1, 0],
    [-TRACK_LEG_X, 3.5, 0],
    [-8.6, 8, 0],
    [-5.6, 10.5, 0],
    [-2.6, 8, 0],
  ];
  const rightHalf = leftHalf.map(([x, y, z]): Point => [-x, y, -z]).reverse();
  return translateObject(createFoilRope([...leftHalf, [0, 5.6, 0], ...rightHalf]), [0, 0, TRACK_Z]);
}

/** Creates a level loop about the origin, with its handle along +Z. */
export function createWand(): Object3D {
  return createGroup(
    createFoilRope(createRingPoints([0, 0, 0], 'y', LOOP_RADIUS)),
    createFoilRope([
      [0, 0, LOOP_RADIUS],
      [0, 0, WAND_LENGTH],
    ]),
  );
}

/** Creates bare wire wound around a rope that runs along Z and ends at `end`. */
function createWireCoil(end: Point): Object3D {
  return createTube(
    createHelixPoints(addPoints(end, [0, 0, -1.1]), end, ROPE_RADIUS + 0.06, 4),
    0.09,
    createMetal(palette.copper),
  );
}

export function createWiredWand(placement: Placement): Object3D {
  const wand = placeObject(
    createGroup(createWand(), createWireCoil([0, 0, WAND_LENGTH])),
    placement,
  );
  const exitPoints = [0, 1].map((offset) =>
    wand.localToWorld(convertToVector([0, 0, WAND_LENGTH + offset])).toArray(),
  );
  return createGroup(
    wand,
    createLead(
      [...exitPoints, [12, 0.3, 9.8], [9.4, 0.25, 10], [8.4, 0.25, 7.4], WAND_SPLICE],
      palette.blue,
    ),
  );
}

export function createTrackWire(): Object3D {
  const footTip: Point = [-TRACK_LEG_X, ROPE_RADIUS, TRACK_Z + 3.4];
  return createGroup(
    createWireCoil(footTip),
    createLead([footTip, [-8.8, 0.2, 1.7], [-7.2, 0.2, 2.3], TRACK_SPLICE], palette.green),
  );
}

export function createRestZones(): Object3D[] {
  return [-TRACK_LEG_X, TRACK_LEG_X].map((x) =>
    createCylinder(ROPE_RADIUS + 0.2, 3, [x, 0.2, TRACK_Z], palette.tape),
  );
}

export function createFootTapes(): Object3D[] {
  return [-1, 1].map((side) =>
    createTapeBridge(ROPE_RADIUS + 0.14, {
      position: [side * TRACK_LEG_X, 0, TRACK_Z - side * 1.9],
      width: 3.5,
      length: 4.4,
    }),
  );
}

function createTapedSplice(center: Point): Object3D {
  return translateObject(createRoundedBox([1.6, 0.55, 0.7], palette.tape, 0.2), center);
}

export function createConnectedBuzzer(): Object3D {
  const buzzer = createGroup(
    placeObject(createBuzzer(), { rotation: [0, 90, 0] }),
    mirrorObject(createTapePatch({ position: [0, 0.19, 1.75], length: 2.6, width: 1 }), 'z'),
  );
  return createGroup(
    translateObject(buzzer, BUZZER_POSITION),
    createLead(
      [addPoints(BUZZER_POSITION, [-1, 0.3, 0.5]), [0, 0.25, 8.2], BUZZER_SPLICE],
      palette.red,
    ),
    createLead(
      [addPoints(BUZZER_POSITION, [1, 0.3, -0.5]), [4.8, 0.25, 6.7], WAND_SPLICE],
      palette.ink,
    ),
    createTapedSplice(WAND_SPLICE),
  );
}

export function createConnectedHolder(hasCells: boolean): Object3D {
  return createGroup(
    placeObject(createTapedHolder(hasCells), GAME_HOLDER_PLACEMENT),
    createLead([[-5.4, 0.6, 7.75], [-3.8, 0.3, 8.3], BUZZER_SPLICE], palette.red),
    createLead(
      [[-5.4, 0.6, 6.25], [-2.6, 0.25, 5.4], [-2.2, 0.25, 2.7], TRACK_SPLICE],
      palette.ink,
    ),
    ...[BUZZER_SPLICE, TRACK_SPLICE].map(createTapedSplice),
  );
}
