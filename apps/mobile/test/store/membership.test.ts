import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { foundCompany, signInAs } from '../sync/support/servers';
import { signedInDriver, wait } from './signed-in-driver';

const COMPANY = { name: 'Mistake Oy', timeZone: 'Europe/Helsinki', defaultUnit: 't' } as const;

async function invitedElsewhere() {
  const world = await signedInDriver();
  const other = await foundCompany(world.server);
  await other.office.invite({ email: world.driver.email, role: 'admin' });
  await world.app.syncNow();
  const [{ id: invitationId }] = world.app.useSession.getState().invitations;
  return { ...world, other, invitationId, otherLog: world.standIn.logOf(other.admin.user) };
}

const sizesOf = ({ records }) => [records.site.size, records.shift.size, records.load.size];

describe('a change of company', () => {
  it('shows the new company’s records alone, after a restart too', async () => {
    const { app, relaunch, registers, other, invitationId, otherLog } = await invitedElsewhere();
    await app.logLoad(registers);
    await app.syncNow();
    await app.acceptInvitation(invitationId);
    await wait(1);

    for (const start of [async () => app, relaunch]) {
      const shown = await start();
      expect(shown.currentMember().company.id).toBe(other.admin.company.id);
      expect(shown.useRecords.getState().loads).toEqual([]);
    }
    expect(sizesOf(otherLog)).toEqual([1, 0, 0]);
  });

  it('that the device has not heard of keeps its queue, unrefused, for the company it was made for', async () => {
    const { app, standIn, server, office, registers, driver, log, other, invitationId, otherLog } =
      await invitedElsewhere();
    const { token } = await signInAs(server, driver.email);
    await server.connect(token).acceptInvitation(invitationId);
    await app.setTrackingConsent(true);
    await app.logLoad(registers);
    await wait(2);
    expect(app.currentMember().company.id).toBe(other.admin.company.id);
    expect([app.useRecords.getState().pending.size, sizesOf(otherLog)]).toEqual([0, [1, 0, 0]]);
    expect(standIn.people.users.get(driver.id).trackingConsent).toBe(false);

    await office.invite({ email: driver.email, role: 'worker' });
    await app.syncNow();
    await app.acceptInvitation(app.useSession.getState().invitations[0].id);
    expect([...app.useRecords.getState().pending.values()].map(({ refusal }) => refusal ?? null)).toEqual([
      null,
      null,
    ]);
    await wait(1);
    expect(sizesOf(log)).toEqual([1, 1, 1]);
  });

  it('after a restore that forgot the driver uploads nothing of the employer’s into his own company', async () => {
    const { app, standIn, registers, driver } = await signedInDriver();
    await app.logLoad(registers);
    await app.syncNow();
    standIn.people.put({ ...driver, companyId: null, role: null });
    standIn.people.tokens.clear();
    await app.logLoad(registers, { state: 'closed', endAt: new Date(Date.now() + 60_000).toISOString() });
    await app.syncNow();

    await app.signInAs(driver.email);
    await app.createCompany(COMPANY);
    await wait(120);
    expect(sizesOf(standIn.logOf(app.currentMember().user))).toEqual([0, 0, 0]);
    expect(app.useRecords.getState()).toMatchObject({ loads: [], pending: new Map() });
  });
});

it('names a company that was joined at sign-in until the user agrees', async () => {
  const { relaunch } = await signedInDriver();
  const again = await relaunch();
  await again.syncNow();
  expect(again.useSession.getState().justJoined).toBe(true);
  again.acknowledgeCompany();
  await wait(0);
  expect((await relaunch()).useSession.getState().justJoined).toBe(false);
});

it('ends the token of a sign-out made offline at the next contact, after a restart too', async () => {
  const { app, relaunch, standIn, platform, driver } = await signedInDriver();
  const holders = () => [...standIn.people.tokens.values()];
  standIn.isUnreachable = true;
  await app.signOut();
  await relaunch();
  const stop = (await import('@/features/account/account-service')).startAccountService();
  await wait(1);
  expect(holders()).toContain(driver.id);

  standIn.isUnreachable = false;
  platform.networkListeners.forEach((tell) => tell({ isConnected: true }));
  await wait(0);
  expect(holders()).not.toContain(driver.id);
  expect(platform.keychain.size).toBe(0);
  stop();
});

it('awaits a code after a restart for as long as the code works', async () => {
  const { app, relaunch, driver } = await signedInDriver();
  await app.signOut();
  await app.requestCode(driver.email);
  const askedAt = Date.now();
  // A relaunch sets the fake timers' own clock back.
  const clock = vi.spyOn(Date, 'now');
  onTestFinished(() => clock.mockRestore());
  async function awaitedAfter(minutes: number) {
    clock.mockReturnValue(askedAt + minutes * 60_000);
    return (await relaunch()).useSession.getState().codeSentTo;
  }
  expect([await awaitedAfter(9), await awaitedAfter(11)]).toEqual([driver.email, null]);
});

describe('what a deactivated person had not sent', () => {
  const unsentOn = (app) => app.useRecords.getState().pending.size;

  it('is listed, after a restart too, until it is hidden or someone signs in', async () => {
    const { app, relaunch, office, registers, driver, admin } = await signedInDriver();
    await office.updateMember(driver.id, { active: false });
    await app.logLoad(registers);
    await wait(1);
    expect(unsentOn(app)).toBe(2);

    const again = await relaunch();
    expect(again.useSession.getState()).toMatchObject({ status: 'signedOut', endedBecause: 'deactivated' });
    expect([unsentOn(again), again.currentMember().user.id]).toEqual([2, driver.id]);
    await again.signInAs(admin.user.email);
    expect(unsentOn(again)).toBe(0);
    await again.signOut();
    expect(unsentOn(await relaunch())).toBe(0);
  });

  it('is listed once they have proved their address, if they had signed out before', async () => {
    const { app, relaunch, standIn, office, registers, driver } = await signedInDriver();
    standIn.isUnreachable = true;
    await app.logLoad(registers);
    await app.signOut();
    standIn.isUnreachable = false;
    await office.updateMember(driver.id, { active: false });
    expect(unsentOn(app)).toBe(0);

    await expect(app.signInAs(driver.email)).rejects.toMatchObject({ status: 403 });
    expect(unsentOn(app)).toBe(2);
    await app.showDeactivated(null);
    expect([unsentOn(app), unsentOn(await relaunch())]).toEqual([0, 0]);
  });
});
