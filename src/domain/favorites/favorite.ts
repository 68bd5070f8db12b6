import { z } from 'zod';

import { idSchema, timestampSchema } from '@domain/recipes/recipe';

export const favoriteSchema = z.object({
  recipeId: idSchema,
  kind: z.enum(['builtin', 'personal']),
  addedAt: timestampSchema,
});

export type Favorite = z.infer<typeof favoriteSchema>;
