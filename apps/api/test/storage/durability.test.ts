import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { ago, clientOf, createCompany, idsOf, times, write } from '../support/client';
import { newStorage, spawnServer } from '../support/harness';

it(
  'loses no acknowledged write, and doubles none, over 20 SIGKILLs during uploads',
  { timeout: 300_000 },
  async () => {
    const storage = await newStorage();
    let server = await spawnServer(storage);
    const { admin, shift, load } = await createCompany(server);
    const day = shift(admin, { endAt: ago(0) });
    await admin.save([write('shift', day)]);

    const acknowledged: string[] = [];
    const unanswered: ReturnType<typeof write<{ id: string }>>[][] = [];
    for (let round = 0; round < 20; round++) {
      const phone = clientOf(server, admin.token);
      const before = acknowledged.length;
      const uploads = times(3, async () => {
        for (;;) {
          const batch = times(20, () => write('load', load(day)));
          try {
            await phone.save(batch);
            acknowledged.push(...batch.map(({ payload }) => payload.id));
          } catch {
            return unanswered.push(batch);
          }
        }
      });
      await expect.poll(() => acknowledged.length, { interval: 5, timeout: 30_000 }).toBeGreaterThan(before);
      await sleep(round * 7);
      await server.kill();
      await Promise.all(uploads);
      server = await spawnServer(storage);
    }

    const phone = clientOf(server, admin.token);
    const storedIds = async () => idsOf((await phone.readAll('/loads?limit=1000')).items);
    const survivors = new Set(await storedIds());
    expect(acknowledged.filter((id) => !survivors.has(id))).toEqual([]);
    for (const batch of unanswered) {
      expect([0, batch.length]).toContain(batch.filter(({ payload }) => survivors.has(payload.id)).length);
    }

    await phone.save(unanswered.flat());
    expect(await storedIds()).toHaveLength(acknowledged.length + unanswered.flat().length);
  },
);
