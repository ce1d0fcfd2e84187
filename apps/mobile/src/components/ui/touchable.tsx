import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { themedStyles, touchSize } from '@/theme';
import { isSecondTap, type TapManner } from './double-tap';
import { spaceKeyProps } from './space-key';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'>, TapManner {
  onPress: () => void;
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
  wary,
  onPress,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && !props.disabled && spaceKeyProps(onPress))}
      role={role}
      onPress={(event?: GestureResponderEvent) =>
        !isSecondTap(event?.nativeEvent, { repeats, wary }) && onPress()
      }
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
