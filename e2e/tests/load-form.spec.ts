import { toInstant } from '@earthworks/shared';
import { button, choice, field, part, signIn, text } from '../support/app';
import { midShift, pastTime, pick, syncNow, tile } from '../support/cab';
import { expect, test } from '../support/fixtures';

const ROCK = 'Crushed rock 0–32';

test('New load fits the screen, and leads with the worker’s own materials', async ({
  page,
  server,
  company,
}) => {
  const [gravel, old] = [
    await company.addMaterial({ name: 'Washed gravel 8–16' }),
    await company.addMaterial({ name: 'Old mix', status: 'archived' }),
  ];
  for (const name of ['Asphalt', 'Ballast', 'Boulders']) await company.addMaterial({ name });
  await midShift({ page, server, company }, [{}, { materialId: gravel.id }, { materialId: old.id }]);
  await button(page, 'New load').click();
  await expect(page.getByRole('radiogroup', { name: 'Material' }).getByRole('radio')).toHaveText([
    gravel.name,
    ROCK,
  ]);

  await button(page, 'All materials').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /gravel/,
    /rock/,
    /Asphalt/,
    /Ballast/,
    /Boulders/,
  ]);
  await page.getByRole('radio', { name: 'Asphalt' }).click();
  await expect(choice(page, 'Asphalt')).toBeChecked();
  await field(page, 'Quantity').fill('9');
  await button(page, 'Save').click();
  await expect(part(page, 'saved-line')).toBeVisible();
  await expect(field(page, 'Note')).toBeInViewport({ ratio: 1 });
  await expect(choice(page, 'Asphalt')).toBeInViewport({ ratio: 1 });
});

test('a material brings back its haul, a load can go to another site, and Repeat last takes no ticket', async ({
  page,
  server,
  company,
}) => {
  const clay = await company.addMaterial({ name: 'Clay', defaultUnit: 'm3' });
  const [quarry, airfield] = [
    await company.addSite({ name: 'Quarry' }),
    await company.addSite({ name: 'Airfield' }),
  ];
  const { worker } = await midShift({ page, server, company }, [
    { otherSiteId: quarry.id },
    { materialId: clay.id, unit: 'm3', direction: 'out' },
  ]);
  await expect(part(page, 'load-tile')).toHaveText([/rock 0–32 ← Quarry/, /Clay/]);

  await button(page, 'New load').click();
  await choice(page, ROCK).click();
  await expect(choice(page, 'In')).toBeChecked();
  await expect(button(page, 'From: Quarry')).toBeVisible();
  await pick(page, 'Site', 'Airfield');
  await button(page, /^Last time 18.5/).click();
  await field(page, 'Ticket').fill('T-1');
  await field(page, 'Note').fill('Gate 2');
  await button(page, 'Save').click();
  await expect(part(page, 'saved-line')).toContainText('Airfield');
  await expect(button(page, 'Site: North Road Culvert')).toBeVisible();

  await button(page, 'Repeat last').click();
  await expect(field(page, 'Ticket')).toHaveValue('');
  await expect(field(page, 'Note')).toHaveValue('Gate 2');
  await expect(field(page, 'Note')).toBeInViewport({ ratio: 1 });
  await field(page, 'Ticket').fill('T-1');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Ticket T-1 is already on');
  await expect
    .poll(async () => (await worker.api.loads({ siteId: airfield.id })).loads)
    .toMatchObject([{ quantity: 18.5, otherSiteId: quarry.id, ticket: 'T-1' }]);
});

test('an open form gives up a vehicle that is archived, and picks no other', async ({
  page,
  server,
  company,
}) => {
  await company.addVehicle({ registration: 'XYZ-789' });
  await midShift({ page, server, company }, [{}]);
  await button(page, 'New load').click();
  await button(page, 'Repeat last').click();
  await company.admin.api.write('vehicle', [
    { ...company.vehicle, status: 'archived', updatedAt: toInstant(Date.now()) },
  ]);
  await syncNow(page);
  await expect(button(page, 'Vehicle: Choose')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose a vehicle.')).toBeVisible();
});

test('Repeat last leaves behind an earlier shift’s vehicle and note', async ({ page, server, company }) => {
  const worker = await company.addMember('worker');
  const [tip, truck] = [
    await company.addSite({ name: 'Tip' }),
    await company.addVehicle({ registration: 'XYZ-9' }),
  ];
  const earlier = await company.addShift(worker, { startAt: pastTime('07:00'), endAt: pastTime('15:00') });
  await company.addLoads(worker, earlier, [{ otherSiteId: tip.id, note: 'Ticket 4471' }]);
  const shift = await company.addShift(worker, { siteId: tip.id, vehicleId: truck.id });
  await signIn(page, server, worker.email);
  await button(page, 'New load').click();
  await button(page, 'Repeat last').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await worker.api.loads({ shiftId: shift.id })).loads)
    .toMatchObject([{ quantity: 18.5, vehicleId: truck.id, otherSiteId: null, note: '' }]);
});

