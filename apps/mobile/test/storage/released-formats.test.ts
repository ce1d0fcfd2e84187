import { checkWrite } from '@earthworks/shared';
import { expect, it, onTestFinished, vi } from 'vitest';
import { NetworkError } from '@/backend/errors';
import format1 from '../fixtures/device-storage-v1.json';
import format2 from '../fixtures/device-storage-v2.json';
import { createPlatform, launchApp } from '../store/app-harness';

// A fixture is what a phone running a release holds. Never regenerate one: add another beside it.
async function launchOffline(fixture, now: string) {
  vi.useFakeTimers({ now: Date.parse(now) });
  onTestFinished(() => void vi.useRealTimers());
  const platform = {
    ...createPlatform(),
    disk: new Map(Object.entries<string>(fixture.disk)),
    keychain: new Map(Object.entries<string>(fixture.keychain)),
  };
  const sync = vi.fn().mockRejectedValue(new NetworkError());
  return { app: await launchApp(platform, { connect: () => ({ sync }) }), sync };
}

it('opens the storage of 0.1.0, and sends its queue', async () => {
  const { app, sync } = await launchOffline(format1, '2026-03-16T07:00:00Z');

  expect(app.useSession.getState()).toMatchObject({
    status: 'signedIn',
    serverUrl: 'https://log.example.com',
    user: { displayName: 'Driver 1', trackingConsent: true },
    company: { timeZone: 'Europe/Helsinki' },
  });
  const { sites, vehicles, materials, pending, ...lists } = app.useRecords.getState();
  expect([...sites.values(), ...vehicles.values(), ...materials.values()]).toMatchObject([
    { name: 'North Road Culvert' },
    { registration: 'ABC-123' },
    { name: 'Crushed rock 0–32' },
  ]);
  expect(lists).toMatchObject({
    shifts: [{ state: 'open' }, { state: 'closed', startAt: '2026-03-16T05:00:00.000Z' }],
    loads: [
      { quantity: 12.25, note: 'Märkä savi' },
      { quantity: 21, editedBy: { displayName: 'Admin' } },
    ],
    notices: [{ mine: { quantity: 18.5 }, theirs: { quantity: 21 } }],
  });
  expect([...pending.values()].map(({ refusal }) => refusal?.code)).toEqual([
    'shift_too_long',
    undefined,
    undefined,
  ]);
  expect(app.useSyncStatus.getState()).toMatchObject({ hasSyncedOnce: true, waitingPoints: 1 });
  expect(app.useTracking.getState().status).toBe('locating');

  await app.syncNow();
  expect(sync.mock.calls[0][0].map(checkWrite)).toMatchObject([
    { write: { entity: 'shift', payload: { state: 'open' } } },
    { write: { entity: 'load', payload: { quantity: 12.25 }, replaces: [expect.any(String)] } },
  ]);
});

it('opens the storage of 0.2.0, with its packed history, and sends its queue', async () => {
  const { app, sync } = await launchOffline(format2, '2026-03-18T06:00:00Z');
  await app.syncNow();

  expect(app.useSession.getState()).toMatchObject({ status: 'signedIn', user: { trackingConsent: true } });
  const { shifts, loads, notices, pending } = app.useRecords.getState();
  expect(shifts.map(({ state }) => state)).toEqual(['open', 'closed', 'closed', 'closed']);
  expect(loads).toHaveLength(113);
  expect(loads.slice(0, 3)).toMatchObject([
    { quantity: 12.25, ticket: 'T-50107' },
    { quantity: 18.5, note: 'Märkä savi' },
    { quantity: 21 },
  ]);
  expect(notices).toMatchObject([{ mine: { quantity: 18.5 }, theirs: { quantity: 21 } }]);
  expect([...pending.values()].flatMap(({ refusal }) => refusal?.code ?? [])).toEqual(['shift_too_long']);
  expect(app.useSyncStatus.getState()).toMatchObject({ hasSyncedOnce: true, waitingPoints: 1 });
  expect(sync.mock.calls[0][0].map(checkWrite)).toMatchObject([
    { write: { payload: { note: 'Märkä savi' }, edits: [{ fields: ['note'] }] } },
    { write: { payload: { ticket: 'T-50107' } } },
  ]);
});
