import assert from 'node:assert/strict';
import { isOpenShift } from '@earthworks/shared';
import type { TestPhone } from '../support/test-phone';
import { contentOf, type Save } from './witness';
import type { World } from './world';

async function readServer({ office }: World) {
  const { loads } = await office.searchLoads({ limit: 1000 });
  const { shifts } = await office.searchShifts({ limit: 1000 });
  return { load: loads, shift: shifts, site: (await office.getRegisters()).sites };
}
type OnServer = Awaited<ReturnType<typeof readServer>>;

/** It has the red badge, or is a load that waits behind a shift that has. */
function isVisiblyRefused({ state: { pending } }: TestPhone, id: string): boolean {
  const write = pending.get(id);
  return Boolean(write?.refusal ?? (write?.entity === 'load' && pending.get(write.payload.shiftId)?.refusal));
}

function checkSave({ phone, entity, record, replaced }: Save, onServer: OnServer, { witness }: World) {
  if (isVisiblyRefused(phone, record.id)) return;
  const final = onServer[entity].find(({ id }) => id === record.id);
  const isDeleted = !final && witness.everStored.has(`${record.id} deleted`);
  const content = contentOf(entity, record);
  // A restore takes back what only the foreman's device knew, since it keeps nobody else's entries.
  if (witness.wasRestored && record.userId !== undefined && record.userId !== phone.userId) return;
  assert.ok(final || isDeleted, `a saved ${entity} is not on the server`);
  if (record.deleted) assert.ok(isDeleted, 'a deletion was lost');
  if (witness.wasRestored) return;

  const isTold = phone.state.notices.some(({ id }) => id === record.id);
  assert.ok(witness.everStored.has(content) || isTold, `an edit of a ${entity} was dropped silently`);
  if (!final) return;
  if (record.state === 'closed') assert.equal(final.state, 'closed', 'a check-out was lost');
  if (entity === 'load')
    assert.ok(!replaced.has(contentOf(entity, final)), 'an edit lost to what it replaced');
}

function checkAgreement(phone: TestPhone, onServer: OnServer, { witness }: World) {
  const { pending, shifts, loads, sites } = phone.state;
  const shown = { shift: shifts, load: loads, site: [...sites.values()] };
  for (const entity of ['shift', 'load', 'site'] as const) {
    const settled = (records) =>
      records
        .filter(({ id, userId = phone.userId }) => userId === phone.userId && !pending.has(id))
        .map((record) => contentOf(entity, record))
        .sort();
    assert.deepEqual(settled(shown[entity]), settled(onServer[entity]), `a device disagrees on ${entity}s`);
  }
  for (const [id, { refusal, payload }] of pending) {
    assert.ok(isVisiblyRefused(phone, id), 'a write is stuck without a badge');
    if (refusal?.code === 'unknown_shift' && !witness.wasRestored) {
      assert.ok(witness.discardedDeletions.has(payload.shiftId), 'a load was left without its shift');
    }
    if (refusal?.code !== 'shift_already_open') continue;
    const isBlocked = onServer.shift.some((shift) => shift.userId === payload.userId && isOpenShift(shift));
    assert.ok(isBlocked, 'a shift still waits for one that has been closed');
  }
}

/** What must hold once the network has healed. */
export async function checkPromises(world: World) {
  const onServer = await readServer(world);
  const ids = [...onServer.shift, ...onServer.load].map(({ id }) => id);
  assert.equal(new Set(ids).size, ids.length, 'a record is on the server twice');
  assert.ok(
    ids.every((id) => world.witness.everSavedIds.has(id)),
    'the server has a record that nobody saved',
  );
  for (const save of world.witness.lastSaves) checkSave(save, onServer, world);
  for (const phone of world.phones) checkAgreement(phone, onServer, world);
}
