import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

export function Column({ gap = 'md', style, ...props }: Props): ReactElement {
  return <View {...props} style={[gaps[gap], style]} />;
}

interface InlineProps extends Props {
  wrap?: boolean;
  /** Lines the children up by their tops, not their middles. */
  top?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Inline({ gap = 'sm', wrap, top, spread, style, ...props }: InlineProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.inline,
        gaps[gap],
        wrap && styles.wrap,
        top && styles.top,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

/**
 * Takes the room that is left in an `Inline`. In a wrapping one it moves down when narrower than `min`,
 * which grows with the text size.
 */
export function Fill({ min = 0, style, ...props }: ViewProps & { min?: number | 'auto' }): ReactElement {
  const flexBasis = min && min !== 'auto' ? min * PixelRatio.getFontScale() : min;
  return <View {...props} style={[styles.fill, { flexBasis }, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
  fill: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
