import type { PhraseEmbeddings } from '../phrases/phrase-embeddings';
import phrases from '../phrases/phrases.json';
import {
  BACKGROUND_CLASS_ID,
  type ClassScore,
  isMaterialClass,
  normalizeScores,
  OTHER_OBJECT_CLASS_ID,
} from './class-scores';
import { computeDotProduct, normalizeVector, scaleVector, sumVectors } from './vectors';

/** Converts a cosine similarity to a logit. CLIP uses 100; centering widens the differences. */
const LOGIT_SCALE = 80;

/** Each phrase of a material is moved this fraction of the way to the material's mean. */
const SMOOTHING_FRACTION = 0.3;

/** This fraction of the mean of all phrases, which describes no class, is subtracted from each. */
const CENTERING_FRACTION = 0.3;

/** Zero-shot classification of a CLIP image embedding. */
export class MaterialClassifier {
  private readonly classes: { classId: string; embeddings: Float32Array[] }[];

  constructor(phraseEmbeddings: PhraseEmbeddings) {
    const phrasesByClassId = {
      ...phrases.materials,
      [BACKGROUND_CLASS_ID]: phrases.backgrounds,
      [OTHER_OBJECT_CLASS_ID]: phrases.otherObjects,
    };
    const centeringOffset = scaleVector(
      sumVectors([...phraseEmbeddings.values()]),
      -CENTERING_FRACTION / phraseEmbeddings.size,
    );
    this.classes = Object.entries(phrasesByClassId).map(([classId, classPhrases]) => {
      const embeddings = classPhrases.map((phrase) => getEmbedding(phraseEmbeddings, phrase));
      return {
        classId,
        embeddings: (isMaterialClass(classId) ? smoothEmbeddings(embeddings) : embeddings).map(
          (embedding) => normalizeVector(sumVectors([embedding, centeringOffset])),
        ),
      };
    });
  }

  /** A softmax over all phrases, summed per class: a class with more phrases has a higher prior. */
  classifyEmbedding(embedding: Float32Array): ClassScore[] {
    return normalizeScores(
      this.classes.map(({ classId, embeddings }) => ({
        classId,
        probability: embeddings.reduce(
          (sum, phraseEmbedding) =>
            sum + Math.exp(LOGIT_SCALE * computeDotProduct(phraseEmbedding, embedding)),
          0,
        ),
      })),
    );
  }
}

function smoothEmbeddings(embeddings: Float32Array[]): Float32Array[] {
  const weightedMean = scaleVector(normalizeVector(sumVectors(embeddings)), SMOOTHING_FRACTION);
  return embeddings.map((embedding) =>
    normalizeVector(sumVectors([scaleVector(embedding, 1 - SMOOTHING_FRACTION), weightedMean])),
  );
}

function getEmbedding(phraseEmbeddings: PhraseEmbeddings, phrase: string): Float32Array {
  const embedding = phraseEmbeddings.get(phrase);
  if (embedding === undefined) {
    throw new Error(
      `The phrase "${phrase}" has no embedding. Run \`npm run models:prepare -- --embeddings\`.`,
    );
  }
  return embedding;
}
