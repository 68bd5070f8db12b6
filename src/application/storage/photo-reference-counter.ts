import { listPhotoReferences } from '@domain/user-data/photo-references';
import type { UserData } from '@domain/user-data/user-data';
import type { ValidatedChange } from '@domain/user-data/validate-change';

interface PhotoReferenceCounter {
  /** Returns the file names that lost their last reference in `change`. */
  applyChange(previousData: UserData, change: ValidatedChange): string[];
}

/** Recipes can share a photo file. Reference counts avoid a scan of all recipes per commit. */
export function createPhotoReferenceCounter(userData: UserData): PhotoReferenceCounter {
  const referenceCounts = new Map<string, number>();

  function addToCounts(fileNames: readonly string[], difference: number): void {
    for (const fileName of fileNames) {
      referenceCounts.set(fileName, (referenceCounts.get(fileName) ?? 0) + difference);
    }
  }

  function applyChange(previousData: UserData, change: ValidatedChange): string[] {
    const { savedRecipesById, deletedRecipeIds, records } = change;
    const previousRecipes = [...savedRecipesById.keys(), ...deletedRecipeIds].flatMap(
      (id) => previousData.recipesById.get(id) ?? [],
    );
    const previousNames = listPhotoReferences(previousRecipes, previousData.editorDraft);
    addToCounts(previousNames, -1);
    addToCounts(listPhotoReferences(savedRecipesById.values(), records.editorDraft), 1);
    return previousNames.filter((fileName) => referenceCounts.get(fileName) === 0);
  }

  addToCounts(listPhotoReferences(userData.recipesById.values(), userData.editorDraft), 1);
  return { applyChange };
}
