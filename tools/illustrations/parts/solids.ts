import { TorusGeometry, Vector3 } from 'three';
import type { Object3D } from 'three';
import { ParametricGeometry } from 'three/addons/geometries/ParametricGeometry.js';
import {
  addPoints,
  createExtrusion,
  createGroup,
  createLathe,
  createMesh,
  createRoundedBox,
  createSphere,
  placeObject,
} from '../kit';
import type { ExtrusionOptions, Point, Point2, Surface } from '../kit';

export function translateObject(object: Object3D, position: Point): Object3D {
  return placeObject(object, { position });
}

/** Lays down an object that spans y = 0 to `length`. Its top points to +X, and it is centered. */
export function layAlongX(object: Object3D, length: number, axisHeight: number): Object3D {
  return placeObject(object, { position: [-length / 2, axisHeight, 0], rotation: [0, 0, -90] });
}

/** Returns `count` copies of `object` at equal angles about the Y axis. */
export function repeatAroundY(object: Object3D, count: number): Object3D {
  return createGroup(
    ...Array.from({ length: count }, (_, index) =>
      placeObject(object.clone(), { rotation: [0, (360 * index) / count, 0] }),
    ),
  );
}

/** Returns `object` together with its reflection along `axis`. */
export function mirrorObject(object: Object3D, axis: 'x' | 'z'): Object3D {
  return createGroup(
    object,
    placeObject(object.clone(), { scale: axis === 'x' ? [-1, 1, 1] : [1, 1, -1] }),
  );
}

/** Creates a rounded box whose bottom face is centered on `base`. */
export function createBlock(
  size: Point,
  base: Point,
  surface: Surface,
  cornerRadius = 0.1,
): Object3D {
  return translateObject(
    createRoundedBox(size, surface, cornerRadius),
    addPoints(base, [0, size[1] / 2, 0]),
  );
}

/** Creates an upright cylinder with rounded edges whose bottom face is centered on `base`. */
export function createCylinder(
  radius: number,
  height: number,
  base: Point,
  surface: Surface,
): Object3D {
  const bevel = Math.min(radius / 6, height / 3, 0.25);
  const profile: Point2[] = [
    [0, 0],
    [radius - bevel, 0],
    [radius - bevel * 0.3, bevel * 0.3],
    [radius, bevel],
    [radius, height - bevel],
    [radius - bevel * 0.3, height - bevel * 0.3],
    [radius - bevel, height],
    [radius - bevel * 1.2, height],
    [0, height],
  ];
  return translateObject(createLathe(profile, surface, radius > 0.6 ? 40 : 20), base);
}

/** Creates an upright pipe on the Y axis from y = `bottom` to y = `top`. */
export function createSleeve(
  innerRadius: number,
  outerRadius: number,
  [bottom, top]: Point2,
  surface: Surface,
): Object3D {
  return createLathe(
    [
      [innerRadius, bottom],
      [outerRadius, bottom],
      [outerRadius, top],
      [innerRadius, top],
      [innerRadius, bottom],
    ],
    surface,
  );
}

/** Creates a horizontal torus about the Y axis at y = `height`. */
export function createTorus(
  radius: number,
  tubeRadius: number,
  height: number,
  surface: Surface,
): Object3D {
  const geometry = new TorusGeometry(radius, tubeRadius, 10, 48);
  return createMesh(geometry.rotateX(Math.PI / 2).translate(0, height, 0), surface);
}

export function createEllipsoid(radii: Point, center: Point, surface: Surface): Object3D {
  return placeObject(createSphere(1, surface), { position: center, scale: radii });
}

/** Extrudes an `outline` of [x, y] points along Z, centered on z = 0. */
export function createUprightExtrusion(
  outline: readonly Point2[],
  depth: number,
  surface: Surface,
  options?: ExtrusionOptions,
): Object3D {
  return placeObject(createExtrusion(outline, depth, surface, options), {
    position: [0, 0, depth / 2],
    rotation: [-90, 0, 0],
  });
}

/** Creates the surface that `getPoint` traces as both of its parameters go from 0 to 1. */
export function createParametricMesh(
  getPoint: (across: number, along: number) => Point,
  surface: Surface,
  [acrossCount, alongCount]: Point2 = [40, 40],
): Object3D {
  const geometry = new ParametricGeometry(
    (across, along, target) => target.set(...getPoint(across, along)),
    acrossCount,
    alongCount,
  );
  return createMesh(geometry, surface);
}

/** Distributes `count` points evenly over a sphere about the origin (Fibonacci lattice). */
export function sampleSphere(radius: number, count: number): Point[] {
  const goldenAngle = Math.PI * (3 - Math.sqrt(5));
  return Array.from({ length: count }, (_, index) =>
    new Vector3()
      .setFromSphericalCoords(radius, Math.acos(1 - (2 * index + 1) / count), index * goldenAngle)
      .toArray(),
  );
}
