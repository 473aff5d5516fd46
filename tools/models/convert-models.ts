import { gunzipSync } from 'node:zlib';

import { modelFileNames } from '../../apps/server/src/recognizer/model-files';
import { buildImageEncoder } from './build-image-encoder';
import { buildTextEncoder } from './build-text-encoder';
import { loadSource } from './load-source';
import { clipCheckpointSource, clipTokenizerSource, objectLocalizerSource } from './model-sources';
import { readCheckpoint } from './read-checkpoint';

/** Needed only to regenerate the phrase embeddings; the server does not read these files. */
export const textModelFileNames = {
  textEncoder: 'clip-text-encoder.onnx',
  mergeList: 'clip-merges.txt',
} as const;

/** Returns the content of each file of a model directory, by file name. */
export async function convertModels(sourceDirectory?: string): Promise<Record<string, Uint8Array>> {
  const objectLocalizer = await loadSource(objectLocalizerSource, sourceDirectory);
  const mergeList = gunzipSync(await loadSource(clipTokenizerSource, sourceDirectory));
  const checkpoint = readCheckpoint(await loadSource(clipCheckpointSource, sourceDirectory));
  return {
    [textModelFileNames.mergeList]: mergeList,
    [textModelFileNames.textEncoder]: buildTextEncoder(checkpoint),
    [modelFileNames.objectLocalizer]: objectLocalizer,
    [modelFileNames.imageEncoder]: buildImageEncoder(checkpoint),
  };
}
