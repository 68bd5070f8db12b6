import { cleanText, normalizeNumerals } from '@domain/parsing/clean-text';
import {
  NUMBER_PATTERN,
  parseNumberPhrase,
  RANGE_SEPARATOR_PATTERN,
} from '@domain/parsing/number-phrase';

const MAX_DURATION_SECONDS = 3600;
const SECONDS_BY_UNIT_INITIAL: Record<string, number> = { h: 3600, m: 60, s: 1 };

// "A second" is an ordinal or an idiom, and "the 80s" and "1920s" are decades.
const TERM_START_PATTERN = String.raw`(?<=^|[^\w'’]|\d[hm])(?!a second|(?<=the )\d0s\b|\d{4}s)`;
const LOWER_BOUND_PATTERN = String.raw`(?:(${NUMBER_PATTERN})(?::([0-5]\d))?|another(?= [hm]))`;
const UPPER_BOUND_PATTERN = String.raw`(?:${RANGE_SEPARATOR_PATTERN}|(?<=between \S+) and )${NUMBER_PATTERN}(?::\d\d)?`;
const FILLER_PATTERN = '[ -]?(?:(?:more|full|extra|further|additional) )?';
const UNIT_PATTERN = String.raw`(hours?|hrs?|minutes?|mins?|seconds?|secs?|(?<=\d ?)[hms])(?![a-z&'’])`;

/** Captures the lower bound, the 30 of "2:30 minutes", the unit and "and a half". */
const DURATION_TERM = new RegExp(
  `${TERM_START_PATTERN}${LOWER_BOUND_PATTERN}(?:${UPPER_BOUND_PATTERN})?` +
    `${FILLER_PATTERN}${UNIT_PATTERN}( and a half)?`,
  'gi',
);
const SUM_SEPARATOR = /^[.,]?(?: and)? ?$/i;
const RANGE_SEPARATOR = new RegExp(`^${RANGE_SEPARATOR_PATTERN}$`, 'i');

export interface StepDuration {
  seconds: number;
  /** The duration as the step writes it: "3–4 minutes". */
  label: string;
}

interface Span {
  seconds: number;
  unitSeconds: number;
  startIndex: number;
  endIndex: number;
}

function findTerms(text: string): Span[] {
  return Array.from(text.matchAll(DURATION_TERM), (match) => {
    const [termText, number = '1', sixtieths = '0', unit = '', extraHalf] = match;
    const unitSeconds = SECONDS_BY_UNIT_INITIAL[unit.charAt(0).toLowerCase()] ?? 0;
    const fraction = extraHalf ? 0.5 : Number(sixtieths) / 60;
    return {
      seconds: Math.round(((parseNumberPhrase(number) ?? 0) + fraction) * unitSeconds),
      unitSeconds,
      startIndex: match.index,
      endIndex: match.index + termText.length,
    };
  });
}

/** Returns the seconds of a sum such as "1 minute 30 seconds", or null for any other pair. */
function combineSum(first: Span, separator: string, second: Span): number | null {
  const isSum = SUM_SEPARATOR.test(separator) && second.unitSeconds < first.unitSeconds;
  return isSum ? first.seconds + second.seconds : null;
}

/** Returns the seconds of a range such as "30 seconds to 1 minute", or null for any other pair. */
function combineRange(first: Span, separator: string, second: Span): number | null {
  return RANGE_SEPARATOR.test(separator) ? Math.min(first.seconds, second.seconds) : null;
}

function mergeSpans(text: string, spans: readonly Span[], combine: typeof combineSum): Span[] {
  return spans.reduce<Span[]>((mergedSpans, span) => {
    const previous = mergedSpans.at(-1);
    const seconds =
      previous && combine(previous, text.slice(previous.endIndex, span.startIndex), span);
    return seconds
      ? [...mergedSpans.slice(0, -1), { ...previous, seconds, endIndex: span.endIndex }]
      : [...mergedSpans, span];
  }, []);
}

/**
 * Returns each distinct duration of up to an hour that `stepText` names, in order. A range gives
 * its lower bound.
 */
export function findDurations(stepText: string): StepDuration[] {
  const text = normalizeNumerals(cleanText(stepText));
  const sums = mergeSpans(text, findTerms(text), combineSum);
  return mergeSpans(text, sums, combineRange)
    .filter(({ seconds }) => seconds > 0 && seconds <= MAX_DURATION_SECONDS)
    .filter(
      (span, index, spans) => spans.findIndex(({ seconds }) => seconds === span.seconds) === index,
    )
    .map(({ seconds, startIndex, endIndex }) => ({
      seconds,
      label: text.slice(startIndex, endIndex),
    }));
}
