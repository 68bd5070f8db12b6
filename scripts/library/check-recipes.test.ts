import { buildIngredientLine, buildRecipeContent } from '@test/builders';
import { buildLine, ICE_LINE, TEST_CATALOG } from '@test/library-fixtures';

import { checkRecipes } from './check-recipes';
import { illustrationSpecSchema, type IllustrationSpec } from './illustration-spec';
import { formatProblem } from './problem';
import type { RecipeSource } from './read-recipe-sources';

type Overrides = Partial<RecipeSource>;

function buildSpec(overrides: Partial<IllustrationSpec> = {}): IllustrationSpec {
  return illustrationSpecSchema.parse({ colors: ['#DDEEAA'], texture: 'clear', ...overrides });
}

function buildSteps(firstStep: string): string[] {
  return [firstStep, 'Pour.', 'Serve.'];
}

function buildSource(id: string, overrides: Overrides): RecipeSource {
  return {
    ...buildRecipeContent({ name: id, servingTip: `Tip for ${id}.`, info: `About ${id}.` }),
    id,
    filePath: `${id}.yaml`,
    aliases: [],
    sourceId: 'original',
    tags: ['Citrus', 'Summer'],
    glass: 'Highball',
    ingredients: [buildLine('lime juice', 30), buildLine('soda water', 150)],
    steps: buildSteps(`Mix ${id}.`),
    illustrationSpec: buildSpec(),
    ...overrides,
  };
}

function listProblems(...recipes: RecipeSource[]): string[] {
  return checkRecipes(recipes, TEST_CATALOG).map(formatProblem);
}

test.each<[string, Overrides]>([
  [
    'ingredients[0].name: "jin" is not in the ingredient catalog (closest: "gin")',
    { category: 'cocktail', ingredients: [buildLine('jin', 30)] },
  ],
  ['ingredients[0].amount: is required', { ingredients: [buildLine('milk', null)] }],
  ['ingredients[0].amount: must be omitted', { ingredients: [buildLine('ice', 1, 'to_taste')] }],
  ['steps: expected 3 to 7 steps, received 2', { steps: ['Mix.', 'Serve.'] }],
  ['steps: expected 3 to 7 steps, received 8', { steps: Array<string>(8).fill('Mix.') }],
  ['steps[0]: contains the amount "22.5 ml"', { steps: buildSteps('Add 22.5 ml of soda.') }],
  ['steps[0]: contains the amount "½ cup"', { steps: buildSteps('Add ½ cup of soda.') }],
  [
    'ingredients[0].note: contains the amount "50g"',
    { ingredients: [buildIngredientLine({ name: 'egg', note: 'about 50g' })] },
  ],
  ['steps[0]: must give each temperature', { steps: buildSteps('Heat to 80°C.') }],
  ['info: must give each temperature', { info: 'Best at 140°F.' }],
  ['tags: expected 2 to 5 tags, received 1', { tags: ['Sour'] }],
  ['tags: expected 2 to 5 tags', { tags: ['Sour', 'Hot', 'Iced', 'Tiki', 'Soda', 'Fall'] }],
  ['tags: "Zesty" is not in TAGS', { tags: ['Sour', 'Zesty'] }],
  ['tags: "Sour" is repeated', { tags: ['Sour', 'Sour'] }],
  [
    'ingredients: "gin" contains alcohol',
    { category: 'mocktail', ingredients: [buildLine('gin', 1, 'dash')] },
  ],
  ['ingredients: a cocktail must contain alcohol', { category: 'cocktail' }],
  ['ingredients: estimated strength 65%', { ingredients: [buildLine('absinthe', 30)] }],
  ['ingredients: 100 ml of pure alcohol', { ingredients: [buildLine('rum', 250)] }],
  ['glass: 180 ml per serving exceeds the 70 ml limit', { glass: 'Shot glass' }],
  ['glass: 900 ml per serving', { glass: 'Pitcher', ingredients: [buildLine('water', 900)] }],
  ['glass: 600 ml per serving', { ingredients: [buildLine('pineapple', 600, 'g')] }],
  [
    'glass: 380 ml per serving exceeds the 320 ml limit of Highball with ice',
    {
      ingredients: [buildLine('water', 380), ICE_LINE],
      illustrationSpec: buildSpec({ ice: 'cubed' }),
    },
  ],
])('reports %s', (expected, overrides) => {
  const problems = listProblems(buildSource('fizz', overrides));

  expect(problems).toEqual([expect.stringContaining(`fizz.yaml: fizz: ${expected}`)]);
});

