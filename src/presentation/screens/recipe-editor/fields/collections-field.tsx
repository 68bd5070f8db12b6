import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { sortByName } from '@domain/text/sort-by-name';
import { setMembership } from '@domain/user-data/set-membership';
import { CheckboxChip, Chip } from '@presentation/components/base/chip';
import { ChipGroup } from '@presentation/components/base/chip-group';
import { CollectionNameDialog } from '@presentation/components/collections/collection-name-dialog';
import { Field } from '@presentation/components/form/field';
import { useAppState } from '@presentation/hooks/use-app';

import { useRecipeForm } from '../use-recipe-form';

export function CollectionsField(): ReactNode {
  const { control } = useRecipeForm();
  const { value: collectionIds, onChange } = useController({
    control,
    name: 'collectionIds',
  }).field;
  const collections = useAppState((state) => state.collections);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Field label="Collections">
      <ChipGroup>
        {sortByName(collections).map(({ id, name }) => {
          const isMember = collectionIds.includes(id);
          return (
            <CheckboxChip
              key={id}
              label={name}
              isChecked={isMember}
              onPress={() => onChange(setMembership(collectionIds, id, !isMember))}
            />
          );
        })}
        <Chip
          label="New collection"
          variant="secondary"
          leadingIcon="add"
          onPress={() => setIsCreating(true)}
        />
      </ChipGroup>
      {isCreating && (
        <CollectionNameDialog
          onCreated={(id) => onChange([...collectionIds, id])}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Field>
  );
}
