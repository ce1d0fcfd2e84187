import { toPayload } from '@earthworks/shared';
import { sql, type SQL } from 'drizzle-orm';
import { expect, inject, it } from 'vitest';
import { queryRow, queryRows, type Database } from '../../src/db/database';
import { readInSlices, type EntryRange } from '../../src/db/slices';
import { atWork } from '../support/at-work';
import { edited, write } from '../support/client';
import { serveHere } from '../support/harness';

const isEmbedded = inject('database') === 'embedded';
const COUNT = 85_000;

/** Loads of 1 t from 2020 on, three to each minute, so that slices end among equal times. */
async function withManyLoads() {
  const server = await serveHere();
  const { db } = server;
  const { admin, worker } = await atWork(server);
  await db.execute(sql`insert into loads select copy.* from loads, generate_series(0, ${COUNT - 1}::int) n,
    json_populate_record(loads, json_build_object('id', gen_random_uuid(), 'quantity', 1, 'note', n,
      'at', timestamptz '2020-01-01Z' + n / 3 * interval '1 minute')) copy`);
  const range: EntryRange = { entity: 'load', companyId: worker.company!.id, until: '2021-01-01T00:00:00Z' };
  return { db, range, admin };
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
  expect(Math.max(...parts)).toSatisfy((most) => (isEmbedded ? most < 20_010 : most === COUNT));
});

const toDecember = { at: '2020-12-01T00:00:00.000Z' };

it.runIf(isEmbedded).each([
  ['moves a load that was read ahead', [toDecember], '5', COUNT],
  ['moves a load that was read ahead, twice', [{ at: '2020-11-01T00:00:00.000Z' }, toDecember], '5', COUNT],
  ['moves a load that was not read back', [{ at: '2019-12-01T00:00:00.000Z' }], '84000', COUNT],
  ['moves a load that was read out of the range', [{ at: '2022-01-01T00:00:00.000Z' }], '5', COUNT - 1],
  ['corrects loads in every slice', [{ quantity: 2 }], '%000', COUNT + 84],
])('gives the sum of one moment when someone meanwhile %s', async (_, changes, note, expected) => {
  const { db, range, admin } = await withManyLoads();
  async function correct(change: object) {
    for (const { id } of await queryRows<{ id: string }>(
      db,
      sql`select id from loads where note like ${note}`,
    )) {
      const { load } = await admin.get(`/loads/${id}`);
      await admin.save([write('load', edited(toPayload('load', load), { ...change }))]);
    }
  }
  let calls = 0;
  const parts = await readInSlices(db, range, async (tx, within) => {
    const part = await tonnesBefore2021(tx, within);
    if (++calls === 4) for (const change of changes) await correct(change);
    return part;
  });
  expect(total(parts)).toBe(expected);
});
