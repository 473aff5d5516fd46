import os from 'node:os';

import { type ModelOptions, OnnxModels } from './onnx-models';
import { readPhraseEmbeddings } from './phrases/phrase-embeddings';
import { analyzePhoto, type PhotoAnalysis } from './pipeline/analyze-photo';
import { MaterialClassifier } from './pipeline/material-classifier';

export interface InferenceTask {
  image: Uint8Array;
  modelOptions: ModelOptions;
}

export interface InferenceResult extends PhotoAnalysis {
  /** The time spent inside the two models. */
  inferenceMs: number;
  peakResidentBytes: number;
}

// Request handling takes precedence over inference. A higher value is a lower priority, and an
// unprivileged process may only increase it.
os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));

const classifier = new MaterialClassifier(await readPhraseEmbeddings());
let models: OnnxModels | undefined;

export default async function runInference(task: InferenceTask): Promise<InferenceResult> {
  models ??= await OnnxModels.load(task.modelOptions);
  const previousInferenceMs = models.totalInferenceMs;
  const analysis = await analyzePhoto(task.image, models, classifier);
  return {
    ...analysis,
    inferenceMs: models.totalInferenceMs - previousInferenceMs,
    peakResidentBytes: process.resourceUsage().maxRSS * 1024,
  };
}
