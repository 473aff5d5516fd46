import {
  closePath,
  convertToPoints,
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createFoldLine,
  createHand,
  createLabel,
  createRectanglePoints,
  createRingPoints,
  createRotationArrow,
  markNew,
  palette,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { CARDBOARD_TUBE, createCardboardTube, mirrorObject, translateObject } from '../parts';
import {
  BOARD,
  BOX,
  createBox,
  createCamshaft,
  createFace,
  createHingedLid,
  createMechanism,
  createSlotOutline,
  createSlotTapes,
  HINGE_X,
  LID,
  mirrorToCorners,
  SHAFT_CENTER,
  SLOT,
} from './shared/cam-box';
import { createMeasuredSheet } from './shared/measured-sheet';

const FACE_VIEWPOINT: Point = [0.62, 0.56, 1];

export const cover: Illustration = () => ({
  objects: [createMechanism(), createHingedLid(), createFace()],
  viewpoint: FACE_VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createMeasuredSheet(30, 22, { ...BOARD, color: palette.wood }),
      mirrorToCorners(
        createCutLine(
          convertToPoints(
            [
              [15, 4],
              [8, 4],
              [8, 11],
            ],
            0.4,
          ),
        ),
      ),
      createFoldLine(closePath(convertToPoints(createRectanglePoints(BOX.length, BOX.width), 0.4))),
      createDimension([8, 0, -12.5], [15, 0, -12.5], '7 cm', { labelOffsetPx: [0, -70] }),
      createDimension([16.5, 0, -11], [16.5, 0, -4], '7 cm', { labelOffsetPx: [110, 0] }),
      createBadge([11.5, 0.4, 7.5], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      markNew(createBox({ hasSlots: false })),
      mirrorObject(createRotationArrow([9, 0, 0], 'z', 6.5, { startAngle: 5, endAngle: 70 }), 'x'),
    ],
    viewpoint: [0.3, 0.8, 1],
  }),
  () => ({
    objects: [
      createBox(),
      ...[4.05, -3.6].map((z) => createCutLine(createSlotOutline().map(([x, y]) => [x, y, z]))),
      createDimension([HINGE_X, 8, -4], [SLOT.x, 8, -4], '6 cm', { labelOffsetPx: [0, -70] }),
      createDimension([-0.6, SLOT.bottom, 4], [-0.6, BOX.height, 4], '2 cm', {
        labelOffsetPx: [130, 30],
      }),
      createBadge([1.5, 9, -4], 'scissors'),
    ],
    viewpoint: [0.3, 0.6, 1],
  }),
  () => ({
    objects: [
      createMeasuredSheet(LID.length, LID.width, BOARD),
      translateObject(createCardboardTube({ isLying: true }), [0, 0, -9]),
      createCutLine(
        createRingPoints([1, CARDBOARD_TUBE.radius, -9], 'x', CARDBOARD_TUBE.radius + 0.05),
      ),
      createDimension([1, 5, -11], [5, 5, -11], '4 cm', { labelOffsetPx: [0, -75] }),
      createBadge([8.5, 2, -9], 'scissors'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      markNew(createCamshaft([0, 0.55, 0])),
      createLabel([-1, 0.6, 1.6], 'Tape', [-220, -120]),
    ],
    viewpoint: [0.5, 0.4, 1],
  }),
  () => ({
    objects: [
      createBox(),
      markNew(createCamshaft(SHAFT_CENTER), createSlotTapes()),
      mirrorObject(
        createArrow([
          [SLOT.x, 10, 7],
          [SLOT.x, 6.5, 7],
        ]),
        'z',
      ),
    ],
  }),
  () => ({
    objects: [
      createMechanism(),
      markNew(createHingedLid()),
      createLabel([HINGE_X, BOX.height, -2], 'Hinge', [-130, -130]),
    ],
    viewpoint: [-0.6, 0.25, 1],
  }),
  () => ({
    objects: [createMechanism(), createHingedLid(), markNew(createFace())],
    viewpoint: FACE_VIEWPOINT,
  }),
  () => ({
    objects: [
      createMechanism(),
      createHingedLid(),
      createFace(),
      createHand([SLOT.x, SHAFT_CENTER[1], 8.2], { wristDirection: [-1, -0.15, 0.5], scale: 0.9 }),
      createRotationArrow([SLOT.x, SHAFT_CENTER[1], 7], 'z', 2.2, {
        startAngle: 70,
        endAngle: -110,
      }),
      createArrow(
        [
          [11, 7.5, -5],
          [10, 14.5, -5.5],
        ],
        { isDoubleEnded: true },
      ),
    ],
    viewpoint: FACE_VIEWPOINT,
  }),
];
