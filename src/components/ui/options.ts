export type Option<Value> = {value: Value; label: string};

/** The props of a control that selects one of `options`. */
export type SelectionProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
};
