export interface Recognizer {
  /**
   * Finds materials in `image`, an upright JPEG. The caller validates the result with
   * `recognitionSchema`. Rejects with RecognizerBusyError when the queue is full, and with
   * `signal.reason` when `signal` aborts.
   */
  analyzeScan(image: Buffer, signal: AbortSignal): Promise<unknown>;
}

export class RecognizerBusyError extends Error {
  override readonly name = 'RecognizerBusyError';
}
