import { hasRole, type Load, type Shift } from '@earthworks/shared';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import type { MayPick } from './load-draft';

type Corrected = Pick<Shift, 'siteId' | 'vehicleId'> & Partial<Pick<Load, 'materialId' | 'otherSiteId'>>;

/** A new load uses nothing archived. A correction may keep what its entry has, and a foreman's may use any. */
export function useMayPick(corrected?: Corrected): MayPick {
  const { user } = useMember();
  const registers = {
    site: useRecords((state) => state.sites),
    vehicle: useRecords((state) => state.vehicles),
    material: useRecords((state) => state.materials),
  };
  const kept = corrected && [
    corrected.siteId,
    corrected.vehicleId,
    corrected.materialId,
    corrected.otherSiteId,
  ];
  return (entity, id) =>
    registers[entity].get(id)?.status === 'active' ||
    (kept !== undefined && (kept.includes(id) || hasRole(user.role, 'foreman')));
}
