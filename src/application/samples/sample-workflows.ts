import type { AppContext } from '@application/app-context';
import { findCollectionByName } from '@domain/collections/collection-name';
import { createPersonalRecipe } from '@domain/recipes/personal-recipes';
import { SAMPLE_COLLECTION_NAME, SAMPLE_RECIPES } from '@domain/samples/sample-recipes';

/** Adds the sample recipes under new ids. Does nothing while `sampleLoaded` is true. */
export function loadSampleData({ services, commitChange }: AppContext): Promise<void> {
  return commitChange(({ collections, settings }) => {
    if (settings.sampleLoaded) {
      return {};
    }
    // Collection names are unique, so a collection that an earlier removal kept is reused.
    const existingCollection = findCollectionByName(collections, SAMPLE_COLLECTION_NAME);
    const collection = existingCollection ?? {
      id: services.generateId(),
      name: SAMPLE_COLLECTION_NAME,
      createdAt: new Date().toISOString(),
      isSample: true,
    };
    return {
      savedRecipes: SAMPLE_RECIPES.map((sample) =>
        createPersonalRecipe(services.generateId(), {
          ...sample,
          collectionIds: [collection.id],
          isSample: true,
        }),
      ),
      collections: existingCollection ? collections : [...collections, collection],
      settings: { ...settings, sampleLoaded: true },
    };
  });
}

/** Deletes the unedited samples with their favorites, and the sample collection if that empties it. */
export function removeSampleData(app: AppContext): Promise<void> {
  return app.commitChange(({ recipesById, collections, favorites, settings }) => {
    const recipes = [...recipesById.values()];
    const sampleIds = recipes.filter((recipe) => recipe.isSample).map((recipe) => recipe.id);
    const usedCollectionIds = new Set(
      recipes.filter((recipe) => !recipe.isSample).flatMap((recipe) => recipe.collectionIds),
    );
    return {
      deletedRecipeIds: sampleIds,
      collections: collections.filter(
        (collection) => !collection.isSample || usedCollectionIds.has(collection.id),
      ),
      favorites: favorites.filter((favorite) => !sampleIds.includes(favorite.recipeId)),
      settings: { ...settings, sampleLoaded: false },
    };
  });
}
