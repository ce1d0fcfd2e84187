import { MAX_SHIFT_HOURS } from '../limits';
import { isEntry, type EntryEntity, type Payloads, type Shift, type Tagged } from '../schemas/records';
import type { Write } from '../schemas/sync';
import { minutesBetween } from '../time/instants';
import type { Ledger, WriteContext } from './ledger';
import { mergeWrite, type Merge, type MergeContext } from './merge-write';
import { referencesOf } from './references';
import {
  editWindowClosed,
  forbidden,
  refuseFuture,
  refuseShiftTimes,
  unprocessable,
  type Refusal,
} from './refusals';
import { hasRole, isInOpenStretch, isOpenShift, mayEditAt, timeOf } from './rights';

export type Decision = ({ outcome: 'refused' } & Refusal) | Merge;

type Entry = Tagged<Payloads, EntryEntity>;

const isEntryWrite = (write: Write): write is Extract<Write, { entity: EntryEntity }> =>
  isEntry(write.entity);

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

/**
 * A check-out or a discard is taken however late, and so are corrections to its stretch until then.
 * They may move a start, but not to other days.
 */
function isPartOfLateCheckOut(stored: Shift, next: Shift, { records }: Ledger): boolean {
  if (Math.abs(minutesBetween(stored.startAt, next.startAt)) > MAX_SHIFT_HOURS * 60) return false;
  const own = [...records.shift.values()].filter(({ userId }) => userId === stored.userId);
  return isInOpenStretch(own, stored.id);
}

function refuseLateEdit(next: Entry, ledger: Ledger, { writer, company, now }: WriteContext): Refusal | null {
  const stored = ledger.records[next.entity].get(next.record.id);
  if (!stored) return null;
  const { editWindowDays } = company;
  const rights = { role: writer.role, editWindowDays, now };
  const isAllowed = mayEditAt(timeOf(next.entity, stored), rights)
    ? mayEditAt(timeOf(next.entity, next.record), rights)
    : next.entity === 'shift' && isPartOfLateCheckOut(stored as Shift, next.record, ledger);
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

/** The one judgement on a write, for the server and the stand-in alike. It changes nothing. */
export function decideWrite(write: Write, ledger: Ledger, context: MergeContext): Decision {
  const unfit = refuseWriter(write, ledger, context) ?? refuseValues(write, ledger, context.now);
  if (unfit) return { outcome: 'refused', ...unfit };

  const merge = mergeWrite(write, ledger.records[write.entity].get(write.payload.id), context);
  if (!merge.isNewVersion || !isEntryWrite(write)) return merge;
  const next = { entity: write.entity, record: merge.record } as Entry;
  const clash =
    refuseLateEdit(next, ledger, context) ??
    (next.entity === 'shift' ? refuseSecondOpenShift(next.record, ledger) : null);
  return clash ? { outcome: 'refused', ...clash } : merge;
}
