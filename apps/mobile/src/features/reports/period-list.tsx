import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List, SectionLabel } from '@/components/ui';
import { dotted, useFormat } from '@/i18n/format';
import { space } from '@/theme';
import { WHOLE_RANGE } from './billing-sums';

function PeriodHeading({ period }: { period: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [year, week] = period.split('-W');

  function label(): string {
    if (period === WHOLE_RANGE) return t('billing.wholeRange');
    return week ? dotted(t('common.week', { week: Number(week) }), year) : format.day(period);
  }

  return (
    <View style={styles.heading}>
      <SectionLabel>{label()}</SectionLabel>
    </View>
  );
}

interface Props<T> {
  /** Those of one period are together. */
  rows: readonly T[];
  /** A day, an ISO week or the whole range. Null for a row that needs no heading. */
  periodOf: (row: T) => string | null;
  keyOf: (row: T) => string;
  renderRow: (row: T) => ReactElement;
  header: ReactNode;
  footer: ReactNode;
  onEndReached?: () => void;
}

/** A report's rows, under a heading for each day or week. */
export function PeriodList<T extends object>({
  rows,
  periodOf,
  keyOf,
  renderRow,
  ...list
}: Props<T>): ReactElement {
  const periods = rows.map(periodOf);
  const lines = rows.flatMap((row, index) => {
    const period = periods[index];
    return period && period !== periods[index - 1] ? [period, row] : [row];
  });
  return (
    <List
      {...list}
      data={lines}
      keyExtractor={(line) => (typeof line === 'string' ? line : keyOf(line))}
      getItemType={(line) => typeof line}
      renderItem={({ item }) =>
        typeof item === 'string' ? <PeriodHeading period={item} /> : renderRow(item)
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
});
