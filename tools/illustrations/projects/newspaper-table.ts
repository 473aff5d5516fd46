import type { Object3D } from 'three';
import {
  alignObject,
  closePath,
  createArrow,
  createBadge,
  createCurvedArrow,
  createGroup,
  createLabel,
  createRange,
  createRectangularSheet,
  createRod,
  createSphere,
  createTapeBridge,
  createTapeWrap,
  interpolatePoints,
  listAdjacentPairs,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createBlock,
  createBook,
  createBookStack,
  createPrintedText,
  createSleeve,
  repeatAroundY,
  translateObject,
} from '../parts';
import { createCornerCutout } from './shared/corner-cutout';
import { createMeasuredSheet } from './shared/measured-sheet';

// The frame is a regular octahedron, whose 12 edges are the sides of 4 triangles.
const TUBE = { length: 25, radius: 0.75 };
const TRIANGLE_HEIGHT = (TUBE.length * Math.sqrt(3)) / 2;
const INRADIUS = TRIANGLE_HEIGHT / 3;
const FRAME_HEIGHT = TUBE.length * Math.sqrt(2 / 3);
/** Degrees between the floor and a raised side triangle. */
const SIDE_ANGLE = 70.5;
const TOP = { size: 30, thickness: 0.4 };
const TABLE_HEIGHT = FRAME_HEIGHT + 2 * TUBE.radius + TOP.thickness;
const NEWSPRINT = { color: '#E9E7E4' };
const CARDBOARD = { stock: 'cardboard' } as const;
const TABLE_VIEWPOINT: Point = [0.1, 0.3, 1];
const FRAME_VIEWPOINT: Point = [0.1, 1.45, 1];

/** Creates a headline and columns of print from x = -23 to x = 23, or fewer columns from the left. */
function createPrint(columnCount: number): Object3D {
  const columns = [-18, -6, 6, 18].slice(0, columnCount).flatMap((x) =>
    createRange(-10, 10, 11)
      .filter((z) => x > 0 || z > -3)
      .map((z) => createBlock([10, 0.04, 0.5], [x, 0.04, z], palette.steel, 0.01)),
  );
  const headline = placeObject(createPrintedText('NEWS', 7), {
    position: [-12, 0.1, -7.5],
    rotation: [-90, 0, 0],
  });
  return createGroup(headline, ...columns);
}

function createPaperTube(start: Point, end: Point): Object3D {
  const { length, radius } = TUBE;
  const printLines = [4, 5.5, 7, 8.5, 16, 17.5, 19, 20.5].map((height) =>
    createSleeve(radius, radius + 0.01, [height, height + 0.5], palette.gray),
  );
  const tube = createGroup(
    createSleeve(radius - 0.2, radius, [0, length], NEWSPRINT.color),
    ...printLines,
    ...[1.5, length / 2, length - 1.5].map((height) => createTapeWrap([0, height, 0], 'y', radius)),
  );
  return alignObject(tube, start, end);
}

function createJointTape(corner: Point, neighbor: Point): Object3D {
  return createRod(
    corner,
    interpolatePoints(corner, neighbor, 0.11),
    TUBE.radius + 0.15,
    palette.tape,
  );
}

/** Creates a flat triangle with one side on the X axis and its apex toward +Z. */
function createTriangle(): Object3D {
  const corners: Point[] = [
    [-TUBE.length / 2, 0, 0],
    [TUBE.length / 2, 0, 0],
    [0, 0, TRIANGLE_HEIGHT],
  ];
  return createGroup(
    ...listAdjacentPairs(closePath(corners)).flatMap(([start, end]) => [
      createPaperTube(start, end),
      createJointTape(start, end),
      createJointTape(end, start),
      translateObject(createSphere(TUBE.radius + 0.15, palette.tape), start),
    ]),
  );
}

function createSideTriangles(angle: number): Object3D {
  return repeatAroundY(
    placeObject(createTriangle(), {
      position: [0, TUBE.radius, INRADIUS],
      rotation: [-angle, 0, 0],
    }),
    3,
  );
}

function createCornerTapes(height: number, z: number): Object3D {
  return repeatAroundY(createTapeWrap([0, TUBE.radius + height, z], 'x', 1, 3), 3);
}

