import {
  addDays,
  addMinutes,
  addWorked,
  countHours,
  dayOf,
  DIRECTIONS,
  GROUPINGS,
  isoWeekOf,
  overlaps,
  PERIODS,
  totalsByMaterial,
  totalsByUnit,
  UNITS,
  type ContractRow,
  type HoursRow,
  type Load,
  type LoadGroup,
  type Shift,
} from '@earthworks/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createCompany, idsOf, newRecord, uniqueEmail, write } from '../support/client';
import { amountOf, parseCsv } from '../support/csv';
import { serveHere } from '../support/harness';

const server = await serveHere();

const either = fc.constantFrom(0, 1);
const rarely = fc.nat(7).map((number) => number === 7);
const loadPlan = fc.record({
  minute: fc.oneof(
    fc.nat(960),
    fc.nat(16).map((hour) => hour * 60),
  ),
  thousandths: fc.integer({ min: 1, max: 1_000_000 }),
  unit: fc.constantFrom(...UNITS),
  direction: fc.constantFrom(...DIRECTIONS),
  site: either,
  vehicle: either,
  material: either,
  otherSite: fc.constantFrom(0, 1, 2),
  ticket: fc.constantFrom(null, 'T-1', 'T-2'),
  deleted: rarely,
});
const shiftPlan = fc.record({
  hour: fc.integer({ min: -96, max: 96 }),
  minutes: fc.integer({ min: 61, max: 960 }),
  breakMinutes: fc.nat(60),
  person: either,
  vehicle: fc.constantFrom(0, 1, 2),
  site: either,
  deleted: rarely,
  loads: fc.array(loadPlan, { maxLength: 8 }),
});
// Clock changes, one of them at midnight and one of half an hour, and new years.
const scene = fc.constantFrom(
  ['Europe/Helsinki', '2025-03-30'],
  ['Europe/Helsinki', '2025-10-26'],
  ['America/Santiago', '2025-09-07'],
  ['Australia/Lord_Howe', '2025-04-06'],
  ['Pacific/Auckland', '2021-01-01'],
  ['America/Los_Angeles', '2024-12-31'],
);
const plan = fc.record({
  scene,
  before: fc.nat(4),
  after: fc.nat(4),
  chosen: fc.subarray(
    [
      'siteId',
      'userId',
      'customer',
      'vehicleId',
      'materialId',
      'otherSiteId',
      'direction',
      'unit',
      'text',
      'mark',
    ],
    { maxLength: 3 },
  ),
  shifts: fc.array(shiftPlan, { minLength: 8, maxLength: 20 }),
});

type Plan = typeof plan extends fc.Arbitrary<infer T> ? T : never;

