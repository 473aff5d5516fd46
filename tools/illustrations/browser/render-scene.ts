import type { IllustrationScene } from '../kit/illustration';
import { createGroup } from '../kit/transforms';
import { createCanvasContext } from './canvas';
import { collectScene } from './collect-scene';
import { createLines } from './create-lines';
import { drawAnnotations } from './draw-annotations';
import { fitCamera } from './fit-camera';
import type { PictureFormat } from './picture-request';
import { renderOutline } from './render-outline';
import { renderer, renderStage } from './stage';

/** Fades the margin to transparent, so that no shadow or cropped part ends in a hard edge. */
function fadeMargin(context: CanvasRenderingContext2D, format: PictureFormat): void {
  const { width, height, marginRatio } = format;
  context.save();
  context.globalCompositeOperation = 'destination-in';
  for (const [endX, endY] of [
    [width, 0],
    [0, height],
  ] as const) {
    const fadeRatio = (marginRatio * height) / (endX + endY);
    const gradient = context.createLinearGradient(0, 0, endX, endY);
    gradient.addColorStop(0, 'transparent');
    gradient.addColorStop(fadeRatio, 'black');
    gradient.addColorStop(1 - fadeRatio, 'black');
    gradient.addColorStop(1, 'transparent');
    context.fillStyle = gradient;
    context.fillRect(0, 0, width, height);
  }
  context.restore();
}

/** Composites the lit scene, its outlines and its annotations. */
export function renderScene(scene: IllustrationScene, format: PictureFormat): HTMLCanvasElement {
  const root = createGroup(...scene.objects);
  const contents = collectScene(root);
  const framing = fitCamera(scene, contents, format);
  for (const { mesh, isEffect, isTranslucent } of contents.meshes) {
    mesh.castShadow = !isEffect;
    mesh.receiveShadow = !isEffect && !isTranslucent;
  }
  const lines = createLines(contents.annotations, framing);

  const { width, height } = format;
  const context = createCanvasContext(width, height);
  renderer.setSize(width, height);
  renderStage(root, createGroup(...lines), framing.camera, scene.hasGroundShadow ?? true);
  context.drawImage(renderer.domElement, 0, 0);
  // The mask is not antialiased, so a slight blur smooths the outline.
  context.filter = 'blur(0.6px)';
  context.drawImage(renderOutline(renderer, contents.meshes, framing.camera), 0, 0);
  context.filter = 'none';
  fadeMargin(context, format);
  drawAnnotations(context, contents.annotations, framing.camera);

  // Materials are not disposed, because that would release their shader programs.
  contents.meshes.forEach(({ mesh }) => mesh.geometry.dispose());
  lines.forEach((line) => line.geometry.dispose());
  return context.canvas;
}
