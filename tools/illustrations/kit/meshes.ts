import {
  CatmullRomCurve3,
  CylinderGeometry,
  ExtrudeGeometry,
  LatheGeometry,
  MathUtils,
  Mesh,
  Path,
  PlaneGeometry,
  Shape,
  SphereGeometry,
  TubeGeometry,
  Vector2,
} from 'three';
import type { BufferGeometry, Group } from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { toCreasedNormals } from 'three/addons/utils/BufferGeometryUtils.js';
import { convertToVector } from './points';
import type { Point, Point2 } from './points';
import { resolveSurface } from './surfaces';
import type { Surface } from './surfaces';
import { alignObject, createGroup, placeObject } from './transforms';

const CREASE_ANGLE = MathUtils.degToRad(35);

function convertToVectors(points: readonly Point2[]): Vector2[] {
  return points.map((point) => new Vector2(...point));
}

export function createMesh(geometry: BufferGeometry, surface: Surface): Mesh {
  return new Mesh(geometry, resolveSurface(surface));
}

/** Creates a mesh that is shaded smoothly except across edges sharper than `CREASE_ANGLE`. */
function createCreasedMesh(geometry: BufferGeometry, surface: Surface): Mesh {
  return createMesh(toCreasedNormals(geometry, CREASE_ANGLE), surface);
}

/** Revolves a `profile` of [radius, y] points about the Y axis. */
export function createLathe(profile: readonly Point2[], surface: Surface, segmentCount = 48): Mesh {
  return createCreasedMesh(new LatheGeometry(convertToVectors(profile), segmentCount), surface);
}

export interface TubeOptions {
  isClosed?: boolean;
  /** 0 gives straight segments with tight corners; the default gives a smooth curve. */
  tension?: number;
}

/** Sweeps a circle along a curve through `points`. Open ends are rounded. */
export function createTube(
  points: readonly Point[],
  radius: number,
  surface: Surface,
  { isClosed = false, tension }: TubeOptions = {},
): Group {
  const curveType = tension === undefined ? 'centripetal' : 'catmullrom';
  const curve = new CatmullRomCurve3(points.map(convertToVector), isClosed, curveType, tension);
  const segmentCount = MathUtils.clamp(points.length * 24, 48, 600);
  curve.arcLengthDivisions = segmentCount * 4;
  const endCaps = (isClosed ? [] : [0, 1]).map((ratio) =>
    placeObject(createMesh(new SphereGeometry(radius, 10, 8), surface), {
      position: curve.getPoint(ratio).toArray(),
    }),
  );
  const geometry = new TubeGeometry(curve, segmentCount, radius, 10, isClosed);
  return createGroup(createMesh(geometry, surface), ...endCaps);
}

/** Creates a solid cylinder from `start` to `end`. An `endRadius` of 0 gives a cone. */
export function createRod(
  start: Point,
  end: Point,
  radius: number,
  surface: Surface,
  endRadius = radius,
): Group {
  const length = convertToVector(start).distanceTo(convertToVector(end));
  const geometry = new CylinderGeometry(endRadius, radius, length, radius > 0.6 ? 48 : 16);
  return alignObject(createMesh(geometry.translate(0, length / 2, 0), surface), start, end);
}

export interface ExtrusionOptions {
  holes?: readonly (readonly Point2[])[];
  /** Radius of the rounded edge, which lies inside the given size. */
  bevel?: number;
}

/** Extrudes an `outline` of [x, z] points from y = 0 up to y = `thickness`. */
export function createExtrusion(
  outline: readonly Point2[],
  thickness: number,
  surface: Surface,
  { holes = [], bevel = 0 }: ExtrusionOptions = {},
): Mesh {
  const shape = new Shape(convertToVectors(outline));
  shape.holes.push(...holes.map((hole) => new Path(convertToVectors(hole))));
  const geometry = new ExtrudeGeometry(shape, {
    depth: thickness - 2 * bevel,
    bevelEnabled: bevel > 0,
    bevelSize: bevel,
    bevelThickness: bevel,
    bevelOffset: -bevel,
    bevelSegments: 3,
  });
  return createMesh(geometry.rotateX(Math.PI / 2).translate(0, thickness - bevel, 0), surface);
}

/** Creates a box of `size` [x, y, z] that is centered on the origin. */
export function createRoundedBox(size: Point, surface: Surface, cornerRadius = 0.1): Mesh {
  return createMesh(new RoundedBoxGeometry(...size, 3, cornerRadius), surface);
}

/** Creates a sphere that is centered on the origin. */
export function createSphere(radius: number, surface: Surface): Mesh {
  const segmentCount = radius > 0.6 ? 40 : 16;
  return createMesh(new SphereGeometry(radius, segmentCount, segmentCount * 0.75), surface);
}

/** Creates a surface through a grid of points. All `rows` must have the same length. */
export function createLoft(rows: readonly (readonly Point[])[], surface: Surface): Mesh {
  const columnCount = rows[0]?.length ?? 0;
  const geometry = new PlaneGeometry(1, 1, columnCount - 1, rows.length - 1);
  return createCreasedMesh(geometry.setFromPoints(rows.flat().map(convertToVector)), surface);
}
