import { useState, type ReactNode } from 'react';

import { Card } from '@presentation/components/base/card';
import { Icon, type IconName } from '@presentation/components/base/icon';
import { IconButton } from '@presentation/components/base/icon-button';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { TextInput, type TextInputProps } from './text-input';

interface SearchFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
}

export function SearchField({ icon = 'search-outline', ...props }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Card style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name={icon} color="textSecondary" />
      <TextInput
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear text"
          variant="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.pill,
  },
  focusedField: { borderColor: colors.primary },
  input: { flex: 1, paddingHorizontal: SPACING.sm },
}));
