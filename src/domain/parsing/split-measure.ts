import { singularizeWord } from '@domain/text/singularize';

import { readMeasure, readStandaloneMeasure, type Measure } from './read-measure';

/** Above this, a number before a singular noun is part of the name: "151 rum", "1800 tequila". */
const MAX_SINGULAR_COUNT = 24;
/** Above this, a number after a singular noun is part of the name: "Havana Club 3". */
const MAX_UNMARKED_TRAILING_COUNT = 2;
/** Keeps the search for a trailing measure linear in the length of a pasted paragraph. */
const MAX_MEASURE_LENGTH = 40;

/** The rest of a name that starts with a number: "7 Up", "12 year Scotch", "half and half". */
const NUMBERED_NAME_END =
  /^(?:up|proof|percent|years?|yrs?|spice|roses bourbon|(?:and|'?n'?) half)\b|^&/i;
/** The start of a name that continues with a number: "Pimm's No. 1 Cup". */
const NUMBERED_NAME_START = /(?:\bno\.?|\bnumber|[#№]|\blicor|\bpimm['’]?s)$/i;
/** "Bacardi 151 1/2 oz" is half an ounce. */
const NAME_NUMBER_AND_FRACTION = /^\d{3,} (?:\d\/|[¼-¾⅐-⅞])/;

const FRUIT_PART =
  /^(?:the )?((?:\w+ ){0,4}?(?:juice|zest|peel|rind|seeds)) (?:of |from |(?<=^\w+ )(?=[\d¼-¾]))(.+)/i;
const MEASURE_CONNECTOR = /^(?:[/+–-]|plus |and |or |to )? ?/i;
const CONTAINER = /^(?:bottle|can|tin|jar|carton|container|package|packet|bag|piece)s? (?:of )?/i;
const CONTAINER_SUFFIX = / (?:of )?$/i;
const ALTERNATIVE_SLASH = /^\/ ?/;
const NUMERAL = /[\d¼-¾⅐-⅞]/;
const MEASURE_SEPARATOR = / [x×] ?(?=\d)| ?(?:[-–—=…]+|\.{2,}) ?| |(?<=[a-z]{3})(?=\d)/gi;
const COUNT_SEPARATOR = /[x×]| \S+ /i;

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

/** "Limes 6", "lime - 6", "lime x6" and "lime 1/2" end with a count. "Bacardi 8" does not. */
function isTrailingMeasure(name: string, separator: string, measure: Measure): boolean {
  if (!NUMERAL.test(measure.text)) {
    // "Salt a pinch" ends with a measure. "Mint sprig" and "vitamin A" do not.
    return measure.hasUnit && measure.text.includes(' ');
  }
  const isCount =
    COUNT_SEPARATOR.test(separator) ||
    isPlural(name) ||
    (measure.amount ?? 0) <= MAX_UNMARKED_TRAILING_COUNT;
  return measure.hasUnit || isCount;
}

function splitTrailingMeasure(text: string): MeasuredName | null {
  for (const { 0: separator, index } of text.matchAll(MEASURE_SEPARATOR)) {
    const name = text.slice(0, index);
    const suffix = text.slice(index + separator.length);
    const measure = suffix.length <= MAX_MEASURE_LENGTH ? readStandaloneMeasure(suffix) : null;
    if (
      measure &&
      !NUMBERED_NAME_START.test(name) &&
      !NAME_NUMBER_AND_FRACTION.test(measure.text)
    ) {
      return isTrailingMeasure(name, separator, measure) ? { name, measure, notes: [] } : null;
    }
  }
  return null;
}

/** Splits "45 ml gin" or "gin 45 ml" into its name and measure. Returns null for a name alone. */
export function splitMeasure(text: string): MeasuredName | null {
  return splitLeadingMeasure(text) ?? splitFruitMeasure(text) ?? splitTrailingMeasure(text);
}
