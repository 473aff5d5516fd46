import { availableParallelism } from 'node:os';

import type { Recognition } from '@kids-stem/domain';
import sharp from 'sharp';

import type { InferenceResult, InferenceTask } from './inference-worker';
import { hasModelFiles, MODEL_FILE_NAMES } from './model-files';
import type { ModelOptions } from './onnx-models';
import type { Recognizer } from './recognizer';
import { WorkerQueue } from './worker-queue';

/** Half of the cores stay free for request handling. */
const DEFAULT_THREAD_COUNT = Math.min(Math.ceil(availableParallelism() / 2), 4);

/** A full queue must drain within the 30 s timeout of a scan. */
const DEFAULT_MAX_SCAN_COUNT = 8;

interface OnnxRecognizerOptions {
  modelDirectory: string;
  threadCount?: number;
  /** The limit on unfinished scans, the running one included. */
  maxScanCount?: number;
}

/** Recognizes materials on this machine's CPU, in a worker process. */
export class OnnxRecognizer implements Recognizer {
  private constructor(
    private readonly queue: WorkerQueue<InferenceTask, InferenceResult>,
    private readonly modelOptions: ModelOptions,
  ) {}

  /** Resolves after a first scan, so that unusable model files fail here and not in a request. */
  static async start({
    modelDirectory,
    threadCount = DEFAULT_THREAD_COUNT,
    maxScanCount = DEFAULT_MAX_SCAN_COUNT,
  }: OnnxRecognizerOptions): Promise<OnnxRecognizer> {
    if (!hasModelFiles(modelDirectory)) {
      const fileNames = Object.values(MODEL_FILE_NAMES).join(' and ');
      throw new Error(
        `MODEL_DIRECTORY (${modelDirectory}) must contain ${fileNames}. Run \`npm run models:prepare\`.`,
      );
    }
    const queue = new WorkerQueue<InferenceTask, InferenceResult>({
      workerUrl: new URL('./inference-worker.ts', import.meta.url),
      maxTaskCount: maxScanCount,
      environment: { ORT_DISABLE_TELEMETRY: '1' },
    });
    const recognizer = new OnnxRecognizer(queue, { modelDirectory, threadCount });
    try {
      await recognizer.measureScan(await createBlankImage());
    } catch (error) {
      await recognizer.close();
      throw error;
    }
    return recognizer;
  }

  async analyzeScan(image: Buffer, signal: AbortSignal): Promise<Recognition> {
    const { recognition } = await this.measureScan(image, signal);
    return recognition;
  }

  /** Analyzes `image` and also returns the time and memory that the worker used. */
  measureScan(image: Buffer, signal?: AbortSignal): Promise<InferenceResult> {
    return this.queue.runTask({ image, modelOptions: this.modelOptions }, signal);
  }

  close(): Promise<void> {
    return this.queue.close();
  }
}

function createBlankImage(): Promise<Buffer> {
  return sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}
