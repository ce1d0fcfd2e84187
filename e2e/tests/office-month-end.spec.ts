import type { Page } from '@playwright/test';
import { addDays, dayOf, monthRangeOf } from '@earthworks/shared';
import { button, choice, field, heading, part, signIn, text } from '../support/app';
import { seriousFaults } from '../support/axe';
import { companyTime, ZONE, type SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';
import { downloadCsv, expectRows, filterBy, openOffice } from '../support/office';

const DESK = { viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false };
const lastMonth = monthRangeOf(addDays(monthRangeOf(dayOf(Date.now(), ZONE)).from, -1));
const workday = (index: number, end: string) => ({
  startAt: companyTime(addDays(lastMonth.from, index), '07:00'),
  endAt: companyTime(addDays(lastMonth.from, index), end),
});

/** Last month a tipper and an excavator worked at Acme's yard, and the tipper at Bolt's. */
async function seedMonth(company: SeededCompany) {
  const [driver, operator] = [await company.addMember('worker'), await company.addMember('worker')];
  const acme = await company.addSite({ name: 'Yard', customerName: 'Acme' });
  const bolt = await company.addSite({ name: 'Yard', customerName: 'Bolt' });
  const excavator = await company.addVehicle({ registration: 'EXC-7', type: 'excavator' });
  await company.addShift(operator, { ...workday(1, '15:07'), siteId: acme.id, vehicleId: excavator.id });
  await company.addLoads(
    driver,
    await company.addShift(driver, { ...workday(1, '15:00'), siteId: acme.id }),
    Array.from({ length: 150 }, (_, index) => ({ quantity: 10, ticket: `T-${1000 + index}` })),
  );
  await company.addLoads(
    driver,
    await company.addShift(driver, { ...workday(9, '11:00'), siteId: bolt.id }),
    [{ direction: 'out', otherSiteId: company.site.id, note: 'Märkä maa' }],
  );
}

async function openLastMonth(page: Page, title: string) {
  await openOffice(page, title);
  await filterBy(page, 'Dates', 'Last month');
}

/** The rows that are wholly on screen and not covered, from the top. */
const rowsInView = (page: Page) =>
  part(page, 'load-row').evaluateAll((rows) =>
    rows
      .map((row) => ({ row, box: row.getBoundingClientRect() }))
      .filter(({ row, box }) =>
        [box.top + 2, box.bottom - 2].every((y) => row.contains(document.elementFromPoint(box.left + 20, y))),
      )
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ row }) => /T-\d{4}/.exec(row.textContent)?.[0] ?? ''),
  );

test.beforeEach(async ({ page, server, company }) => {
  await seedMonth(company);
  await signIn(page, server, company.admin.email);
});

for (const [device, options] of Object.entries({ phone: {}, desk: DESK })) {
  test.describe(`on a ${device}`, () => {
    test.use(options);

    test('going back from a load returns to the same rows', async ({ page }) => {
      await openLastMonth(page, 'Loads');
      await expect(async () => {
        await page.mouse.move(page.viewportSize()!.width / 2, 600);
        await page.mouse.wheel(0, 400);
        await expect(text(page, /T-1040/)).toBeInViewport({ ratio: 1, timeout: 400 });
      }).toPass({ intervals: [0] });
      await text(page, /T-1040/).hover();
      const before = await rowsInView(page);
      await text(page, /T-1040/).click();
      await expect(field(page, 'Quantity')).toBeVisible();
      await button(page, 'Back').click();
      await expect.poll(() => rowsInView(page)).toEqual(before);
    });
  });
}

