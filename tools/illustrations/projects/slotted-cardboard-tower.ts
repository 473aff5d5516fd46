import type { Object3D } from 'three';
import {
  convertToPoints,
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createGroup,
  createRange,
  createRectanglePoints,
  createSheet,
  markNew,
  palette,
  placeObject,
  sheetStocks,
  viewpoints,
} from '../kit';
import type { Illustration, Point, Point2 } from '../kit';
import { createBlock, translateObject } from '../parts';

const THICKNESS = sheetStocks.cardboard.thickness;
const SLOT_DEPTH = 2;
const VIEWPOINT: Point = [0.8, 0.55, 1];

interface PanelSize {
  width: number;
  height: number;
  hasBottomSlot: boolean;
}

const SMALL_FOOT: PanelSize = { width: 18, height: 4, hasBottomSlot: false };
const LARGE_FOOT: PanelSize = { width: 18, height: 8, hasBottomSlot: true };
const CARD: PanelSize = { width: 7, height: 12, hasBottomSlot: true };

/** Creates a flat panel whose bottom edge is at z = 0 and whose top edge is at z = -`height`. */
function createPanel({ width, height, hasBottomSlot }: PanelSize): Object3D {
  const slotX = THICKNESS / 2;
  const bottomSlot: Point2[] = [
    [-slotX, 0],
    [-slotX, -SLOT_DEPTH],
    [slotX, -SLOT_DEPTH],
    [slotX, 0],
  ];
  const topSlot = bottomSlot.map(([x, z]): Point2 => [-x, -height - z]);
  return createSheet(
    [
      [-width / 2, 0],
      ...(hasBottomSlot ? bottomSlot : []),
      [width / 2, 0],
      [width / 2, -height],
      ...topSlot,
      [-width / 2, -height],
    ],
    { stock: 'cardboard' },
  );
}

/** Fills each slot with a dark block, since the gap is not visible from an oblique viewpoint. */
function createSlotFills({ height, hasBottomSlot }: PanelSize): Object3D[] {
  const topSlotZ = SLOT_DEPTH / 2 - height;
  const size: Point = [THICKNESS - 0.04, THICKNESS, SLOT_DEPTH - 0.04];
  return (hasBottomSlot ? [topSlotZ, -SLOT_DEPTH / 2] : [topSlotZ]).map((z) =>
    createBlock(size, [0, 0, z], palette.ink, 0.01),
  );
}

function createUprightPanel(size: PanelSize, bottomHeight: number, heading: number): Object3D {
  const panel = createGroup(createPanel(size), ...createSlotFills(size));
  return placeObject(translateObject(panel, [0, -THICKNESS / 2, 0]), {
    position: [0, bottomHeight, 0],
    rotation: [90, heading, 0],
  });
}

function createFeet(): Object3D[] {
  return [createUprightPanel(SMALL_FOOT, 0, 0), createUprightPanel(LARGE_FOOT, 0, 90)];
}

function createTowerCard(cardIndex: number): Object3D {
  const bottomHeight = SMALL_FOOT.height + cardIndex * (CARD.height - 2 * SLOT_DEPTH);
  return createUprightPanel(CARD, bottomHeight, 90 * (cardIndex % 2));
}

function createCut(points: Point2[]): Object3D {
  return createCutLine(convertToPoints(points, THICKNESS));
}

export const cover: Illustration = () => ({
  objects: [
    ...createFeet(),
    ...[0, 1, 2].map(createTowerCard),
    placeObject(createPanel(CARD), { position: [13, 0, -4], rotation: [0, -15, 0] }),
  ],
  viewpoint: VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createSheet(createRectanglePoints(22, 15, [11, -7.5]), { stock: 'cardboard' }),
      createCut([
        [18, 0],
        [18, -12],
        [0, -12],
      ]),
      createCut([
        [0, -8],
        [18, -8],
      ]),
      createBadge([18, THICKNESS, -12], 'scissors'),
      createDimension([0, 0, 2], [18, 0, 2], '18 cm'),
      createDimension([-1.2, 0, 0], [-1.2, 0, -8], '8 cm', { labelOffsetPx: [-110, 0] }),
      createDimension([-1.2, 0, -8], [-1.2, 0, -12], '4 cm', { labelOffsetPx: [-110, 0] }),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      createSheet(createRectanglePoints(31, 15, [15.5, -7.5]), { stock: 'cardboard' }),
      createCut([
        [0, -12],
        [28, -12],
      ]),
      ...[7, 14, 21, 28].map((x) =>
        createCut([
          [x, 0],
          [x, -12],
        ]),
      ),
      createBadge([28, THICKNESS, -12], 'scissors'),
      createDimension([0, 0, 1.5], [7, 0, 1.5], '7 cm', { labelOffsetPx: [0, 75] }),
      createDimension([-4, 0, 0], [-4, 0, -12], '12 cm'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      markNew(
        ...createRange(-12.75, 12.75, 4).map((x) => translateObject(createPanel(CARD), [x, 0, 0])),
        translateObject(createPanel(LARGE_FOOT), [0, 0, 9.5]),
        translateObject(createPanel(SMALL_FOOT), [0, 0, 15]),
      ),
      createDimension([14.2, THICKNESS, 0], [14.2, THICKNESS, -SLOT_DEPTH], '2 cm', {
        labelOffsetPx: [170, 0],
      }),
      createBadge([-13, 0, 7], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      markNew(createUprightPanel(SMALL_FOOT, 0, 0), createUprightPanel(LARGE_FOOT, 9.5, 90)),
      createArrow([
        [0, 8.6, 0],
        [0, 4.8, 0],
      ]),
      translateObject(createGroup(...createFeet(), createBadge([0, 13, 0], 'check')), [15, 0, -12]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      ...createFeet(),
      markNew(createTowerCard(0)),
      createArrow([
        [-6.5, 15, 0],
        [-6.5, 9, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      ...createFeet(),
      createTowerCard(0),
      markNew(...[1, 2, 3].map(createTowerCard)),
      createArrow([
        [-6, 38, 4],
        [-6, 28, 4],
      ]),
      createDimension([10, 0, -8], [10, 40, -8], '40 cm'),
    ],
    viewpoint: VIEWPOINT,
  }),
];
