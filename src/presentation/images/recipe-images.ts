import cocktail from '@assets/categories/cocktail.webp';
import coffee from '@assets/categories/coffee.webp';
import healthy from '@assets/categories/healthy.webp';
import lemonade from '@assets/categories/lemonade.webp';
import milkshake from '@assets/categories/milkshake.webp';
import mocktail from '@assets/categories/mocktail.webp';
import party from '@assets/categories/party.webp';
import smoothie from '@assets/categories/smoothie.webp';
import tea from '@assets/categories/tea.webp';
import { DRINK_IMAGES } from '@assets/drinks';
import type { CategoryId } from '@domain/recipes/category';
import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';

export const CATEGORY_IMAGES: Record<CategoryId, number> = {
  cocktail,
  mocktail,
  smoothie,
  coffee,
  tea,
  milkshake,
  lemonade,
  healthy,
  party,
};

/** Returns the illustration of `recipe` or of its origin, or else the category placeholder. */
export function getIllustration(recipe: Recipe): number {
  const imageId = isPersonalRecipe(recipe) ? recipe.originId : recipe.imageAsset;
  const loadImage = imageId === null ? undefined : DRINK_IMAGES[imageId];
  return loadImage?.() ?? CATEGORY_IMAGES[recipe.category];
}
