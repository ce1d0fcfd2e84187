import type { ServerProcess } from '@earthworks/api/testing';
import type { Page } from '@playwright/test';
import { addMinutes, DAY_MS, floorToMinute } from '@earthworks/shared';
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
  signOut,
  tab,
  tapTile,
  text,
} from '../support/app';
import { newEmail } from '../support/company';
import { expect, test } from '../support/fixtures';

async function foundCompany(page: Page, server: ServerProcess) {
  await page.goto('/');
  await enterCode(page, server, newEmail('admin'));
  await field(page, 'Company name').fill('Example Earthworks');
  await button(page, 'Create company').click();
  await expect(heading(page, 'Today')).toBeVisible();
}

test('acceptance 1: a new user creates a company, is its admin and sees an empty Today', async ({
  page,
  server,
}) => {
  await foundCompany(page, server);
  await expect(button(page, 'Check in')).toBeEnabled();
  await expect(text(page, 'No loads yet')).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(text(page, /^Admin$/)).toBeVisible();
});

test('acceptance 2: a new site, vehicle and material appear when checking in', async ({ page, server }) => {
  await foundCompany(page, server);
  for (const [add, label, value] of [
    ['Add site', 'Name', 'North Road Culvert'],
    ['Add vehicle', 'Registration', 'ABC-123'],
    ['Add material', 'Name', 'Crushed rock 0–32'],
  ] as const) {
    await button(page, add).click();
    await field(page, label).fill(value);
    await button(page, 'Save').click();
    await expect(heading(page, 'Today')).toBeVisible();
  }

  await button(page, 'Check in').click();
  await expect(choice(page, 'North Road Culvert')).toBeChecked();
  await expect(button(page, 'Vehicle: ABC-123')).toBeVisible();
  await expect(text(page, /Crushed rock 0–32/)).toBeVisible();

  await button(page, 'Check in at North Road Culvert').click();
  await addLoad(page, '18.5');
  await expect(part(page, 'load-row')).toContainText('18.5 t');
});

test('acceptance 3: checking in opens a shift, and Check in is then unavailable', async ({
  page,
  server,
  company,
}) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await expect(text(page, /^Example Earthworks$/)).toBeVisible();
  await checkIn(page);
  await expect(part(page, 'open-shift')).toContainText('North Road Culvert');
  await expect(button(page, 'Check in')).toBeHidden();

  await page.goto('/check-in');
  await expect(text(page, 'You are already checked in.')).toBeVisible();
  await expect(button(page, /^Check in at/)).toBeDisabled();
});

test('acceptance 4: 18.5 t and a repeat of it total 37 t', async ({ page, server, company }) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await checkIn(page);
  await button(page, 'New load').click();
  await choice(page, 'Crushed rock 0–32').click();
  await field(page, 'Quantity').fill('18.5');
  await button(page, 'Save').click();
  await expect(field(page, 'Quantity')).toHaveValue('');
  await button(page, 'Repeat last').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Quantity')).toHaveValue('');
  await button(page, 'Done').click();

  await expect(part(page, 'load-row')).toHaveCount(2);
  await expect(part(page, 'material-total')).toContainText(/2\s×37\st/);
});

test('acceptance 5: 07:00 to 15:40 with a 30 minute break is 8.25 hours', async ({
  page,
  server,
  company,
}) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await checkIn(page);
  await button(page, 'Check out').click();
  await field(page, 'Start').fill('07:00');
  await field(page, 'End').fill('15:40');
  await choice(page, '30').click();
  await expect(part(page, 'shift-hours')).toHaveText('8.25 h');
  await button(page, 'Confirm check-out').click();

  await expect(button(page, 'Check in')).toBeVisible();
  await expect
    .poll(async () => (await company.admin.api.shifts()).shifts)
    .toMatchObject([{ hours: 8.25, minutes: 490 }]);
});

test('acceptance 6: three loads logged offline reach the foreman once', async ({
  page,
  context,
  server,
  company,
}) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await context.setOffline(true);
  await checkIn(page);
  await addLoad(page, '18.5');
  await tapTile(page);
  await tapTile(page);
  await expect(part(page, 'sync-banner')).toContainText('4 not synced · offline');

  await context.setOffline(false);
  await expect(part(page, 'sync-banner')).toBeHidden();

  await signOut(page);
  await signIn(page, server, (await company.invite('foreman')).email);
  await page.goto('/office/loads');
  await expect(part(page, 'load-row')).toHaveCount(3);
  expect((await company.admin.api.loads()).totals).toEqual([{ unit: 't', quantity: 55.5, count: 3 }]);
});

test('acceptance 9: with location denied the shift opens untracked, with a notice', async ({
  page,
  server,
  company,
}) => {
  await company.configure({ trackingPolicy: 'optional' });
  await signIn(page, server, (await company.invite('worker')).email);
  await button(page, 'Check in').click();
  await page.getByRole('switch', { name: /Track my location/ }).click();
  await button(page, /^Check in at/).click();
  await button(page, 'Allow tracking').click();

  await expect(part(page, 'open-shift')).toContainText(
    'Location was not allowed or is switched off, so this shift is not tracked.',
  );
  await expect
    .poll(async () => (await company.admin.api.shifts()).shifts)
    .toMatchObject([{ state: 'open', tracking: false }]);
});

test('acceptance 11: a load 8 days old is locked for its worker, and a foreman can edit it', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  const startAt = floorToMinute(Date.now() - 8 * DAY_MS);
  const shift = await company.addShift(worker, { startAt, endAt: addMinutes(startAt, 60) });
  const [load] = await company.addLoads(worker, shift, [{}]);

  await signIn(page, server, worker.email);
  await tab(page, 'History').click();
  await part(page, 'history-day').click();
  await part(page, 'load-row').click();
  await expect(text(page, 'Entries older than 7 days can only be changed by a foreman.')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(button(page, 'Delete')).toBeDisabled();
  await expect(field(page, 'Quantity')).not.toBeEditable();

  await button(page, 'Back').click();
  await signOut(page);
  await signIn(page, server, (await company.invite('foreman')).email);
  await page.goto(`/load/${load!.id}`);
  await field(page, 'Quantity').fill('17');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await worker.api.loads()).loads)
    .toMatchObject([{ quantity: 17, userId: worker.id, editedBy: { displayName: 'Foreman 1' } }]);
});
