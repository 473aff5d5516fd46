import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { arrangeBuild } from '../support/arrangements';
import { createEmail, createPhone, createSignedInPhone, launchApp } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import {
  enterText,
  openLink,
  openTab,
  pressAndroidBack,
  pressButton,
} from '../support/user-actions';

const server = setUpTestServer();

const findHome = () => screen.findByRole('button', { name: 'Scan materials' });
const findSignIn = () => screen.findByRole('button', { name: 'Send my code' });

describe('a launch from a deep link while signed in', () => {
  it.each([
    ['settings', 'Back'],
    ['emergency', 'Back'],
    ['no-such-route', 'Go to Home'],
    ['guide/no-such-id', 'Go to Home'],
  ])('leads from %s to Home with "%s"', async (path, buttonName) => {
    await launchApp(await createSignedInPhone(server), `kidsstem://${path}`);

    await pressButton(buttonName);

    expect(await findHome()).toBeOnTheScreen();
  });
});

describe('a launch from a deep link while signed out', () => {
  it('shows Sign-in instead of a screen that needs a session', async () => {
    await launchApp(createPhone(server), 'kidsstem://settings');

    expect(await findSignIn()).toBeOnTheScreen();
  });

  it.each([
    ['emergency', 'Back'],
    ['no-such-route', 'Go to Home'],
  ])('leads from %s to Sign-in with "%s"', async (path, buttonName) => {
    await launchApp(createPhone(server), `kidsstem://${path}`);

    await pressButton(buttonName);

    expect(await findSignIn()).toBeOnTheScreen();
  });
});

it('hides an open sheet when a deep link opens another screen', async () => {
  const phone = await createSignedInPhone(server);
  await launchApp(phone, `kidsstem://guide/${await arrangeBuild(phone, 'cup-tower')}`);
  await pressButton('Not working?');

  openLink('/settings');

  await screen.findByRole('heading', { name: 'Settings' });
  expect(screen.queryByText('Let’s fix it', { includeHiddenElements: true })).toBeNull();
});

describe('a screen that throws while it renders', () => {
  let consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const phone = await createSignedInPhone(server);
    await arrangeBuild(phone, 'cup-tower', { currentStep: 2 });
    phone.device.getRegionCode = () => {
      throw new Error('getRegionCode failed');
    };
    await launchApp(phone);
    openLink('/emergency');
  });

  afterEach(() => consoleError.mockRestore());

  it('is replaced by the error boundary', async () => {
    expect(await screen.findByText('Oops, something came loose')).toBeOnTheScreen();
  });

  it('leads to Home with the stored progress after "Try again"', async () => {
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Cup Tower, Step 3 of 6' })).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the Android back button', () => {
    it('returns from the code to the e-mail address', async () => {
      await launchApp(createPhone(server));
      await enterText('Your e-mail', createEmail());
      await pressButton('Send my code');
      await screen.findByLabelText('6-digit code');

      pressAndroidBack();

      expect(await findSignIn()).toBeOnTheScreen();
    });

    it('returns from another tab to Home', async () => {
      await launchApp(await createSignedInPhone(server));
      await openTab('My Projects');

      pressAndroidBack();

      expect(await findHome()).toBeOnTheScreen();
    });

    it('asks before it discards typed text', async () => {
      await launchApp(await createSignedInPhone(server, { isPro: true }), 'kidsstem://rescue/new');
      await enterText('Toy name', 'Robot');

      pressAndroidBack();

      expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
    });
  });
}
