import type { Material, RegisterEntity, Site, Vehicle } from '@earthworks/shared';
import type { Option } from '@/components/ui';
import { dotted } from '@/i18n/format';

type RegisterItem = Site | Vehicle | Material;

export const REGISTER_KEYS = {
  site: 'sites',
  vehicle: 'vehicles',
  material: 'materials',
} as const satisfies Record<RegisterEntity, string>;

export const registerName = (entity: RegisterEntity, item: RegisterItem): string =>
  entity === 'vehicle' ? (item as Vehicle).registration : (item as Site | Material).name;

export function registerDetail(entity: RegisterEntity, item: RegisterItem): string | null {
  if (entity === 'vehicle') return (item as Vehicle).label;
  return entity === 'site' ? dotted((item as Site).customerName, (item as Site).address) : null;
}

export const isActive = (item: RegisterItem | undefined): boolean => item?.status === 'active';

export const toOption = (entity: RegisterEntity, item: RegisterItem): Option<string> => ({
  value: item.id,
  label: registerName(entity, item),
  detail: registerDetail(entity, item),
});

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
