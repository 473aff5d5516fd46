import { Color, DoubleSide, MeshStandardMaterial } from 'three';
import type { Material, MeshStandardMaterialParameters } from 'three';

/** A CSS color, which gives a matte finish, or a material from `createSurface`. */
export type Surface = string | Material;

const FINISHES = {
  matte: { roughness: 0.6 },
  glossy: { roughness: 0.28 },
  rough: { roughness: 1 },
  // The stage has no environment map, so a higher metalness renders too dark.
  metal: { roughness: 0.35, metalness: 0.2 },
  faceted: { roughness: 0.4, metalness: 0.15, flatShading: true },
  clear: { roughness: 0.2, transparent: true, opacity: 0.36, depthWrite: false },
} satisfies Record<string, MeshStandardMaterialParameters>;

export type Finish = keyof typeof FINISHES;

/** Creates a double-sided material. `overrides` takes precedence over the finish. */
export function createSurface(
  color: string,
  finish: Finish = 'matte',
  overrides: MeshStandardMaterialParameters = {},
): MeshStandardMaterial {
  return new MeshStandardMaterial({ color, side: DoubleSide, ...FINISHES[finish], ...overrides });
}

export function resolveSurface(surface: Surface): Material {
  return typeof surface === 'string' ? createSurface(surface) : surface;
}

/** Interpolates from `color` (`ratio` 0) to `otherColor` (`ratio` 1). */
export function mixColors(color: string, otherColor: string, ratio: number): string {
  return `#${new Color(color).lerp(new Color(otherColor), ratio).getHexString()}`;
}
