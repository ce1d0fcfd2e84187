import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme';
import { Text } from './text';

interface Props {
  label: string;
  value: string;
  unit?: string;
  large?: boolean;
  tone?: Tone;
  testID?: string;
}

/** A small label over a large figure with a grey unit. */
export function Stat({ label, value, unit, large, tone, testID }: Props): ReactElement {
  return (
    <View accessible>
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      <Text variant={large ? 'hero' : 'figure'} tone={tone} testID={testID}>
        {value}
        {unit !== undefined && <Text tone="secondary">{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}
