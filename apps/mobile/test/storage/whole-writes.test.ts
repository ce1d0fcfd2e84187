import { describe, expect, it, vi } from 'vitest';
import { guardStorage, StorageError, StorageFullError } from '@/storage/errors';
import type { KeyWrite } from '@/storage/key-value';
import { createPhoneStore } from '@/storage/phone/phone-store';
import { crew } from '../sync/support/crew';
import { checkedOut, shiftDraft } from '../sync/support/drafts';
import { DISK_KINDS, MemoryDisk } from '../sync/support/memory-disk';
import { TestPhone } from '../sync/support/test-phone';

const long = (letter: string, length = 2000) => letter.repeat(length);
const BEFORE = { 'k|a': 'old', 'k|b': long('b'), 'k|c': long('c', 400_000), 'k|d': long('d'), 'k|e': 'old' };
const CHANGES: Record<string, KeyWrite[]> = {
  'one new key': [['k|f', 'new']],
  'a long value that becomes short': [['k|b', 'new']],
  'many keys': Object.entries({
    'k|a': long('A'),
    'k|b': 'new',
    'k|c': null,
    'k|d': long('D'),
    'k|e': null,
    'k|f': 'new',
  }),
};

const contents = async (store) => Object.fromEntries(await store.readAll('k|'));

describe.each(DISK_KINDS)('on %s', (kind) => {
  describe.each(Object.entries(CHANGES))('a write of %s', (_, writes) => {
    const merged = Object.entries({ ...BEFORE, ...Object.fromEntries(writes) });
    const AFTER = Object.fromEntries(merged.filter(([, text]) => text !== null));
    const filled = () => Object.assign(new MemoryDisk(kind), { texts: new Map(Object.entries(BEFORE)) });

    it('is whole or absent after a kill at any step, and after another while it is being undone', async () => {
      for (let first = 0; first < 12; first++) {
        for (let second = 0; second < 8; second++) {
          const disk = filled();
          const killed = disk.open();
          killed.dieAfter(first);
          const isSaved = await killed.write(writes).then(
            () => true,
            () => false,
          );
          const restarted = disk.open();
          restarted.dieAfter(second);
          await contents(restarted).catch(() => undefined);
          expect(isSaved ? [AFTER] : [BEFORE, AFTER]).toContainEqual(await contents(disk.open()));
        }
      }
    });

    it('never turns up once it has failed, however long the failures last', async () => {
      for (let after = 0; after < 10; after++) {
        for (let failures = 1; failures < 8; failures++) {
          const disk = filled();
          const store = disk.open();
          disk.failNext(failures, after);
          const expected = await store.write(writes).then(
            () => AFTER,
            () => BEFORE,
          );
          disk.failNext(0);
          await store.write([['other', 'text']]);
          expect([await contents(store), await contents(disk.open())]).toEqual([expected, expected]);
        }
      }
    });
  });

  async function driver() {
    const team = await crew();
    const phone = await TestPhone.open(team.server, team.phone.session, new MemoryDisk(kind));
    await phone.sync();
    return { ...team, phone, shift: await team.checkIn(phone) };
  }

  it('three failed saves and a good one make one load, after a restart too', async () => {
    const { phone, shift, addLoad, log } = await driver();
    phone.disk.isReadOnly = true;
    for (let count = 0; count < 3; count++)
      await expect(addLoad(shift, {}, phone)).rejects.toThrow(StorageError);
    phone.disk.isReadOnly = false;
    await addLoad(shift, {}, phone);
    await phone.restart();
    await phone.sync();
    expect([phone.state.loads.length, log.records.load.size]).toEqual([1, 1]);
  });

  it('a save is one write', async () => {
    const { phone, shift, addLoad } = await driver();
    const before = phone.disk.writeCount;
    await addLoad(shift, {}, phone);
    expect(phone.disk.writeCount - before).toBe(1);
  });

  it('a switch of site that is killed leaves one open shift', async () => {
    const outcomes = new Set<string>();
    for (let writes = 0; writes < 6; writes++) {
      const { phone, shift, registers } = await driver();
      phone.storage.dieAfter(writes);
      const next = shiftDraft(registers, phone.userId, phone.now() + 60_000);
      const saves = [
        { entity: 'shift', shown: shift, changes: checkedOut(shift, 1) },
        { entity: 'shift', draft: next },
      ];
      await phone.saveAll(saves).catch(() => undefined);
      await phone.restart();
      outcomes.add(phone.state.shifts.map(({ state }) => state).join());
    }
    expect([...outcomes]).toEqual(['open', 'open,closed']);
  });
});

it('reads a phone’s keys 200 at a time', async () => {
  const keys = Array.from({ length: 450 }, (_, index) => `k|${index}`);
  const multiGet = vi.fn(async (wanted) => wanted.map((key) => [key, keys.includes(key) ? 'text' : null]));
  const store = createPhoneStore({
    getAllKeys: async () => keys,
    multiGet,
    multiSet: vi.fn(),
    multiRemove: vi.fn(),
  });
  expect(await store.readAll('k|')).toHaveLength(450);
  expect(multiGet.mock.calls.slice(1).map(([wanted]) => wanted.length)).toEqual([200, 200, 50]);
});

it.each([
  [new DOMException('', 'QuotaExceededError'), true],
  [[new Error('database or disk is full (code 13 SQLITE_FULL)')], true],
  [[new Error('Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640')], true],
  [[new Error('Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=513')], false],
])('tells whether %s means full', async (cause, isFull) => {
  const error = await guardStorage(() => Promise.reject(cause)).catch((thrown) => thrown);
  expect([error instanceof StorageError, error instanceof StorageFullError]).toEqual([true, isFull]);
});
