import { Object3D } from 'three';
import type { Group } from 'three';
import type { Point, Point2 } from './points';
import { createGroup } from './transforms';

export type BadgeSymbol = 'scissors' | 'check' | 'cross' | 'eye' | 'ear' | 'clock';

/** A depth-tested polyline of constant width. `dashPx` holds the dash and gap lengths. */
export interface LineStyle {
  color: string;
  widthPx: number;
  dashPx?: Point2;
}

/** A mark that is anchored in the scene but sized in pixels, so it is legible at every zoom. */
export type Annotation =
  | ({ kind: 'line' } & LineStyle)
  | { kind: 'arrow'; color: string; isDoubleEnded: boolean }
  | { kind: 'dimension' }
  | { kind: 'waves'; color: string }
  | { kind: 'puff' }
  | { kind: 'label'; text: string; offsetPx: Point2 }
  | { kind: 'badge'; symbol: BadgeSymbol; offsetPx: Point2 };

export interface SceneMetadata {
  anchored?: { annotation: Annotation; points: readonly Point[] };
  isNew?: boolean;
  isEffect?: boolean;
}

export function getMetadata(object: Object3D): SceneMetadata {
  return object.userData;
}

/** Creates an empty object whose local `points` follow the transforms of its ancestors. */
export function createAnnotation(annotation: Annotation, points: readonly Point[]): Object3D {
  const object = new Object3D();
  getMetadata(object).anchored = { annotation, points };
  return object;
}

/** Groups `objects` and gives each one its own dark outline. */
export function markNew(...objects: Object3D[]): Group {
  for (const object of objects) getMetadata(object).isNew = true;
  return createGroup(...objects);
}

/** Excludes `object` from shadows and outlines, as light and motion trails require. */
export function markEffect(object: Object3D): Object3D {
  object.traverse((descendant) => {
    getMetadata(descendant).isEffect = true;
  });
  return object;
}
