import type { AppContext } from '@application/app-context';
import { setMembership } from '@domain/user-data/set-membership';

/** A membership change is not an edit, so `updatedAt` and `isSample` stay unchanged. */
function applyMembership<Fields extends { collectionIds: string[] }>(
  fields: Fields,
  collectionId: string,
  isMember: boolean,
): Fields {
  return { ...fields, collectionIds: setMembership(fields.collectionIds, collectionId, isMember) };
}

/** Resolves to the id of the new collection. */
export async function createCollection(app: AppContext, name: string): Promise<string> {
  const collection = {
    id: app.services.generateId(),
    name: name.trim(),
    createdAt: new Date().toISOString(),
    isSample: false,
  };
  await app.commitChange(({ collections }) => ({ collections: [...collections, collection] }));
  return collection.id;
}

/** A renamed sample collection becomes the user's own. */
export function renameCollection(
  app: AppContext,
  collectionId: string,
  name: string,
): Promise<void> {
  const trimmedName = name.trim();
  return app.commitChange(({ collections }) => ({
    collections: collections.map((collection) =>
      collection.id === collectionId && collection.name !== trimmedName
        ? { ...collection, name: trimmedName, isSample: false }
        : collection,
    ),
  }));
}

/** Keeps the collection's recipes. */
export function deleteCollection(app: AppContext, collectionId: string): Promise<void> {
  return app.commitChange(({ collections, recipesById }) => ({
    collections: collections.filter((collection) => collection.id !== collectionId),
    savedRecipes: [...recipesById.values()]
      .filter((recipe) => recipe.collectionIds.includes(collectionId))
      .map((recipe) => applyMembership(recipe, collectionId, false)),
  }));
}

interface Membership {
  recipeId: string;
  collectionId: string;
  isMember: boolean;
}

export function setCollectionMembership(
  app: AppContext,
  { recipeId, collectionId, isMember }: Membership,
): Promise<void> {
  return app.commitChange(({ recipesById, editorDraft }) => {
    const recipe = recipesById.get(recipeId);
    return {
      savedRecipes: recipe ? [applyMembership(recipe, collectionId, isMember)] : [],
      // Saving a postponed draft of the recipe would otherwise undo this change.
      editorDraft:
        editorDraft?.baseRecipe?.id === recipeId
          ? { ...editorDraft, values: applyMembership(editorDraft.values, collectionId, isMember) }
          : editorDraft,
    };
  });
}
