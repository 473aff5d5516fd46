import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createBentSheet,
  createCord,
  createDimension,
  createDrop,
  createFoldLine,
  createGroup,
  createKnot,
  createLabel,
  createRectangularSheet,
  createRotationArrow,
  createTapeBridge,
  createTapePatch,
  createTapeStrip,
  createTapeWrap,
  createTube,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, IllustrationScene, Point } from '../kit';
import {
  createBasin,
  createDrinkCarton,
  createGloss,
  createPaperClip,
  createPlasticCup,
  createSkewer,
  createStraw,
  CUP,
  SKEWER,
  STRAW,
  translateObject,
} from '../parts';
import { markRodCuts } from './shared/cap-wheel-chassis';

const BLADE = { length: 5, width: 5 };
const BLADE_ANGLES = [0, 90, 180, 270];
const CARTON = { stock: 'card', color: palette.orange } as const;
const SMALL_BASIN = { length: 22, width: 17, height: 10 };
const AXLE_HEIGHT = SMALL_BASIN.height + STRAW.radius;
const BEARING = { length: 3, z: 9.2 };
const STRING_Z = 5.5;
const STRING_STYLE = { color: palette.red };
const VIEWPOINT: Point = [0.55, 0.75, 1];

function rotateAboutAxle(object: Object3D, angle: number): Object3D {
  return placeObject(object, { rotation: [0, 0, angle] });
}

/** Creates a strip folded to a right angle, with the outside of its fold against the Z axis. */
function createFoldedStrip(): Object3D {
  return createBentSheet(
    [
      [BLADE.length, 0.04],
      [0.13, 0.13],
      [0.04, BLADE.length],
    ],
    BLADE.width,
    CARTON,
  );
}

function createShaft(): Object3D {
  return placeObject(createSkewer({ length: 24 }), {
    position: [0, -SKEWER.radius, 0],
    rotation: [0, 90, 0],
  });
}

function createHubTapes(): Object3D[] {
  return [-1.3, 1.3].map((z) =>
    createTapeStrip(
      [
        [2.2, 0.02, z],
        [0, -0.2, z],
        [-0.16, -0.16, z],
        [-0.2, 0, z],
        [0.02, 2.2, z],
      ],
      [0, 0, 1.6],
    ),
  );
}

/** Creates one clip per blade, with a loop on each face. */
function createBladeClips(): Object3D[] {
  return BLADE_ANGLES.map((angle) => {
    const loops = [0.08, -0.19].map((y) => translateObject(createPaperClip(), [3.6, y, 0]));
    return rotateAboutAxle(createGroup(...loops), angle);
  });
}

function createBlades(): Object3D[] {
  return BLADE_ANGLES.map((angle) => rotateAboutAxle(createFoldedStrip(), angle));
}

function createBearings(): Object3D[] {
  return [-BEARING.z, BEARING.z].map((z) => {
    const straw = placeObject(createStraw({ length: BEARING.length, color: palette.purple }), {
      rotation: [0, 90, 0],
    });
    const tape = createTapeBridge(STRAW.radius, { length: 5, width: 1.3 });
    return translateObject(createGroup(straw, tape), [0, SMALL_BASIN.height, z]);
  });
}

function createEndStops(): Object3D[] {
  return [-11.5, 11.5].map((z) =>
    createGroup(
      createTapeWrap([0, AXLE_HEIGHT, z], 'z', SKEWER.radius, 1.1),
      createTapePatch({
        length: 2,
        width: 1.1,
        position: [0, AXLE_HEIGHT + 1, z],
        rotation: [0, 0, 90],
      }),
    ),
  );
}

function createTowLine(clipX: number): Object3D {
  const knot: Point = [clipX - 1.5, 0.2, STRING_Z];
  const path: Point[] = [
    [0, AXLE_HEIGHT, STRING_Z],
    [10, SMALL_BASIN.height + 0.2, STRING_Z],
    [12.4, SMALL_BASIN.height + 0.1, STRING_Z],
    [14.5, 5, STRING_Z],
    [18, 0.8, STRING_Z],
    knot,
  ];
  return createGroup(
    createTapeWrap([0, AXLE_HEIGHT, STRING_Z + 0.5], 'z', SKEWER.radius + 0.05, 1),
    createKnot([0, AXLE_HEIGHT, STRING_Z], STRING_STYLE),
    createCord(path, STRING_STYLE),
    createKnot(knot, STRING_STYLE),
    translateObject(createPaperClip(), [clipX, 0, STRING_Z]),
  );
}

/** Creates a tilted cup whose stream lands on the middle of the blade at -X. */
function createPouringCup(): Object3D {
  const lip: Point = [-4.6, AXLE_HEIGHT + 10, 0];
  const cup = translateObject(createPlasticCup({ color: palette.red }), [
    -CUP.topRadius,
    -CUP.height,
    0,
  ]);
  const stream: Point[] = [
    [-6, lip[1] + 0.3, 0],
    [-4.2, lip[1] + 0.2, 0],
    [-3.4, lip[1] - 3, 0],
    [-3.2, AXLE_HEIGHT + 1, 0],
  ];
  return createGroup(
    placeObject(cup, { position: lip, rotation: [0, 0, -82] }),
    createTube(stream, 0.3, createGloss(palette.water)),
    createDrop([-5.5, AXLE_HEIGHT - 1, 2.5]),
    createDrop([-4, AXLE_HEIGHT - 2.5, 2.5]),
  );
}

