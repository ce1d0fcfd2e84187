import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField, Fill, FilterPill, Inline } from '@/components/ui';
import type { ReportDates } from './use-report-dates';

const DATE_FIELD_WIDTH = 156;

export function DatesPill({
  dates: { choices, choice, choose, range },
}: {
  dates: ReportDates;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterPill
      label={t('reports.dates')}
      options={choices.map((value) => ({ value, label: t(`reports.ranges.${value}`) }))}
      value={choice}
      onChange={(value) => choose(value === 'custom' ? range : value)}
    />
  );
}

export function DateFields({ dates: { choose, range, error } }: { dates: ReportDates }): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline wrap top>
      {(['from', 'to'] as const).map((end) => (
        <Fill key={end} min={DATE_FIELD_WIDTH}>
          <DateTimeField
            mode="date"
            label={t(`reports.${end}`)}
            value={range[end]}
            onChange={(day) => choose({ ...range, [end]: day })}
            error={end === 'to' ? error : null}
          />
        </Fill>
      ))}
    </Inline>
  );
}
