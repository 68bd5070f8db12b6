import type { Recipe } from '@domain/recipes/recipe';

import type { IndexEntry } from './index-entry';
import { findEntry, type RecipeIndex } from './recipe-index';
import {
  createProfile,
  listIndexFeatures,
  scoreSimilarity,
  type Feature,
  type Profile,
} from './recipe-similarity';
import { sortByRank } from './sort-by-rank';

/** The number of entries that are scored in full, which bounds the cost on a large index. */
const MAX_CANDIDATE_COUNT = 100;

/** Returns, by entry ordinal, roughly the percentage of `profile` that the entry contains. */
function estimateSharedPercentages(
  index: RecipeIndex,
  indexFeatures: readonly Feature[],
  profile: Profile,
): Float32Array {
  const totalWeight = profile.features.reduce((sum, { weight }) => sum + weight, 0);
  const weightsByFamilyId = new Map(profile.features.map((item) => [item.familyId, item.weight]));
  const percentages = new Float32Array(index.nextEntryOrdinal);
  indexFeatures.forEach(({ familyId }, ordinal) => {
    const weight = weightsByFamilyId.get(familyId);
    if (weight !== undefined) {
      const percentage = (100 * weight) / totalWeight;
      index.invertedIndex[ordinal]?.forEach((entryOrdinal) => {
        percentages[entryOrdinal] = (percentages[entryOrdinal] ?? 0) + percentage;
      });
    }
  });
  return percentages;
}

function listCandidates(
  index: RecipeIndex,
  source: IndexEntry,
  sharedPercentages: Float32Array,
): IndexEntry[] {
  const eligibleEntries = index.entries.filter(
    (entry) =>
      sharedPercentages[entry.ordinal] !== 0 &&
      entry.nameKey !== source.nameKey &&
      (source.recipe.alcoholic || !entry.recipe.alcoholic),
  );
  const candidates = sortByRank(eligibleEntries, (entry) => {
    const sharedPercentage = sharedPercentages[entry.ordinal] ?? 0;
    // Among entries that share as much, the one with fewer other ingredients is closer.
    return Math.max(0, Math.round(100 - sharedPercentage)) + entry.requiredIngredients.length;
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
  const source = findEntry(index, recipe.id);
  if (!source) {
    return [];
  }
  const indexFeatures = listIndexFeatures(index);
  const profile = createProfile(indexFeatures, source);
  return listCandidates(index, source, estimateSharedPercentages(index, indexFeatures, profile))
    .map((entry) => ({
      entry,
      score: scoreSimilarity(profile, createProfile(indexFeatures, entry)),
    }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, count)
    .map(({ entry }) => entry);
}
