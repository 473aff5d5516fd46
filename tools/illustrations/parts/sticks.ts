import type { Object3D } from 'three';
import { createExtrusion, createGroup, createLathe, createRod, mixColors, palette } from '../kit';
import type { Point } from '../kit';
import type { LengthOptions } from './finishes';
import { createRoundedOutline } from './outlines';
import { createCylinder, createParametricMesh, layAlongX } from './solids';

export const STRAW = { length: 20, radius: 0.35 } as const;
export const SKEWER = { length: 25, radius: 0.15 } as const;
export const TOOTHPICK = { length: 6.5, radius: 0.11 } as const;
const DOWEL = { length: 30, radius: 0.4 } as const;
export const CHOPSTICK = { length: 22, radius: 0.32 } as const;
export const CRAFT_STICK = { length: 11.4, width: 1, thickness: 0.2 } as const;

const BAMBOO_COLOR = mixColors(palette.wood, palette.cardboard, 0.6);

/** A striped straw along X: length 20, radius 0.35, axis at y = `radius`. */
export function createStraw({
  length = STRAW.length,
  radius = STRAW.radius,
  color = palette.teal,
}: LengthOptions & { radius?: number } = {}): Object3D {
  const turnCount = length / (radius * 6);
  const stripes = [color, palette.white].map((stripeColor, stripeIndex) =>
    createParametricMesh(
      (across, along) => {
        const angle = Math.PI * (stripeIndex + across + 2 * turnCount * along);
        return [radius * Math.sin(angle), length * along, radius * Math.cos(angle)];
      },
      stripeColor,
      [10, Math.ceil(turnCount * 20)],
    ),
  );
  return layAlongX(createGroup(...stripes), length, radius);
}

/** A bamboo skewer along X: length 25, axis at y = 0.15. Blunt, unless `hasPoint` (at +X). */
export function createSkewer({
  length = SKEWER.length,
  color = BAMBOO_COLOR,
  hasPoint = false,
}: LengthOptions & { hasPoint?: boolean } = {}): Object3D {
  const { radius } = SKEWER;
  return layAlongX(
    createLathe(
      [
        [0, 0],
        [radius, 0],
        [radius, hasPoint ? length - 1.4 : length],
        [0, length],
      ],
      color,
      16,
    ),
    length,
    radius,
  );
}

/** Pointed at both ends, along X: length 6.5, axis at y = 0.11. */
export function createToothpick({
  length = TOOTHPICK.length,
  color = BAMBOO_COLOR,
}: LengthOptions = {}): Object3D {
  const { radius } = TOOTHPICK;
  return layAlongX(
    createLathe(
      [
        [0, 0],
        [radius, 1],
        [radius, length - 1],
        [0, length],
      ],
      color,
      12,
    ),
    length,
    radius,
  );
}

/** A wooden rod along X: length 30, radius 0.4, axis at y = `radius`. */
export function createDowel({
  length = DOWEL.length,
  radius = DOWEL.radius,
  color = BAMBOO_COLOR,
}: LengthOptions & { radius?: number } = {}): Object3D {
  return layAlongX(createCylinder(radius, length, [0, 0, 0], color), length, radius);
}

/** Tapers toward +X, with a `color` grip: length 22, axis at y = 0.32. */
export function createChopstick({
  length = CHOPSTICK.length,
  color = palette.red,
}: LengthOptions = {}): Object3D {
  const { radius } = CHOPSTICK;
  const gripEnd: Point = [0, length * 0.35, 0];
  return layAlongX(
    createGroup(
      createRod([0, 0, 0], gripEnd, radius, color, radius * 0.85),
      createRod(gripEnd, [0, length, 0], radius * 0.85, BAMBOO_COLOR, radius * 0.45),
    ),
    length,
    radius,
  );
}

/** Flat along X: 11.4 by 1 (Z), 0.2 thick. */
export function createCraftStick({
  length = CRAFT_STICK.length,
  color = palette.wood,
}: LengthOptions = {}): Object3D {
  const { width, thickness } = CRAFT_STICK;
  return createExtrusion(createRoundedOutline(length, width, width * 0.49), thickness, color, {
    bevel: 0.03,
  });
}
