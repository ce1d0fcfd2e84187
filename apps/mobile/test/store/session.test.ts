import { describe, expect, it } from 'vitest';
import { SERVER_URL } from './app-harness';
import { signedInDriver, wait } from './signed-in-driver';

describe('the session', () => {
  it('comes back from the device alone, with its records', async () => {
    const { app, relaunch, standIn, registers, driver } = await signedInDriver();
    standIn.isUnreachable = true;
    const { load } = await app.logLoad(registers);

    const again = await relaunch();
    expect(again.useSession.getState()).toMatchObject({ status: 'signedIn', user: { id: driver.id } });
    expect(again.useRecords.getState().loads).toEqual([load]);
    expect(again.useSyncStatus.getState()).toMatchObject({
      hasSyncedOnce: true,
      lastSyncedAt: expect.any(String),
    });
  });

  it('keeps its token in the secure store only, and is not revived by one that outlived a reinstall', async () => {
    const { relaunch, platform, standIn } = await signedInDriver();
    const token = [...standIn.people.tokens.keys()].at(-1);
    expect([...platform.keychain.values()].join()).toContain(token);
    expect([...platform.disk].join()).not.toContain(token);

    platform.disk.clear();
    expect((await relaunch()).useSession.getState().status).toBe('signedOut');
  });

  it('ends offline, hides the queue from the next user, and sends it when its owner returns', async () => {
    const { app, standIn, registers, admin, driver, log } = await signedInDriver();
    standIn.isUnreachable = true;
    await app.logLoad(registers);
    await app.signOut();
    expect(app.useRecords.getState()).toMatchObject({ loads: [], pending: new Map() });
    expect(app.currentMember().user.id).toBe(driver.id);

    standIn.isUnreachable = false;
    await app.signInAs(admin.user.email);
    await wait(1);
    expect([app.useRecords.getState().loads, log.records.load.size]).toEqual([[], 0]);
    await app.signOut();
    await app.signInAs(driver.email);
    await wait(1);
    expect([app.useRecords.getState().pending.size, log.records.load.size]).toEqual([0, 1]);
  });

  it.each([
    ['expired', ({ standIn }) => standIn.people.tokens.clear()],
    ['deactivated', ({ office, driver }) => office.updateMember(driver.id, { active: false })],
  ])('ends when it is %s, and the queue goes on at the next sign-in', async (endedBecause, end) => {
    const world = await signedInDriver();
    const { app, relaunch, standIn, registers, driver, log } = world;
    await end(world);
    await app.logLoad(registers);
    await app.syncNow();
    expect(app.useSession.getState()).toMatchObject({ status: 'signedOut', user: null, endedBecause });

    standIn.people.put(driver);
    const again = await relaunch();
    expect(again.useSession.getState().status).toBe('signedOut');
    await again.signInAs(driver.email);
    await again.syncNow();
    expect(log.records.load.size).toBe(1);
  });

  it('is not ended by a late 401 for the session before it', async () => {
    const { app, standIn, admin } = await signedInDriver();
    standIn.delayMs = 5000;
    void app.syncNow();
    await wait(1);
    standIn.delayMs = 0;
    await app.signOut();
    await app.signInAs(admin.user.email);
    await wait(10);
    expect(app.useSession.getState()).toMatchObject({ status: 'signedIn', user: { id: admin.user.id } });
  });

  it('never takes its token to another server', async () => {
    const { app, relaunch, platform } = await signedInDriver();
    expect(await app.setServerUrl('not an address')).toBe(false);
    expect(await app.setServerUrl('Log.example.com/')).toBe(true);
    expect(app.useSession.getState()).toMatchObject({ status: 'signedIn', serverUrl: SERVER_URL });

    await app.setServerUrl('other.example.com');
    const again = await relaunch();
    await expect(again.backend().getAccount()).rejects.toMatchObject({ status: 401 });
    expect(again.useSession.getState()).toMatchObject({
      status: 'signedOut',
      serverUrl: 'https://other.example.com',
    });
    expect([...platform.credentials].filter((pair) => pair.includes('other'))).toEqual([
      'https://other.example.com null',
    ]);
  });
});

describe('the account', () => {
  it('starts to sync once a new user has founded a company', async () => {
    const { app } = await signedInDriver();
    await app.signOut();
    await app.signInAs();
    expect(app.useSession.getState()).toMatchObject({ status: 'signedIn', company: null });
    await app.createCompany({ name: 'Second Earthworks', timeZone: 'Europe/Helsinki', defaultUnit: 't' });
    await wait(1);
    expect(app.currentMember()).toMatchObject({
      user: { role: 'admin' },
      company: { name: 'Second Earthworks' },
    });
    expect(app.useSyncStatus.getState().hasSyncedOnce).toBe(true);
  });

  it('is read at each sync, and keeps its identity while nothing changes', async () => {
    const { app, office } = await signedInDriver();
    const before = app.currentMember();
    await app.syncNow();
    expect(app.currentMember()).toBe(before);
    await office.updateCompany({ editWindowDays: 3 });
    await wait(60);
    expect(app.currentMember().company.editWindowDays).toBe(3);
  });

  it('keeps a consent given offline through a restart, and then tells the server', async () => {
    const { app, relaunch, standIn, driver } = await signedInDriver();
    standIn.isUnreachable = true;
    await app.setTrackingConsent(true);
    const again = await relaunch();
    expect(again.currentMember().user.trackingConsent).toBe(true);

    standIn.isUnreachable = false;
    await again.syncNow();
    expect(standIn.people.users.get(driver.id).trackingConsent).toBe(true);
  });
});

describe('syncing', () => {
  it('follows a save, but not in the same turn', async () => {
    const { app, registers, log } = await signedInDriver();
    await app.logLoad(registers);
    await wait(0);
    expect(log.records.load.size).toBe(0);
    await wait(1);
    expect(log.records.load.size).toBe(1);
  });

  it.each([
    [
      'reconnection',
      ({ networkListeners }) => networkListeners.forEach((tell) => tell({ isConnected: true })),
    ],
    ['a return to the foreground', ({ appListeners }) => appListeners.forEach((tell) => tell('active'))],
  ])('goes at once on %s', async (_, happen) => {
    const { app, platform, standIn, registers } = await signedInDriver();
    standIn.isUnreachable = true;
    await app.logLoad(registers);
    await wait(400);
    expect(app.useSyncStatus.getState().failure).toBe('offline');

    standIn.isUnreachable = false;
    happen(platform);
    await wait(0);
    expect([app.useSyncStatus.getState().failure !== null, app.useRecords.getState().pending.size]).toEqual([
      false,
      0,
    ]);
  });
});
