import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { readyForOffline } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { startBuiltServer, WEB_BUILD } from '../support/server';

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

test('a new build leaves the open page alone and is used from the next start', async ({ page }, testInfo) => {
  const webDir = testInfo.outputPath('web');
  cpSync(WEB_BUILD, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const rewrite = (name: string, from: RegExp, to: string) =>
    writeFileSync(join(webDir, name), readFileSync(join(webDir, name), 'utf8').replace(from, to));
  const server = await startBuiltServer({ env: { WEB_DIR: webDir } });
  await page.goto(server.url);
  await readyForOffline(page);
  await emailField(page).fill('half-typed');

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
  await expect(emailField(page)).toHaveValue('half-typed');

  await server.stop();
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
  await expect(emailField(page)).toBeVisible();
});

test('the bundle is served from its precompressed copy', async ({ request }) => {
  const [bundle = ''] = /\/_expo\/[^"]+\.js/.exec(await (await request.get('/')).text()) ?? [];
  const response = await request.get(bundle, { headers: { 'accept-encoding': 'br' } });
  expect(response.headers()).toMatchObject({
    'content-encoding': 'br',
    'content-length': String(readFileSync(join(WEB_BUILD, `${bundle}.br`)).length),
  });
});
