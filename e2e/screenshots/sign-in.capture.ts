import { test } from '../support/preview-app';
import { captureScreen } from './capture-screen';

test('Sign-in', async ({ app, page }) => {
  await page.goto('/');
  await app.waitForText('Big inventions');
  await captureScreen(page, 'sign-in');

  await app.setOnline(false);
  await captureScreen(page, 'sign-in-offline');

  await app.setOnline(true);
  await app.enterText('Your e-mail', app.email);
  await app.pressButton('Send my code');
  await app.enterText('6-digit code', '000 000');
  await app.pressButton('Sign in');
  await app.waitForText('Code incorrect or expired');
  await captureScreen(page, 'sign-in-wrong-code');
});

test('Public pages', async ({ page }) => {
  for (const name of ['emergency', 'safety', 'privacy', 'terms', 'not-found']) {
    await page.goto(`/${name}`);
    await page.getByRole('heading').first().waitFor();
    await captureScreen(page, name);
  }
});
