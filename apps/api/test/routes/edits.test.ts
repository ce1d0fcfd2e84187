import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@earthworks/shared';
import { describe, expect, it } from 'vitest';
import { atWork, outcomes } from '../support/at-work';
import { ago, createCompany, edited, write } from '../support/client';
import { serveHere } from '../support/harness';

const server = await serveHere();

/** A write of these changes alone, by someone who saw `record`. */
function edit(entity, record, changes) {
  const [id, payload] = [randomUUID(), edited(record, changes)];
  const edits = [{ id, fields: Object.keys(changes), at: payload.updatedAt, seen: record.updatedAt }];
  return { id, entity, payload, edits };
}

it('keeps two people’s edits of different fields, and lists each version with its author', async () => {
  const { admin, worker, first, hire } = await atWork(server);
  const foreman = await hire('foreman', 'Foreman 1');
  await foreman.save([edit('load', first, { quantity: 19.9 })]);
  await worker.save([edit('load', first, { note: 'Wet' })]);
  await foreman.save([edit('load', first, { deleted: true })]);

  const path = `/loads/${first.id}/versions`;
  expect((await worker.get(path)).versions).toMatchObject([
    { by: { displayName: 'Foreman 1' }, record: { deleted: true } },
    { by: { displayName: 'Driver 1' }, record: { quantity: 19.9, note: 'Wet' } },
    { by: { displayName: 'Foreman 1' }, record: { quantity: 19.9, note: '' } },
    { by: { userId: worker.id }, at: first.updatedAt, record: { quantity: 18.5 } },
  ]);
  expect((await admin.get(path)).versions).toHaveLength(4);
  expect(await (await hire('worker')).refusal('GET', path)).toBe('404 not_found');
  expect(await (await createCompany(server)).admin.refusal('GET', path)).toBe('404 not_found');
});

it('keeps a ticket that a whole-record write leaves out, and clears one that it sets to null', async () => {
  const { worker, first } = await atWork(server);
  const stored = async () => (await worker.get(`/loads/${first.id}`)).load;
  await worker.save([edit('load', first, { ticket: ' T-50107 ' })]);
  const { ticket, ...asOldAppHasIt } = await stored();
  await worker.save([write('load', edited(asOldAppHasIt, { quantity: 20 }))]);
  expect([ticket, await stored()]).toMatchObject(['T-50107', { quantity: 20, ticket: 'T-50107' }]);

  await worker.save([write('load', edited(await stored(), { ticket: null }))]);
  expect((await stored()).ticket).toBeNull();
  expect(outcomes(await worker.sync([edit('load', first, { ticket: 'x'.repeat(31) })]))).toEqual(['invalid']);
});

it('passes over a field that a later app edits and this server does not know', async () => {
  const { worker, first } = await atWork(server);
  await worker.save([edit('load', first, { moisture: 4, note: 'Wet' })]);
  expect((await worker.get(`/loads/${first.id}`)).load.note).toBe('Wet');
});

describe('a foreman’s feed', () => {
  const entriesIn = ({ items }) =>
    items.filter(({ entity }) => entity === 'load').map(({ record }) => record);

  it('follows the entries that he wrote, however old, only when asked to', async () => {
    const { worker, open, load, hire } = await atWork(server);
    const foreman = await hire('foreman', 'Foreman 1');
    const [old, added] = [load(open, { at: ago(90 * DAY_MS) }), load(open)];
    await worker.save([write('load', old)]);
    await foreman.save([edit('load', old, { quantity: 20 }), write('load', added)]);

    const feed = await foreman.readAll('/changes?include=written');
    expect(entriesIn(feed)).toMatchObject([{ id: old.id }, { enteredBy: { displayName: 'Foreman 1' } }]);
    expect(entriesIn(await foreman.readAll('/changes'))).toEqual([]);
    await worker.save([edit('load', added, { note: 'Wet' })]);
    expect(entriesIn(await foreman.readAll('/changes?include=written', feed.cursor))).toMatchObject([
      { note: 'Wet' },
    ]);
  });

  it('shows him no more of them once he is a worker', async () => {
    const { admin, first, hire } = await atWork(server);
    const foreman = await hire('foreman');
    await foreman.save([edit('load', first, { quantity: 20 })]);
    await admin.patch(`/team/${foreman.id}`, { role: 'worker' });
    expect(entriesIn(await foreman.readAll('/changes?include=written'))).toEqual([]);
  });
});
