import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, touchSize, usePalette, type Ground } from '@/theme';
import { Icon, type IconName } from './icon';
import { Fill, Inline } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const LOOKS = {
  secondary: { ground: 'cell', icon: 'information-circle' },
  accent: { ground: 'accentTint', icon: 'checkmark-circle' },
  warning: { ground: 'warningTint', icon: 'warning' },
  danger: { ground: 'dangerTint', icon: 'alert-circle' },
} as const satisfies Record<string, { ground: Ground; icon: IconName }>;
export type StatusTone = keyof typeof LOOKS;

interface Props {
  text: string;
  tone?: StatusTone;
  icon?: IconName;
}

export function Badge({ text, tone = 'secondary', icon }: Props): ReactElement {
  const backgroundColor = usePalette()[LOOKS[tone].ground];
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon ?? LOOKS[tone].icon} size={14} tone={tone} />
      <Text variant="tag" tone={tone}>
        {text}
      </Text>
    </Inline>
  );
}

interface BannerProps extends Props {
  /** A small button at the end. */
  action?: ReactNode;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  /** Fits two lines into the height of its button. */
  compact?: boolean;
  testID?: string;
}

export function Banner({
  text,
  tone = 'secondary',
  icon,
  action,
  onPress,
  compact,
  testID,
}: BannerProps): ReactElement {
  const palette = usePalette();
  const colours = { backgroundColor: palette[LOOKS[tone].ground] };
  const style = [styles.banner, Boolean(action) && styles.withAction, colours];
  const content = (
    <>
      <Icon name={icon ?? LOOKS[tone].icon} tone={tone} />
      <Fill style={compact ? styles.compactMessage : styles.message}>
        <Text variant={compact ? 'caption' : 'body'}>{text}</Text>
      </Fill>
      {onPress ? <Icon name="chevron-forward" size={16} /> : action}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} style={style} testID={testID}>
      {content}
    </View>
  );
}

/** Shows why something failed, or nothing. */
export function ErrorBanner({ error }: { error: string | null | undefined }): ReactElement | null {
  return error ? <Banner tone="danger" text={error} /> : null;
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radii.pill },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchSize.min,
    paddingHorizontal: space.md,
    borderRadius: radii.lg,
  },
  withAction: { paddingRight: 0 },
  message: { paddingVertical: space.md },
  compactMessage: { paddingVertical: 3 },
});
