import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {
  type ForegroundColor,
  getForegroundColor,
  typography,
} from '../../theme';

export type TextVariant = keyof typeof typography;

type Props = TextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const {colors} = useTheme().theme;
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: getForegroundColor(colors, color)},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Lets long text wrap inside a row.
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
