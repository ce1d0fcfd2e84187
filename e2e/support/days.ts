import { addDays, dayOf } from '@earthworks/shared';
import type { Page } from '@playwright/test';
import { companyTime, ZONE, type Member } from './company';

// The phone's clock is set in the past, since the server refuses times that lie far ahead.
export const DAY = addDays(dayOf(Date.now(), ZONE), -4);

export const at = (time: string, daysLater = 0): string => companyTime(addDays(DAY, daysLater), time);

export async function returnToAppAt(page: Page, instant: string): Promise<void> {
  await page.clock.setFixedTime(instant);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** The hours that the server holds for a person. Null while a shift is open. */
export async function storedHours({ api, id }: Member): Promise<number | null> {
  const { shifts } = await api.shifts({ userId: id });
  return shifts.reduce<number | null>(
    (sum, { hours }) => (sum === null || hours === null ? null : sum + hours),
    0,
  );
}
