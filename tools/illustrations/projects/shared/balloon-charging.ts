import type { Object3D } from 'three';
import { createChildHead, createDimension, markNew, placeObject } from '../../kit';
import { translateObject } from '../../parts';
import { createTiedBalloon } from './tied-balloon';

/** Creates an upright tied balloon, with its diameter labeled above it. */
export function createMeasuredBalloon(style: { radius: number; color: string }): Object3D[] {
  const { radius } = style;
  return [
    markNew(createTiedBalloon([0, 13, 0], 0, style)),
    createDimension([-radius, 15.5 + radius, 0], [radius, 15.5 + radius, 0], `${2 * radius} cm`),
  ];
}

/** Creates an enlarged head that is centered on the origin and turned by `angle` about Y. */
export function createCenteredHead(angle: number): Object3D {
  const head = translateObject(createChildHead({ mouth: 'smile' }), [4.7, -2, 0]);
  return placeObject(head, { rotation: [0, angle, 0], scale: 1.4 });
}
