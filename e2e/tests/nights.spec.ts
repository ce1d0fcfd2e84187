// Work across midnight, and check-outs that were forgotten.
import {
  addLoad,
  button,
  checkIn,
  choice,
  enterCode,
  field,
  heading,
  part,
  signIn,
  tab,
} from '../support/app';
import { at, returnToAppAt, storedHours } from '../support/days';
import { expect, test } from '../support/fixtures';
import { sheet } from '../support/office';

const QUESTION = 'Forgot to check out?';

test('carrying on at 00:07 changes neither the hours nor what Today shows', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await company.addLoads(worker, await company.addShift(worker, { startAt: at('22:00') }), [{}, {}]);
  await page.clock.setFixedTime(at('00:07', 1));
  await page.goto('/');
  await enterCode(page, server, worker.email);
  await expect(button(page, /^(Still working|Finished at)/)).toHaveText([
    /Still working · 2.00/,
    /Finished at 22:01/,
  ]);
  await button(page, /^Still working/).click();
  await expect(part(page, 'load-row')).toHaveCount(2);
  await expect(part(page, 'started')).toHaveText('22:00');

  await returnToAppAt(page, at('06:14', 1));
  await button(page, 'Check out').click();
  await choice(page, '30').click();
  await button(page, 'Confirm check-out').click();
  await expect(part(page, 'day-hours')).toHaveText('7.75 h');
  await expect.poll(() => storedHours(worker)).toBe(7.75);
});

test('each answer shows its own hours, and a typed end is not dropped unasked', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await company.addShift(worker, { startAt: at('15:00') });
  await page.clock.setFixedTime(at('06:45', 1));
  await page.goto('/');
  await enterCode(page, server, worker.email);
  await expect(field(page, 'End')).toHaveValue('');
  await field(page, 'End').fill('17:00');
  await expect(button(page, /^(Still working|Finished at)/)).toHaveText([
    /17:00 · 2.00/,
    /Still working · 15.75/,
  ]);
  await button(page, /^Still working/).click();
  await expect(sheet(page)).toContainText('Drop the end you entered, 17:00?');
  await button(page, 'Cancel').click();
  await button(page, /^Finished at/).click();
  await expect.poll(() => storedHours(worker)).toBe(2);
});

test('16 hours after the stretch began, still working is no answer', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  const first = await company.addShift(worker, { startAt: at('06:50'), endAt: at('15:00') });
  await company.addLoads(worker, first, [{}]);
  await company.addShift(worker, { startAt: at('15:00') });
  await page.clock.setFixedTime(at('06:45', 1));
  await page.goto('/');
  await enterCode(page, server, worker.email);
  await expect(field(page, 'End')).toHaveValue('');
  await expect(button(page, /^Still working/)).toHaveCount(0);
  await field(page, 'End').fill('17:00');
  await button(page, /^Finished at 17:00 · 10.25/).click();
  await expect
    .poll(async () => (await worker.api.shifts()).shifts[0])
    .toMatchObject({ startAt: at('15:00'), endAt: at('17:00') });
});

test('an open shift’s start of 00:30, corrected to 23:30, is last night’s', async ({
  page,
  server,
  company,
}) => {
  await page.clock.setFixedTime(at('00:30'));
  await signIn(page, server, (await company.invite('worker')).email);
  await checkIn(page);
  await tab(page, 'History').click();
  await part(page, 'history-day').click();
  await part(page, 'shift-row').click();
  await field(page, 'Start').fill('23:30');
  await button(page, 'Save').click();
  await tab(page, 'Today').click();
  await expect(part(page, 'running-time')).toHaveText('1:00');

  await page.clock.setFixedTime(at('06:30'));
  await button(page, 'Check out').click();
  await expect(part(page, 'shift-hours')).toHaveText('7.00 h');
});

test('a load at 00:05, corrected to 23:55, is ten minutes earlier', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  const shift = await company.addShift(worker, { startAt: at('22:00'), endAt: at('06:00', 1) });
  await company.addLoads(worker, shift, [{ at: at('00:05', 1) }]);
  await page.clock.setFixedTime(at('06:10', 1));
  await signIn(page, server, worker.email);
  await part(page, 'load-row').click();
  await field(page, 'Time').fill('23:55');
  await button(page, 'Save').click();
  await expect.poll(async () => (await worker.api.loads()).loads).toMatchObject([{ at: at('23:55') }]);
});

test('a Today left on overnight keeps its loads, and asks after 3 untouched hours', async ({
  page,
  server,
  company,
}) => {
  await page.clock.install({ time: at('22:00') });
  await signIn(page, server, (await company.invite('worker')).email);
  await checkIn(page);
  await addLoad(page, '18.5');
  await addLoad(page, '18.5');
  await page.clock.fastForward('02:05:00');
  await expect(part(page, 'running-time')).toHaveText(/^2:0/);
  await expect(part(page, 'load-row')).toHaveCount(2);

  await page.clock.fastForward('02:00:00');
  await part(page, 'running-time').tap();
  await page.clock.fastForward('02:30:00');
  await expect(part(page, 'running-time')).toHaveText(/^6:3/);
  await page.clock.fastForward('35:00');
  await expect(heading(page, QUESTION)).toBeVisible();
});

test('the question waits until an open form is finished', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  await page.clock.setFixedTime(at('23:00'));
  await signIn(page, server, worker.email);
  await checkIn(page);
  await button(page, 'New load').click();
  await choice(page, 'Crushed rock 0–32').click();
  await field(page, 'Quantity').fill('12');
  await returnToAppAt(page, at('00:05', 1));
  await expect(field(page, 'Quantity')).toHaveValue('12');
  await button(page, 'Save').click();
  await expect(heading(page, QUESTION)).toBeVisible();
  await expect.poll(async () => (await worker.api.loads()).loads).toMatchObject([{ quantity: 12 }]);
});

test('the suggested end does not cut short a check-out from another device', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await company.addShift(worker, { startAt: at('07:00'), endAt: at('15:30'), breakMinutes: 30 });
  await company.addLoads(worker, await company.addShift(worker, { startAt: at('12:00') }), [
    { at: at('13:00') },
  ]);
  await page.clock.setFixedTime(at('06:45', 1));
  await page.goto('/');
  await enterCode(page, server, worker.email);
  await button(page, /^Finished at 15:30 · 8.00/).click();
  await button(page, 'Shorten and save').click();
  await expect.poll(() => storedHours(worker)).toBe(8);
});
