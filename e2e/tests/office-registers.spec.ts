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
