import { removeStepMarker } from './list-marker';
import { readStandaloneMeasure } from './read-measure';

const INLINE_ITEM_NUMBER = /(?<=^|\s)(?:step (\d{1,2})\b|\(?(\d{1,2})[.)](?!\d))/gi;
const INLINE_BULLET = / (?=[•▢☐])/;

const INGREDIENT_SEPARATOR = /(?:[,;] (?:and )?|(?<!\d) (?:and|&|\+) (?=[\d¼-¾⅐-⅞]))(?![^(]*\))/i;
const REMARK =
  /^(?:to|for|or|as|if|at|plus|cut|such as|preferably|optional)\b|^(?:\w+ly |\w+ and )?\w+[^e]ed$/i;

/**
 * Splits "1. Shake. 2. Strain." before each item number. The numbers must start the line and be
 * consecutive, which excludes the 10 of "Count to 10. Strain."
 */
function splitAtMarkers(line: string): string[] {
  const startIndexes = [0];
  let expectedNumber: number | null = null;
  for (const match of line.matchAll(INLINE_ITEM_NUMBER)) {
    const itemNumber = Number(match[1] ?? match[2]);
    const hasContent = match.index + match[0].length < line.length;
    if (match.index === 0) {
      expectedNumber = itemNumber + 1;
    } else if (itemNumber === expectedNumber && hasContent) {
      startIndexes.push(match.index);
      expectedNumber += 1;
    }
  }
  return startIndexes
    .map((startIndex, index) => line.slice(startIndex, startIndexes[index + 1]).trim())
    .flatMap((item) => item.split(INLINE_BULLET));
}

/** Splits a list that is written as one paragraph. A list of several marked lines is unchanged. */
export function splitInlineItems(lines: string[]): string[] {
  const markedLines = lines.filter((line) => removeStepMarker(line) !== line);
  return markedLines.length > 1 ? lines : lines.flatMap(splitAtMarkers);
}

/** Splits "2 oz gin, 1 lime, halved" into ingredients, each with the remarks that follow it. */
export function splitIngredientSentence(sentence: string): string[] {
  const ingredients: string[] = [];
  for (const phrase of sentence.split(INGREDIENT_SEPARATOR)) {
    const isRemark = REMARK.test(phrase) || readStandaloneMeasure(phrase) !== null;
    const continuesIngredient = isRemark && ingredients.length > 0;
    ingredients.push(continuesIngredient ? `${ingredients.pop()}, ${phrase}` : phrase);
  }
  return ingredients;
}
