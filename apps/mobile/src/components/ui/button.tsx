import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { radii, space, themedStyles, touchSize, usePalette, type Tone } from '@/theme';
import { useOfferDefaultAction } from './default-action';
import type { TapManner } from './double-tap';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  plain: 'accent',
} as const satisfies Record<string, Tone>;
export type ButtonKind = keyof typeof LABEL_TONES;

interface Props extends Pick<TapManner, 'wary'> {
  label: string;
  /** For a screen reader, where the label leans on its icon or its place. */
  spokenLabel?: string;
  onPress: () => void;
  kind?: ButtonKind;
  /** `pill` is the closing action in a header. */
  size?: 'large' | 'small' | 'pill';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  kind = 'primary',
  size = 'large',
  icon,
  disabled,
  busy,
  wary,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[kind];
  useOfferDefaultAction(kind === 'primary' && size === 'large' && !disabled && !busy ? onPress : null);
  return (
    <Touchable
      onPress={onPress}
      wary={wary}
      disabled={disabled || busy}
      aria-label={spokenLabel}
      aria-busy={busy}
      style={[styles.button, styles[size], styles[kind]]}
      pressedStyle={kind === 'primary' ? styles.primaryPressed : undefined}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant={size === 'large' ? 'action' : 'strong'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
}

export function IconButton({ icon, label, onPress, tone = 'text' }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} aria-label={label} style={styles.iconOnly}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  large: { minHeight: touchSize.glove, borderRadius: radii.lg },
  small: { borderRadius: radii.md },
  pill: { borderRadius: radii.pill, paddingHorizontal: space.lg },
  primary: { backgroundColor: palette.accent },
  primaryPressed: { backgroundColor: palette.accentPressed },
  secondary: { backgroundColor: palette.cell },
  danger: { backgroundColor: palette.dangerTint },
  plain: {},
  label: { textAlign: 'center' },
  iconOnly: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
