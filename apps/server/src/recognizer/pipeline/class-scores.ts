export const BACKGROUND_CLASS_ID = 'background';
export const OTHER_OBJECT_CLASS_ID = 'other-object';

export interface ClassScore {
  /** A material id, `BACKGROUND_CLASS_ID` or `OTHER_OBJECT_CLASS_ID`. */
  classId: string;
  probability: number;
}

/** Scales `scores` to a sum of 1 and sorts them in descending order. */
export function normalizeScores(scores: ClassScore[]): ClassScore[] {
  const total = scores.reduce((sum, { probability }) => sum + probability, 0);
  return scores
    .map(({ classId, probability }) => ({ classId, probability: probability / total }))
    .sort((first, second) => second.probability - first.probability);
}

export function getProbability(scores: ClassScore[], classId: string): number {
  return scores.find((score) => score.classId === classId)?.probability ?? 0;
}

/** `scores` must be in descending order. */
export function getBestScore(scores: ClassScore[]): ClassScore {
  const [bestScore] = scores;
  if (bestScore === undefined) throw new Error('scores must not be empty');
  return bestScore;
}

export function isMaterialClass(classId: string): boolean {
  return classId !== BACKGROUND_CLASS_ID && classId !== OTHER_OBJECT_CLASS_ID;
}

export function listMaterialIds(scores: ClassScore[]): string[] {
  return scores.map(({ classId }) => classId).filter(isMaterialClass);
}
