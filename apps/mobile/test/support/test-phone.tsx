import { randomUUID } from 'node:crypto';
import { act, configure, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { FakeBilling } from '../../../../dev/billing/fake-billing';
import type { Account } from '../../src/account';
import { SessionManager } from '../../src/account/session-manager';
import { Root } from '../../src/root';
import { FakeDevice } from '../fakes/fake-device';
import { FakeNetwork } from '../fakes/fake-network';
import { FakePhotoPicker } from '../fakes/fake-photo-picker';
import { FakeShareSheet } from '../fakes/fake-share-sheet';
import { MemoryDatabases } from '../fakes/memory-databases';
import { MemoryImageStores } from '../fakes/memory-image-stores';
import { MemorySecureStore } from '../fakes/memory-secure-store';
import type { TestServer } from './test-server';

configure({ asyncUtilTimeout: 20_000 });

// Responses of the real server update the app at any time, so act() cannot wrap every update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Returns the Services of one phone. Its storage lasts across launches. */
export function createPhone(server: TestServer) {
  const network = new FakeNetwork();
  return {
    apiUrl: server.apiUrl,
    fetch: network.fetch,
    clock: { now: () => new Date() },
    secureStore: new MemorySecureStore(),
    databases: new MemoryDatabases(),
    imageStores: new MemoryImageStores(),
    network,
    photoPicker: new FakePhotoPicker(),
    shareSheet: new FakeShareSheet(),
    billing: new FakeBilling(),
    device: new FakeDevice(),
  };
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a phone with a stored session. Pass another phone's `email` for a second device. */
export async function createSignedInPhone(
  server: TestServer,
  { email = createEmail(), isPro = false } = {},
) {
  const phone = createPhone(server);
  if (isPro) await server.control.setPlan(email, 'pro_lifetime');

  const sessionManager = new SessionManager(phone);
  await sessionManager.requestCode(email);
  const { code } = await server.control.getLatestMail(email);
  await sessionManager.signIn({ email, code });
  const { userId } = sessionManager.findAccount();
  await sessionManager.suspendSession();
  return { ...phone, email, userId };
}

/** Runs `arrange` on the phone's Account while the app is not running, and returns its result. */
export async function arrangeAccount<Result>(phone, arrange: (account: Account) => Result) {
  const sessionManager = new SessionManager(phone);
  await sessionManager.restoreSession();
  const result = await arrange(sessionManager.findAccount());
  await sessionManager.suspendSession();
  return result;
}

/** Renders the app and waits for its first screen. `initialUrl` is the deep link that launched it. */
export async function launchApp(phone, initialUrl = null) {
  getLinkingURL.mockReturnValue(initialUrl);
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  render(<Root services={phone} />);
  await screen.findAllByRole('heading');
}

export async function killApp() {
  await act(async () => screen.unmount());
}

export async function restartApp(phone) {
  await killApp();
  await launchApp(phone);
}
