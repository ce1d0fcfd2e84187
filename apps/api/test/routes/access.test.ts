import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { ago, clientOf, createCompany, signIn, uniqueEmail, write, type Client } from '../support/client';
import { serveHere } from '../support/harness';

const server = await serveHere();
const ours = await createCompany(server);
const theirs = await createCompany(server);

/** Someone who logged a load for us, and then left. */
async function formerWorker() {
  const person = await ours.hire('worker');
  const shift = ours.shift(person);
  const load = ours.load(shift);
  await person.save([write('shift', shift), write('load', load)]);
  await person.post('/me/leave');
  return { ...person, recordIds: [shift.id, load.id] };
}

const people = {
  newcomer: await signIn(server),
  worker: await ours.hire('worker'),
  foreman: await ours.hire('foreman'),
  admin: ours.admin,
  deactivated: await ours.hire('admin'),
  outsider: (await createCompany(server)).admin,
  left: await formerWorker(),
  moved: await formerWorker(),
};
await theirs.admin.post('/team', { email: people.moved.email, role: 'admin' });
await people.moved.get('/me');
const theirShift = theirs.shift(people.moved);
const theirLoad = theirs.load(theirShift);
await people.moved.save([write('shift', theirShift), write('load', theirLoad)]);

const spareTokens = new Map<string, Client>();
for (const [name, { email }] of Object.entries(people)) spareTokens.set(name, await signIn(server, email));

const { left, moved, ...others } = people;
const callers: Record<string, Client> = {
  nobody: clientOf(server),
  ...others,
  key: clientOf(server, (await ours.issueKey()).key),
  left,
  moved,
};
const shift = ours.shift(people.worker, { tracking: true });
const load = ours.load(shift);
const point = { id: load.id, shiftId: shift.id, lat: 60, lon: 25, accuracyM: 5, at: ago(0) };
const bystander = (await createCompany(server)).admin;
const invitee = async () =>
  (await ours.admin.post('/team', { email: uniqueEmail('driver'), role: 'worker' })).user.id;

beforeAll(async () => {
  await ours.admin.patch('/company', { trackingPolicy: 'optional' });
  await ours.admin.patch(`/team/${people.deactivated.id}`, { active: false });
  await people.worker.save([write('shift', shift), write('load', load)]);
});

// The status for: nobody, newcomer, worker, foreman, admin, deactivated, outsider (another company's admin), key.
// Someone who has left then gets a newcomer's status, and someone who has moved an outsider's.
const ANYONE = [200, 200, 200, 200, 200, 200, 200, 200];
const USERS = [401, 200, 200, 200, 200, 403, 200, 401];
const MEMBERS = [401, 403, 200, 200, 200, 403, 200, 401];
const FOREMEN = [401, 403, 403, 200, 200, 403, 200, 401];
const ADMINS = [401, 403, 403, 403, 200, 403, 200, 401];
const KEYS = [401, 401, 401, 401, 401, 401, 401, 200];
const ourId = (statuses: number[]) => statuses.with(6, 404);
const empty = (statuses: number[]) => statuses.map((status) => (status === 200 ? 204 : status));

const NOT_THEIRS = USERS.map((status) => (status === 200 ? 404 : status));

async function anotherPersonsInvitation() {
  await theirs.admin.request('POST', '/team', { email: bystander.email, role: 'worker' });
  return (await bystander.get('/me')).invitations[0];
}

