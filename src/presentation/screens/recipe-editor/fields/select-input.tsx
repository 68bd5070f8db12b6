import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@presentation/components/base/icon';
import { getSelectedLabel, type SelectionProps } from '@presentation/components/base/selection';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { useFieldStyles } from '@presentation/components/form/use-field-styles';
import { OptionSheet } from '@presentation/components/overlays/option-sheet';
import { SPACING } from '@presentation/theme/tokens';

interface SelectInputProps<Value> extends SelectionProps<Value> {
  isInvalid?: boolean;
}

export function SelectInput<Value>({
  isInvalid = false,
  ...selection
}: SelectInputProps<Value>): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = getSelectedLabel(selection.options, selection.value);
  const text = selectedLabel || 'Choose';
  return (
    <>
      <Touchable
        aria-label={`${selection.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.outline, isInvalid && fieldStyles.invalid, styles.select]}
      >
        <Text color={selectedLabel === '' ? 'textSecondary' : 'text'}>{text}</Text>
        <Icon name="chevron-down" size="sm" />
      </Touchable>
      {isOpen && <OptionSheet {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
