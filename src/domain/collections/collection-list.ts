import type { PersonalRecipe } from '@domain/recipes/recipe';
import { sortByName } from '@domain/text/sort-by-name';

import type { Collection } from './collection';

export interface CollectionWithRecipes {
  collection: Collection;
  recipes: PersonalRecipe[];
}

/** Returns `collections` A-Z, each with its members in the order of `recipes`. */
export function groupRecipesByCollection(
  collections: readonly Collection[],
  recipes: readonly PersonalRecipe[],
): CollectionWithRecipes[] {
  const groups = new Map<string, CollectionWithRecipes>(
    sortByName(collections).map((collection) => [collection.id, { collection, recipes: [] }]),
  );
  recipes.forEach((recipe) => {
    recipe.collectionIds.forEach((collectionId) => groups.get(collectionId)?.recipes.push(recipe));
  });
  return [...groups.values()];
}
