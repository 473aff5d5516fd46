import type { AnalyzeScanRequest, AnalyzeScanResponse } from '@kids-stem/domain';
import { assign, fromPromise, setup } from 'xstate';
import { isTransientError } from '../../api';

const MAX_UPLOAD_RETRY_COUNT = 3;
const FIRST_BACKOFF_MS = 500;

interface ScanInput {
  request: AnalyzeScanRequest;
  uploadPhoto: (imageKey: string, signal: AbortSignal) => Promise<void>;
  analyzeScan: (request: AnalyzeScanRequest, signal: AbortSignal) => Promise<AnalyzeScanResponse>;
}

interface ScanContext extends ScanInput {
  retryCount: number;
  result: AnalyzeScanResponse | null;
  error: unknown;
}

/**
 * Runs one scan: uploading, analyzing, then ready or failed. Stopping the actor aborts its request,
 * which cancels the scan. RETRY sends the same scan id, so the server counts the scan at most once.
 */
export const scanMachine = setup({
  types: { input: {} as ScanInput, context: {} as ScanContext, events: {} as { type: 'RETRY' } },
  actors: {
    uploadPhoto: fromPromise<unknown, ScanInput>(({ input, signal }) =>
      input.uploadPhoto(input.request.imageKey, signal),
    ),
    analyzeScan: fromPromise<AnalyzeScanResponse, ScanInput>(({ input, signal }) =>
      input.analyzeScan(input.request, signal),
    ),
  },
  delays: { backoff: ({ context }) => FIRST_BACKOFF_MS * 2 ** context.retryCount },
}).createMachine({
  id: 'scan',
  context: ({ input }) => ({ ...input, retryCount: 0, result: null, error: null }),
  initial: 'uploading',
  states: {
    uploading: {
      initial: 'sending',
      states: {
        sending: {
          invoke: {
            src: 'uploadPhoto',
            input: ({ context }) => context,
            onDone: '#scan.analyzing',
            onError: [
              {
                guard: ({ context, event }) =>
                  isTransientError(event.error) && context.retryCount < MAX_UPLOAD_RETRY_COUNT,
                target: 'waiting',
              },
              { target: '#scan.failed', actions: assign({ error: ({ event }) => event.error }) },
            ],
          },
        },
        waiting: {
          after: {
            backoff: {
              target: 'sending',
              actions: assign({ retryCount: ({ context }) => context.retryCount + 1 }),
            },
          },
        },
      },
    },
    analyzing: {
      invoke: {
        src: 'analyzeScan',
        input: ({ context }) => context,
        onDone: { target: 'ready', actions: assign({ result: ({ event }) => event.output }) },
        onError: { target: 'failed', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    ready: { type: 'final' },
    failed: {
      on: { RETRY: { target: 'uploading', actions: assign({ retryCount: 0, error: null }) } },
    },
  },
});
