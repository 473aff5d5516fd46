import type { Object3D } from 'three';
import {
  addPoints,
  alignObject,
  createArrow,
  createCord,
  createExtrusion,
  createGroup,
  createRange,
  interpolatePoints,
  markNew,
  palette,
  placeObject,
} from '../../kit';
import type { IllustrationScene, Point } from '../../kit';
import { createRoundedOutline, createTweezers, translateObject, TWEEZERS } from '../../parts';

/** High enough to see into an open case, and low enough for a vertical arrow to keep its length. */
const DISASSEMBLY_VIEWPOINT: Point = [0.42, 0.9, 1];

export function createDisassemblyScene(...objects: Object3D[]): IllustrationScene {
  return { objects, viewpoint: DISASSEMBLY_VIEWPOINT };
}

export function createOffsetArrow(start: Point, offset: Point): Object3D {
  return createArrow([start, addPoints(start, offset)]);
}

/** Outlines `part` and moves it by `offset`. An arrow from `arrowStart` shows the motion. */
export function detachPart(part: Object3D, offset: Point, arrowStart: Point): Object3D {
  const arrowEnd = interpolatePoints(arrowStart, addPoints(arrowStart, offset), 0.7);
  return createGroup(markNew(translateObject(part, offset)), createArrow([arrowStart, arrowEnd]));
}

/** A shallow tray, 9 (X) by 6.5 (Z). `contents` are positioned relative to its floor. */
export function createPartsTray(position: Point, ...contents: Object3D[]): Object3D {
  const outline = createRoundedOutline(9, 6.5, 1.5);
  return translateObject(
    createGroup(
      createExtrusion(createRoundedOutline(8.6, 6.1, 1.3), 0.2, palette.white),
      createExtrusion(outline, 1.1, palette.sky, {
        holes: [createRoundedOutline(8.2, 5.7, 1.1)],
        bevel: 0.12,
      }),
      translateObject(createGroup(...contents), [0, 0.2, 0]),
    ),
    position,
  );
}

/** Tweezers that pull a strand of hair from `source` and hold it at `source` plus `offset`. */
export function createHairRemoval(source: Point, offset: Point): Object3D {
  const grip = addPoints(source, offset);
  const tangle = createRange(0, 20, 30).map((angle) =>
    addPoints(source, [
      0.75 * Math.sin(angle),
      0.65 * Math.cos(angle),
      0.55 * Math.sin(angle * 0.37),
    ]),
  );
  const tweezers = placeObject(createTweezers(), {
    position: [-TWEEZERS.length / 2, -0.5, 0],
    scale: [1, 1.5, 1.8],
  });
  const handleEnd = addPoints(grip, offset);
  return createGroup(
    markNew(
      createCord([...tangle, addPoints(interpolatePoints(source, grip, 0.6), [0.4, 0, 0]), grip], {
        color: palette.copper,
        radius: 0.07,
      }),
    ),
    markNew(alignObject(tweezers, grip, handleEnd, [-1, 0, 0])),
    createOffsetArrow(addPoints(grip, [Math.sign(offset[0]) * 3.4, 0, 1.6]), offset),
  );
}
