import { fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';

import { buildIngredientLines, buildPersonalRecipe } from '@test/builders';
import { TEST_CATALOG } from '@test/library-fixtures';
import { fillField, pressButton, pressReturnKey } from '@test/screens/actions';
import { readStoredRecipes, renderEditor } from '@test/screens/editor-actions';

import { computeScrollDistance } from './focus-tracker';

const recipe = buildPersonalRecipe({ tags: ['Sour'] });

// The preset replaces native methods with mocks that all instances share.
const focusMock = jest.mocked(TextInput.prototype.focus);
const measureMock = jest.mocked(View.prototype.measureInWindow);

function getFocusedLabel(): string | undefined {
  const input: TextInput | undefined = focusMock.mock.contexts.at(-1);
  return input?.props['aria-label'];
}

async function focusAndFillField(label: string, text: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'focus');
  await fillField(label, text);
}

beforeEach(() => {
  focusMock.mockClear();
  measureMock.mockClear();
});

describe('Return', () => {
  test('focuses the next input', async () => {
    await renderEditor(recipe);

    await pressReturnKey('Name');
    expect(getFocusedLabel()).toBe('Ingredient 1 name');

    await pressReturnKey('Ingredient 1 name');
    expect(getFocusedLabel()).toBe('Ingredient 1 amount');
  });

  test.each([
    ['Ingredient 1 amount', 'Ingredient 2 name', 'Step 1'],
    ['Step 1', 'Step 2', 'Glass'],
  ])('in %s adds %s, which while blank moves on to %s', async (lastLabel, newLabel, nextLabel) => {
    await renderEditor(recipe);

    await pressReturnKey(lastLabel);
    expect(screen.getByLabelText(newLabel)).toHaveProp('autoFocus', true);

    await pressReturnKey(newLabel);
    expect(getFocusedLabel()).toBe(nextLabel);
  });

  test('focuses the right row after an earlier row was removed', async () => {
    await renderEditor(
      buildPersonalRecipe({ ingredients: buildIngredientLines('Gin', 'Lime', 'Ice') }),
    );
    await pressButton('Remove ingredient 1');

    await pressReturnKey('Ingredient 1 amount');

    expect(getFocusedLabel()).toBe('Ingredient 2 name');
  });
});

describe('a suggestion', () => {
  test.each([
    ['Ingredient 1 name', 'camp', 'Campari', 'Ingredient 1 amount'],
    ['Glass', 'cou', 'Coupe', 'Prep minutes'],
  ])('completes %s and focuses the next input', async (label, text, suggestion, nextLabel) => {
    await renderEditor(recipe, { library: { ingredients: [...TEST_CATALOG.ingredients] } });
    await focusAndFillField(label, text);

    await pressButton(suggestion);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(suggestion);
    expect(getFocusedLabel()).toBe(nextLabel);
  });

  test('adds a fraction to the typed amount', async () => {
    await renderEditor(recipe);
    await focusAndFillField('Ingredient 1 amount', '1');

    await pressButton('½');

    expect(screen.getByLabelText('Ingredient 1 amount')).toHaveDisplayValue('1½');
  });
});

test('Save stores the tags that remain after additions and a removal', async () => {
  const services = await renderEditor(recipe);
  await focusAndFillField('Tags', 'summ');
  await pressButton('Summer');
  await fillField('Tags', 'Picnic, Camping');
  await pressReturnKey('Tags');
  await pressButton('Remove tag Picnic');

  await pressButton('Save');

  expect(await readStoredRecipes(services)).toMatchObject([
    { tags: ['Sour', 'Summer', 'Camping'] },
  ]);
});

describe('scrolling', () => {
  test('targets the first invalid field after Save', async () => {
    await renderEditor(buildPersonalRecipe({ ingredients: buildIngredientLines('Gin', 'Lime') }));
    await fillField('Prep minutes', '601');
    await fillField('Ingredient 2 amount', 'abc');

    await pressButton('Save');

    const [measuredView] = measureMock.mock.contexts;
    const anchor = screen.UNSAFE_root.find((node) => node.instance === measuredView);
    expect(within(anchor).getByLabelText(/amount$/)).toHaveDisplayValue('abc');
  });

  test.each([
    ['visible', { top: 200, bottom: 300 }, 0],
    ['behind the keyboard', { top: 450, bottom: 550 }, 66],
    ['above the viewport', { top: 0, bottom: 100 }, -116],
    ['taller than the viewport', { top: 0, bottom: 600 }, 116],
  ])('shows a field that is %s', (_description, anchorBounds, expectedDistance) => {
    expect(computeScrollDistance(anchorBounds, { top: 100, bottom: 500 })).toBe(expectedDistance);
  });
});
