import { screen, within } from '@testing-library/react-native';

import { createRecipeShoppingItems } from '@domain/shopping/create-shopping-items';
import { buildPersonalRecipe } from '@test/builders';
import type { FakeServices } from '@test/fakes/fake-services';
import { buildLine, ICE_LINE, TEST_CATALOG } from '@test/library-fixtures';
import { fillField, pressButton, pressReturnKey, toggleCheckbox } from '@test/screens/actions';
import { renderApp, restartApp } from '@test/screens/render-app';
import { renderRecipeDetail } from '@test/screens/render-screens';

import { ShoppingListScreen } from './shopping-list-screen';

const ADD_ITEM_LABEL = /^Add an item/;

const library = { ingredients: [...TEST_CATALOG.ingredients] };
const gimlet = buildPersonalRecipe({
  name: 'Gimlet',
  ingredients: [
    buildLine('Gin', 60),
    buildLine('Lime', 1, 'piece'),
    buildLine('Sugar', 2, 'tsp'),
    ICE_LINE,
  ],
});
const rickey = buildPersonalRecipe({
  name: 'Rickey',
  ingredients: [
    buildLine('gin', 4, 'cl'),
    buildLine('Limes', 2, 'piece'),
    buildLine('Sugar', 10, 'g'),
  ],
});

/** Skips the checkboxes of a closed sheet, which stays mounted under the test renderer. */
function listItemLabels(): string[] {
  return within(screen.UNSAFE_getByType(ShoppingListScreen))
    .queryAllByRole('checkbox')
    .map((item) => String(item.props.accessibilityLabel));
}

/** Opens the empty list from Browse and submits `text`. */
async function renderTypedList(text: string): Promise<FakeServices> {
  const services = await renderApp({ library });
  await pressButton(/^Shopping list/);
  await fillField(ADD_ITEM_LABEL, text);
  await pressReturnKey(ADD_ITEM_LABEL);
  return services;
}

async function addOpenRecipeToList(): Promise<void> {
  await pressButton('Add to list, Ingredients');
  await pressButton(/^Add \d items?$/);
}

describe('adding a recipe', () => {
  test('scales its amounts and counts to the chosen servings', async () => {
    await renderRecipeDetail(gimlet, { library });
    await pressButton('More servings');

    await addOpenRecipeToList();
    await pressButton('View list');

    expect(listItemLabels()).toEqual(['Lime, 2', 'Sugar, 4 tsp', 'Gin, 120 ml']);
  });

  test('starts with pantry items unchecked, and adds what is checked', async () => {
    await renderRecipeDetail(gimlet, { library, pantry: ['gin', 'sugar'] });
    await pressButton('Add to list, Ingredients');

    await toggleCheckbox('Gin, 60 ml');
    await pressButton('Add 2 items');
    await pressButton('View list');

    expect(listItemLabels()).toEqual(['Lime, 1', 'Gin, 60 ml']);
  });

  test('merges plurals and convertible units, and keeps other units separate', async () => {
    const shoppingList = createRecipeShoppingItems(TEST_CATALOG, rickey, 1);
    await renderRecipeDetail(gimlet, { library, shoppingList });

    await addOpenRecipeToList();
    await pressButton('View list');

    expect(listItemLabels()).toEqual(['Lime, 3', 'Sugar, 10 g + 2 tsp', 'Gin, 100 ml']);
  });
});

describe('typed items', () => {
  test('are grouped by category', async () => {
    await renderTypedList('straws, gin, 6 limes');

    expect(listItemLabels()).toEqual(['Limes, 6', 'Gin', 'Straws']);
    expect(
      screen.getAllByRole('heading', { name: /^(Fruit and vegetables|Spirits|Other)$/ }),
    ).toHaveLength(3);
  });

  test('leave the field blank for the next one', async () => {
    await renderTypedList('gin');

    expect(screen.getByLabelText(ADD_ITEM_LABEL)).toHaveDisplayValue('');
  });

  test('stay in the field when the save fails', async () => {
    const { storage } = await renderTypedList('gin');
    storage.remainingWriteCount = 0;

    await fillField(ADD_ITEM_LABEL, 'milk');
    await pressReturnKey(ADD_ITEM_LABEL);

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText(ADD_ITEM_LABEL)).toHaveDisplayValue('milk');
  });
});

test('Undo restores a removed item with its amount', async () => {
  await renderTypedList('6 limes');
  await pressButton(/^Remove limes/i);
  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(listItemLabels()).toEqual(['Limes, 6']);
});

test('a checked item stays checked after a restart', async () => {
  const services = await renderTypedList('gin, milk');
  await toggleCheckbox('Gin');

  await restartApp(services);

  await pressButton('Shopping list, 1 item to buy');
  expect(screen.getByRole('checkbox', { name: 'Gin' })).toBeChecked();
});

test('bought items move to the pantry', async () => {
  await renderTypedList('gin, milk');
  await toggleCheckbox('Gin');

  await pressButton('Move 1 item to my pantry');

  expect(listItemLabels()).toEqual(['Milk']);
  await pressButton('Back');
  expect(screen.getByText('From your 1 ingredient')).toBeOnTheScreen();
});

test('the items that are still to buy are shared as text', async () => {
  const { shareService } = await renderTypedList('gin, 6 limes');
  await toggleCheckbox('Gin');

  await pressButton('Share list');

  expect(shareService.sharedTexts).toEqual(['Shopping list\n\nFruit and vegetables\n- Limes: 6']);
});

describe('Clear list', () => {
  test('removes every item', async () => {
    await renderTypedList('milk, gin');

    await pressButton('Clear list');

    expect(listItemLabels()).toEqual([]);
  });

  test('is reversed by Undo', async () => {
    await renderTypedList('milk, gin');
    await pressButton('Clear list');

    await pressButton('Undo');

    expect(listItemLabels()).toEqual(['Milk', 'Gin']);
  });
});

test('warns before a listed recipe is added again', async () => {
  await renderRecipeDetail(gimlet, {
    library,
    shoppingList: createRecipeShoppingItems(TEST_CATALOG, gimlet, 1),
  });

  await pressButton('Add to list, Ingredients');

  expect(await screen.findByText(/already on your list/)).toBeOnTheScreen();
});
