import { describe, expect, it } from 'vitest';
import { atWork } from '../support/at-work';
import { idsOf, times, write } from '../support/client';
import { runOn } from '../support/databases';
import { newStorage, POSTGRES_URL, spawnServer } from '../support/harness';
import { startRelay } from '../support/relay';

const PATIENTLY = { timeout: 30_000, interval: 100 };

async function behindRelay(limitMs = 15_000) {
  const storage = await newStorage('postgres');
  const relay = await startRelay(storage.DATABASE_URL);
  const url = new URL(relay.url);
  url.searchParams.set('statement_timeout', String(limitMs));
  const server = await spawnServer({ ...storage, DATABASE_URL: url.href });
  const { worker, open, first, load } = await atWork(server);
  return {
    relay,
    server,
    worker,
    databaseUrl: storage.DATABASE_URL,
    newLoad: () => write('load', load(open)),
    send: async (one: unknown) => (await worker.request('POST', '/sync', { writes: [one] })).status,
    health: async () => (await worker.request('GET', '/health')).status,
    addedIds: async () =>
      idsOf((await worker.readAll('/loads?limit=1000')).items).filter((id) => id !== first.id),
  };
}

describe.skipIf(!POSTGRES_URL)('on PostgreSQL', () => {
  it('loses no pool slot to connections that are cut at BEGIN', async () => {
    const { relay, worker, newLoad, send, addedIds } = await behindRelay();
    const load = newLoad();
    relay.at('begin', 'cut', 25);
    for (let cut = 0; cut < 25; cut++) expect(await send(load)).toBe(500);
    await worker.save([load]);
    expect(await addedIds()).toEqual([load.payload.id]);
  });

  it('recovers from restarts under load, with every acknowledged write', async () => {
    const { relay, newLoad, send, health, addedIds } = await behindRelay();
    const acknowledged: string[] = [];
    let isDone = false;
    const phones = times(12, async () => {
      while (!isDone) {
        const load = newLoad();
        while ((await send(load)) !== 200);
        acknowledged.push(load.payload.id);
      }
    });
    for (let restart = 0; restart < 12; restart++) {
      relay.turn('down');
      expect(await health()).toBe(503);
      const before = acknowledged.length;
      relay.turn('up');
      await expect.poll(() => acknowledged.length, PATIENTLY).toBeGreaterThan(before + 12);
    }
    isDone = true;
    await Promise.all(phones);
    expect(await health()).toBe(200);
    expect((await addedIds()).sort()).toEqual(acknowledged.sort());
  });

  it.each(['stall', 'lose the answer'] as const)(
    'times out when COMMIT meets "%s", fails /health meanwhile, and takes the resend once',
    async (fault) => {
      const { relay, worker, newLoad, send, health, addedIds } = await behindRelay(7000);
      const load = newLoad();
      relay.at('commit', fault);
      const stuck = send(load);
      await expect.poll(health, PATIENTLY).toBe(503);
      expect(await stuck).toBe(500);
      await worker.save([load]);
      expect(await health()).toBe(200);
      expect(await addedIds()).toEqual([load.payload.id]);
    },
  );

  it('limits a query outside a transaction, and heals when the line is back', async () => {
    const { relay, worker, health } = await behindRelay(2000);
    relay.turn('silent');
    expect(await Promise.all([worker.refusal('GET', '/me'), health()])).toEqual(['500 internal', 503]);
    relay.turn('up');
    await expect.poll(health, PATIENTLY).toBe(200);
  });

  it('fails /health while the database is read-only', async () => {
    const { relay, databaseUrl, health } = await behindRelay();
    const name = new URL(databaseUrl).pathname.slice(1);
    await runOn(databaseUrl, `alter database ${name} set default_transaction_read_only = on`);
    relay.turn('down');
    relay.turn('up');
    for (let check = 0; check < 5; check++) expect(await health()).toBe(503);
  });

  it('fails /health when rows no longer fit, until a write succeeds', async () => {
    const { databaseUrl, newLoad, send, health } = await behindRelay();
    await runOn(
      databaseUrl,
      `create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
      create trigger no_room before insert on loads for each row execute function no_room()`,
    );
    expect([await send(newLoad()), await health()]).toEqual([500, 503]);
    await runOn(databaseUrl, 'drop trigger no_room on loads');
    expect([await send(newLoad()), await health()]).toEqual([200, 200]);
  });

  it('ends on SIGTERM while a connection is silent', async () => {
    const { relay, server, newLoad, send } = await behindRelay(600_000);
    relay.at('commit', 'stall');
    const stuck = send(newLoad()).catch(() => 'cut off');
    await expect.poll(relay.isSprung, PATIENTLY).toBe(true);
    relay.turn('silent');
    expect(await server.stop()).toBe(0);
    expect(await stuck).toBe('cut off');
  });
});
