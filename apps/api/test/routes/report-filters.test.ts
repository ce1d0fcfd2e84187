import { addMinutes } from '@earthworks/shared';
import { expect, it } from 'vitest';
import { clientOf, createCompany, idsOf, newRecord, times, write } from '../support/client';
import { parseCsv } from '../support/csv';
import { serveHere } from '../support/harness';

const server = await serveHere();
const { admin, hire, shift, load, issueKey } = await createCompany(server);
const [first, second] = [await hire('worker', 'Matti'), await hire('worker', 'Matti')];
const sites = [
  newRecord({ name: 'Yard', customerName: 'Acme' }),
  newRecord({ name: 'Yard', customerName: 'Bolt' }),
  newRecord({ name: 'Äänekoski' }),
];
const span = { startAt: '2026-01-02T05:00:00Z', endAt: '2026-01-02T07:00:00Z' };
const shifts = [first, second, admin].map((person, index) =>
  shift(person, { ...span, siteId: sites[index]!.id }),
);
const loads = [
  load(shifts[0]!, { ticket: 'T-50107' }),
  load(shifts[1]!, { note: 'MÄRKÄ maa from Łódź, Große Str. (100%)' }),
  load(shifts[2]!, { ticket: 'T-150' }),
];
await admin.save([
  ...sites.map((each) => write('site', each)),
  ...shifts.map((each) => write('shift', each)),
  ...loads.map((each) => write('load', each)),
]);
const JANUARY = 'from=2026-01-01&to=2026-01-31';
const labels = (rows: { label: string }[]) => rows.map(({ label }) => label);

it.each([
  ['t50107', [0]],
  ['50', [0, 2]],
  ['T-501', [0]],
  ['märkä MAA', [1]],
  ['marka', [1]],
  ['lodz', [1]],
  ['grosse', [1]],
  ['(100%)', [1]],
  ['-', [0, 2]],
  ['_', []],
  ['.*', []],
  ['\\', []],
  ['[a', []],
  ['😀', []],
])('finds %s in tickets and notes', async (text, indexes) => {
  const found = await admin.get(`/loads?text=${encodeURIComponent(text)}`);
  expect(idsOf(found.loads).sort()).toEqual(indexes.map((index) => loads[index]!.id).sort());
});

it('tells apart sites and people that share a name', async () => {
  const groups = async (grouping: string) => labels((await admin.get(`/loads?groupBy=${grouping}`)).groups);
  expect(await groups('site')).toEqual(['Äänekoski', 'Yard (Acme)', 'Yard (Bolt)']);

  const people = [admin.user.displayName, ...[first, second].map(({ email }) => `Matti (${email})`)].sort();
  expect((await groups('person')).sort()).toEqual(people);
  for (const path of ['/summary', '/shifts', '/loads']) {
    const lines = parseCsv(await admin.get(`${path}?${JANUARY}&format=csv`));
    expect(lines.map((line) => line.Person).sort()).toEqual(people);
  }
});

it('takes every spelling of a customer for one, and no other customer', async () => {
  const company = await createCompany(server);
  const places = ['YIT Suomi Oy', 'yit suomi oy.', 'YIT-Suomi  Oy', 'YIT Suomi Oyj', null].map(
    (customerName, index) => newRecord({ name: `Site ${index}`, customerName }),
  );
  const worked = places.map(({ id }, index) => {
    const startAt = addMinutes(span.startAt, index * 120);
    return company.shift(company.admin, { siteId: id, startAt, endAt: addMinutes(startAt, 60) });
  });
  await company.admin.save([
    ...places.map((each) => write('site', each)),
    ...worked.flatMap((each) => [write('shift', each), write('load', company.load(each))]),
  ]);

  const get = (path: string, customer = 'YIT Suomi Oy') =>
    company.admin.get(`${path}${JANUARY}&customer=${encodeURIComponent(customer)}`);
  expect(labels((await get('/summary?mode=contract&')).rows)).toEqual(['Site 0', 'Site 1', 'Site 2']);
  expect((await get('/shifts?')).totals.hours).toBe(3);
  expect(parseCsv(await get('/loads?format=csv&'))).toHaveLength(3);
  expect((await get('/loads?', 'Acme')).loads).toEqual([]);
});

it('puts Ä last in Finnish', async () => {
  const file = await admin.get(`/summary?${JANUARY}&mode=contract&format=csv&lang=fi`);
  expect(parseCsv(file, ';').at(-1)).toMatchObject({ Työmaa: 'Äänekoski' });
  expect(labels((await admin.get('/loads?groupBy=site&lang=fi')).groups).at(-1)).toBe('Äänekoski');
});

it('gives the days of a week that the range cuts short', async () => {
  const path = `/summary?${JANUARY}&period=week&userId=${admin.id}`;
  expect((await admin.get(path)).rows).toMatchObject([
    { period: '2026-W01', from: '2026-01-01', to: '2026-01-04' },
  ]);
  expect(parseCsv(await admin.get(`${path}&format=csv`))).toMatchObject([
    { From: '2026-01-01', To: '2026-01-04' },
  ]);
});

it.each(['loads', 'shifts', 'registers'])('refuses a filter on the %s feed', async (feed) => {
  const reader = clientOf(server, (await issueKey()).key);
  const { status, body } = await reader.request('GET', `/integration/${feed}?from=2026-01-01`);
  expect([status, body.error.field]).toEqual([422, 'from']);
});

it('pages, totals and exports more shifts than one statement reads', async () => {
  const company = await createCompany(server);
  const many = times(2300, (index) => {
    const startAt = addMinutes('2025-01-01T05:00:00Z', index * 120);
    return company.shift(company.admin, { startAt, endAt: addMinutes(startAt, 60) });
  });
  await company.admin.save(many.map((each) => write('shift', each)));

  expect(idsOf((await company.admin.readAll('/shifts?limit=1000')).items).reverse()).toEqual(idsOf(many));
  expect((await company.admin.get('/shifts')).totals).toEqual({ hours: 2300, minutes: 138_000, count: 2300 });
  const timesheet = parseCsv(await company.admin.get('/shifts?format=csv'));
  expect(timesheet.map((line) => line['Shift id'])).toEqual(idsOf(many));
  const { rows } = await company.admin.get(
    '/summary?from=2025-01-01&to=2025-12-31&period=range&mode=contract',
  );
  expect(rows).toMatchObject([{ hours: 2300, vehicles: [{ hours: 2300 }] }]);
});
