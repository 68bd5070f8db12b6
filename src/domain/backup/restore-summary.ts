import type { PersonalRecipe } from '@domain/recipes/recipe';
import { collectPhotoFileNames } from '@domain/user-data/photo-references';
import { getRecordId, type ListName } from '@domain/user-data/record-lists';
import type { UserData, UserDataChange } from '@domain/user-data/user-data';

interface ListSummary {
  addedCount: number;
  removedCount: number;
}

interface RecipeSummary extends ListSummary {
  /** Recipes that now have another version or other collections. */
  updatedCount: number;
}

export interface RestoreSummary extends Record<ListName, ListSummary> {
  recipes: RecipeSummary;
  /** The number of photo files that were copied from the backup. */
  restoredPhotoCount: number;
}

export function summarizeRestore(userData: UserData, change: UserDataChange): RestoreSummary {
  const { recipesById } = userData;
  const { savedRecipes = [], deletedRecipeIds = [] } = change;

  function summarizeList(name: ListName): ListSummary {
    const previousIds = new Set(userData[name].map(getRecordId));
    const ids = new Set((change[name] ?? userData[name]).map(getRecordId));
    return {
      addedCount: countDifference(ids, previousIds),
      removedCount: countDifference(previousIds, ids),
    };
  }

  return {
    recipes: {
      addedCount: savedRecipes.filter((recipe) => !recipesById.has(recipe.id)).length,
      updatedCount: savedRecipes.filter((recipe) => isUpdated(recipe, userData)).length,
      removedCount: deletedRecipeIds.length,
    },
    collections: summarizeList('collections'),
    favorites: summarizeList('favorites'),
    pantry: summarizeList('pantry'),
    shoppingList: summarizeList('shoppingList'),
    restoredPhotoCount: countDifference(
      collectPhotoFileNames(savedRecipes),
      collectPhotoFileNames(recipesById.values()),
    ),
  };
}

function isUpdated(recipe: PersonalRecipe, userData: UserData): boolean {
  const previousRecipe = userData.recipesById.get(recipe.id);
  return (
    previousRecipe !== undefined &&
    (Date.parse(recipe.updatedAt) !== Date.parse(previousRecipe.updatedAt) ||
      recipe.collectionIds.length !== previousRecipe.collectionIds.length ||
      recipe.collectionIds.some((id) => !previousRecipe.collectionIds.includes(id)))
  );
}

function countDifference(values: ReadonlySet<string>, excludedValues: ReadonlySet<string>): number {
  return [...values].filter((value) => !excludedValues.has(value)).length;
}
