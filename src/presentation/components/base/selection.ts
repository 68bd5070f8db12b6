export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value> {
  /** Names the choice: "Units", "Sort by". */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Returns an empty string when no option has `value`. */
export function getSelectedLabel<Value>(options: readonly Option<Value>[], value: Value): string {
  return options.find((option) => option.value === value)?.label ?? '';
}
