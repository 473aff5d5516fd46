import { Box2, Vector2 } from 'three';
import type { Camera, Vector3 } from 'three';
import { palette } from '../kit/palette';
import type { Annotation } from '../kit/scene-metadata';
import { createPolyline, fillPath, strokePath } from './canvas';
import type { WorldAnnotation } from './collect-scene';
import { drawCallout, measureCallout } from './draw-callouts';
import type { Callout } from './draw-callouts';

const ARROW_WIDTH_PX = 15;
const ARROWHEAD_LENGTH_PX = 40;
/** Total width that the white border adds to a stroke. */
const CASING_WIDTH_PX = 10;
const STROKE_EXTENTS_PX = { line: 4, dimension: 16, arrow: 26, waves: 70, puff: 64 };

function isCallout(annotation: Annotation): annotation is Callout {
  return annotation.kind === 'label' || annotation.kind === 'badge';
}

/** Returns the pixel bounds that `annotation` occupies around each of its points. */
export function measureAnnotation(annotation: Annotation): Box2 {
  if (isCallout(annotation)) {
    const center = new Vector2(...annotation.offsetPx);
    return new Box2().setFromCenterAndSize(center, measureCallout(annotation));
  }
  return new Box2(new Vector2(), new Vector2()).expandByScalar(STROKE_EXTENTS_PX[annotation.kind]);
}

/** Splits a polyline into an arrowhead at its first point and the remaining shaft. */
function splitArrowhead(points: Vector2[]): { head: Path2D; shaft: Vector2[] } {
  const [tip = new Vector2()] = points;
  const shaft = points.slice(
    points.findIndex((point) => point.distanceTo(tip) > ARROWHEAD_LENGTH_PX),
  );
  const axis = (shaft[0] ?? tip).clone().sub(tip).setLength(ARROWHEAD_LENGTH_PX);
  const base = tip.clone().add(axis);
  const halfWidth = new Vector2(-axis.y, axis.x).multiplyScalar(0.55);
  const head = createPolyline([tip, base.clone().add(halfWidth), base.clone().sub(halfWidth), tip]);
  return { head, shaft: [base, ...shaft] };
}

function drawArrow(
  context: CanvasRenderingContext2D,
  points: Vector2[],
  { color, isDoubleEnded }: Extract<Annotation, { kind: 'arrow' }>,
): void {
  const front = splitArrowhead(points.toReversed());
  const back = isDoubleEnded ? splitArrowhead(front.shaft.toReversed()) : undefined;
  const shaft = createPolyline((back ?? front).shaft);
  const heads = front.head;
  if (back) heads.addPath(back.head);
  strokePath(context, shaft, palette.white, ARROW_WIDTH_PX + CASING_WIDTH_PX);
  strokePath(context, heads, palette.white, 8 + CASING_WIDTH_PX);
  strokePath(context, shaft, color, ARROW_WIDTH_PX);
  strokePath(context, heads, color, 8);
  fillPath(context, heads, color);
}

/** Strokes SVG path data whose X axis runs from the first point to the second. */
function drawAlongSegment(
  context: CanvasRenderingContext2D,
  [start = new Vector2(), end = start]: Vector2[],
  createPathData: (length: number) => string,
  color: string,
  widthPx: number,
): void {
  const path = new Path2D(createPathData(start.distanceTo(end)));
  context.save();
  context.translate(start.x, start.y);
  context.rotate(end.clone().sub(start).angle());
  strokePath(context, path, palette.white, widthPx + Math.min(widthPx, CASING_WIDTH_PX));
  strokePath(context, path, color, widthPx);
  context.restore();
}

function createDimensionPathData(length: number): string {
  return `M0-14V14M0 0H${length}m0-14v28`;
}

function createWavesPathData(length: number): string {
  return [1, 2, 3]
    .map((rank) => {
      const halfHeight = 10 + 20 * rank;
      return `M${(length * rank) / 3 - halfHeight / 3} ${-halfHeight}q${halfHeight * 0.7} ${halfHeight} 0 ${2 * halfHeight}`;
    })
    .join('');
}

function createPuffPathData(length: number): string {
  return [
    `M0 0H${length}`,
    `M${length * 0.1} -20L${length * 0.7} -30a15 15 0 1 0-16-20`,
    `M${length * 0.1} 20L${length * 0.55} 28a15 15 0 1 1-16 20`,
  ].join('');
}

/** Draws the screen-space annotations over the picture, with callouts on top. */
export function drawAnnotations(
  context: CanvasRenderingContext2D,
  annotations: WorldAnnotation[],
  camera: Camera,
): void {
  function projectToPixel(point: Vector3): Vector2 {
    const { x, y } = point.clone().project(camera);
    return new Vector2(((1 + x) * context.canvas.width) / 2, ((1 - y) * context.canvas.height) / 2);
  }

  for (const { annotation, points } of annotations) {
    const pixels = points.map(projectToPixel);
    if (annotation.kind === 'arrow') {
      drawArrow(context, pixels, annotation);
    } else if (annotation.kind === 'dimension') {
      drawAlongSegment(context, pixels, createDimensionPathData, palette.ink, 5);
    } else if (annotation.kind === 'waves') {
      drawAlongSegment(context, pixels, createWavesPathData, annotation.color, 11);
    } else if (annotation.kind === 'puff') {
      drawAlongSegment(context, pixels, createPuffPathData, palette.water, 9);
    }
  }
  for (const { annotation, points } of annotations) {
    if (isCallout(annotation)) {
      points.forEach((point) => drawCallout(context, annotation, projectToPixel(point)));
    }
  }
}
