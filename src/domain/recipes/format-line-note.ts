import type { IngredientLine } from './recipe';

/** A note that already implies that the line is optional. */
const OPTIONAL_NOTE = /garnish|optional/i;

/** Returns the note of `line` and its optional marker, or an empty string when it has neither. */
export function formatLineNote({ note, isOptional }: IngredientLine): string {
  const needsMarker = isOptional && !OPTIONAL_NOTE.test(note);
  return [note.trim(), needsMarker && 'Optional'].filter(Boolean).join(' · ');
}
