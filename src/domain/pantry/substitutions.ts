import type { IndexEntry } from '@domain/search/index-entry';

export interface Substitution {
  ingredientId: string;
  substituteId: string;
}

/** An ingredient fills one role, so a drink of lemon and lime is not made with lemon alone. */
function canSubstitute(
  entry: IndexEntry,
  substitutions: readonly Substitution[],
  substituteId: string,
): boolean {
  return (
    entry.requiredIngredients.every(({ id }) => id !== substituteId) &&
    substitutions.every((substitution) => substitution.substituteId !== substituteId)
  );
}

/**
 * Appends the first usable of `substituteIds` to `substitutions`, unless `ingredientId` is already
 * substituted. Returns whether it is substituted afterward.
 */
export function addSubstitution(
  entry: IndexEntry,
  substitutions: Substitution[],
  ingredientId: string,
  substituteIds: readonly string[],
): boolean {
  if (substituteIds.length === 0) {
    return false;
  }
  if (substitutions.some((substitution) => substitution.ingredientId === ingredientId)) {
    return true;
  }
  const substituteId = substituteIds.find((id) => canSubstitute(entry, substitutions, id));
  if (substituteId !== undefined) {
    substitutions.push({ ingredientId, substituteId });
  }
  return substituteId !== undefined;
}
