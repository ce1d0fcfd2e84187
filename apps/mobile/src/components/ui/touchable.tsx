import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { themedStyles, touchSize } from '@/theme';
import { isSecondTap } from './double-tap';
import { spaceKeyProps } from './space-key';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** Counts both halves of a double tap, as a key must for 11. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: large enough for a thumb, and visibly pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle,
  repeats,
  onPress,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && !props.disabled && spaceKeyProps(onPress))}
      role={role}
      onPress={(event?: GestureResponderEvent) => !isSecondTap(event?.nativeEvent, repeats) && onPress()}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  base: { minHeight: touchSize.min, minWidth: touchSize.min },
  pressed: { backgroundColor: palette.pressed, opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
