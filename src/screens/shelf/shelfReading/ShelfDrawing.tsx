import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {SpineLabel} from '../../../components/items/SpineLabel';
import {radius} from '../../../theme';
import type {Item, ItemNeighbors} from '../../../types/api';

/** Draws `item` between its neighbors. */
export function ShelfDrawing({
  item,
  previous,
  next,
}: ItemNeighbors & {item: Item}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.shelf}>
      {previous && (
        <>
          <View style={[styles.spine, styles.distantSpine]} />
          <View style={styles.spine}>
            <SpineLabel item={previous} />
          </View>
        </>
      )}
      <View style={[styles.spine, styles.scannedSpine]}>
        <SpineLabel item={item} />
      </View>
      {next && (
        <>
          <View style={[styles.spine, styles.nextSpine]}>
            <SpineLabel item={next} />
          </View>
          <View style={[styles.spine, styles.distantSpine]} />
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  shelf: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 6,
    borderColor: colors.shelf,
  },
  spine: {
    flexShrink: 1,
    padding: spacing.sm,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.badge,
    borderTopRightRadius: radius.badge,
    backgroundColor: colors.tones.neutral.chart,
  },
  distantSpine: {flexGrow: 1, maxWidth: 24, height: 96, padding: 0},
  nextSpine: {paddingTop: 32},
  scannedSpine: {
    marginBottom: spacing.lg,
    paddingTop: 32,
    borderRadius: radius.badge,
    backgroundColor: colors.primary,
  },
}));
