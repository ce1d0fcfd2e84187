// Days that are more than one plain shift: switches, corrections and missed days.
import { addDays } from '@earthworks/shared';
import { button, choice, field, part, signIn, tab, text } from '../support/app';
import { at, DAY, returnToAppAt, storedHours } from '../support/days';
import { expect, test } from '../support/fixtures';
import { openOffice, sheet } from '../support/office';

test.beforeEach(({ page }) => page.clock.setFixedTime(at('06:00')));

test('seven switches are rounded once, and take a break longer than the last shift', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await company.addShift(worker, { startAt: at('06:00') });
  await company.addSite({ name: 'Quarry' });
  await signIn(page, server, worker.email);
  for (const [index, time] of ['06:37', '07:14', '07:51', '08:28', '09:05', '09:42', '10:20'].entries()) {
    const site = index % 2 ? 'North Road Culvert' : 'Quarry';
    await returnToAppAt(page, at(time));
    await button(page, 'Switch').click();
    await choice(page, site).click();
    await button(page, `Switch to ${site}`).click();
    await expect(part(page, 'open-shift')).toContainText(site);
  }
  await returnToAppAt(page, at('10:57'));
  await expect(part(page, 'started')).toHaveText('06:00');
  await expect(part(page, 'running-time')).toHaveText('4:57');
  await button(page, 'Check out').click();
  await expect(part(page, 'stretch-site')).toHaveCount(8);
  await expect(part(page, 'shift-hours')).toHaveText('5.00 h');
  await choice(page, '45').click();
  await expect(part(page, 'shift-hours')).toHaveText('4.25 h');
  await button(page, 'Confirm check-out').click();
  await expect(part(page, 'day-hours')).toHaveText('4.25 h');
  await expect.poll(() => storedHours(worker)).toBe(4.25);
});

test('Check out after a switch shows and corrects the start of the day', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await company.addShift(worker, { startAt: at('07:20'), endAt: at('12:00') });
  await company.addShift(worker, { startAt: at('12:00') });
  await page.clock.setFixedTime(at('15:30'));
  await signIn(page, server, worker.email);
  await button(page, 'Check out').click();
  await expect(field(page, 'Start')).toHaveValue('07:20');
  await field(page, 'Start').fill('07:00');
  await choice(page, '30').click();
  await expect(part(page, 'shift-hours')).toHaveText('8.00 h');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Confirm check-out').click();
  await expect(part(page, 'day-hours')).toHaveText('8.00 h');
  await expect.poll(() => storedHours(worker)).toBe(8);
});

test('a back-dated switch of site and vehicle brings the later loads along', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  const quarry = await company.addSite({ name: 'Quarry' });
  const truck = await company.addVehicle({ registration: 'XYZ-789' });
  const shift = await company.addShift(worker, { startAt: at('07:00') });
  await company.addLoads(worker, shift, [{ at: at('11:00') }, { at: at('12:20') }, { at: at('12:50') }]);
  await page.clock.setFixedTime(at('13:00'));
  await signIn(page, server, worker.email);
  await button(page, 'Switch').click();
  await button(page, /^Vehicle:/).click();
  await choice(page, /^XYZ-789/).click();
  await expect(button(page, 'Switch to XYZ-789')).toBeEnabled();
  await choice(page, 'Quarry').click();
  await field(page, 'Switch at').fill('06:00');
  await expect(text(page, /The open shift began later than that, .* 07:00/)).toBeVisible();
  await field(page, 'Switch at').fill('12:00');
  await button(page, 'Switch to Quarry · XYZ-789').click();
  await expect(sheet(page)).toContainText(/Bring 2 loads along\?.*Quarry, XYZ-789/);
  await button(page, 'Move the loads').click();
  await expect
    .poll(async () => (await worker.api.loads({ siteId: quarry.id, vehicleId: truck.id })).loads)
    .toMatchObject([{ at: at('12:50') }, { at: at('12:20') }]);
});

