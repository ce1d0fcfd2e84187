import { DAY_MS, HOUR_MS } from '@earthworks/shared';
import { expect, it } from 'vitest';
import { crew } from './support/crew';
import { checkedOut } from './support/drafts';
import { TestPhone } from './support/test-phone';

it('sets a refused write aside, sends the others, and sends it again only once it is fixed', async () => {
  const { phone, checkIn, addLoad, log } = await crew();
  const shift = await checkIn();
  await phone.sync();
  await phone.save('shift', checkedOut(shift, 17 * 60));
  await addLoad(shift);
  await phone.sync();
  await phone.sync();
  expect([...phone.state.pending.values()]).toMatchObject([
    { refusal: { code: 'shift_too_long' }, attempts: 1, isNew: false },
  ]);
  expect(log.records.load.size).toBe(1);

  await phone.save('shift', checkedOut(shift));
  expect(phone.state.pending.get(shift.id).refusal).toBeNull();
  await phone.sync();
  expect(log.records.shift.get(shift.id).state).toBe('closed');
});

it('brings back the server’s version when an edit is discarded', async () => {
  const { server, phone, syncedLoad } = await crew();
  const { shift, load } = await syncedLoad();
  server.advance(8 * DAY_MS);
  await phone.save('load', { ...load, deleted: true });
  await phone.save('shift', checkedOut(shift, 17 * 60));
  await phone.sync();
  expect(phone.state.pending.get(load.id).refusal.code).toBe('edit_window_closed');

  await phone.discard(load.id);
  await phone.discard(shift.id);
  expect(phone.state).toMatchObject({ shifts: [shift], loads: [load], pending: new Map() });
});

it('sends a discarded new shift as deleted, so that its loads still arrive', async () => {
  const { phone, checkIn, addLoad, log } = await crew();
  const shift = await phone.save('shift', checkedOut(await checkIn(), 17 * 60));
  const load = await addLoad(shift);
  await phone.sync();
  await phone.discard(shift.id);
  await phone.sync();
  expect(log.records.shift.get(shift.id).deleted).toBe(true);
  expect(log.records.load.get(load.id).deleted).toBe(false);
  expect(phone.state).toMatchObject({ shifts: [], loads: [load], pending: new Map(), notices: [] });
});

it('never opens a refused second shift by itself, but sends it and its loads when the user says so', async () => {
  const { server, phone, checkIn, addLoad, log } = await crew();
  const other = await TestPhone.open(server, phone.session);
  const first = await checkIn(other);
  await other.sync();
  const second = await checkIn();
  const load = await addLoad(second);
  await phone.sync();
  expect(phone.state.shifts).toEqual([second, first]);
  expect(phone.state.pending.get(second.id).refusal.code).toBe('shift_already_open');
  expect(phone.state.pending.get(load.id)).toMatchObject({ refusal: null, attempts: 1 });

  await other.save('shift', checkedOut(first));
  await other.sync();
  await phone.sync();
  expect(log.records.shift.has(second.id)).toBe(false);

  await phone.edit('shift', second.id, {});
  await phone.sync();
  expect([phone.state.pending.size, log.records.load.size]).toEqual([0, 1]);
});

it('lets a check-in wait, with no badge, behind a check-out of its own that was refused', async () => {
  const { phone, checkIn, log } = await crew();
  const first = await checkIn();
  await phone.sync();
  await phone.save('shift', checkedOut(first, 17 * 60));
  const second = await checkIn();
  await phone.sync();
  expect(phone.state.pending.get(second.id).refusal).toBeNull();

  await phone.save('shift', checkedOut(first));
  await phone.sync();
  expect(log.records.shift.get(second.id).state).toBe('open');
});

it('shows the server’s present version beside a refused edit, and clears it once the two agree', async () => {
  const { server, phone, syncedLoad, officeEdits } = await crew();
  const { load } = await syncedLoad();
  server.advance(8 * DAY_MS);
  await officeEdits('load', load.id, { quantity: 19 });
  server.advance(1000);
  await phone.edit('load', load.id, { quantity: 20 });
  await phone.sync();
  expect(phone.state.pending.get(load.id)).toMatchObject({
    refusal: { code: 'edit_window_closed' },
    confirmed: { quantity: 19 },
  });

  await officeEdits('load', load.id, { quantity: 20 });
  await phone.sync();
  expect(phone.state.pending.size).toBe(0);
});

it('sends nothing for a discarded new load', async () => {
  const { phone, checkIn, addLoad, log } = await crew();
  const load = await addLoad(await checkIn(), { materialId: crypto.randomUUID() });
  await phone.sync();
  await phone.discard(load.id);
  await phone.sync();
  expect([phone.state.pending.size, log.records.load.size]).toEqual([0, 0]);
});

it('takes a late check-out that corrects the earlier shifts of its stretch', async () => {
  const { server, phone, checkIn, log } = await crew();
  const first = await phone.save('shift', checkedOut(await checkIn(), 120));
  server.advance(2 * HOUR_MS);
  const second = await checkIn();
  await phone.sync();
  server.advance(9 * DAY_MS);
  await phone.save('shift', checkedOut(second, 60));
  await phone.edit('shift', first.id, { breakMinutes: 30 });
  await phone.sync();
  expect([phone.state.pending.size, log.records.shift.get(first.id).breakMinutes]).toEqual([0, 30]);

  await phone.edit('shift', first.id, { breakMinutes: 0 });
  await phone.sync();
  expect(phone.state.pending.get(first.id).refusal.code).toBe('edit_window_closed');
});

it('sends a load from a fast clock once its time has come', async () => {
  const { server, phone, checkIn, addLoad } = await crew();
  const shift = await checkIn();
  phone.clockSkewMs = 2 * DAY_MS;
  const load = await addLoad(shift);
  await phone.sync();
  expect(phone.state.pending.get(load.id).refusal.reason).toBe('too_far_ahead');
  server.advance(DAY_MS);
  await phone.sync();
  expect(phone.state.pending.size).toBe(0);
});
