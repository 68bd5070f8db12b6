import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { capitalize } from '@domain/text/capitalize';
import { Button } from '@presentation/components/base/button';
import { SectionHeader } from '@presentation/components/base/section-header';
import { OutlinedInput } from '@presentation/components/form/outlined-input';
import { Dialog } from '@presentation/components/overlays/dialog';
import { SPACING } from '@presentation/theme/tokens';

import { FormError } from '../fields/form-input';
import { FieldAnchor } from '../focus/field-anchor';

const PASTE_EXAMPLES = {
  ingredients: '50 ml gin\n¾ oz lemon juice\n2 dashes bitters',
  steps: '1. Shake with ice.\n2. Strain into a cold glass.',
};

interface PasteFormProps {
  name: keyof typeof PASTE_EXAMPLES;
  onPaste: (text: string) => void;
  onClose: () => void;
}

function PasteForm({ name, onPaste, onClose }: PasteFormProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <>
      <OutlinedInput
        autoFocus
        multiline
        label="Pasted list"
        placeholder={PASTE_EXAMPLES[name]}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <Button
        label={`Add ${name}`}
        disabled={text.trim() === ''}
        onPress={() => {
          onClose();
          onPaste(text);
        }}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}

interface RowSectionHeaderProps extends Omit<PasteFormProps, 'onClose'> {
  rowCount: number;
}

export function RowSectionHeader({ name, rowCount, onPaste }: RowSectionHeaderProps): ReactNode {
  const [isPasting, setIsPasting] = useState(false);
  const closeDialog = (): void => setIsPasting(false);
  return (
    <FieldAnchor name={name} style={styles.header}>
      <SectionHeader
        title={capitalize(name)}
        count={rowCount}
        action={{ label: 'Paste a list', onPress: () => setIsPasting(true) }}
      />
      <FormError name={name} />
      {isPasting && (
        <Dialog
          title={`Paste ${name}`}
          message="One per line. You can check each row before you save."
          onClose={closeDialog}
        >
          <PasteForm name={name} onPaste={onPaste} onClose={closeDialog} />
        </Dialog>
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.xs },
  input: { height: 140, marginBottom: SPACING.sm },
});
