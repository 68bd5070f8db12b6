import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import * as favoriteButtonModule from '@presentation/components/recipes/favorite-button';
import * as recipeRowModule from '@presentation/components/recipes/recipe-row';
import { buildBuiltInRecipe, buildFavorite, buildPersonalRecipe } from '@test/builders';
import type { FakeServices } from '@test/fakes/fake-services';
import { openTab, pressButton, toggleCheckbox } from '@test/screens/actions';
import { mockListLayout } from '@test/screens/list-layout';
import { listRecipeNames } from '@test/screens/queries';
import { advanceTime, renderApp } from '@test/screens/render-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
}));

const limeade = buildBuiltInRecipe({ name: 'Limeade' });
const shikanji = buildBuiltInRecipe({ name: 'Shikanji' });
const porchLemonade = buildPersonalRecipe({ name: 'Porch Lemonade' });
const testData = {
  library: { recipes: [limeade, shikanji, buildBuiltInRecipe({ name: 'Citronnade' })] },
  recipes: [porchLemonade],
  favorites: [
    buildFavorite(limeade, { addedAt: '2026-06-01T12:00:00.000Z' }),
    buildFavorite(shikanji, { addedAt: '2026-06-03T12:00:00.000Z' }),
    buildFavorite(porchLemonade, { addedAt: '2026-06-02T12:00:00.000Z' }),
  ],
};
const NAMES_NEWEST_FIRST = ['Shikanji', 'Porch Lemonade', 'Limeade'];

async function renderFavorites(): Promise<FakeServices> {
  const services = await renderApp(testData);
  await openTab('Favorites');
  return services;
}

async function fireRowEvent(name: string, eventName: string, event?: unknown): Promise<void> {
  await act(async () => fireEvent(screen.getByRole('button', { name }), eventName, event));
  await advanceTime();
}

/** Fires the callback of a completed swipe, because the gesture needs native measurements. */
function swipeRow(name: string): Promise<void> {
  return fireRowEvent(name, 'swipeableWillOpen');
}

beforeAll(mockListLayout);

describe('the Favorites tab', () => {
  test('explains how to add the first favorite', async () => {
    await renderApp();

    await openTab('Favorites');

    expect(screen.getByText('Tap the star on any drink to save it here.')).toBeOnTheScreen();
  });

  test('lists built-in and personal favorites together, newest first', async () => {
    await renderFavorites();

    expect(listRecipeNames()).toEqual(NAMES_NEWEST_FIRST);
  });

  test('removes a swiped row', async () => {
    await renderFavorites();

    await swipeRow('Porch Lemonade');

    expect(listRecipeNames()).toEqual(['Shikanji', 'Limeade']);
  });

  test('removes a row through its screen reader action', async () => {
    await renderFavorites();
    const [action] = screen.getByRole('button', { name: 'Shikanji' }).props.accessibilityActions;

    await fireRowEvent('Shikanji', 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    });

    expect(action.label).toBe('Remove from Favorites');
    expect(listRecipeNames()).toEqual(['Porch Lemonade', 'Limeade']);
  });

  test('announces a removal', async () => {
    await renderFavorites();

    await toggleCheckbox('Favorite Limeade');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Removed Limeade');
  });

  test('restores a removed row at its position with Undo', async () => {
    await renderFavorites();
    await swipeRow('Porch Lemonade');

    await pressButton('Undo');

    expect(listRecipeNames()).toEqual(NAMES_NEWEST_FIRST);
  });

  test('restores a swiped row with a toast when the save fails', async () => {
    const { storage } = await renderFavorites();
    storage.remainingWriteCount = 0;

    await swipeRow('Porch Lemonade');

    expect(listRecipeNames()).toEqual(NAMES_NEWEST_FIRST);
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });
});

describe('the star', () => {
  const starLabel = 'Favorite Citronnade';
  const renderSpies = [
    jest.spyOn(recipeRowModule, 'RecipeRow'),
    jest.spyOn(favoriteButtonModule, 'FavoriteButton'),
  ];

  async function renderCategory(): Promise<FakeServices> {
    const services = await renderApp(testData);
    await pressButton('Lemonades');
    return services;
  }

  test('is checked before the save finishes', async () => {
    const { storage } = await renderCategory();
    void storage.killAfterWrites(0);

    await toggleCheckbox(starLabel);

    expect(screen.getByRole('checkbox', { name: starLabel })).toBeChecked();
  });

  test('triggers one light haptic impact', async () => {
    await renderCategory();
    jest.mocked(impactAsync).mockClear();

    await toggleCheckbox(starLabel);

    expect(jest.mocked(impactAsync).mock.calls).toEqual([[ImpactFeedbackStyle.Light]]);
  });

  test('reverts with a toast when the save fails', async () => {
    const { storage } = await renderCategory();
    storage.remainingWriteCount = 0;

    await toggleCheckbox(starLabel);

    expect(screen.getByRole('checkbox', { name: starLabel })).not.toBeChecked();
    expect(screen.getByText(/short of space/)).toBeOnTheScreen();
  });

  test('has the same state in Recipe Detail, the category and Favorites', async () => {
    await renderCategory();
    await pressButton('Citronnade');

    await toggleCheckbox(starLabel);

    await pressButton('Back');
    expect(screen.getByRole('checkbox', { name: starLabel })).toBeChecked();
    await pressButton('Back');
    await openTab('Favorites');
    expect(listRecipeNames()).toEqual(['Citronnade', ...NAMES_NEWEST_FIRST]);
  });

  test.each(['My Recipes', 'Favorites'])(
    're-renders no other row while the %s tab is mounted',
    async (tabName) => {
      await renderApp(testData);
      await openTab(tabName);
      await openTab('Browse');
      await pressButton('Lemonades');
      renderSpies.forEach((spy) => spy.mockClear());

      await toggleCheckbox(starLabel);

      const renderedNames = renderSpies.flatMap((spy) =>
        spy.mock.calls.map(([props]) => props.recipe.name),
      );
      expect([...new Set(renderedNames)]).toEqual(['Citronnade']);
    },
  );
});

test('two swipes in quick succession remove both rows', async () => {
  await renderFavorites();

  await act(async () =>
    fireEvent(screen.getByRole('button', { name: 'Shikanji' }), 'swipeableWillOpen'),
  );
  await swipeRow('Limeade');

  expect(listRecipeNames()).toEqual(['Porch Lemonade']);
});

test('a double tap on a star removes one row', async () => {
  await renderFavorites();

  await act(async () =>
    fireEvent.press(screen.getByRole('checkbox', { name: 'Favorite Shikanji' })),
  );
  await toggleCheckbox('Favorite Porch Lemonade');

  expect(listRecipeNames()).toEqual(['Porch Lemonade', 'Limeade']);
});
