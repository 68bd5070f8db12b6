import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { resolveLines } from '@domain/recipes/resolved-line';

import { checkAlcohol } from './check-alcohol';
import { checkDuplicateContent, checkDuplicateIdentifiers } from './check-duplicates';
import { checkGlass } from './check-glass';
import { checkIllustration } from './check-illustration';
import { checkIngredientLines } from './check-ingredient-lines';
import { checkTags } from './check-tags';
import { checkText } from './check-text';
import { createProblem, type Problem } from './problem';
import type { RecipeSource } from './read-recipe-sources';

export function checkRecipes(
  recipes: readonly RecipeSource[],
  catalog: IngredientCatalog,
): Problem[] {
  return [
    ...recipes.flatMap((recipe) => checkRecipe(recipe, catalog)),
    ...checkDuplicateIdentifiers(recipes),
    ...checkDuplicateContent(recipes, catalog),
  ];
}

function checkRecipe(recipe: RecipeSource, catalog: IngredientCatalog): Problem[] {
  const lines = resolveLines(recipe.ingredients, catalog);
  return [
    ...checkIngredientLines(recipe, catalog),
    ...checkText(recipe),
    ...checkTags(recipe, lines),
    ...checkAlcohol(recipe, lines),
    ...checkGlass(recipe, lines),
    ...checkIllustration(recipe, lines),
  ].map((problem) => createProblem(recipe, problem));
}
