import { screen } from '@testing-library/react-native';

import { loadLibrary } from '@infrastructure/device/load-library';
import {
  chooseOption,
  fillField,
  openTab,
  pressButton,
  pressReturnKey,
} from '@test/screens/actions';
import { listRecipeNames } from '@test/screens/queries';
import { renderApp } from '@test/screens/render-app';

const library = loadLibrary();

test('check 1: a fresh install shows nine categories with more than 1,000 drinks', async () => {
  await renderApp({ library });

  const counts = screen
    .getAllByText(/^\d+ drinks$/)
    .map((text) => parseInt(text.props.children, 10));

  expect(counts).toHaveLength(9);
  expect(counts.reduce((total, count) => total + count)).toBeGreaterThan(1000);
});

test('check 2: every result for the chips mint and lime lists both', async () => {
  await renderApp({ library });
  await openTab('Search');
  await chooseOption('Ingredient');

  await fillField('Add an ingredient', 'mint');
  await pressReturnKey('Add an ingredient');
  await fillField('Add another ingredient', 'lime');
  await pressReturnKey('Add another ingredient');

  const captionsWithBoth = screen.getAllByText(/mint.*, .*lime|lime.*, .*mint/i);
  expect(captionsWithBoth).toHaveLength(listRecipeNames().length);
});

test('check 3: a name without a match offers to create that recipe', async () => {
  await renderApp({ library });
  await openTab('Search');

  await fillField('Search drinks', 'zzqx');
  expect(screen.getByText('No drinks match')).toBeOnTheScreen();
  await pressButton('Create this recipe');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('zzqx');
});
