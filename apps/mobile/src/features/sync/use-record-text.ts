import { dayOf, isDeleted, type Entity, type Payloads, type Tagged } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import { registerDetail, registerName } from '@/features/pickers/register-options';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';

export interface RecordText {
  title: string;
  detail: string;
}

/** Any record in full, so that two versions of it can be told apart. */
export function useRecordText(): (entity: Entity, record: Payloads[Entity]) => RecordText {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { timeZone } = wording;

  return (tag, untagged) => {
    const { entity, record } = { entity: tag, record: untagged } as Tagged;
    const kind = dotted(t(`entities.${entity}`), isDeleted(record) && t('sync.deleted'));
    if (entity !== 'shift' && entity !== 'load') {
      const archived = record.status === 'archived' && t('common.archived');
      return {
        title: registerName(entity, record),
        detail: dotted(kind, registerDetail(entity, record), archived),
      };
    }
    const site = wording.name('site', record.siteId);
    const vehicle = record.vehicleId && wording.name('vehicle', record.vehicleId);
    if (entity === 'load') {
      return {
        title: wording.load(record),
        detail: dotted(
          kind,
          format.dayAndTime(record.at, timeZone),
          site,
          vehicle,
          record.ticket,
          record.note,
        ),
      };
    }
    const when = `${format.day(dayOf(record.startAt, timeZone))} ${wording.span(record)}`;
    const rest = record.breakMinutes > 0 && t('shift.breakOf', { minutes: record.breakMinutes });
    return { title: site, detail: dotted(kind, when, rest, vehicle) };
  };
}
