import { SphereGeometry } from 'three';
import type { Group, Object3D } from 'three';
import { skinTones } from './hands';
import { createMesh, createSphere, createTube } from './meshes';
import { palette } from './palette';
import { createRingPoints } from './points';
import type { Point } from './points';
import { createGroup, placeObject } from './transforms';

const HAIR_COLOR = '#4A2F27';
const LIP_COLOR = '#A83E3E';

export interface ChildHeadOptions {
  /** `round` is for blowing and talking. */
  mouth?: 'round' | 'smile';
  color?: string;
}

function createFeature(position: Point, radii: Point, color: string): Object3D {
  return placeObject(createSphere(1, color), { position, scale: radii });
}

function createRoundMouth(): Object3D {
  return createGroup(
    createTube(createRingPoints([4.6, -2, 0], 'x', 0.5).slice(1), 0.2, LIP_COLOR, {
      isClosed: true,
    }),
    createFeature([4.5, -2, 0], [0.25, 0.5, 0.5], palette.ink),
  );
}

function createSmile(): Object3D {
  return createTube(
    [
      [4.55, -1.6, -1.3],
      [4.5, -2.15, -0.5],
      [4.5, -2.15, 0.5],
      [4.55, -1.6, 1.3],
    ],
    0.16,
    LIP_COLOR,
  );
}

/** Creates a head that faces +X with its mouth at the origin. Its radius of 5 is below life size. */
export function createChildHead({
  mouth = 'round',
  color = skinTones.medium,
}: ChildHeadOptions = {}): Group {
  const hair = createMesh(
    new SphereGeometry(5.3, 40, 20, 0, 2 * Math.PI, 0, Math.PI / 2),
    HAIR_COLOR,
  );
  const hairline = createTube(createRingPoints([0, 0, 0], 'y', 4.9).slice(1), 0.4, HAIR_COLOR, {
    isClosed: true,
  });
  const head = createGroup(
    createSphere(5, color),
    placeObject(createGroup(hair, hairline), { rotation: [0, 0, 38] }),
    createFeature([4.95, -0.5, 0], [0.6, 0.5, 0.55], color),
    mouth === 'round' ? createRoundMouth() : createSmile(),
    ...[-1, 1].flatMap((side) => [
      createFeature([4.5, 0.7, 1.75 * side], [0.35, 0.58, 0.42], palette.ink),
      createFeature([0.3, -0.9, 5 * side], [0.8, 1.1, 0.6], color),
    ]),
  );
  return placeObject(head, { position: [-4.7, 2, 0] });
}
