import { normalizeDigits } from 'numeric-quantity';

// The zero-width joiners are not listed, because emoji and several scripts need them.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\ufffc]/g;
const WHITESPACE_RUN = /\s+/g;
const MARKDOWN_EMPHASIS = /\*\*|__/g;

const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]+/g;
const SUPERSCRIPT_FRACTION = / ?([⁰¹²³⁴-⁹]+[⁄/][₀-₉]+)/g;
const FRACTION_SLASH = /[\u2044\u2215]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/**
 * Returns `text` without invisible characters and Markdown emphasis. Each run of whitespace becomes
 * one space, or one tab if it contains a tab, since tabs separate spreadsheet cells.
 */
export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(MARKDOWN_EMPHASIS, '')
    .replace(WHITESPACE_RUN, (whitespace) => (whitespace.includes('\t') ? '\t' : ' '))
    .trim();
}

/**
 * Returns `text` with ASCII digits, separators and slashes. Applying NFKC to all of `text` would
 * turn "1½" into "11⁄2".
 */
export function normalizeNumerals(text: string): string {
  return normalizeDigits(text)
    .replace(FULL_WIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'))
    .replace(SUPERSCRIPT_FRACTION, (_, fraction: string) => ` ${fraction.normalize('NFKC')}`)
    .replace(FRACTION_SLASH, '/')
    .replaceAll(ARABIC_DECIMAL_SEPARATOR, '.')
    .trim();
}
