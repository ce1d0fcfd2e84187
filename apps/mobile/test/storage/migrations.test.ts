import { describe, expect, it } from 'vitest';
import { FORMAT } from '@/storage/format';
import { MIGRATIONS } from '@/storage/migrations';
import { openReplica } from '@/store/replica';
import fixture from '../fixtures/device-storage-v1.json';
import { nextId } from '../sync/support/drafts';
import { DISK_KINDS, MemoryDisk } from '../sync/support/memory-disk';

const session = JSON.parse(fixture.disk['ew|session']);
const owner = { serverUrl: session.serverUrl, companyId: session.company.id, userId: session.user.id };
const OLD_SLOTS = `ew|u|${owner.serverUrl}|${owner.userId}|r|`;
const idOf = (serial: number) => `d72f19b5-0000-4000-8000-${String(serial).padStart(12, '0')}`;
const [SITE, WAITING_LOAD] = [idOf(2), idOf(14)];
const oldSlot = (id: string) => JSON.parse(fixture.disk[OLD_SLOTS + id]);

const oldDisk = (kind?) =>
  Object.assign(new MemoryDisk(kind), { texts: new Map(Object.entries(fixture.disk)) });
const open = (storage, as = owner) =>
  openReplica({ storage, now: () => Date.parse('2026-03-16T07:00:00Z'), newId: nextId }, as);
const oldKeys = (disk: MemoryDisk) => [...disk.texts.keys()].filter((key) => key.startsWith('ew|u|'));
const contents = async (replica) => ({
  slots: Object.fromEntries(replica.slots),
  points: await replica.points.list(),
  progress: await replica.readProgress(),
});

it('has a migration for each format after the first', () => {
  expect(MIGRATIONS).toHaveLength(FORMAT - 1);
});

it.each(DISK_KINDS)('carries everything on %s, killed or failing at any step', async (kind) => {
  const expected = await contents(await open(oldDisk().open()));
  // With no cursor the feed is read again, for the fields that 0.1.0 left out.
  expect([Object.keys(expected.slots).length, expected.points.length, expected.progress.cursor]).toEqual([
    8,
    1,
    null,
  ]);

  for (let step = 0; step < 20; step++) {
    const [killed, failing] = [oldDisk(kind), oldDisk(kind)];
    const handle = killed.open();
    handle.dieAfter(step);
    await open(handle).catch(() => undefined);
    expect(await contents(await open(killed.open()))).toEqual(expected);

    failing.failNext(1, step);
    const replica = await open(failing.open());
    await replica.tidy();
    expect(await contents(replica)).toEqual(expected);
    expect([...oldKeys(killed), ...oldKeys(failing)]).toEqual([]);
  }
});

it('leaves alone what is damaged or of a later format, on a full device too', async () => {
  const disk = oldDisk();
  const own = `ew|o|${owner.serverUrl}|${owner.companyId}|${owner.userId}`;
  const strange = {
    [OLD_SLOTS + idOf(90)]: '{"v":1,"entity":"load","wri',
    [`${own}|r|${idOf(91)}`]: JSON.stringify({ ...oldSlot(idOf(11)), v: FORMAT + 1 }),
    [`${own}|h|2026-01-01|a`]: JSON.stringify({ v: FORMAT + 1, slots: {} }),
    [`${own}|p|2026-01-01|a|1`]: JSON.stringify({ v: FORMAT + 1, points: [] }),
    [`ew|o|other|other|other|h|2026-01-01|a`]: JSON.stringify({ v: FORMAT + 1, slots: {} }),
  };
  for (const [key, text] of Object.entries(strange)) disk.texts.set(key, text);
  const replica = await open(disk.open());
  await replica.points.remove(await replica.points.list());
  disk.capacity = 0;
  await expect(replica.updateProgress({ cursor: 'longer than the last' })).rejects.toThrow('full');
  expect(Object.fromEntries(disk.texts)).toMatchObject(strange);
});

describe('the company of the old records', () => {
  const elsewhere = { ...owner, companyId: nextId() };
  const fetchSite = (replica, id: string) =>
    replica
      .update([[id, () => ({ entity: 'site', confirmed: { ...oldSlot(SITE).confirmed, id } })]])
      .then(replica.tidy);
  const pendingIn = (replica) => replica.records.getState().pending.size;

  it('is the stored session’s', async () => {
    const disk = oldDisk();
    expect(pendingIn(await open(disk.open(), elsewhere))).toBe(0);
    disk.texts.delete('ew|session');
    expect(pendingIn(await open(disk.open()))).toBe(3);
  });

  it.each([
    ['with their registers', () => false],
    ['whose synced copies had made room', (text: string) => !text.includes('"write"')],
  ])('is told by the registers for a signed-out user %s', async (_, isGone) => {
    const disk = oldDisk();
    for (const [key, text] of disk.texts) if (key === 'ew|session' || isGone(text)) disk.texts.delete(key);

    const moved = await open(disk.open(), elsewhere);
    await fetchSite(moved, nextId());
    expect(pendingIn(moved)).toBe(0);
    moved.close();

    const back = await open(disk.open());
    expect(pendingIn(back)).toBe(0);
    await fetchSite(back, SITE);
    expect(pendingIn(back)).toBe(3);
  });
});

describe('an old tab that goes on saving', () => {
  const { write } = oldSlot(WAITING_LOAD);
  async function besideOldTab() {
    const disk = oldDisk();
    const replica = await open(disk.open());
    async function oldTabEdits(quantity: number) {
      const edit = { ...write, id: nextId(), replaces: [write.id], payload: { ...write.payload, quantity } };
      await disk
        .open()
        .write([[OLD_SLOTS + WAITING_LOAD, JSON.stringify({ v: 1, entity: 'load', write: edit })]]);
      await disk.settled();
    }
    return { replica, oldTabEdits, quantity: () => replica.find('load', WAITING_LOAD).quantity };
  }

  it('has its edit taken in at once', async () => {
    const { oldTabEdits, quantity } = await besideOldTab();
    await oldTabEdits(20);
    expect(quantity()).toBe(20);
  });

  it('has its edit wait while this tab has one of the same record to send', async () => {
    const { replica, oldTabEdits, quantity } = await besideOldTab();
    const payload = { ...write.payload, quantity: 30 };
    await replica.update([
      [WAITING_LOAD, (slot) => ({ ...slot, write: { ...slot.write, id: nextId(), payload } })],
    ]);
    await oldTabEdits(20);
    expect(quantity()).toBe(30);

    await replica.update([[WAITING_LOAD, () => ({ entity: 'load', confirmed: payload })]]);
    await replica.tidy();
    expect([quantity(), replica.records.getState().pending.has(WAITING_LOAD)]).toEqual([20, true]);
  });
});
