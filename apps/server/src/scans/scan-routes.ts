import { finished } from 'node:stream';
import { analyzeScanRequestSchema, analyzeScanResponseSchema } from '@kids-stem/domain';
import type { FastifyReply } from 'fastify';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import type { App } from '../http/create-server';
import { analyzeScan } from './analyze-scan';

/** Fastify's `request.signal` is unsuitable: it also aborts when the body has been read. */
function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  finished(reply.raw, (error) => {
    if (error) controller.abort(new ApiError('scan_failed', 'the client cancelled the scan'));
  });
  return controller.signal;
}

export function registerScanRoutes(app: App, dependencies: AppDependencies): void {
  app.post(
    '/v1/analyze-scan',
    {
      schema: {
        summary: 'Detect the materials in an uploaded photo',
        body: analyzeScanRequestSchema,
        response: { 200: analyzeScanResponseSchema },
      },
    },
    ({ profile, body }, reply) =>
      analyzeScan(dependencies, profile, body, createDisconnectSignal(reply)),
  );
}
