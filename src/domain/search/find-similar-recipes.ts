import {
  getAncestorIds,
  isWaterOrIce,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import type { Recipe } from '@domain/recipes/recipe';

import type { IndexedIngredient, IndexEntry } from './index-entry';
import { memoizeByReference } from './memoize-by-reference';
import type { RecipeIndex } from './recipe-index';
import { sortByRank } from './sort-by-rank';

/** The number of entries that are scored in full, which bounds the cost on a large index. */
const MAX_CANDIDATE_COUNT = 80;
/** The similarity of two different ingredients of one family, such as bourbon and rye. */
const FAMILY_SIMILARITY = 0.7;
/** The weight of a line relative to the line before it. Defining ingredients are listed first. */
const LINE_WEIGHT_RATIO = 0.85;
const SCORE_WEIGHTS = { ingredients: 1, tags: 0.2, nameWords: 0.2, category: 0.1 };

interface Feature {
  id: string;
  familyId: string;
  weight: number;
}

/** Returns the most general kind of `id` or of its only source: whiskey, or lime for lime juice. */
function getFamilyId(catalog: IngredientCatalog, id: string): string {
  const madeFromIds = catalog.ingredientsById.get(id)?.madeFromIds ?? [];
  const [sourceId = id, ...otherIds] = madeFromIds.filter((item) => !isWaterOrIce(catalog, item));
  const baseId = otherIds.length === 0 ? sourceId : id;
  return getAncestorIds(catalog, baseId).at(-1) ?? baseId;
}

/** Returns one feature per `index.ingredients`. A family weighs more the fewer lines use it. */
const listIndexFeatures = memoizeByReference((index: RecipeIndex): Feature[] => {
  const lineCounts = new Map<string, number>();
  const features = index.ingredients.map(({ id, ordinal }) => {
    const familyId = getFamilyId(index.catalog, id);
    lineCounts.set(familyId, (lineCounts.get(familyId) ?? 0) + (index.lineCounts[ordinal] ?? 0));
    return { id, familyId };
  });
  return features.map(({ id, familyId }) => ({
    id,
    familyId,
    weight: Math.log(1 + index.entries.length / (1 + (lineCounts.get(familyId) ?? 0))),
  }));
});

function listEntryFeatures(index: RecipeIndex, entry: IndexEntry): Feature[] {
  const indexFeatures = listIndexFeatures(index);
  return entry.requiredIngredients
    .flatMap(({ ordinal }) => indexFeatures[ordinal] ?? [])
    .map(({ id, familyId, weight }, lineIndex) => ({
      id,
      familyId,
      weight: weight * LINE_WEIGHT_RATIO ** lineIndex,
    }));
}

/** Returns the share of the weight of `features`, from 0 to 1, that `otherFeatures` also have. */
function getCoverage(features: readonly Feature[], otherFeatures: readonly Feature[]): number {
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const { id, familyId, weight } of features) {
    totalWeight += weight;
    if (otherFeatures.some((other) => other.id === id)) {
      sharedWeight += weight;
    } else if (otherFeatures.some((other) => other.familyId === familyId)) {
      sharedWeight += weight * FAMILY_SIMILARITY;
    }
  }
  return sharedWeight / totalWeight;
}

function getJaccardIndex(a: readonly string[], b: readonly string[]): number {
  const sharedCount = a.filter((item) => b.includes(item)).length;
  return sharedCount === 0 ? 0 : sharedCount / (a.length + b.length - sharedCount);
}

function scoreSimilarity(index: RecipeIndex, a: IndexEntry, b: IndexEntry): number {
  const featuresA = listEntryFeatures(index, a);
  const featuresB = listEntryFeatures(index, b);
  const coverage = Math.sqrt(getCoverage(featuresA, featuresB) * getCoverage(featuresB, featuresA));
  return (
    SCORE_WEIGHTS.ingredients * coverage +
    SCORE_WEIGHTS.tags * getJaccardIndex(a.recipe.tags, b.recipe.tags) +
    SCORE_WEIGHTS.nameWords * getJaccardIndex(a.nameKey.split(' '), b.nameKey.split(' ')) +
    (a.recipe.category === b.recipe.category ? SCORE_WEIGHTS.category : 0)
  );
}

/** Returns the entries that have the most ingredient weight in common with `source`. */
function listCandidates(index: RecipeIndex, source: IndexEntry): IndexEntry[] {
  const sourceFeatures = listEntryFeatures(index, source);
  const totalWeight = sourceFeatures.reduce((sum, { weight }) => sum + weight, 0);
  const familyWeights = new Map(sourceFeatures.map(({ familyId, weight }) => [familyId, weight]));
  const weights = listIndexFeatures(index).map(({ familyId }) => familyWeights.get(familyId) ?? 0);
  const addWeight = (sum: number, { ordinal }: IndexedIngredient): number =>
    sum + (weights[ordinal] ?? 0);

  const candidates = sortByRank(index.entries, ({ recipe, nameKey, requiredIngredients }) => {
    const sharedWeight = requiredIngredients.reduce(addWeight, 0);
    if (sharedWeight === 0 || nameKey === source.nameKey) {
      return null;
    }
    if (recipe.alcoholic && !source.recipe.alcoholic) {
      return null;
    }
    const missingPercentage = Math.max(0, Math.round(100 - (100 * sharedWeight) / totalWeight));
    return missingPercentage + requiredIngredients.length;
  });
  return candidates.slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Returns up to `count` entries that resemble the indexed `recipe`, most similar first. Entries
 * with the same name are left out, and an alcohol-free recipe gets only alcohol-free ones.
 */
export function findSimilarRecipes(
  index: RecipeIndex,
  recipe: Recipe,
  count: number,
): IndexEntry[] {
  const source = index.entriesById.get(recipe.id);
  if (!source) {
    return [];
  }
  return listCandidates(index, source)
    .map((entry) => ({ entry, score: scoreSimilarity(index, source, entry) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, count)
    .map(({ entry }) => entry);
}
