import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { SIZES } from '@presentation/theme/tokens';
import { buildBuiltInRecipe, buildPersonalRecipe } from '@test/builders';
import { chooseOption, pressButton } from '@test/screens/actions';
import { mockListLayout, ROW_HEIGHT, VIEWPORT_ROW_COUNT } from '@test/screens/list-layout';
import { listRecipeNames } from '@test/screens/queries';
import { renderApp } from '@test/screens/render-app';

beforeAll(mockListLayout);

describe('a short category', () => {
  beforeEach(async () => {
    await renderApp({
      library: {
        recipes: [
          buildBuiltInRecipe({ name: 'Zombie', category: 'party', prepMinutes: 5 }),
          buildBuiltInRecipe({ name: 'Bellini', category: 'party', prepMinutes: 2 }),
          buildBuiltInRecipe({
            name: 'Äpfelpunsch',
            category: 'party',
            prepMinutes: 30,
            tags: ['Hot'],
          }),
          buildBuiltInRecipe({ name: 'Latte', category: 'coffee', tags: ['Hot'] }),
        ],
      },
      recipes: [
        buildPersonalRecipe({ name: 'Čaj', category: 'party', prepMinutes: 10, tags: ['Hot'] }),
      ],
    });
    await pressButton('Party');
  });

  test('lists its built-in and personal recipes A-Z', () => {
    expect(listRecipeNames()).toEqual(['Äpfelpunsch', 'Bellini', 'Čaj', 'Zombie']);
  });

  test('marks only the personal recipe as "My recipe"', () => {
    expect(screen.getByRole('button', { name: 'My recipe' })).toHaveTextContent(/^Čaj/);
  });

  test('sorts by prep time', async () => {
    await pressButton('Sort by: A–Z');
    await chooseOption('Prep time');

    expect(listRecipeNames()).toEqual(['Bellini', 'Zombie', 'Čaj', 'Äpfelpunsch']);
  });

  test('filters by a tag chip', async () => {
    await chooseOption('Hot');

    expect(listRecipeNames()).toEqual(['Äpfelpunsch', 'Čaj']);
  });

  test('announces the result count of a tag chip', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await chooseOption('Hot');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('2 drinks');
  });
});

describe('a category of 300 drinks', () => {
  const recipesPerLetter = 100;
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  beforeEach(async () => {
    const recipes = ['Apple', 'Mango', 'Yuzu'].flatMap((flavor) =>
      Array.from({ length: recipesPerLetter }, (_, index) =>
        buildBuiltInRecipe({ name: `${flavor} ${index}`, category: 'lemonade' }),
      ),
    );
    await renderApp({ library: { recipes } });
    await pressButton('Lemonades');
    scrollTo.mockClear();
  });

  test('mounts between one and three viewports of rows', () => {
    const rowCount = listRecipeNames().length;

    expect(rowCount).toBeGreaterThanOrEqual(VIEWPORT_ROW_COUNT);
    expect(rowCount).toBeLessThanOrEqual(3 * VIEWPORT_ROW_COUNT);
  });

  test('scrolls the first drink of a chosen letter to just below the header', async () => {
    await pressButton('Jump to a letter');
    await pressButton('M');

    expect(scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: recipesPerLetter * ROW_HEIGHT - SIZES.header }),
    );
  });

  test('keeps its scroll offset after returning from a recipe', async () => {
    await pressButton('Apple 1');
    await pressButton('Back');

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
