import {
  estimateStrengthPercent,
  isAlcoholicLine,
  measureAlcoholMilliliters,
} from '@domain/recipes/drink-strength';
import type { ResolvedLine } from '@domain/recipes/resolved-line';

import type { FieldProblem } from './problem';
import type { RecipeSource } from './read-recipe-sources';

const MAX_STRENGTH_PERCENT = 45;

/** A Zombie, the strongest IBA cocktail, has about 60 ml of pure alcohol. */
const MAX_ALCOHOL_MILLILITERS_PER_SERVING = 70;

export function checkAlcohol(recipe: RecipeSource, lines: readonly ResolvedLine[]): FieldProblem[] {
  const alcoholicLine = lines.find(isAlcoholicLine);
  // An unresolved line could be the spirit or the mixer, so it makes the strength unknown.
  const isFullyResolved = lines.length === recipe.ingredients.length;
  const strengthPercent = estimateStrengthPercent(lines, recipe.steps) ?? 0;
  const alcoholPerServing = Math.round((measureAlcoholMilliliters(lines) ?? 0) / recipe.servings);

  const messages: string[] = [];
  if (recipe.category === 'mocktail' && alcoholicLine !== undefined) {
    messages.push(`"${alcoholicLine.name}" contains alcohol, which a mocktail must not`);
  }
  if (isFullyResolved && recipe.category === 'cocktail' && alcoholicLine === undefined) {
    messages.push('a cocktail must contain alcohol');
  }
  if (isFullyResolved && strengthPercent > MAX_STRENGTH_PERCENT) {
    messages.push(`estimated strength ${strengthPercent}% exceeds ${MAX_STRENGTH_PERCENT}%`);
  }
  if (alcoholPerServing > MAX_ALCOHOL_MILLILITERS_PER_SERVING) {
    messages.push(
      `${alcoholPerServing} ml of pure alcohol per serving exceeds ${MAX_ALCOHOL_MILLILITERS_PER_SERVING} ml`,
    );
  }
  return messages.map((message) => ({ field: 'ingredients', message }));
}
