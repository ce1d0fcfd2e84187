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
  const column = (heading: string, text: (worked: Worked) => string): TableColumn<T> => ({
    heading,
    share: 7,
    isFigure: true,
    text(row) {
      const worked = workedOf(row);
      return worked && text(worked);
    },
  });
  return [
    column(t('columns.hours'), ({ hours }) => wording.hours(hours)),
    column(t('billing.exactTime'), ({ minutes }) => duration(minutes)),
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
  return [
    { heading: t('columns.date'), share: 8, text: ({ startAt }) => format.day(dayOf(startAt, timeZone)) },
    { heading: t('reports.person'), share: 13, text: ({ userId }) => labels.person(userId) },
    { heading: t('entities.site'), share: 13, text: ({ siteId }) => name('site', siteId) },
    { heading: t('reports.customer'), share: 11, text: ({ siteId }) => labels.customer(siteId) },
    {
      heading: t('entities.vehicle'),
      share: 7,
      text: ({ vehicleId }) => vehicleId && name('vehicle', vehicleId),
    },
    { heading: t('columns.start'), share: 4.5, text: ({ startAt }) => format.time(startAt, timeZone) },
    { heading: t('columns.end'), share: 4.5, text: ({ endAt }) => endAt && format.time(endAt, timeZone) },
    {
      heading: t('columns.break'),
      share: 5.5,
      text: ({ breakMinutes }) => (breakMinutes > 0 ? t('common.minutes', { minutes: breakMinutes }) : null),
    },
    ...worked,
    {
      heading: t('reports.mark'),
      share: 10,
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