function createBaseTapes(): Object3D {
  return createCornerTapes(0, -2 * INRADIUS);
}

function createTopTriangle(): Object3D {
  return createGroup(
    translateObject(createTriangle(), [0, TUBE.radius + FRAME_HEIGHT, -INRADIUS]),
    createCornerTapes(FRAME_HEIGHT, 2 * INRADIUS),
  );
}

function createFrame(): Object3D {
  return createGroup(createSideTriangles(SIDE_ANGLE), createBaseTapes(), createTopTriangle());
}

function createNewspaperTable(): Object3D {
  return createGroup(
    createFrame(),
    translateObject(createRectangularSheet(TOP.size, TOP.size, CARDBOARD), [
      0,
      TABLE_HEIGHT - TOP.thickness,
      0,
    ]),
  );
}

export const cover: Illustration = () => ({
  objects: [createNewspaperTable(), translateObject(createBookStack(), [0, TABLE_HEIGHT, 0])],
  viewpoint: TABLE_VIEWPOINT,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      createMeasuredSheet(50, TUBE.length, NEWSPRINT),
      createPrint(4),
      createLabel([4, 0, -17], '12 strips'),
      createBadge([-12, 0, -17], 'scissors'),
    ],
    viewpoint: viewpoints.top,
  }),
  () => ({
    objects: [
      translateObject(createRectangularSheet(26, TUBE.length, NEWSPRINT), [-12, 0, 0]),
      createPrint(2),
      alignObject(
        createSleeve(0.55, TUBE.radius, [0, TUBE.length], NEWSPRINT.color),
        [1, TUBE.radius, -12.5],
        [1, TUBE.radius, 12.5],
      ),
      createCurvedArrow([1, 2.5, 3], [-11, 1, 3], [0, 3, 0]),
      markNew(
        ...createRange(7, 31, 11).map((x) =>
          createPaperTube([x, TUBE.radius, -12.5], [x, TUBE.radius, 12.5]),
        ),
      ),
      createLabel([4, 0, 19], 'Make 12'),
    ],
    viewpoint: [0.1, 1.3, 1],
  }),
  () => ({
    objects: [-15, 15].flatMap((x) =>
      [0, 26].map((z) =>
        markNew(
          placeObject(createTriangle(), { position: [x, TUBE.radius, z], rotation: [0, 180, 0] }),
        ),
      ),
    ),
    viewpoint: [0, 1.6, 1],
  }),
  () => ({
    objects: [
      createSideTriangles(0),
      markNew(createBaseTapes()),
      repeatAroundY(
        createArrow([
          [0, 1, -2 * INRADIUS - 9],
          [0, 1, -2 * INRADIUS - 2.5],
        ]),
        3,
      ),
    ],
    viewpoint: [0, 1.6, -1],
  }),
  () => ({
    objects: [
      createSideTriangles(SIDE_ANGLE),
      createBaseTapes(),
      markNew(createTopTriangle()),
      ...[-1, 1].map((side) =>
        createCurvedArrow([25 * side, 2, -12], [16 * side, 20, -8], [3 * side, 2, 0]),
      ),
    ],
    viewpoint: FRAME_VIEWPOINT,
  }),
  () => ({
    objects: [createCornerCutout(TOP.size, TOP.size, CARDBOARD)],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createRectangularSheet(TOP.size, TOP.size, CARDBOARD),
      translateObject(createFrame(), [0, TOP.thickness, 0]),
      ...[-5, 5].map((x) =>
        markNew(
          repeatAroundY(
            createTapeBridge(TUBE.radius + 0.05, {
              position: [x, TOP.thickness, INRADIUS],
              rotation: [0, 90, 0],
              length: 6,
            }),
            3,
          ),
        ),
      ),
    ],
    viewpoint: FRAME_VIEWPOINT,
  }),
  () => ({
    objects: [
      createNewspaperTable(),
      markNew(translateObject(createBook(), [0, TABLE_HEIGHT, 0])),
      createArrow([
        [0, TABLE_HEIGHT + 12, 0],
        [0, TABLE_HEIGHT + 5.5, 0],
      ]),
    ],
    viewpoint: TABLE_VIEWPOINT,
  }),
];
