import { Mesh } from 'three';
import type { Object3D, Vector3 } from 'three';
import { convertToVector } from '../kit/points';
import { getMetadata } from '../kit/scene-metadata';
import type { Annotation } from '../kit/scene-metadata';

/** Mask value of parts from earlier steps. The background is 0, and each new part is higher. */
export const EXISTING_PART_ID = 1;

export interface SceneMesh {
  mesh: Mesh;
  partId: number;
  isEffect: boolean;
  isTranslucent: boolean;
}

export interface WorldAnnotation {
  annotation: Annotation;
  points: Vector3[];
}

export interface SceneContents {
  meshes: SceneMesh[];
  annotations: WorldAnnotation[];
}

/** Flattens the tree under `root` into its meshes and its annotations in world coordinates. */
export function collectScene(root: Object3D): SceneContents {
  const contents: SceneContents = { meshes: [], annotations: [] };
  let lastPartId = EXISTING_PART_ID;

  function visitObject(object: Object3D, parentPartId: number): void {
    const { anchored, isNew, isEffect = false } = getMetadata(object);
    const partId = isNew ? ++lastPartId : parentPartId;
    if (object instanceof Mesh) {
      const isTranslucent = [object.material].flat().some((material) => material.opacity < 0.7);
      contents.meshes.push({ mesh: object, partId, isEffect, isTranslucent });
    }
    if (anchored) {
      const points = anchored.points.map((point) => object.localToWorld(convertToVector(point)));
      contents.annotations.push({ annotation: anchored.annotation, points });
    }
    object.children.forEach((child) => visitObject(child, partId));
  }

  root.updateMatrixWorld(true);
  visitObject(root, EXISTING_PART_ID);
  return contents;
}
