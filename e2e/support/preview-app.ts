import { randomUUID } from 'node:crypto';
import { HTTP_STATUS_BY_ERROR_CODE, resolveMaterial } from '@kids-stem/domain';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { ControlClient } from '../../dev/control-client';
import { API_URL, CONTROL_URL } from './servers';

/** Drives the app in the browser preview. */
export class PreviewApp {
  readonly control = new ControlClient(CONTROL_URL);
  readonly email = `parent-${randomUUID().slice(0, 6)}@example.com`;

  constructor(readonly page: Page) {}

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  pressButton(name) {
    return this.getControl('button', name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  enterText(label, text) {
    return this.getControl('textbox', label).fill(text);
  }

  waitForText(text) {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async signIn({ isPro = false } = {}) {
    if (isPro) await this.control.setPlan(this.email, 'pro_lifetime');
    await this.page.goto('/');
    await this.enterText('Your e-mail', this.email);
    await this.pressButton('Send my code');
    await this.waitForText('Check your e-mail');
    await this.enterText('6-digit code', (await this.control.getLatestMail(this.email)).code);
    await this.pressButton('Sign in');
    await expect(this.getControl('button', 'Scan materials')).toBeVisible();
  }

  /** Opens the camera and answers its dialog with the sample tray. */
  async takePhoto() {
    await this.pressButton('Take a photo');
    await this.pressButton('Use the sample tray');
  }

  /** Fills the screen's empty PhotoField. */
  async addPhoto() {
    await this.pressButton('Add photo');
    await this.takePhoto();
    await expect(this.getControl('button', 'Change photo')).toBeVisible();
  }

  /** Scrolls a virtualized list until it has rendered the button. */
  async scrollToButton(name) {
    await expect(this.page.getByRole('progressbar')).toBeHidden();
    await this.page.mouse.move(200, 400);
    await expect(async () => {
      await this.page.mouse.wheel(0, 300);
      await expect(this.getControl('button', name)).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [100], timeout: 60_000 });
  }

  async holdAdultButton() {
    await this.getControl('button', 'Grown-up: hold here').hover();
    await this.page.mouse.down();
    await expect(this.page.getByText('Keep holding…')).toBeVisible();
    await expect(this.page.getByText('Keep holding…')).toBeHidden();
    await this.page.mouse.up();
  }

  /** Ticks the Guide's current step, with a hold when it is an adult step. */
  async tickStep() {
    const button = this.getControl('button', /^(Next|Finish|Grown-up: hold here)$/);
    if ((await button.getAttribute('aria-label')) === 'Grown-up: hold here')
      await this.holdAdultButton();
    else await button.click();
  }

  async finishGuide() {
    const progressBar = this.getControl('progressbar', 'Steps done');
    const stepIndex = Number(await progressBar.getAttribute('aria-valuenow'));
    const stepCount = Number(await progressBar.getAttribute('aria-valuemax'));
    for (let index = stepIndex; index < stepCount; index++) {
      await expect(progressBar).toHaveAttribute('aria-valuenow', String(index));
      await this.tickStep();
    }
  }

  /** Does what the side panel's network switch does. */
  setOnline(isOnline) {
    return this.page.evaluate((isOffline) => {
      localStorage.setItem('preview.isOffline', String(isOffline));
      window.dispatchEvent(new StorageEvent('storage', { key: 'preview.isOffline' }));
    }, !isOnline);
  }

  /** Leaves requests to the API path `path` unanswered, until `restoreRequests`. */
  stallRequests(path) {
    return this.page.route(
      ({ pathname }) => pathname.startsWith(path),
      () => undefined,
    );
  }

  /** Answers requests to `path` with the API error `code`, until `restoreRequests`. */
  failRequests(path, code) {
    const response = {
      status: HTTP_STATUS_BY_ERROR_CODE[code],
      json: { code, message: 'injected by PreviewApp' },
    };
    return this.page.route(
      ({ pathname }) => pathname.startsWith(path),
      (route) => route.fulfill(response),
    );
  }

  restoreRequests() {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  /** Calls the API with the app's session. */
  async sendRequest(method, path, data) {
    const { token } = JSON.parse(await this.page.evaluate(() => localStorage.getItem('session')));
    const headers = { Authorization: `Bearer ${token}` };
    return (
      await this.page.request.fetch(`${API_URL}${path}`, {
        method,
        headers,
        data,
        failOnStatusCode: true,
      })
    ).json();
  }

  /** Stores parts, given as `{ name: quantity }`, on the server. The app gets them at its next launch. */
  arrangeParts(quantitiesByName) {
    const parts = Object.entries(quantitiesByName).map(([name, quantity]) => ({
      id: randomUUID(),
      name,
      quantity,
      category: resolveMaterial(name)?.category ?? 'other',
      condition: 'good',
      source: 'manual',
      updatedAt: new Date().toISOString(),
    }));
    return this.sendRequest('POST', '/v1/sync', { cursor: 0, changes: { parts } });
  }

  /** Stores a started project on the server, and returns the ActiveProject's id. */
  async arrangeBuild(catalogProjectId, changes = {}) {
    const { materials } = await this.sendRequest('GET', `/v1/catalog/projects/${catalogProjectId}`);
    const project = await this.sendRequest('PUT', `/v1/projects/${randomUUID()}`, {
      catalogProjectId,
      materials,
    });
    const now = new Date().toISOString();
    const completedAt = changes.status === 'completed' ? now : null;
    const activeProject = {
      id: randomUUID(),
      projectId: project.id,
      status: 'active',
      currentStep: 0,
      startedAt: now,
      updatedAt: now,
      completedAt,
      ...changes,
    };
    await this.sendRequest('POST', '/v1/sync', {
      cursor: 0,
      changes: { activeProjects: [activeProject] },
    });
    return activeProject.id;
  }
}

export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new PreviewApp(page));
    expect(pageErrors).toEqual([]);
  },
});
