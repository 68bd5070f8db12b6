import { buildIngredientLine, buildRecipeContent } from '@test/builders';
import { buildDrink, SEARCH_CATALOG } from '@test/search-fixtures';

import { formatInlineName, summarizeIngredients } from './ingredient-summary';

describe('formatInlineName', () => {
  test.each([
    ['Lime juice', 'lime juice'],
    ['Club soda', 'club soda'],
    ['Fresh mint', 'fresh mint'],
    ['Lime Juice', 'lime juice'],
    ['LIME JUICE', 'lime juice'],
  ])('lowercases the common noun "%s"', (name, expected) => {
    expect(formatInlineName(SEARCH_CATALOG, name)).toBe(expected);
  });

  test.each(['Campari', 'London dry gin'])('keeps the capital of the proper noun "%s"', (name) => {
    expect(formatInlineName(SEARCH_CATALOG, name)).toBe(name);
  });

  test('keeps a name that is not in the catalog as typed', () => {
    expect(formatInlineName(SEARCH_CATALOG, 'June’s cordial')).toBe('June’s cordial');
  });
});

describe('summarizeIngredients', () => {
  test.each([
    ['the first three names', ['Rum', 'Lime juice', 'Mint', 'Sugar'], 'Rum, lime juice, mint'],
    ['neither water nor ice', ['Ice', 'Gin', 'Water', 'Campari'], 'Gin, Campari'],
    ['water and ice when there is nothing else', ['Water', 'Ice'], 'Water, ice'],
    ['a repeated name once', ['Sugar', 'Lemon', 'Sugar'], 'Sugar, lemon'],
  ])('lists %s', (_description, names, expected) => {
    expect(summarizeIngredients(buildDrink('Cooler', ...names), SEARCH_CATALOG)).toBe(expected);
  });

  test('omits optional lines', () => {
    const recipe = buildRecipeContent({
      ingredients: [
        buildIngredientLine({ name: 'Mint', isOptional: true }),
        buildIngredientLine({ name: 'Gin' }),
      ],
    });

    expect(summarizeIngredients(recipe, SEARCH_CATALOG)).toBe('Gin');
  });
});
