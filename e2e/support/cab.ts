import {
  addMinutes,
  DAY_MS,
  dayOf,
  floorToMinute,
  toInstant,
  type Load,
  type Shift,
} from '@earthworks/shared';
import type { ServerProcess } from '@earthworks/api/testing';
import type { Locator, Page } from '@playwright/test';
import { part, signIn } from './app';
import { companyTime, ZONE, type Member, type SeededCompany } from './company';

/** A worker who had one load at the first site yesterday. */
export async function returningWorker(company: SeededCompany): Promise<Member> {
  const worker = await company.addMember('worker');
  const startAt = floorToMinute(Date.now() - 2 * DAY_MS);
  const shift = await company.addShift(worker, { startAt, endAt: addMinutes(startAt, 480) });
  await company.addLoads(worker, shift, [{}]);
  return worker;
}

/** Counts the touches that the page receives while `act` runs. */
export async function tapsIn(page: Page, act: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => seen.taps++, true);
    return seen;
  });
  await act();
  return counter.evaluate((seen) => seen.taps);
}

/** A clock time on a day that is safely past for the server: the day before yesterday, plus `days`. */
export const pastTime = (time: string, days = 0): string =>
  companyTime(dayOf(Date.now() + (days - 2) * DAY_MS, ZONE), time);

interface Scene {
  page: Page;
  server: ServerProcess;
  company: SeededCompany;
}

/** Signs in a worker at 10:00, who has been on shift since 07:00 and has logged these loads. */
export async function midShift(
  { page, server, company }: Scene,
  loads: Partial<Load>[],
  fields: Partial<Shift> = {},
): Promise<{ worker: Member; shift: Shift; loads: Load[] }> {
  const worker = await company.addMember('worker');
  const shift = await company.addShift(worker, { startAt: pastTime('07:00'), ...fields });
  const added = loads.length > 0 ? await company.addLoads(worker, shift, loads) : [];
  await page.clock.install({ time: pastTime('10:00') });
  await signIn(page, server, worker.email);
  return { worker, shift, loads: added };
}

export const tile = (page: Page, name: string): Locator => part(page, 'load-tile').filter({ hasText: name });

/** Waits until another tap in the same spot is no half of a double tap. */
export const pauseInTapping = (page: Page): Promise<void> => page.waitForTimeout(750);

/** Waits until a draft has been written. */
export const pauseInTyping = (page: Page): Promise<void> => page.waitForTimeout(1500);

/** Taps these keys of the keypad. */
export async function tapKeys(page: Page, keys: string): Promise<void> {
  await pauseInTapping(page);
  for (const name of keys) await page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
}

/** Chooses in a field that opens a list. */
export async function pick(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

/** Has the app send and fetch now. */
export const syncNow = (page: Page): Promise<unknown> =>
  page.evaluate(() => dispatchEvent(new Event('online')));

/** The office ends the shift of `midShift` at 09:30, and the app hears of it. */
export async function closeFromOffice({ page, company }: Omit<Scene, 'server'>, shift: Shift): Promise<void> {
  await company.admin.api.write('shift', [
    { ...shift, state: 'closed', endAt: pastTime('09:30'), updatedAt: toInstant(Date.now()) },
  ]);
  await syncNow(page);
}
