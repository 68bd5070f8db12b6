import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { appendTags } from '@domain/editor/form-values';
import { setMembership } from '@domain/user-data/set-membership';
import { Chip } from '@presentation/components/base/chip';
import { ChipGroup } from '@presentation/components/base/chip-group';

import { useRecipeForm } from '../use-recipe-form';
import { FormTextField } from './form-input';

export function TagsField(): ReactNode {
  const { control, getValues, setValue, setFocus } = useRecipeForm();
  const { value: tags, onChange } = useController({ control, name: 'tags' }).field;

  function submitTagText(): void {
    const tagText = getValues('tagText');
    if (tagText.trim() === '') {
      setFocus('servingTip');
    } else {
      onChange(appendTags(tags, tagText));
      setValue('tagText', '');
    }
  }

  return (
    <FormTextField name="tagText" label="Tags" placeholder="Add a tag" onNext={submitTagText}>
      {tags.length > 0 && (
        <ChipGroup>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Remove tag ${tag}`}
              variant="primary"
              trailingIcon="close"
              onPress={() => onChange(setMembership(tags, tag, false))}
            />
          ))}
        </ChipGroup>
      )}
    </FormTextField>
  );
}
