import type { Recipe } from '@domain/recipes/recipe';

import type { IndexEntry } from './index-entry';
import { getEntryIndexes } from './ingredient-usage';
import type { RecipeIndex } from './recipe-index';
import {
  createProfile,
  listIndexFeatures,
  scoreSimilarity,
  type Profile,
} from './recipe-similarity';
import { sortByRank } from './sort-by-rank';

/** The number of entries that are scored in full, which bounds the cost on a large index. */
const MAX_CANDIDATE_COUNT = 100;

/** Returns, for each of `index.entries`, roughly the percentage of `profile` that it contains. */
function estimateSharedPercentages(index: RecipeIndex, profile: Profile): Float32Array {
  const totalWeight = profile.features.reduce((sum, { weight }) => sum + weight, 0);
  const weightsByFamilyId = new Map(profile.features.map((item) => [item.familyId, item.weight]));
  const percentages = new Float32Array(index.entries.length);
  listIndexFeatures(index).forEach(({ familyId }, ordinal) => {
    const weight = weightsByFamilyId.get(familyId);
    if (weight !== undefined) {
      getEntryIndexes(index, ordinal).forEach((entryIndex) => {
        percentages[entryIndex] = (percentages[entryIndex] ?? 0) + (100 * weight) / totalWeight;
      });
    }
  });
  return percentages;
}

function listCandidates(index: RecipeIndex, source: IndexEntry, profile: Profile): IndexEntry[] {
  const sharedPercentages = estimateSharedPercentages(index, profile);
  const candidates = sortByRank(index.entries, (entry, entryIndex) => {
    const sharedPercentage = sharedPercentages[entryIndex] ?? 0;
    const isEligible =
      sharedPercentage > 0 &&
      entry.nameKey !== source.nameKey &&
      (source.recipe.alcoholic || !entry.recipe.alcoholic);
    if (!isEligible) {
      return null;
    }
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
  const source = index.entriesById.get(recipe.id);
  if (!source) {
    return [];
  }
  const profile = createProfile(index, source);
  return listCandidates(index, source, profile)
    .map((entry) => ({ entry, score: scoreSimilarity(profile, createProfile(index, entry)) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, count)
    .map(({ entry }) => entry);
}
