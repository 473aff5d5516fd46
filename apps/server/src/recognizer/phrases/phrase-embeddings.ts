import { readFile, writeFile } from 'node:fs/promises';

import { z } from 'zod';

import { normalizeVector } from '../pipeline/vectors';
import phrases from './phrases.json';

/** The unit-length CLIP text embedding of each phrase. */
export type PhraseEmbeddings = ReadonlyMap<string, Float32Array>;

/** Maps each phrase to its embedding, as 16-bit fixed-point components in base64. */
const EMBEDDINGS_URL = new URL('./phrase-embeddings.json', import.meta.url);
const FIXED_POINT_SCALE = 32_767;

export function listPhrases(): string[] {
  return [
    ...Object.values(phrases.materials).flat(),
    ...phrases.backgrounds,
    ...phrases.otherObjects,
  ];
}

export async function readPhraseEmbeddings(): Promise<PhraseEmbeddings> {
  const content: unknown = JSON.parse(await readFile(EMBEDDINGS_URL, 'utf8'));
  const entries = Object.entries(z.record(z.string(), z.string()).parse(content));
  return new Map(entries.map(([phrase, base64]) => [phrase, decodeEmbedding(base64)]));
}

export async function writePhraseEmbeddings(embeddings: PhraseEmbeddings): Promise<void> {
  const entries = [...embeddings].map(([phrase, embedding]) => [
    phrase,
    encodeEmbedding(embedding),
  ]);
  await writeFile(EMBEDDINGS_URL, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

function encodeEmbedding(embedding: Float32Array): string {
  const components = Int16Array.from(embedding, (value) => Math.round(value * FIXED_POINT_SCALE));
  return Buffer.from(components.buffer).toString('base64');
}

function decodeEmbedding(base64: string): Float32Array {
  const bytes = Uint8Array.from(Buffer.from(base64, 'base64'));
  return normalizeVector(Float32Array.from(new Int16Array(bytes.buffer)));
}
