import { DAY_MS, MINUTE_MS } from '@earthworks/shared';
import { describe, expect, it } from 'vitest';
import { crew } from '../sync/support/crew';
import { checkedOut, loadDraft, shiftDraft, writeOf } from '../sync/support/drafts';
import { DISK_KINDS, MemoryDisk } from '../sync/support/memory-disk';
import { TestPhone } from '../sync/support/test-phone';

const LOADS_A_DAY = 120;

async function busyDriver(kind: (typeof DISK_KINDS)[number] = 'browser') {
  const team = await crew();
  const { server, registers } = team;
  const phone = await TestPhone.open(server, team.phone.session, new MemoryDisk(kind));
  const otherDevice = server.connect(phone.session.token);

  /** Each day's shift and loads reach the server from another device. It is the next morning afterwards. */
  async function work(days: number) {
    for (let day = 0; day < days; day++) {
      const start = server.now();
      server.advance(DAY_MS);
      const shift = checkedOut(shiftDraft(registers, phone.userId, start));
      const loads = Array.from({ length: LOADS_A_DAY }, (_, index) =>
        loadDraft(registers, shift, start + index * MINUTE_MS),
      );
      await otherDevice.sync([
        writeOf('shift', shift, start),
        ...loads.map((load) => writeOf('load', load, Date.parse(load.at))),
      ]);
    }
  }
  const newestOnServer = (count: number) => [...team.log.records.load.keys()].reverse().slice(0, count);
  const heldIds = () => phone.state.loads.map(({ id }) => id);
  return { ...team, phone, work, newestOnServer, heldIds };
}

describe('a long history', () => {
  it('is left unread at the start but for the last day of work, and a sync reads it all', async () => {
    const { server, phone, work, newestOnServer, heldIds } = await busyDriver();
    await work(10);
    await phone.sync();
    server.advance(3 * DAY_MS);
    await phone.sync();
    await phone.restart();
    expect(heldIds().slice(0, LOADS_A_DAY)).toEqual(newestOnServer(LOADS_A_DAY));
    expect(phone.disk.texts.size).toBeLessThan(2 * LOADS_A_DAY + 30);
    expect(heldIds().length).toBeLessThan(2 * LOADS_A_DAY);

    await expect(phone.sync(() => Promise.reject(new Error('No signal')))).rejects.toThrow();
    expect(heldIds()).toEqual(newestOnServer(10 * LOADS_A_DAY));
  });

  it('does not hold up a check-in or a load', async () => {
    const { phone, work, checkIn, addLoad, heldIds } = await busyDriver();
    await work(4);
    await phone.sync();
    await phone.restart();
    const atStart = heldIds();
    const load = await addLoad(await checkIn(phone), {}, phone);
    expect(heldIds()).toEqual([load.id, ...atStart]);
    expect(atStart.length).toBeLessThan(2 * LOADS_A_DAY);
  });

  it('takes an edit of an unread load in one write, and keeps it through packing', async () => {
    const { phone, work, log } = await busyDriver();
    await work(4);
    await phone.sync();
    const oldest = phone.state.loads.at(-1);
    await phone.restart();
    const before = phone.disk.writeCount;
    await phone.save('load', { ...oldest, quantity: 20 }, oldest);
    expect(phone.disk.writeCount - before).toBe(1);

    await phone.sync();
    await work(2);
    await phone.sync();
    await phone.restart();
    await phone.replica.loadHistory();
    expect([phone.state.loads.at(-1).quantity, log.records.load.get(oldest.id).quantity]).toEqual([20, 20]);
    expect([...phone.disk.texts].filter(([, text]) => text.includes(oldest.id))).toHaveLength(1);
  });

  it('is forgotten after 35 days, packed or not', async () => {
    const { server, phone, work, newestOnServer, heldIds } = await busyDriver();
    await work(5);
    await phone.sync();
    server.advance(31.5 * DAY_MS);
    await work(1);
    await phone.sync();
    await phone.restart();
    await phone.replica.loadHistory();
    expect(heldIds()).toEqual(newestOnServer(4 * LOADS_A_DAY));
  });

  it('is sent again after a restore, by a device that had not read it yet', async () => {
    const { phone, work, log } = await busyDriver();
    const restore = log.backUp();
    await work(4);
    await phone.sync();
    restore();
    await phone.restart();
    await phone.sync();
    expect(log.records.load.size).toBe(4 * LOADS_A_DAY);
  });

  it('stays whole in one tab while another packs it', async () => {
    const { server, phone, work } = await busyDriver();
    const tab = await TestPhone.open(server, phone.session, phone.disk);
    await work(5);
    await Promise.all([phone.sync(), tab.sync()]);
    await phone.disk.settled();
    expect([phone.state.loads.length, tab.state.loads.length]).toEqual([600, 600]);
  });

  it.each(DISK_KINDS)('loses nothing on %s when the app is killed while it fills and packs', async (kind) => {
    const { phone, work, newestOnServer, heldIds } = await busyDriver(kind);
    await work(4);
    for (let writes = 1; writes < 40; writes++) {
      phone.storage.dieAfter(writes);
      await phone.sync().catch(() => undefined);
      await phone.restart();
    }
    await phone.sync();
    expect(heldIds()).toEqual(newestOnServer(4 * LOADS_A_DAY));
  });
});

