import { cleanText, normalizeNumerals } from '@domain/parsing/clean-text';
import {
  NUMBER_PATTERN,
  parseNumberPhrase,
  RANGE_SEPARATOR_PATTERN,
} from '@domain/parsing/number-phrase';

const MAX_DURATION_SECONDS = 3600;
const SECONDS_BY_UNIT_INITIAL: Record<string, number> = { h: 3600, m: 60, s: 1 };

/** One number or range with its unit. Captures the lower bound, the unit and "and a half". */
const DURATION_TERM = new RegExp(
  // "A second" is an ordinal or an idiom, and "the 80s" and "1920s" are decades.
  String.raw`(?<![\w'’])(?!a second|(?<=the )\d0s|\d{4}s)` +
    `(${NUMBER_PATTERN})(?:(?:${RANGE_SEPARATOR_PATTERN}|(?<=between \\S+) and )${NUMBER_PATTERN})?` +
    '[ -]?(?:(?:more|full|extra|further|additional) )?' +
    String.raw`(hours?|hrs?|minutes?|mins?|seconds?|secs?|(?<=\d ?)[hms])(?![a-z&'’])( and a half)?`,
  'gi',
);
const SUM_SEPARATOR = /^(?: and)? ?$/i;
const RANGE_SEPARATOR = new RegExp(`^${RANGE_SEPARATOR_PATTERN}$`, 'i');

export interface StepDuration {
  seconds: number;
  /** The duration as the step writes it: "3–4 minutes". */
  label: string;
}

interface DurationSpan {
  seconds: number;
  unitSeconds: number;
  startIndex: number;
  endIndex: number;
}

function findTerms(text: string): DurationSpan[] {
  return Array.from(text.matchAll(DURATION_TERM), (match) => {
    const [termText, number = '', unit = '', extraHalf] = match;
    const unitSeconds = SECONDS_BY_UNIT_INITIAL[unit.charAt(0).toLowerCase()] ?? 0;
    const unitCount = (parseNumberPhrase(number) ?? 0) + (extraHalf ? 0.5 : 0);
    return {
      seconds: Math.round(unitCount * unitSeconds),
      unitSeconds,
      startIndex: match.index,
      endIndex: match.index + termText.length,
    };
  });
}

/** Merges the terms of a sum, "1 minute 30 seconds", and of a range, "30 seconds to 1 minute". */
function mergeTerms(text: string, terms: readonly DurationSpan[]): DurationSpan[] {
  const spans: DurationSpan[] = [];
  for (const term of terms) {
    const previousSpan = spans.at(-1);
    const separator = text.slice(previousSpan?.endIndex, term.startIndex);
    if (
      previousSpan &&
      term.unitSeconds < previousSpan.unitSeconds &&
      SUM_SEPARATOR.test(separator)
    ) {
      previousSpan.seconds += term.seconds;
      previousSpan.endIndex = term.endIndex;
    } else if (previousSpan && RANGE_SEPARATOR.test(separator)) {
      previousSpan.seconds = Math.min(previousSpan.seconds, term.seconds);
      previousSpan.endIndex = term.endIndex;
    } else {
      spans.push({ ...term });
    }
  }
  return spans;
}

/** Returns each duration of up to an hour in `stepText`, in order. A range gives its lower bound. */
export function findDurations(stepText: string): StepDuration[] {
  const text = normalizeNumerals(cleanText(stepText));
  return mergeTerms(text, findTerms(text))
    .filter(({ seconds }) => seconds > 0 && seconds <= MAX_DURATION_SECONDS)
    .map(({ seconds, startIndex, endIndex }) => ({
      seconds,
      label: text.slice(startIndex, endIndex),
    }));
}
