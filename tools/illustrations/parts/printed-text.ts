import { CanvasTexture, PlaneGeometry } from 'three';
import type { Object3D } from 'three';
import { createCanvasContext, FONT_FAMILY } from '../browser/canvas';
import { createMesh, createSurface, markEffect, palette } from '../kit';

const FONT_SIZE_PX = 128;

/** Creates lettering in the XY plane, centered on the origin. `fontSize` is in centimeters. */
export function createPrintedText(
  text: string,
  fontSize: number,
  color: string = palette.ink,
): Object3D {
  const widthRatio = text.length * 0.8;
  const context = createCanvasContext(FONT_SIZE_PX * widthRatio, FONT_SIZE_PX);
  context.font = `${FONT_SIZE_PX}px ${FONT_FAMILY}`;
  context.textAlign = 'center';
  context.fillStyle = palette.white;
  context.fillText(text, context.canvas.width / 2, FONT_SIZE_PX * 0.85);
  const surface = createSurface(color, 'rough', {
    alphaMap: new CanvasTexture(context.canvas),
    transparent: true,
    depthWrite: false,
  });
  return markEffect(createMesh(new PlaneGeometry(fontSize * widthRatio, fontSize), surface));
}
