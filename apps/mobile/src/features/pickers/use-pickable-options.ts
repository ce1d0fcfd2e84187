import { nameOrder, type RegisterEntity } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { isActive, REGISTER_KEYS, toOption } from './register-options';

interface Offer {
  /** Listed first, in this order. */
  recentIds?: readonly (string | null)[];
  /** What the record being edited already has. It stays in the list even when archived. */
  keepId?: string | null;
  /** Decides which items are listed, in place of their status and `keepId`. */
  mayPick?: (id: string) => boolean;
}

/** The items that can be picked: recent ones first, then the rest by name, and archived ones last. */
export function usePickableOptions(
  entity: RegisterEntity,
  { recentIds, keepId, mayPick }: Offer = {},
): Option<string>[] {
  const { t } = useTranslation();
  const order = nameOrder(useFormat().language);
  const register = useRecords((state) => state[REGISTER_KEYS[entity]]);
  const recent = [...new Set(recentIds)];
  const rank = (id: string): number => {
    if (!isActive(register.get(id))) return recent.length + 1;
    return recent.includes(id) ? recent.indexOf(id) : recent.length;
  };
  return [...register.values()]
    .filter((item) => (mayPick ? mayPick(item.id) : isActive(item) || item.id === keepId))
    .map((item) => ({ ...toOption(entity, item), ...(!isActive(item) && { detail: t('common.archived') }) }))
    .sort((a, b) => rank(a.value) - rank(b.value) || order(a.label, b.label));
}
