import { test } from '../support/preview-app';
import { captureScreen } from './capture-screen';

test('Sign-in', async ({ app, page }) => {
  await page.goto('/');
  await app.waitForText('Big inventions');
  await captureScreen(page, 'sign-in');

  await app.setOnline(false);
  await captureScreen(page, 'sign-in-offline');

  await app.setOnline(true);
  await app.enterText('Your e-mail', 'parent@');
  await app.pressButton('Send my code');
  await captureScreen(page, 'sign-in-invalid-email');

  await app.enterText('Your e-mail', app.email);
  await app.pressButton('Send my code');
  await app.enterText('6-digit code', '000 000');
  await app.pressButton('Sign in');
  await app.waitForText('Code incorrect or expired');
  await captureScreen(page, 'sign-in-wrong-code');
});

test('An expired session', async ({ app, page }) => {
  await app.signIn();
  await app.failRequests('/v1/', 'unauthorized');
  await page.reload();
  await app.waitForText('You’ve been signed out');
  await captureScreen(page, 'sign-in-session-expired');
});

test('A screen that throws while it renders', async ({ app, page }) => {
  // The preview's getRegionCode throws a RangeError for an empty language tag.
  await page.addInitScript(() => Object.defineProperty(navigator, 'language', { value: '' }));
  await page.goto('/emergency');
  await app.waitForText('something came loose');
  await captureScreen(page, 'crash');
});

test('Public pages', async ({ page }) => {
  for (const name of ['emergency', 'safety', 'privacy', 'terms', 'not-found']) {
    await page.goto(`/${name}`);
    await page.getByRole('heading').first().waitFor();
    await captureScreen(page, name);
  }
});
