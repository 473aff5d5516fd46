import { test } from '../support/preview-app';
import { capturePressedControl, captureScreen } from './capture-screen';
import { HOUSEHOLD_PARTS } from './sample-data';

test('Matches', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('Ideas');
  await app.enterText('Search or type a name', 'sponge');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'ideas-picture-grid');

  await app.pressButton('Show ideas');
  await app.waitForText('No projects fit');
  await captureScreen(page, 'matches-empty');

  await app.arrangeParts(HOUSEHOLD_PARTS);
  await app.stallRequests('/v1/match-projects');
  await page.reload();
  await app.waitForText('Things to build');
  await captureScreen(page, 'matches-loading');

  await app.failRequests('/v1/match-projects', 'service_busy');
  await app.pressButton('Any age');
  await captureScreen(page, 'matches-filter');
  await app.getControl('radio', 'Age 8').click();
  await app.waitForText('Service busy');
  await captureScreen(page, 'matches-failed');

  await app.restoreRequests();
  await app.pressButton('Try again');
  await app.waitForText('Ready now');
  await captureScreen(page, 'matches');
  await captureScreen(page, 'matches-free-limit', page.getByText(/more with Pro/));

  await app.setOnline(false);
  await captureScreen(page, 'matches-offline');
});

test('Project Detail and the free Guide', async ({ app, page }) => {
  await app.signIn();
  await app.arrangeParts(HOUSEHOLD_PARTS);
  await app.stallRequests('/v1/catalog');
  await page.goto('/project/balloon-racer');
  await app.getControl('progressbar', 'Loading the project').waitFor();
  await captureScreen(page, 'project-loading');

  await app.failRequests('/v1/catalog', 'service_busy');
  await page.reload();
  await app.waitForText('We couldn’t load this project');
  await captureScreen(page, 'project-failed');

  await app.restoreRequests();
  await app.pressButton('Try again');
  await app.waitForText('Balloon Racer');
  await captureScreen(page, 'project');
  await captureScreen(page, 'project-materials', app.getControl('heading', 'Materials'));
  await captureScreen(page, 'project-safety', app.getControl('heading', 'Safety notes'));

  await app.setOnline(false);
  await app.pressButton('Start project');
  await captureScreen(page, 'project-start-offline', page.getByText('A picture for every step'));

  await app.setOnline(true);
  await app.pressButton('Start project');
  await app.waitForText('For this step');
  await captureScreen(page, 'guide-free-first-step');
  await app.tickStep();
  await app.tickStep();
  await captureScreen(page, 'guide-free');

  await app.pressButton('Not working?');
  await captureScreen(page, 'guide-troubleshooting');
});

test('The Pro Guide and Completion', async ({ app, page }) => {
  await app.signIn({ isPro: true });
  await app.arrangeParts(HOUSEHOLD_PARTS);
  await app.arrangeBuild('cup-telephone', { currentStep: 1 });
  await app.arrangeBuild('balloon-racer', { currentStep: 4 });
  await page.reload();
  await app.waitForText('Keep building');
  await captureScreen(page, 'home');

  await app.pressButton(/^Cup Telephone/);
  await captureScreen(page, 'guide-pro-long-caution');
  await app.pressButton('Scroll down');
  await captureScreen(page, 'guide-pro-substitute', page.getByText('Yarn instead of string'));
  await app.pressButton('Close');
  await app.pressButton(/^Balloon Racer/);
  await captureScreen(page, 'guide-pro');

  await app.finishGuide();
  await app.waitForText('You built it!');
  await captureScreen(page, 'completion');

  await app.addPhoto();
  await app.enterText('Note', 'A bigger balloon went much further!');
  await app.enterText('Your guess', '150');
  await app.pressButton('Lock in my guess');
  await app.enterText('Result of try 1', '120');
  await app.pressButton('Add to the chart');
  await captureScreen(page, 'completion-challenge', app.getControl('button', 'Change photo'));

  await app.enterText('Result of try 2', '210');
  await app.pressButton('Add to the chart');
  await captureScreen(page, 'completion-chart', app.getControl('heading', 'You built it!'));

  await app.pressButton('Save');
  await captureScreen(page, 'completion-subtraction');
});

test('The Guide without its picture', async ({ app, page }) => {
  await app.signIn({ isPro: true });
  await app.arrangeBuild('balloon-racer', { currentStep: 2 });
  await page.route(/step-\d+/, () => undefined);
  await page.reload();
  await app.pressButton(/^Balloon Racer/);
  await app.getControl('progressbar', 'Loading the picture').waitFor();
  await captureScreen(page, 'guide-picture-loading');

  await app.setOnline(false);
  await app.waitForText('This picture will appear');
  await captureScreen(page, 'guide-picture-offline');
});

test('The adult hold in progress', async ({ app, page }) => {
  await app.signIn();
  await app.arrangeBuild('balloon-racer', { currentStep: 4 });
  await page.reload();
  await app.pressButton(/^Balloon Racer/);

  await capturePressedControl(
    page,
    'guide-holding',
    app.getControl('button', 'Grown-up: hold here'),
  );
});
