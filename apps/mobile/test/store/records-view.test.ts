import { expect, it } from 'vitest';
import { crew } from '../sync/support/crew';

it('lists entries newest first, ties by id, and moves one whose time is edited', async () => {
  const { phone, checkIn, addLoad } = await crew();
  const shift = await checkIn();
  const at = (time: string) => ({ at: `2026-03-16T${time}:00.000Z` });
  const [a, b, c] = [
    await addLoad(shift, at('06:00')),
    await addLoad(shift, at('05:00')),
    await addLoad(shift, at('06:00')),
  ];
  expect(phone.state.loads).toEqual([c, a, b]);

  const moved = await phone.save('load', { ...b, ...at('07:00') });
  await phone.save('load', { ...c, deleted: true });
  expect(phone.state.loads).toEqual([moved, a]);
  await phone.restart();
  expect(phone.state.loads).toEqual([moved, a]);
});

it('keeps the identity of everything that a save or a sync leaves unchanged', async () => {
  const { phone, syncedLoad, addLoad } = await crew();
  const { shift } = await syncedLoad();
  const before = phone.state;
  await addLoad(shift);
  const saved = phone.state;
  for (const name of ['sites', 'vehicles', 'materials', 'shifts', 'notices'])
    expect(saved[name]).toBe(before[name]);
  expect(saved.loads[1]).toBe(before.loads[0]);

  await phone.sync();
  const synced = phone.state;
  expect(synced.loads).toBe(saved.loads);
  await phone.sync();
  expect(phone.state).toBe(synced);
});
