import { z } from 'zod';

import { collectionSchema } from '@domain/collections/collection';
import { editorDraftSchema } from '@domain/editor/editor-draft';
import { favoriteSchema } from '@domain/favorites/favorite';
import { idSchema, type PersonalRecipe } from '@domain/recipes/recipe';
import { settingsSchema } from '@domain/settings/settings';
import { shoppingItemSchema } from '@domain/shopping/shopping-item';

/** Every kind of user data except recipes. A commit replaces each of these fields whole. */
export const userRecordsSchema = z.object({
  collections: z.array(collectionSchema),
  favorites: z.array(favoriteSchema),
  settings: settingsSchema,
  /** Results of `resolveIngredientId`. */
  pantry: z.array(idSchema).default([]),
  shoppingList: z.array(shoppingItemSchema).default([]),
  editorDraft: editorDraftSchema.nullable(),
});

export type UserRecords = z.infer<typeof userRecordsSchema>;

export interface UserData extends UserRecords {
  recipesById: ReadonlyMap<string, PersonalRecipe>;
}

/** The content of one commit. Omitted fields and unlisted recipes stay unchanged. */
export interface UserDataChange extends Partial<UserRecords> {
  savedRecipes?: readonly PersonalRecipe[];
  deletedRecipeIds?: readonly string[];
}
