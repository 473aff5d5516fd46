import type { Object3D } from 'three';
import {
  createArcPoints,
  createBadge,
  createCirclePoints,
  createCutLine,
  createFlap,
  createGroup,
  createLine,
  createOpenBox,
  createRange,
  createRectangularSheet,
  createTapePatch,
  createTapeStrip,
  palette,
  placeObject,
} from '../../kit';
import type { Point } from '../../kit';
import {
  createBlock,
  createCd,
  createPrintedText,
  createUprightExtrusion,
  translateObject,
} from '../../parts';

// The cereal box of the CD Rainbow Viewer, with the slit at -X and the CD at +X.
export const CEREAL_BOX = { halfWidth: 9.5, height: 22, halfDepth: 3 } as const;
const { halfWidth, height, halfDepth } = CEREAL_BOX;

/** The slot is 30 degrees from level, which sends the first-order spectrum straight up. */
export const SLOT_START: Point = [halfWidth + 0.05, height - 3, halfDepth + 0.05];
export const SLOT_END: Point = [halfWidth - 7, height - 7, halfDepth + 0.05];
export const SLOT_PATH: Point[] = [
  SLOT_END,
  SLOT_START,
  [halfWidth + 0.05, height - 3, -halfDepth],
];
export const SLIT_HEIGHT = height - 6;
export const PEEPHOLE_X = halfWidth - 6;

const BOX_COLOR = palette.sky;
const FLAP_STYLE = { stock: 'card', color: palette.wood } as const;

function createPackageArt(): Object3D {
  const flakes = createRange(-3, 3, 5).map((x, index) =>
    createUprightExtrusion(
      createCirclePoints(0.9, [x, 6.3 + 0.6 * (index % 2)]),
      0.04,
      palette.orange,
      { holes: [createCirclePoints(0.35, [x, 6.3 + 0.6 * (index % 2)])] },
    ),
  );
  const art = createGroup(
    createUprightExtrusion(createArcPoints(4.4, 180, 360, [0, 6]), 0.08, palette.white),
    ...flakes,
    translateObject(createPrintedText('CEREAL', 3.2, palette.blue), [0, 10.4, 0.02]),
  );
  return translateObject(art, [0, 0, halfDepth + 0.02]);
}

/** Creates the box with its four top flaps open and a cut line under each small flap. */
export function createOpenCerealBox(): Object3D {
  const flaps = [-1, 1].flatMap((side) => {
    const [x, z] = [side * halfWidth, side * halfDepth];
    return [
      createFlap(
        [
          [-halfWidth, z],
          [halfWidth, z],
          [halfWidth, z + side * 4],
          [-halfWidth, z + side * 4],
        ],
        -15,
        FLAP_STYLE,
      ),
      createFlap(
        [
          [x, -halfDepth],
          [x, halfDepth],
          [x + side * 3, 2.6],
          [x + side * 3, -2.6],
        ],
        15,
        FLAP_STYLE,
      ),
      createCutLine([
        [x, 0.3, -halfDepth],
        [x, 0.3, halfDepth],
      ]),
      createBadge([x, 0.3, -halfDepth], 'scissors', [side * 70, -90]),
    ];
  });
  return createGroup(
    createOpenBox([2 * halfWidth, height, 2 * halfDepth], { stock: 'card', color: BOX_COLOR }),
    createBlock(
      [2 * halfWidth - 0.2, 0.1, 2 * halfDepth - 0.2],
      [0, height - 1.5, 0],
      palette.brown,
      0.01,
    ),
    createPackageArt(),
    translateObject(createGroup(...flaps), [0, height, 0]),
  );
}

export function createClosedCerealBox(): Object3D {
  return createGroup(
    createBlock([2 * halfWidth, height, 2 * halfDepth], [0, 0, 0], BOX_COLOR),
    createLine(
      [
        [-halfWidth, height + 0.02, 1.4],
        [halfWidth, height + 0.02, 1.4],
      ],
      { color: palette.blue, widthPx: 2 },
    ),
    createPackageArt(),
  );
}

export function createLidTapes(): Object3D[] {
  const [top, front] = [height + 0.06, halfDepth + 0.06];
  return [-7, 7].map((x) =>
    createTapeStrip(
      [
        [x, top - 1.5, -front],
        [x, top, -front],
        [x, top, front],
        [x, top - 1.5, front],
      ],
      [1.8, 0, 0],
    ),
  );
}

export function createPeephole(): Object3D {
  return createBlock([2, 0.06, 2], [PEEPHOLE_X, height, 0], palette.ink, 0.02);
}

export function createSlitWindow(): Object3D {
  return createBlock([0.06, 1, 3], [-halfWidth, SLIT_HEIGHT - 0.5, 0], palette.ink, 0.02);
}

/** Creates the two taped flaps. Their gap is wider than the real 1 mm, so that it is visible. */
export function createSlitFlaps(): Object3D[] {
  return [-1, 1].map((side) => {
    const flap = createGroup(
      translateObject(createRectangularSheet(2.6, 5.2, FLAP_STYLE), [side * 1.42, 0, 0]),
      createTapePatch({ position: [side * 2.8, 0.1, 0], rotation: [0, 90, 0], width: 1.5 }),
    );
    return placeObject(flap, {
      position: [-halfWidth - 0.04, SLIT_HEIGHT, 0],
      rotation: [0, 0, 90],
    });
  });
}

export function createSlottedCd(): Object3D {
  const disc = placeObject(createCd(), { position: [-2.8, 0, 0], rotation: [0, 60, 0] });
  return placeObject(disc, { position: [halfWidth, height - 3, 0], rotation: [0, 0, 30] });
}
