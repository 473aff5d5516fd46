import { expect } from '@playwright/test';
import { test } from './support/preview-app';

test('a parent signs in, scans, confirms, builds and shares a project', async ({ app, page }) => {
  await app.signIn({ isPro: true });

  await app.pressButton('Scan materials');
  await app.takePhoto();
  await app.waitForText('We spotted 5 things');

  await app.pressButton('Add something we missed');
  await app.pressButton('Add paper');
  await app.enterText('Search or type a name', '3 paperclips');
  await app.pressButton('Done');
  await app.pressButton('Find projects');

  await app.scrollToButton(/^Paper Helicopter\. Ready now/);
  await app.pressButton(/^Paper Helicopter/);
  await app.pressButton('Start project');
  await app.finishGuide();
  await app.waitForText('You built it!');

  await app.addPhoto();
  await app.enterText('Note', 'It spun all the way down');
  await app.pressButton('Share');
  await expect(page.getByRole('dialog')).toContainText('It spun all the way down');
  await expect(page.getByAltText('Shared photo')).toBeVisible();
  await app.pressButton('Close dialog');

  await app.pressButton('Save');
  await app.pressButton('Yes, we used them');
  await app.waitForText('What shall we');
  await page.reload();
  await app.openTab('My Projects');
  await app.openTab('Completed');
  await expect(app.getControl('button', /^Paper Helicopter, Built/)).toBeVisible();
});
