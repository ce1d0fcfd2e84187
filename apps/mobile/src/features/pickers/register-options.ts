import type { Material, RegisterEntity, Site, Vehicle } from '@earthworks/shared';
import type { Option } from '@/components/ui';
import { dotted } from '@/i18n/format';

type RegisterItem = Site | Vehicle | Material;

export const REGISTER_KEYS = {
  site: 'sites',
  vehicle: 'vehicles',
  material: 'materials',
} as const satisfies Record<RegisterEntity, string>;

export const registerName = (item: RegisterItem): string =>
  'registration' in item ? item.registration : item.name;

export function registerDetail(item: RegisterItem): string | null {
  if ('registration' in item) return item.label;
  return 'customerName' in item ? dotted(item.customerName, item.address) : null;
}

export const isActive = (item: RegisterItem | undefined): boolean => item?.status === 'active';

const collator = new Intl.Collator(undefined, { numeric: true });

export const byName = (a: RegisterItem, b: RegisterItem): number =>
  collator.compare(registerName(a), registerName(b));

export const toOption = (item: RegisterItem): Option<string> => ({
  value: item.id,
  label: registerName(item),
  detail: registerDetail(item),
});

interface Offer {
  /** Listed first, in this order. */
  recentIds?: readonly (string | null)[];
  /** What the record being edited already has. It stays in the list even when archived. */
  keepId?: string | null;
  /** Decides which items are listed, in place of their status and `keepId`. */
  mayPick?: (id: string) => boolean;
  /** The detail of an archived item. */
  archivedMark?: string;
}

/** The items that can be picked: recent ones first, then the rest by name, and archived ones last. */
export function pickableOptions(
  register: ReadonlyMap<string, RegisterItem>,
  { recentIds = [], keepId, mayPick, archivedMark }: Offer = {},
): Option<string>[] {
  const recent = [...new Set(recentIds)];
  const rank = ({ id }: RegisterItem): number => (recent.includes(id) ? recent.indexOf(id) : recent.length);
  return [...register.values()]
    .filter((item) => mayPick?.(item.id) ?? (isActive(item) || item.id === keepId))
    .sort((a, b) => Number(isActive(b)) - Number(isActive(a)) || rank(a) - rank(b) || byName(a, b))
    .map((item) =>
      isActive(item) || !archivedMark ? toOption(item) : { ...toOption(item), detail: archivedMark },
    );
}

type Register = ReadonlyMap<string, RegisterItem>;

export function firstActiveId(
  register: Register,
  ids: readonly (string | null | undefined)[],
): string | null {
  return ids.find((id) => id && isActive(register.get(id))) ?? null;
}

/** The choice to make for the user when there is no other. */
export function onlyActiveId(register: Register): string | null {
  const [first, second] = [...register.values()].filter(isActive);
  return first && !second ? first.id : null;
}
