import { DAY_MS } from '@earthworks/shared';
import { expect, it } from 'vitest';
import { takeBack } from '@/features/sync/take-back';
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

it('keeps a foreman’s edit of another person’s entry up to date, and off his own screens', async () => {
  const { phone, foreman, syncedLoad, log } = await crew();
  const { load } = await syncedLoad();
  await foreman.save('load', { ...load, quantity: 21 }, log.records.load.get(load.id));
  expect(foreman.state.pending.get(load.id).isNew).toBe(false);
  await foreman.sync();
  await phone.sync();
  await phone.dismissNotice(load.id);
  await phone.edit('load', load.id, { quantity: 22 });
  await phone.sync();
  await foreman.sync();
  expect(foreman.replica.find('load', load.id).quantity).toBe(22);
  expect(foreman.state).toMatchObject({ loads: [], notices: [] });
});

it('tells a worker of an entry that a foreman added, but not of the history on a new phone', async () => {
  const { server, phone, foreman, checkIn, addLoad } = await crew();
  const shift = await checkIn();
  await phone.sync();
  const load = await addLoad(shift, {}, foreman);
  await foreman.sync();
  await phone.sync();
  expect(phone.state.notices).toMatchObject([{ id: load.id, kind: 'added', by: { userId: foreman.userId } }]);
  expect(phone.state.loads).toMatchObject([{ enteredBy: { userId: foreman.userId } }]);

  const newPhone = await TestPhone.open(server, phone.session);
  await newPhone.sync();
  expect(newPhone.state.notices).toEqual([]);
});

it('puts the loser’s values back with Use mine, and a deleted load with Add again', async () => {
  const { phone, syncedLoad, addLoad, officeEdits, log } = await crew();
  const { shift, load } = await syncedLoad();
  const gone = await addLoad(shift);
  await phone.sync();
  await phone.edit('load', load.id, { quantity: 20 });
  await phone.edit('load', gone.id, { quantity: 7 });
  await officeEdits('load', load.id, { quantity: 21 });
  await officeEdits('load', gone.id, { deleted: true });
  await phone.sync();

  await phone.saveAll(phone.state.notices.map((notice) => takeBack(notice, crypto.randomUUID())));
  await phone.sync();
  const stored = [...log.records.load.values()].filter(({ deleted }) => !deleted);
  expect(stored.map(({ quantity }) => quantity)).toEqual([20, 7]);
  expect(phone.state.notices.map(({ id }) => id)).toEqual([gone.id]);
});

it('counts a change that arrived behind an open form as unseen', async () => {
  const { server, phone, foreman, syncedLoad, officeEdits } = await crew();
  const { load } = await syncedLoad();
  await officeEdits('load', load.id, { quantity: 21, note: 'Weighed' });
  await phone.sync();
  server.advance(1000);
  await phone.save('load', { ...load, quantity: 20 }, load);
  await phone.sync();
  await foreman.sync();
  expect(phone.state.loads).toMatchObject([{ quantity: 20, note: 'Weighed' }]);
  expect(foreman.state.notices).toMatchObject([{ kind: 'lost', fields: ['quantity', 'unit'] }]);
});

it('tells a second foreman whose change came behind the first one’s form', async () => {
  const { server, hire, foreman, syncedLoad, officeEdits, log } = await crew();
  const { load } = await syncedLoad();
  const opened = log.records.load.get(load.id);
  await officeEdits('load', load.id, { quantity: 21, note: 'Weighed' });
  const other = await TestPhone.open(server, await hire('foreman'));
  const shown = log.records.load.get(load.id);
  await other.saveAll([{ entity: 'load', shown, opened, changes: { quantity: 20 } }]);
  await other.sync();
  await foreman.sync();
  expect(foreman.state.notices).toMatchObject([
    { kind: 'lost', mine: { quantity: 21 }, theirs: { quantity: 20, note: 'Weighed' } },
  ]);
});

it.each([
  ['Use mine', []],
  ['Use mine and another edit before it is sent', [{ quantity: 14 }]],
])('tells the foreman whose correction a worker undoes with %s', async (_, laterEdits) => {
  const { phone, foreman, syncedLoad, officeEdits } = await crew();
  const { load } = await syncedLoad();
  await officeEdits('load', load.id, { quantity: 19.9 });
  await phone.sync();
  await phone.saveAll([takeBack(phone.state.notices[0], crypto.randomUUID())]);
  for (const changes of laterEdits) await phone.edit('load', load.id, changes);
  await phone.sync();
  await foreman.sync();
  expect(phone.state.notices).toEqual([]);
  expect(foreman.state.notices).toMatchObject([{ kind: 'lost', mine: { quantity: 19.9 } }]);
});
