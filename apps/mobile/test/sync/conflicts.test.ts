import { DAY_MS } from '@earthworks/shared';
import { expect, it } from 'vitest';
import { crew } from './support/crew';
import { checkedOut } from './support/drafts';
import { once, TestPhone } from './support/test-phone';

it('does not lose an edit to a slow clock', async () => {
  const { phone, syncedLoad, log } = await crew();
  const { load } = await syncedLoad();
  phone.clockSkewMs = -3 * DAY_MS;
  await phone.save('load', { ...load, quantity: 20 });
  await phone.sync();
  expect(log.records.load.get(load.id).quantity).toBe(20);
});

it('does not let a fast clock block the office’s later edit', async () => {
  const { phone, syncedLoad, officeEdits } = await crew();
  const { load } = await syncedLoad();
  phone.clockSkewMs = 3 * DAY_MS;
  await phone.save('load', { ...load, quantity: 20 });
  await phone.sync();
  await officeEdits('load', load.id, { quantity: 21 });
  await phone.sync();
  expect(phone.state.loads).toMatchObject([{ quantity: 21 }]);
});

it.each([
  ['a newer edit', { quantity: 21 }],
  ['a deletion', { deleted: true }],
])('tells the user when their edit loses to %s, until they dismiss it', async (_, theirs) => {
  const { phone, foreman, syncedLoad, officeEdits } = await crew();
  const { load } = await syncedLoad();
  await phone.save('load', { ...load, quantity: 20 });
  await officeEdits('load', load.id, theirs);
  await phone.sync();
  await phone.restart();
  expect(phone.state.notices).toMatchObject([
    { entity: 'load', mine: { quantity: 20 }, theirs: { ...theirs, editedBy: { userId: foreman.userId } } },
  ]);

  await phone.dismissNotice(phone.state.notices[0].id);
  await phone.sync();
  expect(phone.state.notices).toEqual([]);
});

it('tells the user when the office changes an entry that was already synced, once for all its changes', async () => {
  const { phone, syncedLoad, officeEdits } = await crew();
  const { load } = await syncedLoad();
  for (const quantity of [21, 22]) {
    await officeEdits('load', load.id, { quantity });
    await phone.sync();
  }
  expect(phone.state.notices).toMatchObject([{ mine: { quantity: 18.5 }, theirs: { quantity: 22 } }]);
});

it('says nothing of the user’s own edit from another phone', async () => {
  const { server, phone, syncedLoad } = await crew();
  const { load } = await syncedLoad();
  const other = await TestPhone.open(server, phone.session);
  await other.save('load', { ...load, quantity: 20 }, load);
  await other.sync();
  await phone.sync();
  expect(phone.state).toMatchObject({ loads: [{ quantity: 20 }], notices: [] });
});

it('keeps a check-out that is older than the office’s edit, and tells of the mix', async () => {
  const { phone, syncedLoad, officeEdits } = await crew();
  const { shift } = await syncedLoad();
  const { endAt } = await phone.save('shift', checkedOut(shift));
  await officeEdits('shift', shift.id, { vehicleId: null });
  await phone.sync();
  expect(phone.state).toMatchObject({ shifts: [{ endAt, vehicleId: null }], notices: [{ id: shift.id }] });
});

it('does not let a page of changes cover an edit made while it was on its way', async () => {
  const { server, phone, syncedLoad, officeEdits } = await crew();
  const { load } = await syncedLoad();
  await officeEdits('load', load.id, { quantity: 21 });
  server.advance(1000);
  await phone.sync(
    once('/changes', (_, forward) => phone.save('load', { ...load, quantity: 20 }).then(forward)),
  );
  expect(phone.state.loads).toMatchObject([{ quantity: 20 }]);
  expect(phone.state.pending.has(load.id)).toBe(true);
});

it('does not let one tab’s late page bring back what another tab has deleted', async () => {
  const { server, phone, syncedLoad, officeEdits } = await crew();
  const { load } = await syncedLoad();
  await officeEdits('load', load.id, { quantity: 21 });
  const tab = await TestPhone.open(server, phone.session, phone.disk);
  await phone.sync(
    once('/changes', async (_, forward) => {
      const page = await forward();
      await tab.save('load', { ...load, deleted: true });
      await tab.sync();
      return page;
    }),
  );
  expect([phone.state.loads, tab.state.loads]).toEqual([[], []]);
});

it('holds a foreman’s edit of another person’s entry only until it is answered', async () => {
  const { foreman, syncedLoad, log } = await crew();
  const { load } = await syncedLoad();
  await foreman.save('load', { ...load, quantity: 21 }, log.records.load.get(load.id));
  expect(foreman.state.loads).toEqual([]);
  expect(foreman.state.pending.get(load.id).isNew).toBe(false);
  expect(foreman.replica.find('load', load.id).quantity).toBe(21);

  await foreman.sync();
  expect(foreman.replica.find('load', load.id)).toBeUndefined();
  expect(log.records.load.get(load.id).quantity).toBe(21);
});
