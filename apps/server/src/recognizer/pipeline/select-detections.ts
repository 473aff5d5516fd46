import { areSeparate, computeContainment, computeOverlap } from './boxes';
import { getBestScore, isMaterialClass, otherObjectClassId } from './class-scores';
import { groupByClass, type Region } from './regions';

/** A region above this probability is counted if its material has `minMaterialEvidence`. */
const minMaterialProbability = 0.15;
const minMaterialEvidence = 0.4;
const minOtherObjectProbability = 0.5;

/** Evidence is the class probability, corrected by the box score's distance from neutral. */
const neutralBoxScore = 0.5;
const boxScoreWeight = 0.7;
/** The weight of each region of a material after its best one. */
const repeatWeight = 0.2;

const maxOverlap = 0.75;
const minMemberContainment = 0.8;
/** A weaker region inside a box is a part of that object, such as a label or a wheel. */
const minMemberQualityRatio = 0.6;

/** Reduces overlapping `regions` to one per item, and keeps those that show a material. */
export function selectDetections(regions: Region[]): Region[] {
  const objects = regions.filter(isObject);
  const selectedRegions: Region[] = [];
  for (const region of objects.toSorted(
    (first, second) => getQuality(second) - getQuality(first),
  )) {
    const isDuplicate = selectedRegions.some(
      (selected) => computeOverlap(selected.box, region.box) >= maxOverlap,
    );
    if (!isDuplicate && !isGroup(region, objects)) selectedRegions.push(region);
  }
  return [...groupByClass(selectedRegions)].flatMap(([classId, classRegions]) =>
    isMaterialClass(classId) && computeEvidence(classRegions) >= minMaterialEvidence
      ? classRegions
      : [],
  );
}

/** Objects that are no material take part in the selection, so that their parts are not listed. */
function isObject({ scores }: Region): boolean {
  const { classId, probability } = getBestScore(scores);
  if (classId === otherObjectClassId) return probability >= minOtherObjectProbability;
  return isMaterialClass(classId) && probability >= minMaterialProbability;
}

function getQuality({ box, scores }: Region): number {
  return box.score * getBestScore(scores).probability;
}

/** True when `region` encloses two separate objects, as the box of a tray or a pile does. */
function isGroup(region: Region, objects: Region[]): boolean {
  const members = objects.filter(
    (other) =>
      computeContainment(other.box, region.box) >= minMemberContainment &&
      getQuality(other) >= minMemberQualityRatio * getQuality(region),
  );
  return members.some((first) => members.some((second) => areSeparate(first.box, second.box)));
}

function computeEvidence(regions: Region[]): number {
  return regions
    .map(
      ({ box, scores }) =>
        getBestScore(scores).probability + boxScoreWeight * (box.score - neutralBoxScore),
    )
    .sort((first, second) => second - first)
    .reduce((sum, evidence) => sum + repeatWeight * evidence);
}
