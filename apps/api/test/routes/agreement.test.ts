import {
  addDays,
  addMinutes,
  dayOf,
  DIRECTIONS,
  GROUPINGS,
  isoWeekOf,
  PERIODS,
  totalsByMaterial,
  totalsByUnit,
  UNITS,
  workedTime,
  type ContractRow,
  type HoursRow,
  type Load,
  type LoadGroup,
  type ShiftTimes,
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
  deleted: rarely,
});
const shiftPlan = fc.record({
  hour: fc.integer({ min: -96, max: 96 }),
  minutes: fc.integer({ min: 61, max: 960 }),
  breakMinutes: fc.nat(60),
  person: either,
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
  shifts: fc.array(shiftPlan, { minLength: 8, maxLength: 20 }),
});

async function enter({
  scene: [zone, day],
  shifts: plans,
}: typeof plan extends fc.Arbitrary<infer T> ? T : never) {
  const { admin, shift, load, ...first } = await createCompany(server, zone);
  const people = [admin, (await admin.post('/team', { email: uniqueEmail('driver'), role: 'worker' })).user];
  const sites = [first.site, newRecord({ name: 'Pit' })];
  const vehicles = [first.vehicle, newRecord({ registration: 'XYZ-9', type: 'truck' })];
  const materials = [first.material, newRecord({ name: 'Clay', defaultUnit: 'm3' })];
  const writes = [write('site', sites[1]!), write('vehicle', vehicles[1]!), write('material', materials[1]!)];

  const shifts = [];
  const loads: Load[] = [];
  for (const { hour, minutes, breakMinutes, person, site, deleted, loads: loadPlans } of plans) {
    const startAt = addMinutes(`${day}T00:00:00Z`, hour * 60);
    const times: ShiftTimes = { startAt, endAt: addMinutes(startAt, minutes), breakMinutes };
    const made = shift(people[person], { ...times, siteId: sites[site]!.id, deleted });
    shifts.push({ ...made, ...times, deleted });
    for (const { minute, thousandths, site: at, vehicle, material, ...rest } of loadPlans) {
      const ids = {
        siteId: sites[at]!.id,
        vehicleId: vehicles[vehicle]!.id,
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
    ...writes,
    ...shifts.map((each) => write('shift', each)),
    ...loads.map((each) => write('load', each)),
  ]);
  return {
    admin,
    shifts,
    loads,
    filters: {
      siteId: first.site.id,
      userId: admin.id,
      vehicleId: first.vehicle.id,
      materialId: first.material.id,
    },
  };
}

function tally<T, R>(items: T[], keyOf: (item: T) => string, add: (group: T[]) => R) {
  return Object.fromEntries(
    [...new Set(items.map(keyOf))].map((key) => [key, add(items.filter((item) => keyOf(item) === key))]),
  );
}
const addTime = (parts: { hours: number; minutes: number }[]) =>
  parts.reduce((sum, { hours, minutes }) => ({ hours: sum.hours + hours, minutes: sum.minutes + minutes }), {
    hours: 0,
    minutes: 0,
  });
const timeOnLine = (line: Record<string, string>) => ({
  hours: Number(line.Hours),
  minutes: Number(line.Minutes),
});

it('gives the phone’s figures in search, every grouping, billing and the CSV', async () => {
  const property = fc.asyncProperty(plan, async (planned) => {
    const { admin, filters, ...entered } = await enter(planned);
    const [zone, centre] = planned.scene;
    const [from, to] = [addDays(centre, -planned.before), addDays(centre, planned.after)];
    const range = `from=${from}&to=${to}`;
    const counts = (time: string, deleted: boolean) =>
      !deleted && dayOf(time, zone) >= from && dayOf(time, zone) <= to;
    const loads = entered.loads.filter(({ at, deleted }) => counts(at, deleted));
    const shifts = entered.shifts.filter(({ startAt, deleted }) => counts(startAt, deleted));
    const totalsOf = (some: Load[]) =>
      some.length > 0 ? totalsByUnit(some) : [{ unit: 't', quantity: 0, count: 0 }];

    expect(idsOf((await admin.readAll(`/loads?${range}&limit=17`)).items).sort()).toEqual(
      idsOf(loads).sort(),
    );
    for (const [field, id] of Object.entries(filters)) {
      const matches = loads.filter((each) => each[field as keyof Load] === id);
      expect((await admin.get(`/loads?${range}&${field}=${id}`)).totals).toEqual(totalsOf(matches));
    }
    for (const grouping of GROUPINGS) {
      const keyOf = ({ siteId, userId, vehicleId, materialId, at }: Load) =>
        ({ site: siteId, person: userId, vehicle: vehicleId, material: materialId, day: dayOf(at, zone) })[
          grouping
        ];
      const { totals, groups } = await admin.get(`/loads?${range}&groupBy=${grouping}`);
      expect(totals).toEqual(totalsOf(loads));
      expect(Object.fromEntries(groups.map((group: LoadGroup) => [group.key, group.totals]))).toEqual(
        tally(loads, keyOf, totalsByUnit),
      );
    }
    const lines = parseCsv(await admin.get(`/loads?${range}&format=csv`));
    expect(
      tally(
        lines,
        (line) => line.Date!,
        (some) => totalsByUnit(some.map(amountOf)),
      ),
    ).toEqual(tally(loads, ({ at }) => dayOf(at, zone), totalsByUnit));

    for (const period of PERIODS) {
      const periodOf = (time: string) =>
        period === 'week' ? isoWeekOf(dayOf(time, zone)) : dayOf(time, zone);
      const workedBy = (field: 'userId' | 'siteId') =>
        tally(
          shifts,
          (each) => `${periodOf(each.startAt)} ${each[field]}`,
          (some) => addTime(some.map(workedTime)),
        );
      const summary = (mode: string, format = 'json') =>
        admin.get(`/summary?${range}&period=${period}&mode=${mode}&format=${format}`);

      const hours: HoursRow[] = (await summary('hours')).rows;
      expect(tally(hours, (row) => `${row.period} ${row.userId}`, addTime)).toEqual(workedBy('userId'));

      const contract: ContractRow[] = (await summary('contract')).rows;
      const cellOf = (row: ContractRow) => `${row.period} ${row.siteId}`;
      expect(
        tally(
          contract.filter(({ minutes }) => minutes > 0),
          cellOf,
          addTime,
        ),
      ).toEqual(workedBy('siteId'));
      const hauled = contract.filter(({ totals }) => totals.length > 0);
      expect(
        tally(hauled, cellOf, ([row]) => [
          row!.totals,
          new Set(row!.materials.map(({ materialName, ...line }) => line)),
        ]),
      ).toEqual(
        tally(
          loads,
          (each) => `${periodOf(each.at)} ${each.siteId}`,
          (some) => [totalsByUnit(some), new Set(totalsByMaterial(some))],
        ),
      );

      const contractLines = parseCsv(await summary('contract', 'csv'));
      expect(totalsByUnit(contractLines.filter((line) => line.Unit).map(amountOf))).toEqual(
        totalsByUnit(loads),
      );
      for (const billed of [contractLines, parseCsv(await summary('hours', 'csv'))]) {
        expect(addTime(billed.map(timeOnLine))).toEqual(addTime(shifts.map(workedTime)));
      }
    }
  });
  await fc.assert(property, { seed: 20260316, numRuns: 25, endOnFailure: true });
});
