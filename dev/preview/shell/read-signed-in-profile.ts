import type { Profile } from '@kids-stem/domain';
import { readStoredSession } from '@kids-stem/mobile/src/account/stored-session';
import { ApiClient } from '@kids-stem/mobile/src/api';
import { apiUrl } from '../environment';
import { createBrowserSecureStore } from '../services/browser-secure-store';

/** Returns the server's Profile for the app's session, also while the network switch is off. */
export async function readSignedInProfile(): Promise<Profile | null> {
  const session = await readStoredSession(createBrowserSecureStore());
  if (!session) return null;
  return new ApiClient(
    { apiUrl, fetch: fetch.bind(window) },
    session.token,
    () => undefined,
  ).getProfile();
}
