import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingScreen } from '@/features/office/missing-screen';
import { syncNow } from '@/features/sync/sync-service';
import { useRecords } from '@/store/records';
import { MaterialForm } from './material-form';
import { SiteForm } from './site-form';
import { VehicleForm } from './vehicle-form';

/** Edits the item with `id`, or adds one. Both come from the address, so either may be wrong. */
export function RegisterItemScreen({ entity, id = '' }: { entity: string; id?: string }): ReactElement {
  const { t } = useTranslation();
  const site = useRecords((state) => state.sites.get(id));
  const vehicle = useRecords((state) => state.vehicles.get(id));
  const material = useRecords((state) => state.materials.get(id));

  // The form looks for duplicates on this device, and another foreman may just have added one.
  useEffect(() => void syncNow(), []);

  if (entity === 'site' && (site || !id)) return <SiteForm site={site} />;
  if (entity === 'vehicle' && (vehicle || !id)) return <VehicleForm vehicle={vehicle} />;
  if (entity === 'material' && (material || !id)) return <MaterialForm material={material} />;
  return <MissingScreen title={t('office.registers')} />;
}
