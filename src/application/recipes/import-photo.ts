import type { AppContext } from '@application/app-context';
import type { Photo } from '@domain/recipes/recipe';

/** Copies the image at `sourceUri` into private storage under a new file name. */
export async function importPhoto({ services }: AppContext, sourceUri: string): Promise<Photo> {
  const id = services.generateId();
  const fileName = `${id}.jpg`;
  const { width, height } = await services.photoStorage.importImage(sourceUri, fileName);
  return { id, fileName, width, height, addedAt: new Date().toISOString() };
}
