import {
  requestCodeRequestSchema,
  verifyCodeRequestSchema,
  verifyCodeResponseSchema,
} from '@kids-stem/domain';
import type { AppDependencies } from '../dependencies';
import { noContentResponse, type App } from '../http/create-server';
import { readBearerToken } from './require-session';
import { deleteSession } from './sessions';
import { requestSignInCode, verifySignInCode } from './sign-in';

export function registerSignInRoutes(app: App, dependencies: AppDependencies): void {
  app.post(
    '/v1/sign-in/request-code',
    {
      schema: {
        summary: 'Send a one-time code by e-mail',
        security: [],
        body: requestCodeRequestSchema,
        response: noContentResponse,
      },
    },
    async ({ body, ip }, reply) => {
      await requestSignInCode(dependencies, body.email, ip);
      return reply.status(204).send();
    },
  );

  app.post(
    '/v1/sign-in/verify-code',
    {
      schema: {
        summary: 'Exchange a code for a session token',
        security: [],
        body: verifyCodeRequestSchema,
        response: { 200: verifyCodeResponseSchema },
      },
    },
    ({ body, ip }) => verifySignInCode(dependencies, body, ip),
  );
}

export function registerSessionRoutes(app: App, { database }: AppDependencies): void {
  app.delete(
    '/v1/session',
    { schema: { summary: 'Sign out', response: noContentResponse } },
    async (request, reply) => {
      await deleteSession(database, readBearerToken(request));
      return reply.status(204).send();
    },
  );
}
