import { parseArgs } from 'node:util';
import { chromium } from 'playwright-core';
import type { Page } from 'playwright-core';
import { findChromium } from '../find-chromium';
import { openRenderPage, serveModule } from './pipeline/render-page';
import { getPictureOutput, listTargets, selectTargets } from './pipeline/targets';
import type { Target } from './pipeline/targets';
import { writeContactSheet } from './pipeline/write-contact-sheet';
import { writeImage } from './pipeline/write-image';

/** Renders the pictures of `target` that `nameFilter` lists, or all of them without a filter. */
async function renderTarget(page: Page, target: Target, nameFilter?: string[]): Promise<void> {
  const moduleUrl = await serveModule(page, target.name);
  const pictureNames = await page.evaluate((url) => pageApi.listPictureNames(url), moduleUrl);
  const selectedNames = pictureNames.filter((name) => nameFilter?.includes(name) ?? true);
  if (selectedNames.length === 0) {
    throw new Error(`no picture is selected; the module exports [${pictureNames.join(', ')}]`);
  }
  for (const pictureName of selectedNames) {
    const { filePath, format, backgroundColor } = getPictureOutput(target, pictureName);
    const dataUrl = await page.evaluate((request) => pageApi.renderPicture(request), {
      moduleUrl,
      pictureName,
      format,
    });
    await writeImage(dataUrl, filePath, backgroundColor);
  }
  const contactSheetPath = await writeContactSheet(page, target, pictureNames);
  console.log(`${target.name}: ${selectedNames.length} rendered, see ${contactSheetPath}`);
}

const { values, positionals } = parseArgs({
  options: { only: { type: 'string' } },
  allowPositionals: true,
});
const targets = selectTargets(listTargets(), positionals);
const browser = await chromium.launch({
  executablePath: findChromium(),
  args: ['--enable-unsafe-swiftshader'],
});
try {
  const page = await openRenderPage(browser);
  for (const target of targets) {
    // A failing target is reported, and the remaining targets are still rendered.
    await renderTarget(page, target, values.only?.split(',')).catch((error: unknown) => {
      console.error(`${target.name}: ${String(error)}`);
      process.exitCode = 1;
    });
  }
} finally {
  await browser.close();
}
