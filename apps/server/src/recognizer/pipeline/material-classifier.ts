import type { PhraseEmbeddings } from '../phrases/phrase-embeddings';
import phrases from '../phrases/phrases.json';
import { computeDotProduct } from './vectors';

const logitScale = 100;

export interface MaterialScore {
  materialId: string;
  probability: number;
}

/** Zero-shot classification of a CLIP image embedding against the phrases of each material. */
export class MaterialClassifier {
  constructor(private readonly phraseEmbeddings: PhraseEmbeddings) {}

  /** In descending order. The remainder to 1 is the probability of something that is no material. */
  rankMaterials(embedding: Float32Array): MaterialScore[] {
    const weights = Object.entries(phrases.materials).map(([materialId, materialPhrases]) => ({
      materialId,
      weight: this.sumWeights(materialPhrases, embedding),
    }));
    const totalWeight = weights.reduce(
      (sum, { weight }) => sum + weight,
      this.sumWeights([...phrases.backgrounds, ...phrases.otherObjects], embedding),
    );
    return weights
      .map(({ materialId, weight }) => ({ materialId, probability: weight / totalWeight }))
      .sort((first, second) => second.probability - first.probability);
  }

  private sumWeights(classPhrases: string[], embedding: Float32Array): number {
    return classPhrases.reduce((sum, phrase) => {
      const phraseEmbedding = this.phraseEmbeddings.get(phrase);
      if (phraseEmbedding === undefined) throw new Error(`The phrase "${phrase}" has no embedding`);
      return sum + Math.exp(logitScale * computeDotProduct(phraseEmbedding, embedding));
    }, 0);
  }
}
