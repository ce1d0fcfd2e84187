import type { Load } from '@earthworks/shared';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui';
import { LoadRow } from '@/features/loads/load-row';
import { touchSize } from '@/theme';

const ROWS_IN_FIRST_FRAME = 8;

// A browser then neither lays out nor paints the rows that are out of view.
const skippedOffScreen: object = {
  contentVisibility: 'auto',
  containIntrinsicHeight: `auto ${touchSize.glove}px`,
};
const styles = StyleSheet.create({ row: Platform.OS === 'web' ? skippedOffScreen : {} });

const DayRow = memo(function DayRow({ load }: { load: Load }): ReactElement {
  return (
    <View style={styles.row}>
      <LoadRow load={load} />
    </View>
  );
});

/** One day is short enough to draw whole, and a save then adds one row and redraws none. */
export function DayLoads({ loads }: { loads: readonly Load[] }): ReactElement {
  // Rows below the fold wait, so that a full day does not slow the start.
  const limit = useDeferredValue(Infinity, ROWS_IN_FIRST_FRAME);
  return (
    <Section>
      {loads.slice(0, limit).map((load) => (
        <DayRow key={load.id} load={load} />
      ))}
    </Section>
  );
}
