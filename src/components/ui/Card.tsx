import {Divider, makeStyles} from '@rneui/themed';
import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {radius} from '../../theme';

export function Card({
  children,
  style,
}: PropsWithChildren<{style?: StyleProp<ViewStyle>}>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card whose children are rows, separated by dividers. */
export function ListCard({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

/** One row of a virtualized list. Consecutive segments look like one ListCard. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{isFirst: boolean; isLast: boolean}>): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        styles.clipped,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  padded: {padding: spacing.lg, gap: spacing.md},
  clipped: {overflow: 'hidden'},
  segment: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  firstSegment: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
