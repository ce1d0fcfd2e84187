import { MAX_SHIFT_HOURS } from '../limits';
import type { Entity, Load, Payloads, Records, Shift } from '../schemas/records';
import type { Write } from '../schemas/sync';
import { minutesBetween } from '../time/instants';
import type { Ledger, WriteContext } from './ledger';
import { referencesOf } from './references';
import {
  editWindowClosed,
  forbidden,
  refuseFuture,
  refuseShiftTimes,
  unprocessable,
  type Refusal,
} from './refusals';
import { entryTime, hasRole, mayEditAt } from './rights';
import { isDeleted, nextStamp, sameContent, winningShift, winningVersion } from './versions';

export type Decision =
  | ({ outcome: 'refused' } & Refusal)
  | { outcome: 'applied' | 'superseded'; record: Records[Entity]; changed: boolean };

type EntryWrite = Extract<Write, { entity: 'shift' | 'load' }>;

const isEntryWrite = (write: Write): write is EntryWrite =>
  write.entity === 'shift' || write.entity === 'load';

export const isOpenShift = (shift: Shift): boolean => shift.state === 'open' && !shift.deleted;

function refuseWriter(
  write: Write,
  { records, memberIds }: Ledger,
  { writer }: WriteContext,
): Refusal | null {
  const isOffice = hasRole(writer.role, 'foreman');
  if (!isEntryWrite(write)) return isOffice ? null : forbidden('Only a foreman can change the registers.');

  const { id, userId } = write.payload;
  const stored = records[write.entity].get(id);
  const shift = write.entity === 'load' ? records.shift.get(write.payload.shiftId) : undefined;
  const owners = [userId, stored?.userId ?? userId, shift?.userId ?? userId];
  if (!isOffice && owners.some((owner) => owner !== writer.id)) {
    return forbidden('Only a foreman can write another person’s entries.');
  }
  if (owners.some((owner) => owner !== userId)) {
    return forbidden('An entry stays with its person, and a load with that person’s shifts.');
  }
  return memberIds.has(userId)
    ? null
    : unprocessable('unknown_reference', 'userId', 'is not in this company');
}

function refuseValues(write: Write, { records }: Ledger, now: number): Refusal | null {
  // A deletion must always get through, or discarding a refused entry could itself be refused.
  if (!isEntryWrite(write) || write.payload.deleted) return null;
  const badTimes =
    write.entity === 'shift'
      ? refuseShiftTimes(write.payload, now)
      : refuseFuture('at', write.payload.at, now);
  if (badTimes) return badTimes;

  const missing = referencesOf(write).find(({ entity, id }) => !records[entity].has(id));
  if (!missing) return null;
  const code = missing.entity === 'shift' ? 'unknown_shift' : 'unknown_reference';
  return unprocessable(code, missing.field, `no such ${missing.entity} is on the server`);
}

/** A check-out or a discard is taken however late. It may correct the start, but not move the shift to other days. */
function endsOpenShift(stored: Shift | Load, next: Shift | Load): boolean {
  if (!('state' in stored && 'state' in next) || !isOpenShift(stored) || isOpenShift(next)) return false;
  return Math.abs(minutesBetween(stored.startAt, next.startAt)) <= MAX_SHIFT_HOURS * 60;
}

function refuseLateEdit(stored: Shift | Load, next: Shift | Load, context: WriteContext): Refusal | null {
  const { editWindowDays } = context.company;
  const rights = { role: context.writer.role, editWindowDays, now: context.now };
  const isAllowed = mayEditAt(entryTime(stored), rights)
    ? mayEditAt(entryTime(next), rights)
    : endsOpenShift(stored, next);
  return isAllowed ? null : editWindowClosed(editWindowDays);
}

function refuseSecondOpenShift(shift: Shift, { records }: Ledger): Refusal | null {
  if (!isOpenShift(shift)) return null;
  for (const other of records.shift.values()) {
    if (other.userId === shift.userId && other.id !== shift.id && isOpenShift(other)) {
      return unprocessable('shift_already_open', 'state', 'this person already has an open shift');
    }
  }
  return null;
}

function versionToStore(write: Write, { records }: Ledger): Payloads[Entity] | null {
  if (write.entity === 'shift') {
    const stored = records.shift.get(write.payload.id);
    return stored ? winningShift(stored, write.payload) : write.payload;
  }
  const stored = records[write.entity].get(write.payload.id);
  return stored ? winningVersion<Payloads[Entity]>(stored, write.payload) : write.payload;
}

function toRecord(
  next: Payloads[Entity],
  stamp: string,
  stored: Records[Entity] | undefined,
  { writer, company, now }: WriteContext,
): Records[Entity] {
  const added = {
    companyId: company.id,
    editedBy: stored ? { userId: writer.id, displayName: writer.displayName } : null,
    // A stamp from the future would block every later edit.
    updatedAt: nextStamp(Math.min(Date.parse(stamp), now), stored?.updatedAt),
  };
  if (!('state' in next)) return { ...next, ...added };
  const noTracking =
    stored && 'noTracking' in stored
      ? stored.noTracking
      : !next.tracking && company.trackingPolicy === 'required';
  return { ...next, ...added, noTracking };
}

/** The one judgement on a write, for the server and the stand-in alike. It changes nothing. */
export function decideWrite(write: Write, ledger: Ledger, context: WriteContext): Decision {
  const unfit = refuseWriter(write, ledger, context) ?? refuseValues(write, ledger, context.now);
  if (unfit) return { outcome: 'refused', ...unfit };

  const stored = ledger.records[write.entity].get(write.payload.id);
  const next = versionToStore(write, ledger);
  if (stored && !next) {
    const isRepeat = !isDeleted(stored) && stored.updatedAt === write.payload.updatedAt;
    const outcome = isRepeat && sameContent(write.entity, stored, write.payload) ? 'applied' : 'superseded';
    return { outcome, record: stored, changed: false };
  }

  const record = toRecord(next ?? write.payload, write.payload.updatedAt, stored, context);
  const clash =
    (stored && 'userId' in stored && 'userId' in record ? refuseLateEdit(stored, record, context) : null) ??
    ('state' in record ? refuseSecondOpenShift(record, ledger) : null);
  return clash ? { outcome: 'refused', ...clash } : { outcome: 'applied', record, changed: true };
}
