import type { Object3D } from 'three';
import { createExtrusion, createGroup, createWaterVolume, palette } from '../kit';
import type { Point2 } from '../kit';
import type { LengthOptions } from './finishes';
import { createRoundedOutline } from './outlines';
import { translateObject } from './solids';

export const BASIN = { length: 36, width: 26, height: 10, waterLevel: 7 } as const;

/** An open basin, 36 (X) by 26 (Z) by 10 high, filled to `waterLevel` (7; 0 is empty). */
export function createBasin({
  length = BASIN.length,
  width = BASIN.width,
  height = BASIN.height,
  waterLevel = BASIN.waterLevel,
  color = palette.white,
}: LengthOptions & { width?: number; height?: number; waterLevel?: number } = {}): Object3D {
  const createOutline = (offset: number): Point2[] =>
    createRoundedOutline(length + 2 * offset, width + 2 * offset, width / 4 + offset);
  const basin = createGroup(
    createExtrusion(createOutline(0.2), 0.3, color),
    createExtrusion(createOutline(0.4), height - 0.3, color, { holes: [createOutline(0)] }),
    translateObject(
      createExtrusion(createOutline(1.4), 0.9, palette.teal, {
        holes: [createOutline(-0.1)],
        bevel: 0.3,
      }),
      [0, height - 0.9, 0],
    ),
  );
  if (waterLevel > 0)
    basin.add(
      translateObject(createWaterVolume(createOutline(-0.02), waterLevel - 0.32), [0, 0.32, 0]),
    );
  return basin;
}
