import { z } from 'zod';

import { InvalidAmountError, parseAmount } from '@domain/parsing/parse-amount';
import { ingredientLineSchema, personalRecipeSchema } from '@domain/recipes/recipe';

import { recipeFormValuesSchema } from './editor-draft';
import { appendTags, isBlankIngredientRow, isBlankStepRow } from './form-values';

const formShape = recipeFormValuesSchema.shape;
const recipeShape = personalRecipeSchema.shape;

const amountTextSchema = z
  .string()
  .transform((text, context) => {
    try {
      return parseAmount(text);
    } catch (error) {
      if (!(error instanceof InvalidAmountError)) {
        throw error;
      }
      context.addIssue(
        error.candidates === undefined
          ? 'Enter an amount such as 30, 1.5 or 1½.'
          : `Did you mean ${error.candidates.join(' or ')}? Type that number.`,
      );
      return z.NEVER;
    }
  })
  .pipe(ingredientLineSchema.shape.amount);

// A blank row becomes null and is dropped after validation, so that error paths keep row indexes.
const ingredientRowSchema = formShape.ingredients.element
  .transform((row) => (isBlankIngredientRow(row) ? null : row))
  .pipe(
    ingredientLineSchema.extend({ amount: amountTextSchema, isOptional: z.boolean() }).nullable(),
  );

/** Converts the editor's raw values, and validates each with its rule from the recipe schema. */
export const recipeFormSchema = recipeFormValuesSchema
  .extend({
    name: recipeShape.name,
    category: formShape.category.pipe(recipeShape.category),
    servings: recipeShape.servings,
    prepMinutes: formShape.prepMinutes.transform(Number).pipe(recipeShape.prepMinutes),
    ingredients: z
      .array(ingredientRowSchema)
      .transform((lines): z.input<typeof ingredientLineSchema>[] =>
        lines.filter((line) => line !== null),
      )
      .pipe(recipeShape.ingredients),
    steps: formShape.steps
      .transform((rows) => rows.filter((row) => !isBlankStepRow(row)).map((row) => row.text))
      .pipe(recipeShape.steps),
    notes: recipeShape.notes,
    photos: recipeShape.photos,
  })
  .transform(({ tagText, ...fields }) => ({ ...fields, tags: appendTags(fields.tags, tagText) }));

/** The fields of a personal recipe that the editor sets. */
export type RecipeFields = z.output<typeof recipeFormSchema>;
