import { decode } from './format';
import type { KeyWrite } from './key-value';
import type { OwnerKeys } from './keys';
import { decodeSlot, type Slot } from './slot';

export type ChangedSlots = ReadonlyMap<string, Slot | undefined>;

/** Many synced loads under one key, by id. It is never changed, only replaced by a pack with another key. */
export interface Pack {
  slots: Record<string, Slot>;
}

/** What storage holds of one owner's slots. A slot under its own key is loose, and hides a packed copy. */
export interface SlotMirror {
  slots: ReadonlyMap<string, Slot>;
  loose: ReadonlyMap<string, Slot>;
  /** By id, for unreadable slots too. */
  looseTexts: ReadonlyMap<string, string>;
  /** By key. One that is unreadable shows as empty. */
  packs: ReadonlyMap<string, Pack>;
  packKeyOf: (id: string) => string | undefined;
  /** Takes in texts that storage now has. It passes over keys of other kinds. */
  take: (stored: readonly KeyWrite[]) => void;
}

export function createSlotMirror(keys: OwnerKeys, onChange: (changed: ChangedSlots) => void): SlotMirror {
  const slots = new Map<string, Slot>();
  const loose = new Map<string, Slot>();
  const looseTexts = new Map<string, string>();
  const packs = new Map<string, Pack>();
  const packKeys = new Map<string, string>();

  function setOrDelete<T>(map: Map<string, T>, key: string, value: T | null | undefined): void {
    if (value == null) map.delete(key);
    else map.set(key, value);
  }

  // Both return the ids that they touched.

  function takeLoose(id: string, text: string | null): string[] {
    if (text === (looseTexts.get(id) ?? null)) return [];
    setOrDelete(looseTexts, id, text);
    setOrDelete(loose, id, decodeSlot(text));
    return [id];
  }

  function takePack(key: string, text: string | null): string[] {
    const pack = text === null ? packs.get(key) : { slots: decode<Pack>(text)?.slots ?? {} };
    const ids = Object.keys(pack?.slots ?? {});
    setOrDelete(packs, key, text === null ? null : pack);
    for (const id of ids) {
      if (text !== null) packKeys.set(id, key);
      else if (packKeys.get(id) === key) packKeys.delete(id);
    }
    return ids;
  }

  function take(stored: readonly KeyWrite[]): void {
    const touched = stored.flatMap(([key, text]) => {
      if (key.startsWith(keys.slots)) return takeLoose(key.slice(keys.slots.length), text);
      return key.startsWith(keys.packs) ? takePack(key, text) : [];
    });
    const changed = new Map<string, Slot | undefined>();
    for (const id of touched) {
      const slot = loose.get(id) ?? packs.get(packKeys.get(id) ?? '')?.slots[id];
      if (slot === slots.get(id)) continue;
      setOrDelete(slots, id, slot);
      changed.set(id, slot);
    }
    if (changed.size > 0) onChange(changed);
  }

  return { slots, loose, looseTexts, packs, packKeyOf: (id) => packKeys.get(id), take };
}
