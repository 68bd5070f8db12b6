import { singularizeWord } from '@domain/text/singularize';

import { readMeasure, readStandaloneMeasure, type Measure } from './read-measure';

/** Above this, a number before a singular noun is part of the name: "151 rum", "1800 tequila". */
const MAX_SINGULAR_COUNT = 24;

/** The rest of a name that starts with a number: "7 Up", "12 year Scotch", "half and half". */
const NUMBERED_NAME_END =
  /^(?:up|proof|percent|years?|yrs?|spice|roses bourbon|(?:and|&|'?n'?) half)\b/i;
/** The start of a name that continues with a number: "Pimm's No. 1 Cup". */
const NUMBERED_NAME_START = /(?:\bno\.?|\bnumber|[#№]|\blicor|\bpimm['’]?s)$/i;

const FRUIT_PART = /^(?:the )?((?:\w+ ){0,3}?(?:juice|zest|peel|rind|seeds)) (?:of|from) (.+)/i;
const MEASURE_CONNECTOR = /^(?:[/+–-]|plus |and |or |to )? ?/i;
const CONTAINER = /^(?:bottle|can|tin|jar|carton|container|package|packet|bag|piece)s? (?:of )?/i;
const CONTAINER_SUFFIX = / (?:of )?$/i;
const ALTERNATIVE_SLASH = /^\/ ?/;
const NUMERAL = /[\d¼-¾⅐-⅞]/;
const MULTIPLICATION_SIGN = /^[x×] ?(?=\d)/i;

export interface MeasuredName {
  name: string;
  measure: Measure;
  /** Words of the text that are neither `name` nor `measure`. */
  notes: string[];
}

function isPlural(word: string): boolean {
  const lowercaseWord = word.toLowerCase();
  return singularizeWord(lowercaseWord) !== lowercaseWord;
}

/** Returns false when `measure` is a number that belongs to `name`. */
export function isMeasureOf({ amount, hasUnit }: Measure, name: string): boolean {
  if (hasUnit) {
    return true;
  }
  const isCount = (amount ?? 0) <= MAX_SINGULAR_COUNT || name.split(' ').some(isPlural);
  return isCount && !NUMBERED_NAME_END.test(name);
}

/** Splits off a second measure and a container: "/ 2 oz gin", "750 ml bottles of wine". */
function splitMeasureDetails(text: string): Pick<MeasuredName, 'name' | 'notes'> {
  const secondMeasure = readMeasure(text.replace(MEASURE_CONNECTOR, ''));
  const remainingText = (secondMeasure?.hasUnit && secondMeasure.remainingText) || text;
  const name = remainingText.replace(CONTAINER, '');
  const details = text.slice(0, text.length - name.length);
  return { name, notes: [details.replace(ALTERNATIVE_SLASH, '').replace(CONTAINER_SUFFIX, '')] };
}

function splitLeadingMeasure(text: string): MeasuredName | null {
  const measure = readMeasure(text);
  if (!measure?.remainingText || !isMeasureOf(measure, measure.remainingText)) {
    return null;
  }
  return { measure, ...splitMeasureDetails(measure.remainingText) };
}

/** Reads "juice of 2 limes" as 2 limes with the note "juice". */
function splitFruitMeasure(text: string): MeasuredName | null {
  const [, fruitPart = '', fruitText = ''] = FRUIT_PART.exec(text) ?? [];
  const fruit = splitLeadingMeasure(fruitText);
  return fruit && { ...fruit, notes: [...fruit.notes, fruitPart.toLowerCase()] };
}

function splitTrailingMeasure(text: string): MeasuredName | null {
  const words = text.split(' ');
  for (let index = 1; index < words.length; index += 1) {
    const name = words.slice(0, index).join(' ');
    const measureText = words.slice(index).join(' ');
    const measure = readStandaloneMeasure(measureText.replace(MULTIPLICATION_SIGN, ''));
    if (!measure || !NUMERAL.test(measureText) || NUMBERED_NAME_START.test(name)) {
      continue;
    }
    // "Limes 6" and "lime x6" end with a count. "Bacardi 8" does not.
    if (measure.hasUnit || MULTIPLICATION_SIGN.test(measureText) || isPlural(name)) {
      return { name, measure, notes: [] };
    }
  }
  return null;
}

/** Splits "45 ml gin" or "gin 45 ml" into its name and measure. Returns null for a name alone. */
export function splitMeasure(text: string): MeasuredName | null {
  return splitLeadingMeasure(text) ?? splitFruitMeasure(text) ?? splitTrailingMeasure(text);
}
