import { Box2, OrthographicCamera, Vector2, Vector3 } from 'three';
import { viewpoints } from '../kit/illustration';
import type { IllustrationScene } from '../kit/illustration';
import { convertToVector } from '../kit/points';
import type { SceneContents } from './collect-scene';
import { measureAnnotation } from './draw-annotations';
import type { PictureFormat } from './picture-request';

const CAMERA_DISTANCE = 600;
const FIT_ITERATION_COUNT = 8;

export interface Framing {
  camera: OrthographicCamera;
  centimetersPerPixel: number;
}

function projectToViewPlane(point: Vector3, camera: OrthographicCamera): Vector2 {
  const { x, y } = point.clone().applyMatrix4(camera.matrixWorldInverse);
  return new Vector2(x, y);
}

function computeScale(bounds: Box2, { width, height, marginRatio }: PictureFormat): number {
  const size = bounds.getSize(new Vector2());
  const marginsPx = 2 * marginRatio * height;
  return Math.max(size.x / (width - marginsPx), size.y / (height - marginsPx));
}

function computeContentBounds(
  { meshes, annotations }: SceneContents,
  camera: OrthographicCamera,
  format: PictureFormat,
): Box2 {
  const bounds = new Box2();
  const vertex = new Vector3();
  for (const { mesh } of meshes) {
    const positions = mesh.geometry.getAttribute('position');
    for (let index = 0; index < positions.count; index += 1) {
      vertex.fromBufferAttribute(positions, index).applyMatrix4(mesh.matrixWorld);
      bounds.expandByPoint(projectToViewPlane(vertex, camera));
    }
  }
  // An annotation's size in centimeters depends on the scale, so the bounds converge by iteration.
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration += 1) {
    const scale = computeScale(bounds, format);
    for (const { annotation, points } of annotations) {
      const { min, max } = measureAnnotation(annotation);
      for (const { x, y } of points.map((point) => projectToViewPlane(point, camera))) {
        bounds.expandByPoint(new Vector2(x + min.x * scale, y - min.y * scale));
        bounds.expandByPoint(new Vector2(x + max.x * scale, y - max.y * scale));
      }
    }
  }
  return bounds;
}

/** Fits an orthographic camera to the close-up, or else to every vertex and annotation. */
export function fitCamera(
  { viewpoint = viewpoints.standard, closeUp }: IllustrationScene,
  contents: SceneContents,
  format: PictureFormat,
): Framing {
  const camera = new OrthographicCamera();
  camera.position.copy(convertToVector(viewpoint).setLength(CAMERA_DISTANCE));
  camera.lookAt(0, 0, 0);
  camera.updateMatrixWorld();

  const bounds = closeUp
    ? new Box2().setFromCenterAndSize(
        projectToViewPlane(convertToVector(closeUp.center), camera),
        new Vector2().setScalar(2 * closeUp.radius),
      )
    : computeContentBounds(contents, camera, format);
  const centimetersPerPixel = computeScale(bounds, format);
  if (!(centimetersPerPixel > 0)) {
    throw new Error('objects must contain at least one mesh, and no vertex may be NaN');
  }

  const center = bounds.getCenter(new Vector2());
  camera.left = center.x - (centimetersPerPixel * format.width) / 2;
  camera.right = center.x + (centimetersPerPixel * format.width) / 2;
  camera.bottom = center.y - (centimetersPerPixel * format.height) / 2;
  camera.top = center.y + (centimetersPerPixel * format.height) / 2;
  camera.far = 2 * CAMERA_DISTANCE;
  camera.updateProjectionMatrix();
  return { camera, centimetersPerPixel };
}
