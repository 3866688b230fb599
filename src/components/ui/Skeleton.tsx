import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {type DimensionValue, View} from 'react-native';
import {radius} from '../../theme';

type Props = {width?: DimensionValue; height: number};

/** Replaces RNEUI's Skeleton, which starts an animation loop that it never stops. */
export function Skeleton({width, height}: Props): ReactNode {
  const backgroundColor = useTheme().theme.colors.field;
  return (
    <View
      style={{width, height, backgroundColor, borderRadius: radius.button}}
    />
  );
}
