import type { Object3D } from 'three';
import {
  createExtrusion,
  createGroup,
  createSurface,
  palette,
  placeObject,
  placeOnGround,
} from '../kit';
import type { IllustrationRecord } from '../kit';
import {
  createBottleCap,
  createCardboardTube,
  createCraftStick,
  createPaperCup,
  createRoundedOutline,
  createStraw,
  translateObject,
} from '../parts';

const TRAY_COLOR = '#E6EAF2';

function placeTrayItem(item: Object3D, x: number, z: number, angle = 0): Object3D {
  return placeObject(item, { position: [x, 0, z], rotation: [0, angle, 0] });
}

function createTray(): Object3D {
  const interior = createRoundedOutline(56, 41, 3);
  const tray = createGroup(
    createExtrusion(interior, 0.3, createSurface(TRAY_COLOR, 'rough')),
    createExtrusion(createRoundedOutline(58.4, 43.4, 4.2), 2, TRAY_COLOR, {
      holes: [interior],
      bevel: 0.3,
    }),
  );
  return translateObject(tray, [0, -0.3, 0]);
}

export const illustrations: IllustrationRecord = {
  'sample-tray': () => ({
    objects: [
      createTray(),
      placeTrayItem(createCardboardTube({ isLying: true }), -21, -10.5, 80),
      placeTrayItem(createCardboardTube({ isLying: true }), -13, -10, 100),
      placeTrayItem(createBottleCap(), -2.5, -14),
      placeTrayItem(createBottleCap({ color: palette.red }), 3.5, -13),
      placeTrayItem(createBottleCap({ color: palette.yellow }), -3, -8),
      placeTrayItem(createBottleCap({ color: palette.green }), 3, -7),
      placeTrayItem(
        placeOnGround(placeObject(createPaperCup(), { rotation: [0, 0, -82.5] })),
        14,
        -12.5,
        -35,
      ),
      placeTrayItem(createStraw(), -15, 4.5, 6),
      placeTrayItem(createStraw({ color: palette.red }), -14.5, 9.5, 2),
      placeTrayItem(createStraw({ color: palette.purple }), -15, 14.5, -4),
      ...[93, 88, 91, 86, 90, 94, 89, 85].map((angle, index) =>
        placeTrayItem(createCraftStick(), 1.5 + 3.1 * index, 9 + (index % 3) * 0.7, angle),
      ),
    ],
    viewpoint: [0, 1, 0.25],
  }),
};
