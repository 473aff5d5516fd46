import type { Group } from 'three';
import { palette } from './palette';
import { addPoints, convertToVector, createArcPoints } from './points';
import type { Axis, Point, Point2 } from './points';
import { createBentSheet, createCurvedSheet, createSheet } from './sheets';
import type { SheetStyle } from './sheets';
import { placeObject } from './transforms';
import type { Placement } from './transforms';

const TAPE_STYLE: SheetStyle = { stock: 'card', color: palette.tape };
const TAPE_WIDTH = 1.8;
/** Distance between tape and the surface under it, which prevents z-fighting. */
const TAPE_CLEARANCE = 0.05;

export interface TapeOptions extends Placement {
  length?: number;
  width?: number;
}

/** Creates a flat piece with serrated ends. It runs along X and faces up before `rotation`. */
export function createTapePatch({
  length = 4,
  width = TAPE_WIDTH,
  ...placement
}: TapeOptions = {}): Group {
  const rightEnd = Array.from({ length: 9 }, (_, index): Point2 => [
    length / 2 - (index % 2) * width * 0.08,
    width * (index / 8 - 0.5),
  ]);
  const outline = [...rightEnd, ...rightEnd.map(([x, z]): Point2 => [-x, -z])];
  return placeObject(createSheet(outline, { ...TAPE_STYLE, thickness: TAPE_CLEARANCE }), placement);
}

/** Creates a piece over a rod that lies along Z. `position` is where the rod meets the surface. */
export function createTapeBridge(
  rodRadius: number,
  { length = 2 * rodRadius + 2.8, width = TAPE_WIDTH, ...placement }: TapeOptions = {},
): Group {
  const radius = rodRadius + TAPE_CLEARANCE;
  const profile: Point2[] = [
    [length / 2, TAPE_CLEARANCE],
    [radius * 1.25, TAPE_CLEARANCE],
    ...createArcPoints(radius, 15, 165, [0, rodRadius]),
    [-radius * 1.25, TAPE_CLEARANCE],
    [-length / 2, TAPE_CLEARANCE],
  ];
  return placeObject(createBentSheet(profile, width, TAPE_STYLE), placement);
}

/** Creates a band around a cylinder of `radius` that runs along `axis` through `center`. */
export function createTapeWrap(
  center: Point,
  axis: Axis,
  radius: number,
  width = TAPE_WIDTH,
): Group {
  const rotations: Record<Axis, Point> = { x: [0, 90, 0], y: [90, 0, 0], z: [0, 0, 0] };
  const band = createBentSheet(
    createArcPoints(radius + TAPE_CLEARANCE, -90, 270),
    width,
    TAPE_STYLE,
  );
  return placeObject(band, { position: center, rotation: rotations[axis] });
}

/** Creates a strip whose center line is `points`. `widthVector` spans it from edge to edge. */
export function createTapeStrip(points: readonly Point[], widthVector: Point): Group {
  const rows = [-0.5, 0.5].map((ratio) => {
    const offset = convertToVector(widthVector).multiplyScalar(ratio).toArray();
    return points.map((point) => addPoints(point, offset));
  });
  return createCurvedSheet(rows, TAPE_STYLE);
}
