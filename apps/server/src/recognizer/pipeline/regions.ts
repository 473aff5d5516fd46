import type { ScoredBox } from './boxes';
import { type ClassScore, getBestScore, getProbability } from './class-scores';

export interface Region {
  box: ScoredBox;
  /** In descending order. */
  scores: ClassScore[];
}

export function groupByClass(regions: Region[]): Map<string, Region[]> {
  const regionsByClassId = new Map<string, Region[]>();
  for (const region of regions) {
    const { classId } = getBestScore(region.scores);
    regionsByClassId.set(classId, [...(regionsByClassId.get(classId) ?? []), region]);
  }
  return regionsByClassId;
}

/** `regions` must not be empty. */
export function findMostProbableRegion(regions: Region[], classId: string): Region {
  return regions.reduce((best, region) =>
    getProbability(region.scores, classId) > getProbability(best.scores, classId) ? region : best,
  );
}
