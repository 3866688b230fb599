import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** A Pressable with the minimum touch size and press feedback. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
});
