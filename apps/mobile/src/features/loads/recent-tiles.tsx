import type { Shift } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Icon, Inline, signal, Text, Touchable } from '@/components/ui';
import { errorText } from '@/features/actions/error-text';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { radii, space, themedStyles } from '@/theme';
import { logLoad } from './log-load';
import { combinationKey, recentCombinations, type Combination } from './recent-loads';
import { useDoubleTapGuard } from './use-double-tap-guard';

// With long names or large text the tiles scroll, and leave room for the day above them.
const MAX_SHARE_OF_SCREEN = 0.3;

interface Props {
  shift: Shift;
  /** Called with the reason when a save fails, and with null when one succeeds. */
  onOutcome: (error: string | null) => void;
}

function Tile({ shift, onOutcome, load }: Props & { load: Combination }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const wording = useWording();
  const isFirstTap = useDoubleTapGuard();
  const otherVehicle = load.vehicleId !== shift.vehicleId && wording.name('vehicle', load.vehicleId);

  function save(): void {
    if (!isFirstTap()) return;
    logLoad(shift, { ...load, note: '', at: null }).then(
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
}

/** Keeps its identity while the combinations stay the same, so that tapping a tile redraws none. */
function useCombinations(siteId: string): Combination[] {
  const json = useRecords((state) => JSON.stringify(recentCombinations(state.loads, siteId, state)));
  return JSON.parse(json) as Combination[];
}

export function RecentTiles(props: Props): ReactElement | null {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const combinations = useCombinations(props.shift.siteId);
  if (combinations.length === 0) return null;
  return (
    <ScrollView
      style={[styles.scroller, { maxHeight: height * MAX_SHARE_OF_SCREEN }]}
      contentContainerStyle={styles.grid}
    >
      {combinations.map((combination) => (
        <Tile key={combinationKey(combination)} {...props} load={combination} />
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
