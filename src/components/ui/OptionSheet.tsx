import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ListCard} from './Card';
import type {SelectionProps} from './options';
import {OptionRow} from './SelectionRows';
import {Sheet} from './Sheet';

export function OptionList<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ListCard>
    </View>
  );
}

/** Closes when an option is selected. */
export function OptionSheet<Value>({
  onClose,
  onSelect,
  ...listProps
}: SelectionProps<Value> & {onClose: () => void}): ReactNode {
  const selectOption = (value: Value): void => {
    onSelect(value);
    onClose();
  };
  return (
    <Sheet title={listProps.label} onClose={onClose}>
      <OptionList {...listProps} onSelect={selectOption} />
    </Sheet>
  );
}
