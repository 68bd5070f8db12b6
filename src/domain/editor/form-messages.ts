import type { z } from 'zod';

import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { formatInteger } from '@domain/text/format-count';

const { maxNameLength, maxPrepMinutes, maxAmount, maxNotesLength } = RECIPE_LIMITS;

/** Keyed by the path of the field without row indexes. */
const FIELD_MESSAGES: Record<string, string> = {
  name: 'Give your recipe a name.',
  category: 'Choose a category.',
  prepMinutes: `Enter whole minutes, up to ${maxPrepMinutes}.`,
  ingredients: 'Add at least one ingredient.',
  'ingredients.name': 'Name this ingredient, or remove the row.',
  'ingredients.amount': `Enter an amount up to ${formatInteger(maxAmount)}.`,
  steps: 'Add at least one step.',
  notes: `Use ${formatInteger(maxNotesLength)} characters or fewer.`,
};

/** The error map that gives each issue of `recipeFormSchema` the text shown by its field. */
export function getFormIssueMessage(issue: z.core.$ZodRawIssue): string | undefined {
  const fieldPath = (issue.path ?? []).filter((key) => typeof key === 'string').join('.');
  if (fieldPath === 'name' && issue.code === 'too_big') {
    return `Use ${maxNameLength} characters or fewer.`;
  }
  return FIELD_MESSAGES[fieldPath];
}
