import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Ingredient } from '@domain/ingredients/ingredient';
import { INGREDIENT_CATEGORY_LABELS } from '@domain/ingredients/ingredient-catalog';
import { capitalize } from '@domain/text/capitalize';
import { Button } from '@presentation/components/base/button';
import { Callout } from '@presentation/components/base/callout';
import { Text } from '@presentation/components/base/text';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useAppState } from '@presentation/hooks/use-app';

import { ContainsLine } from './contains-line';

interface IngredientSheetProps {
  ingredient: Ingredient;
  onClose: () => void;
}

export function IngredientSheet({ ingredient, onClose }: IngredientSheetProps): ReactNode {
  const navigation = useNavigation();
  const ingredientsById = useAppState((state) => state.recipeIndex.catalog.ingredientsById);
  const substituteNames = ingredient.substituteIds.flatMap(
    (id) => ingredientsById.get(id)?.name ?? [],
  );

  function searchDrinks(): void {
    onClose();
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Search', params: { ingredientName: ingredient.name } }),
    );
  }

  return (
    <Sheet title={capitalize(ingredient.name)} onClose={onClose}>
      <Text variant="captionStrong" color="primary">
        {INGREDIENT_CATEGORY_LABELS[ingredient.ingredientCategory]}
        {ingredient.abv > 0 && ` · About ${ingredient.abv}% alcohol`}
      </Text>
      <Text variant="bodyLarge">{ingredient.description}</Text>
      <ContainsLine allergens={ingredient.allergens} hasCaffeine={ingredient.hasCaffeine} />
      <Callout icon="flask-outline" title="How to make it" text={ingredient.preparation ?? ''} />
      <Callout
        icon="swap-horizontal"
        title="Substitutes"
        text={capitalize(substituteNames.join(', '))}
      />
      <Button label={`Find drinks with ${ingredient.name}`} icon="search" onPress={searchDrinks} />
    </Sheet>
  );
}
