import type { IngredientLine } from '@domain/recipes/recipe';

import { removeListMarker, removeStepMarker } from './list-marker';
import { parseIngredientLine } from './parse-ingredient-line';
import { readStandaloneMeasure } from './read-measure';
import { readSection } from './read-section';
import { splitIngredientSentence, splitInlineItems } from './split-paragraph';

const SENTENCE_START = /^\p{Lu}/u;
const SENTENCE_END = /[.!?]$/;

function isSubheading(line: string): boolean {
  return line.endsWith(':');
}

/** Joins each measure that a web page puts on a line of its own to the line with its name. */
function joinMeasureLines(lines: readonly string[]): string[] {
  const isMeasureLine = lines.map((line) => readStandaloneMeasure(line) !== null);
  const isNameFirst = isMeasureLine.at(-1) === true;
  const joinedLines: string[] = [];
  lines.forEach((line, index) => {
    const [measureIndex, nameIndex] = isNameFirst ? [index, index - 1] : [index - 1, index];
    const isSecondOfPair = isMeasureLine[measureIndex] && isMeasureLine[nameIndex] === false;
    joinedLines.push(isSecondOfPair ? `${joinedLines.pop()}\t${line}` : line);
  });
  return joinedLines;
}

/** Removes a first line such as "Margarita:", which names the whole list and no part of it. */
function removeTitle(lines: string[]): string[] {
  const [firstLine = '', ...otherLines] = lines;
  return isSubheading(firstLine) && !otherLines.some(isSubheading) ? otherLines : lines;
}

/** Removes each subheading, such as "For the syrup:", and appends it to the lines under it. */
function appendSubheadings(lines: readonly string[]): string[] {
  const ingredientLines: string[] = [];
  let suffix = '';
  for (const line of lines) {
    if (isSubheading(line)) {
      suffix = ` (${line.slice(0, -1)})`;
    } else {
      ingredientLines.push(line + suffix);
    }
  }
  return ingredientLines;
}

/** Parses a pasted ingredient list, or the ingredient section of a pasted recipe. */
export function parseIngredientList(text: string): IngredientLine[] {
  const items = splitInlineItems(readSection(text, 'ingredients'));
  const lines = (items.length === 1 ? items.flatMap(splitIngredientSentence) : items)
    .map(removeListMarker)
    .filter((line) => line !== '');
  return appendSubheadings(removeTitle(joinMeasureLines(lines))).map(parseIngredientLine);
}

function continuesSentence(previousLine: string, line: string): boolean {
  return !SENTENCE_END.test(previousLine) && !SENTENCE_START.test(line);
}

/** Parses pasted steps, or the steps section of a pasted recipe, without bullets and numbers. */
export function parseStepList(text: string): string[] {
  const steps: string[] = [];
  let isInMarkedList = false;
  for (const line of splitInlineItems(readSection(text, 'steps'))) {
    const content = removeStepMarker(line);
    const hasMarker = content !== line;
    const previousStep = steps.at(-1) ?? '';
    const isWrappedLine = isInMarkedList && !hasMarker && continuesSentence(previousStep, line);
    const continuesStep = isWrappedLine || isSubheading(previousStep);
    steps.push(continuesStep ? `${steps.pop()} ${content}`.trim() : content);
    isInMarkedList ||= hasMarker;
  }
  return steps.filter((step) => step !== '').map((step) => step.replaceAll('\t', ' '));
}
