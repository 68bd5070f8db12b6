import { readMeasure, readStandaloneMeasure } from './read-measure';
import { readUnit } from './read-unit';

/** Applied in order, these move a remark that precedes the ingredient to the end of the line. */
const LEADING_REMARKS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/^optional(?:ly)?\b[\s:,–-]*(.+)/i, '$1, optional'],
  [/^(?:to )?garnish(?:es|ed)?\b(?: with\b)?[\s:–-]*(.+)/i, '$1, for garnish'],
  [/^(?:top|fill)(?:(?: up| off)?(?: with\b|:)| up\b)\s*(.+)/i, '$1, to top'],
  [/^((?:for|to) [^:]+):\s*(.+)/i, '$2, $1'],
];

const PARENTHETICAL = / ?\({1,2}((?:[^()]|\([^()]*\))*)\){1,2}/g;
// A comma between digits is a decimal separator, and a dash before a number can be a range.
const SEGMENT_SEPARATOR = /[\t;|]|(?<!\d)[,:](?!\/)|[,:](?![\d/])| [-–—=] (?![\d.¼-¾⅐-⅞])/;
const TRAILING_REMARK = new RegExp(
  `(?:^| )(?:${[
    String.raw`(?:or |and |plus |\+ )?(?:more|extra) (?:for|to|as|if)\b`,
    String.raw`(?:or )?to (?:taste|top|fill|garnish|decorate|serve|finish|rim|rinse|float)\b`,
    '(?:or )?as (?:needed|required|desired|(?:a )?garnish)',
    '(?<!and |then )(?:for|if|cut in|cut into|such as|preferably) ',
    String.raw`(?<=[a-z] )or [\d¼-¾⅐-⅞]`,
    '(?:optional|garnish|top up|or more)$',
  ].join('|')})`,
  'i',
);

const MEASURE_CONTINUATION = /^(?:plus|or) [\d¼-¾⅐-⅞]/i;
const ADJECTIVES =
  /^(?:(?:fresh|ripe|large|medium|small|strong|hot|cold|frozen|freshly|finely|\w+[^e\W]ed)(?:,? |$))+$/i;

function splitTrailingRemark(segment: string): string[] {
  const index = segment.search(TRAILING_REMARK);
  return index > 0 ? [segment.slice(0, index), segment.slice(index + 1)] : [segment];
}

function isUnit(text: string): boolean {
  return readUnit(text)?.text === text;
}

function isAmount(text: string): boolean {
  return readStandaloneMeasure(text)?.hasUnit === false;
}

/** Returns the segment that two adjacent fragments form, or null when they are separate. */
function joinPair(first: string, second: string): string | null {
  // Spreadsheet cells: "45" and "ml", in either order.
  if (isAmount(first) && isUnit(second)) {
    return `${first} ${second}`;
  }
  if (isUnit(first) && isAmount(second)) {
    return `${second} ${first}`;
  }
  // "1 cup" and "plus 1 tbsp sugar".
  if (MEASURE_CONTINUATION.test(second) && readStandaloneMeasure(first)) {
    return `${first} ${second}`;
  }
  // "2 large" and "ripe bananas".
  return ADJECTIVES.test(readMeasure(first)?.remainingText ?? first) ? `${first}, ${second}` : null;
}

function joinFragments(fragments: readonly string[]): string[] {
  return fragments.reduce<string[]>((segments, fragment) => {
    const segment = joinPair(segments.at(-1) ?? '', fragment);
    return segment === null ? [...segments, fragment] : [...segments.slice(0, -1), segment];
  }, []);
}

/**
 * Splits an ingredient line at its punctuation and remarks, with parentheticals last:
 * "1 (14 oz) can milk, chilled" gives "1 can milk", "chilled" and "14 oz".
 */
export function splitSegments(line: string): string[] {
  const reorderedLine = LEADING_REMARKS.reduce((text, remark) => text.replace(...remark), line);
  const parentheticals = Array.from(reorderedLine.matchAll(PARENTHETICAL), ([, text = '']) => text);
  const fragments = [reorderedLine.replace(PARENTHETICAL, ''), ...parentheticals]
    .flatMap((text) => text.split(SEGMENT_SEPARATOR))
    .flatMap((segment) => splitTrailingRemark(segment.trim()))
    .filter((segment) => segment !== '');
  return joinFragments(fragments);
}
