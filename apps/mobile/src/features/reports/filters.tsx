import type { RegisterEntity, User } from '@earthworks/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, DateTimeField, Fill, FilterPill, Inline, type Option } from '@/components/ui';
import { byName, isActive, REGISTER_KEYS, toOption } from '@/features/pickers/register-options';
import { dotted } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { QUICK_RANGES, type QuickRange } from './day-ranges';
import type { ReportDates } from './use-report-dates';

const DATE_FIELD_WIDTH = 156;

/** The dates and a report's other pills, with a word on what the server has not seen. */
export function Filters({ dates, children }: { dates: ReportDates; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { choice, choose, range } = dates;
  const unsent = useRecords((state) => state.pending.size);
  const shown = typeof choice === 'string' ? choice : 'custom';
  return (
    <>
      <Inline wrap>
        <FilterPill<QuickRange | 'custom'>
          label={t('reports.dates')}
          options={[...QUICK_RANGES, 'custom' as const].map((value) => ({
            value,
            label: t(`reports.ranges.${value}`),
          }))}
          value={shown}
          onChange={(value) => choose(value === 'custom' ? range : value)}
        />
        {children}
      </Inline>
      {shown === 'custom' && (
        <Inline wrap top>
          <Fill min={DATE_FIELD_WIDTH}>
            <DateTimeField
              mode="date"
              label={t('reports.from')}
              value={range.from}
              onChange={(from) => choose({ ...range, from })}
            />
          </Fill>
          <Fill min={DATE_FIELD_WIDTH}>
            <DateTimeField
              mode="date"
              label={t('reports.to')}
              value={range.to}
              onChange={(to) => choose({ ...range, to })}
              error={dates.error}
            />
          </Fill>
        </Inline>
      )}
      {unsent > 0 && <Banner tone="warning" text={t('reports.unsent', { count: unsent })} />}
    </>
  );
}

interface IdChoice {
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

function IdPill({
  label,
  options,
  value,
  onChange,
}: IdChoice & { label: string; options: Option<string>[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterPill
      label={label}
      options={[{ value: null, label: t('reports.all') }, ...options]}
      value={value ?? null}
      onChange={(id) => onChange(id ?? undefined)}
    />
  );
}

export function RegisterPill({ entity, ...choice }: IdChoice & { entity: RegisterEntity }): ReactElement {
  const { t } = useTranslation();
  const register = useRecords((state) => state[REGISTER_KEYS[entity]]);
  const options = [...register.values()].sort(byName).map((item) => {
    const option = toOption(item);
    return { ...option, detail: dotted(!isActive(item) && t('common.archived'), option.detail) };
  });
  return <IdPill {...choice} label={t(`entities.${entity}`)} options={options} />;
}

export function PersonPill({ people = [], ...choice }: IdChoice & { people?: User[] }): ReactElement {
  const { t } = useTranslation();
  const options = people.map(({ id, displayName, email, active }) => ({
    value: id,
    label: displayName,
    detail: dotted(!active && t('team.deactivated'), email),
  }));
  return <IdPill {...choice} label={t('reports.person')} options={options} />;
}
