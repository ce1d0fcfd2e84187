// A second device that checked in too, and a device whose clock is wrong.
import { floorToMinute, HOUR_MS, MINUTE_MS, toInstant } from '@earthworks/shared';
import type { Page } from '@playwright/test';
import { addLoad, button, checkIn, choice, field, part, signIn, tab, text } from '../support/app';
import type { Member } from '../support/company';
import { at, returnToAppAt, storedHours } from '../support/days';
import { expect, test } from '../support/fixtures';
import { sheet } from '../support/office';

const JOIN = 'Same work: join them';

const shiftsOf = async (worker: Member) => (await worker.api.shifts()).shifts;

async function checkOutAt(page: Page, time: string): Promise<void> {
  await returnToAppAt(page, at(time));
  await button(page, 'Check out').click();
  await button(page, 'Confirm check-out').click();
}

test.describe('this device checked in offline at 07:05, and another at 07:00', () => {
  let worker: Member;

  test.beforeEach(async ({ page, context, server, company }) => {
    worker = await company.addMember('worker');
    await page.clock.setFixedTime(at('07:05'));
    await signIn(page, server, worker.email);
    await context.setOffline(true);
    await checkIn(page);
    await addLoad(page, '18.5');
    await company.addShift(worker, { startAt: at('07:00') });
    await context.setOffline(false);
    await expect(part(page, 'sync-banner')).toContainText('1 refused');
  });

  test('Fix joins them into one shift with every load', async ({ page }) => {
    await part(page, 'sync-banner').click();
    await button(page, 'Fix').click();
    await button(page, JOIN).click();
    await button(page, 'Back').click();
    await checkOutAt(page, '11:30');
    await expect.poll(() => shiftsOf(worker)).toMatchObject([{ startAt: at('07:00'), hours: 4.5 }]);
    const [shift] = await shiftsOf(worker);
    await expect.poll(async () => (await worker.api.loads()).loads).toMatchObject([{ shiftId: shift?.id }]);
  });

  test('ending the earlier one is the other way out', async ({ page }) => {
    await part(page, 'overlap-notice').click();
    await button(page, 'End the earlier one: 07:00–07:05').click();
    await expect.poll(() => shiftsOf(worker)).toMatchObject([{ state: 'open' }, { endAt: at('07:05') }]);
    await checkOutAt(page, '11:30');
    await expect.poll(() => storedHours(worker)).toBe(4.5);
  });

  async function checkOutElsewhere(page: Page): Promise<void> {
    const [open] = await shiftsOf(worker);
    await worker.api.write('shift', [
      { ...open!, state: 'closed', endAt: at('11:30'), updatedAt: toInstant(Date.now()) },
    ]);
    await returnToAppAt(page, at('11:40'));
    await expect(part(page, 'overlap-notice')).toContainText('07:00–11:30');
  }

  test('after a check-out on the other device, the refused shift can be ended there too', async ({
    page,
  }) => {
    await checkOutElsewhere(page);
    await part(page, 'overlap-notice').click();
    await button(page, 'End the open one: 07:05–11:30').click();
    await button(page, 'Shorten and save').click();
    await expect.poll(() => shiftsOf(worker)).toMatchObject([{ endAt: at('11:30') }, { endAt: at('07:05') }]);
    expect(await storedHours(worker)).toBe(4.5);
  });

  test('a check-out on the other device does not let the refused shift open', async ({ page }) => {
    await checkOutElsewhere(page);
    await part(page, 'overlap-notice').click();
    await expect(sheet(page)).toContainText(/Joined: 07:00–11:30 · 4.50/);
    expect(await shiftsOf(worker)).toHaveLength(1);
    await button(page, JOIN).click();
    await expect(part(page, 'day-hours')).toHaveText('4.50 h');
    await expect.poll(async () => (await worker.api.loads()).loads).toHaveLength(1);
    expect(await storedHours(worker)).toBe(4.5);
  });
});

