import type { Object3D } from 'three';
import {
  closePath,
  createFlap,
  createGroup,
  createOpenBox,
  createRectanglePoints,
  listAdjacentPairs,
  palette,
  placeObject,
  rotateAboutHinge,
} from '../kit';
import type { IllustrationRecord } from '../kit';
import {
  createBottle,
  createBottleCap,
  createCardboardTube,
  createGear,
  createGlueBottle,
  createMotor,
  createPaperCup,
  createScissors,
  createScrewdriver,
  createSpring,
  createTapeRoll,
  createToyCarBody,
  createToyWheel,
  createWheelSet,
  TOY_CAR,
  translateObject,
} from '../parts';
import { cover as balloonRacerCover } from '../projects/balloon-racer';
import { createLoadedCatapult } from '../projects/craft-stick-catapult';

function createEmptyBox(): Object3D {
  const height = 8;
  const rim = createRectanglePoints(15.6, 11.6);
  const flaps = listAdjacentPairs(closePath(rim)).map(([start, end]) => {
    const offsetX = 4.6 * Math.sign(start[0] + end[0]);
    const offsetZ = 4.6 * Math.sign(start[1] + end[1]);
    return createFlap(
      [start, end, [end[0] + offsetX, end[1] + offsetZ], [start[0] + offsetX, start[1] + offsetZ]],
      24,
      { stock: 'cardboard', thickness: 0.3 },
    );
  });
  return createGroup(
    createOpenBox([16, height, 12]),
    translateObject(createGroup(...flaps), [0, height - 0.3, 0]),
  );
}

function createBrokenToy(): Object3D {
  const wheelRadius = 0.85;
  const car = createGroup(
    createToyCarBody(),
    translateObject(createWheelSet({ radius: wheelRadius, width: TOY_CAR.width }), [-2.2, 0, 0]),
  );
  return createGroup(
    rotateAboutHinge(car, [-2.2, wheelRadius, 0], [-2.2, wheelRadius, 1], -5),
    translateObject(createToyWheel({ radius: wheelRadius }), [2.6, 0, 3.7]),
    placeObject(createToyWheel({ radius: wheelRadius }), {
      position: [5.6, wheelRadius, 0.4],
      rotation: [90, 10, 0],
    }),
    placeObject(createGear({ color: palette.teal }), { position: [-0.4, 0, 4.2], scale: 0.5 }),
    placeObject(createSpring(), { position: [5.2, 0, 3], rotation: [0, 40, 0], scale: 0.55 }),
  );
}

export const illustrations: IllustrationRecord = {
  'balloon-racer': balloonRacerCover,
  'materials-group': () => ({
    objects: [
      translateObject(createCardboardTube(), [-7.5, 0, 1]),
      translateObject(createBottle({ hasLabel: true }), [0, 0, -1]),
      translateObject(createPaperCup(), [6.4, 0, 4]),
      translateObject(createBottleCap({ color: palette.red }), [-4, 0, 6.5]),
      translateObject(createBottleCap({ color: palette.yellow }), [0.4, 0, 8]),
    ],
    viewpoint: [0, 0.48, 1],
  }),
  'pro-group': () => ({
    objects: [
      placeObject(createLoadedCatapult(), { rotation: [0, 30, 0] }),
      placeObject(createMotor(), { position: [4.2, 0, 4.6], rotation: [0, -35, 0], scale: 1.15 }),
      placeObject(createGear(), { position: [8.8, 0, 0], scale: 1.35 }),
    ],
    viewpoint: [0, 0.6, 1],
  }),
  'empty-box': () => ({ objects: [createEmptyBox()], viewpoint: [0.62, 0.75, 1] }),
  'tools-group': () => ({
    objects: [
      placeObject(createGlueBottle(), { position: [-5, 0, -4], rotation: [0, 15, 0] }),
      translateObject(createTapeRoll(), [4, 0, -5.5]),
      placeObject(createScissors(), { position: [-4, 0, 5], rotation: [0, 15, 0] }),
      placeObject(createScrewdriver({ color: palette.blue }), {
        position: [7, 0, 6],
        rotation: [0, 215, 0],
      }),
    ],
    viewpoint: [0, 0.75, 1],
  }),
  'broken-toy': () => ({ objects: [createBrokenToy()] }),
};
