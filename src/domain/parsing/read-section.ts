import { cleanText } from './clean-text';
import { removeListMarker } from './list-marker';

type Section = 'ingredients' | 'steps';

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
const QUOTED_CELL = /(?<=^|[\t,;])"([^"]*)"(?=$|[\t,;])/g;
const MARKDOWN_HEADING = /^#+ (.+?):?$/;

const HEADING_END_PATTERN = String.raw`(?: ?\([^)]*\)| for \d[^:]*)?\s?(?::\s?|$)`;
const INGREDIENTS_HEADING = new RegExp(
  `^(?:ingredients?(?: list)?|(?:what )?you(?:['’]ll| will)? need|shopping list)${HEADING_END_PATTERN}`,
  'i',
);
const STEPS_HEADING = new RegExp(
  `^(?:steps|instructions?|directions?|method|preparation|procedure|how to make(?: it)?)${HEADING_END_PATTERN}`,
  'i',
);

const HORIZONTAL_RULE = /^[-–—=_*#|:;,.\s]*$/;
const TABLE_HEADER =
  /^[#|\s]*(?:(?:ingredients?|name|item|amount|quantity|qty|measure|units?|notes?|step|instructions?|description)(?: ?[\t|,;] ?|$)){2,}\D*$/i;
const CODE_FENCE = /^```\w*$/;
const RECIPE_SITE_CONTROLS = /^(?:(?:[\d/.½]+x ?){2,}|us customary\W*metric|advertisement)$/i;
const IGNORED_LINES = [HORIZONTAL_RULE, TABLE_HEADER, CODE_FENCE, RECIPE_SITE_CONTROLS];

/** Returns the section that `line` starts, and the text that follows the heading on that line. */
function readHeading(line: string): { section: Section; content: string } | null {
  const text = removeListMarker(line);
  if (INGREDIENTS_HEADING.test(text)) {
    return { section: 'ingredients', content: text.replace(INGREDIENTS_HEADING, '') };
  }
  if (STEPS_HEADING.test(text)) {
    return { section: 'steps', content: text.replace(STEPS_HEADING, '') };
  }
  return null;
}

/**
 * Returns the cleaned, non-blank lines of `text` under the heading of `section`, so that a whole
 * recipe can be pasted. Without such lines, returns those that precede every heading.
 */
export function readSection(text: string, section: Section): string[] {
  const linesBySection: Record<Section, string[]> = { ingredients: [], steps: [] };
  const leadingLines: string[] = [];
  let currentLines = leadingLines;
  for (const rawLine of text.split(LINE_BREAK)) {
    const line = cleanText(rawLine).replace(QUOTED_CELL, '$1').replace(MARKDOWN_HEADING, '$1:');
    const heading = readHeading(line);
    if (heading) {
      currentLines = linesBySection[heading.section];
    }
    const content = heading?.content ?? line;
    if (!IGNORED_LINES.some((pattern) => pattern.test(content))) {
      currentLines.push(content);
    }
  }
  return linesBySection[section].length > 0 ? linesBySection[section] : leadingLines;
}
