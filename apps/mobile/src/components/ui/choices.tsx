import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii, space, themedStyles, touchSize } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string | null;
}

interface Props<T> {
  /** Names the group for a screen reader. Wrap in a `Field` to show it. */
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  disabled?: boolean;
  /** Follows the last choice, such as a button for more. */
  children?: ReactNode;
}

function Choices<T>({
  label,
  options,
  value,
  onChange,
  disabled,
  children,
  look,
}: Props<T> & { look: 'segment' | 'chip' }): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, look === 'segment' ? styles.track : styles.cloud]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.choice, styles[look], selected && styles.selected]}
          >
            {/* One weight for both states, so that choosing moves nothing. */}
            <Text variant="strong" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
      {children}
    </View>
  );
}

/** A few short choices that share one track. */
export const Segmented = <T,>(props: Props<T>): ReactElement => <Choices {...props} look="segment" />;

/** Choices of any length, which wrap. */
export const Chips = <T,>(props: Props<T>): ReactElement => <Choices {...props} look="chip" />;

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  track: { borderRadius: radii.md, backgroundColor: palette.cell },
  cloud: { gap: space.sm },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchSize.glove,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  segment: { paddingHorizontal: space.sm },
  chip: { paddingHorizontal: space.md, backgroundColor: palette.cell },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  label: { textAlign: 'center' },
}));
