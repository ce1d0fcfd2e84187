import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { themedStyles, TONES, typeScale, type TextVariant, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

const variants = StyleSheet.create<Record<TextVariant, TextStyle>>(typeScale);
// Without this, a long word widens its row on the web instead of breaking.
const { shrinkable } = StyleSheet.create<{ shrinkable: TextStyle }>({
  shrinkable: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});

const useTones = themedStyles<Record<Tone, TextStyle>>(
  (palette) =>
    Object.fromEntries(
      [...TONES, 'onAccent' as const].map((tone) => [tone, { color: palette[tone] }]),
    ) as Record<Tone, TextStyle>,
);

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactElement {
  const tones = useTones();
  return <NativeText {...props} style={[shrinkable, variants[variant], tones[tone], style]} />;
}
