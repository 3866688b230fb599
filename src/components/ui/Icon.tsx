import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import type {TextStyle} from 'react-native';
import {type ForegroundColor, getForegroundColor} from '../../theme';

export type IconName = MaterialDesignIconsIconName;

type Props = {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  style?: TextStyle;
};

/** Decorative: the surrounding control carries the accessible name. */
export function Icon({
  name,
  size = 24,
  color = 'secondaryText',
  style,
}: Props): ReactNode {
  const {colors} = useTheme().theme;
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={getForegroundColor(colors, color)}
      style={style}
    />
  );
}
