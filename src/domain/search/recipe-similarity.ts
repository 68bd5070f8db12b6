import {
  getAncestorIds,
  isWaterOrIce,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';

import type { IndexEntry } from './index-entry';
import type { RecipeIndex } from './recipe-index';

/** The similarity of two different ingredients of one family, such as bourbon and rye. */
const FAMILY_SIMILARITY = 0.6;
/** The weight of a line relative to the line before it. Defining ingredients are listed first. */
const LINE_WEIGHT_RATIO = 0.9;
const SCORE_WEIGHTS = { ingredients: 1, tags: 0.2, nameWords: 0.2, category: 0.1, classic: 0.1 };

export interface Feature {
  id: string;
  familyId: string;
  weight: number;
}

export interface Profile {
  recipe: Recipe;
  nameWords: readonly string[];
  features: readonly Feature[];
}

/** Returns the most general kind of `id` or of its only source: whiskey, or lime for lime juice. */
function getFamilyId(catalog: IngredientCatalog, id: string): string {
  const madeFromIds = catalog.ingredientsById.get(id)?.madeFromIds ?? [];
  const [sourceId = id, ...otherIds] = madeFromIds.filter((item) => !isWaterOrIce(catalog, item));
  const baseId = otherIds.length === 0 ? sourceId : id;
  return getAncestorIds(catalog, baseId).at(-1) ?? baseId;
}

/** Returns one feature per `index.ingredients`. A family weighs more the fewer lines use it. */
export function listIndexFeatures(index: RecipeIndex): Feature[] {
  const lineCounts = new Map<string, number>();
  const features = index.ingredients.map((ingredient) => {
    const familyId = getFamilyId(index.catalog, ingredient.id);
    const lineCount = index.invertedIndex[ingredient.ordinal]?.length ?? 0;
    lineCounts.set(familyId, (lineCounts.get(familyId) ?? 0) + lineCount);
    return { id: ingredient.id, familyId };
  });
  return features.map(({ id, familyId }) => ({
    id,
    familyId,
    weight: Math.log(1 + index.entries.length / (1 + (lineCounts.get(familyId) ?? 0))),
  }));
}

export function createProfile(indexFeatures: readonly Feature[], entry: IndexEntry): Profile {
  const features: Feature[] = [];
  for (const { ordinal } of entry.requiredIngredients) {
    const feature = indexFeatures[ordinal];
    if (feature) {
      features.push({
        id: feature.id,
        familyId: feature.familyId,
        weight: feature.weight * LINE_WEIGHT_RATIO ** features.length,
      });
    }
  }
  return { recipe: entry.recipe, nameWords: entry.nameKey.split(' '), features };
}

/** Returns the share of the feature weight of `profile`, from 0 to 1, that `other` also has. */
function getCoverage(profile: Profile, other: Profile): number {
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const { id, familyId, weight } of profile.features) {
    totalWeight += weight;
    if (other.features.some((feature) => feature.id === id)) {
      sharedWeight += weight;
    } else if (other.features.some((feature) => feature.familyId === familyId)) {
      sharedWeight += weight * FAMILY_SIMILARITY;
    }
  }
  return sharedWeight === 0 ? 0 : sharedWeight / totalWeight;
}

function getJaccardIndex(a: readonly string[], b: readonly string[]): number {
  const sharedCount = a.filter((item) => b.includes(item)).length;
  return sharedCount === 0 ? 0 : sharedCount / (a.length + b.length - sharedCount);
}

function isClassic(recipe: Recipe): boolean {
  return !isPersonalRecipe(recipe) && recipe.sourceId === 'iba';
}

/** Returns 0 for recipes without a related ingredient, and more the more alike they are. */
export function scoreSimilarity(a: Profile, b: Profile): number {
  const coverage = Math.sqrt(getCoverage(a, b) * getCoverage(b, a));
  if (coverage === 0) {
    return 0;
  }
  return (
    SCORE_WEIGHTS.ingredients * coverage +
    SCORE_WEIGHTS.tags * getJaccardIndex(a.recipe.tags, b.recipe.tags) +
    SCORE_WEIGHTS.nameWords * getJaccardIndex(a.nameWords, b.nameWords) +
    (a.recipe.category === b.recipe.category ? SCORE_WEIGHTS.category : 0) +
    (isClassic(a.recipe) && isClassic(b.recipe) ? SCORE_WEIGHTS.classic : 0)
  );
}
