import type { Allergen } from '@domain/ingredients/ingredient';
import { isAlcoholicLine } from '@domain/recipes/drink-strength';
import type { ResolvedLine } from '@domain/recipes/resolved-line';
import { TAGS } from '@domain/recipes/tag';

import { matchesKeyword } from './ingredient-keywords';
import type { FieldProblem } from './problem';
import type { RecipeSource } from './read-recipe-sources';

const MIN_TAG_COUNT = 2;
const MAX_TAG_COUNT = 5;

const KNOWN_TAGS: ReadonlySet<string> = new Set(TAGS);
const ANIMAL_ALLERGENS: readonly Allergen[] = ['milk', 'egg', 'fish', 'shellfish'];

const TAG_CONFLICTS = [
  { tag: 'Kid-friendly', isConflictingLine: isAlcoholicLine },
  { tag: 'Zero proof', isConflictingLine: isAlcoholicLine },
  { tag: 'Plant-based', isConflictingLine: isAnimalProductLine },
];

export function checkTags({ tags }: RecipeSource, lines: readonly ResolvedLine[]): FieldProblem[] {
  const messages: string[] = [];
  if (tags.length < MIN_TAG_COUNT || tags.length > MAX_TAG_COUNT) {
    messages.push(`expected ${MIN_TAG_COUNT} to ${MAX_TAG_COUNT} tags, received ${tags.length}`);
  }
  for (const [index, tag] of tags.entries()) {
    if (!KNOWN_TAGS.has(tag)) {
      messages.push(`"${tag}" is not in TAGS (src/domain/recipes/tag.ts)`);
    }
    if (tags.indexOf(tag) < index) {
      messages.push(`"${tag}" is repeated`);
    }
  }
  for (const { tag, isConflictingLine } of TAG_CONFLICTS) {
    const conflictingLine = lines.find(isConflictingLine);
    if (tags.includes(tag) && conflictingLine !== undefined) {
      messages.push(`"${tag}" conflicts with the ingredient "${conflictingLine.name}"`);
    }
  }
  return messages.map((message) => ({ field: 'tags', message }));
}

function isAnimalProductLine({ ingredient }: ResolvedLine): boolean {
  return (
    ingredient.allergens.some((allergen) => ANIMAL_ALLERGENS.includes(allergen)) ||
    ingredient.madeFromIds.includes('honey') ||
    matchesKeyword(ingredient, 'honey')
  );
}
