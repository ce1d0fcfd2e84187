import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, space, themedStyles, touchSize } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Destination {
  label: string;
  icon: IconName;
  isCurrent: boolean;
  onPress: () => void;
}

interface Props {
  destinations: readonly Destination[];
  /** Down the side of a wide screen, instead of along the bottom. */
  rail?: boolean;
}

export function NavigationBar({ destinations, rail }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={rail ? [styles.rail, { paddingTop: top + space.md }] : [styles.bar, { paddingBottom: bottom }]}
    >
      {destinations.map(({ label, icon, isCurrent, onPress }) => {
        const tone = isCurrent ? 'accent' : 'secondary';
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isCurrent}
            onPress={onPress}
            style={rail ? [styles.railItem, isCurrent && styles.current] : styles.barItem}
          >
            <Icon name={icon} size={24} tone={tone} />
            <Text variant={rail ? 'strong' : 'tag'} tone={tone} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  barItem: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: touchSize.glove },
  rail: {
    width: 220,
    gap: space.xs,
    padding: space.md,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  railItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
  },
  current: { backgroundColor: palette.accentTint },
}));
