import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../theme';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isExpanded?: boolean;
};

export function Column({
  gap = 'md',
  isExpanded,
  isCentered,
  style,
  ...viewProps
}: Props & {isCentered?: boolean}): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        {gap: spacing[gap]},
        isExpanded && styles.expanded,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

export function Row({
  isWrapping,
  style,
  ...props
}: Props & {isWrapping?: boolean}): ReactNode {
  return (
    <Column
      {...props}
      isCentered
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  centered: {alignItems: 'center'},
  expanded: {flex: 1},
  wrapping: {flexWrap: 'wrap'},
});
