import { screen } from '@testing-library/react-native';
import {
  arrangeAccount,
  createSignedInPhone,
  killApp,
  launchApp,
  restartApp,
} from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';
import { cycleAppState, listButtonLabels, pressButton, scanPhoto } from '../support/user-actions';

const server = setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await createSignedInPhone(server);
});

async function takePhoto() {
  await launchApp(phone);
  await pressButton('Scan materials');
  await pressButton('Take a photo');
}

async function readServerScanCount() {
  await killApp();
  const profile = await arrangeAccount(phone, ({ api }) => api.getProfile());
  return profile.scansThisMonth;
}

it('acceptance check 1: Confirm lists the scanned items, and the counter shows 2 of 3', async () => {
  await launchApp(phone);

  await scanPhoto();

  expect(listButtonLabels(/^Remove /)).toEqual([
    'Remove cardboard tube',
    'Remove bottle cap',
    'Remove straw',
    'Remove craft stick',
    'Remove paper cup',
  ]);
  await pressButton('Back');
  expect(await screen.findByText('2 of 3 scans left this month')).toBeOnTheScreen();
});

describe('with 3 scans used', () => {
  beforeEach(async () => {
    await server.control.setScanCount(phone.email, 3);
    await launchApp(phone);
    await screen.findByText('0 of 3 scans left this month');
  });

  it('acceptance check 2: Scan opens the Paywall and uploads nothing', async () => {
    await pressButton('Scan materials');

    expect(await screen.findByText('Keep scanning with Pro')).toBeOnTheScreen();
    expect(phone.network.findRequests('/v1/upload')).toEqual([]);
  });

  it('continues to Scan after a purchase', async () => {
    await pressButton('Scan materials');

    await pressButton('Start free trial');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });
});

describe('acceptance check 3: with the camera denied', () => {
  beforeEach(async () => {
    phone.photoPicker.deniedSources.add('camera');
    await takePhoto();
  });

  it('explains why and links to the system settings', async () => {
    await pressButton('Open settings');

    expect(screen.getByText(/We need the camera to photograph/)).toBeOnTheScreen();
    expect(phone.device.hasOpenedAppSettings).toBe(true);
  });

  it('removes the explanation on return from the system settings', async () => {
    await pressButton('Open settings');

    cycleAppState();

    expect(screen.queryByText('The camera is turned off')).toBeNull();
  });

  it('keeps the explanation on return from the permission dialog', async () => {
    await screen.findByText('The camera is turned off');

    cycleAppState();

    expect(screen.getByText('The camera is turned off')).toBeOnTheScreen();
  });

  it('still scans a photo from the library', async () => {
    await screen.findByText('The camera is turned off');

    await pressButton('Choose from library');

    expect(await screen.findByText('We spotted 5 things')).toBeOnTheScreen();
  });
});

it('explains a denied photo library', async () => {
  phone.photoPicker.deniedSources.add('library');
  await launchApp(phone);
  await pressButton('Scan materials');

  await pressButton('Choose from library');

  expect(await screen.findByText('Photos are turned off')).toBeOnTheScreen();
});

it('acceptance check 12: a recognizer timeout shows the failure and counts no scan', async () => {
  await server.control.setRecognizer('timeout');

  await takePhoto();

  expect(await screen.findByText('Scan failed, try again')).toBeOnTheScreen();
  expect(screen.getByText('3 of 3 scans left this month')).toBeOnTheScreen();
  expect(await readServerScanCount()).toBe(0);
});

it.each([
  ['busy', 'Service busy, try again'],
  ['empty', 'Nothing recognised — try better light or add items by hand'],
  ['dark', 'This photo is dark'],
  ['blurred', 'This photo is blurry'],
])('for the recognizer behavior %s shows "%s"', async (behavior, expectedText) => {
  await server.control.setRecognizer(behavior);

  await takePhoto();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('builds a list by hand after an empty scan', async () => {
  await server.control.setRecognizer('empty');
  await takePhoto();

  await pressButton('Add items by hand');
  await pressButton('Add paper');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Remove paper' })).toBeOnTheScreen();
});

it('fails the scan after the upload was retried 3 times', async () => {
  phone.network.failRequests('/v1/upload', 'storage_unavailable');

  await takePhoto();

  expect(await screen.findByText('Scan failed, try again')).toBeOnTheScreen();
  expect(phone.network.findRequests('/v1/upload')).toHaveLength(4);
});

it('names the cause of a refused photo without retrying', async () => {
  phone.network.failRequests('/v1/upload', 'image_corrupt');

  await takePhoto();

  expect(await screen.findByText(/That photo is damaged/)).toBeOnTheScreen();
  expect(phone.network.findRequests('/v1/upload')).toHaveLength(1);
});

it('counts no scan after Cancel', async () => {
  const releaseUpload = phone.network.deferRequests('/v1/upload');
  await takePhoto();

  await pressButton('Cancel');
  releaseUpload();

  expect(await screen.findByText('Lay out your stuff')).toBeOnTheScreen();
  expect(await readServerScanCount()).toBe(0);
});

it('recovers a scan whose response was lost after a restart, and counts it once', async () => {
  phone.network.dropNextResponse('/v1/analyze-scan');
  await takePhoto();
  await screen.findByText('Scan failed, try again');

  await restartApp(phone);
  await pressButton(/^Finish your scan/);

  expect(await screen.findByText('We spotted 5 things')).toBeOnTheScreen();
  expect(await readServerScanCount()).toBe(1);
});

it('shows "Needs a connection" when offline', async () => {
  phone.network.setOnline(false);
  await launchApp(phone);

  await pressButton('Scan materials');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

it('reveals each further box of an item separately, with a haptic', async () => {
  const boundingBoxes = [0.1, 0.4, 0.7].map((x) => ({ x, y: 0.4, width: 0.2, height: 0.2 }));
  await server.control.setRecognizer('sample', [
    {
      name: 'cork',
      materialId: 'cork',
      category: 'household',
      quantity: 3,
      confidence: 0.9,
      boundingBoxes,
    },
  ]);

  await takePhoto();

  expect(await screen.findByText(/^3 pieces/)).toBeOnTheScreen();
  expect(phone.device.playedHaptics).toEqual(['tap', 'tap']);
});

it('offers a screen reader one box for each detected item', async () => {
  await takePhoto();
  await screen.findByText('We spotted 5 things');

  expect(screen.getAllByRole('button', { name: /^Show .* in the list$/ })).toHaveLength(5);
});
