import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { buildIngredientLine, buildPersonalRecipe } from '@test/builders';
import { fillField, pressButton } from '@test/screens/actions';
import { openBlankEditor } from '@test/screens/editor-actions';
import { listInputValues, readStoredRecipes } from '@test/screens/queries';
import { advanceTime, renderApp } from '@test/screens/render-app';
import { renderEditor } from '@test/screens/render-screens';

const NAME_LABEL = /^Ingredient \d name$/;
const AMOUNT_LABEL = /^Ingredient \d amount$/;
const STEP_LABEL = /^Step \d$/;

const juice = buildIngredientLine({ name: 'Juice', amount: 30, unit: 'ml' });
const honey = buildIngredientLine({ name: 'Honey', amount: 2, unit: 'tsp', note: 'Runny' });
const mint = buildIngredientLine({
  name: 'Mint',
  amount: null,
  unit: 'to_taste',
  isOptional: true,
});
const recipe = buildPersonalRecipe({
  ingredients: [juice, honey, mint],
  steps: ['Squeeze.', 'Stir.', 'Serve.'],
});

async function moveRow(rowName: string, actionName: 'moveUp' | 'moveDown'): Promise<void> {
  const handle = screen.getByRole('button', { name: `Reorder ${rowName}` });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** The test renderer has no layout for a drag gesture, so this reports only its result. */
async function dropRow(from: number, to: number): Promise<void> {
  await act(async () => screen.UNSAFE_getByType(DraggableFlatList).props.onDragEnd({ from, to }));
  await advanceTime();
}

describe('reordering', () => {
  test('by screen reader action moves every value of an ingredient', async () => {
    const services = await renderEditor(recipe);
    await fillField('Ingredient 1 amount', '45');

    await moveRow('ingredient 1', 'moveDown');

    expect(listInputValues(NAME_LABEL)).toEqual(['Honey', 'Juice', 'Mint']);
    expect(listInputValues(AMOUNT_LABEL)).toEqual(['2', '45', '']);
    await pressButton('Save');
    expect(await readStoredRecipes(services)).toMatchObject([
      { ingredients: [honey, { ...juice, amount: 45 }, mint] },
    ]);
  });

  test('by screen reader action moves a step', async () => {
    const services = await renderEditor(recipe);
    const expectedSteps = ['Squeeze.', 'Serve.', 'Stir.'];

    await moveRow('step 3', 'moveUp');

    expect(listInputValues(STEP_LABEL)).toEqual(expectedSteps);
    await pressButton('Save');
    expect(await readStoredRecipes(services)).toMatchObject([{ steps: expectedSteps }]);
  });

  test('by drag keeps an ingredient that is dropped on the steps in its own section', async () => {
    await renderEditor(recipe);

    await dropRow(0, 5);

    expect(listInputValues(NAME_LABEL)).toEqual(['Honey', 'Mint', 'Juice']);
    expect(listInputValues(STEP_LABEL)).toEqual(recipe.steps);
  });
});

describe('after a row is removed', () => {
  test('an edit changes the row that now has its index', async () => {
    const services = await renderEditor(recipe);
    await pressButton('Remove ingredient 1');
    await pressButton('Remove step 2');

    await fillField('Ingredient 1 amount', '3');
    await fillField('Step 2', 'Serve cold.');
    await pressButton('Save');

    expect(await readStoredRecipes(services)).toMatchObject([
      { ingredients: [{ ...honey, amount: 3 }, mint], steps: ['Squeeze.', 'Serve cold.'] },
    ]);
  });

  test('a new row does not show the removed values', async () => {
    await renderEditor(recipe);
    await pressButton('Remove ingredient 2');

    await pressButton('Add ingredient');

    expect(listInputValues(NAME_LABEL)).toEqual(['Juice', 'Mint', '']);
    expect(listInputValues(AMOUNT_LABEL)).toEqual(['30', '', '']);
    expect(screen.getByLabelText('Ingredient 2 unit: to taste')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ingredient 3 is optional')).not.toBeChecked();
  });
});

describe('"Paste a list"', () => {
  test('adds ingredient rows after the existing ones', async () => {
    await renderEditor(buildPersonalRecipe({ ingredients: [juice] }));

    await pressButton('Paste a list, Ingredients');
    await fillField('Pasted list', '• 3/4oz Gin\n• 2 dashes Bitters');
    await pressButton('Add ingredients');

    expect(listInputValues(NAME_LABEL)).toEqual(['Juice', 'Gin', 'Bitters']);
    expect(listInputValues(AMOUNT_LABEL)).toEqual(['30', '¾', '2']);
    expect(screen.getByLabelText('Ingredient 3 unit: dash')).toBeOnTheScreen();
  });

  test('replaces the blank step row and its error', async () => {
    await renderApp();
    await openBlankEditor();
    await pressButton('Save');

    await pressButton('Paste a list, Steps');
    await fillField('Pasted list', '1. Shake.\n2. Strain.');
    await pressButton('Add steps');

    expect(listInputValues(STEP_LABEL)).toEqual(['Shake.', 'Strain.']);
    expect(screen.queryByText('Add at least one step.')).not.toBeOnTheScreen();
  });
});

test('Undo returns a removed row to its index', async () => {
  await renderEditor(recipe);
  await pressButton('Remove ingredient 2');

  await pressButton('Undo');

  expect(listInputValues(NAME_LABEL)).toEqual(['Juice', 'Honey', 'Mint']);
});

test('a double tap on a remove button removes one row', async () => {
  await renderEditor(recipe);

  await act(async () => fireEvent.press(screen.getByLabelText('Remove ingredient 1')));
  await pressButton('Remove ingredient 1');

  expect(listInputValues(NAME_LABEL)).toEqual(['Honey', 'Mint']);
});
