import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@presentation/components/base/card';
import { Icon } from '@presentation/components/base/icon';
import type { SelectionProps } from '@presentation/components/base/selection';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { Sheet } from './sheet';

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  onClose: () => void;
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={label} onClose={onClose}>
      <CardList>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
              style={styles.option}
            >
              <Text
                variant={isSelected ? 'rowTitle' : 'bodyLarge'}
                color={isSelected ? 'primary' : 'text'}
                style={styles.label}
              >
                {option.label}
              </Text>
              {isSelected && <Icon name="checkmark" color="primary" />}
            </Touchable>
          );
        })}
      </CardList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
});
