import { foldCharacters } from './normalize-text';

/** UTF-16 offsets, with `end` exclusive. */
interface TextRange {
  start: number;
  end: number;
}

export interface HighlightedText {
  text: string;
  /** Ascending and disjoint. */
  ranges: TextRange[];
}

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

interface FoldedText {
  key: string;
  /** The range of the original text that each code unit of `key` came from. */
  sourceRanges: TextRange[];
}

const CHARACTER_WITH_ACCENTS = /[\s\S][\u0300-\u036f]*/gu;

function foldText(text: string): FoldedText {
  let key = '';
  const sourceRanges: TextRange[] = [];
  let start = 0;
  for (const character of text.match(CHARACTER_WITH_ACCENTS) ?? []) {
    const end = start + character.length;
    // Hyphens are dropped, so that the word "b52" is found in "B-52".
    key += foldCharacters(character).replace('-', '');
    while (sourceRanges.length < key.length) {
      sourceRanges.push({ start, end });
    }
    start = end;
  }
  return { key, sourceRanges };
}

/** Returns the first occurrence of `word`, preferring one at the start of a word. */
function findWordRange({ key, sourceRanges }: FoldedText, word: string): TextRange | undefined {
  const wordStartIndex = ` ${key}`.indexOf(` ${word}`);
  const startIndex = wordStartIndex >= 0 ? wordStartIndex : key.indexOf(word);
  const firstRange = sourceRanges[startIndex];
  const lastRange = sourceRanges[startIndex + word.length - 1];
  return firstRange && lastRange && { start: firstRange.start, end: lastRange.end };
}

function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

/** Locates each of the normalized `words` in the original, unnormalized `text`. */
export function highlightText(text: string, words: readonly string[]): HighlightedText {
  if (words.length === 0) {
    return { text, ranges: [] };
  }
  const foldedText = foldText(text);
  const ranges = words.flatMap((word) => findWordRange(foldedText, word) ?? []);
  return { text, ranges: mergeRanges(ranges) };
}

/** Splits `text` at the bounds of `ranges` into non-empty segments, for rendering. */
export function splitHighlightedText({ text, ranges }: HighlightedText): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== '');
}
