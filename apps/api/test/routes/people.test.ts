import { COMPANY_HEADER, HOUR_MS } from '@earthworks/shared';
import { describe, expect, it } from 'vitest';
import { atWork } from '../support/at-work';
import { ago, clientOf, createCompany, idsOf, signIn, uniqueEmail, write } from '../support/client';
import { serveHere } from '../support/harness';

const server = await serveHere();
const details = { name: 'Mistake Oy', timeZone: 'UTC', defaultUnit: 't' };

async function firm(name: string) {
  const company = await createCompany(server);
  await company.admin.patch('/company', { name });
  return company;
}
const invite = async ({ admin }, email: string, fields = {}) =>
  (await admin.post('/team', { email, role: 'worker', ...fields })).user;
const setActive = async ({ admin }, { id }, active: boolean) =>
  (await admin.patch(`/team/${id}`, { active })).user;
const onTeam = async ({ admin }, { id }) => (await admin.get('/team')).users.find((user) => user.id === id);
const invitationOf = async (person) => (await person.get('/me')).invitations[0].id;
const accept = async (person) => person.post(`/invitations/${await invitationOf(person)}/accept`);

describe('a driver whom one firm deactivated', () => {
  it('joins the firm that invites him next, and the first can no longer touch him', async () => {
    const [a, b] = [await atWork(server), await firm('B')];
    await setActive(a, a.worker, false);
    await invite(b, a.worker.email);
    expect(await a.worker.refusal('GET', '/me')).toBe('403 user_deactivated');

    const driver = await signIn(server, a.worker.email);
    expect(driver).toMatchObject({ id: a.worker.id, company: { name: 'B' }, justJoined: true });
    expect(await a.worker.refusal('GET', '/me')).toBe('401 unauthorized');

    await setActive(a, driver, false);
    await a.admin.post(`/team/${driver.id}/sign-out`);
    expect(await setActive(a, driver, true)).toMatchObject({ authId: null, active: true });
    expect(await driver.get('/me')).toMatchObject({
      company: { name: 'B' },
      invitations: [{ companyName: 'Example Earthworks', role: 'worker' }],
    });
  });

  it('chooses among several invitations, and is shut out again if he declines them all', async () => {
    const a = await atWork(server);
    await setActive(a, a.worker, false);
    for (const name of ['B', 'C']) await invite(await firm(name), a.worker.email);

    const driver = await signIn(server, a.worker.email);
    expect(driver).toMatchObject({
      company: null,
      invitations: [{ companyName: 'B' }, { companyName: 'C' }],
    });
    expect(await driver.refusal('GET', '/loads')).toBe('403 no_company');
    for (const { id } of driver.invitations) await driver.remove(`/invitations/${id}`);
    expect(await driver.refusal('POST', '/companies', details)).toBe('403 user_deactivated');
  });

  it('is barred from nothing if he had never signed in', async () => {
    const a = await firm('A');
    const invited = await invite(a, uniqueEmail('driver'));
    await setActive(a, invited, false);
    expect(await signIn(server, invited.email)).toMatchObject({ company: null, invitations: [] });
  });
});

describe('an invitation', () => {
  it('blocks no other, and its reply tells nothing of the person', async () => {
    const [stranger, employer] = [await firm('Stranger'), await firm('Employer')];
    const driver = await signIn(server);
    await driver.patch('/me', { displayName: 'Di Lee' });
    const invited = await invite(stranger, driver.email);
    expect(invited).toMatchObject({ authId: null, displayName: driver.user.displayName });
    await invite(employer, driver.email, { role: 'foreman' });

    expect(await driver.get('/me')).toMatchObject({ company: null, invitations: [{}, {}] });
    const id = await invitationOf(driver);
    const joined = await driver.post(`/invitations/${id}/accept`);
    expect(joined).toMatchObject({
      user: { role: 'foreman', displayName: 'Di Lee' },
      company: { name: 'Employer' },
    });
    expect(await driver.post(`/invitations/${id}/accept`)).toEqual(joined);

    await driver.remove(`/invitations/${await invitationOf(driver)}`);
    expect(await onTeam(stranger, driver)).toBeUndefined();
  });

  it('from a stranger can be left again after it was joined at sign-in', async () => {
    const { email } = await invite(await firm('Stranger'), uniqueEmail('driver'));
    const driver = await signIn(server, email);
    expect(driver).toMatchObject({ company: { name: 'Stranger' }, justJoined: true });
    expect(await driver.get('/me')).not.toHaveProperty('justJoined');
    expect(await driver.post('/me/leave')).toMatchObject({ user: { role: null }, company: null });
    expect(await driver.refusal('POST', '/me/leave')).toBe('403 no_company');

    await invite(await firm('Employer'), email);
    expect((await driver.get('/me')).company.name).toBe('Employer');
  });

  it('leaves a person in one company when two are accepted at once', async () => {
    const firms = [await firm('A'), await firm('B')];
    const driver = await signIn(server);
    for (const each of firms) await invite(each, driver.email);
    const { invitations } = await driver.get('/me');
    await Promise.all(invitations.map(({ id }) => driver.post(`/invitations/${id}/accept`)));
    const places = await Promise.all(firms.map((each) => onTeam(each, driver)));
    expect(places.map(({ active }) => active).sort()).toEqual([false, true]);
  });
});

