import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { capitalize } from '@domain/text/capitalize';
import { SectionHeader } from '@presentation/components/base/section-header';
import { SPACING } from '@presentation/theme/tokens';

import { FormError } from '../fields/form-input';
import { FieldAnchor } from '../focus/field-anchor';
import type { SectionName } from '../use-recipe-form';
import { PasteDialog } from './paste-dialog';

interface RowSectionHeaderProps {
  name: SectionName;
  rowCount: number;
  onPaste: (text: string) => void;
}

export function RowSectionHeader({ name, rowCount, onPaste }: RowSectionHeaderProps): ReactNode {
  const [isPasting, setIsPasting] = useState(false);
  return (
    <FieldAnchor name={name} style={styles.header}>
      <SectionHeader
        title={capitalize(name)}
        count={rowCount}
        action={{ label: 'Paste a list', onPress: () => setIsPasting(true) }}
      />
      <FormError name={name} />
      {isPasting && (
        <PasteDialog sectionName={name} onPaste={onPaste} onClose={() => setIsPasting(false)} />
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.xs },
});
