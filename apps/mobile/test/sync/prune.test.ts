import { DAY_MS } from '@earthworks/shared';
import { expect, it } from 'vitest';
import { crew } from './support/crew';
import { checkedOut } from './support/drafts';

it('forgets entries after 35 days, but not pending ones, nor an open shift and its loads', async () => {
  const { server, phone, addLoad, syncedLoad, log } = await crew();
  const old = await syncedLoad();
  await phone.save('shift', checkedOut(old.shift));
  const edited = await addLoad(old.shift);
  const open = await syncedLoad();
  server.advance(2 * DAY_MS);
  const recent = await addLoad(old.shift);
  await phone.sync();

  server.advance(34 * DAY_MS);
  await phone.save('load', { ...edited, quantity: 20 });
  const today = await addLoad(open.shift);
  await phone.sync();
  await phone.restart();
  expect(phone.state.shifts).toEqual([open.shift]);
  expect(phone.state.loads.map(({ id }) => id)).toEqual([today.id, recent.id, open.load.id, edited.id]);
  expect([phone.state.sites.size, log.records.load.size]).toEqual([1, 5]);
});

it('keeps the history on a phone whose clock is a year fast', async () => {
  const { phone, syncedLoad } = await crew();
  const { shift, load } = await syncedLoad();
  await phone.save('shift', checkedOut(shift));
  phone.clockSkewMs = 365 * DAY_MS;
  await phone.sync();
  expect(phone.state.loads).toEqual([load]);
});
