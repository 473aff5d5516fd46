import { type Box, intersectBoxes, projectBox, type ScoredBox, UNIT_BOX } from './boxes';
import { copySquare, getPhotoBox, openPhoto, type Photo, renderPhoto } from './photo';
import { LOCALIZER_INPUT_SIZE, type VisionModels } from './vision-models';

interface TileGrid {
  tilesPerSide: number;
  /** A fraction of each side of the photo. Smaller tiles resolve smaller objects. */
  tileSize: number;
}

interface Tile {
  /** In fractions of the photo. */
  frame: Box;
  pixels: Uint8Array;
}

const TILE_GRIDS: TileGrid[] = [
  { tilesPerSide: 1, tileSize: 1 },
  { tilesPerSide: 2, tileSize: 0.8 },
  { tilesPerSide: 2, tileSize: 0.64 },
  { tilesPerSide: 3, tileSize: 0.5 },
  { tilesPerSide: 4, tileSize: 0.375 },
];

/** A box within this fraction of a tile's edge touches that edge. */
const EDGE_TOLERANCE = 0.03;

const EDGES = ['left', 'top', 'right', 'bottom'] as const;

/** Runs the localizer on the whole photo and on overlapping tiles. Returns boxes in pixels. */
export async function localizeInTiles(photo: Photo, models: VisionModels): Promise<ScoredBox[]> {
  const tilesByGrid = await Promise.all(TILE_GRIDS.map((grid) => cutTiles(photo, grid)));
  const boxes: ScoredBox[] = [];
  for (const { frame, pixels } of tilesByGrid.flat()) {
    for (const { score, ...corners } of await models.localizeObjects(pixels)) {
      const box = intersectBoxes(corners, UNIT_BOX);
      if (!isCutByTile(box, frame))
        boxes.push({ ...projectBox(projectBox(box, frame), getPhotoBox(photo)), score });
    }
  }
  return boxes;
}

async function cutTiles(photo: Photo, { tilesPerSide, tileSize }: TileGrid): Promise<Tile[]> {
  const gridSize = Math.round(LOCALIZER_INPUT_SIZE / tileSize);
  const grid = await renderPhoto(openPhoto(photo).resize(gridSize, gridSize, { fit: 'fill' }));
  const stride = (1 - tileSize) / Math.max(1, tilesPerSide - 1);
  const offsets = Array.from({ length: tilesPerSide }, (_, index) => index * stride);
  return offsets.flatMap((top) =>
    offsets.map((left) => ({
      frame: { left, top, right: left + tileSize, bottom: top + tileSize },
      pixels: copySquare(
        grid,
        Math.round(left * gridSize),
        Math.round(top * gridSize),
        LOCALIZER_INPUT_SIZE,
      ),
    })),
  );
}

/** True when `box` touches an edge of its tile that is not also an edge of the photo. */
function isCutByTile(box: Box, frame: Box): boolean {
  return EDGES.some((edge) => touchesEdge(box, edge) && !touchesEdge(frame, edge));
}

function touchesEdge(box: Box, edge: keyof Box): boolean {
  return Math.abs(box[edge] - UNIT_BOX[edge]) < EDGE_TOLERANCE;
}
