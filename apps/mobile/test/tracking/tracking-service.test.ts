import { expect, it } from 'vitest';
import { createPlatform, launchApp } from '../store/app-harness';
import { signedInDriver, wait } from '../store/signed-in-driver';
import { checkedOut } from '../sync/support/drafts';

async function checkedIn({ tracking = true, consents = true, mayLocate = true } = {}) {
  const world = await signedInDriver();
  const { app, office, platform, registers } = world;
  platform.mayLocate = mayLocate;
  await office.updateCompany({ trackingPolicy: 'optional' });
  await app.syncNow();
  if (consents) await app.setTrackingConsent(true);
  const { shift } = await app.logLoad(registers, { tracking });
  await wait(1);

  async function fixAt(latitude: number, timestamp = Date.now()) {
    const position = { coords: { latitude, longitude: 24.94, accuracy: 8 }, timestamp };
    platform.positionListeners.forEach((tell) => tell(position));
    await wait(1);
  }
  return { ...world, shift, fixAt };
}

it('records a tracked shift, passes over a stale cached fix, and uploads with the next sync', async () => {
  const { app, fixAt, log } = await checkedIn();
  await fixAt(61, Date.now() - 600_000);
  expect(app.useTracking.getState().status).toBe('locating');
  await fixAt(60.17);
  expect(app.useTracking.getState().status).toBe('tracking');
  await fixAt(60.18);
  expect(app.useSyncStatus.getState().waitingPoints).toBe(2);
  await app.syncNow();
  expect([...log.points.values()].map(({ lat }) => lat)).toEqual([60.17, 60.18]);
});

it.each([
  ['the shift is untracked', { tracking: false }, null],
  ['the user has not consented', { consents: false }, 'withdrawn'],
  ['permission is denied', { mayLocate: false }, 'denied'],
])('does not track when %s', async (_, options, status) => {
  const { app, platform } = await checkedIn(options);
  expect([app.useTracking.getState().status, platform.positionListeners.size]).toEqual([status, 0]);
});

it.each([
  ['check-out', ({ app, shift }) => app.editRecord('shift', shift, checkedOut(shift, 1))],
  ['sign-out', ({ app }) => app.signOut()],
  [
    'deactivation',
    ({ app, office, driver }) => office.updateMember(driver.id, { active: false }).then(app.syncNow),
  ],
  [
    'a change of policy',
    ({ app, office }) => office.updateCompany({ trackingPolicy: 'off' }).then(app.syncNow),
  ],
  ['leaving the app', ({ platform }) => platform.appListeners.forEach((tell) => tell('background'))],
])('stops at %s', async (_, happen) => {
  const world = await checkedIn();
  expect(world.platform.positionListeners.size).toBe(1);
  await happen(world);
  expect(world.app.useTracking.getState().status).toBeNull();
  await wait(120);
  expect(world.platform.positionListeners.size).toBe(0);
});

it('stops when consent is withdrawn offline, and tells the server after a restart', async () => {
  const { app, platform, standIn, driver, relaunch } = await checkedIn();
  await app.syncNow();
  expect(standIn.people.users.get(driver.id).trackingConsent).toBe(true);
  standIn.isUnreachable = true;
  await app.setTrackingConsent(false);
  await wait(1);
  expect([app.useTracking.getState().status, platform.positionListeners.size]).toEqual(['withdrawn', 0]);

  standIn.isUnreachable = false;
  const again = await relaunch();
  await again.syncNow();
  expect(standIn.people.users.get(driver.id).trackingConsent).toBe(false);
  expect(again.useTracking.getState().status).toBe('withdrawn');
});

it('stores the latest points when the app goes to the background', async () => {
  const { standIn, platform, fixAt, relaunch } = await checkedIn();
  standIn.isUnreachable = true;
  await fixAt(60.17);
  platform.appListeners.forEach((tell) => tell('background'));
  await wait(1);
  expect((await relaunch()).useSyncStatus.getState().waitingPoints).toBe(1);
});

it('resumes when the app reopens, and on the same user’s other device only when asked', async () => {
  const { relaunch, standIn, driver, shift } = await checkedIn();
  expect((await relaunch()).useTracking.getState().status).toBe('locating');

  const platform = createPlatform();
  const other = await launchApp(platform, standIn);
  await other.signInAs(driver.email);
  await other.syncNow();
  expect(other.useRecords.getState().shifts).toMatchObject([{ id: shift.id, tracking: true }]);
  expect([other.useTracking.getState().status, platform.positionListeners.size]).toEqual(['elsewhere', 0]);

  await other.trackHere();
  await other.syncNow();
  expect([other.useTracking.getState().status, platform.positionListeners.size]).toEqual(['locating', 1]);
});
