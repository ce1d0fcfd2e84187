import { cpSync } from 'node:fs';
import { expect, it } from 'vitest';
import { clientOf, createCompany, idsOf, times, write } from '../support/client';
import { newStorage, scratchFolder, spawnServer } from '../support/harness';

it('restarts feeds when a copy of the data folder is put back, and not after a plain restart', async () => {
  const storage = await newStorage('embedded');
  let server = await spawnServer(storage);
  const { admin, issueKey, shift, load } = await createCompany(server);
  const { key } = await issueKey();
  const open = shift(admin);
  await admin.save([write('shift', open)]);
  const addLoads = async (count: number) => {
    const loads = times(count, () => load(open));
    await clientOf(server, admin.token).save(loads.map((each) => write('load', each)));
    return idsOf(loads);
  };
  const poll = (cursor?: string) => clientOf(server, key).readAll('/integration/loads', cursor);
  const first = await poll();
  await server.stop();
  const copy = { ...storage, DATA_DIR: scratchFolder() };
  cpSync(storage.DATA_DIR, copy.DATA_DIR, { recursive: true });

  server = await spawnServer(storage);
  await addLoads(3);
  const second = await poll(first.cursor);
  expect([second.items.length, second.restarted]).toEqual([3, false]);
  await server.stop();

  server = await spawnServer(copy);
  const added = await addLoads(4);
  const third = await poll(second.cursor);
  expect([idsOf(third.items), third.restarted]).toEqual([added, true]);
});

it('gives someone who is invited again on an older database the id that their phone knows', async () => {
  const ids = [];
  for (const storage of [await newStorage(), await newStorage()]) {
    const { admin } = await createCompany(await spawnServer(storage));
    ids.push((await admin.post('/team', { email: 'driver@example.com', role: 'worker' })).user.id);
  }
  expect(ids[1]).toBe(ids[0]);
});
