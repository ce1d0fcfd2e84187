// Reading 35 days of loads one key at a time would hold up the first screen, and iOS rewrites all of its
// short values at every save. So old synced loads move into packs, which are read after the first screen.

import { DAY_MS, toInstant, type Load } from '@earthworks/shared';
import { chunksOf } from './chunks';
import { encode } from './format';
import { historyAmong, oldestFirst, type HistoryTime } from './history';
import { removalOf, type KeyWrite } from './key-value';
import type { OwnerKeys } from './keys';
import { currentVersion } from './slot';
import type { Pack } from './slot-mirror';
import type { SlotTable } from './slot-table';

/** Fewer than this are left loose. */
export const SMALLEST_PACK = 100;
const LARGEST_PACK = 250;

interface Packer {
  table: SlotTable;
  keys: OwnerKeys;
  userId: string;
  now: () => number;
  newId: () => string;
}

/** The user's last day of work stays loose, however long ago it was, since Today is drawn from it. */
function packableIn({ table: { mirror }, userId, now }: Packer): HistoryTime {
  const historyTime = historyAmong(mirror.loose.values(), userId);
  let latest = toInstant(0);
  for (const slot of mirror.loose.values()) {
    const load = slot.entity === 'load' ? (currentVersion(slot) as Load) : undefined;
    if (load?.userId === userId && load.at > latest) latest = load.at;
  }
  // A foreman may hold only other people's loads.
  const before = toInstant(Math.min(now(), Date.parse(latest) || Infinity) - DAY_MS);
  return (slot) => {
    const time = slot.entity === 'load' ? historyTime(slot) : undefined;
    return time !== undefined && time < before ? time : undefined;
  };
}

export async function packHistory(packer: Packer): Promise<void> {
  const { table, keys, newId } = packer;
  if (table.mirror.loose.size < SMALLEST_PACK) return;
  const packableTime = packableIn(packer);
  for (const chunk of chunksOf(oldestFirst(table.mirror.loose, packableTime), LARGEST_PACK)) {
    if (chunk.length < SMALLEST_PACK) return;
    await table.transact(async (stored): Promise<KeyWrite[]> => {
      await table.refresh(
        stored,
        chunk.map(({ id }) => id),
      );
      const unchanged = chunk.filter(({ id, slot }) => table.mirror.loose.get(id) === slot);
      const newest = unchanged.at(-1);
      if (!newest) return [];
      const pack: Pack = { slots: Object.fromEntries(unchanged.map(({ id, slot }) => [id, slot])) };
      return [
        ...table.unpack(new Set(Object.keys(pack.slots))),
        ...unchanged.map(({ id }) => removalOf(keys.slots + id)),
        [`${keys.packs}${newest.time}|${newId()}`, encode(pack)],
      ];
    });
  }
}
