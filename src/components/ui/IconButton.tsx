import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ForegroundColor} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  size?: number;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center'}});
