// Release 0.1.0. Its session, token, preferences and drafts are read where they lie. Its slots, points and
// sync progress move under keys that name the company.

import type { LocationPoint } from '@earthworks/shared';
import { chunksOf } from '../chunks';
import { decode, encode } from '../format';
import { readKeyed, removalOf, type KeyWrite } from '../key-value';
import { format1KeysOf, keysOf } from '../keys';
import { batchWrites } from '../point-buffer';
import { readProgress } from '../progress';
import type { Slot } from '../slot';
import type { SlotUpdate } from '../slot-table';
import { findCompany, madeForKey } from './format-1-company';
import { decodeFormat1Slot } from './format-1-slot';
import type { MigrationTarget } from './migration';

const KEYS_PER_STEP = 200;

const follows = (later: Slot, earlier: Slot): boolean =>
  earlier.write !== undefined && later.write?.replaces.includes(earlier.write.id) === true;

/**
 * Joins an old slot to the one that the device already has, after a sync or while an old tab goes on saving.
 * Undefined when each has an edit of its own: the old one then waits until the other has been sent.
 */
function joined(held: Slot, old: Slot): Slot | undefined {
  const isKnown = old.write?.id === held.write?.id || follows(held, old);
  const bringsWrite = old.write !== undefined && !isKnown;
  if (bringsWrite && held.write && !follows(old, held)) return undefined;
  const isNewer = (old.confirmed?.updatedAt ?? '') > (held.confirmed?.updatedAt ?? '');
  return {
    ...old,
    ...held,
    confirmed: isNewer ? old.confirmed : held.confirmed,
    write: bringsWrite ? old.write : held.write,
    notice: held.notice ?? old.notice,
  };
}

async function carrySlots({ owner, storage, table }: MigrationTarget): Promise<void> {
  const prefix = format1KeysOf(owner).slots;
  for (const keys of chunksOf(await storage.keys(prefix), KEYS_PER_STEP)) {
    await table.transact(async (stored) => {
      const carried: string[] = [];
      const updates = (await readKeyed(stored, keys)).flatMap(([key, text]): SlotUpdate[] => {
        const old = decodeFormat1Slot(text);
        if (!old) return [];
        const carry = (held: Slot | undefined): Slot | undefined => {
          const next = held ? joined(held, old) : old;
          if (next) carried.push(key);
          return next ?? held;
        };
        return [[key.slice(prefix.length), carry]];
      });
      return (await table.plan(stored, updates)).concat(carried.map(removalOf));
    });
  }
}

async function carryPoints({ owner, storage, table }: MigrationTarget): Promise<void> {
  for (const keys of chunksOf(await storage.keys(format1KeysOf(owner).points), KEYS_PER_STEP)) {
    await table.transact(async (stored) => {
      const points = (await stored.read(keys)).map((text) => decode<LocationPoint>(text));
      const readable = points.filter((point) => point !== null);
      return [
        ...keys.filter((_, index) => points[index]).map(removalOf),
        ...batchWrites(keysOf(owner), readable),
      ];
    });
  }
}

/**
 * The cursor stays behind. Release 0.1.0 stored records without the fields that it did not know, so the
 * feed is read again, and that also shows whether a restore has lost some of the carried records.
 */
function carryProgress({ owner, table }: MigrationTarget): Promise<void> {
  const [from, to] = [format1KeysOf(owner), keysOf(owner)];
  return table.transact(async (stored): Promise<KeyWrite[]> => {
    const [text] = await stored.read([from.progress]);
    if (!text) return [];
    const [old, held] = [await readProgress(stored, from), await readProgress(stored, to)];
    const progress = { ...(held.hasRegisters ? held : old), cursor: null };
    return [removalOf(from.progress), [to.progress, encode(progress)]];
  });
}

export async function fromFormat1(target: MigrationTarget): Promise<void> {
  const { owner, storage, table } = target;
  if ((await storage.keys(format1KeysOf(owner).all)).length === 0) return;

  const [known] = await storage.read([madeForKey(owner)]);
  const companyId = known ?? (await findCompany(target));
  if (companyId && !known) await table.transact(() => Promise.resolve([[madeForKey(owner), companyId]]));
  if (companyId !== owner.companyId) return;

  await carrySlots(target);
  await carryPoints(target);
  await carryProgress(target);
}
