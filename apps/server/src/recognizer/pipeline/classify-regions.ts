import { areSeparate } from './boxes';
import { type ClassScore, isMaterialClass, normalizeScores } from './class-scores';
import type { EmbeddedRegion } from './embed-regions';
import type { MaterialClassifier } from './material-classifier';
import type { Region } from './regions';
import { computeDotProduct, normalizeVector, scaleVector, sumVectors } from './vectors';

/** The pooling weight of a region falls by a factor of e per this much cosine distance. */
const POOLING_BANDWIDTH = 0.04;

/** A class that is certain elsewhere in the photo becomes `1 + PRIOR_STRENGTH` times as likely. */
const PRIOR_STRENGTH = 3;

/**
 * Classifies each region with the rest of the photo as evidence, since a photo usually holds
 * several items of one kind. `photoScores` is the classification of the whole photo.
 */
export function classifyRegions(
  embeddedRegions: EmbeddedRegion[],
  photoScores: ClassScore[],
  classifier: MaterialClassifier,
): Region[] {
  const regions = embeddedRegions.map((region) => ({
    box: region.box,
    scores: classifier.classifyEmbedding(poolSimilarEmbeddings(region, embeddedRegions)),
  }));
  return regions.map(({ box, scores }) => {
    // Two non-material objects are rarely alike, so only materials support each other.
    const otherScores = regions
      .filter((other) => areSeparate(other.box, box))
      .flatMap((other) => other.scores)
      .filter(({ classId }) => isMaterialClass(classId));
    return { box, scores: applyPrior(scores, [...photoScores, ...otherScores]) };
  });
}

function poolSimilarEmbeddings(region: EmbeddedRegion, regions: EmbeddedRegion[]): Float32Array {
  const weightedEmbeddings = regions
    .filter((other) => areSeparate(other.box, region.box))
    .map(({ embedding }) => {
      const distance = 1 - computeDotProduct(embedding, region.embedding);
      return scaleVector(embedding, Math.exp(-distance / POOLING_BANDWIDTH));
    });
  return normalizeVector(sumVectors([region.embedding, ...weightedEmbeddings]));
}

function applyPrior(scores: ClassScore[], contextScores: ClassScore[]): ClassScore[] {
  const supportByClassId = new Map<string, number>();
  for (const { classId, probability } of contextScores) {
    supportByClassId.set(classId, Math.max(probability, supportByClassId.get(classId) ?? 0));
  }
  return normalizeScores(
    scores.map(({ classId, probability }) => ({
      classId,
      probability: probability * (1 + PRIOR_STRENGTH * (supportByClassId.get(classId) ?? 0)),
    })),
  );
}
