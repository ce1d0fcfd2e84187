import {
  DAY_MS,
  DEVICE_HISTORY_DAYS,
  isOpenShift,
  MAX_PAGE_SIZE,
  stretchOf,
  toInstant,
  type Change,
  type ChangesPage,
  type Registers,
} from '@earthworks/shared';
import type { CoreBackend } from '@/backend/backend';
import { ApiError } from '@/backend/errors';
import type { Reader } from '@/store/notices';
import type { Replica } from '@/store/replica';
import { received } from '@/store/server-versions';
import { requeueLostRecords } from './requeue-lost';

// A save waits while a page is stored, so pages stay well under the server's limit.
const PAGE_SIZE = 250;

export interface Pull {
  replica: Replica;
  backend: CoreBackend;
  isForeman: boolean;
  onServerTime: (instant: string) => void;
}

const asChanges = ({ sites, vehicles, materials }: Registers): Change[] => [
  ...sites.map((record) => ({ entity: 'site' as const, record })),
  ...vehicles.map((record) => ({ entity: 'vehicle' as const, record })),
  ...materials.map((record) => ({ entity: 'material' as const, record })),
];

const readerOf = ({ userId, now }: Replica, isFilling: boolean): Reader => ({
  userId,
  now: now(),
  isFilling,
});

function storeChanges(replica: Replica, changes: readonly Change[], isFilling: boolean): Promise<void> {
  const reader = readerOf(replica, isFilling);
  return replica.update(
    changes.map(({ entity, record }) => [record.id, (slot) => received(slot ?? { entity }, record, reader)]),
  );
}

/** A UTC date that is not after the company's date at this moment, in any zone. */
const dayBefore = (ms: number): string => toInstant(ms - DAY_MS).slice(0, 10);

/** The open stretch and its loads, which the feed would bring last. */
async function fetchOpenStretch({ replica: { userId, now }, backend }: Pull): Promise<Change[]> {
  const { shifts } = await backend.searchShifts({
    userId,
    from: dayBefore(now() - DEVICE_HISTORY_DAYS * DAY_MS),
  });
  const stretch = stretchOf(shifts, shifts.find(isOpenShift)?.id ?? '');
  if (!stretch[0]) return [];
  const from = dayBefore(Date.parse(stretch[0].startAt));
  const { loads } = await backend.searchLoads({ userId, from, limit: MAX_PAGE_SIZE });
  return [
    ...stretch.map((shift) => ({ entity: 'shift' as const, record: { ...shift, trail: null } })),
    ...loads
      .filter(({ shiftId }) => stretch.some(({ id }) => id === shiftId))
      .map((load) => ({ entity: 'load' as const, record: { ...load, trail: null } })),
  ];
}

async function fetchPage(pull: Pull, cursor: string | null): Promise<ChangesPage> {
  try {
    const page = await pull.backend.getChanges({
      cursor: cursor ?? undefined,
      limit: PAGE_SIZE,
      include: 'written',
    });
    if (page.serverTime) pull.onServerTime(page.serverTime);
    return page;
  } catch (error) {
    if (!(cursor && error instanceof ApiError && error.status === 422)) throw error;
    // A cursor that the server cannot read would otherwise stop the feed for good.
    return { ...(await fetchPage(pull, null)), restarted: true };
  }
}

/** The new cursor is stored last, so an interrupted recovery starts again from the old one. */
async function recover(pull: Pull, first: ChangesPage, isFilling: boolean): Promise<void> {
  const { replica, backend, isForeman } = pull;
  const changes = [...asChanges(await backend.getRegisters()), ...first.changes];
  let page = first;
  while (page.hasMore) {
    page = await fetchPage(pull, page.cursor);
    if (page.restarted) return recover(pull, page, isFilling);
    changes.push(...page.changes);
  }
  await requeueLostRecords(replica, changes, readerOf(replica, isFilling), isForeman);
  await storeChanges(replica, changes, isFilling);
  await replica.updateProgress({ cursor: page.cursor });
}

/** Stores everything that changed on the server. Returns whether lost records may have been queued again. */
export async function pullChanges(pull: Pull): Promise<boolean> {
  const { replica, backend } = pull;
  const progress = await replica.readProgress();
  // Without a cursor the server cannot say that it was restored, so what is already held is checked anyway.
  const isUnchecked = progress.cursor === null && [...replica.slots.values()].some((slot) => slot.confirmed);
  if (!progress.hasRegisters) {
    // Ahead of the history, so that a new phone can check in, or go on with the day, at once.
    const [registers, stretch] = [asChanges(await backend.getRegisters()), await fetchOpenStretch(pull)];
    await storeChanges(
      replica,
      [...registers, ...stretch.filter(({ record }) => !replica.slots.has(record.id))],
      true,
    );
    await replica.updateProgress({ hasRegisters: true });
  }

  const isFilling = progress.lastSyncedAt === null;
  let { cursor } = progress;
  for (;;) {
    const page = await fetchPage(pull, cursor);
    if (page.restarted || isUnchecked) {
      await recover(pull, page, isFilling);
      return true;
    }
    await storeChanges(replica, page.changes, isFilling);
    if (page.cursor !== cursor) await replica.updateProgress({ cursor: page.cursor });
    if (!page.hasMore) return false;
    cursor = page.cursor;
  }
}
