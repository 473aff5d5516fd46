import { once } from 'node:events';
import type { Recognition, RecognizedItem } from '@kids-stem/domain';
import { z } from 'zod';
import { RecognizerBusyError, type Recognizer } from '../../src/recognizer/recognizer';
import { SAMPLE_TRAY_ITEMS } from './sample-tray';

export const recognizerBehaviorSchema = z.enum([
  'sample',
  'empty',
  'dark',
  'blurred',
  'timeout',
  'busy',
]);

/** Ignores the image and answers as `behavior` specifies. */
export class FakeRecognizer implements Recognizer {
  behavior: z.infer<typeof recognizerBehaviorSchema> = 'sample';
  /** The result of the `sample` behavior. */
  items: RecognizedItem[] = SAMPLE_TRAY_ITEMS;

  async analyzeScan(_image: Buffer, signal: AbortSignal): Promise<Recognition> {
    signal.throwIfAborted();
    switch (this.behavior) {
      case 'sample':
        return { items: this.items, photoIssue: null };
      case 'empty':
        return { items: [], photoIssue: null };
      case 'dark':
      case 'blurred':
        return { items: [], photoIssue: this.behavior };
      case 'busy':
        throw new RecognizerBusyError('behavior is busy');
      case 'timeout':
        await once(signal, 'abort');
        throw signal.reason;
    }
  }
}
