import type { Ingredient } from '@domain/ingredients/ingredient';
import { getSingularWords } from '@domain/ingredients/ingredient-words';

/** Returns whether the name or the parent id contains every word of `keyword`. */
export function matchesKeyword(ingredient: Ingredient, keyword: string): boolean {
  const keywordWords = getSingularWords(keyword);
  return [ingredient.name, ingredient.parentId ?? '']
    .map(getSingularWords)
    .some((nameWords) => keywordWords.every((word) => nameWords.includes(word)));
}
