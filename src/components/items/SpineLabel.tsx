import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius} from '../../theme';
import type {Item} from '../../types/api';
import {formatCallNumber, getSpineLabelLines} from '../../utils/items';
import {Text} from '../ui/Text';

/** Renders nothing for an item without a call number. */
export function SpineLabel({item}: {item: Item}): ReactNode {
  const styles = useStyles();
  const lines = getSpineLabelLines(item);
  return (
    lines.length > 0 && (
      <View
        accessible
        role="img"
        aria-label={formatCallNumber(item)}
        style={styles.label}>
        <Text
          variant="callNumber"
          maxFontSizeMultiplier={1.15}
          style={styles.text}>
          {lines.join('\n')}
        </Text>
      </View>
    )
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  label: {
    minWidth: 64,
    maxWidth: 104,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.badge,
    borderColor: colors.spineLabelBorder,
    backgroundColor: colors.spineLabel,
  },
  text: {fontSize: 14, lineHeight: 17, color: colors.spineLabelText},
}));
