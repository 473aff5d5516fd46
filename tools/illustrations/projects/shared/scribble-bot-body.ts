import type { Object3D } from 'three';
import {
  convertToPoints,
  createArcPoints,
  createGroup,
  createLine,
  createRange,
  createTapeStrip,
  createTube,
  invertObject,
  palette,
  placeObject,
} from '../../kit';
import type { Point } from '../../kit';
import {
  createEllipsoid,
  createMarker,
  createPaperCup,
  CUP,
  getCupRadius,
  MARKER,
  translateObject,
} from '../../parts';

// The cup, legs and face of the Scribble Bot, standing on the marker tips at y = 0.
export const RIM_HEIGHT = 4.9;
export const BOT_TOP = RIM_HEIGHT + CUP.height;
const LEG_TIP_RADIUS = 5.25;
/** `angle` turns a leg about Y from +X, which leaves the +X side clear for the cork. */
export const LEGS = [
  { angle: -60, color: palette.purple },
  { angle: 60, color: palette.orange },
  { angle: 180, color: palette.red },
];

const WALL_ANGLE = 7.6;

function getWallRadius(height: number): number {
  return getCupRadius(BOT_TOP - height);
}

export function createUpturnedCup(): Object3D {
  return invertObject(createPaperCup({ color: palette.teal }), BOT_TOP);
}

function createLegTape(height: number): Object3D {
  const wallRadius = getWallRadius(height) + 0.1;
  const outline = [
    ...createArcPoints(wallRadius, -38, -16),
    ...createArcPoints(MARKER.radius + 0.08, -90, 90, [wallRadius + 0.72, 0]),
    ...createArcPoints(wallRadius, 16, 38),
  ];
  return createTapeStrip(convertToPoints(outline, height), [-0.16, 1.2, 0]);
}

export function createLegs(hasCap: boolean): Object3D[] {
  return LEGS.map(({ angle, color }) => {
    const marker = translateObject(createMarker({ color, hasCap }), [
      -MARKER.length / 2,
      -MARKER.radius,
      0,
    ]);
    const leg = createGroup(
      placeObject(marker, { position: [LEG_TIP_RADIUS, 0, 0], rotation: [0, 0, WALL_ANGLE - 90] }),
      ...[6.3, 11.6].map(createLegTape),
    );
    return placeObject(leg, { rotation: [0, angle, 0] });
  });
}

export function createBotFace(): Object3D {
  const eyeRadius = getWallRadius(10.1);
  const eyes = [-16, 16].map((angle) => {
    const eye = createGroup(
      createEllipsoid([0.62, 0.7, 0.14], [0, 10.1, eyeRadius + 0.04], palette.white),
      createEllipsoid([0.3, 0.36, 0.1], [0.08, 10, eyeRadius + 0.16], palette.ink),
    );
    return placeObject(eye, { rotation: [0, angle, 0] });
  });
  const smile = createArcPoints(1.4, 205, 335, [0, 9.45]).map(([x, y]): Point => [
    x,
    y,
    Math.sqrt(getWallRadius(y) ** 2 - x ** 2) + 0.04,
  ]);
  return placeObject(createGroup(...eyes, createTube(smile, 0.09, palette.ink)), {
    rotation: [0, -30, 0],
  });
}

/** Draws a looping line that ends at the tip of each leg. */
export function createScribbles(): Object3D[] {
  return LEGS.map(({ angle, color }) => {
    const points = createRange(0, 22, 120).map((phase): Point => [
      LEG_TIP_RADIUS + 1.5 * (1 - Math.cos(phase)) - 0.012 * phase ** 2,
      0.08,
      0.36 * phase + 1.5 * Math.sin(phase),
    ]);
    return placeObject(createLine(points, { color, widthPx: 7 }), { rotation: [0, angle, 0] });
  });
}
