import { button, choice, field, part, signIn, text } from '../support/app';
import { midShift, pastTime, pauseInTapping, tapsIn } from '../support/cab';
import { expect, test } from '../support/fixtures';

test('a weighed load remembered after check-out takes 5 taps, with no signal', async ({
  page,
  context,
  server,
  company,
}) => {
  const loads = [18.42, 19.06, 17.88].map((quantity) => ({ quantity }));
  const { worker, shift } = await midShift({ page, server, company }, loads, { endAt: pastTime('09:30') });
  await expect(part(page, 'shift-row')).toBeVisible();
  await context.setOffline(true);

  const taps = await tapsIn(page, async () => {
    await part(page, 'shift-row').tap();
    await pauseInTapping(page);
    await button(page, 'Add a missed load').tap();
    await pauseInTapping(page);
    await expect(field(page, 'Quantity')).toHaveValue('');
    await field(page, 'Quantity').tap();
    await page.keyboard.type('18.95');
    await field(page, 'Time').tap();
    await pauseInTapping(page);
    await page.keyboard.type('840');
    await button(page, 'Save · 08:40').tap();
    await expect(part(page, 'saved-line')).toContainText('Saved 18.95 t');
  });
  expect(taps).toBe(5);
  await button(page, 'Done').click();
  await expect(part(page, 'shift-loads').getByTestId('load-row')).toHaveCount(4);

  await context.setOffline(false);
  await expect
    .poll(async () => (await worker.api.loads()).loads[0])
    .toMatchObject({ quantity: 18.95, at: pastTime('08:40'), shiftId: shift.id, enteredBy: null });
});

test('a digit typed before the page’s timers have run replaces the quantity, and is kept', async ({
  page,
  server,
  company,
}) => {
  await midShift({ page, server, company }, [{ quantity: 12 }], { endAt: pastTime('09:30') });
  await part(page, 'shift-row').click();
  await button(page, 'Add a missed load').click();
  await expect(field(page, 'Quantity')).toHaveValue('12');
  await page.evaluate(() => {
    const soon = setTimeout;
    Object.assign(window, { setTimeout: (work: () => void, ms = 0) => soon(work, Math.max(ms, 300)) });
  });
  await field(page, 'Quantity').focus();
  await page.keyboard.type('18.95', { delay: 120 });
  await expect(field(page, 'Quantity')).toHaveValue('18.95');
});

test('a foreman enters a driver’s paper slips in a row, and they say who entered them', async ({
  page,
  context,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  const shift = await company.addShift(worker, {
    startAt: pastTime('07:00', -20),
    endAt: pastTime('15:00', -20),
  });
  await signIn(page, server, (await company.invite('foreman')).email);
  await page.goto(`/shift/${shift.id}`);
  await button(page, 'Add a missed load').click();
  await choice(page, 'Crushed rock 0–32').click();
  await context.setOffline(true);

  for (const [quantity, ticket, time] of [
    ['18,42', 'T-1', '8.10'],
    ['19,06', 'T-2', '9.20'],
  ] as const) {
    await field(page, 'Quantity').fill(quantity);
    await field(page, 'Ticket').fill(ticket);
    await field(page, 'Time').fill(time);
    await button(page, /^Save/).click();
    await expect(field(page, 'Ticket')).toHaveValue('');
  }
  await expect(text(page, /^Driver 1 · .* · 2 loads$/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(part(page, 'load-row')).toHaveText([/09:20.*T-2/, /08:10.*T-1/]);

  await context.setOffline(false);
  const entered = { userId: worker.id, shiftId: shift.id, enteredBy: { displayName: 'Foreman 1' } };
  await expect
    .poll(async () => (await worker.api.loads()).loads)
    .toMatchObject([
      { ...entered, quantity: 19.06, at: pastTime('09:20', -20) },
      { ...entered, ticket: 'T-1' },
    ]);
  await expect(part(page, 'load-row')).toHaveCount(2);
  await expect(part(page, 'load-row').first()).toContainText('Entered by Foreman 1');
});

test('a slip that a foreman has entered for one driver is questioned for another', async ({
  page,
  server,
  company,
}) => {
  await signIn(page, server, (await company.invite('foreman')).email);
  for (const isFirst of [true, false]) {
    const shift = await company.addShift(await company.addMember('worker'), {
      startAt: pastTime('07:00'),
      endAt: pastTime('15:00'),
    });
    await page.goto(`/load/new?shiftId=${shift.id}`);
    await choice(page, 'Crushed rock 0–32').click();
    await field(page, 'Quantity').fill('18');
    await field(page, 'Ticket').fill('50107');
    await button(page, /^Save/).click();
    await expect(text(page, isFirst ? /^Saved 18/ : 'Ticket 50107 is already on')).toBeVisible();
  }
});

test('a foreman is offered the driver’s materials, and no quantity goes from one to another', async ({
  page,
  server,
  company,
}) => {
  const clay = await company.addMaterial({ name: 'Clay', defaultUnit: 'm3' });
  for (const name of ['Asphalt', 'Gravel', 'Sand']) await company.addMaterial({ name });
  const worker = await company.addMember('worker');
  const shift = await company.addShift(worker, { startAt: pastTime('07:00'), endAt: pastTime('15:00') });
  await company.addLoads(worker, shift, [{}, { materialId: clay.id, quantity: 12, unit: 'm3' }]);
  await signIn(page, server, (await company.invite('foreman')).email);
  await page.goto(`/load/new?shiftId=${shift.id}`);
  await expect(field(page, 'Quantity')).toHaveValue('12');
  await choice(page, 'Crushed rock 0–32').click();
  await expect(field(page, 'Quantity')).toHaveValue('');
});

test('a worker adds no load to a shift outside the edit window', async ({ page, server, company }) => {
  const old = { startAt: pastTime('07:00', -8), endAt: pastTime('15:00', -8) };
  const { shift } = await midShift({ page, server, company }, [{}], old);
  await page.goto(`/shift/${shift.id}`);
  await expect(part(page, 'load-row')).toHaveCount(1);
  await expect(button(page, 'Add a missed load')).toHaveCount(0);

  await page.goto(`/load/new?shiftId=${shift.id}`);
  await expect(text(page, /can only be changed by a foreman/)).toBeVisible();
  await expect(button(page, /^Save/)).toBeDisabled();
});
