import { differingGroups, type Entity, type Payloads, type Values } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import type { texts } from '@/i18n/texts';
import { useMember } from '@/store/session';
import { useWording } from './use-wording';

/** A group of fields goes by the name of its first. */
type FieldName = keyof typeof texts.en.fields;
type AnyRecord = Payloads['site'] &
  Payloads['vehicle'] &
  Payloads['material'] &
  Payloads['shift'] &
  Payloads['load'];

export interface Difference {
  field: string;
  before: string;
  after: string;
}

/** Where two versions of a record differ, in words. A deletion is not listed. */
export function useDifferences(): (entity: Entity, before: Values, after: Values) => Difference[] {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { timeZone } = useMember().company;
  const when = (instant: string): string => format.dayAndTime(instant, timeZone);

  function textOf(field: FieldName, record: AnyRecord): string | null {
    switch (field) {
      case 'siteId':
      case 'otherSiteId':
        return record[field] && wording.name('site', record[field]);
      case 'vehicleId':
        return record.vehicleId && wording.name('vehicle', record.vehicleId);
      case 'materialId':
        return wording.name('material', record.materialId);
      case 'at':
      case 'startAt':
        return when(record[field]);
      case 'state':
        return record.endAt ? when(record.endAt) : t('values.stillOpen');
      case 'breakMinutes':
        return t('common.minutes', { minutes: record.breakMinutes });
      case 'quantity':
        return format.quantity(record.quantity, record.unit);
      case 'direction':
        return t(`directions.${record.direction}`);
      case 'defaultUnit':
        return t(`units.${record.defaultUnit}`);
      case 'type':
        return t(`registers.types.${record.type}`);
      case 'status':
        return t(record.status === 'active' ? 'values.inUse' : 'common.archived');
      case 'lat':
        return record.lat === null ? null : `${record.lat}, ${record.lon}`;
      default:
        return record[field];
    }
  }

  return (entity, before, after) =>
    differingGroups(entity, before, after)
      .filter(([first]) => first !== 'deleted')
      .map(([first]) => {
        const name = first as FieldName;
        const field = t(`fields.${name}`);
        if (name === 'shiftId')
          return { field, before: t('values.anotherShift'), after: t('values.thisShift') };
        const shown = (record: Values): string => textOf(name, record as AnyRecord) || t('common.none');
        return { field, before: shown(before), after: shown(after) };
      });
}
