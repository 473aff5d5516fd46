import type { Object3D } from 'three';
import { createGroup } from '../../kit';
import { COIN, createCoin, translateObject } from '../../parts';

/** Creates `count` coins on the origin. Alternate coins are offset, so that they can be counted. */
export function createCoinStack(count: number, color?: string): Object3D {
  const coins = Array.from({ length: count }, (_, index) =>
    translateObject(createCoin({ color }), [0.08 * (index % 2), index * COIN.thickness, 0]),
  );
  return createGroup(...coins);
}
