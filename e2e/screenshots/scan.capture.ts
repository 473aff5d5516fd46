import { test } from '../support/preview-app';
import { captureScreen } from './capture-screen';
import { buildFillerParts, LONG_NAME } from './sample-data';

test('Scan', async ({ app, page }) => {
  await app.signIn();
  await captureScreen(page, 'home-new');

  await app.pressButton('Scan materials');
  await captureScreen(page, 'scan');

  await app.setOnline(false);
  await captureScreen(page, 'scan-offline');
  await app.setOnline(true);

  await app.pressButton('Take a photo');
  await app.pressButton('Deny permission');
  await captureScreen(page, 'scan-camera-denied');

  await app.pressButton('Choose from library');
  await app.pressButton('Deny permission');
  await captureScreen(page, 'scan-library-denied');

  await app.stallRequests('/v1/analyze-scan');
  await app.takePhoto();
  await app.waitForText('Looking for materials');
  await captureScreen(page, 'scan-analyzing');
  await app.pressButton('Cancel');

  await app.failRequests('/v1/analyze-scan', 'scan_failed');
  await app.takePhoto();
  await app.waitForText('Scan failed, try again');
  await captureScreen(page, 'scan-failed');

  await page.route('**/v1/analyze-scan', (route) =>
    route.fulfill({ json: { items: [], photoIssue: 'dark' } }),
  );
  await app.pressButton('Try again');
  await app.waitForText('Nothing recognised');
  await captureScreen(page, 'scan-empty-dark');

  await app.pressButton('Add items by hand');
  await app.pressButton('Done');
  await app.waitForText('Nothing on your list yet');
  await captureScreen(page, 'confirm-empty');

  await app.control.setScanCount(app.email, 3);
  await page.goto('/scan');
  await app.waitForText('Get unlimited scans');
  await captureScreen(page, 'scan-limit');
});

test('Confirm', async ({ app, page }) => {
  await app.signIn();
  await app.arrangeParts({ ...buildFillerParts(21), straw: 2 });
  await page.goto('/scan');
  await app.takePhoto();
  await app.waitForText('We spotted 5 things');
  await captureScreen(page, 'confirm');

  await app.getControl('button', 'Show straw in the list').first().click();
  await captureScreen(page, 'confirm-selected-item');

  await app.pressButton('Change straw');
  await captureScreen(page, 'confirm-change-item');
  await app.pressButton('Back');

  await app.pressButton('Remove paper cup');
  await captureScreen(
    page,
    'confirm-removed-item',
    app.getControl('button', 'Add something we missed'),
  );
  await app.pressButton('Add something we missed');
  await captureScreen(page, 'confirm-add');

  await app.enterText('Search or type a name', LONG_NAME);
  await page.keyboard.press('Enter');
  await app.enterText('Search or type a name', '2 button batteries');
  await captureScreen(page, 'confirm-add-banned');

  await app.pressButton('Done');
  await captureScreen(page, 'confirm-typed-items', app.getControl('button', `Change ${LONG_NAME}`));

  await app.pressButton('Find projects');
  await captureScreen(page, 'confirm-box-full');
});

test('An interrupted scan', async ({ app, page }) => {
  await app.signIn();
  await app.pressButton('Scan materials');
  await app.failRequests('/v1/upload', 'image_corrupt');
  await app.takePhoto();
  await app.waitForText('We can’t use that photo');
  await captureScreen(page, 'scan-photo-refused');

  await app.restoreRequests();
  await app.stallRequests('/v1/analyze-scan');
  await app.pressButton('Take a new photo');
  await app.takePhoto();
  await app.waitForText('Looking for materials');
  await app.pressButton('Close');
  await captureScreen(page, 'home-scan-interrupted');

  await app.restoreRequests();
  await app.setOnline(false);
  await app.pressButton(/^Finish your scan/);
  await app.waitForText('The connection dropped');
  await captureScreen(page, 'scan-connection-lost');
});

test('A blurred photo, from Confirm to Matches', async ({ app, page }) => {
  await app.signIn();
  await page.route('**/v1/analyze-scan', async (route) => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({ json: { items: items.slice(1, 4), photoIssue: 'blurred' } });
  });
  await app.pressButton('Scan materials');
  await app.takePhoto();
  await app.waitForText('This photo is blurry');
  await captureScreen(page, 'confirm-blurred');

  await app.pressButton('Back');
  await captureScreen(page, 'home-scan-unconfirmed');
  await app.pressButton('Scan materials');
  await captureScreen(page, 'scan-unconfirmed-list');

  await app.pressButton(/^Your last list/);
  await app.getControl('switch', 'Save to Parts Box: straw').click();
  await app.pressButton('Find projects');
  await app.waitForText('to build');
  await captureScreen(page, 'matches-after-scan', app.getControl('button', /Just need/).first());

  await page.goto('/');
  await app.waitForText('Open your last scan');
  await captureScreen(page, 'home-last-scan');
});
