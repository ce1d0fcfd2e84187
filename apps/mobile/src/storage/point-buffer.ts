import { MAX_BUFFERED_POINTS, MINUTE_MS, thinBuffer, type LocationPoint } from '@earthworks/shared';
import { chunksOf } from './chunks';
import { ignoreStorageError } from './errors';
import { decode, encode } from './format';
import { createMutex, removalOf, type KeyReader, type KeyValueStore, type KeyWrite } from './key-value';
import type { OwnerKeys } from './keys';

/** Location points that the server does not have yet. */
export interface PointBuffer {
  /** Holds the point in memory until a batch is due, so a kill can lose two minutes of route. */
  add: (point: LocationPoint) => Promise<void>;
  /** Stores the points that are held in memory. */
  flush: () => Promise<void>;
  /** Oldest first. */
  list: () => Promise<LocationPoint[]>;
  remove: (points: readonly LocationPoint[]) => Promise<void>;
}

interface Batch {
  points: LocationPoint[];
}

const HELD_POINTS = 30;
const HELD_MS = 2 * MINUTE_MS;
const LARGEST_BATCH = 250;

const byTime = (a: LocationPoint, b: LocationPoint): number => Date.parse(a.at) - Date.parse(b.at);

/** A key ends in its number of points, so that they can be counted unread. */
export function batchWrites(keys: OwnerKeys, points: readonly LocationPoint[]): KeyWrite[] {
  return chunksOf(points, LARGEST_BATCH).map((batch) => [
    `${keys.points}${batch[0]?.at}|${batch[0]?.id}|${batch.length}`,
    encode({ points: batch } satisfies Batch),
  ]);
}

export function createPointBuffer(
  storage: Pick<KeyValueStore, keyof KeyReader | 'transact' | 'sweep'>,
  keys: OwnerKeys,
  onCount: (count: number) => void,
): PointBuffer & { recount: () => Promise<void> } {
  const inTurn = createMutex();
  let held: readonly LocationPoint[] = [];
  let storedCount = 0;

  async function recount(): Promise<void> {
    const counts = (await storage.keys(keys.points)).map((key) => Number(key.split('|').at(-1)) || 0);
    storedCount = counts.reduce((sum, count) => sum + count, 0);
    onCount(storedCount + held.length);
  }

  /** By key. A batch that is unreadable is left alone. */
  async function readBatches(stored: KeyReader): Promise<(readonly [string, LocationPoint[]])[]> {
    return (await stored.readAll(keys.points)).flatMap(([key, text]) => {
      const points = decode<Batch>(text)?.points;
      return points ? [[key, points] as const] : [];
    });
  }

  const withHeld = (batches: Awaited<ReturnType<typeof readBatches>>): LocationPoint[] =>
    batches
      .flatMap(([, points]) => points)
      .concat(held)
      .sort(byTime);

  async function flush(): Promise<void> {
    if (held.length === 0) return;
    await storage.transact(async (stored) => {
      if (storedCount + held.length <= MAX_BUFFERED_POINTS) return batchWrites(keys, held);
      const batches = await readBatches(stored);
      return [...batches.map(([key]) => removalOf(key)), ...batchWrites(keys, thinBuffer(withHeld(batches)))];
    });
    held = [];
    await recount();
  }

  async function remove(points: readonly LocationPoint[]): Promise<void> {
    const ids = new Set(points.map(({ id }) => id));
    const stays = ({ id }: LocationPoint): boolean => !ids.has(id);
    held = held.filter(stays);
    // Whole batches go first, since that works on a full device too.
    await storage.sweep(async (stored) =>
      (await readBatches(stored)).flatMap(([key, batch]) => (batch.some(stays) ? [] : [key])),
    );
    await storage.transact(async (stored) =>
      (await readBatches(stored)).flatMap(([key, batch]) =>
        batch.every(stays) ? [] : [removalOf(key), ...batchWrites(keys, batch.filter(stays))],
      ),
    );
    await recount();
  }

  return {
    add: (point) =>
      inTurn(async () => {
        held = thinBuffer([...held, point]);
        onCount(storedCount + held.length);
        if (held.length >= HELD_POINTS || byTime(point, held[0] ?? point) >= HELD_MS) await flush();
      }),
    flush: () => inTurn(flush),
    list: () =>
      inTurn(async () => {
        // Points that a full device cannot store are still sent.
        await flush().catch(ignoreStorageError);
        await recount();
        return withHeld(await readBatches(storage));
      }),
    remove: (points) => inTurn(() => remove(points)),
    recount: () => inTurn(recount),
  };
}
