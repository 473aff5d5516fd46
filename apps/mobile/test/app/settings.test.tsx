import { act, screen } from '@testing-library/react-native';
import { arrangeBuild, arrangeParts } from '../support/arrangements';
import { createEmail, createPhone, createSignedInPhone, launchApp } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  addPhoto,
  enterText,
  listButtonLabels,
  openLink,
  openTab,
  pressButton,
} from '../support/user-actions';

const server = setUpTestServer();

async function signIn(email) {
  await enterText('Your e-mail', email);
  await pressButton('Send my code');
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', (await server.control.getLatestMail(email)).code);
  await pressButton('Sign in');
}

describe('a signed-in account', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInPhone(server);
    await arrangeParts(phone, { cork: 2 });
    await arrangeBuild(phone, 'cup-tower');
    await launchApp(phone);
  });

  async function queueOfflinePhoto() {
    act(() => phone.network.setOnline(false));
    await openTab('Parts Box');
    await pressButton(/^Cork ×2/);
    await addPhoto();
    await pressButton('Save');
    await openTab('Home');
  }

  it('signs out at once when everything is synced', async () => {
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Send my code' })).toBeOnTheScreen();
  });

  it('warns before it signs out with unsynced edits', async () => {
    await queueOfflinePhoto();
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(screen.getByRole('heading', { name: '1 change not synced yet' })).toBeOnTheScreen();
  });

  it('leaves nothing for the next account to see or upload', async () => {
    await queueOfflinePhoto();
    await pressButton('Settings');
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await screen.findByLabelText('Your e-mail');

    act(() => phone.network.setOnline(true));
    await signIn(createEmail());
    await openTab('Parts Box');

    expect(await screen.findByText('Your Parts Box is empty')).toBeOnTheScreen();
    expect(phone.network.findRequests('/v1/upload')).toEqual([]);
  });

  it('deletes the account from the server and the device', async () => {
    await pressButton('Settings');

    await pressButton('Delete account');
    await pressButton('Delete everything');
    await signIn(phone.email);
    await openTab('Parts Box');

    expect(await screen.findByText('Your Parts Box is empty')).toBeOnTheScreen();
    expect(phone.imageStores.listImageKeys(phone.userId)).toEqual([]);
  });

  it('says that deleting the account does not cancel a subscription', async () => {
    await pressButton('Settings');

    await pressButton('Delete account');

    expect(screen.getByText(/doesn’t cancel a subscription/)).toBeOnTheScreen();
  });

  it('says that deleting the account needs a connection', async () => {
    act(() => phone.network.setOnline(false));
    await pressButton('Settings');

    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });

  it('opens the emergency card from Settings', async () => {
    await pressButton('Settings');

    await pressButton('Emergency help');

    expect(await screen.findByText('Do not make the child vomit.')).toBeOnTheScreen();
  });

  it('leads from an unknown link to Home', async () => {
    openLink('/no-such-screen');

    await pressButton('Go to Home');

    expect(await screen.findByRole('button', { name: 'Scan materials' })).toBeOnTheScreen();
  });
});

describe('the emergency card, signed out and offline', () => {
  async function openEmergencyCard(regionCode) {
    const phone = createPhone(server);
    phone.network.setOnline(false);
    phone.device.regionCode = regionCode;
    await launchApp(phone);
    await pressButton('Emergency help');
    return phone;
  }

  it.each([
    ['US', ['Emergency: 911', 'Poison Help: 1-800-222-1222']],
    ['GB', ['Emergency: 999']],
    ['FR', ['Emergency: 112']],
  ])('shows the numbers of region %s', async (regionCode, expectedLabels) => {
    await openEmergencyCard(regionCode);

    expect(listButtonLabels(/: \d/)).toEqual(expectedLabels);
  });

  it('names no number for another region', async () => {
    await openEmergencyCard('JP');

    expect(screen.getByText('Call your local emergency number')).toBeOnTheScreen();
  });

  it('dials the number', async () => {
    const phone = await openEmergencyCard('US');

    await pressButton('Emergency: 911');

    expect(phone.device.openedUrls).toEqual(['tel:911']);
  });
});
