import { once } from 'node:events';
import { recognitionSchema, resolveMaterial, type Recognition } from '@kids-stem/domain';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { RecognizerBusyError, type Recognizer } from '../recognizer/recognizer';

/** Retries once when the output does not match `recognitionSchema`. */
async function runRecognizer(
  recognizer: Recognizer,
  image: Buffer,
  signal: AbortSignal,
): Promise<Recognition> {
  const firstResult = recognitionSchema.safeParse(await recognizer.analyzeScan(image, signal));
  const recognition =
    firstResult.data ?? recognitionSchema.parse(await recognizer.analyzeScan(image, signal));
  const items = recognition.items.map((item) => ({
    ...item,
    materialId: item.materialId ?? resolveMaterial(item.name)?.id ?? null,
  }));
  return { ...recognition, items };
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

/** `recognizerTimeoutMs` covers both attempts, even if the recognizer ignores its signal. */
export async function recognizeImage(
  { config: { recognizerTimeoutMs }, recognizer }: AppDependencies,
  image: Buffer,
  cancelSignal: AbortSignal,
): Promise<Recognition> {
  const timeoutSignal = AbortSignal.timeout(recognizerTimeoutMs);
  const signal = AbortSignal.any([cancelSignal, timeoutSignal]);
  try {
    return await Promise.race([runRecognizer(recognizer, image, signal), rejectOnAbort(signal)]);
  } catch (cause) {
    cancelSignal.throwIfAborted();
    if (cause instanceof RecognizerBusyError) {
      throw new ApiError('service_busy', 'the recognizer queue is full');
    }
    const message = timeoutSignal.aborted
      ? `the recognizer exceeded its timeout of ${recognizerTimeoutMs} ms`
      : 'the recognizer failed or returned invalid output twice';
    throw new ApiError('scan_failed', message, { cause });
  }
}
