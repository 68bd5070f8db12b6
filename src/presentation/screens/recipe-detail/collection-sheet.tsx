import { useState, type ReactNode } from 'react';

import { setCollectionMembership } from '@application/collections/collection-workflows';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import { sortByName } from '@domain/text/sort-by-name';
import { Button } from '@presentation/components/base/button';
import { CardList } from '@presentation/components/base/card';
import { CheckboxRow } from '@presentation/components/base/checkbox-row';
import { Text } from '@presentation/components/base/text';
import { CollectionNameDialog } from '@presentation/components/collections/collection-name-dialog';
import { Sheet } from '@presentation/components/overlays/sheet';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';

interface CollectionSheetProps {
  recipe: PersonalRecipe;
  onClose: () => void;
}

export function CollectionSheet({ recipe, onClose }: CollectionSheetProps): ReactNode {
  const app = useApp();
  const collections = useAppState((state) => state.collections);
  const [isCreating, setIsCreating] = useState(false);

  function saveMembership(collectionId: string, isMember: boolean): void {
    setCollectionMembership(app, { recipeId: recipe.id, collectionId, isMember }).catch(
      showSaveError,
    );
  }

  return (
    <>
      <Sheet title="Add to collection" onClose={onClose}>
        {collections.length === 0 ? (
          <Text color="textSecondary">
            Collections group your recipes by season, occasion or person.
          </Text>
        ) : (
          <CardList>
            {sortByName(collections).map(({ id, name }) => {
              const isMember = recipe.collectionIds.includes(id);
              return (
                <CheckboxRow
                  key={id}
                  label={name}
                  isChecked={isMember}
                  onPress={() => saveMembership(id, !isMember)}
                >
                  <Text>{name}</Text>
                </CheckboxRow>
              );
            })}
          </CardList>
        )}
        <Button
          label="New collection"
          icon="add"
          variant="secondary"
          onPress={() => setIsCreating(true)}
        />
      </Sheet>
      {isCreating && (
        <CollectionNameDialog
          onCreated={(collectionId) => saveMembership(collectionId, true)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
