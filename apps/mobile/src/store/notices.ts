// Nothing that a user saved changes without a word. The server lists in a record's trail whose edits
// lost, so each of the loser's devices can tell them. The rest is seen by comparing versions.
import {
  agreeOn,
  DAY_MS,
  DEVICE_HISTORY_DAYS,
  differingGroups,
  isDeleted,
  isEntry,
  shareField,
  toInstant,
  valuesOf,
  type Loss,
  type Mark,
  type Values,
} from '@earthworks/shared';
import { editedFields, type LocalRecord, type Slot, type StoredNotice } from '@/storage/slot';

export interface Reader {
  userId: string;
  now: number;
  /** The device is still fetching its history, in which nothing is news. */
  isFilling: boolean;
}

function newLosses({ confirmed, write }: Slot, { trail }: LocalRecord, { userId, now }: Reader): Loss[] {
  const told = confirmed?.trail?.losses ?? [];
  const oldest = write || confirmed?.trail ? '' : toInstant(now - DEVICE_HISTORY_DAYS * DAY_MS);
  const isTold = ({ since }: Loss): boolean =>
    told.some((loss) => loss.userId === userId && loss.since === since);
  return (
    trail?.losses.filter((loss) => loss.userId === userId && loss.since >= oldest && !isTold(loss)) ?? []
  );
}

/** What someone else has done to an entry of the user's since the device last saw it. */
function othersChange(
  slot: Slot,
  record: LocalRecord,
  { userId, isFilling }: Reader,
): StoredNotice | undefined {
  if (!isEntry(slot.entity) || (record as Values).userId !== userId) return undefined;
  const held = slot.confirmed ?? slot.write?.payload;
  if (!held) {
    const by = record.editedBy ?? record.enteredBy;
    const isNews = !isFilling && by && by.userId !== userId && !(record.enteredBy && isDeleted(record));
    return isNews ? { kind: record.enteredBy ? 'added' : 'changed', mine: {}, by } : undefined;
  }
  if (isDeleted(held) && isDeleted(record)) return undefined;

  const marksOn = (fields: string[]): Mark[] =>
    record.trail?.marks.filter((mark) => shareField(mark.fields, fields)) ?? [];
  const groups = isDeleted(record) ? [['deleted']] : differingGroups(slot.entity, held, record);
  const changed = groups.filter(
    (group) =>
      !shareField(group, editedFields(slot.write)) && !marksOn(group).some(({ by }) => by.userId === userId),
  );
  if (changed.length === 0) return undefined;
  const fields = changed.flat();
  return { kind: 'changed', mine: valuesOf(held, fields), by: marksOn(fields).at(-1)?.by ?? null };
}

/** The slot's notice once `record` has arrived. It ends by itself when the user's values are back. */
export function noticeAfter(slot: Slot, record: LocalRecord, reader: Reader): StoredNotice | undefined {
  const change = othersChange(slot, record, reader);
  let notice = slot.notice;
  // The first values that the user had are kept through any number of changes.
  if (change)
    notice = { ...change, kind: notice?.kind ?? change.kind, mine: { ...change.mine, ...notice?.mine } };
  for (const { values, to } of newLosses(slot, record, reader)) {
    notice = { kind: 'lost', mine: { ...notice?.mine, ...values }, by: to };
  }
  if (!notice) return undefined;
  const fields = Object.keys(notice.mine);
  const isUndone = isDeleted(record)
    ? isDeleted(notice.mine)
    : fields.length > 0 && agreeOn(fields, notice.mine, record);
  return isUndone ? undefined : notice;
}

/** An answered edit that does not show is told even where the trail has no loss, as for a write of release 0.1.0. */
export function noticeAfterAnswer({ write, confirmed, notice }: Slot): StoredNotice | undefined {
  if (!write || !confirmed || isDeleted(write.payload)) return notice;
  const undone = write.edits
    .filter(
      ({ fields, unsure }) => !unsure && (isDeleted(confirmed) || !agreeOn(fields, write.payload, confirmed)),
    )
    .flatMap(({ fields }) => fields);
  if (undone.length === 0) return notice;
  const by = notice?.by ?? confirmed.editedBy ?? null;
  return { kind: 'lost', mine: { ...notice?.mine, ...valuesOf(write.payload, undone) }, by };
}

/** A user who edits or deletes what a notice is about has dealt with it. */
export function noticeAfterEdit(
  notice: StoredNotice | undefined,
  edited: readonly string[],
): StoredNotice | undefined {
  const left = Object.keys(notice?.mine ?? {}).filter((field) => !edited.includes(field));
  return notice && left.length > 0 && !edited.includes('deleted')
    ? { ...notice, mine: valuesOf(notice.mine, left) }
    : undefined;
}
