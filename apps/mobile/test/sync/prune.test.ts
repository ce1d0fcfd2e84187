import { DAY_MS } from '@earthworks/shared';
import { expect, it } from 'vitest';
import { crew } from './support/crew';
import { checkedOut } from './support/drafts';

it('forgets entries after 35 days, but not pending ones and their shifts, nor an open shift and its loads', async () => {
  const { server, phone, addLoad, syncedLoad, log } = await crew();
  const old = await syncedLoad();
  await phone.save('shift', checkedOut(old.shift));
  const edited = await addLoad(old.shift);
  const spent = await syncedLoad();
  await phone.save('shift', checkedOut(spent.shift));
  server.advance(DAY_MS);
  const open = await syncedLoad();
  server.advance(2 * DAY_MS);
  const recent = await addLoad(old.shift);
  await phone.sync();

  server.advance(34 * DAY_MS);
  await phone.save('load', { ...edited, quantity: 20 });
  const today = await addLoad(open.shift);
  await phone.sync();
  await phone.restart();
  expect(phone.state.shifts.map(({ id }) => id)).toEqual([open.shift.id, old.shift.id]);
  expect(phone.state.loads.map(({ id }) => id)).toEqual([today.id, recent.id, open.load.id, edited.id]);
  expect([phone.state.sites.size, log.records.load.size]).toEqual([1, 6]);
});

it('keeps the history on a phone whose clock is a year fast', async () => {
  const { phone, syncedLoad } = await crew();
  const { shift, load } = await syncedLoad();
  await phone.save('shift', checkedOut(shift));
  phone.clockSkewMs = 365 * DAY_MS;
  await phone.sync();
  expect(phone.state.loads).toEqual([load]);
});

it('keeps a record for 35 days after the user changed it, whoever owns it', async () => {
  const { server, phone, foreman, syncedLoad, officeEdits, checkIn } = await crew();
  const { shift, load } = await syncedLoad();
  await phone.save('shift', checkedOut(shift));
  await phone.sync();
  server.advance(30 * DAY_MS);
  await officeEdits('load', load.id, { quantity: 21 });

  server.advance(34 * DAY_MS);
  const own = await checkIn(foreman);
  await foreman.sync();
  await foreman.restart();
  expect([foreman.replica.find('load', load.id).quantity, foreman.state.loads]).toEqual([21, []]);

  server.advance(2 * DAY_MS);
  await foreman.save('shift', checkedOut(own));
  await foreman.sync();
  expect(foreman.replica.find('load', load.id)).toBeUndefined();
});
