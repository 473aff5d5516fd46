import type { Object3D } from 'three';
import {
  convertToPoints,
  createArcPoints,
  createArrow,
  createBadge,
  createBentSheet,
  createCutLine,
  createDimension,
  createGroup,
  createLabel,
  createRange,
  createRectanglePoints,
  createRectangularSheet,
  createTapePatch,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import { createBookStack, lightenColor, translateObject } from '../parts';

const COLUMN = { radius: 3, height: 10 };
const PAPER_STYLE = { color: lightenColor(palette.pink, 0.35) };
const VIEWPOINT: Point = [0.5, 0.3, 1];

/** Creates an upright strip that curls through `angle` degrees, with its gap facing the viewer. */
function createCurledStrip(radius: number, angle: number): Object3D {
  const profile = createArcPoints(radius, 270 - angle / 2, 270 + angle / 2);
  return placeObject(createBentSheet(profile, COLUMN.height, PAPER_STYLE), {
    position: [0, COLUMN.height / 2, 0],
    rotation: [90, 0, 0],
  });
}

function createColumn(position: Point): Object3D {
  const seamTape = createTapePatch({
    length: 8.5,
    position: [0, COLUMN.height / 2, COLUMN.radius + 0.12],
    rotation: [90, 0, 90],
  });
  return translateObject(createGroup(createCurledStrip(COLUMN.radius, 360), seamTape), position);
}

function createColumns(): Object3D[] {
  return convertToPoints(createRectanglePoints(13, 7.4), 0).map(createColumn);
}

function createLoad(bookCount: number): Object3D {
  return translateObject(createBookStack({ count: bookCount }), [0, COLUMN.height, 0]);
}

export const cover: Illustration = () => ({
  objects: [...createColumns(), createLoad(3)],
  viewpoint: VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      ...createRange(0, 0.75, 4).map((height) =>
        translateObject(createRectangularSheet(29.7, 21, PAPER_STYLE), [0, height, 0]),
      ),
      createCutLine([
        [-4.85, 0.8, 10.5],
        [-4.85, 0.8, -10.5],
      ]),
      createBadge([-4.85, 0.8, -10.5], 'scissors'),
      createDimension([-14.85, 0, 13.5], [-4.85, 0, 13.5], '10 cm'),
      createLabel([5, 0.8, 0], '4 sheets'),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      translateObject(createCurledStrip(4.4, 270), [-8.5, 0, 0]),
      createArrow([
        [-2.8, 5, 0],
        [2.2, 5, 0],
      ]),
      markNew(createColumn([6.5, 0, 0])),
      createLabel([6.5, 14, 0], 'make 4'),
      createDimension([5.5, 0, 4], [7.5, 0, 4], '2 cm', { labelOffsetPx: [0, 80] }),
    ],
    viewpoint: [0.15, 0.6, 1],
  }),
  () => ({ objects: [markNew(...createColumns())], viewpoint: [0.5, 0.9, 1] }),
  () => ({
    objects: [
      ...createColumns(),
      markNew(createLoad(1)),
      createArrow([
        [0, 21, 0],
        [0, 14.5, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
  () => ({
    objects: [
      ...createColumns(),
      markNew(createLoad(5)),
      createArrow([
        [0, 34, 0],
        [0, 26.5, 0],
      ]),
    ],
    viewpoint: VIEWPOINT,
  }),
];
