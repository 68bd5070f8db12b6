import type { Photo } from '@domain/recipes/recipe';

import type { UserData } from './user-data';

export function collectPhotoFileNames(owners: Iterable<{ photos: readonly Photo[] }>): Set<string> {
  const fileNames = new Set<string>();
  for (const { photos } of owners) {
    for (const photo of photos) {
      fileNames.add(photo.fileName);
    }
  }
  return fileNames;
}

/** Returns those of `fileNames` that neither a recipe nor the editor draft references. */
export function findUnreferencedFileNames(
  fileNames: Iterable<string>,
  { recipesById, editorDraft }: Pick<UserData, 'recipesById' | 'editorDraft'>,
): string[] {
  const unreferencedNames = new Set(fileNames);
  if (unreferencedNames.size === 0) {
    return [];
  }

  function markReferenced(photo: Photo): void {
    unreferencedNames.delete(photo.fileName);
  }

  editorDraft?.values.photos.forEach(markReferenced);
  recipesById.forEach((recipe) => recipe.photos.forEach(markReferenced));
  return [...unreferencedNames];
}
