import { checkWrite } from '@earthworks/shared';
import { expect, it, onTestFinished, vi } from 'vitest';
import { NetworkError } from '@/backend/errors';
import fixture from '../fixtures/device-storage-v1.json';
import { createPlatform, launchApp } from '../store/app-harness';

// The fixture is what a phone running the first release holds. Never regenerate it: add one beside it.
it('opens the first release’s storage, and sends its queue', async () => {
  vi.useFakeTimers({ now: Date.parse('2026-03-16T07:00:00Z') });
  onTestFinished(() => void vi.useRealTimers());
  const platform = {
    ...createPlatform(),
    disk: new Map(Object.entries(fixture.disk)),
    keychain: new Map(Object.entries(fixture.keychain)),
  };
  const sync = vi.fn().mockRejectedValue(new NetworkError());
  const app = await launchApp(platform, { connect: () => ({ sync }) });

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
  expect(app.useTracking.getState().active).toBe(true);

  await app.syncNow();
  expect(sync.mock.calls[0][0].map(checkWrite)).toMatchObject([
    { write: { entity: 'shift', payload: { state: 'open' } } },
    { write: { entity: 'load', payload: { quantity: 12.25 }, replaces: [expect.any(String)] } },
  ]);
});
