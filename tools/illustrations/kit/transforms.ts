import { Box3, Group, MathUtils, Vector3 } from 'three';
import type { Object3D } from 'three';
import { convertToVector } from './points';
import type { Point } from './points';

export interface Placement {
  position?: Point;
  /** Degrees about the fixed X axis, then the fixed Y axis, then the fixed Z axis. */
  rotation?: Point;
  scale?: number | Point;
}

export function createGroup(...objects: Object3D[]): Group {
  const group = new Group();
  objects.forEach((object) => group.add(object));
  return group;
}

/** Wraps `object` in a group that is scaled, rotated and then translated, so calls can be nested. */
export function placeObject(
  object: Object3D,
  { position = [0, 0, 0], rotation = [0, 0, 0], scale = 1 }: Placement,
): Group {
  const group = createGroup(object);
  group.position.set(...position);
  group.rotation.setFromVector3(convertToVector(rotation).multiplyScalar(MathUtils.DEG2RAD), 'ZYX');
  group.scale.fromArray(typeof scale === 'number' ? [scale, scale, scale] : scale);
  return group;
}

/** Moves the origin of `object` to `start` and points its `localAxis` at `end`. */
export function alignObject(
  object: Object3D,
  start: Point,
  end: Point,
  localAxis: Point = [0, 1, 0],
): Group {
  const group = placeObject(object, { position: start });
  const direction = convertToVector(end).sub(group.position).normalize();
  group.quaternion.setFromUnitVectors(convertToVector(localAxis), direction);
  return group;
}

/** Rotates `object` by `angle` degrees about the line from `start` to `end` (right-hand rule). */
export function rotateAboutHinge(object: Object3D, start: Point, end: Point, angle: number): Group {
  const centered = placeObject(object, { position: convertToVector(start).negate().toArray() });
  const group = placeObject(centered, { position: start });
  const axis = new Vector3(...end).sub(group.position).normalize();
  group.quaternion.setFromAxisAngle(axis, MathUtils.degToRad(angle));
  return group;
}

/** Translates `object` vertically so that its lowest vertex is at `height`. */
export function placeOnGround(object: Object3D, height = 0): Group {
  const bounds = new Box3().setFromObject(object, true);
  return placeObject(object, { position: [0, height - bounds.min.y, 0] });
}

/** Rotates `object` half a turn about X, so that y = 0 and y = `height` swap. */
export function invertObject(object: Object3D, height: number): Group {
  return placeObject(object, { position: [0, height, 0], rotation: [180, 0, 0] });
}
