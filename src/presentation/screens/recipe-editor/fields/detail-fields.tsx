import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@presentation/components/base/section-header';
import { usePageLayout } from '@presentation/theme/use-page-layout';

import { useRecipeForm } from '../use-recipe-form';
import { AlcoholicSwitch } from './alcoholic-switch';
import { CollectionsField } from './collections-field';
import { fieldLayout } from './field-layout';
import { FormTextField } from './form-input';
import { TagsField } from './tags-field';

export function DetailFields(): ReactNode {
  const { setFocus } = useRecipeForm();
  const { hasLargeText } = usePageLayout();
  return (
    <>
      <SectionHeader title="Details" />
      <View style={fieldLayout.stack}>
        <AlcoholicSwitch />
        <View style={hasLargeText ? fieldLayout.stack : fieldLayout.row}>
          <FormTextField
            name="glass"
            label="Glass"
            placeholder="Any"
            containerStyle={!hasLargeText && styles.half}
            onNext={() => setFocus('prepMinutes')}
          />
          <FormTextField
            name="prepMinutes"
            label="Prep minutes"
            placeholder="0"
            inputMode="numeric"
            containerStyle={!hasLargeText && styles.half}
            onNext={() => setFocus('tagText')}
          />
        </View>
        <TagsField />
        <FormTextField
          multiline
          name="servingTip"
          label="Serving suggestion"
          placeholder="How, when or with what to serve it"
        />
        <FormTextField
          multiline
          name="notes"
          label="Notes"
          placeholder="Who it’s from, what to try next time"
        />
        <FormTextField
          multiline
          name="info"
          label="Good to know"
          placeholder="How it tastes, where it comes from"
        />
        <CollectionsField />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
