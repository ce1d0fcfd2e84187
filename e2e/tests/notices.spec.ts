// A driver is told of a foreman's changes to shifts, and puts their own version back.
import { toInstant, type Shift } from '@earthworks/shared';
import type { Page } from '@playwright/test';
import { button, field, heading, part, signIn, text } from '../support/app';
import type { Member } from '../support/company';
import { at } from '../support/days';
import { expect, test } from '../support/fixtures';

let worker: Member;
let morning: Shift;
let afternoon: Shift;

test.beforeEach(async ({ page, server, company }) => {
  worker = await company.addMember('worker');
  morning = await company.addShift(worker, { startAt: at('07:00'), endAt: at('11:53') });
  afternoon = await company.addShift(worker, { startAt: at('11:53'), endAt: at('15:40') });
  await company.addLoads(worker, afternoon, [{ at: at('14:00') }]);
  await signIn(page, server, worker.email);
});

async function officeSaves(page: Page, office: Member, shifts: Shift[]): Promise<void> {
  await page.goto('/queue');
  await expect(text(page, /^Last synced/)).toBeVisible();
  await office.api.write(
    'shift',
    shifts.map((shift) => ({ ...shift, updatedAt: toInstant(Date.now()) })),
  );
  await button(page, 'Sync now').click();
  await expect(part(page, 'notice')).toHaveCount(shifts.length);
}

const stored = async () => (await worker.api.shifts()).shifts;
const notice = (page: Page, about: string) => part(page, 'notice').filter({ hasText: about });

test('Use mine moves the time between two shifts back in both', async ({ page, company }) => {
  await officeSaves(page, company.admin, [
    { ...morning, endAt: at('13:30') },
    { ...afternoon, startAt: at('13:30') },
  ]);
  await notice(page, '07:00–13:30').getByRole('button', { name: 'Use mine' }).click();
  await expect.poll(stored).toMatchObject([{ startAt: at('11:53') }, { endAt: at('11:53') }]);
  await expect(part(page, 'notice')).toHaveCount(0);
});

test('Add again gives a shift its loads back, and saves no overlap', async ({ page, company }) => {
  await officeSaves(page, company.admin, [
    { ...morning, endAt: at('13:00') },
    { ...afternoon, deleted: true },
  ]);
  await button(page, 'Add again').click();
  await button(page, 'Shorten and save').click();
  await expect.poll(stored).toMatchObject([{ startAt: at('11:53') }, { endAt: at('11:53') }]);
  const [again] = await stored();
  await expect.poll(async () => (await worker.api.loads()).loads).toMatchObject([{ shiftId: again?.id }]);
});

test('a notice opens its record, and one tap dismisses them all', async ({ page, company }) => {
  await officeSaves(page, company.admin, [
    { ...morning, breakMinutes: 30 },
    { ...afternoon, breakMinutes: 15 },
  ]);
  await button(page, /07:00–11:53/).click();
  await expect(heading(page, 'Shift')).toBeVisible();
  await expect(field(page, 'Break, minutes')).toHaveValue('30');
  await button(page, 'Back').click();
  await button(page, 'OK to all 2').click();
  await expect(text(page, 'Nothing is waiting')).toBeVisible();
});
