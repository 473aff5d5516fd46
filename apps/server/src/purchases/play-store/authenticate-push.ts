import { gaxios, type OAuth2Client } from 'google-auth-library';
import { ApiError } from '../../http/api-error';

export interface PushAuthentication {
  /** Fetches and caches Google's signing certificates. */
  idTokenClient: OAuth2Client;
  audience: string;
  serviceAccountEmail: string;
}

/** Rejects unless `authorization` holds the ID token of our Pub/Sub push subscription. */
export async function authenticatePush(
  authorization: string | undefined,
  { idTokenClient, audience, serviceAccountEmail }: PushAuthentication,
): Promise<void> {
  const idToken = authorization?.replace(/^Bearer /, '') ?? '';
  const ticket = await idTokenClient
    .verifyIdToken({ idToken, audience })
    .catch((error: unknown) => {
      throw error instanceof gaxios.GaxiosError
        ? new ApiError('store_unavailable', "Google's signing certificates could not be fetched")
        : new ApiError('unauthorized', 'Authorization must hold a valid Google ID token');
    });
  // Any Google account can obtain a token for our audience, so the signer must be checked too.
  const claims = ticket.getPayload();
  if (claims?.email !== serviceAccountEmail || !claims.email_verified) {
    throw new ApiError('unauthorized', "the ID token's email is not the push service account");
  }
}
