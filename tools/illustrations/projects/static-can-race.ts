import type { Object3D } from 'three';
import {
  createArrow,
  createCurvedArrow,
  createDimension,
  createGroup,
  createHand,
  createLabel,
  createRotationArrow,
  createTapePatch,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { CAN, createCan } from '../parts';
import { createCenteredHead, createMeasuredBalloon } from './shared/balloon-charging';
import { createTiedBalloon } from './shared/tied-balloon';

const BALLOON_STYLE = { radius: 7.5, color: palette.purple };
const TRACK_LENGTH = 50;
const CAN_START_X = 5.5;
const BALLOON_HEIGHT = 8.5;
/** Horizontal distance between the centers of the can and the balloon for a 2 cm gap. */
const LEAD_DISTANCE = 12;
const VIEWPOINT: Point = [-0.12, 0.5, 1];

function createTrackLine(x: number): Object3D {
  return createTapePatch({ length: 22, position: [x, 0, 0], rotation: [0, 90, 0] });
}

function createTrackLines(): Object3D[] {
  return [0, TRACK_LENGTH].map(createTrackLine);
}

function createTrackLabels(): Object3D[] {
  return [
    createLabel([0, 0, -11], 'Start', [0, -80]),
    createLabel([TRACK_LENGTH, 0, -11], 'Finish', [0, -80]),
  ];
}

function createLyingCan(x: number): Object3D {
  return placeObject(createCan({ color: palette.teal }), {
    position: [x, CAN.radius, -CAN.height / 2],
    rotation: [90, 0, 0],
  });
}

function createCanAndBalloon(canX: number): Object3D {
  return createGroup(
    createLyingCan(canX),
    createTiedBalloon([canX + LEAD_DISTANCE, BALLOON_HEIGHT, 0], 125, BALLOON_STYLE),
  );
}

function createLeadingHand(canX: number): Object3D {
  return createHand([canX + LEAD_DISTANCE + 10, BALLOON_HEIGHT + 7, 0]);
}

export const cover: Illustration = () => ({
  objects: [
    createTrackLine(0),
    createCanAndBalloon(CAN_START_X + 1),
    createRotationArrow([CAN_START_X + 1, CAN.radius, -5], 'z', 5, {
      startAngle: 160,
      endAngle: 60,
    }),
  ],
  viewpoint: VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      markNew(...createTrackLines()),
      ...createTrackLabels(),
      createDimension([1.5, 0, 0], [TRACK_LENGTH - 1.5, 0, 0], '50 cm'),
    ],
    viewpoint: [-0.12, 1.1, 1],
  }),
  () => ({
    objects: [...createTrackLines(), ...createTrackLabels(), markNew(createLyingCan(CAN_START_X))],
    viewpoint: [-0.12, 1.1, 1],
  }),
  () => ({
    objects: createMeasuredBalloon(BALLOON_STYLE),
    viewpoint: viewpoints.front,
  }),
  () => ({
    objects: [
      createCenteredHead(-70),
      createTiedBalloon([8.6, 11.8, -1], 125, BALLOON_STYLE),
      createCurvedArrow([-8, 8.5, 0], [-1, 16, 0], [-1.2, 1.2, 0], { isDoubleEnded: true }),
      createLabel([16, -1, 0], '10 times'),
    ],
    viewpoint: viewpoints.front,
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      createTrackLine(0),
      createCanAndBalloon(CAN_START_X),
      createLeadingHand(CAN_START_X),
      createDimension([CAN_START_X + 3.1, 4.6, 0], [CAN_START_X + 5.1, 5.5, 0], '2 cm', {
        labelOffsetPx: [-70, -260],
      }),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      ...createTrackLines(),
      createCanAndBalloon(18),
      createLeadingHand(18),
      createArrow([
        [15, 0, 12],
        [46, 0, 12],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
];
