import type { Material } from 'three';
import { createSurface, mixColors, palette } from '../kit';

export interface ColorOptions {
  color?: string;
}

export interface LengthOptions extends ColorOptions {
  length?: number;
}

export function createGloss(color: string): Material {
  return createSurface(color, 'glossy');
}

export function createMetal(color: string = palette.steel): Material {
  return createSurface(color, 'metal');
}

export function createClearPlastic(color: string = palette.clearPlastic): Material {
  return createSurface(color, 'clear');
}

export function darkenColor(color: string, ratio = 0.3): string {
  return mixColors(color, palette.ink, ratio);
}

export function lightenColor(color: string, ratio = 0.3): string {
  return mixColors(color, palette.white, ratio);
}
