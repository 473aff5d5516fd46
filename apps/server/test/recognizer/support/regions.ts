import { normalizeScores } from '../../../src/recognizer/pipeline/class-scores';

export function buildBox(left: number, top: number, size: number, score = 0.5) {
  return { left, top, right: left + size, bottom: top + size, score };
}

/** The remainder of `probabilities` to 1 is spread over 20 further classes. */
export function buildRegion(
  box: ReturnType<typeof buildBox>,
  probabilities: Record<string, number>,
) {
  const scores = Object.entries(probabilities).map(([classId, probability]) => ({
    classId,
    probability,
  }));
  const remainder = scores.reduce((sum, { probability }) => sum - probability, 1);
  const remainingScores = Array.from({ length: 20 }, (_, index) => ({
    classId: `material-${index}`,
    probability: remainder / 20,
  }));
  return { box, scores: normalizeScores([...scores, ...remainingScores]) };
}
