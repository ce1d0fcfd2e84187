import { addMinutes, DAY_MS, floorToMinute, UNITS } from '@earthworks/shared';
import {
  addLoad,
  button,
  checkIn,
  choice,
  field,
  heading,
  part,
  signIn,
  tab,
  tapTile,
  text,
} from '../support/app';
import { pauseInTyping, returningWorker, tapsIn } from '../support/cab';
import { expect, test } from '../support/fixtures';

test('a day takes 2 taps to check in, 1 for a recent load, 2 to repeat and save, and 2 to check out', async ({
  page,
  server,
  company,
}) => {
  await company.addSite({ name: 'Airfield' });
  await company.addVehicle({ registration: 'AAA-111' });
  const worker = await returningWorker(company);
  await signIn(page, server, worker.email);

  expect(await tapsIn(page, () => checkIn(page))).toBe(2);
  await expect(part(page, 'open-shift')).toContainText(/North Road Culvert.*ABC-123/);

  expect(await tapsIn(page, () => tapTile(page))).toBe(1);
  await expect(part(page, 'load-row')).toBeInViewport();

  await button(page, 'New load').tap();
  const repeat = await tapsIn(page, async () => {
    await button(page, 'Repeat last').tap();
    await button(page, 'Save').tap();
    await expect(field(page, 'Quantity')).toHaveValue('');
  });
  expect(repeat).toBe(2);
  await button(page, 'Back').tap();

  const checkOut = await tapsIn(page, async () => {
    await button(page, 'Check out').tap();
    await button(page, 'Confirm check-out').tap();
    await expect(text(page, 'You have checked out')).toBeVisible();
  });
  expect(checkOut).toBe(2);
  await expect
    .poll(async () => (await worker.api.loads()).totals)
    .toEqual([{ unit: 't', quantity: 55.5, count: 3 }]);
});

test('a double tap saves once, and Undo takes the load back on the server too', async ({
  page,
  server,
  company,
}) => {
  const worker = await returningWorker(company);
  await signIn(page, server, worker.email);
  await checkIn(page);

  await part(page, 'load-tile').dblclick({ delay: 40 });
  await expect(part(page, 'saved-line')).toContainText('Saved 18.5 t');
  await expect.poll(async () => (await worker.api.loads()).loads.length).toBe(2);
  await expect(part(page, 'load-row')).toHaveCount(1);

  await button(page, 'Undo').click();
  await expect(text(page, 'No loads yet')).toBeVisible();
  await expect.poll(async () => (await worker.api.loads()).loads.length).toBe(1);

  await button(page, 'New load').click();
  await button(page, 'Repeat last').click();
  await button(page, 'Save').dblclick({ delay: 40 });
  await expect(part(page, 'saved-line')).toContainText('Saved 18.5 t');
  await button(page, 'Done').click();
  await expect(part(page, 'load-row')).toHaveCount(1);
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`the tiles stay put when one is tapped, at ${viewport.width} wide`, async ({
    page,
    server,
    company,
  }) => {
    await page.setViewportSize(viewport);
    const worker = await company.addMember('worker');
    const long = await company.addMaterial({
      name: 'Washed and screened filter sand 0–8 from the north pit',
    });
    const shift = await company.addShift(worker);
    const loads = [10, 11, 12, 13, 14].map((quantity, index) => ({
      quantity,
      unit: UNITS[index % UNITS.length],
      materialId: long.id,
      at: addMinutes(shift.startAt, index - 5),
    }));
    await company.addLoads(worker, shift, loads);
    await signIn(page, server, worker.email);

    const layout = () =>
      part(page, 'load-tile').evaluateAll((tiles) =>
        tiles.map((tile) => [tile.textContent, tile.getBoundingClientRect().top]),
      );
    await expect(part(page, 'load-tile')).toHaveCount(4);
    await part(page, 'load-tile').first().scrollIntoViewIfNeeded();
    const before = await layout();
    await tapTile(page);
    expect(await layout()).toEqual(before);
  });
}

test('the form names what is wrong, keeps what was typed, and questions a likely slip', async ({
  page,
  server,
  company,
}) => {
  const worker = await returningWorker(company);
  await signIn(page, server, worker.email);
  await checkIn(page);
  await button(page, 'New load').click();

  await field(page, 'Quantity').fill('1,000');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose a material.')).toBeVisible();
  await expect(text(page, /Enter 1 or 1000/)).toBeVisible();
  await expect(field(page, 'Quantity')).toHaveValue('1,000');

  await choice(page, 'Crushed rock 0–32').click();
  await field(page, 'Quantity').fill('185');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(/Is 185\st right\?/);
  await button(page, 'Change it').click();

  await field(page, 'Quantity').fill(' 18,50 t');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await worker.api.loads()).loads.map((load) => load.quantity))
    .toEqual([18.5, 18.5]);
});

