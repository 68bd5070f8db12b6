import type { EditorDraft } from '@domain/editor/editor-draft';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import { isNewerVersion } from '@domain/user-data/recipe-version';
import { removeDuplicateRecords } from '@domain/user-data/record-lists';
import type { UserData, UserDataChange } from '@domain/user-data/user-data';

import type { BackupData } from './backup-format';

export type RestoreMode = 'replace' | 'merge';

/** Whether a restore stores the backup's version of `recipe`, and therefore needs its photos. */
export function isRecipeRestored(
  userData: UserData,
  recipe: PersonalRecipe,
  mode: RestoreMode,
): boolean {
  return mode === 'replace' || isNewerVersion(recipe, userData.recipesById.get(recipe.id));
}

export function deriveRestoreChange(
  userData: UserData,
  backupData: BackupData,
  mode: RestoreMode,
): UserDataChange {
  const change =
    mode === 'replace'
      ? deriveReplacement(userData, backupData)
      : deriveMerge(userData, backupData);
  return { ...change, editorDraft: deriveEditorDraft(userData, change) };
}

/**
 * Returns the draft with the collections that its base recipe gains in a restore. Saving the draft
 * would otherwise remove the recipe from them again.
 */
function deriveEditorDraft(
  { editorDraft, recipesById }: UserData,
  { savedRecipes = [] }: UserDataChange,
): EditorDraft | null {
  const restoredRecipe = savedRecipes.find(({ id }) => id === editorDraft?.baseRecipe?.id);
  if (editorDraft === null || restoredRecipe === undefined) {
    return editorDraft;
  }
  const previousIds = recipesById.get(restoredRecipe.id)?.collectionIds ?? [];
  const addedIds = restoredRecipe.collectionIds.filter((id) => !previousIds.includes(id));
  const collectionIds = [...new Set([...editorDraft.values.collectionIds, ...addedIds])];
  return { ...editorDraft, values: { ...editorDraft.values, collectionIds } };
}

function deriveReplacement(
  userData: UserData,
  { recipes, ...records }: BackupData,
): UserDataChange {
  const restoredIds = new Set(recipes.map((recipe) => recipe.id));
  const deletedRecipeIds = [...userData.recipesById.keys()].filter((id) => !restoredIds.has(id));
  return { ...records, savedRecipes: recipes, deletedRecipeIds };
}

function deriveMerge(userData: UserData, backupData: BackupData): UserDataChange {
  const recipesById = new Map(userData.recipesById);
  for (const recipe of backupData.recipes) {
    const deviceRecipe = recipesById.get(recipe.id);
    recipesById.set(recipe.id, deviceRecipe ? mergeRecipe(deviceRecipe, recipe) : recipe);
  }
  const recipes = [...recipesById.values()];
  const sampleLoaded = recipes.some((recipe) => recipe.isSample);
  const { settings } = userData;

  return {
    savedRecipes: recipes.filter((recipe) => recipe !== userData.recipesById.get(recipe.id)),
    collections: removeDuplicateRecords([...userData.collections, ...backupData.collections]),
    favorites: removeDuplicateRecords([...userData.favorites, ...backupData.favorites]),
    pantry: removeDuplicateRecords([...userData.pantry, ...backupData.pantry]),
    shoppingList: removeDuplicateRecords([...userData.shoppingList, ...backupData.shoppingList]),
    settings: sampleLoaded === settings.sampleLoaded ? settings : { ...settings, sampleLoaded },
  };
}

/** Returns `deviceRecipe` itself when `backupRecipe` contributes nothing. */
function mergeRecipe(deviceRecipe: PersonalRecipe, backupRecipe: PersonalRecipe): PersonalRecipe {
  const isBackupNewer = isNewerVersion(backupRecipe, deviceRecipe);
  const addedIds = backupRecipe.collectionIds.filter(
    (id) => !deviceRecipe.collectionIds.includes(id),
  );
  if (!isBackupNewer && addedIds.length === 0) {
    return deviceRecipe;
  }
  const collectionIds = [...deviceRecipe.collectionIds, ...addedIds];
  return { ...(isBackupNewer ? backupRecipe : deviceRecipe), collectionIds };
}
