import type { Shift } from '@earthworks/shared';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { loadsOnDay } from '@/features/loads/recent-loads';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { DayLoads } from './day-loads';
import { MaterialTotals } from './material-totals';
import { OffShiftPanel } from './off-shift-panel';
import { ShiftPanel } from './shift-panel';

export function DayContent({ day, shift }: { day: string; shift: Shift | undefined }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMember().company;
  const allLoads = useRecords((state) => state.loads);
  const loads = loadsOnDay(allLoads, day, timeZone);
  // A saved load's row is drawn first, and the sums follow in the next frame.
  const summed = useDeferredValue(loads);

  return (
    <>
      {shift ? (
        <ShiftPanel shift={shift} loadCount={summed.length} />
      ) : (
        <OffShiftPanel loadCount={summed.length} />
      )}
      {loads.length === 0 ? (
        <EmptyState
          icon="cube-outline"
          title={t('today.noLoads')}
          message={t(shift ? 'today.noLoadsOnShift' : 'today.noLoadsOffShift')}
        />
      ) : (
        <>
          <MaterialTotals loads={summed} />
          <DayLoads key={day} loads={loads} />
        </>
      )}
    </>
  );
}
