import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Inline } from '@/components/ui';
import { space } from '@/theme';
import { HaulTile, TILE_HEIGHT, type TileActions } from './haul-tile';
import { tileKey } from './hauls';
import type { Places } from './tile-places';

// With long names or large text the tiles scroll, and leave room for the day above them.
const MAX_SHARE_OF_SCREEN = 0.3;
/** What two rows need on the narrowest phone, where their names wrap. */
const TWO_NARROW_ROWS = 228;

type Props = TileActions & { shiftId: string; places: Places };

/** Two to a row and filled from the bottom, so that a new row moves none of the others. */
export function TileGrid({ places, ...tileProps }: Props): ReactElement | null {
  const { height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  if (places.length === 0) return null;
  const row = (tiles: Places): ReactElement | false =>
    tiles.length > 0 && (
      <Inline wrap style={styles.row}>
        {tiles.map((tile) => tile && <HaulTile key={tileKey(tile)} {...tile} {...tileProps} />)}
      </Inline>
    );
  return (
    <ScrollView
      ref={scroller}
      style={[styles.scroller, { maxHeight: Math.max(height * MAX_SHARE_OF_SCREEN, TWO_NARROW_ROWS) }]}
      contentContainerStyle={styles.rows}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      {row(places.slice(2))}
      {row(places.slice(0, 2))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 1 },
  rows: { gap: space.sm },
  row: { minHeight: TILE_HEIGHT },
});
