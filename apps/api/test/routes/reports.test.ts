import { describe, expect, it } from 'vitest';
import { createCompany, edited, idsOf, newRecord, times, write } from '../support/client';
import { serveHere } from '../support/harness';

const server = await serveHere();

/** A company whose admin has these shifts, as [start, end, break]. */
async function withShifts(...spans: [string, string?, number?][]) {
  const company = await createCompany(server);
  const shifts = spans.map(([startAt, endAt, breakMinutes]) =>
    company.shift(company.admin, { startAt, endAt, breakMinutes }),
  );
  await company.admin.save(shifts.map((each) => write('shift', each)));
  const summary = (query: string) => company.admin.get(`/summary?${query}`);
  return { ...company, shifts, summary };
}
const workday = (day: string, end = '15:00', breakMinutes = 0): [string, string, number] => [
  `${day}T07:00:00+02:00`,
  `${day}T${end}:00+02:00`,
  breakMinutes,
];
const WEEK_12 = 'from=2026-03-16&to=2026-03-22';

describe('hours per worker', () => {
  it('add Monday and Wednesday into one row for week 12', async () => {
    const { admin, summary } = await withShifts(workday('2026-03-16', '15:40', 30), workday('2026-03-18'));
    expect(await summary(`${WEEK_12}&period=week&mode=hours`)).toEqual({
      rows: [
        {
          period: '2026-W12',
          from: '2026-03-16',
          to: '2026-03-22',
          label: admin.user.displayName,
          userId: admin.id,
          displayName: admin.user.displayName,
          hours: 16.25,
          minutes: 970,
        },
      ],
      openShifts: 0,
      overlappingShifts: 0,
    });
  });

  it('add the rounded shifts, not the minutes', async () => {
    const { summary } = await withShifts(
      ...['16', '17', '18'].map((day) => workday(`2026-03-${day}`, '15:07')),
    );
    expect((await summary(`${WEEK_12}&period=week`)).rows).toMatchObject([{ hours: 24, minutes: 1461 }]);
  });

  it('put a night across a clock change on the day of its start', async () => {
    const { summary } = await withShifts(
      ['2026-03-28T22:00:00+02:00', '2026-03-29T06:00:00+03:00'],
      ['2026-10-24T22:00:00+03:00', '2026-10-25T06:00:00+02:00'],
    );
    expect((await summary('from=2026-03-28&to=2026-10-24')).rows).toMatchObject([
      { period: '2026-03-28', hours: 7 },
      { period: '2026-10-24', hours: 9 },
    ]);
    expect((await summary('from=2026-03-29&to=2026-10-23')).rows).toEqual([]);
  });

  it('carry the ISO week-year', async () => {
    const { summary } = await withShifts(
      ...['2024-12-30', '2025-01-03', '2026-12-31', '2027-01-02'].map((day) => workday(day)),
    );
    expect((await summary('from=2024-01-01&to=2027-12-31&period=week')).rows).toMatchObject([
      { period: '2025-W01', hours: 16 },
      { period: '2026-W53', hours: 16 },
    ]);
  });

  it('count open and overlapping shifts, and leave out deleted ones', async () => {
    const { admin, hire, shift, shifts, summary } = await withShifts(
      ['2026-03-15T23:00:00+02:00', '2026-03-16T07:01:00+02:00'],
      workday('2026-03-16'),
      ['2026-03-16T15:00:00+02:00', '2026-03-16T16:00:00+02:00'],
      workday('2026-03-17'),
      workday('2026-03-17'),
      workday('2026-03-18'),
      ['2026-03-18T08:00:00+02:00'],
    );
    const colleague = shift(await hire('worker'), { startAt: '2026-03-17T05:00:00Z' });
    await admin.save([write('shift', edited(shifts[4]!, { deleted: true })), write('shift', colleague)]);

    expect(await summary(`${WEEK_12}&period=week`)).toMatchObject({
      rows: [{ hours: 25 }],
      openShifts: 2,
      overlappingShifts: 3,
    });
    expect((await admin.get(`/shifts?${WEEK_12}&mark=overlapping`)).totals.count).toBe(3);
    expect((await admin.get('/shifts?mark=open')).totals).toEqual({ hours: 0, minutes: 0, count: 2 });
    const { items } = await admin.readAll(`/shifts?${WEEK_12}&userId=${admin.id}&limit=2`);
    expect(items.map(({ hours, overlapping }) => [hours, overlapping])).toEqual([
      [null, true],
      [8, true],
      [8, false],
      [1, false],
      [8, true],
    ]);
  });
});

