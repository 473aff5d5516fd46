import type { Object3D } from 'three';
import {
  createBadge,
  createCord,
  createCutLine,
  createDimension,
  createGroup,
  createRange,
} from '../../kit';
import type { CordStyle } from '../../kit';

/** Creates `count` parallel strings of `length`, with a dimension and a cut line at their ends. */
export function createCutStrings(count: number, length: number, style: CordStyle): Object3D {
  const depth = (count - 1) * 3;
  const strings = createRange(0, depth, count).map((z) =>
    createCord(
      createRange(0, length, 13).map((x) => [x, 0.2, z + 0.25 * Math.sin(x / 2 + z)]),
      style,
    ),
  );
  return createGroup(
    ...strings,
    createCutLine([
      [length, 0.5, -2],
      [length, 0.5, depth + 2],
    ]),
    createBadge([length, 0.5, -3.6], 'scissors'),
    createDimension([0, 0, depth + 4], [length, 0, depth + 4], `${length} cm`),
  );
}
