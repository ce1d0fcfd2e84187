import type { Change, ChangesPage, Registers } from '@earthworks/shared';
import type { CoreBackend } from '@/backend/backend';
import { ApiError } from '@/backend/errors';
import { received } from '@/store/slot-changes';
import type { Replica } from '@/store/replica';
import { requeueLostRecords } from './requeue-lost';

// A save waits while a page is stored, so pages stay well under the server's limit.
const PAGE_SIZE = 250;

const asChanges = ({ sites, vehicles, materials }: Registers): Change[] => [
  ...sites.map((record) => ({ entity: 'site' as const, record })),
  ...vehicles.map((record) => ({ entity: 'vehicle' as const, record })),
  ...materials.map((record) => ({ entity: 'material' as const, record })),
];

function storeChanges(replica: Replica, changes: readonly Change[]): Promise<void> {
  return replica.update(
    changes.map(({ entity, record }) => [
      record.id,
      (slot) => received(slot ?? { entity }, record, replica.userId),
    ]),
  );
}

async function fetchPage(backend: CoreBackend, cursor: string | null): Promise<ChangesPage> {
  try {
    return await backend.getChanges({ cursor: cursor ?? undefined, limit: PAGE_SIZE });
  } catch (error) {
    if (!(cursor && error instanceof ApiError && error.status === 422)) throw error;
    // A cursor that the server cannot read would otherwise stop the feed for good.
    return { ...(await fetchPage(backend, null)), restarted: true };
  }
}

/** The new cursor is stored last, so an interrupted recovery starts again from the old one. */
async function recover(
  replica: Replica,
  backend: CoreBackend,
  first: ChangesPage,
  keepsRegisters: boolean,
): Promise<void> {
  const changes = [...asChanges(await backend.getRegisters()), ...first.changes];
  let page = first;
  while (page.hasMore) {
    page = await fetchPage(backend, page.cursor);
    if (page.restarted) return recover(replica, backend, page, keepsRegisters);
    changes.push(...page.changes);
  }
  await requeueLostRecords(replica, changes, keepsRegisters);
  await storeChanges(replica, changes);
  await replica.updateProgress({ cursor: page.cursor });
}

/** Stores everything that changed on the server. Returns whether lost records may have been queued again. */
export async function pullChanges(
  replica: Replica,
  backend: CoreBackend,
  keepsRegisters: boolean,
): Promise<boolean> {
  const progress = await replica.readProgress();
  // Without a cursor the server cannot say that it was restored, so what is already held is checked anyway.
  const isUnchecked = progress.cursor === null && [...replica.slots.values()].some((slot) => slot.confirmed);
  if (!progress.hasRegisters) {
    // Ahead of the history, so that a new phone can check in at once.
    await storeChanges(replica, asChanges(await backend.getRegisters()));
    await replica.updateProgress({ hasRegisters: true });
  }

  let { cursor } = progress;
  for (;;) {
    const page = await fetchPage(backend, cursor);
    if (page.restarted || isUnchecked) {
      await recover(replica, backend, page, keepsRegisters);
      return true;
    }
    await storeChanges(replica, page.changes);
    if (page.cursor !== cursor) await replica.updateProgress({ cursor: page.cursor });
    if (!page.hasMore) return false;
    cursor = page.cursor;
  }
}
