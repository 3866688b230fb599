import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius} from '../../theme';
import type {SelectionProps} from './options';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}>
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? 'info' : 'secondaryText'}
                isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    backgroundColor: colors.field,
  },
  target: {flexGrow: 1, flexShrink: 1, padding: 3},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.button - 2,
  },
  selectedSegment: {
    backgroundColor: colors.selectedSegment,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
