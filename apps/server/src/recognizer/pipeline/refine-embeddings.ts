import { getBestScore } from './class-scores';
import { type EmbeddedRegion, embedRegions } from './embed-regions';
import type { MaterialClassifier } from './material-classifier';
import type { Photo } from './photo';
import { normalizeVector, sumVectors } from './vectors';
import type { VisionModels } from './vision-models';

const MIN_CERTAIN_PROBABILITY = 0.7;

/** Each refined region costs one more encoder run. */
const MAX_REFINED_COUNT = 6;

/** Averages the embedding of the first uncertain `regions` with that of their alternate view. */
export async function refineEmbeddings(
  photo: Photo,
  regions: EmbeddedRegion[],
  models: VisionModels,
  classifier: MaterialClassifier,
): Promise<EmbeddedRegion[]> {
  const isUncertain = ({ embedding }: EmbeddedRegion): boolean =>
    getBestScore(classifier.classifyEmbedding(embedding)).probability < MIN_CERTAIN_PROBABILITY;
  const boxes = regions
    .filter(isUncertain)
    .slice(0, MAX_REFINED_COUNT)
    .map(({ box }) => box);
  const alternates = await embedRegions(photo, boxes, models, 'alternate');

  return regions.map((region) => {
    const views = [region, ...alternates.filter(({ box }) => box === region.box)];
    return {
      box: region.box,
      embedding: normalizeVector(sumVectors(views.map(({ embedding }) => embedding))),
    };
  });
}
