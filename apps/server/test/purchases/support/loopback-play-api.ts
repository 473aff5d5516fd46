import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import Fastify from 'fastify';
import { OAuth2Client } from 'google-auth-library';
import { exportSPKI, generateKeyPair, SignJWT } from 'jose';
import type { Clock } from '../../../src/clock';
import { createPlayStoreVerifier } from '../../../src/purchases/play-store/play-store-verifier';

export type PlaySubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
export type PlayProductPurchase = androidpublisher_v3.Schema$ProductPurchase;

export const PACKAGE_NAME = 'com.example.app';
const PUSH_AUDIENCE = 'https://api.example.com/v1/notifications/play-store';
const PUSH_EMAIL = 'push@example.com';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

interface TokenRoute {
  Params: { token: string };
}

const { privateKey, publicKey } = await generateKeyPair('RS256');

export function signPushToken(claims: object = {}, signingKey = privateKey) {
  return new SignJWT({ aud: PUSH_AUDIENCE, email: PUSH_EMAIL, email_verified: true, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .setIssuer('https://accounts.google.com')
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(signingKey);
}

/** Serves the Play Developer API's purchase methods and Google's signing keys on 127.0.0.1. */
export async function startLoopbackPlayApi() {
  const subscriptions = new Map<string, PlaySubscription>();
  const lifetimePurchases = new Map<string, PlayProductPurchase>();
  /** The token of each successful acknowledge request. */
  const acknowledgedTokens: string[] = [];
  /** Makes every request with that HTTP method fail. */
  const errorStatusByMethod = new Map<string, number>();

  const server = Fastify();
  server.addHook('onRequest', async (request, reply) => {
    const errorStatus = errorStatusByMethod.get(request.method);
    if (errorStatus) await reply.code(errorStatus).send();
  });
  server.get('/certs', async () => ({ 'key-1': await exportSPKI(publicKey) }));
  server.get<TokenRoute>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => subscriptions.get(params.token) ?? reply.code(400).send(),
  );
  server.get<TokenRoute>(
    `${PURCHASES_PATH}/products/pro_lifetime/tokens/:token`,
    async ({ params }, reply) => lifetimePurchases.get(params.token) ?? reply.code(400).send(),
  );
  server.post<{ Params: { collection: string; token: string } }>(
    `${PURCHASES_PATH}/:collection/:productId/tokens/:token(^[\\w-]+)::acknowledge`,
    async ({ params: { collection, token } }, reply) => {
      const isSubscription = collection === 'subscriptions';
      const purchase = (isSubscription ? subscriptions : lifetimePurchases).get(token);
      if (!purchase) return reply.code(400).send();
      purchase.acknowledgementState = isSubscription ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' : 1;
      acknowledgedTokens.push(token);
      return reply.code(204).send();
    },
  );
  const rootUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  // A fixed access token and loopback endpoints keep the client from contacting any other host.
  const authClient = new OAuth2Client({
    credentials: { access_token: 'test-access-token' },
    endpoints: { oauth2FederatedSignonPemCertsUrl: `${rootUrl}/certs` },
  });

  return {
    subscriptions,
    lifetimePurchases,
    acknowledgedTokens,
    errorStatusByMethod,
    close: () => server.close(),
    createVerifier: (clock: Clock) =>
      createPlayStoreVerifier({
        publisher: androidpublisher({ version: 'v3', auth: authClient, rootUrl, retry: false }),
        packageName: PACKAGE_NAME,
        pushAuthentication: {
          idTokenClient: authClient,
          audience: PUSH_AUDIENCE,
          serviceAccountEmail: PUSH_EMAIL,
        },
        clock,
      }),
  };
}
