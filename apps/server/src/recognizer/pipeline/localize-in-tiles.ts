import { type Box, intersectBoxes, projectBox, type ScoredBox } from './boxes';
import { getPhotoBox, openPhoto, type Photo, renderPhoto } from './photo';
import { localizerInputSize, type VisionModels } from './vision-models';

/** `tileSize` is a fraction of each side of the photo. Smaller tiles resolve smaller objects. */
const tileGrids = [
  { tilesPerSide: 1, tileSize: 1 },
  { tilesPerSide: 2, tileSize: 0.65 },
  { tilesPerSide: 4, tileSize: 0.38 },
];

/** A box within this fraction of a tile's edge touches that edge. */
const edgeTolerance = 0.02;

const unitBox: Box = { left: 0, top: 0, right: 1, bottom: 1 };
const edges = ['left', 'top', 'right', 'bottom'] as const;

/** Runs the localizer on the whole photo and on overlapping tiles. Returns boxes in pixels. */
export async function localizeInTiles(photo: Photo, models: VisionModels): Promise<ScoredBox[]> {
  const boxes: ScoredBox[] = [];
  for (const tile of listTiles()) {
    const frame = projectBox(tile, getPhotoBox(photo));
    const { pixels } = await renderPhoto(
      openPhoto(photo, frame).resize(localizerInputSize, localizerInputSize, { fit: 'fill' }),
    );
    for (const box of await models.localizeObjects(pixels)) {
      if (isCutByTile(box, tile)) continue;
      boxes.push({ ...projectBox(intersectBoxes(box, unitBox), frame), score: box.score });
    }
  }
  return boxes;
}

function listTiles(): Box[] {
  return tileGrids.flatMap(({ tilesPerSide, tileSize }) => {
    const stride = (1 - tileSize) / Math.max(1, tilesPerSide - 1);
    const offsets = Array.from({ length: tilesPerSide }, (_, index) => index * stride);
    return offsets.flatMap((top) =>
      offsets.map((left) => ({ left, top, right: left + tileSize, bottom: top + tileSize })),
    );
  });
}

/** True when `box` touches an edge of `tile` that is not also an edge of the photo. */
function isCutByTile(box: Box, tile: Box): boolean {
  return edges.some((edge) => touchesEdge(box, edge) && !touchesEdge(tile, edge));
}

function touchesEdge(box: Box, edge: keyof Box): boolean {
  return Math.abs(intersectBoxes(box, unitBox)[edge] - unitBox[edge]) < edgeTolerance;
}
