import { addMinutes, totalsByUnit, type ContractRow } from '@earthworks/shared';
import { publicData } from '@earthworks/shared/testing';
import { expect, it } from 'vitest';
import { createCompany, newRecord, write } from '../support/client';
import { amountOf, parseCsv } from '../support/csv';
import { serveHere } from '../support/harness';

const trips = publicData('truck-loads.csv');

it.skipIf(!trips)(
  'stores 5,653 real loads once when sent twice, and totals them alike everywhere',
  async () => {
    const { admin, shift, load } = await createCompany(await serveHere(), 'Africa/Kampala');
    const distinct = (column: string) => [...new Set(trips!.map((trip) => trip[column]!))];
    const sites = distinct('plant').map((name) => newRecord({ name }));
    const vehicles = distinct('vehicle').map((registration) => newRecord({ registration, type: 'truck' }));
    const day = shift(admin, { startAt: trips![0]!.at, endAt: addMinutes(trips![0]!.at!, 60) });
    const loads = trips!.map(({ at, plant, vehicle, volume_m3 }) =>
      load(day, {
        at,
        siteId: sites.find(({ name }) => name === plant)!.id,
        vehicleId: vehicles.find(({ registration }) => registration === vehicle)!.id,
        quantity: Number(volume_m3),
        unit: 'm3',
      }),
    );
    const writes = [
      ...sites.map((each) => write('site', each)),
      ...vehicles.map((each) => write('vehicle', each)),
      write('shift', day),
      ...loads.map((each) => write('load', each)),
    ];
    await admin.save(writes);
    await admin.save(writes);

    const all = [{ unit: 'm3', quantity: 28_775.2, count: 5653 }];
    const bugolobi = [{ unit: 'm3', quantity: 10_336.7, count: 2212 }];
    const lubigi = [{ unit: 'm3', quantity: 18_438.5, count: 3441 }];
    const range = 'from=2015-01-01&to=2015-12-31';
    expect(await admin.get(`/loads?${range}&groupBy=site`)).toMatchObject({
      totals: all,
      groups: [
        { label: 'Bugolobi', totals: bugolobi },
        { label: 'Lubigi', totals: lubigi },
      ],
    });
    expect((await admin.get(`/loads?${range}&groupBy=vehicle`)).groups).toHaveLength(35);
    expect((await admin.readAll('/loads?limit=1000')).items).toHaveLength(5653);

    const rows: ContractRow[] = (await admin.get(`/summary?${range}&mode=contract&period=week`)).rows;
    const billed = (name: string) =>
      totalsByUnit(rows.filter(({ siteName }) => siteName === name).flatMap(({ totals }) => totals));
    expect([billed('Bugolobi'), billed('Lubigi')]).toEqual([bugolobi, lubigi]);
    expect(totalsByUnit(parseCsv(await admin.get(`/loads?${range}&format=csv`)).map(amountOf))).toEqual(all);
  },
);
