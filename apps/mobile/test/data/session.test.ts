import { describe, expect, it } from 'vitest';
import { storePhoto } from './support/photos';
import { DAY_MS, syncInOrder, TestDevice, YEAR_MS } from './support/test-device';
import { createEmail, setUpTestServer } from './support/test-server';

const server = setUpTestServer();

const EXPIRED_STATE = { status: 'signed-out', hasExpired: true };

/** Lets the session lapse on the server, and waits until the device has received the 401. */
async function expireSession(device: TestDevice) {
  server.advanceClock(91 * DAY_MS);
  await device.syncNow();
  await expect.poll(() => device.manager.getState()).toEqual(EXPIRED_STATE);
}

function getStoredData({ secureStore, databases, imageStores }: TestDevice, userId: string) {
  return [
    ...secureStore.items.keys(),
    ...databases.clientsByUserId.keys(),
    ...imageStores.listImageKeys(userId),
  ];
}

describe('sign-in', () => {
  it('opens the account with the e-mailed code', async () => {
    const device = new TestDevice(server);
    const email = createEmail();
    await device.manager.requestCode(email);

    await device.manager.signIn({ email, code: server.getSignInCode(email) });

    expect(device.account.getProfile()).toMatchObject({ email, plan: 'free' });
  });

  it('rejects a wrong code with invalid_code', async () => {
    const { manager } = new TestDevice(server);

    const signIn = manager.signIn({ email: createEmail(), code: '000000' });

    await expect(signIn).rejects.toMatchObject({ code: 'invalid_code' });
  });
});

describe('restore', () => {
  it('shows the cached data while requests stall', async () => {
    const device = await server.signInDevice();
    const part = device.addPart();
    await device.syncNow();
    device.network.stallRequests();

    await device.restartApp();

    expect(device.store.listParts()).toEqual([part]);
  });

  it('starts signed out after a reinstall that kept the Keychain', async () => {
    const device = await server.signInDevice();
    const { userId } = device.account;
    await device.databases.deleteDatabase(userId);

    await device.restartApp();

    expect(device.manager.getState()).toEqual({ status: 'signed-out', hasExpired: false });
    expect(getStoredData(device, userId)).toEqual([]);
  });
});

describe('expiry', () => {
  it('keeps queued edits for the next sign-in of the same account', async () => {
    const email = createEmail();
    const device = await server.signInDevice({ email });
    const part = device.addPart();
    await expireSession(device);

    await server.signInDevice({ email, device });

    const otherDevice = await server.signInDevice({ email });
    expect(otherDevice.store.listParts()).toEqual([part]);
  });

  it("shows and uploads nothing of the previous account's queued photo", async () => {
    const device = await server.signInDevice();
    const photoKey = await storePhoto(device, 'part');
    device.addPart({ photoKey });
    await expireSession(device);
    device.network.requests.length = 0;

    await server.signInDevice({ device });

    expect(device.store.listParts()).toEqual([]);
    expect(device.account.images.findUri(photoKey)).toBeNull();
    expect(device.network.requests).toMatchObject([
      { path: '/v1/sign-in/request-code' },
      { path: '/v1/sign-in/verify-code' },
      { path: '/v1/sync', body: { changes: { parts: [] } } },
    ]);
  });

  it('signs out offline 90 days after the last sync', async () => {
    const device = await server.signInDevice();
    device.network.setOnline(false);
    server.advanceClock(90 * DAY_MS);

    await device.account.refreshProfile();

    await expect.poll(() => device.manager.getState()).toEqual(EXPIRED_STATE);
  });

  it('stays signed in offline 89 days after the last sync', async () => {
    const device = await server.signInDevice();
    server.advanceClock(60 * DAY_MS);
    await device.syncNow();
    device.network.setOnline(false);
    server.advanceClock(89 * DAY_MS);

    await device.account.refreshProfile();
    await device.restartApp();

    expect(device.manager.getState().status).toBe('signed-in');
  });

  it("stays signed in online when the device's clock jumps a year ahead", async () => {
    const device = await server.signInDevice();
    device.clockSkewMs = YEAR_MS;

    await device.account.refreshProfile();
    await device.restartApp();

    expect(device.manager.getState().status).toBe('signed-in');
  });

  it("ignores a late 401 of the previous account's session", async () => {
    const device = await server.signInDevice();
    const previousApi = device.account.api;
    await expireSession(device);
    await server.signInDevice({ device });

    await expect(previousApi.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });
    await device.restartApp();

    expect(device.manager.getState().status).toBe('signed-in');
  });
});

describe('sign-out', () => {
  it("removes the account's data while offline", async () => {
    const device = await server.signInDevice();
    const { userId } = device.account;
    device.network.setOnline(false);
    device.addPart({ photoKey: await storePhoto(device, 'part') });

    await device.manager.signOut();

    expect(getStoredData(device, userId)).toEqual([]);
  });

  it('revokes the token on the server', async () => {
    const device = await server.signInDevice();
    const { api } = device.account;

    await device.manager.signOut();

    await expect.poll(() => api.getProfile().catch(({ code }) => code)).toBe('unauthorized');
  });

  it('lets a screen that is still mounted read, and ignores its edits', async () => {
    const device = await server.signInDevice();
    const { store } = device;
    const part = device.addPart();
    await device.manager.signOut();

    store.deletePart(part.id);

    expect(store.listParts()).toEqual([part]);
  });
});

describe('account deletion', () => {
  it("removes the account's data from the device", async () => {
    const device = await server.signInDevice();
    const { userId } = device.account;
    device.addPart({ photoKey: await storePhoto(device, 'part') });

    await device.manager.deleteAccount();

    expect(getStoredData(device, userId)).toEqual([]);
  });

  it("removes the account's data from a second device at its next sync", async () => {
    const [device, otherDevice] = await server.signInTwoDevices();
    const { userId } = device.account;
    device.addPart();
    await syncInOrder(device, otherDevice);

    await device.manager.deleteAccount();
    await otherDevice.syncNow();

    await expect.poll(() => getStoredData(otherDevice, userId)).toEqual([]);
  });

  it('keeps the account when the server is unreachable', async () => {
    const device = await server.signInDevice();
    device.network.setOnline(false);

    await expect(device.manager.deleteAccount()).rejects.toMatchObject({ code: 'network_error' });

    expect(device.manager.getState().status).toBe('signed-in');
  });
});

describe('cached Profile', () => {
  it('keeps the verified plan after an offline restart', async () => {
    const device = await server.signInDevice({ isPro: true });
    device.network.setOnline(false);

    await device.restartApp();
    await device.account.refreshProfile();

    expect(device.account.getProfile().plan).toBe('pro_lifetime');
  });

  it('ignores the response to a refresh that began before setProfile', async () => {
    const { account } = await server.signInDevice();
    const refresh = account.refreshProfile();

    account.setProfile({ ...account.getProfile(), plan: 'pro_lifetime' });
    await refresh;

    expect(account.getProfile().plan).toBe('pro_lifetime');
  });
});
