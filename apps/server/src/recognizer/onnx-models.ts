import path from 'node:path';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import { MODEL_FILE_NAMES } from './model-files';
import type { ScoredBox } from './pipeline/boxes';
import { normalizeVector } from './pipeline/vectors';
import {
  ENCODER_INPUT_SIZE,
  LOCALIZER_INPUT_SIZE,
  type VisionModels,
} from './pipeline/vision-models';

export interface ModelOptions {
  modelDirectory: string;
  threadCount: number;
}

/** Import this module only in the inference worker: it loads ONNX Runtime's native library. */
export class OnnxModels implements VisionModels {
  totalInferenceMs = 0;

  private constructor(
    private readonly localizer: InferenceSession,
    private readonly encoder: InferenceSession,
  ) {}

  static async load({ modelDirectory, threadCount }: ModelOptions): Promise<OnnxModels> {
    const createSession = (fileName: string): Promise<InferenceSession> =>
      InferenceSession.create(path.join(modelDirectory, fileName), {
        intraOpNumThreads: threadCount,
        // Idle threads of one session would otherwise busy-wait while the other session runs.
        extra: { session: { intra_op: { allow_spinning: '0' } } },
      });
    return new OnnxModels(
      await createSession(MODEL_FILE_NAMES.objectLocalizer),
      await createSession(MODEL_FILE_NAMES.imageEncoder),
    );
  }

  async localizeObjects(pixels: Uint8Array): Promise<ScoredBox[]> {
    const shape = [1, LOCALIZER_INPUT_SIZE, LOCALIZER_INPUT_SIZE, 3];
    const outputs = await this.runSession(this.localizer, {
      normalized_input_image_tensor: new Tensor('uint8', pixels, shape),
    });
    const corners = getFloatOutput(outputs, 'TFLite_Detection_PostProcess');
    const scores = getFloatOutput(outputs, 'TFLite_Detection_PostProcess:2');
    return Array.from(scores, (score, index) => {
      const [top = 0, left = 0, bottom = 0, right = 0] = corners.subarray(index * 4);
      return { left, top, right, bottom, score };
    });
  }

  async embedImages(images: Uint8Array[]): Promise<Float32Array[]> {
    const shape = [images.length, 3, ENCODER_INPUT_SIZE, ENCODER_INPUT_SIZE];
    const outputs = await this.runSession(this.encoder, {
      image: new Tensor('float32', convertToPlanar(images), shape),
    });
    return readEmbeddings(outputs, images.length);
  }

  private async runSession(
    session: InferenceSession,
    inputs: InferenceSession.FeedsType,
  ): Promise<InferenceSession.ReturnType> {
    const startTime = performance.now();
    const outputs = await session.run(inputs);
    this.totalInferenceMs += performance.now() - startTime;
    return outputs;
  }
}

/** Splits the `embedding` output of a CLIP encoder into `batchSize` unit vectors. */
export function readEmbeddings(
  outputs: InferenceSession.ReturnType,
  batchSize: number,
): Float32Array[] {
  const values = getFloatOutput(outputs, 'embedding');
  const size = values.length / batchSize;
  return Array.from({ length: batchSize }, (_, index) =>
    normalizeVector(values.subarray(index * size, (index + 1) * size)),
  );
}

function getFloatOutput(outputs: InferenceSession.ReturnType, name: string): Float32Array {
  const values = outputs[name]?.data;
  if (!(values instanceof Float32Array)) {
    throw new Error(`The model has no float32 output named ${name}`);
  }
  return values;
}

/** Converts interleaved RGB bytes to one plane per channel, with values in 0..1. */
function convertToPlanar(images: Uint8Array[]): Float32Array {
  const pixelCount = ENCODER_INPUT_SIZE * ENCODER_INPUT_SIZE;
  const planes = new Float32Array(images.length * 3 * pixelCount);
  let outputIndex = 0;
  for (const pixels of images) {
    for (let channel = 0; channel < 3; channel++) {
      for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
        planes[outputIndex++] = (pixels[pixelIndex * 3 + channel] ?? 0) / 255;
      }
    }
  }
  return planes;
}
