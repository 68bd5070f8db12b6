import { screen } from '@testing-library/react-native';

import { buildBuiltInRecipe, buildPersonalRecipe } from '@test/builders';
import {
  deleteOpenRecipe,
  fillField,
  openPersonalRecipe,
  openTab,
  pressButton,
} from '@test/screens/actions';
import { listRecipeNames } from '@test/screens/queries';
import { renderApp } from '@test/screens/render-app';

const library = {
  updatedAt: '2026-06-01T12:00:00.000Z',
  recipes: ['Limeade', 'Shikanji'].map((name) =>
    buildBuiltInRecipe({ name, category: 'lemonade' }),
  ),
  ingredients: [],
};
const recipes = [buildPersonalRecipe({ name: 'Porch Lemonade', category: 'lemonade' })];

test('counts a personal recipe in its category until it is deleted', async () => {
  await renderApp({ library, recipes });
  expect(screen.getByRole('button', { name: 'Lemonades, 3 drinks' })).toBeOnTheScreen();

  await openPersonalRecipe('Porch Lemonade');
  await deleteOpenRecipe();
  await openTab('Browse');

  expect(screen.getByRole('button', { name: 'Lemonades, 2 drinks' })).toBeOnTheScreen();
});

test('Shuffle replaces the random drink with another', async () => {
  await renderApp({ library });
  const expectedName = screen.queryByText('Limeade') ? 'Shikanji' : 'Limeade';

  await pressButton('Shuffle');

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

describe('when the library fails to load', () => {
  test('Retry replaces the error with the categories', async () => {
    const services = await renderApp({ library: null, recipes });
    expect(screen.getByText('Couldn’t load the library')).toBeOnTheScreen();
    services.library = library;

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Lemonades, 3 drinks' })).toBeOnTheScreen();
  });

  test('personal recipes stay searchable', async () => {
    await renderApp({ library: null, recipes });
    await openTab('Search');

    await fillField('Search drinks', 'porch');

    expect(listRecipeNames()).toEqual(['Porch Lemonade']);
  });
});
