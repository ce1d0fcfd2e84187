import { dayOf, type ShiftRow, type Worked } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import type { TableColumn } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { dotted, duration, useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';
import { useLabels } from './use-labels';

/** The rounded hours and the exact time, blank for a row that has none. */
export function useWorkedColumns<T>(workedOf: (row: T) => Worked | null | undefined): TableColumn<T>[] {
  const { t } = useTranslation();
  const wording = useWording();
  const column = (heading: string, width: number, text: (worked: Worked) => string): TableColumn<T> => ({
    heading,
    width,
    isFigure: true,
    text(row) {
      const worked = workedOf(row);
      return worked && text(worked);
    },
  });
  return [
    column(t('columns.hours'), 68, ({ hours }) => wording.hours(hours)),
    column(t('billing.exactTime'), 76, ({ minutes }) => duration(minutes)),
  ];
}

export function useShiftColumns(): TableColumn<ShiftRow>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = useWording();
  const labels = useLabels();
  const { timeZone } = useMember().company;
  const worked = useWorkedColumns(({ hours, minutes }: ShiftRow) =>
    hours === null || minutes === null ? null : { hours, minutes },
  );
  // Those up to the hours fit the narrowest table.
  return [
    { heading: t('columns.date'), width: 116, text: ({ startAt }) => format.day(dayOf(startAt, timeZone)) },
    { heading: t('reports.person'), width: 116, text: ({ userId }) => labels.person(userId) },
    { heading: t('entities.site'), width: 116, text: ({ siteId }) => name('site', siteId) },
    { heading: t('columns.start'), width: 40, text: ({ startAt }) => format.time(startAt, timeZone) },
    { heading: t('columns.end'), width: 44, text: ({ endAt }) => endAt && format.time(endAt, timeZone) },
    {
      heading: t('columns.break'),
      width: 50,
      text: ({ breakMinutes }) => (breakMinutes > 0 ? t('common.minutes', { minutes: breakMinutes }) : null),
    },
    ...worked,
    {
      heading: t('entities.vehicle'),
      width: 66,
      text: ({ vehicleId }) => vehicleId && name('vehicle', vehicleId),
    },
    { heading: t('reports.customer'), width: 120, text: ({ siteId }) => labels.customer(siteId) },
    {
      heading: t('reports.mark'),
      width: 100,
      tone: 'warning',
      text: ({ state, overlapping, noTracking }) =>
        dotted(
          state === 'open' && t('reports.marks.open'),
          overlapping && t('reports.marks.overlapping'),
          noTracking && t('reports.noTracking'),
        ),
    },
  ];
}
