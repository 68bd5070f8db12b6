import { buildIngredientLine } from '@test/builders';

import { formatLineNote } from './format-line-note';

test.each([
  ['', ''],
  [' Chilled ', 'Chilled'],
])('formats the note "%s" of a required line as "%s"', (note, expected) => {
  expect(formatLineNote(buildIngredientLine({ note }))).toBe(expected);
});

test.each([
  ['', 'Optional'],
  [' ', 'Optional'],
  ['Chilled', 'Chilled · Optional'],
])('marks an optional line with the note "%s"', (note, expected) => {
  expect(formatLineNote(buildIngredientLine({ note, isOptional: true }))).toBe(expected);
});

test.each(['To garnish', 'Optional, for foam'])('omits the marker that "%s" implies', (note) => {
  expect(formatLineNote(buildIngredientLine({ note, isOptional: true }))).toBe(note);
});
