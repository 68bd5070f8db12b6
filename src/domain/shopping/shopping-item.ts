import { z } from 'zod';

import { unitSchema } from '@domain/measurements/unit';
import { idSchema } from '@domain/recipes/recipe';

export const shoppingItemSchema = z.object({
  /** The result of `resolveIngredientId`. Unique within the list. */
  ingredientId: idSchema,
  name: z.string().trim().min(1),
  /** One entry per group of convertible units. Empty when the item has no amount. */
  quantities: z.array(z.object({ amount: z.number().positive(), unit: unitSchema })),
  recipeNames: z.array(z.string()),
  /** What `quantities` cannot express, such as "2 bottles gin" or "6 sprigs". */
  notes: z.array(z.string()).default([]),
  isBought: z.boolean(),
});

export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