test('a half-filled form survives a sync and a restart, and Save stays above a keyboard', async ({
  page,
  server,
  company,
}) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await checkIn(page);
  await button(page, 'New load').click();
  await field(page, 'Quantity').fill('12,');
  await field(page, 'Note').fill('Ticket 4471');

  await company.addMaterial({ name: 'Clay', defaultUnit: 'm3' });
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await choice(page, 'Clay').click();
  await expect(choice(page, 'm³')).toBeChecked();

  await pauseInTyping(page);
  await page.reload();
  await expect(field(page, 'Quantity')).toHaveValue('12,');
  await expect(field(page, 'Note')).toHaveValue('Ticket 4471');
  await expect(choice(page, 'Clay')).toBeChecked();

  await page.setViewportSize({ width: 390, height: 400 });
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('an archived material is not offered again, by a tile or by Repeat last', async ({
  page,
  server,
  company,
}) => {
  const worker = await returningWorker(company);
  await company.addMaterial({ name: 'Clay' });
  await company.admin.api.write('material', [
    { ...company.material, status: 'archived', updatedAt: new Date().toISOString() },
  ]);
  await signIn(page, server, worker.email);
  await checkIn(page);
  await expect(part(page, 'load-tile')).toHaveCount(0);

  await button(page, 'New load').click();
  await button(page, 'Repeat last').click();
  await expect(choice(page, 'Crushed rock 0–32')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(text(page, 'Choose a material.')).toBeVisible();
});

test('site search ignores case and accents, and matches customer and address', async ({
  page,
  server,
  company,
}) => {
  await company.addSite({ name: 'Äänekoski bridge', customerName: 'Road Agency', address: 'Myllytie 4' });
  await signIn(page, server, (await company.invite('worker')).email);
  await button(page, 'Check in').click();
  for (const query of ['AANEKOSKI', 'agency', ' myllytie 4 ']) {
    await field(page, 'Search').fill(query);
    await expect(choice(page, /./)).toHaveText([/Äänekoski bridge/]);
  }
});

test('Today totals every load, and lists the earlier ones on request', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  const shift = await company.addShift(worker);
  await company.addLoads(
    worker,
    shift,
    Array.from({ length: 20 }, () => ({ at: shift.startAt, quantity: 0.1 })),
  );
  await signIn(page, server, worker.email);
  await expect(part(page, 'material-total')).toContainText(/20\s×2\st/);
  await expect(part(page, 'load-row')).toHaveCount(8);
  await button(page, 'Show all of today’s loads').click();
  await expect(part(page, 'load-row')).toHaveCount(20);
});

test('a worker with no sites is told to ask the foreman', async ({ page, server, company }) => {
  await company.admin.api.write('site', [
    { ...company.site, status: 'archived', updatedAt: new Date().toISOString() },
  ]);
  await signIn(page, server, (await company.invite('worker')).email);
  await expect(text(page, 'Ask your foreman to add a site')).toBeVisible();
  await expect(button(page, 'Add site')).toHaveCount(0);
});

test('a load is corrected and deleted from Today, and leaving changes behind asks first', async ({
  page,
  server,
  company,
}) => {
  await signIn(page, server, (await company.invite('worker')).email);
  await checkIn(page);
  await addLoad(page, '18.5');

  await part(page, 'load-row').click();
  await field(page, 'Quantity').fill('19');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(part(page, 'load-row')).toContainText('19 t');

  await part(page, 'load-row').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete load').click();
  await expect(text(page, 'No loads yet')).toBeVisible();
});

test('history totals days and weeks, and fetches older days on request', async ({
  page,
  context,
  server,
  company,
}) => {
  const worker = await returningWorker(company);
  const startAt = floorToMinute(Date.now() - 45 * DAY_MS);
  const old = await company.addShift(worker, { startAt, endAt: addMinutes(startAt, 135) });
  await company.addLoads(worker, old, [{ quantity: 7, at: startAt }]);
  await signIn(page, server, worker.email);
  await tab(page, 'History').click();
  await expect(part(page, 'history-day')).toHaveText([/8\.00\sh1 load · 18\.5\st/]);

  await context.setOffline(true);
  await button(page, 'Show earlier days').click();
  await expect(text(page, /The server cannot be reached/)).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Show earlier days').click();
  await expect(part(page, 'history-day').filter({ hasText: '2.25' })).toContainText('1 load · 7 t');
  await expect(part(page, 'history-week').filter({ hasText: '2.25' })).toBeVisible();
});

test.describe('on a Finnish device', () => {
  test.use({ locale: 'fi-FI' });

  test('the app is in Finnish until English is chosen, and remembers the choice', async ({
    page,
    server,
    company,
  }) => {
    const worker = await returningWorker(company);
    await page.goto('/');
    await field(page, 'Sähköposti').fill(` ${worker.email.toUpperCase()} `);
    await page.keyboard.press('Enter');
    await field(page, 'Koodi').fill((await server.codeFor(worker.email)).replace(/^\d{3}/, '$& '));
    await page.keyboard.press('Enter');
    await tab(page, 'Historia').click();
    await expect(part(page, 'history-day')).toContainText('1 kuorma · 18,5 t');
    await expect(page.locator('html')).toHaveAttribute('lang', 'fi');

    await tab(page, 'Profiili').click();
    await choice(page, 'English').press('Space');
    await page.reload();
    await expect(heading(page, 'Profile')).toBeVisible();
  });
});
