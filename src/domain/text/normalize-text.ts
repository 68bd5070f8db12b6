import removeAccents from 'remove-accents';

const NORMALIZED_ASCII = /^[a-z0-9]+(?: [a-z0-9]+)*$/;
const NON_ASCII_RUN = /[^ -~]+/g;
const MAX_CACHED_RUN_LENGTH = 2;

// Only the marks that writers treat as optional: Latin, Greek and Cyrillic accents, and Hebrew and
// Arabic vowel points. In Devanagari, Thai and kana, a mark makes a different letter.
const ACCENTS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u0652]/g;
const INVISIBLE_CHARACTERS = /\u00ad|[\u200b-\u200f]|\u2060|\ufe0e|\ufe0f/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’ʻʼ´′]/g;
const TYPOGRAPHIC_QUOTES = /[“”„]/g;
const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2015\u2212]/g;

function foldNonAscii(text: string): string {
  const unaccentedText = text
    // NFKD would turn ´ into a space and a combining accent.
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC');

  // removeAccents folds the letters that have no decomposition, such as ø, đ and æ, except ß.
  return removeAccents(unaccentedText)
    .replaceAll('ß', 'ss')
    .replaceAll('ς', 'σ')
    .replace(TYPOGRAPHIC_QUOTES, '"')
    .replace(TYPOGRAPHIC_HYPHENS, '-');
}

const foldedRuns = new Map<string, string>();

/** Names repeat a few short runs such as "é", and `normalize` calls into Java on Android. */
function foldRun(run: string): string {
  if (run.length > MAX_CACHED_RUN_LENGTH) {
    return foldNonAscii(run);
  }
  const foldedRun = foldedRuns.get(run) ?? foldNonAscii(run);
  foldedRuns.set(run, foldedRun);
  return foldedRun;
}

/** Returns `text` in lowercase, without accents and apostrophes, and with every dash as "-". */
export function foldCharacters(text: string): string {
  return text.replace(NON_ASCII_RUN, foldRun).toLowerCase().replace(/['`]/g, '');
}

/**
 * Returns the key by which `text` is matched and sorted: lowercase, without accents and
 * apostrophes, and with one space in place of each run of hyphens and whitespace.
 */
export function normalizeText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (NORMALIZED_ASCII.test(lowercaseText)) {
    return lowercaseText;
  }
  return foldCharacters(text)
    .replace(/[\s-]+/g, ' ')
    .trim();
}

/** Returns the words of `normalizeText(text)`, which are none for blank text. */
export function getNormalizedWords(text: string): string[] {
  const key = normalizeText(text);
  return key === '' ? [] : key.split(' ');
}
