import type { Material, RegisterEntity, Site, Vehicle } from '@earthworks/shared';
import type { Option } from '@/components/ui';
import { dotted } from '@/i18n/format';

type RegisterEntry = Site | Vehicle | Material;

export const REGISTER_KEYS = {
  site: 'sites',
  vehicle: 'vehicles',
  material: 'materials',
} as const satisfies Record<RegisterEntity, string>;

export const registerName = (entry: RegisterEntry): string =>
  'registration' in entry ? entry.registration : entry.name;

export function registerDetail(entry: RegisterEntry): string | null {
  if ('registration' in entry) return entry.label;
  return 'customerName' in entry ? dotted(entry.customerName, entry.address) : null;
}

export const isActive = (entry: RegisterEntry | undefined): boolean => entry?.status === 'active';

const collator = new Intl.Collator(undefined, { numeric: true });

export const byName = (a: RegisterEntry, b: RegisterEntry): number =>
  collator.compare(registerName(a), registerName(b));

export const toOption = (entry: RegisterEntry): Option<string> => ({
  value: entry.id,
  label: registerName(entry),
  detail: registerDetail(entry),
});

interface Offer {
  /** Listed first, in this order. */
  recentIds?: readonly (string | null)[];
  /** What the record being edited already has. It stays in the list even when archived. */
  keepId?: string | null;
}

/** The entries that can be picked: recent ones first, then the rest by name. */
export function pickableOptions(
  register: ReadonlyMap<string, RegisterEntry>,
  { recentIds = [], keepId }: Offer = {},
): Option<string>[] {
  const recent = [...new Set(recentIds)];
  const rank = ({ id }: RegisterEntry): number => (recent.includes(id) ? recent.indexOf(id) : recent.length);
  return [...register.values()]
    .filter((entry) => isActive(entry) || entry.id === keepId)
    .sort((a, b) => rank(a) - rank(b) || byName(a, b))
    .map(toOption);
}

type Register = ReadonlyMap<string, RegisterEntry>;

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
