import { readStandaloneMeasure } from './read-measure';
import { readUnit } from './read-unit';

/** Applied in order, these move a remark that precedes the ingredient to the end of the line. */
const LEADING_REMARKS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/^optional(?:ly)?\b[\s:,–-]*(.+)/i, '$1, optional'],
  [/^(?:to )?garnish(?:es|ed)?\b(?: with\b)?[\s:–-]*(.+)/i, '$1, for garnish'],
  [/^(?:top|fill)(?: up| off)?(?: with\b|:)\s*(.+)/i, '$1, to top'],
  [/^((?:for|to) [^:]+):\s*(.+)/i, '$2, $1'],
];

const PARENTHETICAL = / ?\(+([^()]*)\)+/g;
// A comma between digits is a decimal separator, and a dash between numbers is a range.
const SEGMENT_SEPARATOR =
  /[\t;|]|:(?!\/\/)|(?<!\d),|,(?!\d)|(?<![\d¼-¾⅐-⅞]) [-–—=] | [-–—=] (?![\d¼-¾⅐-⅞])/;
const TRAILING_REMARK =
  /(?:^| )(?:(?:or |and |plus |\+ )?(?:more|extra) (?=for|to|as|if)|(?:or )?to (?:taste|top|fill|garnish|decorate|serve|finish|rim|rinse|float)\b|(?:or )?as (?:needed|required|desired|(?:a )?garnish)|for |if |cut in|such as |preferably |optional$|garnish$)/i;

function splitTrailingRemark(segment: string): string[] {
  const index = segment.search(TRAILING_REMARK);
  return index > 0 ? [segment.slice(0, index), segment.slice(index + 1)] : [segment];
}

/** Joins the amount cell and the unit cell of a spreadsheet row: "45", "ml". */
function joinMeasureCells(cells: readonly string[]): string[] {
  const segments: string[] = [];
  for (const cell of cells) {
    const followsAmount = readStandaloneMeasure(segments.at(-1) ?? '')?.hasUnit === false;
    const isUnitCell = followsAmount && readUnit(cell)?.text === cell;
    segments.push(isUnitCell ? `${segments.pop()} ${cell}` : cell);
  }
  return segments;
}

/**
 * Splits an ingredient line at its punctuation and remarks, with parentheticals last:
 * "1 (14 oz) can milk, chilled" gives "1 can milk", "chilled" and "14 oz".
 */
export function splitSegments(line: string): string[] {
  const reorderedLine = LEADING_REMARKS.reduce((text, remark) => text.replace(...remark), line);
  const parentheticals = Array.from(reorderedLine.matchAll(PARENTHETICAL), ([, text = '']) => text);
  const cells = [reorderedLine.replace(PARENTHETICAL, ''), ...parentheticals]
    .flatMap((text) => text.split(SEGMENT_SEPARATOR))
    .flatMap((segment) => splitTrailingRemark(segment.trim()))
    .filter((segment) => segment !== '');
  return joinMeasureCells(cells);
}
