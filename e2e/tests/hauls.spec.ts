import { addMinutes, toInstant, type Load } from '@earthworks/shared';
import { addLoad, button, field, part, signIn, text } from '../support/app';
import {
  closeFromOffice,
  midShift,
  pastTime,
  pauseInTapping,
  syncNow,
  tapKeys,
  tapsIn,
  tile,
} from '../support/cab';
import type { SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';

async function clayOut(company: SeededCompany): Promise<Partial<Load>> {
  const { id: materialId } = await company.addMaterial({ name: 'Clay', defaultUnit: 'm3' });
  const { id: otherSiteId } = await company.addSite({ name: 'Quarry tip' });
  return { materialId, otherSiteId, direction: 'out', unit: 'm3', quantity: 12 };
}

test('digits aside, a usual load takes 1 tap, a weighed one 2, and one with a ticket 3', async ({
  page,
  server,
  company,
}) => {
  const clay = await clayOut(company);
  const loads = [18.42, 19.06, 17.88, 18.95].flatMap((quantity) => [{ quantity }, clay]);
  const { worker } = await midShift({ page, server, company }, loads);
  await expect(part(page, 'load-tile')).toHaveText([
    /^__\st in.*Crushed rock/,
    /^12\sm³ out.*Clay → Quarry tip/,
  ]);

  expect(await tapsIn(page, () => tile(page, 'Clay').tap())).toBe(1);
  await expect(part(page, 'saved-line')).toContainText('Saved 12 m³ Clay');

  const weighed = await tapsIn(page, async () => {
    await tile(page, 'rock').tap();
    await expect(field(page, 'Quantity')).toHaveValue('');
    await tapKeys(page, '18.88');
    await button(page, 'Save').tap();
    await expect(part(page, 'saved-line')).toContainText('Saved 18.88 t');
  });
  expect(weighed - '18.88'.length).toBe(2);

  const withTicket = await tapsIn(page, async () => {
    await tile(page, 'rock').tap();
    await tapKeys(page, '19.1');
    await field(page, 'Ticket').tap();
    await tapKeys(page, '50107');
    await button(page, 'Save').tap();
    await expect(part(page, 'load-row').first()).toContainText('50107');
  });
  expect(withTicket - '19.150107'.length).toBe(3);

  await expect
    .poll(async () => (await worker.api.loads()).loads.slice(0, 3))
    .toMatchObject([{ quantity: 19.1, ticket: '50107' }, { quantity: 18.88, ticket: null }, clay]);
});

test('the keypad offers tonnes for kilograms, and asks about a slip, a used ticket and leaving', async ({
  page,
  server,
  company,
}) => {
  await midShift({ page, server, company }, [
    { quantity: 20 },
    { quantity: 20 },
    { quantity: 20, ticket: 'T-7' },
  ]);
  await tile(page, 'rock').click();
  await tapKeys(page, '18420');
  await button(page, 'Save').click();
  await expect(text(page, /at most 1000/)).toBeVisible();
  await button(page, /^Use 18.42\st$/).click();
  await expect(field(page, 'Quantity')).toHaveValue('18.42');

  await field(page, 'Ticket').click();
  await button(page, 'ABC').click();
  await page.keyboard.type('t-7');
  await button(page, 'Close').click();
  await button(page, 'Close').click();
  await expect(text(page, 'This load is not saved')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, /Ticket t-7 is already on 20\st Crushed rock/)).toBeVisible();

  await field(page, 'Ticket').fill('T-8');
  await field(page, 'Quantity').fill('1,85');
  await button(page, 'Save').click();
  await expect(text(page, /Is 1.85\st right\? That is far from the usual 20\st/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByTestId('load-row')).toHaveCount(3);
  await button(page, /^Yes, save 1.85/).click();
  await expect(part(page, 'saved-line')).toContainText('Saved 1.85 t');

  await tile(page, 'rock').click();
  await expect(field(page, 'Ticket')).toHaveValue('');
  await page.keyboard.type('20');
  await page.keyboard.press('Enter');
  await expect(part(page, 'saved-line')).toContainText('Saved 20 t');
});

test('a usual haul takes another quantity from its second target, and then has a tile for each', async ({
  page,
  server,
  company,
}) => {
  await midShift({ page, server, company }, [{ quantity: 12 }]);
  await part(page, 'other-quantity').tap();
  await tapKeys(page, '11');
  await button(page, 'Save').dblclick({ delay: 40 });
  await expect(part(page, 'load-tile')).toHaveText([/^12\st/, /^11\st/]);
  await expect(part(page, 'load-row')).toHaveCount(2);
});

test('a keypad that is open when its material is archived saves nothing', async ({
  page,
  server,
  company,
}) => {
  await midShift({ page, server, company }, [{ ticket: 'T-1' }]);
  await tile(page, 'rock').click();
  await tapKeys(page, '18');
  await company.admin.api.write('material', [
    { ...company.material, status: 'archived', updatedAt: toInstant(Date.now()) },
  ]);
  await syncNow(page);
  await expect(page.getByTestId('load-tile')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(text(page, /has been archived/)).toBeVisible();
  await expect(field(page, 'Quantity')).toHaveValue('18');
});

test('a weight that is being typed when the office closes the shift can still be saved', async ({
  page,
  server,
  company,
}) => {
  const { worker, shift } = await midShift({ page, server, company }, [{ ticket: 'T-1' }]);
  await tile(page, 'rock').click();
  await tapKeys(page, '18');
  await closeFromOffice({ page, company }, shift);
  await expect(page.getByTestId('open-shift')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await worker.api.loads()).loads[0])
    .toMatchObject({ quantity: 18, shiftId: shift.id });
});

test('the slow second half of a double tap saves no tile that has come under the finger', async ({
  page,
  server,
  company,
}) => {
  await midShift({ page, server, company }, [{ quantity: 12 }]);
  const spot = (await tile(page, 'rock').boundingBox())!;
  const tapSpot = () => page.touchscreen.tap(spot.x + 40, spot.y + spot.height / 2);
  await button(page, 'New load').click();
  await expect(field(page, 'Quantity')).toBeVisible();
  await field(page, 'Quantity').fill('13');
  await button(page, 'Done').click();
  await expect(button(page, 'Discard')).toBeVisible();

  await page.clock.pauseAt(pastTime('10:30'));
  await tapSpot();
  await page.clock.runFor(500);
  await expect(tile(page, 'rock')).toBeVisible();
  await tapSpot();
  await page.clock.resume();
  await pauseInTapping(page);
  await expect(part(page, 'load-row')).toHaveCount(1);
  await tapSpot();
  await expect(part(page, 'load-row')).toHaveCount(2);
});

test('yesterday’s tile saves on today’s truck', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  const truck = await company.addVehicle({ registration: 'XYZ-789' });
  const startAt = pastTime('07:00');
  await company.addLoads(
    worker,
    await company.addShift(worker, { startAt, endAt: addMinutes(startAt, 480) }),
    [{}],
  );
  const shift = await company.addShift(worker, { vehicleId: truck.id });
  await signIn(page, server, worker.email);
  await tile(page, 'rock').tap();
  await expect
    .poll(async () => (await worker.api.loads({ shiftId: shift.id })).loads)
    .toMatchObject([{ vehicleId: truck.id }]);
});

