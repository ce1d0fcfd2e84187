import { DAY_MS } from '@earthworks/shared';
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

it.each(['this phone', 'the other phone'])(
  'holds a second open shift and its loads until the first is closed on %s',
  async (closer) => {
    const { server, phone, checkIn, addLoad, log } = await crew();
    const other = await TestPhone.open(server, phone.session);
    const first = await checkIn(other);
    await other.sync();
    const second = await checkIn();
    const load = await addLoad(second);
    await phone.sync();
    await phone.sync();
    expect(phone.state.shifts).toEqual([second, first]);
    expect(phone.state.pending.get(second.id).refusal.code).toBe('shift_already_open');
    expect(phone.state.pending.get(load.id)).toMatchObject({ refusal: null, attempts: 1 });

    await (closer === 'this phone' ? phone : other).save('shift', checkedOut(first));
    await other.sync();
    await phone.sync();
    expect([phone.state.pending.size, log.records.load.size]).toEqual([0, 1]);
  },
);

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
