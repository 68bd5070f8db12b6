import type { EditorDraft } from '@domain/editor/editor-draft';
import type { PersonalRecipe } from '@domain/recipes/recipe';

import type { UserData } from './user-data';

/** Returns one file name for each photo, so the name of a shared file repeats. */
export function listPhotoReferences(
  recipes: Iterable<PersonalRecipe>,
  editorDraft: EditorDraft | null,
): string[] {
  const fileNames = editorDraft?.values.photos.map((photo) => photo.fileName) ?? [];
  for (const { photos } of recipes) {
    for (const photo of photos) {
      fileNames.push(photo.fileName);
    }
  }
  return fileNames;
}

export function collectPhotoFileNames(
  recipes: Iterable<PersonalRecipe>,
  editorDraft: EditorDraft | null = null,
): Set<string> {
  return new Set(listPhotoReferences(recipes, editorDraft));
}

/** Returns those of `fileNames` that neither a recipe nor the editor draft references. */
export function findUnreferencedFileNames(
  fileNames: Iterable<string>,
  { recipesById, editorDraft }: UserData,
): string[] {
  const referencedNames = collectPhotoFileNames(recipesById.values(), editorDraft);
  return [...fileNames].filter((fileName) => !referencedNames.has(fileName));
}
