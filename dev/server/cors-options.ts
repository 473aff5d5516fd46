import type { FastifyCorsOptions } from '@fastify/cors';

/** Lets the browser preview, on any local port, call the API and the control server. */
export const PREVIEW_CORS_OPTIONS: FastifyCorsOptions = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['retry-after'],
  maxAge: 600,
};
