import { test } from '../support/preview-app';
import { captureScreen } from './capture-screen';
import { buildFillerParts, HOUSEHOLD_PARTS, LONG_NAME } from './sample-data';

test('Parts Box and Settings', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('Parts Box');
  await app.waitForText('Your Parts Box is empty');
  await captureScreen(page, 'parts-empty');

  await app.arrangeParts(HOUSEHOLD_PARTS);
  await page.reload();
  await app.waitForText('Bottle cap');
  await captureScreen(page, 'parts');

  await app.enterText('Search your parts', 'telescope');
  await captureScreen(page, 'parts-no-results');
  await app.pressButton('Show all parts');

  await app.setOnline(false);
  await app.pressButton(/^Bottle cap/);
  await captureScreen(page, 'part-edit');
  await app.pressButton('Add photo');
  await captureScreen(page, 'part-photo-sheet');
  await app.takePhoto();
  await app.getControl('button', 'Change photo').waitFor();
  await app.enterText('Name', `${LONG_NAME}!`);
  await captureScreen(page, 'part-edit-invalid');
  await app.enterText('Name', LONG_NAME);
  await app.pressButton('Back');
  await captureScreen(page, 'part-discard');
  await app.pressButton('Keep editing');
  await app.pressButton('Save');
  await app.pressButton(/^Gear/);
  await app.pressButton('Delete part');
  await captureScreen(page, 'parts-offline');

  await app.pressButton('Undo');
  await app.openTab('Home');
  await app.pressButton('Settings');
  await captureScreen(page, 'settings');
  await app.pressButton('Sign out');
  await captureScreen(page, 'settings-sign-out');
  await app.pressButton('Stay signed in');
  await app.pressButton('Delete account');
  await captureScreen(page, 'settings-delete-account');
});

test('A part that another phone left no room for', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('Parts Box');
  await app.waitForText('Your Parts Box is empty');
  await app.setOnline(false);
  await app.pressButton('Add parts');
  await app.enterText('Search or type a name', '3 balloons');
  await captureScreen(page, 'parts-add');
  await app.pressButton('Done');

  await app.arrangeParts(buildFillerParts(25));
  await app.setOnline(true);
  await app.waitForText('only on this phone');
  await captureScreen(page, 'parts-over-limit');
});

test('A sync that does not finish', async ({ app, page }) => {
  await app.stallRequests('/v1/sync');
  await app.signIn();
  await app.openTab('Parts Box');
  await captureScreen(page, 'first-sync-loading');

  await app.setOnline(false);
  await captureScreen(page, 'first-sync-offline');

  await app.setOnline(true);
  await app.failRequests('/v1/sync', 'service_busy');
  await page.reload();
  await app.waitForText('We couldn’t load your things');
  await captureScreen(page, 'first-sync-failed');

  await app.pressButton('Add parts');
  await app.pressButton('Add straw');
  await app.pressButton('Done');
  await app.waitForText('1 change waiting to sync');
  await captureScreen(page, 'parts-sync-failed');
});

test('My Projects', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('My Projects');
  await app.waitForText('Nothing on the workbench');
  await captureScreen(page, 'my-projects-empty');
  await app.openTab('Completed');
  await captureScreen(page, 'my-projects-completed-empty');

  await app.arrangeBuild('balloon-racer', { currentStep: 3 });
  await app.arrangeBuild('cup-telephone', { currentStep: 1 });
  await app.arrangeBuild('paper-bridge', { status: 'abandoned' });
  await app.arrangeBuild('foil-cargo-boat', { status: 'completed' });
  await app.arrangeBuild('craft-stick-catapult', {
    status: 'completed',
    note: 'A taller stack throws higher.',
    predictedValue: 100,
    measurements: [140, 185],
  });
  await page.reload();
  await app.waitForText('Cup Telephone');
  await captureScreen(page, 'my-projects');

  await app.pressButton('Abandon Cup Telephone');
  await captureScreen(page, 'my-projects-abandon');
  await app.pressButton('Keep building');

  await app.pressButton('Show 1 abandoned project');
  await captureScreen(page, 'my-projects-abandoned', page.getByText('Paper Bridge'));
  await app.pressButton('Delete Paper Bridge');
  await captureScreen(page, 'my-projects-delete');
  await app.pressButton('Keep it');

  await app.openTab('Completed');
  await captureScreen(page, 'my-projects-completed');
  await app.pressButton(/^Craft Stick Catapult, Built/);
  await captureScreen(page, 'completed-build');
});