test('on a shift with no vehicle a load takes the last one used, and names it', async ({
  page,
  server,
  company,
}) => {
  await company.addVehicle({ registration: 'AAA-111' });
  await midShift({ page, server, company }, [{}], { vehicleId: null });
  await expect(part(page, 'load-tile')).toContainText('ABC-123');
  await addLoad(page, '17');
  await expect(part(page, 'load-row').first()).toContainText(/17\st.*ABC-123/);
});

test('five counted trucks have a tile, a named row and a count each, in a third of the screen', async ({
  page,
  server,
  company,
}) => {
  const clay = await clayOut(company);
  const loads = [];
  for (const number of [1, 2, 3, 4, 5])
    loads.push({ ...clay, vehicleId: (await company.addVehicle({ registration: `TRK-${number}` })).id });
  await midShift({ page, server, company }, loads);
  await expect(part(page, 'load-tile')).toHaveText([/TRK-3/, /TRK-4/, /TRK-1/, /TRK-2/]);

  await button(page, '1 more').tap();
  await pauseInTapping(page);
  await tile(page, 'TRK-5').tap();
  await expect(part(page, 'saved-line')).toContainText('TRK-5');
  await expect(part(page, 'load-row').first()).toContainText('TRK-5');
  await expect(part(page, 'vehicle-total')).toHaveText([
    /TRK-11\s×/,
    /TRK-21\s×/,
    /TRK-31\s×/,
    /TRK-41\s×/,
    /TRK-52\s×24\sm³/,
  ]);
  await expect(part(page, 'load-tile')).toHaveText([/TRK-3/, /TRK-4/, /TRK-1/, /TRK-2/]);

  const top = (await part(page, 'saved-line').boundingBox())!.y;
  const bottom = (await page.getByRole('tablist').boundingBox())!.y;
  expect(bottom - top).toBeLessThanOrEqual(844 / 3);
});
