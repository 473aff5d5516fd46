import type { Object3D } from 'three';
import {
  createArcPoints,
  createBentSheet,
  createCirclePoints,
  createDot,
  createExtrusion,
  createGroup,
  createRange,
  createRectangularSheet,
  palette,
  placeObject,
} from '../../kit';
import type { Point2 } from '../../kit';
import {
  BOTTLE_CAP,
  createBottleCap,
  createCylinder,
  createPolarOutline,
  createSleeve,
  JAR_LID,
} from '../../parts';

export interface GearLayout {
  x: number;
  radius: number;
  toothCount: number;
  /** Rotation in degrees that aligns the teeth with the gaps of the previous gear. */
  phase: number;
  color: string;
}

const STRIP_WIDTH = 1;
const TOOTH_HEIGHT = 0.36;
const BACKING_THICKNESS = 0.12;
export const DRIVER: GearLayout = {
  x: -3.8,
  radius: JAR_LID.radius,
  toothCount: 28,
  phase: 0,
  color: palette.red,
};
export const IDLER: GearLayout = {
  x: 1.86,
  radius: BOTTLE_CAP.radius,
  toothCount: 12,
  phase: 15,
  color: palette.blue,
};
export const FOLLOWER: GearLayout = { ...IDLER, x: 5.52, phase: 0, color: palette.green };
export const GEARS = [DRIVER, IDLER, FOLLOWER];

/** Creates the plastic lid or the bottle cap, open side up. */
export function createCore(gear: GearLayout): Object3D {
  const { radius, color } = gear;
  if (gear !== DRIVER) return createBottleCap({ color, isOpenSideUp: true, hasHole: true });
  return createGroup(
    createCylinder(radius, 0.15, [0, 0, 0], color),
    createSleeve(radius - 0.17, radius, [0, BOTTLE_CAP.height], color),
    createDot([0, 0.15, 0], { radius: 0.12 }),
  );
}

export function createPaperBand({ radius }: GearLayout): Object3D {
  return createSleeve(radius, radius + 0.07, [0, STRIP_WIDTH + 0.02], palette.paper);
}

/** Creates the paper band that holds the teeth while the glue dries. */
export function createClampingBand(gear: GearLayout): Object3D {
  return createPaperBand({ ...gear, radius: gear.radius + BACKING_THICKNESS + TOOTH_HEIGHT });
}

export function createTeeth({ radius, toothCount, phase }: GearLayout): Object3D {
  const rootRadius = radius + BACKING_THICKNESS;
  const outline = createPolarOutline(
    toothCount * 12,
    (_, angle) => rootRadius + (TOOTH_HEIGHT * (1 + Math.cos(toothCount * angle))) / 2,
  );
  const flutes = createPolarOutline(toothCount, () => rootRadius + 0.12).map((center) =>
    createCirclePoints(0.12, center),
  );
  const teeth = createExtrusion(outline, STRIP_WIDTH, palette.cardboardDark, {
    holes: [createCirclePoints(radius + 0.06), ...flutes],
  });
  return placeObject(teeth, { rotation: [0, phase, 0] });
}

/** Creates a length of strip whose top liner is peeled back from the left half. */
export function createPeeledStrip(): Object3D {
  const flutes = createRange(-5, 5, 151).map((x): Point2 => [
    x,
    0.04 + (TOOTH_HEIGHT * (1 + Math.cos((2 * Math.PI * x) / 0.8))) / 2,
  ]);
  const liner: Point2[] = [[5, 0.44], ...createArcPoints(1.6, -90, -230, [2, 2.04])];
  return createGroup(
    createRectangularSheet(10, STRIP_WIDTH, { color: palette.cardboard }),
    createBentSheet(flutes, STRIP_WIDTH, { color: palette.cardboardDark }),
    createBentSheet(liner, STRIP_WIDTH, { color: palette.cardboard }),
  );
}
