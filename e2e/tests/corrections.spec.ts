import type { ServerProcess } from '@earthworks/api/testing';
import type { Load } from '@earthworks/shared';
import type { Browser, Page, Route } from '@playwright/test';
import { button, field, part, signIn, tab, text } from '../support/app';
import { PHONE } from '../support/browser';
import type { SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';

/** A driver with one load of 12 t and no signal, and a foreman at a desk. */
async function twoPeople(driver: Page, browser: Browser, server: ServerProcess, company: SeededCompany) {
  const worker = await company.addMember('worker');
  const [load] = await company.addLoads(worker, await company.addShift(worker), [{ quantity: 12 }]);
  await signIn(driver, server, worker.email);
  await expect(part(driver, 'load-row')).toHaveCount(1);
  await driver.context().setOffline(true);
  const foreman = await browser.newPage({ ...PHONE, baseURL: server.url });
  await signIn(foreman, server, (await company.invite('foreman')).email);
  await foreman.goto(`/load/${load!.id}`);
  const stored = async (): Promise<Load[]> => (await company.admin.api.loads()).loads;
  return { foreman, load: load!, stored };
}

async function correct(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await button(page, 'Save').click();
  await expect(field(page, 'Quantity')).toHaveCount(0);
}

test('the foreman whose quantity lost is told, finds the present version, and can put his back', async ({
  page,
  browser,
  server,
  company,
}) => {
  const { foreman, load, stored } = await twoPeople(page, browser, server, company);
  await expect(text(foreman, 'Driver 1’s load')).toBeVisible();
  await correct(foreman, { Quantity: '16.4', Note: 'By the slip' });
  await expect.poll(stored).toMatchObject([{ quantity: 16.4 }]);
  await part(page, 'load-row').click();
  await correct(page, { Quantity: '12.5' });
  await page.context().setOffline(false);
  await expect.poll(stored).toMatchObject([{ quantity: 12.5, note: 'By the slip' }]);

  await foreman.goto(`/load/${load.id}`);
  await expect(field(foreman, 'Quantity')).toHaveValue('12.5');
  await expect(part(foreman, 'version-row')).toHaveText([
    /Quantity: 16.4\st → 12.5\st.*Driver 1/,
    /Quantity: 12\st → 16.4\st\sNote: None → By the slip.*Foreman 1/,
    /Entered.*Driver 1/,
  ]);
  await foreman.goto('/');
  await button(foreman, '1 of your entries was changed').click();
  await expect(foreman.getByRole('main')).toContainText(
    /A change by Driver 1 replaced yours.*Driver 1’s load.*Yours.*16.4\st.*12.5\st/,
  );
  await button(foreman, 'Use mine').click();
  await expect.poll(stored).toMatchObject([{ quantity: 16.4, note: 'By the slip' }]);
  await expect(text(foreman, 'Nothing is waiting')).toBeVisible();
  await foreman.close();
});

test('a correction that arrives behind the driver’s typing is not undone without a word', async ({
  page,
  browser,
  server,
  company,
}) => {
  const { foreman, stored } = await twoPeople(page, browser, server, company);
  await part(page, 'load-row').click();
  await field(page, 'Quantity').fill('12.5');
  await correct(foreman, { Quantity: '16.4' });
  await expect.poll(stored).toMatchObject([{ quantity: 16.4 }]);
  await page.context().setOffline(false);
  await expect(text(page, /Last changed by Foreman 1/)).toBeVisible();
  await correct(page, {});
  await expect.poll(stored).toMatchObject([{ quantity: 12.5 }]);

  await foreman.goto('/office');
  await button(foreman, '1 of your entries was changed').click();
  await expect(foreman.getByRole('main')).toContainText(/Driver 1 replaced yours.*16.4\st.*12.5\st/);
  await foreman.close();
});

test('a load that is reopened while its answer is on the way keeps the typing', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await company.addLoads(worker, await company.addShift(worker), [{ quantity: 12 }]);
  await signIn(page, server, worker.email);
  const held = new Promise<Route>(
    (resolve) => void page.context().route('**/api/sync', resolve, { times: 1 }),
  );
  await part(page, 'load-row').click();
  await correct(page, { Quantity: '13' });
  await part(page, 'load-row').click();
  await field(page, 'Note').fill('Wet');
  await (await held).continue();
  await expect(part(page, 'version-row')).toHaveCount(2);
  await expect(field(page, 'Note')).toHaveValue('Wet');
  await correct(page, {});
  await expect
    .poll(async () => (await worker.api.loads()).loads)
    .toMatchObject([{ quantity: 13, note: 'Wet' }]);
});

test('a deletion is called a deletion, and the driver adds the load again', async ({
  page,
  browser,
  server,
  company,
}) => {
  const { foreman, stored } = await twoPeople(page, browser, server, company);
  await button(foreman, 'Delete').click();
  await button(foreman, 'Delete load').click();
  await expect.poll(stored).toEqual([]);
  await foreman.close();
  await part(page, 'load-row').click();
  await correct(page, { Quantity: '13' });
  await page.context().setOffline(false);

  await button(page, '1 of your entries was changed').click();
  await expect(page.getByRole('main')).toContainText(/Foreman 1 deleted this.*13\st/);
  await button(page, 'Add again').click();
  await expect.poll(stored).toMatchObject([{ quantity: 13 }]);
});

test('the status tells a failing server and an outdated app from no signal', async ({
  page,
  server,
  company,
}) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await tab(page, 'Profile').click();
  const replies = {
    'the server is failing': { status: 502, body: 'Bad Gateway' },
    'update the app': {
      json: { changes: [{ entity: 'invoice', record: {} }], cursor: '', hasMore: false, restarted: false },
    },
  };
  for (const [status, reply] of Object.entries(replies)) {
    await page.context().route('**/api/changes*', (route) => route.fulfill(reply));
    await button(page, 'Sync now').click();
    await expect(text(page, status).first()).toBeVisible();
  }
});
