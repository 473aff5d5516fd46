import cors from '@fastify/cors';
import {
  emailSchema,
  formatScanMonth,
  planSchema,
  recognizedItemSchema,
  timestampSchema,
} from '@kids-stem/domain';
import { computeExpiry, DAY_MS } from '@kids-stem/server/src/clock';
import type { AppDependencies } from '@kids-stem/server/src/dependencies';
import { ApiError } from '@kids-stem/server/src/http/api-error';
import { createServer, type App } from '@kids-stem/server/src/http/create-server';
import {
  findOrCreateProfile,
  updateProfile,
  type ProfileUpdate,
} from '@kids-stem/server/src/profile/profile-repository';
import {
  FakeRecognizer,
  recognizerBehaviorSchema,
} from '@kids-stem/server/test/fakes/fake-recognizer';
import { SAMPLE_TRAY_ITEMS } from '@kids-stem/server/test/fakes/sample-tray';
import type { SmtpSink } from '@kids-stem/server/test/fakes/smtp-sink';
import { z } from 'zod';
import { PREVIEW_CORS_OPTIONS } from './cors-options';

const DEFAULT_SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

const signInCodeQuerySchema = z.object({ email: emailSchema.optional() });
const planBodySchema = z.object({
  email: emailSchema,
  plan: planSchema,
  planExpiresAt: timestampSchema.nullish(),
});
const scanCountBodySchema = z.object({
  email: emailSchema,
  scansThisMonth: z.int32().nonnegative(),
});
const recognizerBodySchema = z.object({
  behavior: recognizerBehaviorSchema,
  items: z.array(recognizedItemSchema).default(SAMPLE_TRAY_ITEMS),
});

/**
 * Lets the preview's side panel and whole-app tests read sign-in codes and set server state. It has
 * no authentication, so it must listen on loopback only.
 */
export function buildControlServer(
  { database, recognizer, clock }: AppDependencies,
  smtpSink: SmtpSink,
): App {
  const app = createServer({ trustProxy: false, logLevel: 'error' });
  app.register(cors, PREVIEW_CORS_OPTIONS);

  /** Creates the account if needed, so that a test can set its state before signing in. */
  async function updateAccount(email: string, update: ProfileUpdate): Promise<void> {
    const profile = await findOrCreateProfile(database, email, clock.now());
    await updateProfile(database, profile.id, update);
  }

  app.get('/status', () => ({
    recognizer: recognizer instanceof FakeRecognizer ? 'fake' : 'onnx',
  }));

  app.get(
    '/sign-in-code',
    { schema: { querystring: signInCodeQuerySchema } },
    ({ query }) => smtpSink.findLatestMail(query.email) ?? { email: null, code: null },
  );

  app.put('/plan', { schema: { body: planBodySchema } }, async ({ body }, reply) => {
    const { email, plan, planExpiresAt } = body;
    const expiresAt = planExpiresAt ?? computeExpiry(clock.now(), DEFAULT_SUBSCRIPTION_PERIOD_MS);
    await updateAccount(email, { plan, planExpiresAt: plan === 'pro_sub' ? expiresAt : null });
    return reply.status(204).send();
  });

  app.put('/scan-count', { schema: { body: scanCountBodySchema } }, async ({ body }, reply) => {
    const { email, scansThisMonth } = body;
    await updateAccount(email, { scansThisMonth, scanMonth: formatScanMonth(clock.now()) });
    return reply.status(204).send();
  });

  app.put('/recognizer', { schema: { body: recognizerBodySchema } }, ({ body }, reply) => {
    if (!(recognizer instanceof FakeRecognizer)) {
      throw new ApiError('invalid_request', 'behavior can be set only on the fake recognizer');
    }
    recognizer.behavior = body.behavior;
    recognizer.items = body.items;
    return reply.status(204).send();
  });

  return app;
}
