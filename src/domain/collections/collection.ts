import { z } from 'zod';

import { idSchema, timestampSchema } from '@domain/recipes/recipe';

export const MAX_COLLECTION_NAME_LENGTH = 40;

export const collectionSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(MAX_COLLECTION_NAME_LENGTH),
  createdAt: timestampSchema,
  isSample: z.boolean().default(false),
});

export type Collection = z.infer<typeof collectionSchema>;
