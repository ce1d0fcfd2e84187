import { DAY_MS } from '@earthworks/shared';
import { expect, it } from 'vitest';
import { crew } from './support/crew';
import { checkedOut, siteDraft } from './support/drafts';
import { FAULTS } from './support/faults';
import { once, TestPhone } from './support/test-phone';

it('sends again what a server restored from a backup has lost, or has older', async () => {
  const { phone, syncedLoad, addLoad, log } = await crew();
  const { shift, load } = await syncedLoad();
  const restore = log.backUp();
  await phone.save('load', { ...load, quantity: 20 });
  await addLoad(shift, { quantity: 12 });
  await phone.save('shift', checkedOut(shift));
  await phone.sync();

  restore();
  await expect(phone.sync(once('/registers', FAULTS.lostReply))).rejects.toThrow();
  await phone.sync();
  expect([...log.records.load.values()].map(({ quantity }) => quantity)).toEqual([20, 12]);
  expect(log.records.shift.get(shift.id).state).toBe('closed');
  expect(phone.state).toMatchObject({ pending: new Map(), notices: [] });
});

it('gets a lost site back from the foreman’s phone, and then the entries that waited for it', async () => {
  const { phone, foreman, checkIn, log } = await crew();
  const restore = log.backUp();
  const site = await foreman.save('site', siteDraft('Quarry tip'));
  await foreman.sync();
  const shift = await checkIn(phone, { siteId: site.id });
  await phone.sync();

  restore();
  await phone.sync();
  expect(phone.state.sites.get(site.id)).toMatchObject({ name: 'Quarry tip', status: 'archived' });
  expect(phone.state.pending.get(shift.id).refusal.code).toBe('unknown_reference');
  await foreman.sync();
  await phone.sync();
  expect(phone.state.sites.get(site.id).status).toBe('active');
  expect(log.records.shift.has(shift.id)).toBe(true);
});

it('notices the loss on a phone that never got as far as a cursor', async () => {
  const { server, hire, checkIn, log } = await crew();
  const restore = log.backUp();
  const phone = await TestPhone.open(server, await hire('worker'));
  const shift = await checkIn(phone);
  await expect(phone.sync(once('/changes', FAULTS.lostRequest))).rejects.toThrow();

  restore();
  await phone.sync();
  expect(log.records.shift.has(shift.id)).toBe(true);
});

it('starts the feed again when the server cannot read its cursor', async () => {
  const { phone, syncedLoad, officeEdits } = await crew();
  const { load } = await syncedLoad();
  await officeEdits('load', load.id, { quantity: 21 });
  await phone.replica.updateProgress({ cursor: 'nonsense' });
  await phone.sync();
  expect(phone.state.loads).toMatchObject([{ quantity: 21 }]);
});

it('gets a foreman’s correction and deletion of old loads back from his device, under his name', async () => {
  const { server, phone, foreman, syncedLoad, addLoad, officeEdits, log } = await crew();
  const { shift, load } = await syncedLoad();
  const other = await addLoad(shift);
  await phone.sync();
  server.advance(12 * DAY_MS);
  const restore = log.backUp();
  await officeEdits('load', load.id, { quantity: 19.9 });
  await officeEdits('load', other.id, { deleted: true });
  await phone.sync();
  for (const { id } of phone.state.notices) await phone.dismissNotice(id);

  restore();
  await phone.sync();
  expect(phone.state).toMatchObject({ pending: new Map(), notices: [{ by: null }, { by: null }] });
  await foreman.sync();
  await phone.sync();
  const editedBy = { userId: foreman.userId };
  expect([...log.records.load.values()]).toMatchObject([
    { quantity: 19.9, editedBy },
    { deleted: true, editedBy },
  ]);
  expect(phone.state).toMatchObject({ loads: [{ quantity: 19.9 }], notices: [] });
});

it('keeps an edit that the restore lost when another edit is sent before the device has heard of it', async () => {
  const { phone, syncedLoad, log } = await crew();
  const { load } = await syncedLoad();
  const restore = log.backUp();
  await phone.edit('load', load.id, { quantity: 20 });
  await phone.sync();
  restore();
  await phone.edit('load', load.id, { note: 'Wet' });
  await phone.sync();
  expect(log.records.load.get(load.id)).toMatchObject({ quantity: 20, note: 'Wet' });
});
