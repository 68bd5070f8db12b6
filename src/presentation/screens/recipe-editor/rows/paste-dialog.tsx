import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@presentation/components/base/button';
import { OutlinedInput } from '@presentation/components/form/outlined-input';
import { Dialog } from '@presentation/components/overlays/dialog';
import { SPACING } from '@presentation/theme/tokens';

import type { SectionName } from '../use-recipe-form';

const PASTE_EXAMPLES: Record<SectionName, string> = {
  ingredients: '50 ml gin\n¾ oz lemon juice\n2 dashes bitters',
  steps: '1. Shake with ice.\n2. Strain into a cold glass.',
};

interface PasteDialogProps {
  sectionName: SectionName;
  onPaste: (text: string) => void;
  onClose: () => void;
}

function PasteForm({ sectionName, onPaste, onClose }: PasteDialogProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <>
      <OutlinedInput
        autoFocus
        multiline
        label="Pasted list"
        placeholder={PASTE_EXAMPLES[sectionName]}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <Button
        label={`Add ${sectionName}`}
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

export function PasteDialog(props: PasteDialogProps): ReactNode {
  // The form keeps its state inside the portal, which delivers props one render late.
  return (
    <Dialog
      title={`Paste ${props.sectionName}`}
      message="One per line. You can check each row before you save."
      onClose={props.onClose}
    >
      <PasteForm {...props} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: { height: 140, marginBottom: SPACING.sm },
});
