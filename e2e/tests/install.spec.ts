import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '@earthworks/api/testing';
import { execa } from 'execa';
import { readyForOffline } from '../support/browser';
import { SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';
import { PROJECT_ROOT } from '../support/server';

// Outside the project, where the bundle cannot lean on the workspace's node_modules.
let folder: string;
test.beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'earthworks-install-'))));
test.afterEach(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));

test('the packed tarball installs in an empty folder and serves the whole product', async ({ page }) => {
  test.slow();
  const inFolder = execa({ cwd: folder, preferLocal: true, timeout: 120_000 });
  const { stdout: tarball } = await inFolder`npm pack --ignore-scripts ${PROJECT_ROOT}`;
  await inFolder`npm install --prefix . --offline --no-audit ./${tarball}`;

  const installed = join(folder, 'node_modules/earthworks-log');
  const { version, bin } = JSON.parse(readFileSync(join(installed, 'package.json'), 'utf8')) as {
    version: string;
    bin: { 'earthworks-log': string };
  };
  expect((await inFolder`earthworks-log --version`).stdout).toContain(version);

  const server = await startServer({
    command: [process.execPath, join(installed, bin['earthworks-log'])],
    env: { WEB_DIR: '' },
  });
  await page.goto(server.url);
  await expect(page.getByRole('textbox').first()).toBeVisible();
  // The service worker starts only once every file of the build has been fetched.
  await readyForOffline(page);

  const company = await SeededCompany.create(server);
  const driver = await company.addMember('worker');
  await company.addLoads(driver, await company.addShift(driver), [{}, {}]);
  expect((await company.admin.api.loads()).totals).toEqual([{ unit: 't', quantity: 37, count: 2 }]);
  expect(await server.stop()).toBe(0);
});
