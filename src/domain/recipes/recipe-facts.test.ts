import { buildIngredientLine, buildIngredientLines, buildRecipeContent } from '@test/builders';
import { buildLine, ICE_LINE, TEST_CATALOG } from '@test/library-fixtures';

import type { IngredientLine } from './recipe';
import { deriveRecipeFacts, type RecipeFacts } from './recipe-facts';

function deriveFacts(
  ingredients: IngredientLine[],
  steps: string[] = ['Pour.'],
): RecipeFacts | null {
  return deriveRecipeFacts(buildRecipeContent({ ingredients, steps }), TEST_CATALOG);
}

test('returns null when an ingredient is not in the catalog', () => {
  expect(deriveFacts(buildIngredientLines('gin', 'house cordial'))).toBeNull();
});

test('reports no alcohol, allergen or caffeine for a lime soda', () => {
  const facts = deriveFacts(buildIngredientLines('Lime juice', 'Club soda'));

  expect(facts).toEqual({
    isAlcoholic: false,
    strengthPercent: null,
    allergens: [],
    hasCaffeine: false,
  });
});

test('lists each allergen once', () => {
  expect(deriveFacts(buildIngredientLines('milk', 'ice cream'))?.allergens).toEqual([
    'milk',
    'egg',
  ]);
});

test('reports caffeine when one ingredient has it', () => {
  expect(deriveFacts(buildIngredientLines('milk', 'coffee'))?.hasCaffeine).toBe(true);
});

test('counts an optional spirit as alcohol', () => {
  const lines = [buildLine('milk', 200), buildIngredientLine({ name: 'rum', isOptional: true })];

  expect(deriveFacts(lines)?.isAlcoholic).toBe(true);
});

describe('strengthPercent', () => {
  test.each([
    {
      name: 'Mojito',
      lines: [
        buildLine('rum', 45),
        buildLine('lime juice', 20),
        buildLine('sugar', 2, 'tsp'),
        buildLine('soda water', 60),
      ],
      step: 'Fill with ice and stir.',
      expected: 11,
    },
    {
      name: 'Negroni',
      lines: [buildLine('gin', 1, 'oz'), buildLine('campari', 3, 'cl'), buildLine('vermouth', 30)],
      step: 'Stir with ice and strain.',
      expected: 21,
    },
    {
      name: 'Dry Martini',
      lines: [buildLine('gin', 60), buildLine('vermouth', 10)],
      step: 'Stir with ice and strain.',
      expected: 30,
    },
  ])('is $expected for a $name', ({ lines, step, expected }) => {
    expect(deriveFacts([...lines, ICE_LINE], [step])?.strengthPercent).toBe(expected);
  });

  test.each([
    [['Stir and serve.'], 40],
    [['Shake, then pour over ice cream.'], 40],
    [['Pour over ice.'], 33],
    [['Blend until smooth.', 'Pour over ice.'], 33],
    [['Add ice and stir.', 'Strain.'], 32],
    [['Shake with ice.'], 31],
    [['Blend with ice.'], 22],
  ])('of rum after the steps %j is %i', (steps, expected) => {
    expect(deriveFacts([buildLine('rum', 60)], steps)?.strengthPercent).toBe(expected);
  });

  test('counts all measured ice in a blended drink', () => {
    const lines = [buildLine('rum', 50), buildLine('ice', 150, 'g')];

    expect(deriveFacts(lines, ['Blend everything.'])?.strengthPercent).toBe(10);
  });

  test('is at least 1 for a trace of alcohol', () => {
    const lines = [buildLine('soda water', 300), buildLine('absinthe', 1, 'dash')];

    expect(deriveFacts(lines)?.strengthPercent).toBe(1);
  });

  test.each([
    buildLine('rum', null, 'to_taste'),
    buildLine('rum', null),
    buildLine('rum', 1, 'piece'),
  ])('is null for a spirit with amount $amount and unit $unit', (line) => {
    expect(deriveFacts([buildLine('gin', 30), line])).toMatchObject({
      isAlcoholic: true,
      strengthPercent: null,
    });
  });
});
