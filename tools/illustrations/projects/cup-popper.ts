import type { Object3D } from 'three';
import {
  createArrow,
  createBadge,
  createCutLine,
  createDimension,
  createGroup,
  createHand,
  createKnot,
  createLabel,
  createLathe,
  createRingPoints,
  createRotationArrow,
  invertObject,
  markNew,
  palette,
  placeObject,
  viewpoints,
} from '../kit';
import type { Illustration } from '../kit';
import {
  createBalloonSkin,
  createDeflatedBalloon,
  createGloss,
  createPaperCup,
  createPomPom,
  CUP,
  getCupRadius,
  mirrorObject,
  smoothOutline,
  translateObject,
} from '../parts';

const BALLOON_COLOR = palette.purple;

function createOpenCup(): Object3D {
  return createPaperCup({ color: palette.teal, hasBottom: false });
}

function createSkin(hasKnot = true): Object3D {
  return translateObject(createBalloonSkin({ color: BALLOON_COLOR, hasKnot }), [
    0,
    CUP.height + 0.1,
    0,
  ]);
}

function createSkinTape(): Object3D {
  return createLathe(
    [
      [getCupRadius(6.2) + 0.08, 6.2],
      [4.16, 7.2],
      [4.16, 7.9],
    ],
    palette.tape,
  );
}

/** Turns parts that are positioned on an upright cup, so that the rim is at y = 0. */
function invertCup(...objects: Object3D[]): Object3D {
  return invertObject(createGroup(...objects), CUP.height);
}

function createPopper(): Object3D {
  return invertCup(createOpenCup(), createSkin(), createSkinTape());
}

function createKnottedBalloon(): [balloon: Object3D, knot: Object3D] {
  return [
    createDeflatedBalloon({ color: BALLOON_COLOR }),
    createKnot([1.4, 0.6, 0], { color: BALLOON_COLOR, radius: 0.27 }),
  ];
}

function createPulledPopper(): Object3D {
  const stretchedSkin = createLathe(
    smoothOutline([
      [0.25, -4],
      [0.9, -2.4],
      [2.3, -1],
      [3.95, -0.1],
    ]),
    createGloss(BALLOON_COLOR),
  );
  return createGroup(
    invertCup(createOpenCup(), createSkin(false), createSkinTape()),
    stretchedSkin,
    createKnot([0, -4.2, 0], { color: BALLOON_COLOR, radius: 0.2 }),
  );
}

function aimPopper(...objects: Object3D[]): Object3D {
  return placeObject(createGroup(createPulledPopper(), ...objects), { rotation: [0, 0, -55] });
}

export const cover: Illustration = () => ({
  objects: [aimPopper(translateObject(createPomPom(), [0, 12, 0]))],
  viewpoint: [0.2, 0.2, 1],
  hasGroundShadow: false,
});

export const steps: Illustration[] = [
  () => ({
    objects: [
      invertCup(createPaperCup({ color: palette.teal })),
      createCutLine(createRingPoints([0, CUP.height + 0.05, 0], 'y', CUP.bottomRadius - 0.3)),
      createBadge([2, CUP.height, -1.2], 'scissors', [140, -40]),
    ],
    viewpoint: [0.62, 0.9, 1],
  }),
  () => {
    const [balloon, knot] = createKnottedBalloon();
    return {
      objects: [balloon, markNew(knot), createLabel([1.4, 1.4, 0], 'Knot', [0, -150])],
      viewpoint: viewpoints.high,
    };
  },
  () => ({
    objects: [
      ...createKnottedBalloon(),
      createCutLine([
        [7.5, 1.05, -2.8],
        [7.5, 1.05, 2.8],
      ]),
      createBadge([7.5, 1, -3.3], 'scissors'),
      createDimension([7.5, 1, 3.3], [9, 1, 3.3], '1.5 cm', { labelOffsetPx: [0, 80] }),
    ],
    viewpoint: viewpoints.high,
  }),
  () => ({
    objects: [
      createOpenCup(),
      markNew(createSkin()),
      mirrorObject(
        createArrow([
          [5.4, 10, 0],
          [5.4, 6.4, 0],
        ]),
        'x',
      ),
    ],
    viewpoint: [0, 0.5, 1],
  }),
  () => ({
    objects: [
      createOpenCup(),
      createSkin(),
      markNew(createSkinTape()),
      createRotationArrow([0, 6, 0], 'y', 5.4, { startAngle: -90, endAngle: 100 }),
    ],
    viewpoint: [0, 0.4, 1],
  }),
  () => ({
    objects: [
      createPopper(),
      markNew(translateObject(createPomPom(), [0, 13.4, 0])),
      createArrow([
        [0, 13, 0],
        [0, 9.4, 0],
      ]),
    ],
    viewpoint: [0, 0.28, 1],
    hasGroundShadow: false,
  }),
  () => ({
    objects: [
      aimPopper(
        createHand([0, -4.7, 0], { wristDirection: [0.3, -1, 0], scale: 0.8 }),
        createArrow([
          [-3.6, -1.6, 0],
          [-3.6, -6.4, 0],
        ]),
        createArrow([
          [0, 10, 0],
          [0, 14.4, 0],
        ]),
        translateObject(createPomPom(), [0, 15, 0]),
      ),
    ],
    viewpoint: [0.1, 0.2, 1],
    hasGroundShadow: false,
  }),
];
