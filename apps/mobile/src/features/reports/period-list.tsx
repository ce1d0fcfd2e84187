import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, SectionLabel } from '@/components/ui';
import { space } from '@/theme';

export interface PeriodRows<T> {
  /** Those of one period are together. */
  rows: readonly T[];
  /** Names the row's day or week. Null for a row that needs no heading. */
  headingOf: (row: T) => string | null;
  keyOf: (row: T) => string;
  renderRow: (row: T) => ReactElement;
  onEndReached?: () => void;
}

export interface ListEnds {
  header: ReactNode;
  footer: ReactNode;
}

/** A report's rows on a narrow screen, under a heading for each day or week. */
export function PeriodList<T extends object>({
  rows,
  headingOf,
  keyOf,
  renderRow,
  ...list
}: PeriodRows<T> & ListEnds): ReactElement {
  const headings = rows.map(headingOf);
  const lines = rows.flatMap((row, index) => {
    const heading = headings[index];
    return heading && heading !== headings[index - 1] ? [heading, row] : [row];
  });
  return (
    <List
      {...list}
      data={lines}
      keyExtractor={(line) => (typeof line === 'string' ? line : keyOf(line))}
      getItemType={(line) => typeof line}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.heading}>
            <SectionLabel>{item}</SectionLabel>
          </View>
        ) : (
          renderRow(item)
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
});
