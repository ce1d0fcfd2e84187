// The fixtures are one moment of release 0.1.0 at work: its server's backup, its browser's localStorage, and
// what that browser said and heard when its signal came back. Never regenerate them: add a folder for a new release.
// One driver had signed out with a shift and a load unsent. The other, a foreman, is signed in with a tracked
// shift, a notice, an unsent edit, two unsent loads, three points and a draft.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { ServerProcess } from '@earthworks/api/testing';
import { DAY_MS, toInstant } from '@earthworks/shared';
import { expect, test as base, type Page } from '@playwright/test';
import { execa } from 'execa';
import { ApiClient, signInByApi } from '../support/api-client';
import { button, enterCode, field, part, signOut, tab } from '../support/app';
import { BUILT_SERVER, startBuiltServer } from '../support/server';

interface Recording {
  at: string;
  origin: string;
  signingSecret: string;
  localStorage: Record<string, string>;
  calls: { method: 'GET' | 'POST'; path: string; body?: object; reply: Record<string, unknown> }[];
}

const fixture = (name: string): Buffer => readFileSync(join(import.meta.dirname, '../fixtures/0.1.0', name));
const old = JSON.parse(fixture('browser.json').toString()) as Recording;

const test = base.extend<{ server: ServerProcess }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use, testInfo) => {
    const [backup, dataDir] = [testInfo.outputPath('backup.jsonl.gz'), testInfo.outputPath('data')];
    // The recorded token would expire.
    const rows = gunzipSync(fixture('backup.jsonl.gz'))
      .toString()
      .replace(/"expiresAt":"[^"]+"/g, `"expiresAt":"${toInstant(Date.now() + DAY_MS)}"`);
    writeFileSync(backup, gzipSync(rows));
    await execa(process.execPath, [BUILT_SERVER, 'restore', backup], {
      env: { DATA_DIR: dataDir, DATABASE_URL: '' },
    });
    const server = await startBuiltServer({ dataDir, env: { SIGNING_SECRET: old.signingSecret } });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
});
test.use({ serviceWorkers: 'block' });
test.slow();

async function quantitiesOn(server: ServerProcess): Promise<() => Promise<number[]>> {
  const admin = new ApiClient(server.url, (await signInByApi(server, 'admin@example.com')).token);
  return async () => (await admin.loads()).loads.map(({ quantity }) => quantity).sort((a, b) => a - b);
}

/** A tab of the same site that runs no app, and stores as the old one did. */
async function storeAsOldTab(
  page: Page,
  server: ServerProcess,
  texts: Record<string, string>,
): Promise<void> {
  await page.goto('/api/health');
  const moved = JSON.parse(JSON.stringify(texts).replaceAll(old.origin, server.url)) as typeof texts;
  await page.evaluate((stored) => void Object.assign(localStorage, stored), moved);
}

test('a browser that ran 0.1.0 loses nothing, with an old tab still saving', async ({
  page,
  context,
  server,
}) => {
  const quantities = await quantitiesOn(server);
  const oldTab = await context.newPage();
  await storeAsOldTab(oldTab, server, old.localStorage);
  await page.clock.setFixedTime(old.at);
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(part(page, 'load-row')).toContainText([/14\st/, /13\st/, /12.25\st/, /11.5\st/]);
  await expect(button(page, '1 of your entries was changed')).toBeVisible();

  const [key, text] = Object.entries(old.localStorage).find(([, value]) => value.includes('"quantity":14'))!;
  const slot = JSON.parse(text) as { write: { id: string; payload: { id: string } } };
  const { payload } = slot.write;
  const id = crypto.randomUUID();
  const write = { ...slot.write, id: crypto.randomUUID(), payload: { ...payload, id, quantity: 16 } };
  await storeAsOldTab(oldTab, server, { [key.replace(payload.id, id)]: JSON.stringify({ ...slot, write }) });
  await expect(part(page, 'load-row')).toHaveCount(5);

  await button(page, 'Finish your draft').click();
  await expect(field(page, 'Quantity')).toHaveValue('15.75');

  await page.unrouteAll();
  const pointsSent = page.waitForResponse('**/api/points');
  await page.goto('/');
  expect(await (await pointsSent).json()).toEqual({ accepted: 3, dropped: 0 });
  await expect.poll(quantities).toEqual([11.5, 12.25, 13, 14, 16]);

  await signOut(page);
  await enterCode(page, server, 'signed-out@example.com');
  await expect(tab(page, 'Today')).toBeVisible();
  await expect.poll(quantities).toEqual([7.5, 11.5, 12.25, 13, 14, 16]);
});

test('the app of 0.1.0 gets the answers that its own server gave', async ({ server }) => {
  const { token } = JSON.parse(old.localStorage['ew.token']!) as { token: string };
  const app = new ApiClient(server.url, token);
  for (const { method, path, body, reply } of old.calls) {
    const answer: unknown = await (await app.send(method, path, body)).json();
    // After a restore the feed starts again, and so has more in it than the recorded page.
    if (path.startsWith('/changes')) expect(answer).toMatchObject({ restarted: true, hasMore: false });
    else expect(answer).toMatchObject(reply);
  }
  expect(await (await quantitiesOn(server))()).toEqual([11.5, 12.25, 13, 14]);
});
