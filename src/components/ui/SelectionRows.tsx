import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius} from '../../theme';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

type Props = ListRowProps & {isSelected: boolean; onPress: () => void};

/** One of a few alternatives. */
export function RadioRow({isSelected, ...rowProps}: Props): ReactNode {
  const icon = isSelected ? (
    <Icon name="radiobox-marked" color="info" />
  ) : (
    <Icon name="radiobox-blank" />
  );
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      leading={icon}
    />
  );
}

/** One entry of a list to pick from. */
export function OptionRow({isSelected, ...rowProps}: Props): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      titleColor={isSelected ? 'info' : 'text'}
      trailing={isSelected && <Icon name="check" color="info" />}
      style={isSelected && styles.selectedOption}
    />
  );
}

/** The whole row is the switch, because the platform's switch is below the minimum touch size. */
export function SwitchRow({isSelected, ...rowProps}: Props): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, isSelected && styles.selectedTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isSelected}
      trailing={track}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  selectedOption: {backgroundColor: colors.tones.info.surface},
  track: {
    width: 48,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  selectedTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));
