import { addMinutes, DAY_MS, floorToMinute } from '@earthworks/shared';
import { chromium, type Page } from '@playwright/test';
import { addLoad, button, checkIn, field, part, signIn, tab, text } from '../support/app';
import { launchOptions, PHONE } from '../support/browser';
import type { SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';

const loadsOnServer = (company: SeededCompany) =>
  expect.poll(async () => (await company.admin.api.loads()).totals, { timeout: 45_000 });

/** Sets how many bytes the app may store, or lifts the limit. */
async function quotaOf(page: Page): Promise<(quotaSize?: number) => Promise<unknown>> {
  const devtools = await page.context().newCDPSession(page);
  return (quotaSize) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: new URL(page.url()).origin, quotaSize });
}

const loadsStored = (page: Page): Promise<number> =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('earthworks-log');
        opening.onsuccess = () => {
          const all = opening.result.transaction('texts').objectStore('texts').getAll();
          all.onsuccess = () => resolve(all.result.join().split('"entity":"load"').length - 1);
        };
      }),
  );

test('loads saved offline outlive a browser that is killed 0.2 s later', async ({
  server,
  company,
}, testInfo) => {
  test.slow();
  async function launch(isOffline: boolean) {
    const options = { ...launchOptions(), ...PHONE, baseURL: server.url, serviceWorkers: 'block' } as const;
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options);
    if (isOffline) await context.route('**/api/**', (route) => route.abort());
    const devtools = await context.browser()!.newBrowserCDPSession();
    const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
    const { id } = processInfo.find(({ type }) => type === 'browser')!;
    async function kill() {
      const closed = context.waitForEvent('close');
      // Playwright starts the browser as a process group, so none of its helpers lives on to finish a write.
      process.kill(process.platform === 'win32' ? id : -id, 'SIGKILL');
      await closed;
    }
    return { context, page: context.pages()[0]!, kill };
  }

  const worker = await company.addMember('worker');
  await company.addLoads(worker, await company.addShift(worker), [{ quantity: 10 }]);
  const first = await launch(false);
  await signIn(first.page, server, worker.email);
  await expect(part(first.page, 'load-tile')).toBeVisible();
  await first.kill();

  for (let round = 0, saved = 0; round < 3; round++) {
    const { page, kill } = await launch(true);
    await page.goto('/');
    for (let tap = 0; tap < 3; tap++) {
      await page.waitForTimeout(750);
      await part(page, 'load-tile').first().tap();
      await expect(part(page, 'sync-banner')).toContainText(`${++saved} not synced`);
    }
    await page.waitForTimeout(200);
    await kill();
  }

  const { context, page } = await launch(false);
  await page.goto('/');
  await loadsOnServer(company).toEqual([{ unit: 't', quantity: 100, count: 10 }]);
  await context.close();
});

test('two tabs keep in step with no Web Locks, as on plain HTTP', async ({
  page,
  context,
  server,
  company,
}) => {
  await context.addInitScript('delete Navigator.prototype.locks; delete Navigator.prototype.storage');
  const worker = await company.addMember('worker');
  await company.addLoads(worker, await company.addShift(worker), [{ quantity: 10 }]);
  await signIn(page, server, worker.email);
  const tabs = [page, await context.newPage()];
  await tabs[1]!.goto('/');

  for (let round = 1; round <= 3; round++) {
    await page.waitForTimeout(750);
    await Promise.all(tabs.map((each) => part(each, 'load-tile').first().click()));
    for (const each of tabs) await expect(part(each, 'load-row')).toHaveCount(1 + 2 * round);
  }
  await loadsOnServer(company).toEqual([{ unit: 't', quantity: 70, count: 7 }]);
});

test.describe('a full browser', () => {
  // The stored build would count against the quota.
  test.use({ serviceWorkers: 'block' });

  test('says so, shows nothing as saved, and the form keeps its values', async ({
    page,
    context,
    server,
    company,
  }) => {
    await page.goto('/');
    const setQuota = await quotaOf(page);
    await setQuota(200_000);
    await signIn(page, server, (await company.invite('worker')).email);
    await context.setOffline(true);
    await checkIn(page);
    await addLoad(page, '10');
    await setQuota(1);
    // Chromium hands out room ahead, and asks for more only when a write is too large for that.
    await page.evaluate(
      () =>
        new Promise((resolve) => {
          const opening = indexedDB.open('earthworks-log');
          opening.onsuccess = () => {
            const transaction = opening.result.transaction('texts', 'readwrite');
            for (let index = 0; index < 10; index++) {
              transaction.objectStore('texts').put(crypto.getRandomValues(new Uint8Array(60_000)), index);
            }
            transaction.onabort = resolve;
          };
        }),
    );

    await button(page, 'New load').click();
    await button(page, 'Repeat last').click();
    await button(page, 'Save').click();
    await expect(text(page, /Not saved: this device’s storage is full/)).toBeVisible();
    await expect(field(page, 'Quantity')).toHaveValue('10');

    await setQuota();
    await button(page, 'Save').click();
    await context.setOffline(false);
    await loadsOnServer(company).toEqual([{ unit: 't', quantity: 20, count: 2 }]);
  });

  test('gets through a feed that does not fit, and checks in', async ({ page, server, company }) => {
    test.slow();
    const worker = await company.addMember('worker');
    for (let back = 10; back > 0; back--) {
      const startAt = floorToMinute(Date.now() - back * DAY_MS);
      const shift = await company.addShift(worker, { startAt, endAt: addMinutes(startAt, 600) });
      await company.addLoads(worker, shift, Array<object>(600).fill({ quantity: 10 }));
    }
    await page.goto('/');
    await (
      await quotaOf(page)
    )(600_000);
    await signIn(page, server, worker.email);
    await tab(page, 'Profile').click();
    await expect(text(page, /^Last synced/)).toBeVisible({ timeout: 90_000 });
    expect(await loadsStored(page)).toBeLessThan(6000);
    await tab(page, 'Today').click();
    await checkIn(page);
    await addLoad(page, '10');
    await loadsOnServer(company).toEqual([{ unit: 't', quantity: 60_010, count: 6001 }]);
  });
});
