import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { button, enterCode, heading, part, tab, tapTile, text } from '../support/app';
import { readyForOffline } from '../support/browser';
import { midShift } from '../support/cab';
import { SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';
import { startBuiltServer, WEB_BUILD } from '../support/server';

const SCRIPTS = '_expo/static/js/web';

const emailField = (page: Page) => page.getByRole('textbox').first();

test('after one visit the app opens at any route with the server gone, fonts included', async ({ page }) => {
  const server = await startBuiltServer();
  await page.goto(server.url);
  await readyForOffline(page);
  await server.stop();

  // The browser's own cache would hide a file that the service worker lacks.
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  const failed: string[] = [];
  page.on('requestfailed', (request) => failed.push(new URL(request.url()).pathname));
  await page.goto(`${server.url}/history?from=home-screen`);

  await expect(emailField(page)).toBeVisible();
  const fonts = await page.evaluate(async () =>
    (await Promise.all([...document.fonts].map((font) => font.load()))).map(({ family }) => family),
  );
  expect(fonts.join()).toMatch(/inter/i);
  expect(failed.filter((path) => !path.startsWith('/api/'))).toEqual([]);
});

test('the API is never answered from the stored build', async ({ page }) => {
  await page.goto('/');
  await readyForOffline(page);
  expect(await page.evaluate(async () => (await fetch('/api/health')).status)).toBe(200);
  const stored = await page.evaluate(async () => Boolean(await caches.match('/api/health')));
  expect(stored).toBe(false);
  expect((await page.goto('/api/health'))?.headers()['content-type']).toContain('application/json');
});

/** Serves a copy of the build, which `update` replaces with another whose second script has a new name. */
async function replaceableBuild(page: Page, webDir: string) {
  cpSync(WEB_BUILD, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const rewrite = (name: string, from: RegExp, to: string) =>
    writeFileSync(join(webDir, name), readFileSync(join(webDir, name), 'utf8').replace(from, to));

  async function update() {
    const scripts = readdirSync(join(webDir, SCRIPTS));
    for (const name of scripts) {
      rewrite(join(SCRIPTS, name), /js\/web\//g, '$&next-');
      renameSync(join(webDir, SCRIPTS, name), join(webDir, SCRIPTS, `next-${name}`));
    }
    for (const name of ['index.html', 'sw.js']) rewrite(name, /js\/web\//g, '$&next-');
    rewrite('index.html', /<body>/, '<body data-build="next">');
    rewrite('sw.js', /url:"index\.html",revision:"/, '$&next');
    await page.evaluate(async () => {
      const replaced = new Promise((resolve) =>
        navigator.serviceWorker.addEventListener('controllerchange', resolve),
      );
      document.dispatchEvent(new Event('visibilitychange'));
      await replaced;
    });
    await readyForOffline(page);
  }
  return { server: await startBuiltServer({ env: { WEB_DIR: webDir } }), update };
}

test('a new build leaves the open page alone and is used from the next start', async ({ page }, testInfo) => {
  const { server, update } = await replaceableBuild(page, testInfo.outputPath('web'));
  await page.goto(server.url);
  await readyForOffline(page);
  await emailField(page).fill('half-typed');

  await update();
  await expect(emailField(page)).toHaveValue('half-typed');

  await server.stop();
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
  await expect(emailField(page)).toBeVisible();
});

test('after an update every screen opens offline, in the open page and in a new one', async ({
  page,
}, testInfo) => {
  const { server, update } = await replaceableBuild(page, testInfo.outputPath('web'));
  const company = await SeededCompany.create(server);
  await page.goto(server.url);
  await enterCode(page, server, company.admin.email);
  await expect(heading(page, 'Today')).toBeVisible();
  await readyForOffline(page);
  await page.reload();
  await expect(heading(page, 'Today')).toBeVisible();

  await update();
  await server.stop();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await tab(page, 'Office').click();
  await expect(heading(page, 'Office')).toBeVisible();

  const titles = { history: 'My history', 'check-in': 'Check in', 'office/team': 'Team' };
  for (const [path, title] of Object.entries(titles)) {
    await page.goto(`${server.url}/${path}`);
    await expect(heading(page, title)).toBeVisible();
  }
  await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
});

test.describe('with no stored build', () => {
  test.use({ serviceWorkers: 'block' });

  test('Today needs only the first script, and a page that lacks the second can try again', async ({
    page,
    server,
    company,
  }) => {
    await midShift({ page, server, company }, [{}]);
    await page.route('**/later-screens-*.js', (route) => route.abort());
    await page.reload();
    await expect(part(page, 'load-row')).toHaveCount(1);
    await tapTile(page);

    await tab(page, 'History').click();
    await expect(text(page, 'This page could not be loaded')).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(heading(page, 'My history')).toBeVisible();
  });
});

test('the bundle is served from its precompressed copy', async ({ request }) => {
  const [bundle = ''] = /\/_expo\/[^"]+\.js/.exec(await (await request.get('/')).text()) ?? [];
  const response = await request.get(bundle, { headers: { 'accept-encoding': 'br' } });
  expect(response.headers()).toMatchObject({
    'content-encoding': 'br',
    'content-length': String(readFileSync(join(WEB_BUILD, `${bundle}.br`)).length),
  });
});
