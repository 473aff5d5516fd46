import { Color, DoubleSide, Mesh, MeshBasicMaterial, Scene, WebGLRenderTarget } from 'three';
import type { Camera, WebGLRenderer } from 'three';
import { palette } from '../kit/palette';
import { createCanvasContext } from './canvas';
import { EXISTING_PART_ID } from './collect-scene';
import type { SceneMesh } from './collect-scene';
import { computeOutline } from './compute-outline';

const maskTarget = new WebGLRenderTarget();

/** Creates a copy of a mesh that writes its part id to the red channel. */
function createMaskMesh({ mesh, partId, isTranslucent }: SceneMesh): Mesh {
  // A new part keeps its outline behind an existing translucent part.
  const isOccluder = !isTranslucent || partId > EXISTING_PART_ID;
  const color = new Color(partId / 255, 0, 0);
  const material = new MeshBasicMaterial({ color, side: DoubleSide, depthWrite: isOccluder });
  const maskMesh = new Mesh(mesh.geometry, material);
  maskMesh.renderOrder = isOccluder ? 1 : 0;
  maskMesh.matrixAutoUpdate = false;
  maskMesh.matrix.copy(mesh.matrixWorld);
  return maskMesh;
}

/** Renders the part id mask, and returns a transparent canvas that holds only the outlines. */
export function renderOutline(
  renderer: WebGLRenderer,
  meshes: SceneMesh[],
  camera: Camera,
): HTMLCanvasElement {
  const { width, height } = renderer.domElement;
  const scene = new Scene();
  meshes.filter(({ isEffect }) => !isEffect).forEach((mesh) => scene.add(createMaskMesh(mesh)));
  const pixels = new Uint8Array(4 * width * height);
  maskTarget.setSize(width, height);
  renderer.setRenderTarget(maskTarget);
  renderer.render(scene, camera);
  renderer.readRenderTargetPixels(maskTarget, 0, 0, width, height, pixels);
  renderer.setRenderTarget(null);

  const partIds = new Uint8Array(width * height);
  for (let row = 0; row < height; row += 1) {
    // WebGL rows run from bottom to top.
    const sourceOffset = (height - 1 - row) * width;
    for (let column = 0; column < width; column += 1) {
      partIds[row * width + column] = pixels[4 * (sourceOffset + column)] ?? 0;
    }
  }

  const image = new ImageData(width, height);
  const channels = image.data;
  computeOutline(partIds, width).forEach((alpha, index) => {
    channels[4 * index + 3] = alpha;
  });
  const context = createCanvasContext(width, height);
  context.putImageData(image, 0, 0);
  context.globalCompositeOperation = 'source-in';
  context.fillStyle = palette.ink;
  context.fillRect(0, 0, width, height);
  return context.canvas;
}
