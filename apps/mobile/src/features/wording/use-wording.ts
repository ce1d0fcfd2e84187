import type { Load, RegisterEntity, Shift, Total } from '@earthworks/shared';
import i18next from 'i18next';
import { createContext, useContext } from 'react';
import { dotted, useFormat } from '@/i18n/format';
import { useRecords, type RecordsState } from '@/store/records';
import { useMember } from '@/store/session';
import { registerName } from '@/features/pickers/register-options';

type Cargo = Pick<Load, 'materialId' | 'direction' | 'otherSiteId'>;

/** Set around the records of a company other than the present one. */
export const OtherCompany = createContext<{ records: RecordsState; timeZone: string } | null>(null);

export interface Wording {
  timeZone: string;
  name: (entity: RegisterEntity, id: string) => string;
  /** Such as " → Quarry tip", or nothing. */
  otherEnd: (load: Cargo) => string;
  /** Such as "out → Quarry tip". */
  movement: (load: Cargo) => string;
  /** Such as "12 m³ Clay · out → Quarry tip". */
  load: (load: Cargo & Pick<Load, 'quantity' | 'unit'>) => string;
  /** Such as "07:00–15:40", or "07:00–" while open. */
  span: (shift: Shift) => string;
  /** Such as "37 t · 24 m³". */
  totals: (totals: readonly Total[]) => string;
  /** Such as "8.25 h". */
  hours: (hours: number) => string;
}

/** Records in words, the same on every screen. */
export function useWording(): Wording {
  const format = useFormat();
  const t = i18next.getFixedT(format.language);
  const other = useContext(OtherCompany);
  const { company } = useMember();
  const { timeZone } = other ?? company;
  const registers = {
    site: useRecords((state) => (other?.records ?? state).sites),
    vehicle: useRecords((state) => (other?.records ?? state).vehicles),
    material: useRecords((state) => (other?.records ?? state).materials),
  };

  const name: Wording['name'] = (entity, id) => {
    const item = registers[entity].get(id);
    return item ? registerName(entity, item) : t('common.unknown');
  };
  const otherEnd: Wording['otherEnd'] = ({ direction, otherSiteId }) =>
    otherSiteId ? ` ${direction === 'out' ? '→' : '←'} ${name('site', otherSiteId)}` : '';
  const movement: Wording['movement'] = (load) => `${t(`directions.${load.direction}`)}${otherEnd(load)}`;

  return {
    timeZone,
    name,
    otherEnd,
    movement,
    load: (load) =>
      dotted(
        `${format.quantity(load.quantity, load.unit)} ${name('material', load.materialId)}`,
        movement(load),
      ),
    span: ({ startAt, endAt }) =>
      `${format.time(startAt, timeZone)}–${endAt ? format.time(endAt, timeZone) : ''}`,
    totals: (totals) => dotted(...totals.map(({ quantity, unit }) => format.quantity(quantity, unit))),
    hours: (hours) => t('common.hours', { hours: format.hours(hours) }),
  };
}