test('a typed time names another day, and puts the load on the shift that covers it', async ({
  page,
  server,
  company,
}) => {
  const { worker, shift } = await midShift({ page, server, company }, [{}]);
  const quarry = await company.addSite({ name: 'Quarry' });
  const yesterday = await company.addShift(worker, {
    startAt: pastTime('07:00', -1),
    endAt: pastTime('15:00', -1),
    siteId: quarry.id,
  });
  await page.clock.setSystemTime(pastTime('07:30'));
  await syncNow(page);
  await button(page, 'New load').click();
  await button(page, 'Repeat last').click();
  await field(page, 'Time').fill('14:20');
  const day = new Date(yesterday.startAt).toLocaleDateString('en-GB', { day: 'numeric', month: 'short' });
  await expect(text(page, new RegExp(`${day}.*Goes on the shift 07:00–15:00`))).toBeVisible();
  await expect(button(page, 'Site: Quarry')).toBeVisible();
  await button(page, 'Save · 14:20').click();
  await expect(part(page, 'saved-line')).toContainText('14:20');

  await button(page, 'Repeat last').click();
  await field(page, 'Time').fill('645');
  await expect(text(page, /outside the load’s shift/)).toBeVisible();
  await button(page, 'Save · 06:45').click();
  await expect
    .poll(async () => (await worker.api.loads()).loads.slice(1))
    .toMatchObject([
      { at: pastTime('06:45'), shiftId: shift.id },
      { at: pastTime('14:20', -1), shiftId: yesterday.id, siteId: quarry.id },
    ]);
});

test.describe('in a browser that uses AM and PM', () => {
  test.use({ locale: 'en-US' });

  test('times are typed and shown in 24-hour form, and one that cannot be read saves nothing', async ({
    page,
    server,
    company,
  }) => {
    await midShift({ page, server, company }, [{}]);
    await part(page, 'load-row').click();
    await field(page, 'Time').click();
    await field(page, 'Time').clear();
    await page.keyboard.type('25:00');
    await button(page, 'Save').click();
    await expect(text(page, /“25:00” is not a time/)).toBeVisible();
    await expect(field(page, 'Time')).toHaveValue('07:00');

    await field(page, 'Time').fill('1.05 pm');
    await field(page, 'Note').click();
    await expect(field(page, 'Time')).toHaveValue('13:05');
  });
});

test('a correction keeps its unit and what is being typed, and sends only what was changed', async ({
  page,
  server,
  company,
}) => {
  const clay = await company.addMaterial({ name: 'Clay', defaultUnit: 'm3' });
  const { worker, loads } = await midShift({ page, server, company }, [{ quantity: 21.373 }]);
  await part(page, 'load-row').click();
  await choice(page, 'Clay').click();
  await expect(choice(page, 't')).toBeChecked();
  await field(page, 'Note').click();
  await page.keyboard.type('Wet lo');

  await company.admin.api.write('load', [{ ...loads[0]!, ticket: 'T-9', updatedAt: toInstant(Date.now()) }]);
  await syncNow(page);
  await expect(field(page, 'Ticket')).toHaveValue('T-9');
  await page.keyboard.type('ad');
  await expect(field(page, 'Note')).toHaveValue('Wet load');

  await button(page, 'Save').click();
  await expect(tile(page, 'Clay')).toBeVisible();
  await expect
    .poll(async () => (await worker.api.loads()).loads)
    .toMatchObject([{ materialId: clay.id, quantity: 21.373, unit: 't', ticket: 'T-9', note: 'Wet load' }]);
});

test('a foreman’s edit may use an archived material, and keeps what the driver changed meanwhile', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  const old = await company.addMaterial({ name: 'Old mix', status: 'archived' });
  const [load] = await company.addLoads(worker, await company.addShift(worker), [
    { quantity: 7, unit: 'm3' },
  ]);
  await signIn(page, server, company.admin.email);
  await page.goto(`/load/${load!.id}`);
  await field(page, 'Note').fill('Checked');
  await button(page, 'All materials').click();
  await page.getByRole('radio', { name: /Old mix.*Archived/ }).click();
  await worker.api.write('load', [{ ...load!, quantity: 8, updatedAt: toInstant(Date.now()) }]);
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await worker.api.loads()).loads)
    .toMatchObject([{ quantity: 8, unit: 'm3', note: 'Checked', materialId: old.id }]);
});

test('on a night shift, a load at 00:05 corrected to 23:55 is ten minutes earlier', async ({
  page,
  server,
  company,
}) => {
  const night = { startAt: pastTime('22:00', -1), endAt: pastTime('06:00') };
  const { worker, loads } = await midShift({ page, server, company }, [{ at: pastTime('00:05') }], night);
  await page.goto(`/load/${loads[0]!.id}`);
  await field(page, 'Time').fill('23:55');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await worker.api.loads()).loads)
    .toMatchObject([{ at: pastTime('23:55', -1) }]);
});
