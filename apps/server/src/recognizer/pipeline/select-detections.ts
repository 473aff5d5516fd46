import { areSeparate, computeContainment, computeOverlap } from './boxes';
import { getBestScore, isMaterialClass, OTHER_OBJECT_CLASS_ID } from './class-scores';
import { groupByClass, type Region } from './regions';

/** A region above this probability is counted if its material has `MIN_MATERIAL_EVIDENCE`. */
const MIN_MATERIAL_PROBABILITY = 0.15;
const MIN_MATERIAL_EVIDENCE = 0.4;
const MIN_OTHER_OBJECT_PROBABILITY = 0.5;

/** Evidence is the class probability, corrected by the box score's distance from neutral. */
const NEUTRAL_BOX_SCORE = 0.5;
const BOX_SCORE_WEIGHT = 0.7;
/** The weight of each region of a material after its best one. */
const REPEAT_WEIGHT = 0.2;

const MAX_OVERLAP = 0.75;
const MIN_MEMBER_CONTAINMENT = 0.8;
/** A weaker region inside a box is a part of that object, such as a label or a wheel. */
const MIN_MEMBER_QUALITY_RATIO = 0.6;

/** Reduces overlapping `regions` to one per item, and keeps those that show a material. */
export function selectDetections(regions: Region[]): Region[] {
  const objects = regions.filter(isObject);
  const selectedRegions: Region[] = [];
  for (const region of objects.toSorted(
    (first, second) => getQuality(second) - getQuality(first),
  )) {
    const isDuplicate = selectedRegions.some(
      (selected) => computeOverlap(selected.box, region.box) >= MAX_OVERLAP,
    );
    if (!isDuplicate && !isGroup(region, objects)) selectedRegions.push(region);
  }
  return [...groupByClass(selectedRegions)].flatMap(([classId, classRegions]) =>
    isMaterialClass(classId) && computeEvidence(classRegions) >= MIN_MATERIAL_EVIDENCE
      ? classRegions
      : [],
  );
}

/** Non-material objects take part in the selection, so that their parts are not listed. */
function isObject({ scores }: Region): boolean {
  const { classId, probability } = getBestScore(scores);
  if (classId === OTHER_OBJECT_CLASS_ID) return probability >= MIN_OTHER_OBJECT_PROBABILITY;
  return isMaterialClass(classId) && probability >= MIN_MATERIAL_PROBABILITY;
}

function getQuality({ box, scores }: Region): number {
  return box.score * getBestScore(scores).probability;
}

/** True when `region` encloses two separate objects, as the box of a tray or a pile does. */
function isGroup(region: Region, objects: Region[]): boolean {
  const members = objects.filter(
    (other) =>
      computeContainment(other.box, region.box) >= MIN_MEMBER_CONTAINMENT &&
      getQuality(other) >= MIN_MEMBER_QUALITY_RATIO * getQuality(region),
  );
  return members.some((first) => members.some((second) => areSeparate(first.box, second.box)));
}

function computeEvidence(regions: Region[]): number {
  return regions
    .map(
      ({ box, scores }) =>
        getBestScore(scores).probability + BOX_SCORE_WEIGHT * (box.score - NEUTRAL_BOX_SCORE),
    )
    .sort((first, second) => second - first)
    .reduce((sum, evidence) => sum + REPEAT_WEIGHT * evidence);
}
