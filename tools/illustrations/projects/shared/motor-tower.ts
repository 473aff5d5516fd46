import type { Object3D } from 'three';
import {
  addPoints,
  closePath,
  convertToPoints,
  createCurvedSheet,
  createExtrusion,
  createGroup,
  createLine,
  createRingPoints,
  createSurface,
  palette,
  placeObject,
} from '../../kit';
import type { Point } from '../../kit';
import { createMotor, createPropeller, mirrorObject, mirrorOutline, MOTOR } from '../../parts';

// The Fan Car's triangular tower. Its rear face is at x = 0, and its front edge points to +X.
export const TOWER = { side: 3, height: 5 } as const;
/** Center of the motor's underside. */
export const MOTOR_SEAT: Point = [1.1, TOWER.height, 0];

const TOWER_DEPTH = (TOWER.side * Math.sqrt(3)) / 2;

/** Returns a point just outside the tower's +Z face. */
function getFacePoint(x: number, y: number): Point {
  return [x, y, (TOWER.side / 2) * (1 - x / TOWER_DEPTH) + 0.07];
}

/** Creates a tape piece through `rows` on the +Z side, and its reflection on the -Z side. */
function createMirroredTape(rows: Point[][]): Object3D {
  return mirrorObject(createCurvedSheet(rows, { stock: 'card', color: palette.tape }), 'z');
}

export function createTower(): Object3D {
  const outline = mirrorOutline([
    [TOWER_DEPTH, 0],
    [0, TOWER.side / 2],
  ]);
  const interior = mirrorOutline([
    [TOWER_DEPTH - 0.6, 0],
    [0.3, TOWER.side / 2 - 0.52],
  ]);
  const edges = [
    ...[outline, interior].map((contour) => closePath(convertToPoints(contour, TOWER.height))),
    ...outline.map(([x, z]) => [0, TOWER.height].map((y): Point => [x, y, z])),
  ];
  return createGroup(
    createExtrusion(outline, TOWER.height, createSurface(palette.cardboard, 'rough'), {
      holes: [interior],
    }),
    ...edges.map((edge) => createLine(edge, { color: palette.cardboardDark, widthPx: 3 })),
    createMirroredTape(
      [1.7, TOWER_DEPTH + 0.1].map((x) => [getFacePoint(x, 1.9), getFacePoint(x, 3.5)]),
    ),
  );
}

export function createTowerFootTape(): Object3D {
  return createMirroredTape(
    [0.5, 1.7].map((x) => [
      getFacePoint(x, 1.4),
      getFacePoint(x, 0.06),
      addPoints(getFacePoint(x, 0.06), [0.8, 0, 1.4]),
    ]),
  );
}

/** Creates the motor taped on the tower, with its propeller turned by `bladeAngle` degrees. */
export function createTowerFan(bladeAngle: number): Object3D {
  const fan = createGroup(
    createMotor(),
    placeObject(createPropeller({ color: palette.blue }), {
      position: [1.9, MOTOR.radius, 0],
      rotation: [0, bladeAngle, -90],
    }),
  );
  const strap = createMirroredTape(
    [0.1, 1.1].map((x) => [
      ...createRingPoints([x, TOWER.height + MOTOR.radius, 0], 'x', MOTOR.radius + 0.06, 0, 100),
      getFacePoint(x, TOWER.height),
      getFacePoint(x, TOWER.height - 2),
    ]),
  );
  return createGroup(placeObject(fan, { position: MOTOR_SEAT, rotation: [0, 180, 0] }), strap);
}
