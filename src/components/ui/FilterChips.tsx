import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {radius} from '../../theme';
import type {SelectionProps} from './options';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Scrolls to the screen's edges, so it belongs in a container with the standard page padding. */
export function FilterChips<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        {options.map(option => {
          const isSelected = option.value === selectedValue;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}>
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text variant="label" color={isSelected ? 'onPrimary' : 'info'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  group: {marginHorizontal: -spacing.lg, marginVertical: -spacing.xs},
  chips: {paddingHorizontal: spacing.lg, gap: spacing.sm},
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
