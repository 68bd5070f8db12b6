import cheers from '@assets/artwork/cheers.webp';
import emptyPantry from '@assets/artwork/empty-pantry.webp';
import emptyShoppingList from '@assets/artwork/empty-shopping-list.webp';
import error from '@assets/artwork/error.webp';
import noCollections from '@assets/artwork/no-collections.webp';
import noFavorites from '@assets/artwork/no-favorites.webp';
import noRecipes from '@assets/artwork/no-recipes.webp';
import noResults from '@assets/artwork/no-results.webp';
import type { CategoryId } from '@domain/recipes/category';

/** Each image with the category whose gradient it was drawn for. */
export const ARTWORK = {
  cheers: { image: cheers, category: 'party' },
  emptyPantry: { image: emptyPantry, category: 'healthy' },
  emptyShoppingList: { image: emptyShoppingList, category: 'tea' },
  error: { image: error, category: 'milkshake' },
  noCollections: { image: noCollections, category: 'smoothie' },
  noFavorites: { image: noFavorites, category: 'party' },
  noRecipes: { image: noRecipes, category: 'lemonade' },
  noResults: { image: noResults, category: 'cocktail' },
} satisfies Record<string, { image: number; category: CategoryId }>;

export type ArtworkName = keyof typeof ARTWORK;