describe('a search', () => {
  it('holds both ends of its range, in the company’s zone of the day', async () => {
    const { admin, shifts, load } = await withShifts(workday('2026-03-16'));
    const loads = ['15T21:59', '15T22:00', '22T21:59', '22T22:30'].map((time) =>
      load(shifts[0]!, { at: `2026-03-${time}:00Z` }),
    );
    await admin.save(loads.map((each) => write('load', each)));
    const found = async (query: string) => idsOf((await admin.get(`/loads?${query}`)).loads).reverse();

    expect(await found(WEEK_12)).toEqual(idsOf(loads.slice(1, 3)));
    expect(await found('from=2026-03-23')).toEqual(idsOf(loads.slice(3)));
    expect(await found('to=2026-03-15')).toEqual(idsOf(loads.slice(0, 1)));
    expect((await admin.get('/loads?groupBy=day')).groups).toMatchObject(
      ['23', '22', '16', '15'].map((day) => ({ key: `2026-03-${day}` })),
    );
    await admin.patch('/company', { timeZone: 'UTC' });
    expect(await found(WEEK_12)).toEqual(idsOf(loads.slice(2)));
  });

  it('pages through loads of one instant, with exact totals on every page', async () => {
    const { admin, shifts, load } = await withShifts(workday('2026-03-16'), workday('2026-03-17'));
    const loads = times(10, () => load(shifts[0]!, { quantity: 0.1 }));
    await admin.save([...loads, load(shifts[1]!)].map((each) => write('load', each)));
    const path = `/loads?shiftId=${shifts[0]!.id}&limit=3`;

    expect(idsOf((await admin.readAll(path)).items).sort()).toEqual(idsOf(loads).sort());
    const second = await admin.get(`${path}&cursor=${(await admin.get(path)).cursor}`);
    expect(second.totals).toEqual([{ unit: 't', quantity: 1, count: 10 }]);
  });

  it('without matches gives a zero in the company’s unit', async () => {
    const { admin } = await createCompany(server);
    await admin.patch('/company', { defaultUnit: 'm3' });
    const totals = [{ unit: 'm3', quantity: 0, count: 0 }];
    expect(await admin.get('/loads?groupBy=site')).toEqual({
      loads: [],
      totals,
      groups: [],
      cursor: null,
      hasMore: false,
    });
  });

  it('names archived entries and deactivated people', async () => {
    const { admin, hire, site, vehicle, material, shift, load } = await createCompany(server);
    const worker = await hire('worker', 'Driver 1');
    const open = shift(worker);
    await worker.save([write('shift', open), write('load', load(open))]);
    await admin.save([write('site', edited(site, { status: 'archived' }))]);
    await admin.patch(`/team/${worker.id}`, { active: false });

    const labels = {
      site: site.name,
      person: 'Driver 1',
      vehicle: vehicle.registration,
      material: material.name,
    };
    for (const [grouping, label] of Object.entries(labels)) {
      expect((await admin.get(`/loads?groupBy=${grouping}`)).groups).toMatchObject([{ label }]);
    }
  });
});

it('splits a site’s contract work by material, direction and unit', async () => {
  const { admin, site, material, shifts, load, summary } = await withShifts(workday('2026-03-16'));
  const pit = newRecord({ name: 'A pit' });
  const changes = [{}, {}, { unit: 'm3' }, { direction: 'out', quantity: 2 }, { siteId: pit.id }];
  await admin.save([write('site', pit), ...changes.map((each) => write('load', load(shifts[0]!, each)))]);

  const line = { materialId: material.id, materialName: material.name };
  expect((await summary(`${WEEK_12}&mode=contract`)).rows).toEqual([
    expect.objectContaining({ siteName: 'A pit', customerName: null, hours: 0, minutes: 0 }),
    {
      period: '2026-03-16',
      from: '2026-03-16',
      to: '2026-03-16',
      label: site.name,
      vehicles: [{ vehicleId: null, registration: null, hours: 8, minutes: 480 }],
      siteId: site.id,
      siteName: site.name,
      customerName: site.customerName,
      hours: 8,
      minutes: 480,
      totals: [
        { unit: 't', quantity: 39, count: 3 },
        { unit: 'm3', quantity: 18.5, count: 1 },
      ],
      materials: [
        { ...line, direction: 'in', unit: 't', quantity: 37, count: 2 },
        { ...line, direction: 'in', unit: 'm3', quantity: 18.5, count: 1 },
        { ...line, direction: 'out', unit: 't', quantity: 2, count: 1 },
      ],
    },
  ]);
});
