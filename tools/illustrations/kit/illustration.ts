import type { Object3D } from 'three';
import type { Point } from './points';

/** Directions from the scene to the camera. */
export const viewpoints = {
  standard: [0.62, 0.62, 1],
  left: [-0.62, 0.62, 1],
  high: [0.3, 1.3, 1],
  top: [0, 1, 0.12],
  low: [0.45, 0.28, 1],
  front: [0, 0.2, 1],
} as const satisfies Record<string, Point>;

export interface IllustrationScene {
  objects: Object3D[];
  /** Direction from the scene to the camera. Defaults to `viewpoints.standard`. */
  viewpoint?: Point;
  /** Frames this sphere instead of all objects. */
  closeUp?: { center: Point; radius: number };
  /** Set to false for a scene in mid-air. */
  hasGroundShadow?: boolean;
}

/** Builds one picture's scene. It runs in the browser, only when that picture is rendered. */
export type Illustration = () => IllustrationScene;

/** The `illustrations` export of a module in materials/ or app/, keyed by output file name. */
export type IllustrationRecord = Record<string, Illustration>;