async function enter({ scene: [zone, day], shifts: plans }: Plan) {
  const { admin, shift, load, ...first } = await createCompany(server, zone);
  const people = [admin, (await admin.post('/team', { email: uniqueEmail('driver'), role: 'worker' })).user];
  const sites = [first.site, newRecord({ name: 'Pit', customerName: 'Acme' })];
  const vehicles = [first.vehicle, newRecord({ registration: 'XYZ-9', type: 'truck' })];
  const materials = [first.material, newRecord({ name: 'Clay', defaultUnit: 'm3' })];

  const shifts: Shift[] = [];
  const loads: Load[] = [];
  for (const { hour, minutes, person, site, vehicle, loads: loadPlans, ...fields } of plans) {
    const startAt = addMinutes(`${day}T00:00:00Z`, hour * 60);
    const made = shift(people[person], {
      ...fields,
      startAt,
      endAt: addMinutes(startAt, minutes),
      siteId: sites[site]!.id,
      vehicleId: vehicles[vehicle]?.id ?? null,
    });
    shifts.push(made as Shift);
    for (const { minute, thousandths, site: at, otherSite, vehicle: truck, material, ...rest } of loadPlans) {
      const ids = {
        siteId: sites[at]!.id,
        otherSiteId: otherSite === at ? null : sites[otherSite]?.id,
        vehicleId: vehicles[truck]!.id,
        materialId: materials[material]!.id,
      };
      loads.push(
        load(made, {
          ...rest,
          ...ids,
          at: addMinutes(startAt, minute),
          quantity: thousandths / 1000,
        }) as Load,
      );
    }
  }
  await admin.save([
    write('site', sites[1]!),
    write('vehicle', vehicles[1]!),
    write('material', materials[1]!),
    ...shifts.map((each) => write('shift', each)),
    ...loads.map((each) => write('load', each)),
  ]);

  // Each entry gets a field for every filter, so that matching is plain equality.
  const customerOf = (siteId: string) => sites.find(({ id }) => id === siteId)!.customerName;
  return {
    admin,
    loads: loads.map((each) => ({
      ...each,
      day: dayOf(each.at, zone),
      customer: customerOf(each.siteId),
      text: each.ticket,
    })),
    shifts: shifts.map((each) => {
      const own = shifts.filter(({ userId }) => userId === each.userId);
      const mark = own.some((other) => overlaps(each, other)) && 'overlapping';
      return {
        ...each,
        ...countHours(own).get(each.id)!,
        day: dayOf(each.startAt, zone),
        customer: customerOf(each.siteId),
        mark,
      };
    }),
    values: {
      siteId: first.site.id,
      userId: admin.id,
      customer: 'Acme',
      vehicleId: first.vehicle.id,
      materialId: first.material.id,
      otherSiteId: first.site.id,
      direction: 'out',
      unit: 't',
      text: 'T-1',
      mark: 'overlapping',
    } as Record<string, string>,
  };
}

function tally<T, R>(items: T[], keyOf: (item: T) => string, add: (group: T[]) => R) {
  return Object.fromEntries(
    [...new Set(items.map(keyOf))].map((key) => [key, add(items.filter((item) => keyOf(item) === key))]),
  );
}
type Lines = Record<string, string>[];
const timeIn = (lines: Lines) =>
  addWorked(lines.map((line) => ({ hours: Number(line.Hours), minutes: Number(line.Minutes) })));
const amountsIn = (lines: Lines) => totalsByUnit(lines.filter((line) => line.Unit).map(amountOf));

/** The entered company, and for a route that takes some filters, its query and the entries that it should find. */
async function prepare(planned: Plan) {
  const { admin, values, ...entered } = await enter(planned);
  const [from, to] = [addDays(planned.scene[1], -planned.before), addDays(planned.scene[1], planned.after)];
  function search(path: string, ...extraFilters: string[]) {
    const filters = planned.chosen.filter((name) =>
      ['siteId', 'userId', 'customer', ...extraFilters].includes(name),
    );
    const matches = (entry: { deleted: boolean; day: string } & Record<string, unknown>) =>
      !entry.deleted &&
      entry.day >= from &&
      entry.day <= to &&
      filters.every((name) => entry[name] === values[name]);
    const url = `${path}?from=${from}&to=${to}${filters.map((name) => `&${name}=${values[name]}`).join('')}`;
    return {
      loads: entered.loads.filter(matches),
      shifts: entered.shifts.filter(matches),
      json: (more = '') => admin.get(url + more),
      csv: async (more = '') => parseCsv(await admin.get(`${url}${more}&format=csv`)),
      ids: async () => idsOf((await admin.readAll(`${url}&limit=7`)).items).sort(),
    };
  }
  return { search, whole: `${from}/${to}` };
}
type Company = Awaited<ReturnType<typeof prepare>>;

