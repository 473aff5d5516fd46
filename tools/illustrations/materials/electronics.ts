import type { Object3D } from 'three';
import {
  createGroup,
  createInsulatedWire,
  createRingPoints,
  createTube,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { IllustrationRecord, IllustrationScene, Point } from '../kit';
import {
  createAaaCell,
  createAaCell,
  createBatteryHolder,
  createBulb,
  createBuzzer,
  createLed,
  createMotor,
  createPrintedText,
  createRoundedOutline,
  createSpeaker,
  createSwitch,
  createUprightExtrusion,
  translateObject,
} from '../parts';
import {
  createDiagonalScene,
  createHighAngleScene,
  createLowAngleScene,
  createStandardScene,
  tiltObject,
} from './shared/arrangements';

/** Shows `cell` upright beside its size name, which distinguishes AA from AAA. */
function createCellScene(cell: Object3D, sizeName: string, color: string): IllustrationScene {
  const tag = createGroup(
    createUprightExtrusion(
      createRoundedOutline(sizeName.length * 0.85 + 0.7, 1.5, 0.6),
      0.1,
      color,
    ),
    translateObject(createPrintedText(sizeName, 1.2, palette.white), [0, 0, 0.1]),
  );
  return {
    objects: [
      placeObject(tiltObject(cell, [50, 0, 90]), { position: [-1.5, 0, 0], rotation: [10, 0, -8] }),
      translateObject(tag, [sizeName.length * 0.43 - 0.5, 1.1, 1.4]),
    ],
    viewpoint: viewpoints.front,
  };
}

/** Creates a red and a black lead that start 0.75 to either side of `start` along Z. */
function createLeadPair(start: Point): Object3D {
  return translateObject(
    createGroup(
      createInsulatedWire([
        [0, 0, 0.75],
        [0.6, 0, 1],
        [0.5, -0.2, 2.2],
        [-0.8, -0.3, 2.6],
      ]),
      createInsulatedWire(
        [
          [0, 0, -0.75],
          [1.3, 0, 0],
          [1.3, -0.2, 2.6],
          [0, -0.3, 3.5],
        ],
        { color: palette.charcoal },
      ),
    ),
    start,
  );
}

export const illustrations: IllustrationRecord = {
  'battery-aa': () => createCellScene(createAaCell(), 'AA', palette.charcoal),
  'battery-aaa': () => createCellScene(createAaaCell(), 'AAA', palette.blue),
  'battery-holder': () =>
    createHighAngleScene(createBatteryHolder({ hasCells: false }), createLeadPair([3, 0.6, 0])),
  'dc-motor': () => createStandardScene(createMotor()),
  wire: () =>
    createDiagonalScene(
      [palette.red, palette.charcoal].map((color) =>
        createInsulatedWire(
          [
            [-3, 0.2, 0],
            [-2.3, 0.2, 0],
            [-1, 0.2, -0.9],
            [1, 0.2, 0.9],
            [2.3, 0.2, 0],
            [3, 0.2, 0],
          ],
          { color, radius: 0.22 },
        ),
      ),
      { spacing: 1.5 },
    ),
  led: () =>
    createLowAngleScene(
      tiltObject(createLed({ legLength: 1.2 }), [0, 0, 14]),
      translateObject(
        tiltObject(createLed({ legLength: 1.2, color: palette.green }), [0, 0, -14]),
        [0.7, 0, 0],
      ),
    ),
  'light-bulb': () => createLowAngleScene(createBulb({ isLit: true })),
  buzzer: () =>
    createHighAngleScene(
      createBuzzer(),
      placeObject(createLeadPair([1.6, 0.6, 0]), { rotation: [0, -50, 0], scale: 0.6 }),
      ...[0.6, 1.1, 1.6].map((radius) =>
        createTube(createRingPoints([0, 1.9, -0.6], 'z', radius, 50, 130), 0.09, palette.orange),
      ),
    ),
  switch: () => createStandardScene(createSwitch()),
  speaker: () => createStandardScene(tiltObject(createSpeaker(), [55, -10, 0])),
};
