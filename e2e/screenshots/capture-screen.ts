import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from '../support/servers';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/screenshots');

const PRESS_DURATION_MS = 500;

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

// The last variant is the one that the page keeps.
const VARIANTS = [
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...REGULAR_PHONE, colorScheme: 'dark' },
  { ...REGULAR_PHONE, colorScheme: 'light' },
] as const;

/**
 * Saves the current screen in every variant, and one overview that shows them side by side. A
 * serious or critical axe violation fails the test. `scrollTarget` is scrolled into view first.
 */
export function captureScreen(page: Page, name: string, scrollTarget?: Locator) {
  return captureVariants(page, name, async (filePath) => {
    await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'start' }));
    return page.screenshot({ path: filePath });
  });
}

/** Like `captureScreen`, with `control` pressed for PRESS_DURATION_MS in each variant. */
export function capturePressedControl(page: Page, name: string, control: Locator) {
  return captureVariants(page, name, async (filePath) => {
    await control.hover();
    await page.mouse.down();
    await page.waitForTimeout(PRESS_DURATION_MS);
    const screenshot = await page.screenshot({ path: filePath });
    await page.mouse.up();
    return screenshot;
  });
}

async function captureVariants(
  page: Page,
  name: string,
  takeScreenshot: (filePath: string) => Promise<Buffer>,
) {
  const session = await page.context().newCDPSession(page);
  const screenshots = [];

  for (const { width, height, insets, colorScheme } of VARIANTS) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    // The safe-area provider reads the insets when a 50 ms CSS transition ends.
    await page.waitForTimeout(250);
    await page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || !image.checkVisibility()),
    );
    const filePath = path.join(OUTPUT_DIRECTORY, `${colorScheme}-${width}`, `${name}.png`);
    screenshots.push(await takeScreenshot(filePath));
    if (width === REGULAR_PHONE.width) await checkAccessibility(page, `${name} (${colorScheme})`);
  }

  await sharp(screenshots.reverse(), {
    join: { across: screenshots.length, shim: 24, background: '#8C87AB' },
  }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.jpg`));
}

async function checkAccessibility(page: Page, description: string) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
  expect.soft(seriousViolations, `axe violations in ${description}`).toEqual([]);
}