describe.each(DISK_KINDS)('a full %s device', (kind) => {
  const ROOM = 500_000;

  it('goes on saving day after day, and keeps the newest history', async () => {
    const { phone, work, checkIn, addLoad, newestOnServer, heldIds } = await busyDriver(kind);
    phone.disk.capacity = ROOM;
    for (let day = 0; day < 12; day++) {
      await work(1);
      await phone.sync();
    }
    expect(heldIds().length).toBeGreaterThan(2 * LOADS_A_DAY);
    expect(heldIds().length).toBeLessThan(12 * LOADS_A_DAY);
    expect(heldIds()).toEqual(newestOnServer(heldIds().length));

    const shift = await checkIn(phone);
    for (let count = 0; count < 300; count++) await addLoad(shift, {}, phone);
    await phone.restart();
    expect([phone.state.pending.size, phone.replica.status.getState().storageFull]).toEqual([301, false]);
  });

  it.each([ROOM, 20_000])(
    'with room for %i characters gets through the feed once, and checks in',
    async (room) => {
      const { phone, work, checkIn, addLoad, log, newestOnServer, heldIds } = await busyDriver(kind);
      await work(12);
      phone.disk.capacity = room;
      await phone.sync();
      expect(heldIds()[0]).toBe(newestOnServer(1)[0]);

      phone.disk.capacity = phone.disk.size();
      await addLoad(await checkIn(phone), {}, phone);
      phone.requests = [];
      await phone.sync();
      expect(phone.requests.filter(({ url }) => url === '/changes')).toHaveLength(1);
      expect([log.records.load.size, phone.state.pending.size]).toEqual([12 * LOADS_A_DAY + 1, 0]);
    },
  );

  it('keeps the registers, notices and the open stretch to the last', async () => {
    const { server, phone, work, checkIn, addLoad, officeEdits } = await busyDriver(kind);
    await work(3);
    await phone.sync();
    const corrected = phone.state.loads.at(-1);
    await officeEdits('load', corrected.id, { quantity: 21 });
    const first = await checkIn(phone);
    const early = await addLoad(first, {}, phone);
    server.advance(60 * MINUTE_MS);
    await phone.save('shift', checkedOut(first, 60));
    const open = await checkIn(phone);
    const late = await addLoad(open, {}, phone);
    await phone.sync();

    phone.disk.capacity = 0;
    await expect(addLoad(open, {}, phone)).rejects.toThrow('full');
    await phone.restart();
    await phone.replica.loadHistory();
    const { loads, shifts, sites } = phone.state;
    expect([...loads, ...shifts].map(({ id }) => id)).toEqual(
      [late, early, corrected, open, first].map(({ id }) => id),
    );
    expect(sites.size).toBe(1);
  });

  it('drops no history for a failure that is not about room', async () => {
    const { phone, work, checkIn } = await busyDriver(kind);
    await work(1);
    await phone.sync();
    phone.disk.failNext(1);
    await expect(checkIn(phone)).rejects.toThrow('failed');
    expect(phone.state.loads).toHaveLength(LOADS_A_DAY);
  });
});
