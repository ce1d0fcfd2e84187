import type { Shift } from '@earthworks/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Icon, Inline, signal, Text, Touchable } from '@/components/ui';
import { errorText } from '@/features/common/error-text';
import { useWording } from '@/features/common/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { radii, space, themedStyles } from '@/theme';
import { logLoad } from './log-load';
import { combinationKey, combinationOf, recentCombinations, type Combination } from './recent-loads';
import { useDoubleTapGuard } from './use-double-tap-guard';

// With long names or large text the tiles scroll, and leave room for the day above them.
const MAX_SHARE_OF_SCREEN = 0.3;

interface Props {
  shift: Shift;
  /** Called with the reason when a save fails, and with null when one succeeds. */
  onOutcome: (error: string | null) => void;
}

// Takes the combination as plain props, so that a save redraws no tile.
const Tile = memo(function Tile({ shift, onOutcome, ...load }: Props & Combination): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const wording = useWording();
  const isFirstTap = useDoubleTapGuard();
  const otherVehicle = load.vehicleId !== shift.vehicleId && wording.name('vehicle', load.vehicleId);

  function save(): void {
    if (!isFirstTap()) return;
    logLoad(shift, { ...combinationOf(load), note: '', at: null }).then(
      () => {
        onOutcome(null);
        signal('saved', t('load.saved', { load: wording.load(load) }));
      },
      (error: unknown) => {
        onOutcome(errorText(t, error));
        signal('failed', errorText(t, error));
      },
    );
  }

  return (
    <Touchable
      testID="load-tile"
      aria-label={t('load.saveAnother', { load: dotted(wording.load(load), otherVehicle) })}
      onPress={save}
      style={styles.tile}
    >
      <Inline spread gap="xs">
        <Text variant="heading">
          {format.quantity(load.quantity, load.unit)}
          <Text tone="secondary">{` ${t(`directions.${load.direction}`)}`}</Text>
        </Text>
        <Icon name="add-circle" size={24} tone="accent" />
      </Inline>
      <Text>
        {dotted(`${wording.name('material', load.materialId)}${wording.otherEnd(load)}`, otherVehicle)}
      </Text>
    </Touchable>
  );
});

export function RecentTiles(props: Props): ReactElement | null {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const loads = useRecords((state) => state.loads);
  const registers = {
    sites: useRecords((state) => state.sites),
    vehicles: useRecords((state) => state.vehicles),
    materials: useRecords((state) => state.materials),
  };
  const combinations = recentCombinations(loads, props.shift.siteId, registers);
  if (combinations.length === 0) return null;
  return (
    <ScrollView
      style={[styles.scroller, { maxHeight: height * MAX_SHARE_OF_SCREEN }]}
      contentContainerStyle={styles.grid}
    >
      {combinations.map((combination) => (
        <Tile key={combinationKey(combination)} {...props} {...combination} />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 68,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
