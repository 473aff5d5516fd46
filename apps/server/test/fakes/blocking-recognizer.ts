import { vi } from 'vitest';
import type { Recognizer } from '../../src/recognizer/recognizer';
import { SAMPLE_TRAY_ITEMS } from './sample-tray';

/** Blocks every call, ignoring its signal, until `finishCalls`. */
export class BlockingRecognizer implements Recognizer {
  readonly calls: { signal: AbortSignal; resolve: (output: unknown) => void }[] = [];

  analyzeScan(_image: Buffer, signal: AbortSignal): Promise<unknown> {
    return new Promise((resolve) => this.calls.push({ signal, resolve }));
  }

  async waitForCalls(callCount: number): Promise<void> {
    await vi.waitUntil(() => this.calls.length >= callCount, { timeout: 30_000, interval: 10 });
  }

  finishCalls(): void {
    for (const { resolve } of this.calls) resolve({ items: SAMPLE_TRAY_ITEMS });
  }
}
