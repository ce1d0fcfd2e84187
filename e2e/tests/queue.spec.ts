import { addMinutes, toInstant } from '@earthworks/shared';
import {
  addLoad,
  button,
  checkIn,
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
import { readyForOffline } from '../support/browser';
import { SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';
import { startBuiltServer } from '../support/server';

test('an offline day survives a reload and a sign-out, stays its owner’s, and arrives once', async ({
  page,
  context,
  server,
  company,
}) => {
  const [first, second] = [await company.invite('worker'), await company.invite('worker')];
  await signIn(page, server, first.email);
  await readyForOffline(page);
  await context.setOffline(true);
  await checkIn(page);
  await addLoad(page, '18.5');
  await tapTile(page);

  await page.reload();
  await expect(part(page, 'load-row')).toHaveCount(2);
  await button(page, 'Check out').click();
  await button(page, 'Confirm check-out').click();
  await part(page, 'sync-banner').click();
  await expect(part(page, 'waiting-row')).toHaveCount(3);
  await button(page, 'Back').click();

  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    '3 records have not been sent. They stay on this device',
  );
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await context.setOffline(false);
  await signIn(page, server, second.email);
  await expect(text(page, 'No loads yet')).toBeVisible();
  await tab(page, 'Profile').click();
  await button(page, 'Sync now').click();
  await expect(text(page, 'Everything is synced')).toBeVisible();
  await signOut(page);
  expect((await company.admin.api.loads()).loads).toEqual([]);

  await signIn(page, server, first.email);
  await expect
    .poll(async () => (await company.admin.api.loads()).loads)
    .toMatchObject([{ userId: first.id }, { userId: first.id }]);
  expect((await company.admin.api.shifts()).shifts).toMatchObject([{ userId: first.id, state: 'closed' }]);
});

test('a second open shift is refused with a way out, and its loads follow it', async ({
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
  const quarry = await company.addSite({ name: 'Quarry' });
  await company.addShift(worker, { siteId: quarry.id });
  await context.setOffline(false);

  await expect(part(page, 'sync-banner')).toContainText('2 not synced · 1 refused');
  await part(page, 'sync-banner').click();
  await expect(text(page, /Another shift is open from a different device/)).toBeVisible();
  await expect(part(page, 'waiting-row')).toHaveCount(1);
  await button(page, 'Fix').click();
  await button(page, 'Same work: join them').click();

  await expect(text(page, 'Nothing is waiting')).toBeVisible();
  expect((await worker.api.loads()).loads).toHaveLength(1);
});

test('a refused edit shows its reason, and Discard brings back the server’s version', async ({
  page,
  context,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  const startAt = addMinutes(toInstant(Date.now()), -3 * 24 * 60);
  await company.addLoads(
    worker,
    await company.addShift(worker, { startAt, endAt: addMinutes(startAt, 60) }),
    [{}],
  );
  await signIn(page, server, worker.email);
  await context.setOffline(true);
  await tab(page, 'History').click();
  await part(page, 'history-day').click();
  await part(page, 'load-row').click();
  await field(page, 'Quantity').fill('20');
  await button(page, 'Save').click();

  await company.configure({ editWindowDays: 1 });
  await context.setOffline(false);
  await expect(part(page, 'load-row')).toContainText(/20\st.*Refused/);
  await tab(page, 'Today').click();
  await part(page, 'sync-banner').click();
  await expect(text(page, 'This is too old for you to change. Ask your foreman.')).toBeVisible();
  await button(page, 'Discard').click();
  await button(page, 'Discard it').click();
  await button(page, 'Back').click();
  await tab(page, 'History').click();
  await part(page, 'history-day').click();
  await expect(part(page, 'load-row')).toContainText('18.5 t');
});

test('two tabs logging offline lose nothing', async ({ page, context, server, company }) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await checkIn(page);
  await addLoad(page, '10');
  const other = await context.newPage();
  await other.goto('/');
  await expect(part(other, 'load-row')).toHaveCount(1);

  await context.setOffline(true);
  await Promise.all([addLoad(page, '11'), addLoad(other, '12')]);
  await expect(part(page, 'load-row')).toHaveCount(3);
  await context.setOffline(false);
  await expect
    .poll(async () => (await company.admin.api.loads()).totals)
    .toEqual([{ unit: 't', quantity: 33, count: 3 }]);
});

test('a deactivated worker is told so, and their unsent load arrives after reactivation', async ({
  page,
  context,
  server,
  company,
}) => {
  const worker = await company.invite('worker');
  await signIn(page, server, worker.email);
  await context.setOffline(true);
  await checkIn(page);
  await addLoad(page, '18.5');
  await company.admin.api.send('PATCH', `/team/${worker.id}`, { active: false });
  await context.setOffline(false);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(text(page, /Your account has been deactivated/)).toBeVisible();

  await company.admin.api.send('PATCH', `/team/${worker.id}`, { active: true });
  await enterCode(page, server, worker.email);
  await expect.poll(async () => (await company.admin.api.loads()).loads.length).toBe(1);
});

test('a day is still there after the server restarts', async ({ browser, page }) => {
  const before = await startBuiltServer();
  const company = await SeededCompany.create(before);
  await page.goto(before.url);
  await enterCode(page, before, company.admin.email);
  await checkIn(page);
  await addLoad(page, '18.5');
  await expect.poll(async () => (await company.admin.api.loads()).loads.length).toBe(1);
  await before.stop();

  const after = await startBuiltServer({ dataDir: before.dataDir });
  const otherPhone = await browser.newPage();
  await otherPhone.goto(after.url);
  await enterCode(otherPhone, after, company.admin.email);
  await expect(part(otherPhone, 'load-row')).toContainText('18.5 t');
  await otherPhone.close();
  await after.stop();
});
