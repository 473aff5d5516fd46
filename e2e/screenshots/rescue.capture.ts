import { test } from '../support/preview-app';
import { captureScreen } from './capture-screen';

async function describeToy(app, toyName) {
  await app.pressButton('Rescue a toy');
  await app.enterText('Toy name', toyName);
  await app.addPhoto();
}

async function pressAll(controls) {
  await controls.first().waitFor();
  for (const control of await controls.all()) await control.click();
}

async function chooseDecision(app, name) {
  await app.getControl('radio', name).click();
  await app.pressButton('Continue');
  await app.waitForText('Change my decision');
}

test('Toy Rescue with each outcome', async ({ app, page }) => {
  await app.signIn({ isPro: true });
  await app.arrangeParts({ cardboard: 1, straw: 3, balloon: 1, 'rubber band': 2 });
  await page.goto('/rescue');
  await app.waitForText('Broken toy?');
  await captureScreen(page, 'rescue-empty');

  await describeToy(app, 'RC monster truck');
  await captureScreen(page, 'rescue-new');
  await app.pressButton('Start the safety check');
  await app.getControl('checkbox', /^Button cells/).click();
  await captureScreen(page, 'rescue-hazard-check');

  await pressAll(app.getControl('checkbox', /^(Magnets|Springs)/));
  await app.pressButton('Continue');
  await pressAll(app.getControl('radio', 'No'));
  await captureScreen(page, 'rescue-stop-questions');

  await app.pressButton('Check my answers');
  await app.getControl('radio', 'Nothing happens').click();
  await captureScreen(page, 'rescue-symptom');
  await app.pressButton('Continue');
  await app.waitForText('Before you open it');
  await captureScreen(page, 'rescue-preparation');

  await app.pressButton('Show me the steps');
  await captureScreen(page, 'rescue-step');
  while (await app.getControl('heading', 'Open it up').isVisible()) await app.holdAdultButton();
  await captureScreen(page, 'rescue-decision');

  for (const decision of ['repair', 'recycle']) {
    await chooseDecision(app, new RegExp(`^${decision}`, 'i'));
    await captureScreen(page, `rescue-${decision}`);
    await app.pressButton('Change my decision');
  }

  await chooseDecision(app, /^Reuse/);
  await pressAll(app.getControl('checkbox', /^(Toy wheel|Axle)/));
  await captureScreen(page, 'rescue-reuse');
  await app.pressButton('Save 2 parts');
  await app.waitForText(/You have \d of/);
  await captureScreen(page, 'rescue-reuse-saved');
});

test('Toy Rescue locked, stopped and offline', async ({ app, page }) => {
  await app.signIn();
  await app.pressButton(/^Toy Rescue/);
  await captureScreen(page, 'rescue-locked');

  await app.control.setPlan(app.email, 'pro_lifetime');
  await app.stallRequests('/v1/toy-rescues');
  await page.reload();
  await app.getControl('progressbar', 'Loading Toy Rescue').waitFor();
  await captureScreen(page, 'rescue-loading');

  await app.failRequests('/v1/toy-rescues', 'internal_error');
  await page.reload();
  await app.waitForText('We couldn’t load Toy Rescue');
  await captureScreen(page, 'rescue-failed');

  await app.restoreRequests();
  await app.pressButton('Try again');
  await app.pressButton('Rescue a toy');
  await app.pressButton('Start the safety check');
  await captureScreen(page, 'rescue-new-incomplete');

  await app.pressButton('Back');
  await describeToy(app, 'Mini drone');
  await app.failRequests('/v1/rescue-toy', 'service_busy');
  await app.pressButton('Start the safety check');
  await app.waitForText('Service busy');
  await captureScreen(page, 'rescue-busy');

  await app.restoreRequests();
  await app.pressButton('Start the safety check');
  await pressAll(page.getByRole('checkbox'));
  await app.pressButton('Continue');
  await pressAll(app.getControl('radio', 'No'));
  await app.pressButton('Check my answers');
  await app.waitForText('Stopped for safety');
  await captureScreen(page, 'rescue-stopped');

  await chooseDecision(app, /^Repair/);
  await captureScreen(page, 'rescue-professional-repair');
  await app.pressButton('Done');
  await captureScreen(page, 'rescue-list');

  await app.setOnline(false);
  await captureScreen(page, 'rescue-offline');
});
