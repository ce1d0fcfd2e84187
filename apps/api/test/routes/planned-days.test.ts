import { addDays, countHours, dayOf } from '@earthworks/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  hoursByTheMinute,
  playDays,
  randomDays,
} from '../../../../packages/shared/test/day-plan/random-days';
import { clientOf, createCompany, newRecord, write } from '../support/client';
import { parseCsv } from '../support/csv';
import { serveHere } from '../support/harness';

const server = await serveHere();
const sum = (figures: number[]) => figures.reduce((total, figure) => total + figure, 0);

it('gives the phone’s hours in the search, the summary, the CSV and the feed, on random days', async () => {
  const property = fc.asyncProperty(randomDays, async (days) => {
    const [zone, start] = days.scene;
    const { admin, site, vehicle, issueKey } = await createCompany(server, zone);
    const pit = newRecord({ name: 'Pit' });
    await admin.save([write('site', pit)]);
    const integration = clientOf(server, (await issueKey()).key);
    const crew = { userId: admin.id, siteIds: [site.id, pit.id], vehicleId: vehicle.id };

    const sent = new Set();
    const fed = new Map();
    let [shifts, cursor] = [[], ''];
    for (const { book } of playDays(days, crew)) {
      // As the queue does: whatever has changed, with the open shift last.
      const changed = [...book.records.shift.values()].filter((shift) => !sent.has(shift));
      changed.sort((a, b) => Number(a === book.open) - Number(b === book.open));
      const updatedAt = new Date(Date.now() + 1000).toISOString();
      await admin.save(changed.map((shift) => write('shift', { ...shift, updatedAt })));
      for (const shift of changed) sent.add(shift);
      shifts = book.shifts;

      const page = await integration.readAll('/integration/shifts', cursor);
      for (const record of page.items) fed.set(record.id, record);
      cursor = page.cursor;
    }

    const onPhone = countHours(shifts);
    const figures = (rows) =>
      new Map(
        rows.filter(({ hours }) => hours !== null).map(({ id, hours, minutes }) => [id, { hours, minutes }]),
      );
    expect(figures((await admin.readAll('/shifts')).items)).toEqual(onPhone);
    expect(figures([...fed.values()])).toEqual(onPhone);

    const day = dayOf(start, zone);
    const summary = `/summary?from=${addDays(day, -45)}&to=${addDays(day, 45)}`;
    const total = hoursByTheMinute(shifts);
    for (const mode of ['hours', 'contract']) {
      expect(sum((await admin.get(`${summary}&mode=${mode}`)).rows.map(({ hours }) => hours))).toBe(total);
    }
    expect(sum(parseCsv(await admin.get(`${summary}&format=csv`)).map(({ Hours }) => Number(Hours)))).toBe(
      total,
    );
  });
  await fc.assert(property, { seed: 20260316, numRuns: 12, endOnFailure: true });
}, 120_000);
