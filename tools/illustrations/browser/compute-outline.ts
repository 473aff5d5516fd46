import { EXISTING_PART_ID } from './collect-scene';

const NEW_PART_RADIUS_PX = 5.5;
/** Existing parts get a faint contour, so that white parts are visible on pastel backgrounds. */
const CONTOUR_RADIUS_PX = 1.4;
const CONTOUR_OPACITY = 0.2;

interface KernelCell {
  offsetX: number;
  offsetY: number;
  alpha: number;
}

/** Creates an antialiased disc. */
function createKernel(radius: number, opacity: number): KernelCell[] {
  const cells: KernelCell[] = [];
  const extent = Math.ceil(radius);
  for (let offsetY = -extent; offsetY <= extent; offsetY += 1) {
    for (let offsetX = -extent; offsetX <= extent; offsetX += 1) {
      const coverage = Math.min(1, (radius + 0.75 - Math.hypot(offsetX, offsetY)) / 1.5);
      if (coverage > 0) cells.push({ offsetX, offsetY, alpha: 255 * opacity * coverage });
    }
  }
  return cells;
}

const newPartKernel = createKernel(NEW_PART_RADIUS_PX, 1);
const contourKernel = createKernel(CONTOUR_RADIUS_PX, CONTOUR_OPACITY);

/** Dilates each region of `partIds` onto pixels with a lower id, and returns an alpha channel. */
export function computeOutline(partIds: Uint8Array, width: number): Uint8Array {
  const alphas = new Uint8Array(partIds.length);

  function hasLowerId(index: number, partId: number): boolean {
    return (partIds[index] ?? partId) < partId;
  }

  function raiseAlpha(index: number, alpha: number): void {
    alphas[index] = Math.max(alphas[index] ?? 0, alpha);
  }

  partIds.forEach((partId, index) => {
    const isBoundary =
      partId > 0 &&
      (hasLowerId(index - 1, partId) ||
        hasLowerId(index + 1, partId) ||
        hasLowerId(index - width, partId) ||
        hasLowerId(index + width, partId));
    if (!isBoundary) return;
    const isNew = partId > EXISTING_PART_ID;
    // Half coverage on the boundary pixel antialiases the inner edge of the outline.
    if (isNew) raiseAlpha(index, 128);
    for (const { offsetX, offsetY, alpha } of isNew ? newPartKernel : contourKernel) {
      const column = (index % width) + offsetX;
      const targetIndex = index + offsetY * width + offsetX;
      if (column >= 0 && column < width && hasLowerId(targetIndex, partId)) {
        raiseAlpha(targetIndex, alpha);
      }
    }
  });
  return alphas;
}
