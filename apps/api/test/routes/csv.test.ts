import { MINUTE_MS } from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { entryPages } from '../../src/reports/csv/entry-pages';
import { matching } from '../../src/reports/entry-filter';
import { ago, clientOf, createCompany, edited, idsOf, newRecord, times, write } from '../support/client';
import { parseCsv } from '../support/csv';
import { serveHere } from '../support/harness';

const server = await serveHere();
const { admin, hire, shift, load } = await createCompany(server);
const worker = await hire('worker', 'Driver 1');
const tip = newRecord({ name: 'Jätemäki' });
const day = shift(worker, {
  startAt: '2026-03-16T05:00:00Z',
  endAt: '2026-03-16T13:40:00Z',
  breakMinutes: 30,
});
const hauled = load(day, {
  at: '2026-03-16T08:38:00Z',
  unit: 'm3',
  direction: 'out',
  otherSiteId: tip.id,
  ticket: '0042',
});
await admin.save([write('site', tip), write('shift', day), write('load', hauled)]);

const RANGE = 'format=csv&from=2026-03-16&to=2026-03-22';
const file = (...lines: string[]) => `\uFEFF${lines.join('\r\n')}\r\n`;

it('writes loads with commas and a decimal point in English', async () => {
  const { body, headers } = await admin.request('GET', `/loads?${RANGE}`);
  expect(body).toBe(
    file(
      'Date,Time,Site,Customer,Person,Vehicle,Material,Quantity,Unit,Direction,Other site,Note,Load id,Ticket',
      `2026-03-16,10:38,North Road Culvert,Road Authority,Driver 1,ABC-123,Crushed rock 0–32,18.5,m³,out,Jätemäki,,${hauled.id},'0042`,
    ),
  );
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('content-disposition')).toBe('attachment; filename="loads_2026-03-16_2026-03-22.csv"');
});

it('writes hours with semicolons and a quoted decimal comma in Finnish', async () => {
  expect(await admin.get(`/summary?${RANGE}&period=week&lang=fi`)).toBe(
    file(
      'Viikko;Henkilö;Tunnit;Minuutit;Henkilön tunnus;Alkaen;Päättyen',
      `2026-W12;Driver 1;"8,25";490;${worker.id};2026-03-16;2026-03-22`,
    ),
  );
});

it('gives a site’s hours a line of their own', async () => {
  expect(await admin.get(`/summary?${RANGE}&mode=contract`)).toBe(
    file(
      'Date,Site,Customer,Hours,Minutes,Material,Direction,Loads,Quantity,Unit,Vehicle',
      '2026-03-16,North Road Culvert,Road Authority,8.25,490,,,,,,',
      '2026-03-16,North Road Culvert,Road Authority,,,Crushed rock 0–32,out,1,18.5,m³,',
    ),
  );
});

it('writes a timesheet with the company’s clock times', async () => {
  expect(await admin.get(`/shifts?${RANGE}`)).toBe(
    file(
      'Date,Person,Site,Customer,Vehicle,Start,End,Break,Minutes,Hours,Mark,Person id,Shift id',
      `2026-03-16,Driver 1,North Road Culvert,Road Authority,,07:00,15:40,30,490,8.25,,${worker.id},${day.id}`,
    ),
  );
});

it('gives a shift the marks that the screen does', async () => {
  const company = await createCompany(server);
  await company.admin.patch('/company', { trackingPolicy: 'required' });
  await company.admin.save([write('shift', company.shift(company.admin))]);
  expect(parseCsv(await company.admin.get('/shifts?format=csv'))).toMatchObject([
    { Mark: 'open, no tracking' },
  ]);
});

it('writes a grouping’s totals only when asked to', async () => {
  expect(await admin.get(`/loads?${RANGE}&groupBy=vehicle&totals=1&lang=fi`)).toBe(
    file('Ajoneuvo;Kuormia;Määrä;Yksikkö', 'ABC-123;1;"18,5";m³'),
  );
  expect(await admin.get(`/loads?${RANGE}&groupBy=vehicle`)).toBe(await admin.get(`/loads?${RANGE}`));
  expect(await admin.refusal('GET', `/loads?${RANGE}&totals=1`)).toBe('422 invalid');
});

it('gives a worker only their own loads', async () => {
  expect(parseCsv(await (await hire('worker')).get(`/loads?${RANGE}`))).toEqual([]);
});

it.each([
  ['en', ',', 'Note'],
  ['fi', ';', 'Lisätieto'],
])('keeps text as text in %s', async (lang, delimiter, heading) => {
  const company = await createCompany(server);
  const open = company.shift(company.admin);
  const formulas = ['=1+1', '+358 40', '-2+3', '@SUM(A1)', '8-16', '3/6', '0042', '12E-3', '1.5', '7:30'];
  const plain = ['4471', 'a, "b"; c', 'two\nlines', 'x;=1+1', 'x,=1+1', 'x\t=1+1', 'x\r=1+1'];
  const loads = [...formulas, ...plain].map((note, index) =>
    company.load(open, { note, at: ago((99 - index) * MINUTE_MS) }),
  );
  await company.admin.save([write('shift', open), ...loads.map((each) => write('load', each))]);

  const text = await company.admin.get(`/loads?format=csv&lang=${lang}`);
  expect(parseCsv(text, delimiter).map((line) => line[heading])).toEqual([
    ...formulas.map((note) => `'${note}`),
    ...plain,
  ]);
  for (const note of plain.slice(2)) expect(text).toContain(`"${note}"`);
});

it('exports each load once though times are corrected during the download', async () => {
  const company = await createCompany(server);
  const open = company.shift(company.admin);
  const loads = times(2500, (index) => company.load(open, { at: ago((5000 - index) * MINUTE_MS) }));
  await company.admin.save([write('shift', open), ...loads.map((each) => write('load', each))]);
  const everyLoad = await matching(server.db, 'load', await company.admin.get('/me'), {});

  const exported: string[] = [];
  for await (const page of entryPages(server.db, everyLoad, {}, 'UTC')) {
    if (exported.length === 0) {
      await company.admin.save([
        write('load', edited(loads[0]!, { at: ago(0) })),
        write('load', edited(loads[2400]!, { at: ago(9000 * MINUTE_MS) })),
      ]);
    }
    exported.push(...idsOf(page));
  }
  expect(exported.sort()).toEqual(idsOf(loads).sort());
});

it.each(['identity', 'gzip'])('never passes a failed download for a whole one (%s)', async (encoding) => {
  await server.db.execute(sql`alter table loads rename to unreachable`);
  onTestFinished(async () => void (await server.db.execute(sql`alter table unreachable rename to loads`)));
  const client = clientOf(server, admin.token, { 'accept-encoding': encoding });
  const outcome = await client.request('GET', `/loads?${RANGE}`).then(
    ({ status }) => status,
    () => 'cut off',
  );
  expect([500, 'cut off']).toContain(outcome);
  expect(server.lines.splice(0).join('\n')).toContain('relation "loads" does not exist');
});
