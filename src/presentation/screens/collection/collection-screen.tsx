import type { ReactNode } from 'react';

import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { IconButton } from '@presentation/components/base/icon-button';
import { CollectionMenu } from '@presentation/components/collections/collection-menu';
import { StackHeader } from '@presentation/components/layout/headers';
import { Screen } from '@presentation/components/layout/screen';
import { PersonalRecipeList } from '@presentation/components/recipes/personal-recipe-list';
import { useAppState } from '@presentation/hooks/use-app';
import type { ScreenProps } from '@presentation/navigation/routes';

export function CollectionScreen({ route, navigation }: ScreenProps<'Collection'>): ReactNode {
  const { collectionId } = route.params;
  const collection = useAppState((state) =>
    state.collections.find(({ id }) => id === collectionId),
  );
  const hasPersonalRecipes = useAppState((state) => state.recipesById.size > 0);
  const openPicker = (): void => navigation.navigate('CollectionRecipePicker', { collectionId });

  return (
    <Screen>
      <StackHeader title={collection?.name ?? 'Collection'}>
        <IconButton icon="add" label="Add or remove recipes" onPress={openPicker} />
        {collection !== undefined && (
          <CollectionMenu
            collection={collection}
            buttonVariant="surface"
            onDelete={navigation.goBack}
          />
        )}
      </StackHeader>
      <PersonalRecipeList
        collectionId={collectionId}
        emptyState={
          <EmptyState
            artwork="noCollections"
            title="Nothing here yet"
            message="Fill this collection with your own recipes."
          >
            {hasPersonalRecipes && <Button label="Add recipes" onPress={openPicker} />}
            <Button
              label="Create recipe"
              variant={hasPersonalRecipes ? 'secondary' : 'primary'}
              onPress={() => navigation.navigate('RecipeEditor', { collectionId })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
