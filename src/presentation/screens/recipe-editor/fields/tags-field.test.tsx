import { buildPersonalRecipe } from '@test/builders';
import { fillField, pressButton, pressReturnKey } from '@test/screens/actions';
import { focusAndFillField } from '@test/screens/editor-actions';
import { readStoredRecipes } from '@test/screens/queries';
import { renderEditor } from '@test/screens/render-screens';

const recipe = buildPersonalRecipe({ tags: ['Sour'] });

test('adds a suggested tag', async () => {
  const services = await renderEditor(recipe);

  await focusAndFillField('Tags', 'summ');
  await pressButton('Summer');
  await pressButton('Save');

  expect(await readStoredRecipes(services)).toMatchObject([{ tags: ['Sour', 'Summer'] }]);
});

test('adds comma-separated tags on Return', async () => {
  const services = await renderEditor(recipe);

  await fillField('Tags', 'Picnic, Camping');
  await pressReturnKey('Tags');
  await pressButton('Save');

  expect(await readStoredRecipes(services)).toMatchObject([
    { tags: ['Sour', 'Picnic', 'Camping'] },
  ]);
});

test('removes only the pressed tag', async () => {
  const services = await renderEditor(recipe);
  await fillField('Tags', 'Picnic, Camping');
  await pressReturnKey('Tags');

  await pressButton('Remove tag Picnic');
  await pressButton('Save');

  expect(await readStoredRecipes(services)).toMatchObject([{ tags: ['Sour', 'Camping'] }]);
});
