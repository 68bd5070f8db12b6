import type { Ingredient } from '@domain/ingredients/ingredient';
import {
  resolveIngredientId,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';

import { checkDuplicateIdentifiers } from './check-duplicates';
import { createProblem, type FieldProblem, type Problem } from './problem';
import type { IngredientSource } from './read-ingredient-sources';

const ACYCLIC_FIELDS = ['parentId', 'madeFromIds'] as const;
const REFERENCE_FIELDS = [...ACYCLIC_FIELDS, 'substituteIds'] as const;

type ReferenceField = (typeof REFERENCE_FIELDS)[number];

export function checkCatalog(
  ingredients: readonly IngredientSource[],
  catalog: IngredientCatalog,
): Problem[] {
  const entryProblems = ingredients.flatMap((ingredient) =>
    [
      ...checkNameLookup(ingredient, catalog),
      ...checkReferences(ingredient, catalog),
      ...checkCycles(ingredient, catalog),
    ].map((problem) => createProblem(ingredient, problem)),
  );
  return [...checkDuplicateIdentifiers(ingredients), ...entryProblems];
}

/** The lookup ignores plurals and spaces, so two different spellings can still collide. */
function checkNameLookup(ingredient: Ingredient, catalog: IngredientCatalog): FieldProblem[] {
  return [ingredient.name, ...ingredient.aliases].flatMap((name) => {
    const resolvedId = resolveIngredientId(catalog, name);
    const field = name === ingredient.name ? 'name' : 'aliases';
    return resolvedId === ingredient.id
      ? []
      : [{ field, message: `"${name}" resolves to ${resolvedId}` }];
  });
}

function checkReferences(ingredient: Ingredient, catalog: IngredientCatalog): FieldProblem[] {
  return REFERENCE_FIELDS.flatMap((field) =>
    getReferencedIds(ingredient, field)
      .filter((id) => id === ingredient.id || !catalog.ingredientsById.has(id))
      .map((id) => ({ field, message: `"${id}" is not the id of another ingredient` })),
  );
}

function checkCycles(ingredient: Ingredient, catalog: IngredientCatalog): FieldProblem[] {
  return ACYCLIC_FIELDS.filter((field) =>
    collectReachableIds(ingredient, field, catalog).has(ingredient.id),
  ).map((field) => ({ field, message: 'references form a cycle' }));
}

function collectReachableIds(
  ingredient: Ingredient,
  field: ReferenceField,
  catalog: IngredientCatalog,
): Set<string> {
  const reachableIds = new Set(getReferencedIds(ingredient, field));
  // A Set iterator also visits the values that are added during iteration.
  for (const id of reachableIds) {
    for (const referencedId of getReferencedIds(catalog.ingredientsById.get(id), field)) {
      reachableIds.add(referencedId);
    }
  }
  return reachableIds;
}

function getReferencedIds(ingredient: Ingredient | undefined, field: ReferenceField): string[] {
  const value = ingredient?.[field] ?? [];
  return typeof value === 'string' ? [value] : value;
}
