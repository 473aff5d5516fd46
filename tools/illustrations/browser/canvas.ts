export const FONT_FAMILY = 'Fredoka';

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // willReadFrequently selects the CPU rasterizer, which is faster than an emulated GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`getContext('2d') returned null for a ${width}x${height} canvas`);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  return context;
}

export function createPolyline(points: readonly { x: number; y: number }[]): Path2D {
  const path = new Path2D();
  points.forEach(({ x, y }) => path.lineTo(x, y));
  return path;
}

export function strokePath(
  context: CanvasRenderingContext2D,
  path: Path2D,
  color: string,
  widthPx: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = widthPx;
  context.stroke(path);
}

export function fillPath(context: CanvasRenderingContext2D, path: Path2D, color: string): void {
  context.fillStyle = color;
  context.fill(path);
}
