import { describe, expect, it } from 'vitest';
import { WRITES_PER_BATCH } from '@/features/sync/push';
import { StorageError } from '@/storage/errors';
import { signedInDriver } from '../store/signed-in-driver';
import { crew } from '../sync/support/crew';
import { once, TestPhone } from '../sync/support/test-phone';

describe('a full device', () => {
  it('fails the save, says so, and loses nothing that was saved', async () => {
    const { phone, checkIn, addLoad } = await crew();
    const shift = await checkIn();
    const load = await addLoad(shift);
    phone.disk.capacity = phone.disk.size();

    await expect(addLoad(shift)).rejects.toThrow(StorageError);
    await expect(phone.save('load', { ...load, note: 'Wet' })).rejects.toThrow(StorageError);
    expect(phone.replica.status.getState().storageFull).toBe(true);
    expect(phone.state.loads).toEqual([load]);
    await phone.restart();
    expect(phone.state.loads).toEqual([load]);
  });

  it('stops saying so once a save succeeds', async () => {
    const { phone, checkIn } = await crew();
    phone.disk.capacity = 0;
    await expect(checkIn()).rejects.toThrow(StorageError);
    phone.disk.capacity = Infinity;
    await checkIn();
    expect(phone.replica.status.getState().storageFull).toBe(false);
  });

  it('still gets its whole queue to the server when it can store no answer', async () => {
    const { phone, checkIn, addLoad, log } = await crew();
    const shift = await checkIn();
    for (let count = 0; count < WRITES_PER_BATCH + 10; count++) await addLoad(shift);
    phone.disk.isReadOnly = true;
    await expect(phone.sync()).rejects.toThrow(StorageError);
    expect(log.records.load.size).toBe(WRITES_PER_BATCH + 10);
  });

  it('makes room from other users’ synced history, never from their queue', async () => {
    const { server, phone, hire, checkIn, addLoad, syncedLoad } = await crew();
    const { shift, load } = await syncedLoad();
    const unsent = await addLoad(shift);
    const next = await TestPhone.open(server, await hire('worker'), phone.disk);
    phone.disk.capacity = phone.disk.size();
    await checkIn(next);

    phone.disk.capacity = Infinity;
    await phone.restart();
    expect(phone.state.loads).toEqual([unsent]);
    await phone.sync();
    expect(phone.state.loads).toEqual([unsent, load]);
  });
});

describe.each([
  ['damaged', '{"v":2,"entity":"load","wri'],
  ['hollow', '{"v":2,"entity":"load"}'],
  ['from a later release', '{"v":99,"kind":"load"}'],
])('an entry that is %s', (_, text) => {
  it('is passed over but kept, even when the server’s version takes its place', async () => {
    const { phone, syncedLoad, officeEdits } = await crew();
    const { shift, load } = await syncedLoad();
    const key = [...phone.disk.texts.keys()].find((name) => name.endsWith(load.id));
    phone.disk.texts.set(key, text);
    await phone.restart();
    await phone.sync();
    expect(phone.state).toMatchObject({ shifts: [shift], loads: [] });
    expect(phone.disk.texts.get(key)).toBe(text);

    await officeEdits('load', load.id, { quantity: 21 });
    await phone.sync();
    expect(phone.state.loads).toMatchObject([{ quantity: 21 }]);
    expect([...phone.disk.texts.values()]).toContain(text);
  });
});

it('lets two tabs save at once, see each other’s records, and send them once', async () => {
  const { server, phone, checkIn, addLoad, log } = await crew();
  const tab = await TestPhone.open(server, phone.session, phone.disk);
  const shift = await checkIn();
  await Promise.all([phone, tab, phone, tab].map((on) => addLoad(shift, {}, on)));
  await phone.disk.settled();
  expect([phone.state.loads.length, tab.state.loads.length]).toEqual([4, 4]);

  await Promise.all([phone.sync(), tab.sync()]);
  expect([log.records.load.size, phone.state.pending.size, tab.state.pending.size]).toEqual([4, 0, 0]);
});

it('keeps an edit that one tab makes while the other stores the answer to the one before', async () => {
  const { server, phone, syncedLoad, log } = await crew();
  const { load } = await syncedLoad();
  const tab = await TestPhone.open(server, phone.session, phone.disk);
  await phone.edit('load', load.id, { quantity: 19 });
  await phone.disk.settled();
  await tab.sync(
    once('/sync', async (_, forward) => {
      const response = await forward();
      void phone.edit('load', load.id, { quantity: 20 });
      return response;
    }),
  );
  await phone.restart();
  await phone.sync();
  expect(log.records.load.get(load.id).quantity).toBe(20);
});

it('lets one tab finish sending what a foreman saved in another', async () => {
  const { server, foreman, syncedLoad, log } = await crew();
  const { load } = await syncedLoad();
  const tab = await TestPhone.open(server, foreman.session, foreman.disk);
  await foreman.save('load', { ...load, quantity: 21 }, load);
  await foreman.disk.settled();
  await tab.sync();
  await tab.sync();
  expect([foreman.state.pending.size, tab.state.pending.size]).toEqual([0, 0]);
  expect([log.records.load.get(load.id).quantity, foreman.state.notices]).toEqual([21, []]);
});

it('lets the next user sign in on a phone that the last one’s history has filled', async () => {
  const { app, platform, registers, admin } = await signedInDriver();
  await app.logLoad(registers, { state: 'closed', endAt: new Date(Date.now() + 60_000).toISOString() });
  await app.syncNow();
  await app.signOut();
  const { disk } = platform;
  const [fullSize, set] = [disk.size, disk.set.bind(disk)];
  disk.set = (key, text) => {
    if (disk.size >= fullSize && key === 'ew|session') throw new Error('database or disk is full');
    return set(key, text);
  };
  await app.signInAs(admin.user.email);
  expect(app.useSession.getState().status).toBe('signedIn');
});
