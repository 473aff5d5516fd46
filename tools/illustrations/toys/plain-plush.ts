import type { Object3D } from 'three';
import {
  createArrow,
  createCurvedArrow,
  createCutLine,
  createGroup,
  createLabel,
  createRange,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration, Point } from '../kit';
import {
  createCottonBall,
  createEllipsoid,
  createPlushBody,
  createPlushFace,
  createPlushToy,
  createRibbonBow,
  createScissors,
  darkenColor,
  lightenColor,
  translateObject,
} from '../parts';
import type { PlushOptions } from '../parts';
import { createPartsTray } from './shared/actions';

const RABBIT: PlushOptions = { animal: 'rabbit', color: lightenColor(palette.pink, 0.15) };
const REAR_VIEWPOINT: Point = [0.15, 0.35, 1];

function createBow(): Object3D {
  return placeObject(createRibbonBow({ color: palette.teal }), {
    position: [0, 8.6, 4.6],
    rotation: [-18, 0, 0],
    scale: 0.45,
  });
}

function createRabbit(): Object3D {
  return createGroup(createPlushToy(RABBIT), createBow());
}

function createRabbitFromBehind(): Object3D {
  return createGroup(
    placeObject(createRabbit(), { rotation: [0, 180, 0] }),
    createEllipsoid([1.4, 1.4, 1.4], [0, 1.6, 3.8], lightenColor(palette.pink, 0.6)),
  );
}

export const cover: Illustration = () => ({ objects: [createRabbit()], viewpoint: viewpoints.low });

export const steps: Illustration[] = [
  () => ({
    objects: [
      createRabbit(),
      createArrow([
        [15, 8, 3],
        [9, 6.5, 3],
      ]),
      createArrow([
        [-15, 8, 3],
        [-9, 6.5, 3],
      ]),
      createArrow([
        [0, -1, 9],
        [0, 5.5, 5.5],
      ]),
    ],
    viewpoint: viewpoints.front,
  }),
  () => ({
    objects: [
      createPlushBody(RABBIT),
      createBow(),
      markNew(createPlushFace()),
      createArrow([
        [2.8, 16.6, 4.4],
        [7, 17.8, 6],
      ]),
      createArrow([
        [-2.8, 16.6, 4.4],
        [-7, 17.8, 6],
      ]),
      createArrow([
        [1.1, 14.7, 5.8],
        [5.5, 13, 8],
      ]),
    ],
    viewpoint: viewpoints.front,
  }),
  () => ({
    objects: [
      createRabbitFromBehind(),
      createCutLine(
        createRange(-2.4, 3.6, 9).map((y) => [0, 6 + y, 0.1 + 4.6 * Math.sqrt(1 - (y / 6) ** 2)]),
      ),
      markNew(
        placeObject(createScissors(), {
          position: [7.6, 9, 6],
          rotation: [90, 0, 200],
          scale: 0.8,
        }),
      ),
      createLabel([-0.3, 6.5, 4.8], '5 cm (2 in)', [-330, -110]),
    ],
    viewpoint: REAR_VIEWPOINT,
  }),
  () => ({
    objects: [
      createRabbitFromBehind(),
      createEllipsoid([1.3, 2.9, 0.9], [0, 6.4, 3.95], darkenColor(palette.pink, 0.7)),
      markNew(translateObject(createCottonBall({ radius: 1.2 }), [0.3, 5, 5])),
      createCurvedArrow([2, 7.5, 6], [15, 5.5, 5], [0, 3.5, 0]),
      createPartsTray(
        [15.5, 0, 5],
        markNew(
          ...[-1.8, 1.8].map((x) => translateObject(createCottonBall({ radius: 2 }), [x, 0, 0])),
        ),
      ),
    ],
    viewpoint: REAR_VIEWPOINT,
  }),
];
