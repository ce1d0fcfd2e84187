import type { Shift } from '@earthworks/shared';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { OverlapNotice } from '@/features/shifts/overlap-notice';
import { useOwnTimesheet } from '@/features/shifts/timesheet';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { DayLoads } from './day-loads';
import { MaterialTotals } from './material-totals';
import { OffShiftPanel } from './off-shift-panel';
import { ShiftPanel } from './shift-panel';
import { loadsShown, shiftsShown } from './shown-work';

/** Apart from the rest, because it follows the clock. */
function Overlaps({ shifts }: { shifts: readonly Shift[] }): ReactElement {
  return <OverlapNotice sheet={useOwnTimesheet()} shifts={shifts} />;
}

export function DayContent({ day, shift }: { day: string; shift: Shift | undefined }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMember().company;
  const allLoads = useRecords((state) => state.loads);
  const allShifts = useRecords((state) => state.shifts);
  const shifts = shiftsShown(allShifts, day, timeZone);
  const loads = loadsShown(allLoads, shifts, day, timeZone);
  // A saved load's row is drawn first, and the sums follow in the next frame.
  const summed = useDeferredValue(loads);

  return (
    <>
      <Overlaps shifts={shifts} />
      {shift ? (
        <ShiftPanel shift={shift} loadCount={summed.length} />
      ) : (
        <OffShiftPanel shifts={shifts} loadCount={summed.length} />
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