describe('leaving', () => {
  it('frees someone who created a company by mistake, and revokes its keys and invitations', async () => {
    const driver = await signIn(server);
    await driver.post('/companies', details);
    const { key } = await driver.post('/integration-keys', { label: 'Payroll' });
    const friend = await invite({ admin: driver }, uniqueEmail('friend'));
    await invite(await firm('Employer'), driver.email);

    expect((await accept(driver)).company.name).toBe('Employer');
    expect(await clientOf(server, key).refusal('GET', '/integration/loads')).toBe('401 unauthorized');
    expect(await signIn(server, friend.email)).toMatchObject({ company: null, invitations: [] });
  });

  it('is refused to the last admin while anyone else is active', async () => {
    const a = await atWork(server);
    await invite(await firm('B'), a.admin.email);
    for (const path of ['/me/leave', `/invitations/${await invitationOf(a.admin)}/accept`]) {
      expect(await a.admin.refusal('POST', path)).toBe('409 last_admin');
    }
    await setActive(a, a.worker, false);
    expect((await a.admin.post('/me/leave')).company).toBeNull();
  });

  it('keeps one of two admins who leave at once', async () => {
    const a = await atWork(server);
    const admins = [a.admin, await a.hire('admin')];
    const replies = await Promise.all(admins.map((each) => each.request('POST', '/me/leave')));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('can be undone by a new invitation, which brings the person’s records back', async () => {
    const a = await atWork(server);
    await a.worker.post('/me/leave');
    await a.admin.remove(`/team/${(await invite(a, a.worker.email)).id}`);
    expect(await onTeam(a, a.worker)).toMatchObject({ active: false, displayName: 'Driver 1' });

    await invite(a, a.worker.email);
    expect((await a.worker.get('/me')).user).toEqual(a.worker.user);
    expect(idsOf((await a.worker.get('/loads')).loads)).toEqual([a.first.id]);
  });
});

describe('a move', () => {
  async function moved() {
    const [a, b] = [await atWork(server), await firm('B')];
    const tablet = await signIn(server, a.worker.email);
    await a.worker.patch('/me', { trackingConsent: true });
    await invite(b, a.worker.email, { displayName: 'Driver 7' });
    return { a, b, tablet, driver: a.worker, account: await accept(a.worker) };
  }

  it('leaves each company its own records, under its own name for the person', async () => {
    const { a, b, driver, account } = await moved();
    expect(account.user).toMatchObject({ displayName: 'Driver 7', trackingConsent: false });
    // The shift at the first firm is still open, and covers the same hours.
    const shift = b.shift(driver, { startAt: ago(2 * HOUR_MS), endAt: ago(0) });
    await driver.save([write('shift', shift), write('shift', b.shift(driver, { startAt: ago(-1000) }))]);
    await driver.patch('/me', { displayName: 'Di Lee' });

    expect((await driver.get(`/shifts`)).shifts).toMatchObject([
      {},
      { id: shift.id, hours: 2, overlapping: false },
    ]);
    expect((await driver.get('/loads')).loads).toEqual([]);
    expect((await a.admin.get('/shifts')).shifts).toMatchObject([{ id: a.open.id, overlapping: false }]);
    expect((await a.admin.get('/loads?groupBy=person')).groups).toHaveLength(1);
    expect(await onTeam(a, driver)).toMatchObject({
      displayName: 'Driver 1',
      active: false,
      leftAt: expect.any(String),
    });
    const feed = await clientOf(server, (await a.issueKey()).key).get('/integration/loads');
    expect(feed.records).toMatchObject([{ id: a.first.id, displayName: 'Driver 1' }]);
  });

  it('stops a device that has not heard of it from writing to the new company', async () => {
    const { a, b, driver, tablet } = await moved();
    const unaware = clientOf(server, driver.token, { [COMPANY_HEADER]: a.worker.company!.id });
    const writes = [write('shift', b.shift(driver))];
    expect(await unaware.refusal('POST', '/sync', { writes })).toBe('409 company_changed');
    expect(await unaware.refusal('POST', '/me/leave')).toBe('409 company_changed');
    expect((await unaware.get('/me')).company.name).toBe('B');
    expect(await tablet.refusal('POST', '/sync', { writes })).toBe('401 unauthorized');
  });
});

describe('a lost phone’s token', () => {
  it('stays dead after deactivating and reactivating its owner', async () => {
    const a = await atWork(server);
    await setActive(a, a.worker, false);
    expect(await a.worker.refusal('GET', '/changes')).toBe('403 user_deactivated');
    await setActive(a, a.worker, true);
    expect(await a.worker.refusal('GET', '/changes')).toBe('401 unauthorized');
  });

  it('ends, in every process, when an admin signs its owner out everywhere', async () => {
    const a = await atWork(server);
    const tablet = await signIn(server, a.worker.email);
    await clientOf(await server.alongside({}), a.admin.token).post(`/team/${a.worker.id}/sign-out`);
    for (const device of [a.worker, tablet])
      expect(await device.refusal('GET', '/me')).toBe('401 unauthorized');
    expect((await signIn(server, a.worker.email)).user).toEqual(a.worker.user);
  });

  it('is out of reach of a company that has only invited its owner', async () => {
    const [a, b] = [await atWork(server), await firm('B')];
    await invite(b, a.worker.email);
    await b.admin.post(`/team/${a.worker.id}/sign-out`);
    await setActive(b, a.worker, false);
    expect((await a.worker.get('/me')).user).toEqual(a.worker.user);
  });
});

it('tells the team when each member last synced', async () => {
  const a = await atWork(server);
  expect(await onTeam(a, a.worker)).not.toHaveProperty('lastSyncAt');
  const before = ago(0);
  await a.worker.get('/changes');
  expect((await onTeam(a, a.worker)).lastSyncAt >= before).toBe(true);
});
