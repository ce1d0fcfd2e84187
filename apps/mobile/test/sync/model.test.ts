import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkPromises } from './model/promises';
import { histories, historiesWithRestores } from './model/steps';
import { createWorld } from './model/world';
import { realServer, standInServer, type TestServer } from './support/servers';

const seed = Number(process.env.MODEL_SEED ?? 20260316);
const numRuns = Number(process.env.MODEL_RUNS ?? 300);

async function play(server: TestServer, steps) {
  const world = await createWorld(server);
  for (const step of steps) await world.run(step);
  await world.heal();
  await checkPromises(world);

  await world.discardAllRefused();
  await checkPromises(world);
  expect(world.phones.map(({ state }) => [...state.pending.values()])).toEqual(world.phones.map(() => []));
}

describe(
  'whatever happens to devices and the network, no saved record is lost, doubled or silently changed',
  { timeout: numRuns * 1000 },
  () => {
    it('against the stand-in', async () => {
      await fc.assert(
        fc.asyncProperty(histories, (steps) => play(standInServer(), steps)),
        { seed, numRuns },
      );
    });

    it('against a stand-in that is restored from backups', async () => {
      const property = fc.asyncProperty(historiesWithRestores, (steps) => play(standInServer(), steps));
      await fc.assert(property, { seed, numRuns: Math.ceil(numRuns / 3) });
    });

    it('against the real server', async ({ onTestFinished }) => {
      const server = await realServer();
      onTestFinished(() => server.stop());
      // Shrinking would run into the server's limit on sign-ins.
      const property = fc.asyncProperty(histories, (steps) => play(server, steps));
      await fc.assert(property, { seed, numRuns: 12, endOnFailure: true });
    });
  },
);

describe('histories that once undid a change silently', () => {
  const editLoad = (seat: number, ...fields: string[]) => ({ kind: 'editLoad', pick: 0, fields, seat });
  const sync = (seat: number) => ({ kind: 'sync', faults: [], meanwhile: [], during: 0, seat });
  const [DRIVER, OTHER_PHONE, FOREMAN, OLD_APP] = [0, 2, 5, 6];

  it('an upgraded device edits the field that it had overwritten as 0.1.0', () =>
    play(standInServer(), [
      editLoad(DRIVER, 'note'),
      sync(DRIVER),
      editLoad(OLD_APP, 'quantity'),
      sync(OLD_APP),
      { kind: 'upgrade', seat: OLD_APP },
      editLoad(OLD_APP, 'note'),
      sync(OLD_APP),
    ]));

  it('a third device beats the stale value that 0.1.0 put back', () =>
    play(standInServer(), [
      editLoad(DRIVER, 'quantity'),
      sync(DRIVER),
      editLoad(OLD_APP, 'note'),
      sync(OLD_APP),
      editLoad(OTHER_PHONE, 'quantity'),
      sync(OTHER_PHONE),
    ]));

  it('a foreman edits a newer version than his device holds, and then deletes it', () =>
    play(standInServer(), [
      editLoad(FOREMAN, 'note'),
      sync(FOREMAN),
      editLoad(DRIVER, 'ticket'),
      sync(DRIVER),
      editLoad(FOREMAN, 'quantity'),
      { kind: 'deleteLoad', pick: 0, seat: FOREMAN },
    ]));

  it.each([
    ['before', []],
    ['after', [sync(DRIVER)]],
  ])('a restore brings back a beaten value %s its winner’s deletion is sent', (_, sending) =>
    play(standInServer(), [
      editLoad(FOREMAN, 'note'),
      sync(FOREMAN),
      { kind: 'backUp', seat: DRIVER },
      editLoad(DRIVER, 'note'),
      sync(DRIVER),
      { kind: 'deleteLoad', pick: 0, seat: DRIVER },
      ...sending,
      { kind: 'restore', seat: DRIVER },
      sync(DRIVER),
    ]),
  );
});