test('History opens a day, keeps its place, and moves the time between two shifts in both', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await company.addShift(worker, { startAt: at('07:00', -1), endAt: at('11:53', -1) });
  await company.addShift(worker, { startAt: at('11:53', -1), endAt: at('15:40', -1) });
  await company.addShift(worker, { startAt: at('04:18') });
  for (let day = -20; day < -1; day++)
    await company.addShift(worker, { startAt: at('07:00', day), endAt: at('08:00', day) });
  await signIn(page, server, worker.email);
  await tab(page, 'History').click();
  await expect(part(page, 'history-day').filter({ hasText: 'On shift 1:42' })).toBeVisible();
  await expect(part(page, 'shift-row')).toHaveCount(0);
  await part(page, 'history-day').filter({ hasText: '8.75' }).click();

  const row = part(page, 'shift-row').filter({ hasText: '07:00–' });
  await row.hover();
  await page.mouse.wheel(0, 150);
  await expect(button(page, 'Add a missed shift')).not.toBeInViewport();
  const place = await row.boundingBox();
  await row.click();
  await field(page, 'End').fill('13:30');
  await expect(text(page, /Part of 07:00–15:40, which is rounded once, to 8.75/)).toBeVisible();
  await expect(text(page, /also changes .*11:53–15:40 .* to 13:30–15:40/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(part(page, 'shift-row').filter({ hasText: '13:30–15:40' })).toBeVisible();
  expect((await row.boundingBox())?.y).toBe(place?.y);
});

test('a shift that is moved to another day offers its loads too', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  const shift = await company.addShift(worker, { startAt: at('07:00', -1), endAt: at('15:00', -1) });
  await company.addLoads(worker, shift, [{ at: at('09:00', -1) }]);
  await signIn(page, server, worker.email);
  await page.goto(`/shift/${shift.id}`);
  await field(page, 'Day').fill(addDays(DAY, -2));
  await button(page, 'Save').click();
  await button(page, 'Move the loads').click();
  await expect.poll(async () => (await worker.api.loads()).loads).toMatchObject([{ at: at('09:00', -2) }]);
});

test('checking in before the last end offers to end that shift then', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  await company.addShift(worker, { startAt: at('07:00'), endAt: at('16:00') });
  await page.clock.setFixedTime(at('15:00'));
  await signIn(page, server, worker.email);
  await button(page, 'Check in').click();
  await button(page, /^Check in at/).click();
  await expect(sheet(page)).toContainText(
    '07:00–16:00 (North Road Culvert), which would be shortened to 07:00–15:00',
  );
  await button(page, 'Shorten and save').click();
  await expect
    .poll(async () => (await worker.api.shifts()).shifts)
    .toMatchObject([{ startAt: at('15:00'), state: 'open' }, { endAt: at('15:00') }]);
});

test('a start that was typed for the wrong half of the day can be put right', async ({
  page,
  server,
  company,
}) => {
  await page.clock.setFixedTime(at('09:30'));
  await signIn(page, server, (await company.invite('worker')).email);
  await button(page, 'Check in').click();
  await field(page, 'Start').fill('19:00');
  await button(page, /^Check in at/).click();
  await button(page, 'Check out').click();
  await field(page, 'Start').fill('07:00');
  await expect(part(page, 'shift-hours')).toHaveText('2.50 h');
});

test('a missed day is added from History, offline, but not beyond the edit window', async ({
  page,
  context,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await signIn(page, server, worker.email);
  await context.setOffline(true);
  await tab(page, 'History').click();
  await button(page, 'Add a missed shift').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Enter the time you finished.')).toBeVisible();
  await field(page, 'End').fill('15:40');
  await choice(page, '30').click();
  await field(page, 'Day').fill(addDays(DAY, -9));
  await expect(text(page, /Only a foreman can save it/)).toBeVisible();
  await field(page, 'Day').fill(addDays(DAY, -1));
  await expect(part(page, 'shift-hours')).toHaveText('8.25 h');
  await button(page, 'Save').click();
  await expect(part(page, 'history-day')).toContainText('8.25');

  await context.setOffline(false);
  await expect
    .poll(async () => (await worker.api.shifts()).shifts)
    .toMatchObject([{ startAt: at('07:00', -1), endAt: at('15:40', -1), state: 'closed' }]);
});

test('a foreman adds a missed shift for anyone, on any day, around their other shifts', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await company.addShift(worker, { startAt: at('14:00', -60), endAt: at('18:00', -60) });
  await signIn(page, server, (await company.invite('foreman')).email);
  await openOffice(page, 'Shifts');
  await button(page, 'Add a missed shift').click();
  await button(page, /^Person:/).click();
  await choice(page, /^Driver 1/).click();
  await field(page, 'Day').fill(addDays(DAY, -60));
  await field(page, 'End').fill('15:00');
  await expect(text(page, /shortened to 15:00–18:00/)).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Shorten and save').click();
  await expect.poll(() => storedHours(worker)).toBe(11);
  expect((await worker.api.shifts()).shifts.map(({ overlapping }) => overlapping)).toEqual([false, false]);
});
