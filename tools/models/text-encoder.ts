import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import { readEmbeddings } from '../../apps/server/src/recognizer/onnx-models';
import { normalizeVector, sumVectors } from '../../apps/server/src/recognizer/pipeline/vectors';
import { ClipTokenizer } from './clip-tokenizer';
import { TEXT_MODEL_FILE_NAMES } from './convert-models';

const PROMPT_TEMPLATES = [
  'a photo of a {}.',
  'a photo of a {} on a table.',
  'a blurry photo of a {}.',
  'a low resolution photo of the {}.',
  'a product photo of a {}.',
  '{}',
  'a bad photo of the {}.',
  'a photo of the small {}.',
  'a photo of a {}, a household item.',
];

export class TextEncoder {
  private constructor(
    private readonly session: InferenceSession,
    private readonly tokenizer: ClipTokenizer,
  ) {}

  static async load(modelDirectory: string): Promise<TextEncoder> {
    const modelPath = path.join(modelDirectory, TEXT_MODEL_FILE_NAMES.textEncoder);
    const mergeListPath = path.join(modelDirectory, TEXT_MODEL_FILE_NAMES.mergeList);
    return new TextEncoder(
      await InferenceSession.create(modelPath, { intraOpNumThreads: 1 }),
      new ClipTokenizer(await readFile(mergeListPath, 'utf8')),
    );
  }

  /** The unit-length mean of the embeddings of `phrase` in each prompt template. */
  async embedPhrase(phrase: string): Promise<Float32Array> {
    const embeddings: Float32Array[] = [];
    for (const template of PROMPT_TEMPLATES) {
      const tokenIds = this.tokenizer.encodeText(template.replace('{}', phrase));
      const outputs = await this.session.run({
        tokens: new Tensor('int32', tokenIds, [1, tokenIds.length]),
      });
      embeddings.push(...readEmbeddings(outputs, 1));
    }
    return normalizeVector(sumVectors(embeddings));
  }
}
