import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { atWork, outcomes } from '../support/at-work';
import { ago, times, write } from '../support/client';
import { serveHere } from '../support/harness';

const server = await serveHere();

it('takes as many statements for 500 writes as for one', async () => {
  const { worker, load, shift } = await atWork(server);
  const spies = [vi.spyOn(pg.Client.prototype, 'query'), vi.spyOn(PGlite.prototype, 'execProtocolRawSync')];
  async function callsFor(writes: unknown[]) {
    vi.clearAllMocks();
    await worker.save(writes);
    return spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
  }
  const shifts = times(100, () => shift(worker, { endAt: ago(0) }));
  const mixed = shifts.flatMap((each) => [
    write('shift', each),
    ...times(4, () => write('load', load(each))),
  ]);

  const forOne = await callsFor([write('shift', shift(worker, { endAt: ago(0) }))]);
  expect(forOne).toBeGreaterThan(0);
  expect(await callsFor(mixed)).toBe(forOne);
  vi.restoreAllMocks();
});

describe('calls that share a commit', () => {
  it('are each judged as their own writer’s, and the newest edit of a record stays', async () => {
    const { admin, hire, worker, open, first, load } = await atWork(server);
    const colleague = await hire('worker');
    const writers = [worker, colleague, admin];
    const own = write('load', load(open));
    const edits = times(9, (index) =>
      write('load', {
        ...first,
        quantity: index + 1,
        updatedAt: new Date(Date.parse(first.updatedAt) + (index + 1) * 50).toISOString(),
      }),
    );

    const replies = await Promise.all(edits.map((edit, index) => writers[index % 3]!.sync([own, edit])));
    const byColleague = replies.filter((_, index) => index % 3 === 1).flat();
    expect(outcomes(byColleague)).toEqual(times(6, () => 'forbidden'));
    expect(replies.map(([, result]) => result!.id)).toEqual(edits.map(({ id }) => id));
    expect((await admin.get('/loads')).totals).toEqual([{ unit: 't', quantity: 18.5 + 9, count: 2 }]);
  });

  it('all fail when it does, and hold up no later call', async () => {
    const { worker, open, load } = await atWork(server);
    const writes = times(4, () => write('load', load(open)));
    await server.db.execute(sql`alter table write_log add constraint broken check (false) not valid`);
    const failures = await Promise.all(
      writes.map((each) => worker.refusal('POST', '/sync', { writes: [each] })),
    );
    await server.db.execute(sql`alter table write_log drop constraint broken`);

    expect(failures).toEqual(times(4, () => '500 internal'));
    expect((await worker.get('/loads')).totals[0].count).toBe(1);
    await worker.save(writes);
  });
});
