import { personLabels, siteLabels, type Load, type Shift } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import { syncNow } from '@/features/sync/sync-service';
import { useTeam } from '@/features/team/use-team';
import { useRecords } from '@/store/records';

export interface Labels {
  /** With the address, if someone else has the same name. */
  person: (userId: string) => string;
  /** With the customer, if another site has the same name. */
  site: (siteId: string) => string;
  customer: (siteId: string) => string | null | undefined;
}

export function useLabels(): Labels {
  const { t } = useTranslation();
  const sites = useRecords((state) => state.sites);
  const people = personLabels(useTeam().data ?? []);
  const places = siteLabels([...sites.values()]);
  return {
    person: (id) => people.get(id) ?? t('common.unknown'),
    site: (id) => places.get(id) ?? t('common.unknown'),
    customer: (id) => sites.get(id)?.customerName,
  };
}

/** Fetches the registers first if these entries name an item that this device has not heard of. */
export async function learnItemsOf(
  entries: readonly (Pick<Shift, 'siteId' | 'vehicleId'> &
    Partial<Pick<Load, 'materialId' | 'otherSiteId'>>)[],
): Promise<void> {
  const { sites, vehicles, materials } = useRecords.getState();
  const isNew = (id: string | null | undefined): boolean =>
    Boolean(id && ![sites, vehicles, materials].some((register) => register.has(id)));
  if (
    entries.some((entry) => [entry.siteId, entry.otherSiteId, entry.vehicleId, entry.materialId].some(isNew))
  )
    await syncNow();
}
