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
  await app.pressButton('Take a photo');
  await app.chooseSampleTray();
  await app.waitForText('Looking for materials');
  await captureScreen(page, 'scan-analyzing');
  await app.pressButton('Cancel');

  await app.failRequests('/v1/analyze-scan', 'scan_failed');
  await app.pressButton('Take a photo');
  await app.chooseSampleTray();
  await app.waitForText('Scan failed, try again');
  await captureScreen(page, 'scan-failed');

  await page.route('**/v1/analyze-scan', (route) =>
    route.fulfill({ json: { items: [], photoIssue: 'dark' } }),
  );
  await app.pressButton('Try again');
  await app.waitForText('Nothing recognised');
  await captureScreen(page, 'scan-empty-dark');

  await app.control.setScanCount(app.email, 3);
  await page.reload();
  await app.waitForText('Get unlimited scans');
  await captureScreen(page, 'scan-limit');
});

test('Confirm', async ({ app, page }) => {
  await app.signIn();
  await app.arrangeParts({ ...buildFillerParts(21), straw: 2 });
  await page.goto('/scan');
  await app.pressButton('Take a photo');
  await app.chooseSampleTray();
  await app.waitForText('We spotted 5 things');
  await captureScreen(page, 'confirm');

  await app.getControl('button', 'Show straw in the list').first().click();
  await captureScreen(page, 'confirm-selected-item');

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
