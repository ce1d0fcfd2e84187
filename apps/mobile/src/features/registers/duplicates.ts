import { nameKey, type Payloads, type RegisterEntity } from '@earthworks/shared';

/** The fields that make an item what it is. Two sites may share a name if their customers differ. */
export const IDENTITY = {
  site: ['name', 'customerName'],
  vehicle: ['registration'],
  material: ['name'],
} as const satisfies { [E in RegisterEntity]: readonly (keyof Payloads[E])[] };

type Identifying = Partial<Record<(typeof IDENTITY)[RegisterEntity][number], string | null>>;

/**
 * Another item that is the same as what was typed for the one with this id, an active one if any.
 * An item keeps a name that it already has, so old duplicates can still be edited and archived.
 */
export function findDuplicate<Item extends Payloads[RegisterEntity]>(
  entity: RegisterEntity,
  register: ReadonlyMap<string, Item>,
  id: string,
  typed: Identifying,
): Item | undefined {
  const isSame = (item: Identifying): boolean =>
    IDENTITY[entity].every((field) => nameKey(item[field] ?? '') === nameKey(typed[field] ?? ''));
  const same = [...register.values()].filter(isSame);
  if (same.some((item) => item.id === id)) return undefined;
  return same.find(({ status }) => status === 'active') ?? same[0];
}
