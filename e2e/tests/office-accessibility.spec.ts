import { randomUUID } from 'node:crypto';
import { addMinutes, dayOf } from '@earthworks/shared';
import { signIn, text } from '../support/app';
import { seriousFaults } from '../support/axe';
import { companyTime, ZONE, type SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';

/** Fills every screen, and gives each one's address with a text that shows it has loaded. */
async function seedScreens(company: SeededCompany): Promise<Record<string, string>> {
  const driver = await company.addMember('worker');
  const startAt = companyTime(dayOf(Date.now(), ZONE), '07:00');
  await company.configure({ trackingPolicy: 'optional' });
  const shift = await company.addShift(driver, { startAt, endAt: addMinutes(startAt, 480), tracking: true });
  await company.addLoads(driver, shift, [{}]);
  await driver.api.addPoints(
    [0, 1, 20].map((minute) => ({
      id: randomUUID(),
      shiftId: shift.id,
      lat: 60 + minute / 500,
      lon: 25,
      accuracyM: 10,
      at: addMinutes(startAt, minute),
    })),
  );
  await company.admin.api.send('POST', '/integration-keys', { label: 'Payroll 1' });
  return {
    '/office': 'Company settings',
    '/office/loads': 'Driver 1',
    '/office/shifts': 'Driver 1',
    '/office/billing': 'Driver 1',
    [`/office/route/${shift.id}`]: 'No points for over 5 minutes',
    '/office/registers': 'North Road Culvert',
    [`/office/register/site?id=${company.site.id}`]: 'Edit site',
    '/office/register/vehicle': 'Excavator',
    '/office/register/material': 'Default unit',
    '/office/team': 'Driver 1',
    '/office/invite': 'Name (optional)',
    [`/office/member/${driver.id}`]: 'Deactivate',
    '/office/settings': 'Location tracking',
    '/office/keys': 'Payroll 1',
  };
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no serious fault on the office screens, ${colorScheme}`, async ({
    page,
    server,
    company,
  }) => {
    test.slow();
    const screens = await seedScreens(company);
    await page.emulateMedia({ colorScheme });
    await signIn(page, server, company.admin.email);
    for (const [path, content] of Object.entries(screens)) {
      await page.goto(path);
      await expect(text(page, content)).toBeVisible();
      expect.soft(await seriousFaults(page), path).toEqual([]);
    }
  });
}
