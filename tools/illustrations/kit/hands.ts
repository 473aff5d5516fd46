import { Matrix4, Vector3 } from 'three';
import type { Group, Object3D } from 'three';
import { createRod, createRoundedBox, createTube } from './meshes';
import { palette } from './palette';
import { convertToVector } from './points';
import type { Point } from './points';
import { createGroup, placeObject } from './transforms';

export const skinTones = { light: '#F8C9A8', medium: '#D9986C', dark: '#99613F' } as const;

export interface HandOptions {
  /** `point` touches with the index finger, `flat` with the palm, and `pinch` with finger and thumb. */
  pose?: keyof typeof POSES;
  /** Direction from the fingertip to the wrist. */
  wristDirection?: Point;
  /** Direction that the palm faces, or the thumb side in a pinch. It must not be parallel to `wristDirection`. */
  facing?: Point;
  color?: string;
  scale?: number;
}

const FINGER_RADIUS = 0.62;

/** Each pose has its contact point at the origin and its wrist toward +X. */
const POSES = {
  point: {
    palmCenter: [6.6, -1.7, 0],
    palmSize: [4.6, 4.7, 2.4],
    digitPaths: [
      [
        [7.6, -1, 0.6],
        [5.9, -0.7, 1.5],
        [4.3, -1.4, 1.9],
      ],
      [
        [6, -0.1, 0],
        [3.3, 0.1, 0],
        [0.6, 0, 0],
      ],
      ...[-1.2, -2.35, -3.45].map((y): Point[] => [
        [5.5, y, -0.2],
        [3.8, y, 0],
        [3.6, y, 1.1],
        [5, y, 1.4],
      ]),
    ],
  },
  flat: {
    palmCenter: [1.6, 0, -1.1],
    palmSize: [4.8, 4.9, 2.2],
    digitPaths: [
      [
        [2.6, 1.4, -0.9],
        [1.6, 3, -0.7],
        [0, 3.9, -0.6],
      ],
      [
        [0.5, 1.6, -0.9],
        [-4, 2, -0.6],
      ],
      [
        [0.5, 0.55, -0.9],
        [-4.6, 0.7, -0.6],
      ],
      [
        [0.5, -0.55, -0.9],
        [-4.2, -0.7, -0.6],
      ],
      [
        [0.5, -1.6, -0.9],
        [-3.1, -2, -0.6],
      ],
    ],
  },
  pinch: {
    palmCenter: [5.3, 0.4, -0.8],
    palmSize: [4.4, 4.2, 2.8],
    digitPaths: [
      [
        [5, -0.9, -0.1],
        [3, -1.4, 0],
        [1.4, -1.2, 0],
        [0.2, -0.62, 0],
      ],
      [
        [4.2, 1.3, -0.1],
        [2.6, 2.1, 0],
        [1.1, 1.7, 0],
        [0.2, 0.62, 0],
      ],
      [
        [4.4, 1.6, -0.7],
        [2.9, 3.1, -0.8],
        [0.9, 3.3, -0.8],
      ],
      [
        [5, 1.7, -1.1],
        [3.9, 3.6, -1.4],
        [2.2, 4.4, -1.5],
      ],
      [
        [5.8, 1.7, -1.5],
        [5.2, 3.5, -1.9],
        [4.2, 4.7, -2.1],
      ],
    ],
  },
} satisfies Record<string, { palmCenter: Point; palmSize: Point; digitPaths: Point[][] }>;

function createPalm(size: Point, color: string): Object3D {
  return createGroup(
    createRoundedBox(size, color, 1.4),
    createRod([1, 0, 0], [3.2, 0, 0], 1.15, color, 1.45),
    createRod([3, 0, 0], [4.2, 0, 0], 1.8, palette.teal),
  );
}

/** Creates a child's hand, about 10 cm long, that touches or holds `position`. */
export function createHand(
  position: Point,
  {
    pose = 'pinch',
    wristDirection = [1, 0.4, 0],
    facing = [0, 0, 1],
    color = skinTones.medium,
    scale = 1,
  }: HandOptions = {},
): Group {
  const { palmCenter, palmSize, digitPaths } = POSES[pose];
  const palm = placeObject(createPalm(palmSize, color), { position: palmCenter });
  const digits = digitPaths.map((path) => createTube(path, FINGER_RADIUS, color));
  const xAxis = convertToVector(wristDirection).normalize();
  const zAxis = convertToVector(facing).projectOnPlane(xAxis).normalize();
  const yAxis = new Vector3().crossVectors(zAxis, xAxis);
  // Mirroring keeps the index finger above the thumb for every wrist direction.
  const verticalScale = yAxis.y < 0 ? -scale : scale;
  const hand = placeObject(createGroup(palm, ...digits), {
    position,
    scale: [scale, verticalScale, scale],
  });
  hand.quaternion.setFromRotationMatrix(new Matrix4().makeBasis(xAxis, yAxis, zAxis));
  return hand;
}
