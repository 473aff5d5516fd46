import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { Plugin } from 'esbuild';
import type { Browser, Page } from 'playwright-core';
import { SOURCE_DIRECTORY } from './targets';

// Playwright fulfills every request to this origin, so no server listens on it.
const PAGE_ORIGIN = 'http://illustrations.localhost';
const PAGE_HTML =
  '<link rel="icon" href="data:,"><script type="module" src="/browser/main.js"></script>';

/** Makes all bundles import one instance of three.js. */
const sharedThreePlugin: Plugin = {
  name: 'shared-three',
  setup(pluginBuild) {
    pluginBuild.onResolve({ filter: /^three$/ }, () => ({ path: '/three.js', external: true }));
  },
};

async function serveBundle(page: Page, url: string, entryPath: string): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    format: 'esm',
    write: false,
    logLevel: 'silent',
    plugins: [sharedThreePlugin],
  });
  const body = outputFiles[0]?.text;
  await page.route(url, (route) => route.fulfill({ contentType: 'text/javascript', body }));
}

/** Bundles `<moduleName>.ts` on its own and returns the URL from which `page` can import it. */
export async function serveModule(page: Page, moduleName: string): Promise<string> {
  const moduleUrl = `${PAGE_ORIGIN}/${moduleName}.js`;
  await serveBundle(page, moduleUrl, path.join(SOURCE_DIRECTORY, `${moduleName}.ts`));
  return moduleUrl;
}

/** Opens a page in which `pageApi` is defined. */
export async function openRenderPage(browser: Browser): Promise<Page> {
  const page = await browser.newPage({ viewport: { width: 100, height: 100 } });
  page.on('pageerror', (error) => console.error(error));
  await page.route(`${PAGE_ORIGIN}/`, (route) =>
    route.fulfill({ contentType: 'text/html', body: PAGE_HTML }),
  );
  await page.route(`${PAGE_ORIGIN}/label-font.ttf`, (route) =>
    route.fulfill({
      path: fileURLToPath(
        import.meta.resolve('@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf'),
      ),
    }),
  );
  await serveBundle(page, `${PAGE_ORIGIN}/three.js`, fileURLToPath(import.meta.resolve('three')));
  await serveModule(page, 'browser/main');
  await page.goto(PAGE_ORIGIN);
  return page;
}
