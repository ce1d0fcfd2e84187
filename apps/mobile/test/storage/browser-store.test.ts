import 'fake-indexeddb/auto';
import { DAY_MS } from '@earthworks/shared';
import { IDBFactory } from 'fake-indexeddb';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createBrowserStore } from '@/storage/browser/browser-store';
import { endOldSession } from '@/storage/browser/local-storage';
import { StorageError } from '@/storage/errors';

let events: EventTarget;
let oldTexts: Record<string, string>;

// There are no Web Locks here, as on plain HTTP.
beforeEach(() => {
  events = new EventTarget();
  oldTexts = Object.create({ removeItem: (key: string) => delete oldTexts[key] });
  vi.stubGlobal('indexedDB', new IDBFactory());
  vi.stubGlobal('localStorage', oldTexts);
  vi.stubGlobal('addEventListener', events.addEventListener.bind(events));
  vi.stubGlobal(
    'BroadcastChannel',
    class extends BroadcastChannel {
      constructor(name: string) {
        super(name);
        onTestFinished(() => this.close());
      }
    },
  );
});
afterEach(() => {
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

it('runs two tabs’ transactions one at a time, and tells each of the other’s', async () => {
  const tabs = [createBrowserStore(), createBrowserStore()];
  const heard = vi.fn();
  tabs[1].watch(heard);
  const countUp = (tab) =>
    tab.transact(async ({ read }) => [['count', `${Number(await read(['count'])) + 1}`]]);
  await Promise.all(Array.from({ length: 20 }, (_, index) => countUp(tabs[index % 2])));
  expect(await tabs[0].readAll('count')).toEqual([['count', '20']]);
  await vi.waitFor(() => expect(heard).toHaveBeenCalledTimes(10));
});

it('asks for strict durability', async () => {
  const begin = vi.spyOn(IDBDatabase.prototype, 'transaction');
  await createBrowserStore().write([['a', 'text']]);
  expect(begin).toHaveBeenLastCalledWith(['texts'], 'readwrite', { durability: 'strict' });
});

it('stores nothing of a write that fails part way', async () => {
  const store = createBrowserStore();
  await expect(
    store.write([
      ['a', 'text'],
      ['b', (() => {}) as never],
    ]),
  ).rejects.toThrow(StorageError);
  expect(await store.keys('')).toEqual([]);
});

it('connects again when the browser has closed the connection', async () => {
  const begin = vi.spyOn(IDBDatabase.prototype, 'transaction');
  const store = createBrowserStore();
  await store.write([['a', 'first']]);
  begin.mock.contexts[0].close();
  await store.write([['a', 'second']]);
  expect(await store.read(['a', 'b'])).toEqual(['second', null]);
});

describe('localStorage', () => {
  const OLD = { 'ew.token': 'token', 'ew|session': 'session', 'ew|preference|language': 'fi' };
  const tellOf = (key: string) => events.dispatchEvent(Object.assign(new Event('storage'), { key }));
  beforeEach(() => void Object.assign(oldTexts, OLD, { unrelated: 'text' }));

  it('is copied once, and again where an old tab changes it', async () => {
    const store = createBrowserStore();
    expect(await store.read([...Object.keys(OLD), 'unrelated'])).toEqual([...Object.values(OLD), null]);
    await store.write([['ew|preference|language', 'en']]);

    const heard = vi.fn();
    store.watch(heard);
    oldTexts['ew|u|load'] = 'saved later';
    tellOf('ew|u|load');
    await vi.waitFor(() => expect(heard).toHaveBeenCalledWith('ew|u|load'));
    expect(await createBrowserStore().read(['ew|u|load', 'ew|preference|language'])).toEqual([
      'saved later',
      'en',
    ]);
  });

  it('cannot bring back a session that has ended, even if a kill undoes its removal', async () => {
    await createBrowserStore().remove(['ew.token', 'ew|session']);
    endOldSession();
    expect(Object.keys(oldTexts)).toEqual(['ew|preference|language', 'unrelated']);
    Object.assign(oldTexts, OLD);
    expect(await createBrowserStore().read(['ew.token'])).toEqual([null]);
  });

  it('signs out when an old tab does', async () => {
    await createBrowserStore().keys('');
    delete oldTexts['ew.token'];
    delete oldTexts['ew|session'];
    expect(await createBrowserStore().read(['ew.token', 'ew|session'])).toEqual([null, null]);
  });

  it('is emptied once it has lain unchanged for a week', async () => {
    await createBrowserStore().keys('');
    vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * DAY_MS);
    expect(await createBrowserStore().read(Object.keys(OLD))).toEqual(Object.values(OLD));
    expect(Object.keys(oldTexts)).toEqual(['unrelated']);
  });
});
