import type { IngredientLine } from '@domain/recipes/recipe';

import { removeListMarker } from './list-marker';
import { parseIngredientLine } from './parse-ingredient-line';
import { readStandaloneMeasure } from './read-measure';
import { readSection } from './read-section';
import { splitIngredientSentence, splitInlineItems } from './split-paragraph';

// In an ingredient list these forms would be amounts: "1 - lime", "1<tab>lime".
const STEP_NUMBER = /^(?:step ?\d{1,2}(?: of \d+)?\b[\s.:)–—-]*|\d{1,2}(?:$|\t| ?[:–—-] (?!\d)))/i;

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
  const items = readSection(text, 'ingredients').flatMap(splitInlineItems);
  const lines = (items.length === 1 ? items.flatMap(splitIngredientSentence) : items)
    .map(removeListMarker)
    .filter((line) => line !== '');
  return appendSubheadings(joinMeasureLines(lines)).map(parseIngredientLine);
}

function removeStepMarker(line: string): string {
  return removeListMarker(line).replace(STEP_NUMBER, '');
}

/** Parses pasted steps, or the steps section of a pasted recipe, without bullets and numbers. */
export function parseStepList(text: string): string[] {
  const steps: string[] = [];
  let isInMarkedList = false;
  for (const line of readSection(text, 'steps').flatMap(splitInlineItems)) {
    const content = removeStepMarker(line);
    const hasMarker = content !== line;
    const isWrappedLine = isInMarkedList && !hasMarker && !isSubheading(line);
    const continuesStep = isWrappedLine || isSubheading(steps.at(-1) ?? '');
    steps.push(continuesStep ? `${steps.pop()} ${content}`.trim() : content);
    isInMarkedList ||= hasMarker;
  }
  return steps.filter((step) => step !== '').map((step) => step.replaceAll('\t', ' '));
}
