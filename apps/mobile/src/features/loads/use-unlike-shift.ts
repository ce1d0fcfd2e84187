import type { Load } from '@earthworks/shared';
import { useWording } from '@/features/wording/use-wording';
import { dotted } from '@/i18n/format';
import { findRecord, useRecords } from '@/store/records';
import { hasOwnVehicle } from './hauls';

/** Names a load's vehicle and site where they are not its shift's. */
export function useUnlikeShift(load: Pick<Load, 'siteId' | 'vehicleId'>, shiftId: string): string {
  const wording = useWording();
  const namesVehicle = useRecords(() => hasOwnVehicle(load, findRecord('shift', shiftId)));
  const namesSite = useRecords(() => (findRecord('shift', shiftId) ?? load).siteId !== load.siteId);
  return dotted(
    namesVehicle && wording.name('vehicle', load.vehicleId),
    namesSite && wording.name('site', load.siteId),
  );
}
