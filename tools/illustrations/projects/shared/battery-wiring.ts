import type { Object3D } from 'three';
import {
  createArrow,
  createGroup,
  createKnot,
  createTapeStrip,
  createTube,
  markNew,
  palette,
} from '../../kit';
import type { Point } from '../../kit';
import {
  BATTERY_HOLDER,
  createAaCell,
  createBatteryHolder,
  createGloss,
  mirrorObject,
  repeatAroundY,
  translateObject,
} from '../../parts';

export function createLead(points: readonly Point[], color: string): Object3D {
  return createTube(points, 0.13, createGloss(color));
}

/** Creates a lead that runs through `points` and is twisted onto the terminal at `terminal`. */
export function createTerminalLead(
  points: readonly Point[],
  terminal: Point,
  color: string,
): Object3D {
  return createGroup(
    createLead([...points, terminal], color),
    createKnot(terminal, { color: palette.copper, radius: 0.08 }),
  );
}

/** Creates two opposed cells above a holder at the origin, with an arrow that points into it. */
export function createCellInsertion(): Object3D {
  return createGroup(
    markNew(repeatAroundY(translateObject(createAaCell(), [0, 6, 0.9]), 2)),
    createArrow([
      [0, 5, 0],
      [0, 1.4, 0],
    ]),
  );
}

/** Creates a holder with a tape strip from each long side to the surface under it. */
export function createTapedHolder(hasCells: boolean): Object3D {
  const sideZ = BATTERY_HOLDER.width / 2 + 0.05;
  const tape = createTapeStrip(
    [
      [0, 1.1, sideZ],
      [0, 0.06, sideZ],
      [0, 0.06, sideZ + 1.2],
    ],
    [1.8, 0, 0],
  );
  return createGroup(createBatteryHolder({ hasCells }), mirrorObject(tape, 'z'));
}
