import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createDot,
  createGroup,
  createLabel,
  createLightBeam,
  createLine,
  createPenLine,
  createRod,
  createSurface,
  makeTranslucent,
  markEffect,
  markNew,
  palette,
} from '../kit';
import type { Illustration } from '../kit';
import { createCylinder, createGlowRays, translateObject } from '../parts';
import {
  CEREAL_BOX,
  createClosedCerealBox,
  createLidTapes,
  createOpenCerealBox,
  createPeephole,
  createSlitFlaps,
  createSlitWindow,
  createSlottedCd,
  PEEPHOLE_X,
  SLIT_HEIGHT,
  SLOT_END,
  SLOT_PATH,
  SLOT_START,
} from './shared/spectroscope-box';

const { halfWidth: RIGHT_X, height: TOP_Y, halfDepth: FRONT_Z } = CEREAL_BOX;
const SLOT_VIEW = {
  viewpoint: [0.8, 0.15, 1],
  closeUp: { center: [3, 16, 0], radius: 9 },
} as const;
const SLIT_VIEW = {
  viewpoint: [-1.5, 0.6, 1],
  closeUp: { center: [-5, 17.5, 0], radius: 9.5 },
} as const;
/** Ordered from the slit end to the CD end, as the grating spreads them. */
const SPECTRUM_COLORS = [
  palette.red,
  palette.orange,
  palette.yellow,
  palette.green,
  palette.blue,
  palette.purple,
];

function createTapedBox(): Object3D {
  return createGroup(createClosedCerealBox(), ...createLidTapes());
}

function createSlottedBox(): Object3D {
  return createGroup(createTapedBox(), createPenLine(SLOT_PATH));
}

function createFinishedBox(): Object3D {
  return createGroup(
    createSlottedBox(),
    createPeephole(),
    createSlitWindow(),
    ...createSlitFlaps(),
  );
}

/** Creates colored rays that fan upward from the CD and reach y = `endHeight`. */
function createSpectrum(endHeight: number): Object3D {
  const spacing = (endHeight - SLIT_HEIGHT) * 0.05;
  const rays = SPECTRUM_COLORS.map((color, index) =>
    createRod(
      [PEEPHOLE_X, SLIT_HEIGHT - 0.3, 0],
      [PEEPHOLE_X + (index - 2.5) * spacing, endHeight, 0],
      0.05,
      color,
      spacing * 0.55,
    ),
  );
  return markEffect(createGroup(...rays));
}

/** Creates a table lamp whose shade is level with the slit. */
function createLamp(x: number): Object3D {
  const shade = createSurface(palette.yellow, 'matte', {
    emissive: palette.yellow,
    emissiveIntensity: 0.35,
  });
  return createGroup(
    createCylinder(3, 0.8, [x, 0, 0], palette.charcoal),
    createCylinder(0.35, SLIT_HEIGHT, [x, 0, 0], palette.charcoal),
    createRod([x, SLIT_HEIGHT - 3, 0], [x, SLIT_HEIGHT + 3, 0], 4, shade, 2.2),
    translateObject(createGlowRays(4.8), [x, SLIT_HEIGHT, 0]),
  );
}

export const cover: Illustration = () => ({
  objects: [
    createFinishedBox(),
    createSlottedCd(),
    createSpectrum(TOP_Y + 9),
    createLightBeam([-20, SLIT_HEIGHT, 0], [-RIGHT_X, SLIT_HEIGHT, 0], 2.6, 0.6),
  ],
  viewpoint: [-0.4, 0.9, 1],
});

export const steps: Illustration[] = [
  () => ({
    objects: [createOpenCerealBox()],
    viewpoint: [0.1, 1, 1],
    closeUp: { center: [0, TOP_Y - 3, 0], radius: 10.5 },
  }),
  () => ({
    objects: [
      createClosedCerealBox(),
      markNew(...createLidTapes()),
      createArrow([
        [0, TOP_Y + 5, 0],
        [0, TOP_Y + 0.5, 0],
      ]),
    ],
  }),
  () => ({
    objects: [
      createTapedBox(),
      createLine([SLOT_END, SLOT_START], { color: palette.action, widthPx: 9 }),
      ...[SLOT_END, SLOT_START].map((point) =>
        createDot(point, { normal: [0, 0, 1], radius: 0.28, color: palette.action }),
      ),
      createDimension([RIGHT_X, TOP_Y, FRONT_Z], SLOT_START, '3 cm', {
        offset: [1.4, 0, 0],
        labelOffsetPx: [110, 0],
      }),
      createDimension([RIGHT_X - 7, TOP_Y, FRONT_Z], SLOT_END, '7 cm', {
        offset: [-1, 0, 0],
        labelOffsetPx: [-110, 0],
      }),
      createDimension(SLOT_END, [RIGHT_X, TOP_Y - 7, FRONT_Z], '7 cm', { offset: [0, -1.4, 0] }),
    ],
    viewpoint: [0.12, 0.25, 1],
    closeUp: { center: [2.8, 15, FRONT_Z], radius: 10 },
  }),
  () => ({
    objects: [
      createTapedBox(),
      createCutLine(SLOT_PATH),
      createBadge([RIGHT_X, TOP_Y - 3, -FRONT_Z], 'scissors', [110, 0]),
    ],
    ...SLOT_VIEW,
  }),
  () => ({
    objects: [
      createSlottedBox(),
      markNew(createPeephole()),
      createBadge([PEEPHOLE_X - 1, TOP_Y, 0], 'scissors', [-170, -130]),
      createDimension([PEEPHOLE_X, TOP_Y, -4.4], [RIGHT_X, TOP_Y, -4.4], '6 cm', {
        labelOffsetPx: [20, -75],
      }),
    ],
    viewpoint: [0.25, 1, 1],
  }),
  () => ({
    objects: [
      createSlottedBox(),
      createPeephole(),
      markNew(createSlitWindow()),
      createBadge([-RIGHT_X, SLIT_HEIGHT - 0.5, 0], 'scissors', [0, 130]),
      createDimension([-RIGHT_X, TOP_Y, -4.2], [-RIGHT_X, SLIT_HEIGHT, -4.2], '6 cm', {
        labelOffsetPx: [-110, 0],
      }),
    ],
    ...SLIT_VIEW,
  }),
  () => ({
    objects: [
      createSlottedBox(),
      createPeephole(),
      createSlitWindow(),
      markNew(...createSlitFlaps()),
      createLabel([-RIGHT_X, SLIT_HEIGHT, -2.6], '1 mm', [-150, 0]),
    ],
    ...SLIT_VIEW,
  }),
  () => ({
    objects: [
      createFinishedBox(),
      markNew(createSlottedCd()),
      createArrow([
        [19, TOP_Y + 2.4, 0],
        [14, TOP_Y - 0.5, 0],
      ]),
    ],
    viewpoint: [-0.1, 0.6, 1],
  }),
  () => ({
    objects: [
      makeTranslucent(createTapedBox(), 0.3),
      createPeephole(),
      ...createSlitFlaps(),
      createSlottedCd(),
      createLamp(-24),
      createLightBeam([-21, SLIT_HEIGHT, 0], [PEEPHOLE_X, SLIT_HEIGHT, 0], 0.5, 0.3),
      createArrow(
        [
          [-16, SLIT_HEIGHT, 0],
          [-10.5, SLIT_HEIGHT, 0],
        ],
        { color: palette.orange },
      ),
      createSpectrum(TOP_Y + 3),
      createBadge([PEEPHOLE_X, TOP_Y + 5.4, 0], 'eye'),
    ],
    viewpoint: [-0.35, 0.35, 1],
  }),
];
