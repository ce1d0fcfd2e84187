import { dayOf, type Load } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import type { TableColumn } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';
import { useLabels } from './use-labels';

export function useLoadColumns(): TableColumn<Load>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = useWording();
  const labels = useLabels();
  const { timeZone } = useMember().company;
  // Those up to the direction fit the narrowest table.
  return [
    { heading: t('columns.date'), width: 82, text: ({ at }) => format.date(dayOf(at, timeZone)) },
    { heading: t('columns.time'), width: 38, text: ({ at }) => format.time(at, timeZone) },
    { heading: t('entities.site'), width: 124, text: ({ siteId }) => name('site', siteId) },
    { heading: t('reports.person'), width: 92, text: ({ userId }) => labels.person(userId) },
    { heading: t('entities.material'), width: 90, text: ({ materialId }) => name('material', materialId) },
    {
      heading: t('columns.quantity'),
      width: 62,
      isFigure: true,
      text: ({ quantity, unit }) => format.quantity(quantity, unit),
    },
    { heading: t('columns.direction'), width: 60, text: ({ direction }) => t(`directions.${direction}`) },
    {
      heading: t('reports.otherEnd'),
      width: 92,
      text: ({ otherSiteId }) => otherSiteId && labels.site(otherSiteId),
    },
    { heading: t('entities.vehicle'), width: 66, text: ({ vehicleId }) => name('vehicle', vehicleId) },
    { heading: t('reports.customer'), width: 86, text: ({ siteId }) => labels.customer(siteId) },
    { heading: t('columns.ticket'), width: 60, text: ({ ticket }) => ticket },
    { heading: t('columns.note'), width: 68, maxLines: 2, text: ({ note }) => note },
  ];
}
