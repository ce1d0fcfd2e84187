import { addDays, dayOf, MINUTE_MS, routeSchema } from '@earthworks/shared';
import { button, choice, field, heading, part, signIn, text } from '../support/app';
import { companyTime, ZONE } from '../support/company';
import { expect, test } from '../support/fixtures';
import { chooseDates, expectRows, filterBy, openOffice, rowButton, sheet } from '../support/office';

test('acceptance 7: a search by site and person shows only their loads, with totals per unit', async ({
  page,
  server,
  company,
}) => {
  const [first, second, foreman] = [
    await company.addMember('worker'),
    await company.addMember('worker'),
    await company.addMember('foreman'),
  ];
  const quarry = await company.addSite({ name: 'Quarry Road' });
  const clay = await company.addMaterial({ name: 'Clay', defaultUnit: 'm3' });
  const morning = { startAt: companyTime('2026-03-16', '07:00'), endAt: companyTime('2026-03-16', '11:00') };
  const afternoon = {
    startAt: companyTime('2026-03-16', '12:00'),
    endAt: companyTime('2026-03-16', '16:00'),
    siteId: quarry.id,
  };
  await company.addLoads(first, await company.addShift(first, morning), [
    { quantity: 18.5 },
    { quantity: 17.25 },
    { quantity: 12, unit: 'm3', materialId: clay.id, direction: 'out' },
  ]);
  await company.addLoads(first, await company.addShift(first, afternoon), [{ quantity: 100 }]);
  await company.addLoads(second, await company.addShift(second, morning), [{ quantity: 200 }]);
  await company.addLoads(second, await company.addShift(second, afternoon), [{ quantity: 400 }]);

  await signIn(page, server, foreman.email);
  await openOffice(page, 'Loads');
  await chooseDates(page, '2026-03-16', '2026-03-16');
  await expect(part(page, 'unit-total')).toHaveText(['735.75 t', '12 m³']);

  await filterBy(page, 'Site', 'North Road Culvert');
  await filterBy(page, 'Person', 'Driver 1');
  await expect(part(page, 'unit-total')).toHaveText(['35.75 t', '12 m³']);
  await expectRows(page, 'load-row', [
    /Clay.* 12 m³ .*Driver 1.*North Road Culvert/,
    /Crushed rock.* 17.25 t .*Driver 1.*North Road Culvert/,
    /Crushed rock.* 18.5 t .*Driver 1.*North Road Culvert/,
  ]);
});

test('acceptance 8: shifts on Monday and Wednesday make one billing row for week 12', async ({
  page,
  server,
  company,
}) => {
  const driver = await company.addMember('worker');
  await company.addShift(driver, {
    startAt: companyTime('2026-03-16', '07:00'),
    endAt: companyTime('2026-03-16', '15:40'),
    breakMinutes: 30,
  });
  await company.addShift(driver, {
    startAt: companyTime('2026-03-18', '07:00'),
    endAt: companyTime('2026-03-18', '15:07'),
  });

  await signIn(page, server, company.admin.email);
  await openOffice(page, 'Billing summary');
  await chooseDates(page, '2026-03-01', '2026-03-31');
  await choice(page, 'Hours per worker').click();
  await filterBy(page, 'Period', 'By week');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Week 12 · 2026']);
  await expectRows(page, 'billing-row', [/^Driver 1 16.25 h 16:17$/]);
});

test('acceptance 10: the route shows the points of a tracked shift, and none from after check-out', async ({
  page,
  context,
  server,
  company,
}) => {
  await company.configure({ trackingPolicy: 'optional' });
  const { admin } = company;
  const start = Date.parse(companyTime(addDays(dayOf(Date.now(), ZONE), -1), '09:00'));
  const latitudeAt = (minute: number) => 60 + minute / 500;
  const moveAt = async (minute: number) => {
    await page.clock.setFixedTime(start + minute * MINUTE_MS);
    await context.setGeolocation({ latitude: latitudeAt(minute), longitude: 25, accuracy: 10 });
  };
  await context.grantPermissions(['geolocation']);
  // Shows on the page which fix the app has been given, and whether it is still listening.
  await context.addInitScript(() => {
    const watches = new Set<number>();
    const { geolocation } = navigator;
    const [watch, clear] = [
      geolocation.watchPosition.bind(geolocation),
      geolocation.clearWatch.bind(geolocation),
    ];
    const show = (name: string, value: number) => (document.documentElement.dataset[name] = String(value));
    geolocation.watchPosition = (onFix, ...rest) => {
      const id = watch(
        (fix) => {
          onFix(fix);
          show('latitude', fix.coords.latitude);
        },
        ...rest,
      );
      show('watches', watches.add(id).size);
      return id;
    };
    geolocation.clearWatch = (id) => {
      clear(id);
      watches.delete(id);
      show('watches', watches.size);
    };
  });
  const html = page.locator('html');

  await moveAt(0);
  await signIn(page, server, admin.email);
  await button(page, 'Check in').click();
  await page.getByRole('switch', { name: 'Track my location' }).click();
  await button(page, /^Check in at /).click();
  await button(page, 'Allow tracking').click();
  await expect(html).toHaveAttribute('data-latitude', '60');
  for (const minute of [1, 2, 3]) {
    await moveAt(minute);
    await expect(html).toHaveAttribute('data-latitude', String(latitudeAt(minute)));
  }

  await button(page, 'Check out').click();
  await field(page, 'End').fill('09:03');
  await button(page, 'Confirm check-out').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(html).toHaveAttribute('data-watches', '0');
  await moveAt(4);
  await moveAt(5);

  await expect.poll(async () => (await admin.api.shifts()).shifts[0]?.state).toBe('closed');
  const [shift] = (await admin.api.shifts()).shifts;
  const storedLatitudes = async () =>
    (await admin.api.read(routeSchema, 'GET', `/shifts/${shift!.id}/points`)).points.map(({ lat }) => lat);
  await expect.poll(storedLatitudes).toEqual([0, 1, 2, 3].map(latitudeAt));

  await openOffice(page, 'Shifts');
  await part(page, 'shift-row').click();
  await button(page, /^Route/).click();
  await expect(page.getByRole('img', { name: 'Drawing of the route' })).toBeVisible();
  await expect(part(page, 'route-points')).toHaveText('4');
  await expect(part(page, 'route-distance')).toHaveText('667 m');
  await expect(part(page, 'route-time')).toHaveText('0:03');
});

test('acceptance 12: a revoked integration key is refused as unauthorised', async ({
  page,
  context,
  server,
  company,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, server, company.admin.email);
  await openOffice(page, 'Company settings');
  await rowButton(page, 'Integration keys').click();
  await field(page, 'Key label').fill('Payroll');
  await button(page, 'Create key').click();

  const key = await part(page, 'issued-key').innerText();
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(key);
  const readLoads = async () =>
    (await fetch(`${server.url}/api/integration/loads`, { headers: { authorization: `Bearer ${key}` } }))
      .status;
  expect(await readLoads()).toBe(200);

  await button(page, 'Done').click();
  await expect(page.getByText(key)).toHaveCount(0);
  await page.getByRole('group', { name: 'Payroll' }).getByRole('button', { name: 'Revoke' }).click();
  await sheet(page).getByRole('button', { name: 'Revoke' }).click();
  await expect(text(page, /^Revoked /)).toBeVisible();
  expect(await readLoads()).toBe(401);
});
