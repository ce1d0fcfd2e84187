import { dayOf, DAY_MS, HOUR_MS } from '@earthworks/shared';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  checkedOut,
  loadDraft,
  nextId,
  pointAt,
  shiftDraft,
  siteDraft,
  writeOf,
} from '../sync/support/drafts';
import {
  foundCompany,
  newEmail,
  realServer,
  signInAs,
  standInServer,
  type TestServer,
} from '../sync/support/servers';

const refusal = (status: number, code?: string) => ({
  name: 'ApiError',
  status,
  ...(code && { detail: { code } }),
});

describe.each([
  ['the stand-in', standInServer],
  ['the axios client and the real server', realServer],
])('%s', (_, start) => {
  let server: TestServer;
  let company: Awaited<ReturnType<typeof foundCompany>>;
  let session, driver, shift, load;
  const write = (entity, draft, laterMs = 0) => writeOf(entity, draft, server.now() + laterMs);
  const sendShiftAndLoad = () => driver.sync([write('shift', shift), write('load', load)]);

  beforeAll(async () => void (server = await start()));
  afterAll(() => server.stop());
  beforeEach(async () => {
    company = await foundCompany(server);
    session = await company.hire('worker');
    driver = server.connect(session.token);
    shift = shiftDraft(company.registers, session.user.id, server.now() - 9 * HOUR_MS);
    load = loadDraft(company.registers, shift, server.now() - HOUR_MS);
  });

  it('signs a new user in with the right code only, and lets them found one company', async () => {
    const email = newEmail('admin');
    const nobody = server.connect(null);
    await nobody.requestCode(email);
    const code = await server.codeFor(email);
    const wrong = code === '999999' ? '999998' : '999999';
    await expect(nobody.verifyCode(email, wrong)).rejects.toMatchObject(refusal(401, 'invalid_code'));

    const { token, ...account } = await nobody.verifyCode(` ${email.toUpperCase()} `, code);
    expect(account).toMatchObject({ user: { email, role: null }, company: null });
    const input = { name: 'Second Earthworks', timeZone: 'Europe/Helsinki', defaultUnit: 'm3' } as const;
    expect(await server.connect(token).createCompany(input)).toMatchObject({
      user: { role: 'admin' },
      company: { ...input, trackingPolicy: 'off', editWindowDays: 7 },
    });
    await expect(server.connect(token).createCompany(input)).rejects.toMatchObject(
      refusal(409, 'already_in_company'),
    );
  });

  it('keeps profile and company changes', async () => {
    await driver.updateProfile({ displayName: 'Driver 1', trackingConsent: true });
    expect(await company.office.updateCompany({ editWindowDays: 3 })).toMatchObject({ editWindowDays: 3 });
    expect(await driver.getAccount()).toMatchObject({
      user: { displayName: 'Driver 1', trackingConsent: true, role: 'worker' },
      company: { editWindowDays: 3 },
    });
    await expect(driver.updateCompany({ editWindowDays: 30 })).rejects.toMatchObject(refusal(403));
    await expect(company.office.updateCompany({ editWindowDays: 31 })).rejects.toMatchObject(refusal(422));
  });

  it('answers 401 after sign-out, and reports it to the session', async () => {
    const onApiError = vi.fn();
    await driver.signOut();
    await expect(server.connect(session.token, onApiError).getAccount()).rejects.toMatchObject(refusal(401));
    expect(onApiError.mock.calls).toMatchObject([[refusal(401)]]);
  });

  it('turns away a deactivated user, a taken address and the removal of the last admin', async () => {
    const { office, admin } = company;
    await office.updateMember(session.user.id, { active: false });
    await expect(sendShiftAndLoad()).rejects.toMatchObject(refusal(403, 'user_deactivated'));
    await expect(signInAs(server, session.user.email)).rejects.toMatchObject(
      refusal(403, 'user_deactivated'),
    );
    await expect(office.invite({ email: admin.user.email, role: 'worker' })).rejects.toMatchObject(
      refusal(409, 'email_taken'),
    );
    await expect(office.updateMember(admin.user.id, { role: 'worker' })).rejects.toMatchObject(
      refusal(409, 'last_admin'),
    );
  });

  it('lets a member decline an invitation, move by another, and leave', async () => {
    const { email } = session.user;
    const other = await foundCompany(server);
    const inviteAndRead = async () => {
      await other.office.invite({ email, role: 'foreman' });
      return (await driver.getAccount()).invitations;
    };
    const invitations = await inviteAndRead();
    expect(invitations).toEqual([
      { id: expect.any(String), companyName: 'Test Earthworks', role: 'foreman' },
    ]);
    await driver.declineInvitation(invitations[0].id);
    await expect(driver.acceptInvitation(invitations[0].id)).rejects.toMatchObject(refusal(404));

    expect(await driver.acceptInvitation((await inviteAndRead())[0].id)).toMatchObject({
      user: { id: session.user.id, role: 'foreman' },
      company: other.admin.company,
      invitations: [],
    });
    await expect(other.office.leaveCompany()).rejects.toMatchObject(refusal(409, 'last_admin'));
    expect((await driver.leaveCompany()).company).toBeNull();
    await expect(driver.getRegisters()).rejects.toMatchObject(refusal(403, 'no_company'));
  });

  it('stores a resent write once', async () => {
    const writes = [write('shift', shift), write('load', load)];
    const results = await driver.sync(writes);
    expect(results).toMatchObject([
      { outcome: 'applied', record: shift },
      { outcome: 'applied', record: load },
    ]);
    expect(await driver.sync(writes)).toEqual(results);
    expect((await driver.searchLoads({})).totals).toEqual([{ unit: 't', quantity: 18.5, count: 1 }]);
  });

  it('refuses a bad write alone', async () => {
    const results = await driver.sync([
      write('site', siteDraft()),
      write('load', load),
      write('shift', shift),
      write('shift', { ...shift, id: nextId() }),
      write('load', { ...load, quantity: 1001 }),
    ]);
    expect(results.map(({ outcome, status, error }) => [outcome, status, error?.code])).toEqual([
      ['refused', 403, 'forbidden'],
      ['refused', 422, 'unknown_shift'],
      ['applied', undefined, undefined],
      ['refused', 422, 'shift_already_open'],
      ['refused', 422, 'invalid'],
    ]);
  });

  it('takes the deletion of a load whose shift and site it never had', async () => {
    const results = await driver.sync([write('load', { ...load, siteId: nextId(), deleted: true })]);
    expect(results).toMatchObject([{ outcome: 'applied', record: { deleted: true } }]);
    await expect(driver.getLoad(load.id)).rejects.toMatchObject(refusal(404));
  });

  it('ignores a write that was replaced before it arrived', async () => {
    await sendShiftAndLoad();
    const delayed = write('load', { ...load, quantity: 1 }, DAY_MS);
    await driver.sync([{ ...write('load', { ...load, quantity: 2 }, DAY_MS + 1), replaces: [delayed.id] }]);
    expect(await driver.sync([delayed])).toMatchObject([{ outcome: 'superseded', record: { quantity: 2 } }]);
  });

  it('feeds the registers and the caller’s own recent entries, page by page, and then only what is new', async () => {
    const old = loadDraft(company.registers, shift, server.now() - 40 * DAY_MS);
    const others = shiftDraft(company.registers, company.admin.user.id, server.now());
    await sendShiftAndLoad();
    await company.office.sync([write('load', old), write('shift', others)]);

    const ids = [];
    let page;
    do {
      page = await driver.getChanges({ cursor: page?.cursor, limit: 2 });
      ids.push(...page.changes.map(({ record }) => record.id));
    } while (page.hasMore);
    expect(ids.sort()).toEqual([...Object.values(company.registers), shift.id, load.id].sort());

    await company.office.sync([write('load', { ...load, quantity: 20 }, 1000)]);
    expect(await driver.getChanges({ cursor: page.cursor })).toMatchObject({
      changes: [{ entity: 'load', record: { quantity: 20, editedBy: { userId: company.admin.user.id } } }],
      hasMore: false,
      restarted: false,
    });
    await expect(driver.getChanges({ cursor: 'nonsense' })).rejects.toMatchObject(refusal(422));
  });

  it('searches and fetches what the caller may see', async () => {
    await driver.sync([write('shift', checkedOut(shift)), write('load', load)]);
    const other = server.connect((await company.hire('worker')).token);
    const day = dayOf(load.at, 'Europe/Helsinki');

    expect(await company.office.searchLoads({ from: day, to: day, siteId: load.siteId })).toMatchObject({
      loads: [load],
      hasMore: false,
    });
    expect(await driver.searchShifts({})).toMatchObject({
      shifts: [{ id: shift.id, hours: 8, minutes: 480, overlapping: false }],
    });
    expect(await company.office.getLoad(load.id)).toMatchObject(load);
    expect(await driver.getShift(shift.id)).toMatchObject(checkedOut(shift));
    expect(await other.searchLoads({})).toMatchObject({
      loads: [],
      totals: [{ unit: 't', quantity: 0, count: 0 }],
    });
    await expect(other.getLoad(load.id)).rejects.toMatchObject(refusal(404));
    expect((await other.getRegisters()).sites).toMatchObject([{ id: load.siteId }]);
  });

  it('takes the points of a tracked shift, and drops the rest without failing the call', async () => {
    await company.office.updateCompany({ trackingPolicy: 'optional' });
    await driver.sync([write('shift', { ...shift, tracking: true })]);
    const points = [
      pointAt(shift.id, server.now() - HOUR_MS),
      pointAt(shift.id, server.now() - DAY_MS),
      pointAt(nextId(), server.now()),
    ];
    expect(await driver.sendPoints(points)).toEqual({ accepted: 1, dropped: 2 });
  });
});