test.describe('at a desk', () => {
  test.use(DESK);

  test('one customer’s month takes seven clicks, and each line opens what is behind it', async ({ page }) => {
    await openLastMonth(page, 'Billing summary');
    await choice(page, 'Contract per site').click();
    await filterBy(page, 'Customer', 'Acme');
    const lines = [
      /^Yard \(Acme\) 150 1,500 t 16.00 h 16:07$/,
      /^ABC-123 8.00 h 8:00$/,
      /^EXC-7 8.00 h 8:07$/,
      /^Crushed rock 0–32 · in 150 1,500 t$/,
    ];
    await expectRows(page, 'billing-row', lines);
    await expect(part(page, 'exact-time')).toHaveText('16:07');
    const { name, content } = await downloadCsv(page);
    expect(name).toBe(`contract-per-site_acme_${lastMonth.from}_${lastMonth.to}.csv`);
    expect(content.trim().split('\r\n').slice(1)).toEqual([
      expect.stringContaining(',Yard,Acme,8,480,,,,,,ABC-123,'),
      expect.stringContaining(',Yard,Acme,8,487,,,,,,EXC-7,'),
      expect.stringContaining(',Yard,Acme,,,Crushed rock 0–32,in,150,1500,t,,'),
    ]);
    expect(await seriousFaults(page)).toEqual([]);

    await page.reload();
    await expectRows(page, 'billing-row', lines);
    await part(page, 'billing-row').filter({ hasText: 'EXC-7' }).click();
    await expectRows(page, 'shift-row', [/Driver 2 Yard 07:00 15:07 8.00 h 8:07 EXC-7 Acme$/]);
    await button(page, 'Back').click();
    await part(page, 'billing-row').filter({ hasText: 'Crushed rock' }).click();
    await expect(heading(page, 'Loads')).toBeVisible();
    await expect(part(page, 'unit-total')).toHaveText(['1,500 t']);
    await expect.poll(async () => (await rowsInView(page)).length).toBeGreaterThanOrEqual(18);
  });

  test('everyone’s timesheet takes four clicks, and “Open” covers every date', async ({ page, company }) => {
    await openLastMonth(page, 'Shifts');
    await expect(part(page, 'billable-hours')).toHaveText('20.00 h');
    const { content } = await downloadCsv(page);
    expect(content.trim().split('\r\n')).toHaveLength(4);
    expect(content).toContain('Driver 2,Yard,Acme,EXC-7,07:00,15:07,0,487,8,');

    await company.addShift(await company.addMember('worker'), {
      startAt: companyTime('2025-03-17', '07:00'),
    });
    await filterBy(page, 'Mark', 'Open');
    await expectRows(page, 'shift-row', [/2025 Driver 3 North Road Culvert .* Open$/]);
  });

  test('an export brings the screen up to date with its file', async ({ page, company }) => {
    await openLastMonth(page, 'Billing summary');
    await expect(part(page, 'billable-hours')).toHaveText('20.00 h');
    await company.addShift(company.admin, workday(2, '12:00'));
    expect((await downloadCsv(page)).content).toContain(',Admin 1,5,300,');
    await expect(part(page, 'billable-hours')).toHaveText('25.00 h');
  });

  test('a customer is offered once, with the sites of every spelling', async ({ page, company }) => {
    const { id: siteId } = await company.addSite({ name: 'Pit', customerName: 'acme.' });
    await company.addShift(company.admin, { ...workday(2, '12:00'), siteId });
    await openLastMonth(page, 'Billing summary');
    await button(page, 'Site').click();
    await choice(page, /^Pit/).waitFor();
    await page.keyboard.press('Escape');
    await filterBy(page, 'Customer', 'Acme');
    await expect(part(page, 'billable-hours')).toHaveText('21.00 h');
  });

  test('an export straight after typing holds only what was searched for', async ({ page }) => {
    await openLastMonth(page, 'Loads');
    await expect(button(page, 'Export CSV')).toBeEnabled();
    await field(page, 'Ticket or note').fill('T-1042');
    expect((await downloadCsv(page)).content.trim().split('\r\n')).toHaveLength(2);
  });

  test('a search is kept as it was typed, through a reload too', async ({ page }) => {
    const typed = '50%25 & a+b';
    await openLastMonth(page, 'Loads');
    const asked = () =>
      page.waitForRequest(
        (each) => new URL(each.url()).searchParams.get('text') === typed && each.url().includes('/api/'),
      );
    await Promise.all([asked(), field(page, 'Ticket or note').fill(typed)]);
    await Promise.all([asked(), page.reload()]);
    await expect(field(page, 'Ticket or note')).toHaveValue(typed);
  });

  test('the narrowest tables show their figures without scrolling', async ({ page }) => {
    await page.setViewportSize({ width: 840, height: 700 });
    for (const [path, columns] of [
      ['loads?', ['Quantity']],
      ['shifts?', ['Hours']],
      ['billing?mode=contract&period=week&', ['Quantity', 'Hours']],
    ] as const) {
      await page.goto(`/office/${path}dates=lastMonth`);
      for (const name of columns)
        await expect(page.getByRole('columnheader', { name })).toBeInViewport({ ratio: 0.99 });
    }
  });

  test('a week that the range cuts short shows its dates', async ({ page, company }) => {
    await company.addShift(company.admin, {
      startAt: companyTime('2021-01-02', '07:00'),
      endAt: companyTime('2021-01-02', '09:00'),
    });
    await page.goto('/office/billing?from=2021-01-01&to=2021-01-31&period=week');
    await expectRows(page, 'billing-row', [/^Week 53 · Fri,? 1 Jan 2021 – Sun,? 3 Jan 2021 Admin 1/]);
  });

  test('loads are found by the other end, a ticket or a note, and a grouping exports its totals', async ({
    page,
  }) => {
    await openLastMonth(page, 'Loads');
    await filterBy(page, 'Other end', 'North Road Culvert');
    await expectRows(page, 'load-row', [/Yard Driver 1 .* out North Road Culvert ABC-123 Bolt Märkä maa$/]);
    await expect(text(page, 'Other end: North Road Culvert')).toBeVisible();
    await filterBy(page, 'Other end', 'All');
    await field(page, 'Ticket or note').fill('t1042');
    await expectRows(page, 'load-row', [/T-1042$/]);
    await field(page, 'Ticket or note').clear();

    await filterBy(page, 'Group by', 'By site');
    await expectRows(page, 'group-row', [/^Yard \(Acme\) 150 1,500 t$/, /^Yard \(Bolt\) 1 18.5 t$/]);
    expect((await downloadCsv(page)).content).toBe(
      '\uFEFFSite,Loads,Quantity,Unit\r\nYard (Acme),150,1500,t\r\nYard (Bolt),1,18.5,t\r\n',
    );
  });

  test('a site that another foreman has just added has its name', async ({ page, company }) => {
    await openOffice(page, 'Loads');
    await expect(text(page, 'No loads match')).toBeVisible();
    const quarry = await company.addSite({ name: 'New quarry' });
    await company.addLoads(
      company.admin,
      await company.addShift(company.admin, { ...workday(20, '09:00'), siteId: quarry.id }),
      [{}],
    );
    await filterBy(page, 'Dates', 'Last month');
    await expect(part(page, 'load-row').first()).toBeVisible();
    expect(await part(page, 'load-row').first().innerText()).toContain('New quarry');
  });
});
