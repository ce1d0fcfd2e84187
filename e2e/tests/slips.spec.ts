// What happens when hands slip, or when someone else is at work on the same record.
import { addDays, addMinutes, dayOf, toInstant } from '@earthworks/shared';
import type { Locator } from '@playwright/test';
import { addLoad, button, checkIn, field, heading, part, signIn, tab, text } from '../support/app';
import { companyTime, ZONE } from '../support/company';
import { expect, test } from '../support/fixtures';

const DAY = addDays(dayOf(Date.now(), ZONE), -3);
const at = (time: string, daysLater = 0): string => companyTime(addDays(DAY, daysLater), time);

async function doubleTap(control: Locator): Promise<void> {
  const { x, y, width, height } = (await control.boundingBox())!;
  const { touchscreen } = control.page();
  await Promise.all([
    touchscreen.tap(x + width * 0.8, y + height / 2),
    touchscreen.tap(x + width * 0.8, y + height / 2),
  ]);
}

test.beforeEach(({ page }) => page.clock.setFixedTime(at('09:00')));

test('the second half of a double tap does not press what the first brought up', async ({
  page,
  server,
  company,
}) => {
  await page.setViewportSize({ width: 900, height: 700 });
  await signIn(page, server, (await company.invite('worker')).email);
  await doubleTap(button(page, 'Check in'));
  await expect(button(page, /^Check in at/)).toBeEnabled();
  await button(page, 'Back').click();
  await button(page, 'Check in').dblclick({ delay: 60 });
  await button(page, 'Back').click();
  await expect(text(page, 'You are not checked in')).toBeVisible();
});

test('Check out gives way when the office closes the shift first', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  const shift = await company.addShift(worker, { startAt: at('05:00') });
  await signIn(page, server, worker.email);
  await button(page, 'Check out').click();
  await company.admin.api.write('shift', [
    { ...shift, state: 'closed', endAt: at('08:00'), updatedAt: toInstant(Date.now()) },
  ]);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(text(page, 'You are not checked in')).toBeVisible();
  await expect(button(page, 'Confirm check-out')).toHaveCount(0);
});

test('an end entered before the start gives the same hours, and an overlapping check-in is pointed out', async ({
  page,
  server,
  company,
}) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await checkIn(page);
  await button(page, 'Check out').click();
  await field(page, 'End').fill('08:30');
  await expect(text(page, /Next day$/)).toBeVisible();
  await field(page, 'Start').fill('05:00');
  await expect(part(page, 'shift-hours')).toHaveText('3.50 h');
  await button(page, 'Confirm check-out').click();

  await button(page, 'Check in').click();
  await field(page, 'Start').fill('06:00');
  await expect(text(page, /which would be shortened to 05:00–06:00/)).toBeVisible();
  await button(page, 'Use the time now').click();
  await expect(field(page, 'Start')).toHaveValue('09:00');
});

test('the browser’s Back asks before dropping an edit, and the saved line follows a deletion', async ({
  page,
  server,
  company,
}) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await checkIn(page);
  await addLoad(page, '18.5');
  await part(page, 'load-row').click();
  await field(page, 'Quantity').fill('19');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Quantity')).toHaveValue('19');
  await page.evaluate(() => history.back());
  await button(page, 'Leave').click();
  await expect(part(page, 'load-row')).toContainText('18.5 t');
  await expect(page).toHaveURL('/');

  await part(page, 'load-row').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete load').click();
  await expect(part(page, 'saved-line')).toContainText('Removed 18.5 t');
});

test('a shift that has never been sent stays editable after its check-out, however old', async ({
  page,
  context,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  await signIn(page, server, worker.email);
  await context.setOffline(true);
  await checkIn(page);
  await addLoad(page, '18.5');
  await button(page, 'Check out').click();
  await field(page, 'End').fill('10:00');
  await button(page, 'Confirm check-out').click();

  await page.clock.setFixedTime(addMinutes(at('09:00'), 9 * 24 * 60));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await tab(page, 'History').click();
  await part(page, 'history-day').click();
  await part(page, 'shift-row').click();
  await expect(button(page, 'Save')).toBeEnabled();
});

test('the side rail keeps working after a page is opened from its address', async ({
  page,
  server,
  company,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, server, company.admin.email);
  for (const path of ['/office/loads', '/queue']) {
    await page.goto(path);
    for (const [name, title] of [
      ['History', 'My history'],
      ['Profile', 'Profile'],
      ['Office', 'Office'],
      ['Today', 'Today'],
    ] as const) {
      await tab(page, name).click();
      await expect(heading(page, title)).toBeVisible();
    }
  }
});
