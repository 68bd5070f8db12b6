import { useState, type ReactNode } from 'react';

import { Chip } from '@presentation/components/base/chip';
import { getSelectedLabel, type SelectionProps } from '@presentation/components/base/selection';

import { OptionSheet } from './option-sheet';

/** A chip that opens a sheet of sort orders. */
export function SortChip<Value>(props: Omit<SelectionProps<Value>, 'label'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = getSelectedLabel(props.options, props.value);
  return (
    <>
      <Chip
        label={selectedLabel}
        aria-label={`Sort by: ${selectedLabel}`}
        leadingIcon="swap-vertical"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet label="Sort by" {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** A chip that opens a sheet of filter values. The value null means that the filter is off. */
export function FilterChip<Value>(props: SelectionProps<Value | null>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = getSelectedLabel(props.options, props.value);
  const isActive = props.value !== null;
  return (
    <>
      <Chip
        label={isActive ? selectedLabel : props.label}
        aria-label={`${props.label}: ${selectedLabel}`}
        variant={isActive ? 'primary' : 'surface'}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
