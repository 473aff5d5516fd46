import type { Page } from '@playwright/test';
import { test } from '../support/preview-app';
import { captureScreen } from './capture-screen';

function configureBilling(page: Page, settings: object) {
  return page.evaluate((values) => void Object.assign(window.fakeBilling, values), settings);
}

async function openPaywall(page: Page, reason = 'settings') {
  await page.goto(`/paywall?reason=${reason}`);
  await page.getByText('Broken Toy Rescue').waitFor();
}

test.beforeEach(({ app }) => app.signIn());

test('Paywall offer', async ({ app, page }) => {
  await openPaywall(page);
  await captureScreen(page, 'paywall');

  await app.pressButton('Restore');
  await captureScreen(page, 'paywall-nothing-to-restore', page.getByText('Nothing to restore'));

  await configureBilling(page, { purchaseOutcome: 'failed' });
  await app.getControl('radio', /^Lifetime/).click();
  await app.pressButton('Buy Lifetime');
  await captureScreen(page, 'paywall-failed', page.getByText('That didn’t go through'));

  await configureBilling(page, { purchaseOutcome: 'open' });
  await app.pressButton('Buy Lifetime');
  await captureScreen(page, 'paywall-purchasing', page.getByText('Waiting for the store'));
});

test('Paywall without prices', async ({ app, page }) => {
  await app.control.setScanCount(app.email, 3);
  await page.reload();
  await app.waitForText('0 of 3');
  await configureBilling(page, { isReachable: false });
  await app.pressButton('Scan materials');
  await captureScreen(page, 'paywall-store-unreachable', page.getByText('Prices didn’t load'));

  await page.evaluate(() => {
    window.fakeBilling.getProducts = () => new Promise(() => undefined);
  });
  await app.pressButton('Try again');
  await captureScreen(page, 'paywall-loading');
});

test('Paywall purchase', async ({ app, page }) => {
  await openPaywall(page);
  await configureBilling(page, { purchaseOutcome: 'pending' });
  await app.pressButton('Start free trial');
  await app.waitForText('Waiting for approval');
  await captureScreen(page, 'paywall-pending');

  await app.failRequests('/v1/verify-purchase', 'store_unavailable');
  await page.evaluate(() => window.fakeBilling.completePurchase('pro_yearly'));
  await app.waitForText('Purchase not confirmed yet');
  await captureScreen(page, 'paywall-verification-failed');

  await app.restoreRequests();
  await app.pressButton('Try again');
  await app.waitForText('Welcome to Pro!');
  await captureScreen(page, 'paywall-success');
});

test('Paywall for a subscriber', async ({ app, page }) => {
  await openPaywall(page);
  await app.pressButton('Start free trial');
  await app.waitForText('Welcome to Pro!');
  await page.goto('/settings');
  await app.waitForText('Manage subscription');
  await captureScreen(page, 'settings-pro');

  await openPaywall(page);
  await app.waitForText('You already have Pro');
  await captureScreen(page, 'paywall-already-pro');

  await app.pressButton('Switch to Lifetime');
  await captureScreen(page, 'paywall-lifetime-switch', page.getByText('Cancel your subscription'));

  await app.pressButton('Buy Lifetime');
  await app.waitForText('Pro Lifetime');
  await captureScreen(page, 'paywall-lifetime-success');
});

test('Plan section in Settings', async ({ app, page }) => {
  await app.pressButton('Settings');
  await app.pressButton('Restore purchases');
  await captureScreen(page, 'paywall-settings', page.getByText('Free plan'));
});
