import type { Material } from './material';
import { getMaterial, materials } from './materials';

const COMMON_MATERIAL_IDS = [
  'paper',
  'cardboard-box',
  'cardboard-tube',
  'plastic-bottle',
  'bottle-cap',
  'rubber-band',
  'straw',
  'string',
  'paper-cup',
  'paper-clip',
  'balloon',
  'aluminum-foil',
  'craft-stick',
  'pencil',
  'coin',
  'plastic-bag',
  'paper-plate',
  'plastic-cup',
  'newspaper',
  'cardboard-sheet',
  'plastic-tub',
  'metal-can',
  'glass-jar',
  'spoon',
  'skewer',
  'clothespin',
  'yarn',
  'egg-carton',
  'cork',
  'marble',
];

/** Every material, with those that most homes have first. */
export const materialsByFrequency: readonly Material[] = [
  ...new Set([...COMMON_MATERIAL_IDS.map(getMaterial), ...materials]),
];
