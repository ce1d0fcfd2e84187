import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fill, Icon, Inline, Text, Touchable } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { radii, space, themedStyles, touchSize } from '@/theme';
import type { Haul, Tile } from './hauls';
import { useDoubleTapGuard } from './use-double-tap-guard';
import { useUnlikeShift } from './use-unlike-shift';

export const TILE_HEIGHT = touchSize.glove + space.sm;

export interface TileActions {
  onSave: (haul: Haul, quantity: number) => void;
  onWeigh: (haul: Haul) => void;
}

type Props = Tile & TileActions & { shiftId: string };

/** One tap saves a usual load. A weighed haul, and the target at the end of a usual one, open the keypad. */
export const HaulTile = memo(function HaulTile({
  shiftId,
  quantity,
  onSave,
  onWeigh,
  ...haul
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const wording = useWording();
  const isFirstTap = useDoubleTapGuard();
  const unlikeShift = useUnlikeShift(haul, shiftId);
  const material = wording.name('material', haul.materialId);
  const name = dotted(material, wording.movement(haul), unlikeShift);
  const isWeighed = quantity === null;

  return (
    <Fill min={130} style={styles.tile}>
      <Touchable
        testID="load-tile"
        wary={!isWeighed}
        aria-label={
          isWeighed
            ? t('load.weigh', { haul: name })
            : t('load.saveAnother', { load: dotted(wording.load({ ...haul, quantity }), unlikeShift) })
        }
        onPress={() => (isWeighed ? onWeigh(haul) : isFirstTap() && onSave(haul, quantity))}
        style={styles.main}
      >
        <Inline spread gap="xs">
          <Text variant="amount">
            {isWeighed ? `__\u00A0${t(`units.${haul.unit}`)}` : format.quantity(quantity, haul.unit)}
            <Text variant="caption" tone="secondary">{` ${t(`directions.${haul.direction}`)}`}</Text>
          </Text>
          {isWeighed && <Icon name="keypad" tone="accent" />}
        </Inline>
        <Text variant="tight">
          {/* First and in colour, since it is all that tells one counted truck's tile from the next. */}
          {unlikeShift !== '' && <Text variant="tightStrong" tone="accent">{`${unlikeShift} `}</Text>}
          {`${material}${wording.otherEnd(haul)}`}
        </Text>
      </Touchable>
      {!isWeighed && (
        <Touchable
          testID="other-quantity"
          aria-label={t('load.otherQuantity', { haul: name })}
          onPress={() => onWeigh(haul)}
          style={styles.other}
        >
          <Icon name="keypad-outline" />
        </Touchable>
      )}
    </Fill>
  );
});

const useStyles = themedStyles((palette) => ({
  tile: { flexDirection: 'row', alignSelf: 'stretch', gap: 2, borderRadius: radii.lg, overflow: 'hidden' },
  main: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TILE_HEIGHT,
    paddingHorizontal: space.md - 2,
    paddingVertical: 2,
    backgroundColor: palette.cell,
  },
  other: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.cell },
}));
