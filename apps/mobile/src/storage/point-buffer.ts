import { thinBuffer, type LocationPoint } from '@earthworks/shared';
import { decode, encode } from './format';
import type { KeyValueStore } from './key-value';
import type { OwnerKeys } from './keys';

export interface PointBuffer {
  add: (point: LocationPoint) => Promise<void>;
  /** Oldest first. */
  list: () => Promise<LocationPoint[]>;
  remove: (points: readonly LocationPoint[]) => Promise<void>;
}

/** Location points that the server does not have yet, one to a key. */
export async function openPointBuffer(
  storage: KeyValueStore,
  keys: OwnerKeys,
  onCount: (count: number) => void,
): Promise<PointBuffer> {
  const keyOf = (point: LocationPoint): string => `${keys.points}${point.at}|${point.id.slice(0, 8)}`;

  async function storedKeys(): Promise<string[]> {
    const found = (await storage.keys(keys.points)).sort();
    onCount(found.length);
    return found;
  }

  async function removeKeys(unwanted: readonly string[]): Promise<void> {
    if (unwanted.length === 0) return;
    await storage.remove(unwanted);
    await storedKeys();
  }

  await storedKeys();
  return {
    add: (point) =>
      storage.exclusive(async () => {
        await storage.write([[keyOf(point), encode(point)]]);
        const all = await storedKeys();
        const kept = new Set(thinBuffer(all));
        await removeKeys(all.filter((key) => !kept.has(key)));
      }),
    async list() {
      const texts = await storage.read(await storedKeys());
      return texts.flatMap((text) => decode<LocationPoint>(text) ?? []);
    },
    remove: (points) => removeKeys(points.map(keyOf)),
  };
}
