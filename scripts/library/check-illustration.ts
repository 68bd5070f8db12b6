import type { IngredientCategory } from '@domain/ingredients/ingredient';
import { isIceLine, type ResolvedLine } from '@domain/recipes/resolved-line';

import type { Garnish, IllustrationSpec, Inclusion } from './illustration-spec';
import { matchesKeyword } from './ingredient-keywords';
import type { FieldProblem } from './problem';
import type { RecipeSource } from './read-recipe-sources';

type Decoration = Garnish | Inclusion | NonNullable<IllustrationSpec['rim']>;

/** The ingredients that a drawing also depicts, besides the one that it is named after. */
const ADDITIONAL_KEYWORDS: Record<string, readonly string[]> = {
  chili: ['cayenne'],
  crumbs: ['cookie', 'cracker', 'ladyfinger', 'meringue', 'wafer', 'coconut'],
  'green chili': ['jalapeño'],
  jelly: ['gelatin', 'agar'],
  lime: ['calamansi'],
  melon: ['cantaloupe'],
  orange: ['tangerine', 'kumquat'],
  peach: ['nectarine', 'apricot'],
  seeds: ['flaxseed', 'passion fruit', 'dragon fruit', 'kiwi'],
};

const LIQUID_CATEGORIES: readonly IngredientCategory[] = [
  'juices',
  'mixers',
  'spirits',
  'liqueurs',
  'wine-and-beer',
];
const PROCESSED_NAME_PATTERN =
  /^ground |\b(syrup|cordial|jam|curd|marmalade|brine|oil|vinegar|water|ice cream|sorbet|sherbet)$/;

/** Checks that the illustration shows only what the ingredient lines list. */
export function checkIllustration(
  { illustrationSpec }: RecipeSource,
  lines: readonly ResolvedLine[],
): FieldProblem[] {
  const { garnishes, inclusions, rim, ice } = illustrationSpec;
  const solidLines = lines.filter(isSolidLine);
  const problems = [
    ...garnishes.flatMap((garnish) => checkDecoration('garnishes', garnish, solidLines)),
    ...inclusions.flatMap((inclusion) => checkDecoration('inclusions', inclusion, solidLines)),
    ...(rim === undefined ? [] : checkDecoration('rim', rim, solidLines)),
  ];
  if (ice !== undefined && !lines.some(isIceLine)) {
    problems.push({
      field: 'illustrationSpec.ice',
      message: `"${ice}" requires an ingredient line for ice`,
    });
  }
  return problems;
}

function checkDecoration(
  field: string,
  decoration: Decoration,
  solidLines: readonly ResolvedLine[],
): FieldProblem[] {
  const subject = decoration.replace(/-(wheel|wedge|twist|stick)$/, '').replaceAll('-', ' ');
  const keywords = [subject, ...(ADDITIONAL_KEYWORDS[subject] ?? [])];
  const isListed = solidLines.some(({ ingredient }) =>
    keywords.some((keyword) => matchesKeyword(ingredient, keyword)),
  );
  if (isListed) {
    return [];
  }
  const message = `"${decoration}" requires an ingredient line for ${keywords.join(' or ')} in solid form`;
  return [{ field: `illustrationSpec.${field}`, message }];
}

/** Lime juice does not provide a lime wheel, nor ground cinnamon a cinnamon stick. */
function isSolidLine({ ingredient }: ResolvedLine): boolean {
  return (
    !LIQUID_CATEGORIES.includes(ingredient.ingredientCategory) &&
    !PROCESSED_NAME_PATTERN.test(ingredient.name)
  );
}
