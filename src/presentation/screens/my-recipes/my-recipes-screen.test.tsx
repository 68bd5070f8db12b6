import { screen } from '@testing-library/react-native';

import { buildCollection, buildPersonalRecipe } from '@test/builders';
import type { TestData } from '@test/create-test-app';
import type { FakeServices } from '@test/fakes/fake-services';
import {
  chooseOption,
  fillField,
  openPersonalRecipe,
  openTab,
  pressButton,
  pressReturnKey,
  toggleCheckbox,
} from '@test/screens/actions';
import { listRecipeNames } from '@test/screens/queries';
import { renderApp } from '@test/screens/render-app';
import { renderEditor } from '@test/screens/render-screens';

const brunch = buildCollection({ name: 'Brunch' });
const winter = buildCollection({ name: 'Winter' });
const bellini = buildPersonalRecipe({ name: 'Bellini', collectionIds: [brunch.id] });
const toddy = buildPersonalRecipe({ name: 'Toddy', updatedAt: '2026-06-02T12:00:00.000Z' });
const testData = { recipes: [bellini, toddy], collections: [brunch, winter] };

async function renderMyRecipes(storedData: TestData = {}): Promise<FakeServices> {
  const services = await renderApp(storedData);
  await openTab('My Recipes');
  return services;
}

async function renderCollections(): Promise<FakeServices> {
  const services = await renderMyRecipes(testData);
  await chooseOption('Collections');
  return services;
}

async function createCollection(name: string): Promise<void> {
  await pressButton('New collection');
  await fillField('Collection name', name);
  await pressButton('Create');
}

describe('All', () => {
  test('sorts by the last update by default', async () => {
    await renderMyRecipes(testData);

    expect(listRecipeNames()).toEqual(['Toddy', 'Bellini']);
  });

  test('can be sorted A-Z', async () => {
    await renderMyRecipes(testData);

    await pressButton('Sort by: Last updated');
    await chooseOption('A–Z');

    expect(listRecipeNames()).toEqual(['Bellini', 'Toddy']);
  });

  test('starts empty', async () => {
    await renderMyRecipes();

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });

  test('loads six samples and their collection from the empty state', async () => {
    await renderMyRecipes();

    await pressButton('Load sample data');

    expect(screen.getByText('6 recipes')).toBeOnTheScreen();
    await chooseOption('Collections');
    expect(screen.getByLabelText('Family favorites, 6 recipes')).toBeOnTheScreen();
  });
});

describe('a collection', () => {
  test('is created from the empty state', async () => {
    await renderMyRecipes();
    await chooseOption('Collections');

    await createCollection(' Picnic ');

    expect(screen.getByLabelText('Picnic, 0 recipes')).toBeOnTheScreen();
  });

  test('cannot have a duplicate name', async () => {
    await renderCollections();

    await createCollection('brunch');

    expect(screen.getByText('You already have a collection called “Brunch”.')).toBeOnTheScreen();
  });

  test('keeps its typed name when the save fails', async () => {
    const { storage } = await renderCollections();
    storage.remainingWriteCount = 0;

    await createCollection('Picnic');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Picnic');
  });

  test('can be renamed to another spelling of its own name', async () => {
    await renderCollections();
    await pressButton('Actions for Brunch');
    await pressButton('Rename');

    await fillField('Collection name', 'BRUNCH');
    await pressReturnKey('Collection name');

    expect(screen.getByLabelText('BRUNCH, 1 recipe')).toBeOnTheScreen();
  });

  test('is deleted without its recipes', async () => {
    await renderCollections();
    await pressButton('Brunch, 1 recipe');

    await pressButton('Actions for Brunch');
    await pressButton('Delete collection');
    await pressButton('Delete');

    expect(screen.queryByLabelText(/^Brunch/)).not.toBeOnTheScreen();
    await chooseOption('All');
    expect(listRecipeNames()).toEqual(['Toddy', 'Bellini']);
  });
});

describe('adding a recipe to a collection', () => {
  test('works from the recipe picker, which also removes one', async () => {
    await renderCollections();
    await pressButton('Brunch, 1 recipe');

    await pressButton('Add or remove recipes');
    await toggleCheckbox('Toddy');
    await toggleCheckbox('Bellini');
    await pressButton('Done');

    expect(listRecipeNames()).toEqual(['Toddy']);
  });

  test('works from Recipe Detail, for an existing and a new collection', async () => {
    await renderApp(testData);
    await openPersonalRecipe('Toddy');

    await pressButton(/^Add to collection/);
    await toggleCheckbox('Winter');
    await createCollection('Bedtime');
    await pressButton('Close');

    expect(screen.getByText('In Bedtime, Winter')).toBeOnTheScreen();
  });

  test('works from the editor, for a new collection', async () => {
    await renderEditor(bellini, { collections: [brunch] });

    await createCollection('Picnic');
    await pressButton('Save');

    expect(screen.getByText('In Brunch, Picnic')).toBeOnTheScreen();
  });

  test('is preselected in an editor that is opened from the collection', async () => {
    await renderCollections();
    await pressButton('Winter, 0 recipes');

    await pressButton('Create recipe');

    expect(screen.getByRole('checkbox', { name: 'Winter' })).toBeChecked();
  });
});
