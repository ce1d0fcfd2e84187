import { randomUUID } from 'node:crypto';
import { registersSchema } from '@earthworks/shared';
import { button, choice, field, heading, part, signIn, tab, text } from '../support/app';
import type { SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';
import { expectRows, openOffice, rowButton } from '../support/office';

const registersOf = (company: SeededCompany) => company.admin.api.read(registersSchema, 'GET', '/registers');

test.beforeEach(async ({ page, server, company }) => {
  await signIn(page, server, (await company.addMember('foreman')).email);
  await openOffice(page, 'Registers');
});

test('a foreman adds a site, a vehicle and a material with no network, and each arrives once', async ({
  page,
  context,
  company,
}) => {
  await context.setOffline(true);
  await button(page, 'Add site').click();
  await field(page, 'Name').fill('  Äänekoski quarry ');
  await field(page, 'Customer (optional)').fill('Customer 1');
  await field(page, 'Latitude (optional)').fill('62,6');
  await field(page, 'Longitude (optional)').fill('25.73');
  await button(page, 'Save').dblclick();
  await expectRows(page, 'register-row', [/^Äänekoski quarry Customer 1 \w/, /^North Road Culvert$/]);

  await choice(page, 'Vehicles').click();
  await button(page, 'Add vehicle').click();
  await field(page, 'Registration').fill('EXC-7');
  await choice(page, 'Excavator').click();
  await button(page, 'Save').click();

  await choice(page, 'Materials').click();
  await button(page, 'Add material').click();
  await field(page, 'Name').fill('Clay');
  await choice(page, 'm³').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Registers')).toBeVisible();

  await context.setOffline(false);
  await expectRows(page, 'register-row', [/^Clay m³$/, /^Crushed rock 0–32 t$/]);
  const { sites, vehicles, materials } = await registersOf(company);
  expect(sites.filter(({ id }) => id !== company.site.id)).toMatchObject([
    { name: 'Äänekoski quarry', customerName: 'Customer 1', address: null, lat: 62.6, lon: 25.73 },
  ]);
  expect(vehicles.filter(({ id }) => id !== company.vehicle.id)).toMatchObject([
    { registration: 'EXC-7', label: null, type: 'excavator' },
  ]);
  expect(materials.filter(({ id }) => id !== company.material.id)).toMatchObject([
    { name: 'Clay', defaultUnit: 'm3' },
  ]);
});

test('an archived site keeps its edit and is not offered at check-in until it is restored', async ({
  page,
  company,
}) => {
  await rowButton(page, 'North Road Culvert').click();
  await field(page, 'Name').fill('North Road Bridge');
  await button(page, 'Archive').click();
  await expectRows(page, 'register-row', [/^North Road Bridge Archived$/]);
  expect((await registersOf(company)).sites).toMatchObject([{ id: company.site.id, status: 'archived' }]);

  await button(page, 'Back').click();
  await tab(page, 'Today').click();
  await expect(button(page, 'Add site')).toBeVisible();

  await openOffice(page, 'Registers');
  await rowButton(page, 'North Road Bridge').click();
  await button(page, 'Restore').click();
  await expectRows(page, 'register-row', [/^North Road Bridge$/]);
  expect((await registersOf(company)).sites).toMatchObject([{ status: 'active' }]);
});

test('a bad field says what is allowed, and typed text is not lost without a question', async ({ page }) => {
  await button(page, 'Add site').click();
  await field(page, 'Name').fill('x'.repeat(81));
  await field(page, 'Latitude (optional)').fill('60.2');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['Enter 1 to 80 characters.', '−180 to 180']);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Latitude (optional)')).toHaveValue('60.2');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(part(page, 'register-row')).toHaveCount(1);
});

test('a half-edited site keeps the typing when another foreman’s edit arrives', async ({
  page,
  context,
  company,
}) => {
  await rowButton(page, 'North Road Culvert').click();
  await field(page, 'Name').fill('North Road Bridge');
  await context.setOffline(true);
  await company.admin.api.write('site', [
    { ...company.site, address: 'North Road 1', updatedAt: new Date().toISOString() },
  ]);
  await context.setOffline(false);
  await expect(field(page, 'Address (optional)')).toHaveValue('North Road 1');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await registersOf(company)).sites)
    .toMatchObject([{ name: 'North Road Bridge', address: 'North Road 1' }]);
});

