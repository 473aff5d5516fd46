export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ScoredBox extends Box {
  /** How likely the box is to enclose one object, in 0..1. */
  score: number;
}

export const UNIT_BOX: Box = { left: 0, top: 0, right: 1, bottom: 1 };

export function getWidth(box: Box): number {
  return Math.max(0, box.right - box.left);
}

export function getHeight(box: Box): number {
  return Math.max(0, box.bottom - box.top);
}

export function getArea(box: Box): number {
  return getWidth(box) * getHeight(box);
}

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function expandBox(box: Box, horizontalMargin: number, verticalMargin: number): Box {
  return {
    left: box.left - horizontalMargin,
    top: box.top - verticalMargin,
    right: box.right + horizontalMargin,
    bottom: box.bottom + verticalMargin,
  };
}

/** Converts `box` from fractions of `frame` to the coordinates that `frame` is given in. */
export function projectBox(box: Box, frame: Box): Box {
  return {
    left: frame.left + box.left * getWidth(frame),
    top: frame.top + box.top * getHeight(frame),
    right: frame.left + box.right * getWidth(frame),
    bottom: frame.top + box.bottom * getHeight(frame),
  };
}

export function computeIntersectionOverUnion(first: Box, second: Box): number {
  const intersectionArea = getArea(intersectBoxes(first, second));
  return intersectionArea / (getArea(first) + getArea(second) - intersectionArea);
}

/** The fraction of `inner` that lies inside `outer`. */
export function computeContainment(inner: Box, outer: Box): number {
  return getArea(intersectBoxes(inner, outer)) / getArea(inner);
}

/** Non-maximum suppression. The result is in descending order of score. */
export function suppressOverlaps(boxes: ScoredBox[], maxOverlap: number): ScoredBox[] {
  const keptBoxes: ScoredBox[] = [];
  for (const box of boxes.toSorted((first, second) => second.score - first.score)) {
    if (keptBoxes.every((keptBox) => computeIntersectionOverUnion(box, keptBox) <= maxOverlap)) {
      keptBoxes.push(box);
    }
  }
  return keptBoxes;
}

/** The fraction of the smaller box that lies inside the larger one. */
export function computeOverlap(first: Box, second: Box): number {
  return Math.max(computeContainment(first, second), computeContainment(second, first));
}

/** True when the boxes overlap too little to show the same object. */
export function areSeparate(first: Box, second: Box): boolean {
  return computeOverlap(first, second) < 0.3;
}
