import { button, choice, field, part, text } from '../support/app';
import { closeFromOffice, midShift, pastTime, pauseInTyping, pick } from '../support/cab';
import { expect, test } from '../support/fixtures';

const ROCK = 'Crushed rock 0–32';

test('leaving a filled form asks to save, keep or discard it, and Today shows a kept draft', async ({
  page,
  server,
  company,
}) => {
  await midShift({ page, server, company }, []);
  await button(page, 'New load').click();
  await field(page, 'Quantity').fill('12');
  await button(page, 'Done').click();
  await button(page, 'Save load').click();
  await expect(text(page, 'Choose a material.')).toBeVisible();
  await choice(page, ROCK).click();
  await button(page, 'Done').click();
  await button(page, 'Keep as a draft').click();
  await expect(page).toHaveURL('/');

  await page.reload();
  await button(page, 'Finish your draft').click();
  await expect(field(page, 'Quantity')).toHaveValue('12');
  await button(page, 'Back').click();
  await button(page, 'Save load').click();
  await expect(part(page, 'load-row')).toContainText('12 t');

  await button(page, 'New load').click();
  await field(page, 'Quantity').fill('13');
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(button(page, 'New load')).toBeVisible();
  await expect(part(page, 'load-row')).toHaveCount(1);
});

test('a draft is written after a pause, not for each key', async ({ page, server, company }) => {
  await midShift({ page, server, company }, []);
  await button(page, 'New load').click();
  await field(page, 'Note').click();
  const drafts = await page.evaluateHandle(() => {
    const written: unknown[] = [];
    // eslint-disable-next-line @typescript-eslint/unbound-method -- It is called on its own store.
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value: unknown, key) {
      if (typeof key === 'string' && key.includes('load-draft')) written.push(value);
      return put.call(this, value, key);
    };
    return written;
  });

  await page.clock.pauseAt(pastTime('10:30'));
  await page.keyboard.type('Wet load');
  await page.clock.resume();
  await expect.poll(() => drafts.jsonValue()).toEqual([expect.stringContaining('Wet load')]);
});

test('two forms that share a draft save two loads', async ({ page, context, server, company }) => {
  const { worker } = await midShift({ page, server, company }, []);
  await button(page, 'New load').click();
  await choice(page, ROCK).click();
  await pauseInTyping(page);
  const other = await context.newPage();
  await other.goto('/load/new');
  await expect(choice(other, ROCK)).toBeChecked();

  for (const [form, quantity] of [
    [other, '11'],
    [page, '13'],
  ] as const) {
    await field(form, 'Quantity').fill(quantity);
    await button(form, 'Save').click();
    await expect(field(form, 'Quantity')).toHaveValue('');
  }
  await expect
    .poll(async () => (await worker.api.loads()).totals)
    .toEqual([{ unit: 't', quantity: 24, count: 2 }]);
});

test('a kept draft keeps its typed time', async ({ page, server, company }) => {
  await midShift({ page, server, company }, []);
  await button(page, 'New load').click();
  await field(page, 'Quantity').fill('12');
  await field(page, 'Time').fill('09:55');
  await pauseInTyping(page);

  await page.clock.setFixedTime(pastTime('11:05'));
  await page.reload();
  await expect(field(page, 'Quantity')).toHaveValue('12');
  await expect(button(page, 'Save · 09:55')).toBeVisible();
});

test('a draft left at check-out is saved on its own day, site and truck', async ({
  page,
  server,
  company,
}) => {
  await company.addVehicle({ registration: 'XYZ-789' });
  const { worker, shift } = await midShift({ page, server, company }, [{}]);
  await page.clock.setFixedTime(pastTime('10:05'));
  await button(page, 'New load').click();
  await button(page, 'Repeat last').click();
  await button(page, 'Done').click();
  await button(page, 'Keep as a draft').click();
  await expect(page).toHaveURL('/');
  await page.clock.setFixedTime(pastTime('15:00'));
  await page.reload();
  await button(page, 'Check out').click();
  await button(page, 'Confirm check-out').click();
  await expect(button(page, 'Check in')).toBeVisible();
  await expect(button(page, 'Finish your draft')).toBeVisible();

  await page.clock.setFixedTime(pastTime('07:00', 1));
  await page.reload();
  await button(page, 'Check in').click();
  await pick(page, 'Vehicle', 'XYZ-789');
  await button(page, /^Check in at /).click();
  await expect(part(page, 'open-shift')).toContainText('XYZ-789');
  await button(page, 'Finish your draft').click();
  await expect(text(page, /Goes on the shift 07:00–15:00/)).toBeVisible();
  await button(page, 'Save · 10:05').click();
  await expect
    .poll(async () => (await worker.api.loads()).loads[0])
    .toMatchObject({ at: pastTime('10:05'), shiftId: shift.id, vehicleId: company.vehicle.id });
  await expect(button(page, 'Vehicle: XYZ-789')).toBeVisible();
});

test('a draft keeps its site through a switch in the same minute', async ({ page, server, company }) => {
  await company.addSite({ name: 'Quarry' });
  await midShift({ page, server, company }, [{}]);
  await page.clock.setFixedTime(pastTime('10:05'));
  await button(page, 'New load').click();
  await button(page, 'Repeat last').click();
  await button(page, 'Done').click();
  await button(page, 'Keep as a draft').click();
  await button(page, 'Switch').click();
  await choice(page, /Quarry/).click();
  await button(page, /^Switch to/).click();
  await button(page, 'Finish your draft').click();
  await expect(button(page, 'Site: North Road Culvert')).toBeVisible();
});

test('a form that is being filled when the office closes the shift can still be saved', async ({
  page,
  server,
  company,
}) => {
  const { worker, shift } = await midShift({ page, server, company }, []);
  await button(page, 'New load').click();
  await choice(page, ROCK).click();
  await field(page, 'Quantity').fill('12');
  await closeFromOffice({ page, company }, shift);
  await expect(text(page, /outside the load’s shift/)).toBeVisible();
  await button(page, /^Save/).click();
  await expect(part(page, 'saved-line')).toContainText('Saved 12 t');
  await expect.poll(async () => (await worker.api.loads()).loads).toMatchObject([{ shiftId: shift.id }]);
});
