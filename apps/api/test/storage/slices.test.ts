import { sql, type SQL } from 'drizzle-orm';
import { expect, inject, it } from 'vitest';
import { queryRow, type Database } from '../../src/db/database';
import { readInSlices, type EntryRange } from '../../src/db/slices';
import { atWork } from '../support/at-work';
import { serveHere } from '../support/harness';

const isEmbedded = inject('database') === 'embedded';
const COUNT = 45_000;

/** Loads of 1 t from 2020 on, three to each minute, so that slices end among equal times. */
async function withManyLoads() {
  const server = await serveHere();
  const { db } = server;
  const { worker } = await atWork(server);
  await db.execute(sql`insert into loads select copy.* from loads, generate_series(0, ${COUNT - 1}::int) n,
    json_populate_record(loads, json_build_object('id', gen_random_uuid(), 'quantity', 1, 'note', n,
      'at', timestamptz '2020-01-01Z' + n / 3 * interval '1 minute')) copy`);
  const range: EntryRange = { entity: 'load', companyId: worker.company!.id, until: '2021-01-01T00:00:00Z' };
  return { db, range };
}

const tonnesBefore2021 = async (db: Database, within: SQL) =>
  (
    await queryRow<{ tonnes: number }>(
      db,
      sql`select coalesce(sum(quantity), 0)::int as tonnes from loads where at < '2021-01-01Z' and ${within}`,
    )
  ).tonnes;

const total = (parts: number[]) => parts.reduce((sum, part) => sum + part);

it('reads every load once: in short slices from the embedded database, and at once from PostgreSQL', async () => {
  const { db, range } = await withManyLoads();
  const parts = await readInSlices(db, range, tonnesBefore2021);
  expect(total(parts)).toBe(COUNT);
  expect(Math.max(...parts)).toSatisfy((most) => (isEmbedded ? most < 10_010 : most === COUNT));
});

it.runIf(isEmbedded).each([
  ['moves a load that was read ahead', sql`at = '2020-12-01Z'`, sql`note = '5'`, COUNT],
  ['moves a load that was not read back', sql`at = '2019-12-01Z'`, sql`note = '44000'`, COUNT],
  ['moves a load that was read out of the range', sql`at = '2022-01-01Z'`, sql`note = '5'`, COUNT - 1],
  ['corrects loads in every slice', sql`quantity = 2`, sql`note like '%000'`, COUNT + 44],
])('gives the sum of one moment when someone meanwhile %s', async (_, change, where, expected) => {
  const { db, range } = await withManyLoads();
  let calls = 0;
  const parts = await readInSlices(db, range, async (tx, within) => {
    const part = await tonnesBefore2021(tx, within);
    if (++calls === 2) {
      await tx.execute(sql`with company as (update companies set last_change = last_change + 1 returning *)
        update loads set ${change}, edited_by = '{}', change = last_change from company where ${where}`);
    }
    return part;
  });
  expect(total(parts)).toBe(expected);
});
