import { Vector2 } from 'three';
import { palette } from '../kit/palette';
import type { Annotation, BadgeSymbol } from '../kit/scene-metadata';
import { createCanvasContext, createPolyline, fillPath, FONT_FAMILY, strokePath } from './canvas';

export type Callout = Extract<Annotation, { kind: 'label' | 'badge' }>;

// 48 px of a 1200 px picture is 14 points on a phone that shows the picture 350 points wide.
const LABEL_FONT = `48px ${FONT_FAMILY}`;
const LABEL_HEIGHT_PX = 70;
const LABEL_PADDING_PX = 22;
const BADGE_DIAMETER_PX = 96;
const FRAME_INSET_PX = 16;

/** SVG path data centered on the origin, in pixels. */
const BADGE_STYLES: Record<BadgeSymbol, { color: string; pathData: string }> = {
  scissors: {
    color: palette.cutLine,
    pathData: 'M-9-9L26 18M-9 9L26-18M-7-14a9 9 0 1 0 0 .1M-7 14a9 9 0 1 0 0 .1',
  },
  check: { color: '#12A472', pathData: 'M-20 2L-6 16L21-14' },
  cross: { color: palette.cutLine, pathData: 'M-16-16L16 16M16-16L-16 16' },
  eye: { color: palette.action, pathData: 'M-30 0Q0-36 30 0Q0 36-30 0M5 0a5 5 0 1 0 0 .1' },
  ear: {
    color: palette.action,
    pathData: 'M-17-9A18 18 0 1 1 13 4Q6 10 5 18A10 10 0 0 1-14 19M-5-8A6 6 0 1 1 2-2',
  },
  clock: { color: palette.action, pathData: 'M26 0a26 26 0 1 0 0 .1M0-14V1L10 8' },
};

const measuringContext = createCanvasContext(1, 1);

export function measureCallout(callout: Callout): Vector2 {
  if (callout.kind === 'badge') return new Vector2(BADGE_DIAMETER_PX, BADGE_DIAMETER_PX);
  measuringContext.font = LABEL_FONT;
  const width = measuringContext.measureText(callout.text).width + 2 * LABEL_PADDING_PX;
  return new Vector2(Math.max(width, LABEL_HEIGHT_PX), LABEL_HEIGHT_PX);
}

function drawLeaderLine(context: CanvasRenderingContext2D, anchor: Vector2, end: Vector2): void {
  const path = createPolyline([end, anchor]);
  path.arc(anchor.x, anchor.y, 4, 0, 2 * Math.PI);
  strokePath(context, path, palette.white, 11);
  strokePath(context, path, palette.ink, 5);
}

/** Draws a label or badge at its offset from `anchor`, clamped to the frame. */
export function drawCallout(
  context: CanvasRenderingContext2D,
  callout: Callout,
  anchor: Vector2,
): void {
  const size = measureCallout(callout);
  const offset = new Vector2(...callout.offsetPx);
  const minimum = size.clone().divideScalar(2).addScalar(FRAME_INSET_PX);
  const maximum = new Vector2(context.canvas.width, context.canvas.height).sub(minimum);
  const center = anchor.clone().add(offset).clamp(minimum, maximum);
  if (offset.length() > 0) drawLeaderLine(context, anchor, center);

  const background = new Path2D();
  background.roundRect(-size.x / 2, -size.y / 2, size.x, size.y, size.y / 2);
  context.save();
  context.translate(center.x, center.y);
  if (callout.kind === 'badge') {
    const { color, pathData } = BADGE_STYLES[callout.symbol];
    fillPath(context, background, color);
    strokePath(context, background, palette.white, 6);
    strokePath(context, new Path2D(pathData), palette.white, 7);
  } else {
    fillPath(context, background, palette.white);
    strokePath(context, background, palette.ink, 4);
    context.font = LABEL_FONT;
    context.textAlign = 'center';
    context.fillStyle = palette.ink;
    context.fillText(callout.text, 0, 16);
  }
  context.restore();
}
