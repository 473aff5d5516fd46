import type { Object3D } from 'three';
import {
  addPoints,
  createExtrusion,
  createGroup,
  createRectanglePoints,
  createRod,
  createRoundedBox,
  palette,
  placeObject,
} from '../kit';
import { createGloss, createMetal } from './finishes';
import { createSpring } from './mechanisms';
import { createRoundedOutline } from './outlines';
import { createPrintedText } from './printed-text';
import {
  createBlock,
  createCylinder,
  createSleeve,
  layAlongX,
  repeatAroundY,
  translateObject,
} from './solids';

const AA_CELL = { length: 5, radius: 0.7 } as const;
const AAA_CELL = { length: 4.4, radius: 0.52 } as const;
export const BATTERY_HOLDER = {
  length: 5.9,
  width: 3.3,
  height: 1.3,
  positiveTerminal: [3.1, 0.6, 0.75],
  negativeTerminal: [3.1, 0.6, -0.75],
} as const;

function createCell(
  { length, radius }: { length: number; radius: number },
  color: string,
): Object3D {
  const bodyLength = length - 0.2;
  const plusSign = createGroup(
    createRoundedBox([0.06, radius, radius * 0.26], palette.ink, 0.02),
    createRoundedBox([0.06, radius * 0.26, radius * 0.9], palette.ink, 0.02),
  );
  return layAlongX(
    createGroup(
      createCylinder(radius * 0.8, bodyLength + 0.04, [0, 0, 0], createMetal()),
      createSleeve(radius * 0.7, radius, [0.03, bodyLength * 0.68], createGloss(color)),
      createSleeve(
        radius * 0.7,
        radius,
        [bodyLength * 0.68, bodyLength],
        createGloss(palette.yellow),
      ),
      createCylinder(radius * 0.38, 0.22, [0, bodyLength, 0], createMetal()),
      placeObject(translateObject(plusSign, [-radius, bodyLength * 0.84, 0]), {
        rotation: [0, 40, 0],
      }),
    ),
    length,
    radius,
  );
}

/** Along X with its positive end at +X: length 5, axis at y = 0.7. */
export function createAaCell(): Object3D {
  return createCell(AA_CELL, palette.charcoal);
}

/** Along X with its positive end at +X: length 4.4, axis at y = 0.52. */
export function createAaaCell(): Object3D {
  return createCell(AAA_CELL, palette.blue);
}

/** An open holder for two AA cells along X: 5.9 by 3.3 by 1.3 high. Wires attach at its terminals. */
export function createBatteryHolder({ hasCells = true } = {}): Object3D {
  const { length, width, height, positiveTerminal, negativeTerminal } = BATTERY_HOLDER;
  const outline = createRoundedOutline(length, width, 0.3);
  const slot = createGroup(
    translateObject(createSpring({ length: hasCells ? 0.3 : 0.9, radius: 0.35, turnCount: 3 }), [
      hasCells ? -2.6 : -2.3,
      0.45,
      0,
    ]),
    createRod([2.5, 0.85, 0], [2.76, 0.85, 0], 0.25, createMetal()),
  );
  if (hasCells) slot.add(translateObject(createAaCell(), [0, 0.2, 0]));
  return createGroup(
    createExtrusion(outline, 0.2, palette.ink),
    translateObject(
      createExtrusion(outline, height - 0.2, palette.charcoal, {
        holes: [createRectanglePoints(length - 0.4, width - 0.35)],
      }),
      [0, 0.2, 0],
    ),
    createBlock([length - 0.3, 0.7, 0.1], [0, 0.1, 0], palette.gray, 0.03),
    repeatAroundY(translateObject(slot, [0, 0, 0.75]), 2),
    createRod(addPoints(positiveTerminal, [-0.2, 0, 0]), positiveTerminal, 0.2, palette.red),
    createRod(addPoints(negativeTerminal, [-0.2, 0, 0]), negativeTerminal, 0.2, palette.ink),
  );
}

/** A flat coin cell, positive side up: radius 1, 0.32 thick. */
export function createButtonCell(): Object3D {
  return createGroup(
    createCylinder(0.9, 0.1, [0, 0, 0], palette.charcoal),
    createCylinder(1, 0.26, [0, 0.06, 0], createMetal()),
    placeObject(createPrintedText('+', 1), { position: [0, 0.33, -0.45], rotation: [-90, 0, 0] }),
    placeObject(createPrintedText('3V', 0.75), {
      position: [0, 0.33, 0.25],
      rotation: [-90, 0, 0],
    }),
  );
}
