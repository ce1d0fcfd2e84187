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
  return [
    { heading: t('columns.date'), share: 7.5, text: ({ at }) => format.day(dayOf(at, timeZone)) },
    { heading: t('columns.time'), share: 4, text: ({ at }) => format.time(at, timeZone) },
    { heading: t('entities.site'), share: 11, text: ({ siteId }) => name('site', siteId) },
    { heading: t('reports.customer'), share: 9, text: ({ siteId }) => labels.customer(siteId) },
    { heading: t('reports.person'), share: 9, text: ({ userId }) => labels.person(userId) },
    { heading: t('entities.vehicle'), share: 6.5, text: ({ vehicleId }) => name('vehicle', vehicleId) },
    { heading: t('entities.material'), share: 10, text: ({ materialId }) => name('material', materialId) },
    {
      heading: t('columns.quantity'),
      share: 6.5,
      isFigure: true,
      text: ({ quantity, unit }) => format.quantity(quantity, unit),
    },
    { heading: t('columns.direction'), share: 6.5, text: ({ direction }) => t(`directions.${direction}`) },
    {
      heading: t('reports.otherEnd'),
      share: 9,
      text: ({ otherSiteId }) => otherSiteId && labels.site(otherSiteId),
    },
    { heading: t('columns.ticket'), share: 6.5, text: ({ ticket }) => ticket },
    { heading: t('columns.note'), share: 8, maxLines: 2, text: ({ note }) => note },
  ];
}
