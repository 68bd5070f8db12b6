import { foldCharacters } from '@domain/text/normalize-text';

const APOSTROPHE_PATTERN = /['’]/g;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const ASCII_WORD_PATTERN = /^[a-z0-9]+$/;

/** File systems allow 255 bytes in a name, and a code point takes up to 4. */
const MAX_SLUG_CODE_POINTS = 60;

/** Folding would misspell a word in another script: "чай" would become "чаи". */
function foldLatinWord(word: string): string {
  const foldedWord = foldCharacters(word);
  return ASCII_WORD_PATTERN.test(foldedWord) ? foldedWord : word.toLowerCase();
}

/** Returns the slug of `recipeName` with the extension .pdf. Letters of every script are kept. */
export function createPdfFileName(recipeName: string): string {
  const words = recipeName.replace(APOSTROPHE_PATTERN, '').match(WORD_PATTERN) ?? ['recipe'];
  const slug = words.map(foldLatinWord).join('-');
  const truncatedSlug = Array.from(slug).slice(0, MAX_SLUG_CODE_POINTS).join('');
  return `${truncatedSlug.replace(/-$/, '')}.pdf`;
}
