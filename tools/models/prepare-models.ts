import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  listPhrases,
  writePhraseEmbeddings,
} from '../../apps/server/src/recognizer/phrases/phrase-embeddings';
import { convertModels, TEXT_MODEL_FILE_NAMES } from './convert-models';
import { getModelDirectory, runCommand } from './run-command';
import { writeFilesAtomically } from './write-files-atomically';

async function prepareModels(): Promise<void> {
  const { values: options } = parseArgs({
    options: { 'source-directory': { type: 'string' }, embeddings: { type: 'boolean' } },
  });
  const modelDirectory = getModelDirectory();
  const hasTextEncoder = existsSync(path.join(modelDirectory, TEXT_MODEL_FILE_NAMES.textEncoder));

  if (!options.embeddings || !hasTextEncoder) {
    console.log('Loading and converting the model sources');
    await writeFilesAtomically(modelDirectory, await convertModels(options['source-directory']));
    console.log(`Wrote the models to ${modelDirectory}`);
  }
  if (options.embeddings) await regenerateEmbeddings(modelDirectory);
}

async function regenerateEmbeddings(modelDirectory: string): Promise<void> {
  // ONNX Runtime reads this variable when its native library loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { TextEncoder } = await import('./text-encoder');
  const textEncoder = await TextEncoder.load(modelDirectory);

  const phrases = listPhrases();
  console.log(`Embedding ${phrases.length} phrases`);
  const embeddings = new Map<string, Float32Array>();
  for (const phrase of phrases) embeddings.set(phrase, await textEncoder.embedPhrase(phrase));
  await writePhraseEmbeddings(embeddings);
  console.log('Wrote phrase-embeddings.json');
}

await runCommand(prepareModels);
