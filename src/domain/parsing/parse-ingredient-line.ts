import type { IngredientLine } from '@domain/recipes/recipe';
import { capitalize } from '@domain/text/capitalize';

import { cleanText, normalizeNumerals } from './clean-text';
import { removeListMarker } from './list-marker';
import { readStandaloneMeasure, type Measure } from './read-measure';
import { isMeasureOf, splitMeasure } from './split-measure';
import { splitSegments } from './split-segments';

const OPTIONAL_NOTE = /^optional$/i;
const TO_TASTE_NOTE = /^to taste$/i;
const NOTE_OF_OPTIONAL_LINE =
  /^(?:optional|if (?:desired|using|you like)|(?:(?:for|to|as) (?:the |an? )?)?(?:optional )?(?:garnish|decorat))/i;
const ADDITION_NOTE = /^(?:plus|more|extra)\b/i;
const FINAL_PERIOD = /(?<=[a-z)])\.$/;

interface LineParts {
  name: string;
  measure: Measure | null;
  notes: string[];
}

/** Takes the measure from one of `notes`, as in "Gin: 45 ml" and "Limes (2)". */
function extractMeasure(name: string, notes: string[]): LineParts {
  const measures = notes
    .flatMap((note) => readStandaloneMeasure(note) ?? [])
    .filter((measure) => isMeasureOf(measure, name));
  const measure = measures.find(({ hasUnit }) => hasUnit) ?? measures[0] ?? null;
  return { name, measure, notes: notes.filter((note) => note !== measure?.text) };
}

function splitLine(line: string): LineParts {
  const segments = splitSegments(line);
  const nameSegment = segments.find((segment) => !readStandaloneMeasure(segment));
  if (nameSegment === undefined) {
    return { name: line.replaceAll('\t', ' '), measure: null, notes: [] };
  }
  const otherSegments = segments.filter((segment) => segment !== nameSegment);
  const parts = splitMeasure(nameSegment);
  return parts
    ? { ...parts, notes: [...parts.notes, ...otherSegments] }
    : extractMeasure(nameSegment, otherSegments);
}

/** In "2 oz lime juice, plus a wedge, for garnish", only the addition is optional. */
function hasOptionalNote(notes: readonly string[]): boolean {
  const note = notes.find((text) => NOTE_OF_OPTIONAL_LINE.test(text) || ADDITION_NOTE.test(text));
  return NOTE_OF_OPTIONAL_LINE.test(note ?? '');
}

/**
 * Parses one typed or pasted ingredient. Words that no other field can represent, such as a range
 * or "a pinch", go to `note`. The result is schema-valid unless `text` is blank.
 */
export function parseIngredientLine(text: string): IngredientLine {
  const line = removeListMarker(normalizeNumerals(cleanText(text))).replace(FINAL_PERIOD, '');
  const { name, measure, notes } = splitLine(line);
  const amount = measure?.amount ?? null;
  // The unit to_taste hides the amount, so "1 tsp sugar, to taste" keeps its own unit.
  const isToTaste = amount === null && notes.some((note) => TO_TASTE_NOTE.test(note));
  const remainingNotes = notes.filter(
    (note) => !OPTIONAL_NOTE.test(note) && !(isToTaste && TO_TASTE_NOTE.test(note)),
  );
  return {
    name: capitalize(name.trim() || text.trim()),
    amount,
    unit: isToTaste ? 'to_taste' : (measure?.unit ?? 'piece'),
    note: [measure?.note, ...remainingNotes].filter(Boolean).join(', '),
    isOptional: hasOptionalNote(notes),
  };
}
