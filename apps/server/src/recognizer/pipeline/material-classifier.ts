import type { PhraseEmbeddings } from '../phrases/phrase-embeddings';
import phrases from '../phrases/phrases.json';
import { computeDotProduct } from './vectors';

/** The factor that CLIP was trained with to convert a cosine similarity to a logit. */
const logitScale = 100;

export const backgroundClassId = 'background';
export const otherObjectClassId = 'other-object';

export interface ClassScore {
  /** A material id, `backgroundClassId` or `otherObjectClassId`. */
  classId: string;
  probability: number;
}

/** Zero-shot classification of a CLIP image embedding. */
export class MaterialClassifier {
  private readonly classes: { classId: string; embeddings: Float32Array[] }[];

  constructor(phraseEmbeddings: PhraseEmbeddings) {
    const phrasesByClassId = {
      ...phrases.materials,
      [backgroundClassId]: phrases.backgrounds,
      [otherObjectClassId]: phrases.otherObjects,
    };
    this.classes = Object.entries(phrasesByClassId).map(([classId, classPhrases]) => ({
      classId,
      embeddings: classPhrases.map((phrase) => getEmbedding(phraseEmbeddings, phrase)),
    }));
  }

  /** A softmax over all phrases, summed per class: a class with more phrases has a higher prior. */
  classifyEmbedding(embedding: Float32Array): ClassScore[] {
    return normalizeScores(
      this.classes.map(({ classId, embeddings }) => ({
        classId,
        probability: embeddings.reduce(
          (sum, phraseEmbedding) =>
            sum + Math.exp(logitScale * computeDotProduct(phraseEmbedding, embedding)),
          0,
        ),
      })),
    );
  }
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
  return classId !== backgroundClassId && classId !== otherObjectClassId;
}

export function listMaterialIds(scores: ClassScore[]): string[] {
  return scores.map(({ classId }) => classId).filter(isMaterialClass);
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
