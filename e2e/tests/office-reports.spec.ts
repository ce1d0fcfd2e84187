import type { Page } from '@playwright/test';
import { button, choice, field, heading, part, signIn, text } from '../support/app';
import { companyTime, type SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';
import { chooseDates, downloadCsv, expectRows, filterBy, openOffice } from '../support/office';

// `page.route` does not see the requests of a page that a service worker controls.
test.use({ serviceWorkers: 'block' });

const span = (day: string, start: string, end: string) => ({
  startAt: companyTime(day, start),
  endAt: companyTime(day, end),
});

/** Driver 1 hauls rock and clay on Monday of week 12, and Driver 2 rock to another site a week later. */
async function seedTwoWeeks(company: SeededCompany) {
  const [first, second] = [await company.addMember('worker'), await company.addMember('worker')];
  const quarry = await company.addSite({
    name: 'Äänekoski quarry',
    customerName: 'Customer 1',
    status: 'archived',
  });
  const clay = await company.addMaterial({ name: 'Clay', defaultUnit: 'm3' });
  const truck = await company.addVehicle({ registration: 'XYZ-789' });
  await company.addLoads(first, await company.addShift(first, span('2026-03-16', '07:00', '15:07')), [
    { quantity: 18.5 },
    { quantity: 12, unit: 'm3', materialId: clay.id, direction: 'out' },
  ]);
  const later = await company.addShift(second, {
    ...span('2026-03-23', '07:00', '11:00'),
    siteId: quarry.id,
    vehicleId: truck.id,
  });
  await company.addLoads(second, later, [{ quantity: 20 }]);
  await company.admin.api.send('PATCH', `/team/${second.id}`, { active: false });
}

async function openMarch(page: Page, title: string) {
  await openOffice(page, title);
  await chooseDates(page, '2026-03-01', '2026-03-31');
}

test.describe('with two weeks of work', () => {
  test.beforeEach(async ({ page, server, company }) => {
    await seedTwoWeeks(company);
    await signIn(page, server, company.admin.email);
  });

  test('loads group five ways, and a group opens its loads', async ({ page }) => {
    await openMarch(page, 'Loads');
    const groups = {
      Site: ['North Road Culvert 18.5 t 12 m³ 2 loads', 'Äänekoski quarry 20 t 1 load'],
      Person: ['Driver 1 18.5 t 12 m³ 2 loads', 'Driver 2 20 t 1 load'],
      Vehicle: ['ABC-123 18.5 t 12 m³ 2 loads', 'XYZ-789 20 t 1 load'],
      Material: ['Clay 12 m³ 1 load', 'Crushed rock 0–32 38.5 t 2 loads'],
      Day: ['16 Mar.* 18.5 t 12 m³ 2 loads', '23 Mar.* 20 t 1 load'],
    };
    for (const [grouping, rows] of Object.entries(groups)) {
      await filterBy(page, 'Group by', grouping);
      for (const row of rows) {
        await expect(
          part(page, 'group-row').and(button(page, new RegExp(row.replaceAll(' ', '\\s')))),
        ).toBeVisible();
      }
      await expect(part(page, 'group-row')).toHaveCount(2);
    }
    await part(page, 'group-row').filter({ hasText: '23 Mar' }).click();
    await expectRows(page, 'load-row', [/ 20 t .*Driver 2/]);
    await button(page, 'Back').click();
    await expect(part(page, 'group-row')).toHaveCount(2);
    await filterBy(page, 'Group by', 'Person');
    await part(page, 'group-row').filter({ hasText: 'Driver 1' }).click();
    await expect(part(page, 'unit-total')).toHaveText(['18.5 t', '12 m³']);
  });

  test('archived sites and deactivated people stay in the filters, and no match shows a zero', async ({
    page,
  }) => {
    await openMarch(page, 'Loads');
    await filterBy(page, 'Site', 'Äänekoski quarry Archived');
    await filterBy(page, 'Person', 'Driver 2 Deactivated');
    await filterBy(page, 'Vehicle', 'XYZ-789');
    await expect(part(page, 'unit-total')).toHaveText(['20 t']);
    await filterBy(page, 'Material', 'Clay');
    await expect(part(page, 'unit-total')).toHaveText(['0 t']);
    await expect(text(page, 'No loads match')).toBeVisible();
    await filterBy(page, 'Material', 'All');
    await expect(part(page, 'unit-total')).toHaveText(['20 t']);
  });

  test('a reversed range says so and shows no figures', async ({ page }) => {
    for (const title of ['Loads', 'Billing summary']) {
      await openMarch(page, title);
      await expect(button(page, 'Export CSV')).toBeEnabled();
      await field(page, 'To').fill('2026-02-01');
      await expect(page.getByRole('alert')).toContainText('must not be before the first');
      await expect(part(page, 'unit-total').or(part(page, 'billable-hours'))).toHaveCount(0);
      await expect(button(page, 'Export CSV')).toBeDisabled();
      await button(page, 'Back').click();
    }
  });

  test('a corrected load changes the list and its totals', async ({ page }) => {
    await openMarch(page, 'Loads');
    await part(page, 'load-row').filter({ hasText: '18.5' }).click();
    await field(page, 'Quantity').fill('19');
    await button(page, 'Save').click();
    await expect(part(page, 'unit-total')).toHaveText(['39 t', '12 m³']);
    await expectRows(page, 'load-row', [/ 20 t/, / 12 m³/, / 19 t/]);
  });

  test('a correction that has not been sent is not passed off as counted', async ({ page }) => {
    await openMarch(page, 'Loads');
    await page.route('**/api/sync', (route) => route.abort());
    await part(page, 'load-row').filter({ hasText: '18.5' }).click();
    await field(page, 'Quantity').fill('19');
    await button(page, 'Save').click();
    await expect(text(page, /1 change on this device has not reached the server/)).toBeVisible();
  });

  test('a report left open is fetched again when the app returns to the foreground', async ({
    page,
    company,
  }) => {
    await openMarch(page, 'Billing summary');
    await expect(part(page, 'billable-hours')).toHaveText('12.00 h');
    await company.addShift(company.admin, span('2026-03-17', '07:00', '09:00'));
    for (const value of ['hidden', 'visible']) {
      await page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        // It does not bubble, so only the listener that a phone has too can hear it.
        document.dispatchEvent(new Event('visibilitychange'));
      }, value);
    }
    await expect(part(page, 'billable-hours')).toHaveText('14.00 h');
  });

  test('the loads CSV holds what the filters match', async ({ page }) => {
    await openMarch(page, 'Loads');
    await filterBy(page, 'Material', 'Crushed rock');
    const { name, content } = await downloadCsv(page);
    expect(name).toBe('loads_2026-03-01_2026-03-31.csv');
    expect(content).toMatch(/^\uFEFF[^\uFEFF]/);
    expect(content.trim().split('\n')).toHaveLength(3);
    expect(content).toContain(',18.5,');
    expect(content).toContain('Äänekoski quarry');
  });

  test('the contract summary splits each site by material, on screen and in its CSV', async ({ page }) => {
    await openMarch(page, 'Billing summary');
    await choice(page, 'Contract per site').click();
    await filterBy(page, 'Period', 'By day');
    await expect(part(page, 'billable-hours')).toHaveText('12.00 h');
    await expect(part(page, 'unit-total')).toHaveText(['38.5 t', '12 m³']);
    await expectRows(page, 'billing-row', [
      /^North Road Culvert 8.00 h 8:07 ABC-123 8:07 8.00 h Clay · out 1 load 12 m³ Crushed rock 0–32 · in 1 load 18.5 t In all 2 loads 18.5 t 12 m³$/,
      /^Äänekoski quarry 4.00 h Customer 1 · 4:00 XYZ-789 4:00 4.00 h Crushed rock 0–32 · in 1 load 20 t$/,
    ]);
    const { name, content } = await downloadCsv(page);
    expect(name).toBe('contract-per-site_2026-03-01_2026-03-31.csv');
    expect(content).toMatch(/2026-03-16,.*Clay.*,12,/);
  });

  test('in Finnish the CSV has semicolons and decimal commas', async ({ page }) => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await choice(page, 'Suomi').click();
    await page.goto('/office/loads');
    await filterBy(page, 'Aikaväli', 'Muu aikaväli');
    await field(page, 'Alkaen').fill('2026-03-01');
    await expect(part(page, 'unit-total')).toHaveText(['38,5 t', '12 m³']);
    expect((await downloadCsv(page, 'Vie CSV')).content).toContain(';"18,5";');
  });

  test('an export shows that it is working, and says that it failed until the dates change', async ({
    page,
  }) => {
    await openMarch(page, 'Loads');
    await page.route(/format=csv/, async (route) => {
      await expect(button(page, 'Preparing the CSV file…')).toBeDisabled();
      await route.abort();
    });
    await button(page, 'Export CSV').click();
    await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
    await field(page, 'To').fill('2026-03-30');
    await expect(page.getByRole('alert')).toBeHidden();
  });

  for (const [title, row] of [
    ['Loads', 'load-row'],
    ['Shifts', 'shift-row'],
    ['Billing summary', 'billing-row'],
  ] as const) {
    test(`${title} shows no old result without a network, and offers a retry`, async ({ page }) => {
      await openMarch(page, title);
      await expect(part(page, row).first()).toBeVisible();
      await page.route('**/api/**', (route) => route.abort());
      await field(page, 'To').fill('2026-03-30');
      await expect(text(page, 'No connection')).toBeVisible();
      await expect(part(page, row).or(part(page, 'unit-total'))).toHaveCount(0);
      await page.unrouteAll();
      await button(page, 'Try again').click();
      await expect(part(page, row).first()).toBeVisible();
    });
  }
});

