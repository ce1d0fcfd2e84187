import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import { Column, Inline, Section, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';
import { usePalette } from '@/theme';
import { CANVAS_SIZE, GAP_MINUTES, type RouteOutline, type Spot } from './route-outline';

type Position = Pick<Spot, 'x' | 'y'>;

const KEY_SIZE = 24;
const KEY_CENTRE = { x: KEY_SIZE / 2, y: KEY_SIZE / 2 };
const KEY_LINE = [0, KEY_SIZE].map((x) => ({ ...KEY_CENTRE, x }));

function Track({ through, isGap }: { through: readonly Position[]; isGap?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Polyline
      points={through.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
      fill="none"
      stroke={isGap ? palette.secondary : palette.accent}
      strokeWidth={isGap ? 2 : 3}
      strokeDasharray={isGap ? '3 6' : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

// A ring, so that a route that ends where it began shows both marks.
function StartMark({ x, y }: Position): ReactElement {
  const { surface, text } = usePalette();
  return <Circle cx={x} cy={y} r={9} fill={surface} stroke={text} strokeWidth={2} />;
}

function EndMark({ x, y }: Position): ReactElement {
  return <Path d={`M${x} ${y} m-4.5 -4.5 h9 v9 h-9 z`} fill={usePalette().text} />;
}

function KeyLine({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <Inline>
      <View aria-hidden>
        <Svg width={KEY_SIZE} height={KEY_SIZE}>
          {children}
        </Svg>
      </View>
      <Text variant="caption" tone="secondary">
        {text}
      </Text>
    </Inline>
  );
}

export function RouteDrawing({
  outline: { start, end, stretches, gaps },
}: {
  outline: RouteOutline;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMember().company;
  return (
    <Section padded>
      <View accessible role="img" aria-label={t('shiftRoute.drawing')} style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
          {gaps.map((gap, index) => (
            <Track key={index} through={gap} isGap />
          ))}
          {stretches.map((stretch, index) => (
            <Track key={index} through={stretch} />
          ))}
          <StartMark {...start} />
          <EndMark {...end} />
        </Svg>
      </View>
      <Column gap="xs">
        <KeyLine text={t('shiftRoute.start', { time: format.time(start.at, timeZone) })}>
          <StartMark {...KEY_CENTRE} />
        </KeyLine>
        <KeyLine text={t('shiftRoute.end', { time: format.time(end.at, timeZone) })}>
          <EndMark {...KEY_CENTRE} />
        </KeyLine>
        {gaps.length > 0 && (
          <KeyLine text={t('shiftRoute.gap', { minutes: GAP_MINUTES })}>
            <Track through={KEY_LINE} isGap />
          </KeyLine>
        )}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center', width: '100%', maxWidth: 400, aspectRatio: 1 },
});
