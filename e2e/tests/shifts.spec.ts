import { addMinutes } from '@earthworks/shared';
import { addLoad, button, checkIn, choice, field, heading, part, signIn, tab, text } from '../support/app';
import { readyForOffline } from '../support/browser';
import { at, returnToAppAt } from '../support/days';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ page }) => page.clock.setFixedTime(at('07:00')));

test('Switch closes one shift and opens the next in the same minute', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  await signIn(page, server, worker.email);
  await checkIn(page);
  const quarry = await company.addSite({ name: 'Quarry' });
  await returnToAppAt(page, at('11:30'));
  await expect(part(page, 'running-time')).toHaveText('4:30');

  await button(page, 'Switch').click();
  await choice(page, 'Quarry').click();
  await choice(page, '30').click();
  await button(page, 'Switch to Quarry').click();
  await expect(part(page, 'open-shift')).toContainText('Quarry');
  await expect
    .poll(async () => (await worker.api.shifts()).shifts)
    .toMatchObject([
      { siteId: quarry.id, vehicleId: company.vehicle.id, startAt: at('11:30'), state: 'open' },
      { siteId: company.site.id, endAt: at('11:30'), hours: 4 },
    ]);
});

test('Switch in the minute of checking in corrects the shift and offers to move its loads', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await signIn(page, server, worker.email);
  await checkIn(page);
  const quarry = await company.addSite({ name: 'Quarry' });
  await addLoad(page, '18.5');

  await button(page, 'Switch').click();
  await choice(page, 'Quarry').click();
  await button(page, 'Switch to Quarry').click();
  await button(page, 'Move the loads').click();
  await expect
    .poll(async () => (await worker.api.shifts()).shifts)
    .toMatchObject([{ siteId: quarry.id, state: 'open' }]);
  await expect.poll(async () => (await worker.api.loads()).loads).toMatchObject([{ siteId: quarry.id }]);
});

test('checking out at once offers one minute, and only an empty, short shift can be a mistake', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await signIn(page, server, worker.email);
  await checkIn(page);
  await button(page, 'Check out').click();
  await expect(field(page, 'End')).toHaveValue('07:01');

  await field(page, 'End').fill('06:00');
  await expect(text(page, 'A shift lasts at most 16 hours, break included.')).toBeVisible();
  await field(page, 'Start').fill('18:00');
  await expect(text(page, 'Next day')).toBeVisible();
  await expect(part(page, 'shift-hours')).toHaveText('12.00 h');

  await button(page, 'Checked in by mistake').click();
  await button(page, 'Discard shift').click();
  await checkIn(page);
  await addLoad(page, '18.5');
  await button(page, 'Check out').click();
  await expect(part(page, 'material-total')).toContainText('18.5 t');
  await expect(button(page, 'Checked in by mistake')).toHaveCount(0);
  await button(page, 'Confirm check-out').click();

  await part(page, 'shift-row').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('Its loads are kept.');
  await button(page, 'Delete shift').click();
  await expect.poll(async () => (await worker.api.loads()).loads).toHaveLength(1);
  await expect.poll(async () => (await worker.api.shifts()).shifts).toEqual([]);
});

test('a shift left open for weeks must be closed first, offline too, at its last load', async ({
  page,
  context,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await signIn(page, server, worker.email);
  await readyForOffline(page);
  await checkIn(page);
  await page.clock.setFixedTime(at('15:10'));
  await addLoad(page, '18.5');

  await context.setOffline(true);
  await page.clock.setFixedTime(at('06:30', 40));
  await page.goto('/load/new');
  await expect(heading(page, 'Forgot to check out?')).toBeVisible();
  await expect(tab(page, 'Today')).toHaveCount(0);
  await expect(button(page, /^Still working/)).toHaveCount(0);
  await expect(field(page, 'End')).toHaveValue('15:10');
  await button(page, /^Finished at 15:10 · 8.25/).click();
  await expect(button(page, 'Check in')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await worker.api.shifts()).shifts)
    .toMatchObject([{ endAt: at('15:10'), hours: 8.25 }]);
});

test('night work carries on past midnight with one tap', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  await page.clock.setFixedTime(at('22:00'));
  await signIn(page, server, worker.email);
  await checkIn(page);
  await addLoad(page, '18.5');

  await returnToAppAt(page, at('00:20', 1));
  await button(page, /^Still working · 2.25/).click();
  await part(page, 'load-tile').click();
  await expect(part(page, 'load-row')).toHaveText([/00:20/, /22:00/]);
  await expect
    .poll(async () => (await worker.api.shifts()).shifts)
    .toMatchObject([
      { startAt: at('00:20', 1), state: 'open', siteId: company.site.id, vehicleId: company.vehicle.id },
      { endAt: at('00:20', 1), hours: 2.25 },
    ]);
});

test('a foreman corrects a worker’s shift on the same form, loads and all', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  const quarry = await company.addSite({ name: 'Quarry' });
  const shift = await company.addShift(worker, { startAt: at('06:00') });
  await company.addLoads(worker, shift, [{}, {}]);
  await signIn(page, server, (await company.invite('foreman')).email);

  await page.goto(`/shift/${shift.id}`);
  await field(page, 'End').fill('14:00');
  await button(page, 'Site: North Road Culvert').click();
  await choice(page, 'Quarry').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Bring 2 loads along?');
  await button(page, 'Move the loads').click();

  await expect
    .poll(async () => (await worker.api.shifts()).shifts)
    .toMatchObject([{ siteId: quarry.id, endAt: addMinutes(shift.startAt, 480), userId: worker.id }]);
  await expect.poll(async () => (await worker.api.loads({ siteId: quarry.id })).loads.length).toBe(2);
  await expect(part(page, 'load-row')).toHaveCount(0);
});
