import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCompany, newRecord, times, write } from '../support/client';
import { serveHere } from '../support/harness';

const server = await serveHere();
const { admin, shift, load } = await createCompany(server);
const open = shift(admin);
await admin.save([write('shift', open)]);

async function postRaw(body: string | Buffer<ArrayBuffer>, type = 'application/json') {
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': type };
  const response = await fetch(`${server.url}/api/sync`, { method: 'POST', headers, body });
  return { status: response.status, ...JSON.parse(await response.text()) };
}

describe('a body', () => {
  it.each([
    ['cut off', '{"writes": [', 400, 'not_json'],
    ['in Latin-1', Buffer.from('{"writes":[],"a":"ä"}', 'latin1'), 400, 'not_json'],
    ['missing', '', 422, 'invalid'],
    ['null', 'null', 422, 'invalid'],
    ['a list', '[]', 422, 'invalid'],
    ['over 1 MB', JSON.stringify({ writes: [], padding: 'x'.repeat(2 ** 20) }), 413, 'too_large'],
    ['nested 200,000 deep', `{"writes":${'['.repeat(200_000)}${']'.repeat(200_000)}}`, 422, 'too_deep'],
    ['of 501 writes', JSON.stringify({ writes: times(501, () => ({ id: 'a' })) }), 422, 'invalid'],
  ])('that is %s is refused', async (_, body, status, code) => {
    expect(await postRaw(body)).toMatchObject({ status, error: { code, message: expect.any(String) } });
  });

  it.each(['text/plain', 'application/x-www-form-urlencoded', 'nonsense'])(
    'sent as %s is refused',
    async (type) => {
      expect((await postRaw('{"writes":[]}', type)).status).toBe(400);
    },
  );

  it('may start with a byte order mark', async () => {
    expect(await postRaw('\uFEFF{"writes":[]}', 'application/json; charset=utf-8')).toEqual({
      status: 200,
      results: [],
    });
  });
});

const cursorOf = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');

it.each([
  ['/changes?cursor=nonsense', 'cursor'],
  [`/changes?cursor=${cursorOf({ name: admin.id, mark: [0, null], after: 1e30, beganAt: 0 })}`, 'cursor'],
  [`/loads?cursor=${cursorOf(['load', '0000-00-00', admin.id])}`, 'cursor'],
  ['/shifts?cursor=%00', 'cursor'],
  [`/summary?from=2026-03-01&to=2026-03-02&materialId=${admin.id}`, 'materialId'],
  ['/shifts?format=xls', 'format'],
  ['/loads?site_id=1', 'site_id'],
  ['/changes?limit=0', 'limit'],
  ['/loads?limit=1001', 'limit'],
  ['/loads?limit=ten', 'limit'],
  ['/loads?from=2026-02-30', 'from'],
  ['/loads?from=2026-03-02&to=2026-03-01', 'to'],
  ['/loads?siteId=1%27%20or%201=1', 'siteId'],
  [`/loads?siteId=${admin.id}&siteId=${admin.id}`, 'siteId'],
  ['/loads?groupBy=colour', 'groupBy'],
  ['/loads?format=csv&lang=sv', 'lang'],
  ['/summary?to=2026-03-01', 'from'],
  ['/summary?from=2010-01-01&to=2026-01-01', 'to'],
])('GET %s names %s', async (path, field) => {
  expect(await admin.request('GET', path)).toMatchObject({ status: 422, body: { error: { field } } });
});

it.each([
  ['PATCH', '/company', { timeZone: 'Europe/Oulu' }, 'timeZone'],
  ['PATCH', '/company', { editWindowDays: 31 }, 'editWindowDays'],
  ['PATCH', '/company', { name: 'a\0b' }, 'name'],
  ['PATCH', '/me', { displayName: '\ud83d' }, 'displayName'],
  ['POST', '/team', { email: 'a@example.com\r\nBcc: b@example.com', role: 'worker' }, 'email'],
  ['POST', '/integration-keys', { label: ' ' }, 'label'],
  ['POST', '/auth/verify', { email: 'a@example.com', code: '12345' }, 'code'],
  ['POST', '/points', { points: times(1001, () => ({})) }, 'points'],
  [
    'POST',
    '/points',
    { points: [{ id: open.id, shiftId: open.id, lat: 91, lon: 0, at: open.startAt }] },
    'points.0.lat',
  ],
])('%s %s names the bad field (%#)', async (method, path, body, field) => {
  expect(await admin.request(method, path, body)).toMatchObject({ status: 422, body: { error: { field } } });
});

it.each([
  ['/loads/nonsense', '404 not_found'],
  [`/shifts/${randomUUID()}/points`, '404 not_found'],
  ['/nowhere', '404 not_found'],
  ['/loads/%E0%A4%A', '400 bad_request'],
])('GET %s gives %s', async (path, refusal) => {
  expect(await admin.refusal('GET', path)).toBe(refusal);
});

it.each(['from=2199-12-31', 'to=1970-01-01', 'from=1970-01-01&to=1970-01-01', 'from=&to=&siteId=&cursor='])(
  'GET /loads?%s is answered',
  async (query) => {
    expect((await admin.get(`/loads?groupBy=day&${query}`)).groups).toEqual([]);
  },
);

it('refuses text that the database cannot store, for that write alone', async () => {
  const results = await admin.sync(
    ['a\0', '\udc00', 'fine'].map((note) => write('load', load(open, { note }))),
  );
  expect(results).toMatchObject([
    { error: { field: 'note' } },
    { error: { field: 'note' } },
    { outcome: 'applied' },
  ]);
});

it('answers every write, whatever one of its fields holds', async () => {
  const extremes = [
    '9999-12-31T23:59:59-23:59',
    '0000-01-01T00:00:00+23:59',
    '1970-01-01T00:00:00Z',
    '2199-12-31T23:59:59.999Z',
    5e-324,
    1e308,
    true,
  ];
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...extremes),
  );
  const writes = () => [
    write('load', load(open, { note: '', deleted: false })),
    write('shift', shift(admin, { endAt: new Date().toISOString(), breakMinutes: 0 })),
    write('site', newRecord({ name: 'Pit', address: '', lat: 0 })),
  ];
  await fc.assert(
    fc.asyncProperty(value, async (odd) => {
      const batch = writes().flatMap(({ entity, payload }) =>
        Object.keys(payload).map((field) => write(entity, { ...payload, id: randomUUID(), [field]: odd })),
      );
      expect((await admin.sync(batch)).map(({ id }) => id)).toEqual(batch.map(({ id }) => id));
    }),
    { seed: 1, numRuns: 60, examples: extremes.map((each): [fc.JsonValue] => [each]) },
  );
});
