import { computeIntersectionOverUnion, getArea, type ScoredBox, suppressOverlaps } from './boxes';
import { findForeground } from './find-foreground';
import { localizeInTiles } from './localize-in-tiles';
import type { Photo } from './photo';
import type { VisionModels } from './vision-models';

const minVoteScore = 0.15;
const minVoteOverlap = 0.6;
const minProposalScore = 0.25;
const maxProposalOverlap = 0.45;
const maxProposalCount = 30;

/** Returns boxes that may each hold one object, in descending order of score. */
export async function proposeRegions(photo: Photo, models: VisionModels): Promise<ScoredBox[]> {
  const boxes = await Promise.all([localizeInTiles(photo, models), findForeground(photo)]);
  const votes = boxes.flat().filter((box) => box.score >= minVoteScore && getArea(box) > 0);
  const proposals = votes
    .map((box) => ({ ...box, score: computeConsensusScore(box, votes) }))
    .filter(({ score }) => score >= minProposalScore);
  return suppressOverlaps(proposals, maxProposalOverlap).slice(0, maxProposalCount);
}

/**
 * An object is found again in other tiles and at other thresholds, and a spurious box is not, so
 * half of the score comes from the two best boxes that agree with `box`.
 */
function computeConsensusScore(box: ScoredBox, votes: ScoredBox[]): number {
  const [bestScore = 0, secondBestScore = 0] = votes
    .filter((vote) => vote !== box && computeIntersectionOverUnion(vote, box) >= minVoteOverlap)
    .map(({ score }) => score)
    .sort((first, second) => second - first);
  return box.score / 2 + (bestScore + secondBestScore) / 4;
}
