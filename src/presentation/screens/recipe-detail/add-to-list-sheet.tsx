import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { addToShoppingList } from '@application/shopping/shopping-workflows';
import { isWaterOrIce } from '@domain/ingredients/ingredient-catalog';
import type { Recipe } from '@domain/recipes/recipe';
import { createRecipeShoppingItems, listItemsToBuy } from '@domain/shopping/create-shopping-items';
import { formatCount } from '@domain/text/format-count';
import { setMembership } from '@domain/user-data/set-membership';
import { Button } from '@presentation/components/base/button';
import { CardList } from '@presentation/components/base/card';
import { Text } from '@presentation/components/base/text';
import { FieldMessage } from '@presentation/components/form/field';
import { Sheet } from '@presentation/components/overlays/sheet';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';
import { ShoppingItemCheckbox } from '@presentation/components/shopping/shopping-item-checkbox';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';

interface AddToListSheetProps {
  recipe: Recipe;
  servings: number;
  onClose: () => void;
}

export function AddToListSheet({ recipe, servings, onClose }: AddToListSheetProps): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const catalog = useAppState((state) => state.recipeIndex.catalog);
  const pantry = useAppState((state) => state.pantry);
  const isAlreadyListed = useAppState((state) =>
    state.shoppingList.some((item) => !item.isBought && item.recipeNames.includes(recipe.name)),
  );
  const items = createRecipeShoppingItems(catalog, recipe, servings);
  const missingIds = listItemsToBuy(catalog, items, pantry).map((item) => item.ingredientId);
  const [selectedIds, setSelectedIds] = useState(missingIds);
  const selectedItems = items.filter((item) => selectedIds.includes(item.ingredientId));
  const countText = formatCount(selectedItems.length, 'item');

  function isInPantry(ingredientId: string): boolean {
    return !missingIds.includes(ingredientId) && !isWaterOrIce(catalog, ingredientId);
  }

  function showConfirmation(): void {
    onClose();
    showToast({
      title: `Added ${countText}`,
      action: { label: 'View list', onPress: () => navigation.navigate('ShoppingList') },
    });
  }

  const [addSelectedItems] = useExclusiveAction(() =>
    addToShoppingList(app, selectedItems).then(showConfirmation, showSaveError),
  );

  return (
    <Sheet title="Add to shopping list" onClose={onClose}>
      <Text color="textSecondary">
        For {formatCount(servings, 'serving')}. Tick what you need to buy.
      </Text>
      {isAlreadyListed && (
        <FieldMessage
          severity="warning"
          message="This drink is already on your list. Adding it again adds more."
        />
      )}
      <CardList>
        {items.map((item) => (
          <ShoppingItemCheckbox
            key={item.ingredientId}
            item={item}
            caption={isInPantry(item.ingredientId) ? 'In your pantry' : ''}
            isChecked={selectedIds.includes(item.ingredientId)}
            onChange={(isChecked) =>
              setSelectedIds(setMembership(selectedIds, item.ingredientId, isChecked))
            }
          />
        ))}
      </CardList>
      <Button
        label={`Add ${countText}`}
        icon="cart-outline"
        disabled={selectedItems.length === 0}
        onPress={addSelectedItems}
      />
    </Sheet>
  );
}
