import { idSchema, timestampSchema } from '@kids-stem/domain';
import { z } from 'zod';
import type { SecureStore } from '../platform/secure-store';

const SESSION_KEY = 'session';

const storedSessionSchema = z.object({
  token: z.string(),
  userId: idSchema,
  /** The expiry at sign-in. Each later sync extends it. */
  expiresAt: timestampSchema,
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readStoredSession(secureStore: SecureStore): Promise<StoredSession | null> {
  const json = await secureStore.getItem(SESSION_KEY);
  return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
}

export function writeStoredSession(
  secureStore: SecureStore,
  session: StoredSession,
): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}
