import type { Object3D } from 'three';
import { computeNoise, createGroup, createSurface, palette } from '../kit';
import type { IllustrationRecord, Point, Surface } from '../kit';
import {
  createBlock,
  createCylinder,
  createEllipsoid,
  createGloss,
  createMetal,
  createParametricMesh,
  createPolarOutline,
  createSleeve,
  darkenColor,
  layAlongX,
  translateObject,
} from '../parts';
import { createStandardScene } from './shared/arrangements';

/** Creates a roll along X with a length of sheet, `wrinkleHeight` rough, pulled toward +Z. */
function createKitchenRoll(
  rollSurface: Surface,
  sheetSurface: Surface,
  wrinkleHeight: number,
): Object3D {
  const roll = createGroup(
    createSleeve(1.5, 2.3, [0, 16], rollSurface),
    createSleeve(1.2, 1.5, [-0.3, 16.3], palette.cardboardDark),
  );
  const sheet = createParametricMesh(
    (across, along) => [
      16 * across - 8,
      wrinkleHeight * computeNoise(across, along),
      along * (11 + 0.4 * Math.cos(12 * Math.PI * across)),
    ],
    sheetSurface,
    [12, 7],
  );
  return createGroup(layAlongX(roll, 16, 2.3), sheet);
}

function createCookie(position: Point): Object3D {
  const chips = createPolarOutline(6, (index) => 0.7 + (index % 2) * 0.9).map(([x, z]) =>
    createEllipsoid([0.38, 0.2, 0.38], [x, 0.7, z], darkenColor(palette.brown, 0.5)),
  );
  return translateObject(
    createGroup(createCylinder(2.5, 0.7, [0, 0, 0], palette.copper), ...chips),
    position,
  );
}

export const illustrations: IllustrationRecord = {
  'aluminum-foil': () =>
    createStandardScene(
      createKitchenRoll(createMetal(), createSurface(palette.foil, 'faceted'), 0.9),
    ),
  'plastic-wrap': () =>
    createStandardScene(
      translateObject(
        createKitchenRoll(
          createGloss(palette.sky),
          createSurface(palette.sky, 'clear', { opacity: 0.6 }),
          0.5,
        ),
        [0, 0.4, 0],
      ),
      createBlock([16.4, 6.5, 0.4], [0, 0, -2.6], palette.teal),
      createBlock([16.4, 0.3, 5.6], [0, 0, 0], palette.teal),
    ),
  'baking-paper': () =>
    createStandardScene(
      createKitchenRoll(palette.wood, palette.wood, 0.1),
      createCookie([-3.5, 0.1, 7]),
      createCookie([3.5, 0.1, 6.6]),
    ),
};
