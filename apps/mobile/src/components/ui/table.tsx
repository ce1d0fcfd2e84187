import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { space, themedStyles, touchSize, useIsWide, type Tone } from '@/theme';
import { List } from './list';
import { Text } from './text';
import { Touchable } from './touchable';

export interface TableColumn<T> {
  heading: string;
  /** The least that it needs. Spare room is shared in proportion, and a table that has too little scrolls sideways. */
  width: number;
  text: (row: T) => string | null | undefined;
  /** Figures line up at the end. */
  isFigure?: boolean;
  /** Cuts free text short after this many lines. */
  maxLines?: number;
  tone?: Tone;
}

interface Props<T> {
  label: string;
  columns: readonly TableColumn<T>[];
  rows: readonly T[];
  keyOf: (row: T) => string;
  onPress: (row: T) => void;
  onEndReached?: () => void;
  /** Such a row stands out, above the rows that it adds up. */
  isTotal?: (row: T) => boolean;
  rowTestID: string;
}

// A table's filters and headings do not scroll, and would fill a phone that is held sideways.
const MIN_WINDOW_HEIGHT = 560;

export function useHasRoomForTable(): boolean {
  const { height } = useWindowDimensions();
  return useIsWide() && height >= MIN_WINDOW_HEIGHT;
}

interface CellProps {
  role: 'cell' | 'columnheader';
  column: Pick<TableColumn<never>, 'width' | 'isFigure'>;
  children: ReactNode;
}

function Cell({ role, column: { width, isFigure }, children }: CellProps): ReactElement {
  const style: ViewStyle = { flex: width, minWidth: 0, alignItems: isFigure ? 'flex-end' : 'flex-start' };
  return (
    <View role={role} style={style}>
      {children}
    </View>
  );
}

/** A long list with a column for each field, under headings that stay in view. */
export function Table<T>({
  label,
  columns,
  rows,
  keyOf,
  onPress,
  onEndReached,
  isTotal,
  rowTestID,
}: Props<T>): ReactElement {
  const styles = useStyles();
  const width = columns.reduce((sum, column) => sum + column.width + space.sm, 2 * space.lg - space.sm);
  return (
    <ScrollView horizontal contentContainerStyle={styles.grown}>
      <View role="table" aria-label={label} style={[styles.grown, { width }]}>
        <View role="row" style={styles.row}>
          {columns.map((column) => (
            <Cell key={column.heading} role="columnheader" column={column}>
              <Text variant="tag" tone="secondary" style={styles.text}>
                {column.heading}
              </Text>
            </Cell>
          ))}
        </View>
        <List
          data={rows}
          keyExtractor={keyOf}
          onEndReached={onEndReached}
          renderItem={({ item }) => (
            <Touchable
              role="row"
              testID={rowTestID}
              onPress={() => onPress(item)}
              style={[styles.row, styles.ruled, isTotal?.(item) && styles.total]}
            >
              {columns.map((column) => (
                <Cell key={column.heading} role="cell" column={column}>
                  <Text
                    variant={(isTotal?.(item) ?? column.isFigure) ? 'tag' : 'caption'}
                    tone={column.tone}
                    numberOfLines={column.maxLines}
                    style={[styles.text, column.isFigure && styles.figure]}
                  >
                    {column.text(item)}
                  </Text>
                </Cell>
              ))}
            </Touchable>
          )}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  grown: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    // Sized for a mouse in a browser, and for a finger on a tablet.
    minHeight: Platform.OS === 'web' ? 32 : touchSize.min,
    paddingHorizontal: space.lg,
  },
  ruled: { borderTopWidth: 1, borderTopColor: palette.divider },
  total: { paddingVertical: space.xs, backgroundColor: palette.cell },
  text: { fontSize: 13, lineHeight: 15 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
