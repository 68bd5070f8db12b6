import type { UnitSystem } from '@domain/measurements/unit';
import { formatEditableAmount } from '@domain/parsing/parse-amount';
import type { IngredientLine, PersonalRecipe } from '@domain/recipes/recipe';
import { TAGS } from '@domain/recipes/tag';
import { capitalize } from '@domain/text/capitalize';
import { normalizeText } from '@domain/text/normalize-text';

import type { RecipeFormValues } from './editor-draft';

export type IngredientRow = RecipeFormValues['ingredients'][number];
type StepRow = RecipeFormValues['steps'][number];

export function createBlankIngredientRow(unitSystem: UnitSystem): IngredientRow {
  return {
    name: '',
    amount: '',
    unit: unitSystem === 'us' ? 'oz' : 'ml',
    note: '',
    isOptional: false,
  };
}

export function isBlankIngredientRow({ name, amount, note }: IngredientRow): boolean {
  return (name + amount + note).trim() === '';
}

export function isBlankStepRow({ text }: StepRow): boolean {
  return text.trim() === '';
}

export function convertLineToRow(line: IngredientLine): IngredientRow {
  return { ...line, amount: formatEditableAmount(line.amount) };
}

export interface RecipePrefill {
  name?: string;
  ingredientNames?: string[];
  collectionId?: string;
}

export function createFormValues(
  unitSystem: UnitSystem,
  { name = '', ingredientNames = [''], collectionId }: RecipePrefill = {},
): RecipeFormValues {
  const blankRow = createBlankIngredientRow(unitSystem);
  return {
    name,
    category: null,
    tags: [],
    tagText: '',
    alcoholic: false,
    glass: '',
    servings: 1,
    prepMinutes: '',
    ingredients: ingredientNames.map((text) => ({ ...blankRow, name: capitalize(text) })),
    steps: [{ text: '' }],
    servingTip: '',
    info: '',
    notes: '',
    photos: [],
    collectionIds: collectionId === undefined ? [] : [collectionId],
  };
}

export function convertRecipeToFormValues(recipe: PersonalRecipe): RecipeFormValues {
  return {
    name: recipe.name,
    category: recipe.category,
    tags: recipe.tags,
    tagText: '',
    alcoholic: recipe.alcoholic,
    glass: recipe.glass,
    servings: recipe.servings,
    prepMinutes: recipe.prepMinutes === 0 ? '' : String(recipe.prepMinutes),
    ingredients: recipe.ingredients.map(convertLineToRow),
    steps: recipe.steps.map((text) => ({ text })),
    servingTip: recipe.servingTip,
    info: recipe.info,
    notes: recipe.notes,
    photos: recipe.photos,
    collectionIds: recipe.collectionIds,
  };
}

/**
 * Returns `tags` followed by the new comma-separated tags in `tagText`. A library tag gets the
 * library's spelling, so that a category's tag filter finds the recipe.
 */
export function appendTags(tags: readonly string[], tagText: string): string[] {
  const allTags = [...tags];
  for (const typedTag of tagText.split(',')) {
    const normalizedTag = normalizeText(typedTag);
    const isSameTag = (tag: string): boolean => normalizeText(tag) === normalizedTag;
    if (normalizedTag !== '' && !allTags.some(isSameTag)) {
      allTags.push(TAGS.find(isSameTag) ?? typedTag.trim());
    }
  }
  return allTags;
}
