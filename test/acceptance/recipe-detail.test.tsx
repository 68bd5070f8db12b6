import { screen } from '@testing-library/react-native';

import { buildBuiltInRecipe, buildIngredientLine, buildPersonalRecipe } from '@test/builders';
import {
  chooseOption,
  deleteOpenRecipe,
  openPersonalRecipe,
  openTab,
  pressButton,
  toggleCheckbox,
} from '@test/screens/actions';
import { listRecipeNames } from '@test/screens/queries';
import { renderApp } from '@test/screens/render-app';

const recipe = buildPersonalRecipe({
  name: 'Porch Lemonade',
  servings: 1,
  ingredients: [buildIngredientLine({ name: 'Lemon juice', amount: 30, unit: 'ml' })],
  steps: ['Stir and serve.'],
});

test('check 7: deleting a starred personal recipe leaves only the built-in favorite', async () => {
  await renderApp({
    recipes: [recipe],
    library: { recipes: [buildBuiltInRecipe({ name: 'Limeade' })] },
  });
  await pressButton('Lemonades');
  await toggleCheckbox('Favorite Limeade');
  await toggleCheckbox('Favorite Porch Lemonade');
  await pressButton('Back');
  await openTab('Favorites');

  await pressButton('Porch Lemonade');
  await deleteOpenRecipe();

  expect(listRecipeNames()).toEqual(['Limeade']);
});

test('check 8: 30 ml at three servings shows 90 ml, and 3.04 oz in US mode', async () => {
  await renderApp({ recipes: [recipe] });
  await openPersonalRecipe('Porch Lemonade');

  await pressButton('More servings');
  await pressButton('More servings');

  expect(screen.getByText('90 ml')).toBeOnTheScreen();
  await chooseOption('US');
  expect(screen.getByText('3.04 oz')).toBeOnTheScreen();
});

test('check 9: Export PDF shares a PDF with the name, ingredients and steps', async () => {
  const { pdfRenderer, shareService } = await renderApp({ recipes: [recipe] });
  await openPersonalRecipe('Porch Lemonade');

  await pressButton('Export PDF');

  expect(shareService.sharedFiles).toMatchObject([
    { fileName: 'porch-lemonade.pdf', mimeType: 'application/pdf' },
  ]);
  expect(pdfRenderer.renderedPdfs[0]?.html).toMatch(/Porch Lemonade.*Lemon juice.*Stir and serve/s);
});
