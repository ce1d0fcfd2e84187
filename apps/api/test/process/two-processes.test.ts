import pg from 'pg';
import { expect, it } from 'vitest';
import { clientOf, createCompany, edited, times, write } from '../support/client';
import { newStorage, POSTGRES_URL, spawnServer } from '../support/harness';

it.skipIf(!POSTGRES_URL)(
  'lets a polling reader miss no change of eight writers on two processes',
  async () => {
    const storage = await newStorage('postgres');
    // Started together, so that they also race to migrate and to make the secret.
    const servers = await Promise.all(times(2, () => spawnServer(storage)));
    const { admin, hire, issueKey, shift, load } = await createCompany(servers[0]!);
    const { key } = await issueKey();
    const open = shift(admin);
    await admin.save([write('shift', open)]);

    const written = new Map<string, number>();
    let isWriting = true;
    const writers = Promise.all(
      times(8, async (writer) => {
        const phone = clientOf(servers[writer % 2]!, (await hire('foreman')).token);
        for (let call = 0; call < 40; call++) {
          const loads = times(1 + ((writer * 7 + call) % 30), () => load(open));
          await phone.save(loads.map((each) => write('load', each)));
          await phone.save([write('load', edited(loads[0]!, { quantity: 1 }))]);
          loads.forEach(({ id }, index) => written.set(id, index === 0 ? 1 : 18.5));
        }
      }),
    ).finally(() => (isWriting = false));

    async function poll(path: string, token: string) {
      const seen = new Map<string, number>();
      let cursor = '';
      for (let turn = 0, isLast = false; !isLast; turn++) {
        isLast = !isWriting;
        const page = await clientOf(servers[turn % 2]!, token).readAll(`${path}?limit=200`, cursor);
        for (const item of page.items) {
          const { id, quantity } = item.record ?? item;
          if (quantity) seen.set(id, quantity);
        }
        cursor = page.cursor;
      }
      return seen;
    }
    const [byKey, byPhone] = await Promise.all([
      poll('/integration/loads', key),
      poll('/changes', admin.token),
      writers,
    ]);

    expect(written.size).toBeGreaterThan(4000);
    for (const seen of [byKey, byPhone])
      expect([...written].filter(([id, quantity]) => seen.get(id) !== quantity)).toEqual([]);
  },
);

it.skipIf(!POSTGRES_URL)('carries on after PostgreSQL drops its connections', async () => {
  const storage = await newStorage('postgres');
  const { admin } = await createCompany(await spawnServer(storage));
  const database = new pg.Client(storage.DATABASE_URL);
  await database.connect();
  await database.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await database.end();

  // A 401 here would sign the user out.
  await expect
    .poll(async () => (await admin.request('GET', '/me')).status)
    .toSatisfy((status) => status !== 500);
  expect((await admin.get('/me')).user.id).toBe(admin.id);
});
