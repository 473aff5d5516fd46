import { Vector2 } from 'three';
import type { Group, Material, Object3D } from 'three';
import { TessellateModifier } from 'three/addons/modifiers/TessellateModifier.js';
import { createLine } from './annotations';
import { createExtrusion, createLoft } from './meshes';
import { palette } from './palette';
import {
  closePath,
  convertToPoints,
  createRange,
  createRectanglePoints,
  listAdjacentPairs,
} from './points';
import type { Point, Point2 } from './points';
import { createSurface, mixColors } from './surfaces';
import type { Finish } from './surfaces';
import { createGroup, rotateAboutHinge } from './transforms';

/** Thin stocks are thicker than in reality, so that stacked layers render in order. */
export const sheetStocks = {
  paper: { thickness: 0.04, color: palette.paper, finish: 'rough' },
  card: { thickness: 0.08, color: palette.sky, finish: 'matte' },
  cardboard: { thickness: 0.4, color: palette.cardboard, finish: 'rough' },
  foil: { thickness: 0.04, color: palette.foil, finish: 'faceted' },
  film: { thickness: 0.03, color: palette.clearPlastic, finish: 'clear' },
} satisfies Record<string, { thickness: number; color: string; finish: Finish }>;

export interface SheetStyle {
  stock?: keyof typeof sheetStocks;
  color?: string;
}

export interface SheetOptions extends SheetStyle {
  thickness?: number;
  holes?: readonly (readonly Point2[])[];
}

const FLUTE_PITCH = 0.8;
const WRINKLE_HEIGHT = 0.22;

function createSheetSurface({ stock = 'paper', color }: SheetStyle): Material {
  return createSurface(color ?? sheetStocks[stock].color, sheetStocks[stock].finish);
}

/** Draws an edge in a darker tone, which separates layers of the same color. */
function createEdgeLine(
  points: readonly Point[],
  { stock = 'paper', color }: SheetStyle,
): Object3D {
  const edgeColor = mixColors(color ?? sheetStocks[stock].color, palette.ink, 0.55);
  return createLine(points, { color: edgeColor, widthPx: 2 });
}

/** Draws the wavy inner layer of corrugated cardboard along a cut edge. */
function createFluteLine(contour: readonly Point2[], thickness: number): Object3D {
  let distance = 0;
  const points = listAdjacentPairs(closePath(contour)).flatMap(([start, end]) => {
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    const startDistance = distance;
    distance += length;
    return createRange(0, 1, Math.ceil((8 * length) / FLUTE_PITCH) + 1).map((ratio): Point => {
      const position = new Vector2(...start).lerp(new Vector2(...end), ratio);
      const phase = (2 * Math.PI * (startDistance + ratio * length)) / FLUTE_PITCH;
      return [position.x, thickness * (0.48 + 0.32 * Math.sin(phase)), position.y];
    });
  });
  return createLine(points, { color: palette.wood, widthPx: 2.5 });
}

/** Returns a repeatable pseudo-random value from 0 to 1 for a position. */
export function computeNoise(x: number, z: number): number {
  return (
    Math.abs(Math.sin(Math.round(x * 50) * 12.9898 + Math.round(z * 50) * 78.233) * 437.585) % 1
  );
}

/** Creates a flat sheet from an `outline` of [x, z] points, with its underside at y = 0. */
export function createSheet(outline: readonly Point2[], options: SheetOptions = {}): Group {
  const { stock = 'paper', holes = [], thickness = sheetStocks[stock].thickness } = options;
  const surface = createSheetSurface(options);
  const mesh = createExtrusion(outline, thickness, surface, { holes });
  const contours = [outline, ...holes];
  if (stock === 'cardboard') {
    mesh.material = [surface, createSurface(palette.cardboardDark, 'rough')];
    return createGroup(mesh, ...contours.map((contour) => createFluteLine(contour, thickness)));
  }
  if (stock === 'foil') {
    mesh.geometry = new TessellateModifier(2, 12).modify(mesh.geometry);
    const positions = mesh.geometry.getAttribute('position');
    for (let index = 0; index < positions.count; index += 1) {
      const noise = computeNoise(positions.getX(index), positions.getZ(index));
      positions.setY(index, positions.getY(index) * (1 + (noise * WRINKLE_HEIGHT) / thickness));
    }
  }
  const edges = contours.map((contour) => closePath(convertToPoints(contour, thickness)));
  return createGroup(mesh, ...edges.map((edge) => createEdgeLine(edge, options)));
}

