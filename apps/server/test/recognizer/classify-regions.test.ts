import { expect, test } from 'vitest';

import { readPhraseEmbeddings } from '../../src/recognizer/phrases/phrase-embeddings';
import { type ClassScore, getProbability } from '../../src/recognizer/pipeline/class-scores';
import { classifyRegions } from '../../src/recognizer/pipeline/classify-regions';
import type { EmbeddedRegion } from '../../src/recognizer/pipeline/embed-regions';
import { MaterialClassifier } from '../../src/recognizer/pipeline/material-classifier';
import { normalizeVector, sumVectors } from '../../src/recognizer/pipeline/vectors';
import { buildBox } from './support/regions';

const phraseEmbeddings = await readPhraseEmbeddings();
const classifier = new MaterialClassifier(phraseEmbeddings);

function embedPhrases(...phrases: string[]) {
  return normalizeVector(
    sumVectors(phrases.flatMap((phrase) => phraseEmbeddings.get(phrase) ?? [])),
  );
}

/** The probability of `fork` for a region that is halfway between a fork and a spoon. */
function getForkProbability(otherRegions: EmbeddedRegion[], photoScores: ClassScore[] = []) {
  const region = { box: buildBox(0, 0, 20), embedding: embedPhrases('metal fork', 'metal spoon') };
  const [{ scores }] = classifyRegions([region, ...otherRegions], photoScores, classifier);
  return getProbability(scores, 'fork');
}

test('favors the material of a separate region', () => {
  const fork = { box: buildBox(50, 0, 20), embedding: embedPhrases('fork') };

  expect(getForkProbability([fork])).toBeGreaterThan(getForkProbability([]));
});

test('favors the material of the whole photo', () => {
  const photoScores = [{ classId: 'fork', probability: 1 }];

  expect(getForkProbability([], photoScores)).toBeGreaterThan(getForkProbability([]));
});

test('takes no evidence from a second box on the same object', () => {
  const duplicate = { box: buildBox(2, 2, 20), embedding: embedPhrases('fork') };

  expect(getForkProbability([duplicate])).toBe(getForkProbability([]));
});