test.each<[string, Overrides]>([
  ['both temperature scales', { steps: buildSteps('Heat to 90–95°C (195–205°F).') }],
  ['times and lengths in a step', { steps: buildSteps('Whisk 30 seconds for 1 cm of foam.') }],
  [
    'juiced produce',
    { ingredients: [buildLine('pineapple', 600, 'g')], steps: buildSteps('Use a juicer.') },
  ],
  ['coffee grounds', { ingredients: [buildLine('coffee', 30, 'g'), buildLine('water', 400)] }],
  ['a simmered drink', { ingredients: [buildLine('water', 600)], steps: buildSteps('Simmer.') }],
  ['a pitcher for 6', { glass: 'Pitcher', servings: 6, ingredients: [buildLine('water', 1800)] }],
])('accepts %s', (_description, overrides) => {
  expect(listProblems(buildSource('fizz', overrides))).toEqual([]);
});

test.each([
  ['Kid-friendly', 'rum'],
  ['Zero proof', 'rum'],
  ['Plant-based', 'milk'],
  ['Plant-based', 'egg'],
  ['Plant-based', 'honey syrup'],
])('refuses the tag %s with %s', (tag, name) => {
  const recipe = buildSource('fizz', { tags: ['Sour', tag], ingredients: [buildLine(name, 30)] });

  expect(listProblems(recipe)).toEqual([
    `fizz.yaml: fizz: tags: "${tag}" conflicts with the ingredient "${name}"`,
  ]);
});

describe('illustrationSpec', () => {
  function listSpecProblems(spec: Partial<IllustrationSpec>, ingredientName: string): string[] {
    const ingredients = [buildLine(ingredientName, 1, 'piece')];
    return listProblems(buildSource('fizz', { ingredients, illustrationSpec: buildSpec(spec) }));
  }

  test.each<[Partial<IllustrationSpec>, string, string]>([
    [{ garnishes: ['lime-wheel'] }, 'lime juice', 'garnishes'],
    [{ garnishes: ['cinnamon-stick'] }, 'ground cinnamon', 'garnishes'],
    [{ inclusions: ['apple'] }, 'pineapple', 'inclusions'],
    [{ rim: 'salt' }, 'sugar', 'rim'],
    [{ ice: 'cubed' }, 'ice cream', 'ice'],
  ])('refuses %j with only %s listed', (spec, ingredientName, field) => {
    expect(listSpecProblems(spec, ingredientName)).toEqual([
      expect.stringContaining(`illustrationSpec.${field}: `),
    ]);
  });

  test.each<[Partial<IllustrationSpec>, string]>([
    [{ garnishes: ['lime-wheel'] }, 'lime'],
    [{ garnishes: ['melon'] }, 'cantaloupe'],
    [{ inclusions: ['strawberry'] }, 'strawberries'],
    [{ rim: 'sugar' }, 'sugar'],
    [{ ice: 'cubed' }, 'ice'],
  ])('accepts %j with %s listed', (spec, ingredientName) => {
    expect(listSpecProblems(spec, ingredientName)).toEqual([]);
  });
});

test.each<[string, Overrides]>([
  ['id', { id: 'fizz' }],
  ['name', { name: 'FÍZZ' }],
  ['aliases[0]', { aliases: ['Fizz'] }],
  ['info', { info: 'About fizz.' }],
  ['servingTip', { servingTip: 'Tip for fizz.' }],
  ['steps', { steps: buildSteps('Mix fizz.') }],
  [
    'ingredients',
    { servings: 2, ingredients: [buildLine('club soda', 300), buildLine('lime juice', 60)] },
  ],
])('reports duplicate %s in both files', (field, overrides) => {
  const duplicate = buildSource('cooler', { ingredients: [buildLine('milk', 200)], ...overrides });

  expect(listProblems(buildSource('fizz', {}), duplicate)).toEqual([
    expect.stringContaining(`duplicates ${field} of ${duplicate.id} in cooler.yaml`),
    expect.stringContaining(`cooler.yaml: ${duplicate.id}: ${field}: duplicates`),
  ]);
});
