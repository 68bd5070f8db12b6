import { closest } from 'fastest-levenshtein';

import { findIngredient, type IngredientCatalog } from '@domain/ingredients/ingredient-catalog';

import type { FieldProblem } from './problem';
import type { RecipeSource } from './read-recipe-sources';

export function checkIngredientLines(
  recipe: RecipeSource,
  catalog: IngredientCatalog,
): FieldProblem[] {
  const problems: FieldProblem[] = [];
  for (const [index, { name, amount, unit }] of recipe.ingredients.entries()) {
    const field = `ingredients[${index}]`;
    if (findIngredient(catalog, name) === undefined) {
      problems.push({ field: `${field}.name`, message: describeUnknownName(name, catalog) });
    }
    if (unit === 'to_taste' && amount !== null) {
      problems.push({ field: `${field}.amount`, message: 'must be omitted when unit is to_taste' });
    }
    if (unit !== 'to_taste' && amount === null) {
      problems.push({ field: `${field}.amount`, message: `is required when unit is ${unit}` });
    }
  }
  return problems;
}

function describeUnknownName(name: string, catalog: IngredientCatalog): string {
  const knownNames = catalog.ingredients.flatMap((ingredient) => [
    ingredient.name,
    ...ingredient.aliases,
  ]);
  const suggestion = knownNames.length > 0 ? ` (closest: "${closest(name, knownNames)}")` : '';
  return `"${name}" is not in the ingredient catalog${suggestion}`;
}