type Request = { id?: string; query?: string; body?: object };
const TABLE: Record<string, [number[], (() => Request | Promise<Request>)?]> = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'POST /auth/code': [empty(ANYONE), () => ({ body: { email: uniqueEmail('new') } })],
  'POST /auth/verify': [
    ANYONE,
    async () => {
      const email = uniqueEmail('new');
      await clientOf(server).post('/auth/code', { email });
      return { body: { email, code: await server.codeFor(email) } };
    },
  ],
  'POST /auth/sign-out': [empty(USERS.with(5, 200))],
  'GET /me': [USERS],
  'PATCH /me': [USERS, () => ({ body: { trackingConsent: true } })],
  'PATCH /company': [ADMINS, () => ({ body: { editWindowDays: 10 } })],
  'GET /registers': [MEMBERS],
  'POST /sync': [MEMBERS, () => ({ body: { writes: [write('load', load)] } })],
  'GET /changes': [MEMBERS],
  'GET /loads': [MEMBERS, () => ({ query: `groupBy=site&siteId=${ours.site.id}` })],
  'GET /loads/{id}': [ourId(MEMBERS), () => ({ id: load.id })],
  'GET /loads/{id}/versions': [ourId(MEMBERS), () => ({ id: load.id })],
  'GET /shifts': [MEMBERS, () => ({ query: `userId=${people.worker.id}` })],
  'GET /shifts/{id}': [ourId(MEMBERS), () => ({ id: shift.id })],
  'GET /shifts/{id}/versions': [ourId(MEMBERS), () => ({ id: shift.id })],
  'GET /summary': [
    FOREMEN,
    () => ({ query: `mode=contract&from=${ago(2e8).slice(0, 10)}&to=${ago(-2e8).slice(0, 10)}` }),
  ],
  'POST /points': [[401, 403, 200, 403, 403, 403, 200, 401], () => ({ body: { points: [point] } })],
  'GET /shifts/{id}/points': [ourId(FOREMEN), () => ({ id: shift.id })],
  'GET /shifts/{id}/point-times': [ourId(MEMBERS), () => ({ id: shift.id })],
  'GET /team': [FOREMEN],
  'POST /team': [ADMINS, () => ({ body: { email: uniqueEmail('driver'), role: 'worker' } })],
  'PATCH /team/{id}': [ourId(ADMINS), async () => ({ id: await invitee(), body: { role: 'foreman' } })],
  'DELETE /team/{id}': [empty(ourId(ADMINS)), async () => ({ id: await invitee() })],
  'POST /team/{id}/invite': [ourId(ADMINS), async () => ({ id: await invitee() })],
  'POST /team/{id}/sign-out': [empty(ourId(ADMINS)), async () => ({ id: await invitee() })],
  'POST /invitations/{id}/accept': [NOT_THEIRS, anotherPersonsInvitation],
  'DELETE /invitations/{id}': [NOT_THEIRS, anotherPersonsInvitation],
  'GET /integration-keys': [ADMINS],
  'POST /integration-keys': [ADMINS, () => ({ body: { label: 'Payroll' } })],
  'DELETE /integration-keys/{id}': [empty(ourId(ADMINS)), () => ours.issueKey()],
  'GET /integration/loads': [KEYS],
  'GET /integration/shifts': [KEYS],
  'GET /integration/registers': [KEYS],
  // Last, since these give the newcomer a company and then take everyone's away.
  'POST /companies': [
    [401, 200, 409, 409, 409, 403, 409, 401],
    () => ({ body: { name: 'Second Oy', timeZone: 'UTC', defaultUnit: 't' } }),
  ],
  'POST /me/leave': [USERS],
};

const { paths } = await callers.nobody!.get('/openapi.json');

it('has every route of the server in the table', () => {
  const routes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(TABLE).sort()).toEqual(routes.sort());
});

describe.each(Object.entries(TABLE))('%s', (route, [expected, prepare]) => {
  const [method, path] = route.split(' ') as [string, string];

  it('answers each caller by their rights, as the OpenAPI document describes', async () => {
    const statuses = [];
    for (const [name, caller] of Object.entries(callers)) {
      const { id = '', query = '', body } = (await prepare?.()) ?? {};
      const client = (path === '/auth/sign-out' && spareTokens.get(name)) || caller;
      const reply = await client.request(method, `${path.replace('{id}', id)}?${query}`, body);
      statuses.push(reply.status);

      if (reply.status === 200) {
        const { schema } = paths[path][method.toLowerCase()].responses[200].content['application/json'];
        expect(z.fromJSONSchema(schema).safeParse(reply.body).error).toBeUndefined();
      }
      const isOutside = ['outsider', 'left', 'moved'].includes(name);
      const ourIds = [
        people.worker.id,
        ours.admin.id,
        ours.site.id,
        load.id,
        ...left.recordIds,
        ...moved.recordIds,
      ];
      const theirIds = name === 'moved' ? [] : [theirs.admin.id, theirs.site.id, theirShift.id, theirLoad.id];
      for (const secret of [...(isOutside ? ourIds : []), ...theirIds]) {
        expect(JSON.stringify(reply.body)).not.toContain(secret);
      }
    }
    expect(statuses).toEqual([...expected, expected[1], expected[6]]);
  });
});
