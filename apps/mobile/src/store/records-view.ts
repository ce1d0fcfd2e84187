import {
  ENTITIES,
  isDeleted,
  sameContent,
  timeOf,
  type Entity,
  type EntryEntity,
  type ErrorDetail,
  type Load,
  type Material,
  type Payloads,
  type Shift,
  type Site,
  type Values,
  type Vehicle,
} from '@earthworks/shared';
import { currentVersion, type Slot, type Local, type LocalRecord, type StoredNotice } from '@/storage/slot';
import type { ChangedSlots } from '@/storage/slot-table';

export type PendingWrite = {
  [E in Entity]: {
    /** The write's id. The record's is `payload.id`. */
    id: string;
    entity: E;
    payload: Payloads[E];
    attempts: number;
    refusal: ErrorDetail | null;
    /** The server's version, as last heard. */
    confirmed: Local<Payloads[E]> | undefined;
    /** The server has never confirmed the record. */
    isNew: boolean;
  };
}[Entity];

/** `mine` is the record with the user's `fields`, and `theirs` the server's present version. */
export type Notice = {
  [E in Entity]: Omit<StoredNotice, 'mine'> & {
    /** The record's. */
    id: string;
    entity: E;
    fields: string[];
    mine: Local<Payloads[E]>;
    theirs: Local<Payloads[E]>;
  };
}[Entity];

export interface RecordsState {
  sites: ReadonlyMap<string, Local<Site>>;
  vehicles: ReadonlyMap<string, Local<Vehicle>>;
  materials: ReadonlyMap<string, Local<Material>>;
  /** The user's own, newest first, without deleted ones. So are `loads`. */
  shifts: readonly Local<Shift>[];
  loads: readonly Local<Load>[];
  /** By record id. */
  pending: ReadonlyMap<string, PendingWrite>;
  notices: readonly Notice[];
}

export const NO_RECORDS: RecordsState = {
  sites: new Map(),
  vehicles: new Map(),
  materials: new Map(),
  shifts: [],
  loads: [],
  pending: new Map(),
  notices: [],
};

interface Selection<T> {
  select: (slot: Slot, id: string) => T | undefined;
  isSame: (a: T, b: T) => boolean;
}

/** Brings `items` up to date, and returns what left and what came. A changed item does both. */
function update<T>(
  items: Map<string, T>,
  changed: ChangedSlots,
  { select, isSame }: Selection<T>,
): { gone: Set<T>; come: T[] } {
  const [gone, come] = [new Set<T>(), new Array<T>()];
  for (const [id, slot] of changed) {
    const [old, next] = [items.get(id), slot && select(slot, id)];
    if (old && next ? isSame(old, next) : old === next) continue;
    if (old) gone.add(old);
    if (next) come.push(next);
    if (next) items.set(id, next);
    else items.delete(id);
  }
  return { gone, come };
}

// Both kinds of collection keep their identity until something in them really changes.

function mapped<T>(selection: Selection<T>): (changed: ChangedSlots) => ReadonlyMap<string, T> {
  const items = new Map<string, T>();
  let shown = new Map(items);
  return (changed) => {
    const { gone, come } = update(items, changed, selection);
    if (gone.size + come.length > 0) shown = new Map(items);
    return shown;
  };
}

function listed<T>(
  selection: Selection<T>,
  order: (a: T, b: T) => number,
): (changed: ChangedSlots) => readonly T[] {
  const items = new Map<string, T>();
  let shown: T[] = [];
  return (changed) => {
    const { gone, come } = update(items, changed, selection);
    // Starting from the last order leaves the sort almost nothing to do.
    if (gone.size + come.length > 0) shown = come.concat(shown.filter((item) => !gone.has(item))).sort(order);
    return shown;
  };
}

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
export const newestFirst =
  <E extends EntryEntity>(entity: E) =>
  (a: Payloads[E], b: Payloads[E]): number =>
    compare(timeOf(entity, b), timeOf(entity, a)) || compare(b.id, a.id);
const noticeOrder = (a: Notice, b: Notice): number =>
  ENTITIES.indexOf(a.entity) - ENTITIES.indexOf(b.entity) || compare(b.theirs.updatedAt, a.theirs.updatedAt);

export const isOthers = (record: LocalRecord, userId: string): boolean =>
  ((record as Values).userId ?? userId) !== userId;

/** Turns changed slots into the next state, for screens that compare by identity. */
export function createRecordsView(userId: string): (changed: ChangedSlots) => RecordsState {
  const recordsOf = <E extends Entity>(entity: E): Selection<Local<Payloads[E]>> => ({
    select(slot) {
      const record = slot.entity === entity ? currentVersion(slot) : undefined;
      if (!record || isDeleted(record) || isOthers(record, userId)) return undefined;
      return record as Local<Payloads[E]>;
    },
    isSame: (a, b) =>
      a.updatedAt === b.updatedAt && a.editedBy?.userId === b.editedBy?.userId && sameContent(entity, a, b),
  });

  const sites = mapped(recordsOf('site'));
  const vehicles = mapped(recordsOf('vehicle'));
  const materials = mapped(recordsOf('material'));
  const shifts = listed(recordsOf('shift'), newestFirst('shift'));
  const loads = listed(recordsOf('load'), newestFirst('load'));
  const pending = mapped<PendingWrite>({
    select({ entity, write, confirmed }) {
      if (!write) return undefined;
      const { id, payload, attempts, refusal } = write;
      return { id, entity, payload, attempts, refusal, confirmed, isNew: !confirmed } as PendingWrite;
    },
    isSame: (a, b) =>
      a.id === b.id && a.attempts === b.attempts && a.confirmed?.updatedAt === b.confirmed?.updatedAt,
  });
  const notices = listed<Notice>(
    {
      select: ({ entity, notice, confirmed: theirs }, id) => {
        if (!notice || !theirs) return undefined;
        const mine = { ...theirs, deleted: false, ...notice.mine };
        return { ...notice, id, entity, fields: Object.keys(notice.mine), mine, theirs } as Notice;
      },
      isSame: (a, b) => JSON.stringify(a) === JSON.stringify(b),
    },
    noticeOrder,
  );

  return (changed) => ({
    sites: sites(changed),
    vehicles: vehicles(changed),
    materials: materials(changed),
    shifts: shifts(changed),
    loads: loads(changed),
    pending: pending(changed),
    notices: notices(changed),
  });
}
