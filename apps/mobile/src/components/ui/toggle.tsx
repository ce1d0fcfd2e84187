import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, space, themedStyles, touchSize } from '@/theme';
import { Fill } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which a gloved finger can hit. */
export function Toggle({ label, detail, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Fill>
        <Text variant="strong">{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </Fill>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchSize.glove,
    borderRadius: radii.md,
  },
  track: { width: 52, padding: space.xs, borderRadius: radii.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  knob: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: palette.surface },
}));
