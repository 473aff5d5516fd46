import type { FastifyRequest } from 'fastify';

const EMAIL_ADDRESS = /[\w.+'-]+@[\w.-]+/g;

function findRootCause(error: Error): NodeJS.ErrnoException {
  return error.cause instanceof Error ? findRootCause(error.cause) : error;
}

function redactEmailAddresses(text = ''): string {
  return text.replace(EMAIL_ADDRESS, '[redacted]');
}

/**
 * Keeps only the root cause, because the message of a query error lists the query's parameters.
 * An SMTP reply can quote the recipient's address.
 */
export function serializeError(error: Error): {
  type: string;
  code: string | undefined;
  message: string;
  stack: string;
} {
  const { name, code, message, stack } = findRootCause(error);
  return {
    type: name,
    code,
    message: redactEmailAddresses(message),
    stack: redactEmailAddresses(stack),
  };
}

/** Logs the route's pattern instead of the URL, which can hold a signature. */
export function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}