async function checkLoads({ search }: Company) {
  const { loads, json, csv, ids } = search(
    '/loads',
    'vehicleId',
    'materialId',
    'otherSiteId',
    'direction',
    'unit',
    'text',
  );
  expect(await ids()).toEqual(idsOf(loads).sort());
  expect(tally(await csv(), (line) => line.Date!, amountsIn)).toEqual(
    tally(loads, ({ day }) => day, totalsByUnit),
  );

  const fields = {
    site: 'siteId',
    person: 'userId',
    vehicle: 'vehicleId',
    material: 'materialId',
    day: 'day',
  } as const;
  for (const grouping of GROUPINGS) {
    const { totals, groups } = await json(`&groupBy=${grouping}`);
    const totalsBy = (field: 'key' | 'label') =>
      Object.fromEntries(groups.map((group: LoadGroup) => [group[field], group.totals]));
    expect(totals).toEqual(loads.length > 0 ? totalsByUnit(loads) : [{ unit: 't', quantity: 0, count: 0 }]);
    expect(totalsBy('key')).toEqual(tally(loads, (each) => each[fields[grouping]], totalsByUnit));
    const lines = await csv(`&groupBy=${grouping}&totals=1`);
    expect(tally(lines, (line) => Object.values(line)[0]!, amountsIn)).toEqual(totalsBy('label'));
  }
}

async function checkShifts({ search }: Company) {
  const { shifts, json, csv, ids } = search('/shifts', 'vehicleId', 'mark');
  expect(await ids()).toEqual(idsOf(shifts).sort());
  expect((await json('&limit=1')).totals).toEqual({ ...addWorked(shifts), count: shifts.length });
  expect(tally(await csv(), (line) => line['Shift id']!, timeIn)).toEqual(
    tally(shifts, ({ id }) => id, addWorked),
  );
}

/** Days, weeks and the whole range are each held to the same entries, so they add up to one another. */
async function checkBilling({ search, whole }: Company) {
  const { loads, shifts, json, csv } = search('/summary');
  for (const period of PERIODS) {
    const periodOf = ({ day }: { day: string }) => ({ day, week: isoWeekOf(day), range: whole })[period];
    const [byWorker, bySite] = [`&period=${period}`, `&period=${period}&mode=contract`];

    const { rows: hours, overlappingShifts } = await json(byWorker);
    expect(overlappingShifts).toBe(shifts.filter(({ mark }) => mark).length);
    expect(tally(hours as HoursRow[], (row) => `${row.period} ${row.userId}`, addWorked)).toEqual(
      tally(shifts, (each) => `${periodOf(each)} ${each.userId}`, addWorked),
    );

    const contract: ContractRow[] = (await json(bySite)).rows;
    for (const row of contract)
      expect(row).toMatchObject({ ...addWorked(row.vehicles), totals: totalsByUnit(row.materials) });
    const vehicles = contract.flatMap((row) => row.vehicles.map((line) => ({ ...row, ...line })));
    expect(tally(vehicles, (line) => `${line.period} ${line.siteId} ${line.vehicleId}`, addWorked)).toEqual(
      tally(shifts, (each) => `${periodOf(each)} ${each.siteId} ${each.vehicleId}`, addWorked),
    );
    const hauled = contract.filter(({ totals }) => totals.length > 0);
    expect(
      tally(
        hauled,
        (row) => `${row.period} ${row.siteId}`,
        (rows) => new Set(rows.flatMap((row) => row.materials).map(({ materialName, ...line }) => line)),
      ),
    ).toEqual(
      tally(
        loads,
        (each) => `${periodOf(each)} ${each.siteId}`,
        (some) => new Set(totalsByMaterial(some)),
      ),
    );

    const contractLines = await csv(bySite);
    expect(amountsIn(contractLines)).toEqual(totalsByUnit(loads));
    expect(timeIn(contractLines)).toEqual(addWorked(shifts));
    expect(timeIn(await csv(byWorker))).toEqual(addWorked(shifts));
  }
}

it('gives the entries’ own figures in every search, grouping, summary and CSV, whatever the filters', async () => {
  const property = fc.asyncProperty(plan, async (planned) => {
    const company = await prepare(planned);
    await checkLoads(company);
    await checkShifts(company);
    await checkBilling(company);
  });
  await fc.assert(property, { seed: 20260316, numRuns: 25, endOnFailure: true });
});