test('overlaps that arrive count once, are marked for the worker, and can be joined', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await company.addShift(worker, { startAt: at('07:00'), endAt: at('11:30') });
  await company.addShift(worker, { startAt: at('07:05'), endAt: at('11:30') });
  await page.clock.setFixedTime(at('12:00'));
  await signIn(page, server, worker.email);
  await expect(part(page, 'day-hours')).toHaveText('4.50 h');
  await expect(part(page, 'shift-row')).toHaveText([/0\.00\sh.*Overlapping/, /4\.50\sh.*Overlapping/]);
  await tab(page, 'History').click();
  await part(page, 'history-day').filter({ hasText: 'Overlapping' }).click();
  await part(page, 'shift-row').filter({ hasText: '07:05' }).click();
  await part(page, 'overlap-notice').click();
  await button(page, JOIN).click();
  await expect(part(page, 'history-day')).not.toContainText('Overlapping');
  await expect.poll(() => shiftsOf(worker)).toMatchObject([{ hours: 4.5, overlapping: false }]);
});

test('a clock that is 2 h slow is pointed out, and the right time is one tap away', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  const began = Date.now();
  await page.clock.install({ time: began - 2 * HOUR_MS });
  await signIn(page, server, worker.email);
  await expect(part(page, 'clock-notice')).toContainText('2:00 h slow');
  await button(page, 'Check in').click();
  await button(page, /^Use the right time/).click();
  await button(page, /^Check in at/).click();
  await expect.poll(() => shiftsOf(worker)).toHaveLength(1);
  const [shift] = await shiftsOf(worker);
  expect(shift!.startAt >= floorToMinute(began - 2 * MINUTE_MS)).toBe(true);

  await button(page, 'Check out').click();
  await expect(button(page, /^Use the right time/)).toBeVisible();
  await returnToAppAt(page, toInstant(Date.now()));
  await expect(part(page, 'clock-notice')).toHaveCount(0);
});

test('with a clock 2 h slow, Switch and Check out keep the 90 minutes already worked', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  const quarry = await company.addSite({ name: 'Quarry' });
  await company.addShift(worker, { startAt: floorToMinute(Date.now() - 90 * MINUTE_MS) });
  await page.clock.install({ time: Date.now() - 2 * HOUR_MS });
  await signIn(page, server, worker.email);
  await page.goto('/check-out');
  await button(page, /^Use the right time/).click();
  await expect(part(page, 'shift-hours')).toHaveText('1.50 h');
  await expect(button(page, 'Checked in by mistake')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Leave').click();

  await button(page, 'Switch').click();
  await choice(page, 'Quarry').click();
  await button(page, /^Use the right time/).click();
  await button(page, 'Switch to Quarry').click();
  await expect
    .poll(() => shiftsOf(worker))
    .toMatchObject([{ siteId: quarry.id }, { siteId: company.site.id, hours: 1.5 }]);
});

for (const [form, now] of [
  ['Check out', at('18:00')],
  ['Forgot to check out?', at('06:45', 1)],
] as const) {
  test(`“${form}” says that the typed end was not saved when the shift is closed elsewhere`, async ({
    page,
    server,
    company,
  }) => {
    const worker = await company.addMember('worker');
    const open = await company.addShift(worker, { startAt: at('07:00') });
    await page.clock.setFixedTime(at('18:00'));
    await signIn(page, server, worker.email);
    await button(page, 'Check out').waitFor();
    if (form === 'Check out') await button(page, form).click();
    await returnToAppAt(page, now);
    await field(page, 'End').fill('17:00');
    await worker.api.write('shift', [
      { ...open, state: 'closed', endAt: at('15:00'), updatedAt: toInstant(Date.now()) },
    ]);
    await returnToAppAt(page, now);
    await expect(text(page, /what you entered was not saved/)).toBeVisible();
    await button(page, 'See the shift').click();
    await expect(field(page, 'End')).toHaveValue('15:00');
  });
}

test('with no signal, a clock earlier than the last sync is pointed out', async ({
  page,
  context,
  server,
  company,
}) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await tab(page, 'Profile').click();
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await context.setOffline(true);
  await tab(page, 'Today').click();
  await returnToAppAt(page, toInstant(Date.now() - HOUR_MS));
  await expect(part(page, 'clock-notice')).toContainText('earlier than its last sync');
});