test('search ignores case and accents', async ({ page }) => {
  await field(page, 'Search').fill('CÚLVERT');
  await expect(part(page, 'register-row')).toHaveCount(1);
  await field(page, 'Search').fill('bridge');
  await expect(text(page, 'Nothing found')).toBeVisible();
});

test('the address of an unknown entry offers no form', async ({ page }) => {
  await page.goto(`/office/register/site?id=${randomUUID()}`);
  await expect(text(page, /is not yours to see/)).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
});

test('a plate is not added twice, and the form offers the one that is there', async ({ page, company }) => {
  await choice(page, 'Vehicles').click();
  await button(page, 'Add vehicle').click();
  await field(page, 'Registration').fill('XYZ-789');
  await button(page, 'Save and add another').click();
  await expect(text(page, 'XYZ-789 was added.')).toBeVisible();
  await expect(field(page, 'Registration')).toHaveValue('');
  await expect(field(page, 'Registration')).toBeFocused();

  await field(page, 'Registration').fill('xyz 789');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('XYZ-789 is already there.');
  await button(page, 'Open it').click();
  await button(page, 'Archive').click();
  await expect(page.getByRole('alert')).toContainText('but archived');
  await button(page, 'Restore it').click();
  await expectRows(page, 'register-row', [/^ABC-123 Truck$/, /^XYZ-789 Truck$/]);
  expect((await registersOf(company)).vehicles).toHaveLength(2);
});

test('a plate that another foreman has just added is already there', async ({ page, company }) => {
  await company.addVehicle({ registration: 'XYZ-789' });
  await choice(page, 'Vehicles').click();
  const fetched = page.waitForResponse('**/api/changes*', { timeout: 15_000 });
  await button(page, 'Add vehicle').click();
  await (await fetched).finished();
  await field(page, 'Registration').pressSequentially('xyz 789', { delay: 150 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('XYZ-789 is already there.');
});

test('a pasted position fills both fields, and Enter saves', async ({ page, company }) => {
  await rowButton(page, 'North Road Culvert').click();
  await field(page, 'Latitude (optional)').fill('61.4978, 23.7610');
  await expect(field(page, 'Latitude (optional)')).toHaveValue('61.4978');
  await expect(field(page, 'Longitude (optional)')).toHaveValue('23.7610');
  await field(page, 'Latitude (optional)').clear();
  await field(page, 'Latitude (optional)').pressSequentially('60.17 N, 24.94 E');
  await page.keyboard.press('Enter');
  await expect
    .poll(async () => (await registersOf(company)).sites)
    .toMatchObject([{ lat: 60.17, lon: 24.94 }]);
});

test('archiving a site says who is checked in there', async ({ page, company }) => {
  await rowButton(page, 'North Road Culvert').click();
  await company.addShift(await company.addMember('worker'));
  await button(page, 'Archive').click();
  await expect(text(page, /Checked in here now: Driver 1/)).toBeVisible();
  await button(page, 'Archive anyway').click();
  await expectRows(page, 'register-row', [/Archived$/]);
});

test('a rename made offline leaves another foreman’s archiving and customer alone', async ({
  page,
  context,
  company,
}) => {
  await context.setOffline(true);
  const theirs = { status: 'archived', customerName: 'Customer 1' } as const;
  await company.admin.api.write('site', [
    { ...company.site, ...theirs, updatedAt: new Date().toISOString() },
  ]);
  await rowButton(page, 'North Road Culvert').click();
  await field(page, 'Name').fill('North Road Bridge');
  await button(page, 'Save').click();
  await context.setOffline(false);
  await expect
    .poll(async () => (await registersOf(company)).sites)
    .toMatchObject([{ ...theirs, name: 'North Road Bridge' }]);
});
