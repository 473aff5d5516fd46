import { computeIntersectionOverUnion, getArea, type ScoredBox, suppressOverlaps } from './boxes';
import { findForeground } from './find-foreground';
import { localizeInTiles } from './localize-in-tiles';
import type { Photo } from './photo';
import type { VisionModels } from './vision-models';

const MIN_VOTE_SCORE = 0.15;
const MIN_VOTE_OVERLAP = 0.6;
const MIN_PROPOSAL_SCORE = 0.25;
const MAX_PROPOSAL_OVERLAP = 0.45;
const MAX_PROPOSAL_COUNT = 30;

/** Returns boxes that may each hold one object, in descending order of score. */
export async function proposeRegions(photo: Photo, models: VisionModels): Promise<ScoredBox[]> {
  const boxes = await Promise.all([localizeInTiles(photo, models), findForeground(photo)]);
  const votes = boxes.flat().filter((box) => box.score >= MIN_VOTE_SCORE && getArea(box) > 0);
  const proposals = votes
    .map((box) => ({ ...box, score: computeConsensusScore(box, votes) }))
    .filter(({ score }) => score >= MIN_PROPOSAL_SCORE);
  return suppressOverlaps(proposals, MAX_PROPOSAL_OVERLAP).slice(0, MAX_PROPOSAL_COUNT);
}

/**
 * An object is found again in other tiles and at other thresholds, and a spurious box is not, so
 * half of the score comes from the two best boxes that agree with `box`.
 */
function computeConsensusScore(box: ScoredBox, votes: ScoredBox[]): number {
  const [bestScore = 0, secondBestScore = 0] = votes
    .filter((vote) => vote !== box && computeIntersectionOverUnion(vote, box) >= MIN_VOTE_OVERLAP)
    .map(({ score }) => score)
    .sort((first, second) => second - first);
  return box.score / 2 + (bestScore + secondBestScore) / 4;
}
