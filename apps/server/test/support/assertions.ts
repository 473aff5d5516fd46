import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@kids-stem/domain';
import type { LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';

export function expectError(
  response: LightMyRequestResponse,
  expectedCode: ErrorCode,
  expectedText = '',
): void {
  expect(response.json()).toEqual({
    code: expectedCode,
    message: expect.stringContaining(expectedText),
  });
  expect(response.statusCode).toBe(HTTP_STATUS_BY_ERROR_CODE[expectedCode]);
}

export function listSortedStatusCodes(responses: LightMyRequestResponse[]): number[] {
  return responses.map(({ statusCode }) => statusCode).sort();
}
