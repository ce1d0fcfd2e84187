import {
  ENTITIES,
  entryTime,
  isDeleted,
  sameContent,
  type Entity,
  type ErrorDetail,
  type Load,
  type Material,
  type Payloads,
  type Shift,
  type Site,
  type Vehicle,
} from '@earthworks/shared';
import { currentVersion, type Entry, type Local, type LocalRecord } from '@/storage/entry';
import type { ChangedEntries } from '@/storage/entry-table';

export type PendingWrite = {
  [E in Entity]: {
    /** The write's id. The record's is `payload.id`. */
    id: string;
    entity: E;
    payload: Payloads[E];
    attempts: number;
    refusal: ErrorDetail | null;
    /** The server has never confirmed the record. */
    isNew: boolean;
  };
}[Entity];

/** Another version took the place of the user's. `id` is the record's. */
export type Notice = {
  [E in Entity]: { id: string; entity: E; mine: Local<Payloads[E]>; theirs: Local<Payloads[E]> };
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

/** One collection by id, which keeps its identity until something in it really changes. */
function collection<T>(
  select: (entry: Entry, id: string) => T | undefined,
  isSame: (a: T, b: T) => boolean,
): (changed: ChangedEntries) => ReadonlyMap<string, T> {
  let items = new Map<string, T>();
  return (changed) => {
    const before = items;
    for (const [id, entry] of changed) {
      const [old, next] = [before.get(id), entry && select(entry, id)];
      if (old && next ? isSame(old, next) : old === next) continue;
      if (items === before) items = new Map(before);
      if (next) items.set(id, next);
      else items.delete(id);
    }
    return items;
  };
}

function listed<T>(order: (a: T, b: T) => number): (items: ReadonlyMap<string, T>) => readonly T[] {
  let source: ReadonlyMap<string, T> | undefined;
  let list: T[] = [];
  return (items) => {
    if (items === source) return list;
    // Starting from the last order leaves the sort almost nothing to do.
    const fresh = new Set(items.values());
    list = [...list.filter((item) => fresh.delete(item)), ...fresh].sort(order);
    source = items;
    return list;
  };
}

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
const newestFirst = (a: Shift | Load, b: Shift | Load): number =>
  compare(entryTime(b), entryTime(a)) || compare(b.id, a.id);
const noticeOrder = (a: Notice, b: Notice): number =>
  ENTITIES.indexOf(a.entity) - ENTITIES.indexOf(b.entity) || compare(b.theirs.updatedAt, a.theirs.updatedAt);

export const isOthers = (record: LocalRecord, userId: string): boolean =>
  'userId' in record && record.userId !== userId;

/** Turns changed entries into the next state, for screens that compare by identity. */
export function createRecordsView(userId: string): (changed: ChangedEntries) => RecordsState {
  function recordsOf<E extends Entity>(
    entity: E,
  ): (changed: ChangedEntries) => ReadonlyMap<string, Local<Payloads[E]>> {
    return collection<Local<Payloads[E]>>(
      (entry) => {
        const record = entry.entity === entity ? currentVersion(entry) : undefined;
        if (!record || isDeleted(record) || isOthers(record, userId)) return undefined;
        return record as Local<Payloads[E]>;
      },
      (a, b) =>
        a.updatedAt === b.updatedAt && a.editedBy?.userId === b.editedBy?.userId && sameContent(entity, a, b),
    );
  }

  const [sites, vehicles, materials] = [recordsOf('site'), recordsOf('vehicle'), recordsOf('material')];
  const [shifts, shiftList] = [recordsOf('shift'), listed<Local<Shift>>(newestFirst)];
  const [loads, loadList] = [recordsOf('load'), listed<Local<Load>>(newestFirst)];
  const pending = collection(
    ({ entity, write, confirmed }) => {
      if (!write) return undefined;
      const { id, payload, attempts, refusal } = write;
      return { id, entity, payload, attempts, refusal, isNew: !confirmed } as PendingWrite;
    },
    (a, b) => a.id === b.id && a.attempts === b.attempts && a.isNew === b.isNew,
  );
  const notices = collection(
    ({ entity, notice }, id) => notice && ({ id, entity, ...notice } as Notice),
    (a, b) => a.mine.updatedAt === b.mine.updatedAt && a.theirs.updatedAt === b.theirs.updatedAt,
  );
  const noticeList = listed(noticeOrder);

  return (changed) => ({
    sites: sites(changed),
    vehicles: vehicles(changed),
    materials: materials(changed),
    shifts: shiftList(shifts(changed)),
    loads: loadList(loads(changed)),
    pending: pending(changed),
    notices: noticeList(notices(changed)),
  });
}