function createBasinScene(objects: Object3D[], waterLevel = 0): IllustrationScene {
  const wheel = createGroup(createShaft(), ...createBlades(), ...createBladeClips());
  return {
    objects: [
      createBasin({ ...SMALL_BASIN, waterLevel }),
      placeObject(wheel, { position: [0, AXLE_HEIGHT, 0], rotation: [0, 0, -15] }),
      ...objects,
    ],
    viewpoint: VIEWPOINT,
  };
}

function createRunningScene(...annotations: Object3D[]): IllustrationScene {
  const objects = [...createBearings(), ...createEndStops(), createTowLine(23), createPouringCup()];
  return { ...createBasinScene([...objects, ...annotations], 2), viewpoint: [-0.22, 0.65, 1] };
}

export const cover: Illustration = () => createRunningScene();

export const steps: Illustration[] = [
  () => ({
    objects: [
      translateObject(createDrinkCarton({ color: CARTON.color }), [-12, 0, 0]),
      markNew(
        ...[0, 6, 12, 18].map((x) =>
          translateObject(createRectangularSheet(BLADE.width, 2 * BLADE.length, CARTON), [x, 0, 0]),
        ),
      ),
      createDimension([-2.5, 0, 6.5], [2.5, 0, 6.5], '5 cm', { labelOffsetPx: [0, 80] }),
      createDimension([22, 0, -5], [22, 0, 5], '10 cm', { labelOffsetPx: [130, 0] }),
      createBadge([9, 0, -11], 'scissors'),
    ],
    viewpoint: [0.15, 1, 1],
  }),
  () => ({
    objects: [
      markRodCuts(createStraw({ color: palette.purple }), STRAW.length, [3, 6], 0),
      createDimension([0, 0, -1.6], [3, 0, -1.6], '3 cm', { labelOffsetPx: [-40, -85] }),
      createDimension([3, 0, -1.6], [6, 0, -1.6], '3 cm', { labelOffsetPx: [40, -85] }),
      markRodCuts(createSkewer({ hasPoint: true }), SKEWER.length, [23.4], 5),
      createBadge([23.4, 0, 2], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      ...[0, 9].flatMap((x) =>
        [0, 11].map((z) => {
          const foldLine = createFoldLine([
            [0.2, 0.2, -2.5],
            [0.2, 0.2, 2.5],
          ]);
          return translateObject(createGroup(markNew(createFoldedStrip()), foldLine), [x, 0, z]);
        }),
      ),
      createRotationArrow([0, 0, 13.5], 'z', 4.5, { startAngle: 175, endAngle: 102 }),
    ],
    viewpoint: [0.45, 0.9, 1],
  }),
  () => ({
    objects: [
      placeObject(createGroup(createFoldedStrip(), markNew(createShaft(), ...createHubTapes())), {
        position: [0, 3.6, 0],
        rotation: [0, 0, -135],
      }),
    ],
    viewpoint: [0.32, 0.6, 1],
  }),
  () => ({
    objects: [
      createShaft(),
      ...createBlades(),
      markNew(...createBladeClips()),
      ...BLADE_ANGLES.map((angle) =>
        rotateAboutAxle(
          createArrow([
            [9, 0, 0],
            [6.4, 0, 0],
          ]),
          angle,
        ),
      ),
    ],
    viewpoint: [0.55, 0.45, 1],
    hasGroundShadow: false,
  }),
  () =>
    createBasinScene([
      markNew(...createBearings()),
      ...[-BEARING.z, BEARING.z].map((z) =>
        createArrow([
          [0, AXLE_HEIGHT + 4.5, z],
          [0, AXLE_HEIGHT + 1.2, z],
        ]),
      ),
    ]),
  () =>
    createBasinScene([
      ...createBearings(),
      markNew(...createEndStops()),
      createLabel([0, AXLE_HEIGHT, 12], 'Tape flag', [-150, 120]),
    ]),
  () =>
    createBasinScene([
      ...createBearings(),
      ...createEndStops(),
      markNew(createTowLine(27)),
      createLabel([14.5, 5, STRING_Z], '1 m', [170, -50]),
    ]),
  () =>
    createRunningScene(
      createRotationArrow([0, AXLE_HEIGHT, -2.5], 'z', 6.8, { startAngle: -5, endAngle: 55 }),
      createDimension([0, AXLE_HEIGHT, 0], [0, AXLE_HEIGHT + 10, 0], '10 cm', {
        labelOffsetPx: [190, -150],
      }),
      createArrow([
        [25, 0.2, 9],
        [18, 0.2, 9],
      ]),
    ),
];
