import type { Object3D } from 'three';
import { createDot, createExtrusion, createGroup, placeObject } from '../../kit';
import type { Point, Point2 } from '../../kit';
import { createSleeve, lightenColor, translateObject } from '../../parts';
import { detachPart } from './actions';
import { createBatteryRemoval, createEmptyCompartment } from './battery-compartment';
import { createScrewHead, createScrewRemoval, createScrewTray } from './screws';

/** A case of two screwed halves, lying face down with its front at y = 0. Points are [x, z]. */
export interface Shell {
  /** Returns the outline, reduced on each side by `inset`. */
  createOutline: (inset: number) => Point2[];
  /** The height of the closed case. */
  height: number;
  color: string;
  screwPositions: readonly Point2[];
  batteryCenter: Point2;
}

/** The height of the surface that carries the parts inside a shell. */
export const SHELL_FLOOR_HEIGHT = 1;

const WALL_THICKNESS = 0.35;

function getBatteryPosition({ batteryCenter: [x, z], height }: Shell): Point {
  return [x, height, z];
}

export function listScrewHoles({ screwPositions, height }: Shell): Point[] {
  return screwPositions.map(([x, z]) => [x, height, z]);
}

/** The lower half, open side up, with its screw posts. */
export function createFrontHalf({ createOutline, height, color, screwPositions }: Shell): Object3D {
  const bevel = 0.45;
  const interior = createOutline(WALL_THICKNESS);
  return createGroup(
    createExtrusion(createOutline(0), SHELL_FLOOR_HEIGHT - 0.05, color, { bevel }),
    translateObject(
      createExtrusion(createOutline(0), height / 2 - bevel - 0.03, color, { holes: [interior] }),
      [0, bevel, 0],
    ),
    translateObject(
      createExtrusion(interior, SHELL_FLOOR_HEIGHT - bevel, lightenColor(color, 0.55)),
      [0, bevel, 0],
    ),
    ...screwPositions.map(([x, z]) =>
      translateObject(createSleeve(0.18, 0.45, [bevel, height / 2], color), [x, 0, z]),
    ),
  );
}

/** The upper half in its closed position, without screws or a battery compartment. */
function createBackHalf(shell: Shell): Object3D {
  const half = createFrontHalf({ ...shell, color: lightenColor(shell.color, 0.12) });
  return placeObject(half, { position: [0, shell.height, 0], scale: [1, -1, 1] });
}

export function createClosedShell(shell: Shell): Object3D {
  return createGroup(
    createFrontHalf(shell),
    createBackHalf(shell),
    ...listScrewHoles(shell).map(createScrewHead),
  );
}

export function createShellBatteryRemoval(shell: Shell): Object3D {
  return createGroup(
    createClosedShell(shell),
    createBatteryRemoval(getBatteryPosition(shell), shell.color),
  );
}

function createUnscrewedBackHalf(shell: Shell): Object3D {
  return createGroup(
    createBackHalf(shell),
    createEmptyCompartment(getBatteryPosition(shell)),
    ...listScrewHoles(shell).map((hole) => createDot(hole, { radius: 0.4 })),
  );
}

function getRightEdge(shell: Shell): number {
  return Math.max(...shell.createOutline(0).map(([x]) => x));
}

/** `trayGap` is the distance from the shell's right edge to the center of the tray. */
export function createShellScrewRemoval(shell: Shell, trayGap = 7): Object3D {
  const rightEdge = getRightEdge(shell);
  return createGroup(
    createFrontHalf(shell),
    createUnscrewedBackHalf(shell),
    createScrewRemoval(listScrewHoles(shell)),
    createScrewTray([rightEdge + 1, shell.height + 3, 0], [rightEdge + trayGap, 0, 0]),
  );
}

/** The front half, with the back half moved by `offset`. */
export function createShellOpening(
  shell: Shell,
  offset: Point,
  arrowStart: Point = [getRightEdge(shell) + 3, shell.height, 0],
): Object3D {
  return createGroup(
    createFrontHalf(shell),
    detachPart(createUnscrewedBackHalf(shell), offset, arrowStart),
  );
}
