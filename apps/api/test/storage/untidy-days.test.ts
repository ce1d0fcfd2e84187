import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { edited, signIn } from '../support/client';
import { newStorage, runCommand, spawnServer } from '../support/harness';

// Release 0.1.0 made this backup: a day of four switches, a day logged on two devices,
// a load that a foreman corrected from 13 t to 19.9 t, and one that he entered.
const fixture = (name: string) => join(import.meta.dirname, '../fixtures/0.1.0', name);
const { firstWrite, slipId, ...emails } = JSON.parse(readFileSync(fixture('untidy-days.json'), 'utf8'));

it('counts 0.1.0’s shifts by stretch, and knows who wrote what from its log', async () => {
  const storage = await newStorage();
  expect(await runCommand(['restore', fixture('untidy-days.jsonl.gz')], storage)).toMatchObject({ code: 0 });
  const server = await spawnServer(storage);
  const [admin, worker] = [await signIn(server, emails.admin), await signIn(server, emails.worker)];
  const load = firstWrite.payload;

  const { shifts } = await admin.get('/shifts');
  expect(shifts.map(({ hours }) => hours).reverse()).toEqual([1.5, 1.75, 1.5, 1.75, 1.5, 4.5, 0]);
  expect((await admin.get(`/loads/${slipId}`)).load.enteredBy.displayName).toBe('Foreman 1');
  expect((await worker.get(`/loads/${load.id}/versions`)).versions).toMatchObject([
    { by: { displayName: 'Foreman 1' }, record: { quantity: 19.9, ticket: null } },
    { by: { displayName: 'Driver 1' }, record: { quantity: 13 } },
  ]);

  const resent = { ...firstWrite, payload: { ...load, ticket: null }, edits: [] };
  expect(await worker.sync([firstWrite, resent])).toMatchObject([
    { outcome: 'applied' },
    { outcome: 'applied' },
  ]);

  const [id, payload] = [randomUUID(), edited(load, { quantity: 14 })];
  const edits = [{ id, fields: ['quantity'], at: payload.updatedAt, seen: load.updatedAt }];
  expect(await admin.sync([{ id, entity: 'load', payload, edits }])).toMatchObject([
    { record: { quantity: 14, trail: { losses: [{ values: { quantity: 19.9 } }] } } },
  ]);
});
