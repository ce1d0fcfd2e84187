import assert from 'node:assert/strict';
import { agreeOn, isOpenShift, shareField } from '@earthworks/shared';
import type { TestPhone } from '../support/test-phone';
import { contentOf, type Addition, type FieldChange } from './witness';
import type { World } from './world';

/** Deleted entries too, which only their owners' feeds show. */
async function readServer({ owners, office }: World) {
  const onServer = { load: [], shift: [], site: (await office.getRegisters()).sites };
  for (const owner of owners) {
    for (const { entity, record } of (await owner.getChanges({ limit: 1000 })).changes) {
      if (entity === 'shift' || entity === 'load') onServer[entity].push(record);
    }
  }
  return onServer;
}
type OnServer = Awaited<ReturnType<typeof readServer>>;

/** It has the red badge, or waits behind a shift that has. */
function isVisiblyRefused({ state: { pending } }: TestPhone, id: string): boolean {
  const write = pending.get(id);
  if (!write || write.refusal) return Boolean(write);
  const isHeldUp = [...pending.values()].some(({ entity, refusal }) => entity === 'shift' && refusal);
  return (
    isHeldUp && (write.entity === 'load' ? pending.has(write.payload.shiftId) : isOpenShift(write.payload))
  );
}

const isStillQueued = ({ disk, id }: Addition, { phones }: World) =>
  phones.some((phone) => phone.disk === disk && isVisiblyRefused(phone, id));

function checkAddition(addition: Addition, onServer: OnServer, world: World) {
  const isStored = onServer[addition.entity].some(({ id }) => id === addition.id);
  assert.ok(isStored || isStillQueued(addition, world), `a saved ${addition.entity} is not on the server`);
}

/** Each field that a user changed either holds, was changed again by someone who had seen it, or that user was told. */
function checkChange(change: FieldChange, onServer: OnServer, world: World) {
  const { entity, id, fields, values } = change;
  const final = onServer[entity].find((record) => record.id === id);
  if (change.isDiscarded || isStillQueued(change, world) || !final) return;
  // The model of release 0.1.0 leaves out its own recovery from a restore.
  if (change.isFromOldApp && world.witness.wasRestored) return;
  const { changes, wasRestored } = world.witness;
  const laterChanges = changes.slice(changes.indexOf(change) + 1).filter((later) => later.id === id);
  const deleters = changes.filter((each) => each.id === id && each.values.deleted);
  // After a restore, a foreman can find what he deleted and choose to edit it.
  const isRevived =
    wasRestored && laterChanges.some((later) => deleters.some(({ disk }) => disk === later.disk));
  // Sending a user's own deletion again takes the place of their refused edit of that record.
  if (wasRestored && final.deleted && deleters.some(({ userId }) => userId === change.userId)) return;
  if (values.deleted) return assert.ok(final.deleted || isRevived, 'a deletion was lost');
  if (values.endAt && !final.deleted) assert.equal(final.state, 'closed', 'a check-out was lost');

  const holds = !final.deleted && agreeOn(fields, values, final);
  const hasSeen = (later: FieldChange) =>
    agreeOn(fields, values, later.shown) ||
    // Release 0.1.0 showed the version that it deleted, but for the ticket.
    (later.values.deleted && values.ticket && later.disk === world.oldDisk) ||
    // Its own author knows of it: on the same device, or on another that showed what had replaced it.
    (later.userId === change.userId &&
      (later.disk === change.disk || !agreeOn(fields, change.shown, later.shown)));
  const wasSeenAndChanged = laterChanges.some(
    (later) => shareField(later.fields, [...fields, 'deleted']) && hasSeen(later),
  );
  assert.ok(
    holds || wasSeenAndChanged || change.isTold,
    `a change of ${fields} on a ${entity} was undone silently`,
  );
}

function checkAgreement(phone: TestPhone, onServer: OnServer, { witness }: World) {
  const { pending, shifts, loads, sites } = phone.state;
  const shown = { shift: shifts, load: loads, site: [...sites.values()] };
  for (const entity of ['shift', 'load', 'site'] as const) {
    const settled = (records) =>
      records
        .filter(
          ({ id, deleted, userId = phone.userId }) => userId === phone.userId && !deleted && !pending.has(id),
        )
        .map((record) => contentOf(entity, record))
        .sort();
    assert.deepEqual(settled(shown[entity]), settled(onServer[entity]), `a device disagrees on ${entity}s`);
  }
  for (const [id, { refusal, payload }] of pending) {
    assert.ok(isVisiblyRefused(phone, id), 'a write is stuck without a badge');
    if (refusal?.code === 'unknown_shift' && !witness.wasRestored) {
      assert.ok(witness.discardedDeletions.has(payload.shiftId), 'a load was left without its shift');
    }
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
  assert.ok(
    !onServer.load.some(({ note }) => world.witness.failedValues.has(note)),
    'a save that was reported as failed turned up',
  );
  for (const addition of world.witness.additions) checkAddition(addition, onServer, world);
  for (const change of world.witness.changes) checkChange(change, onServer, world);
  for (const phone of world.phones) checkAgreement(phone, onServer, world);
}
