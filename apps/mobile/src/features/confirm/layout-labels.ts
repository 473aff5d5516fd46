import type { BoundingBox } from '@kids-stem/domain';

export const LABEL_HEIGHT = 20;
const CHARACTER_WIDTH = 7.2;
const LABEL_PADDING = 14;
const MAX_LABEL_WIDTH = 150;

export interface Size {
  width: number;
  height: number;
}

interface Rectangle extends Size {
  left: number;
  top: number;
}

interface LabelTarget {
  text: string;
  boundingBoxes: BoundingBox[];
}

interface Label extends Rectangle {
  text: string;
}

export function scaleBox(box: BoundingBox, photoSize: Size): Rectangle {
  return {
    left: Math.round(box.x * photoSize.width),
    top: Math.round(box.y * photoSize.height),
    width: Math.round(box.width * photoSize.width),
    height: Math.round(box.height * photoSize.height),
  };
}

/**
 * Positions one label per target inside the photo, above or below one of the target's boxes. It
 * prefers a position that covers nothing, and then one that covers no other label.
 */
export function layoutLabels(targets: LabelTarget[], photoSize: Size): Label[] {
  const boxes = targets
    .flatMap(({ boundingBoxes }) => boundingBoxes)
    .map((box) => scaleBox(box, photoSize));
  const labels: Label[] = [];
  for (const target of targets) {
    const candidates = listCandidates(target, photoSize);
    const label =
      findUnobstructed(candidates, [...labels, ...boxes]) ??
      findUnobstructed(candidates, labels) ??
      candidates[0];
    if (label) labels.push(label);
  }
  return labels;
}

function findUnobstructed(candidates: Label[], obstacles: Rectangle[]): Label | undefined {
  return candidates.find(
    (candidate) => !obstacles.some((obstacle) => isOverlapping(candidate, obstacle)),
  );
}

function listCandidates({ text, boundingBoxes }: LabelTarget, photoSize: Size): Label[] {
  const width = Math.min(MAX_LABEL_WIDTH, text.length * CHARACTER_WIDTH + LABEL_PADDING);
  return boundingBoxes
    .map((box) => scaleBox(box, photoSize))
    .sort((first, second) => first.left - second.left)
    .flatMap((box) =>
      [box.top - LABEL_HEIGHT, box.top + box.height].map((top) => ({
        text,
        width,
        height: LABEL_HEIGHT,
        left: Math.max(0, Math.min(box.left, photoSize.width - width)),
        top: Math.max(0, Math.min(top, photoSize.height - LABEL_HEIGHT)),
      })),
    );
}

function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}