/** Creates a sheet of `width` along X and `depth` along Z, centered on the Y axis. */
export function createRectangularSheet(
  width: number,
  depth: number,
  options?: SheetOptions,
): Group {
  return createSheet(createRectanglePoints(width, depth), options);
}

/**
 * Creates a sheet that is hinged on the edge between the first two points of `outline`.
 * A positive `angle` in degrees raises it; 175 folds it over onto the other side.
 */
export function createFlap(
  outline: readonly [Point2, Point2, Point2, ...Point2[]],
  angle: number,
  options?: SheetOptions,
): Group {
  const [[startX, startZ], [endX, endZ], [thirdX, thirdZ]] = outline;
  const side = Math.sign((endZ - startZ) * (thirdX - startX) - (endX - startX) * (thirdZ - startZ));
  const height = options?.thickness ?? sheetStocks[options?.stock ?? 'paper'].thickness;
  const sheet = createSheet(outline, options);
  return rotateAboutHinge(sheet, [startX, height, startZ], [endX, height, endZ], side * angle);
}

/** Creates a thin sheet through a grid of points, such as a sail, a cone or a canopy. */
export function createCurvedSheet(
  rows: readonly (readonly Point[])[],
  style: SheetStyle = {},
): Group {
  const edges = [
    ...rows.slice(0, 1),
    ...rows.slice(-1),
    rows.flatMap((row) => row.slice(0, 1)),
    rows.flatMap((row) => row.slice(-1)),
  ];
  const mesh = createLoft(rows, createSheetSurface(style));
  return createGroup(mesh, ...edges.map((edge) => createEdgeLine(edge, style)));
}

/**
 * Creates a thin sheet whose cross-section is a `profile` of [x, y] points, with `depth` centered
 * along Z. A zigzag gives pleats, and `createArcPoints` gives rolls and hoops.
 */
export function createBentSheet(
  profile: readonly Point2[],
  depth: number,
  style: SheetStyle = {},
): Group {
  function createRow([x, y]: Point2): Point[] {
    return [
      [x, y, -depth / 2],
      [x, y, depth / 2],
    ];
  }

  const creases = listAdjacentPairs(listAdjacentPairs(profile))
    .filter(([[previous, corner], [, next]]) => {
      const incoming = new Vector2(...corner).sub(new Vector2(...previous));
      return incoming.angleTo(new Vector2(...next).sub(new Vector2(...corner))) > Math.PI / 6;
    })
    .map(([[, corner]]) => createEdgeLine(createRow(corner), style));
  return createGroup(createCurvedSheet(profile.map(createRow), style), ...creases);
}

/** Creates a box without a lid. Its outer `size` is [x, y, z], and it stands on the origin. */
export function createOpenBox(
  [width, height, depth]: Point,
  options: Omit<SheetOptions, 'holes'> = {},
): Group {
  const { stock = 'cardboard', color, thickness = sheetStocks[stock].thickness } = options;
  const outline = createRectanglePoints(width, depth);
  const interior = createRectanglePoints(width - 2 * thickness, depth - 2 * thickness);
  const surface = createSheetSurface({ stock, color });
  const edges = [outline, interior].flatMap((contour) => [
    closePath(convertToPoints(contour, height)),
    ...contour.map(([x, z]): Point[] => [
      [x, 0, z],
      [x, height, z],
    ]),
  ]);
  return createGroup(
    createExtrusion(interior, thickness, surface),
    createExtrusion(outline, height, surface, { holes: [interior] }),
    ...edges.map((edge) => createEdgeLine(edge, { stock, color })),
  );
}