test('totals cover every match while the list pages, and a failed page can be retried', async ({
  page,
  server,
  company,
}) => {
  const shift = await company.addShift(company.admin, span('2026-03-16', '07:00', '15:00'));
  await company.addLoads(
    company.admin,
    shift,
    Array.from({ length: 230 }, (_, index) => ({ quantity: 0.1, note: `Ticket ${index + 1}.` })),
  );
  await signIn(page, server, company.admin.email);
  await page.route(/\/api\/loads\?.*cursor=/, (route) => route.abort());
  await openMarch(page, 'Loads');
  await expect(part(page, 'unit-total')).toHaveText(['23 t']);

  const scrollTo = (content: string) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 20_000);
      await expect(text(page, content)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [100] });
  await scrollTo('No connection');
  await expect(text(page, 'Ticket 131.')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await scrollTo('Ticket 1.');
});

test('billing counts open and overlapping shifts, and leads to the list that marks them', async ({
  page,
  server,
  company,
}) => {
  await company.configure({ trackingPolicy: 'required' });
  const driver = await company.addMember('worker');
  await company.addShift(driver, { ...span('2026-03-16', '07:00', '12:00'), tracking: true });
  await company.addShift(driver, span('2026-03-16', '11:00', '15:00'));
  await company.addShift(driver, { startAt: companyTime('2026-03-17', '07:00'), tracking: true });
  await signIn(page, server, company.admin.email);
  await openMarch(page, 'Billing summary');
  await expect(part(page, 'billable-hours')).toHaveText('8.00 h');
  await expect(text(page, '2 shifts overlap another of the same person.')).toBeVisible();

  await button(page, '2 shifts overlap another of the same person.').click();
  await expectRows(page, 'shift-row', [
    /3.00 h Driver 1.* Overlapping No tracking$/,
    /5.00 h Driver 1.* Overlapping No tracking$/,
  ]);
  await button(page, 'Back').click();
  await button(page, '1 shift is still open and adds no hours.').click();
  await expectRows(page, 'shift-row', [/Driver 1.* Open$/]);

  await part(page, 'shift-row').filter({ hasText: 'Open' }).click();
  await button(page, /^Route/).click();
  await expect(heading(page, 'Shift route')).toBeVisible();
  await expect(text(page, 'No location recorded')).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'End').fill('15:00');
  await button(page, 'Save').click();
  await expect(text(page, 'No shifts match')).toBeVisible();
  await button(page, 'Back').click();
  await expect(part(page, 'billable-hours')).toHaveText('16.00 h');
});
