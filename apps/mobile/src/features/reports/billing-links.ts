import {
  NO_VEHICLE,
  type ContractLine,
  type DayRange,
  type LoadFilters,
  type ShiftFilters,
} from '@earthworks/shared';
import { router } from 'expo-router';

export type BillingFilters = Pick<ShiftFilters, 'siteId' | 'userId' | 'customer'>;

/** Opens the entries behind a figure: those of its days that pass Billing's filters and its own. */
export interface BillingLinks {
  shifts: (days: DayRange, narrowed: ShiftFilters) => void;
  loads: (days: DayRange, narrowed: LoadFilters) => void;
  /** With neither a vehicle nor a material, the site's shifts, or its loads if it has no hours. */
  line: (line: ContractLine) => void;
}

export function billingLinks(filters: BillingFilters): BillingLinks {
  const opener =
    (pathname: '/office/shifts' | '/office/loads') =>
    ({ from, to }: DayRange, narrowed: ShiftFilters | LoadFilters): void =>
      router.push({ pathname, params: { from, to, ...filters, ...narrowed } });
  const [shifts, loads] = [opener('/office/shifts'), opener('/office/loads')];
  return {
    shifts,
    loads,
    line({ row, worked, hauled }) {
      const { siteId } = row;
      if (worked) return shifts(row, { siteId, vehicleId: worked.vehicleId ?? NO_VEHICLE });
      if (!hauled) return (row.vehicles.length > 0 ? shifts : loads)(row, { siteId });
      loads(row, { siteId, materialId: hauled.materialId, direction: hauled.direction, unit: hauled.unit });
    },
  };
}

export const lineKey = ({ row, worked, hauled }: ContractLine): string =>
  [
    row.period,
    row.siteId,
    worked && (worked.vehicleId ?? NO_VEHICLE),
    hauled?.materialId,
    hauled?.direction,
    hauled?.unit,
  ].join();
