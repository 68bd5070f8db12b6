import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@presentation/theme/tokens';

import { TextInput, type TextInputProps } from './text-input';
import { useFieldStyles } from './use-field-styles';

export interface OutlinedInputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  isInvalid?: boolean;
}

export function OutlinedInput({
  label,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...props
}: OutlinedInputProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        fieldStyles.outline,
        props.multiline && styles.multiline,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: SIZES.field * 1.5,
    // A taller input would not fit above the keyboard of a small phone.
    maxHeight: SIZES.field * 3.5,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
