import { HTTP_STATUS_BY_ERROR_CODE } from '@kids-stem/domain';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;
const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes: connection exception, invalid authorization, invalid catalog name, insufficient
// resources and operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|53|57)/;

function convertQueryError({ cause }: DrizzleQueryError): ApiError {
  if (!(cause instanceof pg.DatabaseError) || UNAVAILABLE_SQLSTATE.test(cause.code ?? '')) {
    return new ApiError('storage_unavailable', 'the database connection failed');
  }
  if (cause.code === FOREIGN_KEY_VIOLATION && cause.constraint?.endsWith('_profiles_id_fk')) {
    return new ApiError('unauthorized', 'the account was deleted during the request');
  }
  return new ApiError('internal_error', 'a database query failed');
}

function convertError(error: FastifyError | ApiError | DrizzleQueryError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DrizzleQueryError) return convertQueryError(error);
  if (error.validation) {
    const issues = error.validation
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(({ instancePath, message }) => `${error.validationContext}${instancePath}: ${message}`);
    return new ApiError('invalid_request', issues.join('; '));
  }
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'the request handler threw an unexpected error');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } = convertError(error);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
  if (statusCode >= 500) request.log.error({ err: error }, message);
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.status(statusCode).header('cache-control', 'no-store').send({ code, message });
}
