import type { FastifyRequest } from 'fastify';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import type { App } from '../http/create-server';
import type { ProfileRow } from '../profile/profile-repository';
import { resumeSession } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The session's profile at the start of the request. Set only by `requireSession`. */
    profile: ProfileRow;
  }
}

export function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'Authorization must be "Bearer <token>"');
  return token;
}

/** Authenticates every route of `scope`, after all `onRequest` hooks and before the body is read. */
export function requireSession(scope: App, { database, clock }: AppDependencies): void {
  scope.decorateRequest('profile');
  scope.addHook('preParsing', async (request) => {
    const profile = await resumeSession(database, readBearerToken(request), clock.now());
    if (!profile) throw new ApiError('unauthorized', 'the session token is unknown or expired');
    request.profile = profile;
  });
}
