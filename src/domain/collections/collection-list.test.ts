import { buildCollection, buildPersonalRecipe } from '@test/builders';

import { groupRecipesByCollection } from './collection-list';

test('lists a recipe in each of its collections', () => {
  const brunch = buildCollection({ name: 'Brunch' });
  const winter = buildCollection({ name: 'Winter' });
  const latte = buildPersonalRecipe({ collectionIds: [winter.id, brunch.id] });
  const toddy = buildPersonalRecipe({ collectionIds: [winter.id] });

  expect(groupRecipesByCollection([winter, brunch], [latte, toddy])).toEqual([
    { collection: brunch, recipes: [latte] },
    { collection: winter, recipes: [latte, toddy] },
  ]);
});

test('ignores the id of a collection that does not exist', () => {
  const collection = buildCollection();
  const recipe = buildPersonalRecipe({ collectionIds: ['deleted'] });

  expect(groupRecipesByCollection([collection], [recipe])).toEqual([{ collection, recipes: [] }]);
});
