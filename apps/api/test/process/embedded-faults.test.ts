import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { atWork } from '../support/at-work';
import { clientOf, idsOf, times, write } from '../support/client';
import { newStorage, runCommand, scratchFolder, spawnServer } from '../support/harness';

function faultyDisk() {
  const FAULT_FILE = join(scratchFolder(), 'fault');
  return {
    env: { FAULT_FILE, NODE_OPTIONS: `--import=${new URL('../support/disk-faults.mjs', import.meta.url)}` },
    fail: (code: string) => writeFileSync(FAULT_FILE, code),
    mend: () => rmSync(FAULT_FILE),
  };
}

it.each([
  ['a full disk', 'ENOSPC', 'the disk is full'],
  ['a panic of PostgreSQL', 'EPERM', 'could not write to log file'],
  ['a crash of its WebAssembly', '', 'memory access out of bounds'],
])('ends on %s with a line that names it, and keeps every acknowledged write', async (_, code, cause) => {
  const disk = faultyDisk();
  const storage = { ...(await newStorage()), ...disk.env };
  const server = await spawnServer(storage);
  const { worker, open, first, load } = await atWork(server);
  const loads = times(50, () => load(open));
  await worker.save(loads.map((each) => write('load', each)));

  disk.fail(code);
  const unanswered = write('load', load(open));
  await expect(worker.save([unanswered])).rejects.toThrow();
  expect(await server.ended()).toEqual({
    code: 1,
    stderr: expect.stringMatching(new RegExp(`^The database in .* has stopped: ${cause}.*\n$`)),
  });

  disk.mend();
  const phone = clientOf(await spawnServer(storage), worker.token);
  const storedIds = async () => idsOf((await phone.readAll('/loads')).items).sort();
  expect(await storedIds()).toEqual(idsOf([first, ...loads]).sort());
  await phone.save([unanswered]);
  expect(await storedIds()).toContain(unanswered.payload.id);
});

it('ends a start or a backup on a full disk, and starts again once there is room', async () => {
  const disk = faultyDisk();
  const storage = { ...(await newStorage()), ...disk.env };
  const folder = scratchFolder();
  const refusal = { code: 1, stderr: expect.stringContaining('the disk is full') };
  disk.fail('ENOSPC');
  expect(await runCommand([], storage)).toMatchObject(refusal);
  expect(await runCommand([], { ...storage, DATA_DIR: scratchFolder() })).toMatchObject(refusal);
  expect(await runCommand(['backup', join(folder, 'backup.gz')], storage)).toMatchObject(refusal);
  expect(readdirSync(folder)).toEqual([]);

  disk.mend();
  expect(await clientOf(await spawnServer(storage)).get('/health')).toEqual({ status: 'ok' });
});
