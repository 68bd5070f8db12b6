import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildBuiltInRecipe,
  buildCollection,
  buildIngredientLines,
  buildPersonalRecipe,
} from '@test/builders';
import { chooseOption, fillField, pressButton, toggleCheckbox } from '@test/screens/actions';
import { fillRecipeBasics, openBlankEditor } from '@test/screens/editor-actions';
import { readStoredRecipes } from '@test/screens/queries';
import { advanceTime, renderApp } from '@test/screens/render-app';
import { renderEditor } from '@test/screens/render-screens';

const AMOUNT_ERROR = 'Enter an amount such as 30, 1.5 or 1½.';
const ROW_NAME_ERROR = 'Name this ingredient, or remove the row.';

const recipe = buildPersonalRecipe({ ingredients: buildIngredientLines('Lemon juice', 'Honey') });

function listAlerts(): string[] {
  return screen.queryAllByRole('alert').map((alert) => String(alert.props['aria-label']));
}

async function fillRequiredFields(): Promise<void> {
  await fillRecipeBasics('Cooler');
  await fillField('Ingredient 1 name', 'Honey');
  await fillField('Step 1', 'Stir.');
}

describe('Save', () => {
  test('stores every field', async () => {
    const collection = buildCollection({ name: 'Brunch' });
    const services = await renderApp({ collections: [collection] });
    await openBlankEditor();
    await fillRequiredFields();
    await pressButton('More servings');
    await fillField('Ingredient 1 amount', '1,5');
    await pressButton('Ingredient 1 unit: ml');
    await chooseOption('tbsp');
    await fillField('Ingredient 1 note', 'Runny');
    await toggleCheckbox('Ingredient 1 is optional');
    await fillField('Glass', 'Jar');
    await fillField('Prep minutes', '12');
    await fillField('Tags', 'Picnic');
    await fillField('Serving suggestion', 'Over ice.');
    await fillField('Notes', 'From June.');
    await fillField('Good to know', 'Very sweet.');
    await toggleCheckbox('Brunch');

    await pressButton('Save');

    expect(await readStoredRecipes(services)).toMatchObject([
      {
        name: 'Cooler',
        category: 'lemonade',
        servings: 2,
        ingredients: [
          { name: 'Honey', amount: 1.5, unit: 'tbsp', note: 'Runny', isOptional: true },
        ],
        steps: ['Stir.'],
        glass: 'Jar',
        prepMinutes: 12,
        tags: ['Picnic'],
        servingTip: 'Over ice.',
        notes: 'From June.',
        info: 'Very sweet.',
        collectionIds: [collection.id],
      },
    ]);
  });

  test('returns to Recipe Detail, which shows the edit', async () => {
    await renderEditor(recipe);
    await fillField('Ingredient 1 amount', '45');

    await pressButton('Save');

    expect(screen.getByText('45 ml')).toBeOnTheScreen();
  });

  test('omits blank rows', async () => {
    await renderEditor(recipe);
    await pressButton('Add ingredient');
    await pressButton('Add step');

    await pressButton('Save');

    expect(screen.getByText('Ingredients · 2')).toBeOnTheScreen();
    expect(screen.getByText('Steps · 1')).toBeOnTheScreen();
  });

  test('creates one recipe for a double tap', async () => {
    const services = await renderApp();
    await openBlankEditor();
    await fillRequiredFields();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(await readStoredRecipes(services)).toHaveLength(1);
  });

  test('keeps the form for another attempt when the disk is full', async () => {
    const services = await renderEditor(recipe);
    await fillField('Name', 'Cooler');
    services.storage.remainingWriteCount = 0;

    await pressButton('Save');

    expect(screen.getByText(/short of space/)).toBeOnTheScreen();
    services.storage.remainingWriteCount = Infinity;
    await pressButton('Save');
    expect(await readStoredRecipes(services)).toMatchObject([{ id: recipe.id, name: 'Cooler' }]);
  });

  test('is not blocked by the warning about a duplicate name', async () => {
    const library = { recipes: [buildBuiltInRecipe({ name: 'Limeade' })] };
    const services = await renderEditor(recipe, { library });

    await fillField('Name', 'limeade');

    expect(listAlerts()).toEqual(['Another recipe has this name. You can still save.']);
    await pressButton('Save');
    expect(await readStoredRecipes(services)).toMatchObject([{ name: 'limeade' }]);
  });
});

describe('errors', () => {
  test('of the required fields clear when they are filled', async () => {
    await renderApp();
    await openBlankEditor();
    await pressButton('Save');
    expect(listAlerts()).toEqual([
      'Give your recipe a name.',
      'Choose a category.',
      'Add at least one ingredient.',
      'Add at least one step.',
    ]);

    await fillRequiredFields();

    expect(listAlerts()).toEqual([]);
  });

  test('of an amount update on each change', async () => {
    await renderEditor(recipe);
    await fillField('Ingredient 2 amount', 'abc');
    await pressButton('Save');
    expect(listAlerts()).toEqual([AMOUNT_ERROR]);

    await fillField('Ingredient 2 amount', '1,000');
    expect(listAlerts()).toEqual(['Did you mean 1000 or 1? Type that number.']);

    await fillField('Ingredient 2 amount', '1000');
    expect(listAlerts()).toEqual([]);
  });

  test.each([
    ['named', () => fillField('Ingredient 1 name', 'Lime juice')],
    ['emptied', () => fillField('Ingredient 1 amount', '')],
    ['removed', () => pressButton('Remove ingredient 1')],
  ])('of a row with an amount and no name clear when it is %s', async (_description, fixRow) => {
    await renderEditor(recipe);
    await fillField('Ingredient 1 name', '');
    await pressButton('Save');
    expect(listAlerts()).toEqual([ROW_NAME_ERROR]);

    await fixRow();

    expect(listAlerts()).toEqual([]);
  });

  test('stay with their row when an earlier row is removed', async () => {
    await renderEditor(recipe);
    await fillField('Ingredient 2 amount', 'abc');
    await pressButton('Save');

    await pressButton('Remove ingredient 1');

    expect(listAlerts()).toEqual([AMOUNT_ERROR]);
    await fillField('Ingredient 1 amount', '15');
    expect(listAlerts()).toEqual([]);
  });
});
