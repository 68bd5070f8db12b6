import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { setCollectionMembership } from '@application/collections/collection-workflows';
import { searchPersonalRecipes } from '@domain/recipes/personal-recipes';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import { Button } from '@presentation/components/base/button';
import { Card } from '@presentation/components/base/card';
import { CheckboxRow } from '@presentation/components/base/checkbox-row';
import { EmptyState } from '@presentation/components/base/empty-state';
import { SearchField } from '@presentation/components/form/search-field';
import { StackHeader } from '@presentation/components/layout/headers';
import { PageList } from '@presentation/components/layout/page-list';
import { PageSection } from '@presentation/components/layout/page-section';
import { Screen } from '@presentation/components/layout/screen';
import { showSaveError } from '@presentation/components/overlays/toast';
import { RecipeFootnote } from '@presentation/components/recipes/recipe-footnote';
import { RecipeSummary } from '@presentation/components/recipes/recipe-summary';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import type { ScreenProps } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

interface PickerRowProps {
  recipe: PersonalRecipe;
  collectionId: string;
}

function PickerRow({ recipe, collectionId }: PickerRowProps): ReactNode {
  const app = useApp();
  const isMember = recipe.collectionIds.includes(collectionId);
  return (
    <Card style={styles.row}>
      <CheckboxRow
        label={recipe.name}
        isChecked={isMember}
        onPress={() =>
          setCollectionMembership(app, {
            recipeId: recipe.id,
            collectionId,
            isMember: !isMember,
          }).catch(showSaveError)
        }
      >
        <RecipeSummary
          recipe={recipe}
          footnote={<RecipeFootnote recipe={recipe} hasOwner={false} />}
        />
      </CheckboxRow>
    </Card>
  );
}

export function CollectionRecipePickerScreen({
  route,
  navigation,
}: ScreenProps<'CollectionRecipePicker'>): ReactNode {
  const { collectionId } = route.params;
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const [nameFilter, setNameFilter] = useState('');
  const name = nameFilter.trim();

  return (
    <Screen hasTextInput>
      <StackHeader title="Choose recipes">
        <Button label="Done" size="compact" onPress={() => navigation.goBack()} />
      </StackHeader>
      <PageSection>
        <SearchField
          placeholder="Search my recipes"
          value={nameFilter}
          onChangeText={setNameFilter}
        />
      </PageSection>
      <PageList
        data={searchPersonalRecipes(recipeIndex, nameFilter)}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item }) => <PickerRow recipe={item} collectionId={collectionId} />}
        ListEmptyComponent={
          <EmptyState
            artwork="noResults"
            title={name === '' ? 'No recipes yet' : 'No recipes match'}
            message="Collections hold your own recipes and your copies of built-in drinks."
          >
            <Button
              label="Create recipe"
              onPress={() => navigation.replace('RecipeEditor', { collectionId, name })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
});
