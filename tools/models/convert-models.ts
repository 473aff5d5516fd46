import { gunzipSync } from 'node:zlib';

import { MODEL_FILE_NAMES } from '../../apps/server/src/recognizer/model-files';
import { buildImageEncoder } from './build-image-encoder';
import { buildTextEncoder } from './build-text-encoder';
import { loadSource } from './load-source';
import {
  CLIP_CHECKPOINT_SOURCE,
  CLIP_TOKENIZER_SOURCE,
  OBJECT_LOCALIZER_SOURCE,
} from './model-sources';
import { readCheckpoint } from './read-checkpoint';

/** Needed only to regenerate the phrase embeddings; the server does not read these files. */
export const TEXT_MODEL_FILE_NAMES = {
  textEncoder: 'clip-text-encoder.onnx',
  mergeList: 'clip-merges.txt',
} as const;

/** Returns the content of each file of a model directory, by file name. */
export async function convertModels(sourceDirectory?: string): Promise<Record<string, Uint8Array>> {
  const objectLocalizer = await loadSource(OBJECT_LOCALIZER_SOURCE, sourceDirectory);
  const mergeList = gunzipSync(await loadSource(CLIP_TOKENIZER_SOURCE, sourceDirectory));
  const checkpoint = readCheckpoint(await loadSource(CLIP_CHECKPOINT_SOURCE, sourceDirectory));
  return {
    [TEXT_MODEL_FILE_NAMES.mergeList]: mergeList,
    [TEXT_MODEL_FILE_NAMES.textEncoder]: buildTextEncoder(checkpoint),
    [MODEL_FILE_NAMES.objectLocalizer]: objectLocalizer,
    [MODEL_FILE_NAMES.imageEncoder]: buildImageEncoder(checkpoint),
  };
}
