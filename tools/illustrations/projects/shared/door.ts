import type { Object3D } from 'three';
import { createGroup, createTube, palette } from '../../kit';
import { createBlock, createCylinder, createMetal } from '../../parts';

// The door is built flat, with its face up and its top toward -Z.

/** Creates a lever handle whose stem passes through the origin. */
export function createDoorHandle(): Object3D {
  const metal = createMetal(palette.gray);
  return createGroup(
    createCylinder(2.3, 0.5, [0, -3, 0], createMetal()),
    createTube(
      [
        [0, -3, 0],
        [0, 1.4, 0],
        [1, 2.4, 0],
        [9, 2.4, 0],
      ],
      0.8,
      metal,
    ),
  );
}

export function createDoor(): Object3D {
  const panels = [-20, 24].map((z) => createBlock([11, 0.8, 34], [18, -3.3, z], palette.foil, 0.3));
  return createGroup(
    createBlock([36, 3, 90], [10, -6, 2], palette.white, 0.3),
    ...panels,
    createDoorHandle(),
  );
}
