import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { AppConfig } from '../config';
import { ApiError } from './api-error';
import { handleError } from './handle-error';
import { serializeError, serializeRequest } from './log-serializers';
import { RequestLogController } from './request-log-controller';

const REQUEST_TIMEOUT_MS = 120_000;

/** The body limit of the routes that receive a whole Parts Box. */
export const BULK_BODY_LIMIT_BYTES = 8 * 1024 * 1024;

export const noContentResponse = { 204: z.undefined() };

/** A Fastify instance whose routes take zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export function createServer(
  config: Pick<AppConfig, 'trustProxy' | 'logLevel' | 'logStream'>,
): App {
  const app = Fastify({
    trustProxy: config.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Serve the requests that arrive during shutdown: Fastify's own 503 body has no error code.
    return503OnClosing: false,
    frameworkErrors: handleError,
    logController: new RequestLogController(),
    logger: {
      level: config.logLevel,
      stream: config.logStream,
      serializers: { req: serializeRequest, err: serializeError },
    },
  }).withTypeProvider<ZodTypeProvider>();

  // Many clients send Content-Type with every request, and Fastify refuses an empty JSON body.
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  // Response schemas type the handlers and generate the OpenAPI document. Their data was validated
  // on input, so only the test app parses responses again.
  app.setSerializerCompiler(() => (payload) => JSON.stringify(payload));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(({ method }) => {
    throw new ApiError('not_found', `no resource matches the path of this ${method} request`);
  });
  return app;
}
