import type { Total, Worked } from '@earthworks/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, Stat } from '@/components/ui';
import { duration, useFormat, type Format } from '@/i18n/format';
import { space } from '@/theme';

/** A report's `Stat`s, side by side. */
export function Figures({ children }: { children: ReactNode }): ReactElement {
  return (
    <Inline wrap style={styles.figures}>
      {children}
    </Inline>
  );
}

export const countOf = (totals: readonly Total[]): number =>
  totals.reduce((sum, { count }) => sum + count, 0);

/** A line for each unit. */
export const stacked = (totals: readonly Total[], format: Format): string =>
  totals.map(({ quantity, unit }) => format.quantity(quantity, unit)).join('\n');

/** One figure for each unit, under its count of loads. */
export function UnitTotals({ totals }: { totals: readonly Total[] }): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  return totals.map(({ unit, quantity, count }) => (
    <Stat
      key={unit}
      testID="unit-total"
      label={t('common.loads', { count })}
      value={format.number(quantity)}
      unit={t(`units.${unit}`)}
    />
  ));
}

/** The rounded hours, and the exact time beside them. */
export function HourTotals({ worked }: { worked: Worked }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Stat
        testID="billable-hours"
        label={t('billing.billableHours')}
        value={format.hours(worked.hours)}
        unit="h"
      />
      <Stat testID="exact-time" label={t('billing.exactTime')} value={duration(worked.minutes)} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: space.section, rowGap: space.md, paddingVertical: space.xs },
});
