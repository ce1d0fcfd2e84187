import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the meaning is always in a text or label beside it. */
export function Icon({ name, size = 20, tone = 'secondary' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
