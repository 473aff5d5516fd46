import type { Object3D } from 'three';
import { createGroup, palette, placeObject } from '../../kit';
import { BOOK, createBlock, createBook, createPrintedText, lightenColor } from '../../parts';

export const RAMP = { length: 28, width: 21, thickness: 0.8 } as const;

/**
 * Creates a thin hardback that spans x = -28 to 0, with its left end raised by `angle` degrees.
 * `contents` are positioned as if the book were flat, and tilt with it.
 */
export function createBookRamp(angle: number, ...contents: Object3D[]): Object3D {
  const book = placeObject(createBook({ color: palette.teal }), {
    position: [-RAMP.length / 2, 0, 0],
    scale: [RAMP.length / BOOK.length, RAMP.thickness / BOOK.thickness, RAMP.width / BOOK.width],
  });
  // Without these, a book this thin looks like a plain board.
  const pageEdges = createBlock(
    [RAMP.length - 0.1, 0.5, RAMP.width - 1],
    [-RAMP.length / 2, 0.15, 0.45],
    palette.paper,
  );
  const title = placeObject(createPrintedText('ATLAS', 4, lightenColor(palette.teal, 0.2)), {
    position: [-RAMP.length / 2 + 3, RAMP.thickness + 0.01, 7.6],
    rotation: [-90, 0, 0],
  });
  return placeObject(createGroup(book, pageEdges, title, ...contents), {
    rotation: [0, 0, -angle],
  });
}
