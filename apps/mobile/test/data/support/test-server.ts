import { afterAll, beforeAll } from 'vitest';
import { updateProfile } from '../../../../server/src/profile/profile-repository';
import { createTestApp, type TestApp } from '../../../../server/test/support/test-app';
import { createTestStorage, type TestStorage } from '../../../../server/test/support/test-storage';
import { createId } from '../../../src/storage';
import { TestDevice } from './test-device';

interface SignInOptions {
  /** The default is a new account. */
  email?: string;
  isPro?: boolean;
  /** The default is a new device. */
  device?: TestDevice;
}

/** The real server on loopback. Its clock moves only by `advanceClock`. */
class TestServer {
  url!: string;
  private app!: TestApp;
  private storage!: TestStorage;

  get clock() {
    return this.app.clock;
  }

  async start() {
    this.storage = await createTestStorage();
    this.app = await createTestApp(this.storage);
    this.url = await this.app.listen();
  }

  async stop() {
    await this.app.close();
    await this.storage.remove();
  }

  advanceClock(durationMs: number) {
    this.clock.advanceTime(durationMs);
  }

  getSignInCode(email: string) {
    const code = this.app.mailer.findLatestMail(email)?.code;
    if (!code) throw new Error(`no sign-in code was sent to ${email}`);
    return code;
  }

  /** Signs in and runs the first sync. */
  async signInDevice({
    email = createEmail(),
    isPro,
    device = new TestDevice(this),
  }: SignInOptions = {}) {
    await device.manager.requestCode(email);
    await device.manager.signIn({ email, code: this.getSignInCode(email) });
    if (isPro) await this.upgradeAccount(device);
    await device.syncNow();
    return device;
  }

  /** Returns two devices of one new account. */
  async signInTwoDevices({ isPro }: Pick<SignInOptions, 'isPro'> = {}) {
    const options = { email: createEmail(), isPro };
    return [await this.signInDevice(options), await this.signInDevice(options)];
  }

  async upgradeAccount({ account }: TestDevice) {
    await updateProfile(this.app.database, account.userId, { plan: 'pro_lifetime' });
    await account.refreshProfile();
  }
}

/** Runs one server for the tests of the calling file. */
export function setUpTestServer() {
  const server = new TestServer();
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}

export function createEmail() {
  return `${createId()}@example.com`;
}

export function buildStartInput() {
  return {
    activeProjectId: createId(),
    projectId: createId(),
    catalogProjectId: 'cup-tower',
    materials: [],
  };
}

export async function startProject(device: TestDevice) {
  const input = buildStartInput();
  await device.account.startProject(input);
  return input;
}
