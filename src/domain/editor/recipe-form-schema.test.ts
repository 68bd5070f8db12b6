import { buildIngredientLine, buildPersonalRecipe, buildPhoto } from '@test/builders';

import type { RecipeFormValues } from './editor-draft';
import { getFormIssueMessage } from './form-messages';
import {
  convertRecipeToFormValues,
  createBlankIngredientRow,
  createFormValues,
  type IngredientRow,
} from './form-values';
import { recipeFormSchema, type RecipeFields } from './recipe-form-schema';

type Overrides = Partial<RecipeFormValues>;

const VALID_VALUES = convertRecipeToFormValues(buildPersonalRecipe());
const BLANK_ROW = createBlankIngredientRow('metric');

function buildRow(overrides: Partial<IngredientRow> = {}): IngredientRow {
  return { ...BLANK_ROW, name: 'Gin', ...overrides };
}

function parseForm(overrides: Overrides): RecipeFields {
  return recipeFormSchema.parse({ ...VALID_VALUES, ...overrides });
}

/** Returns the error messages by field path. */
function getErrors(overrides: Overrides): Record<string, string> {
  const values = { ...VALID_VALUES, ...overrides };
  const issues = recipeFormSchema.safeParse(values, { error: getFormIssueMessage }).error?.issues;
  return Object.fromEntries((issues ?? []).map(({ path, message }) => [path.join('.'), message]));
}

describe('validation', () => {
  test('reports every required field of a blank form at once', () => {
    expect(getErrors(createFormValues('metric'))).toEqual({
      name: 'Give your recipe a name.',
      category: 'Choose a category.',
      ingredients: 'Add at least one ingredient.',
      steps: 'Add at least one step.',
    });
  });

  test.each<[string, Overrides]>([
    ['a name of 1 character', { name: 'a' }],
    ['a name of 80 characters after trimming', { name: ` ${'a'.repeat(80)} ` }],
    ['20 servings', { servings: 20 }],
    ['0 prep minutes', { prepMinutes: '0' }],
    ['600 prep minutes', { prepMinutes: '600' }],
    ['notes of 4,000 characters', { notes: 'a'.repeat(4000) }],
    ['5 photos', { photos: Array.from({ length: 5 }, () => buildPhoto()) }],
  ])('accepts %s', (_description, overrides) => {
    expect(getErrors(overrides)).toEqual({});
  });

  test.each([
    ['name', '  ', 'Give your recipe a name.'],
    ['ingredients', [], 'Add at least one ingredient.'],
    ['steps', [], 'Add at least one step.'],
    ['steps', [{ text: ' \n' }], 'Add at least one step.'],
    ['prepMinutes', '601', 'Enter whole minutes, up to 600.'],
    ['prepMinutes', '-1', 'Enter whole minutes, up to 600.'],
    ['prepMinutes', '2.5', 'Enter whole minutes, up to 600.'],
    ['prepMinutes', 'ten', 'Enter whole minutes, up to 600.'],
  ])('rejects %s %j', (fieldName, value, expectedMessage) => {
    expect(getErrors({ [fieldName]: value })).toEqual({ [fieldName]: expectedMessage });
  });

  test.each([
    ['name', 81, 'Use 80 characters or fewer.'],
    ['notes', 4001, 'Use 4,000 characters or fewer.'],
  ])('rejects %s of %i characters', (fieldName, length, expectedMessage) => {
    expect(getErrors({ [fieldName]: 'a'.repeat(length) })).toEqual({
      [fieldName]: expectedMessage,
    });
  });

  test.each([0, 21])('rejects %i servings', (servings) => {
    expect(getErrors({ servings })).toHaveProperty('servings');
  });

  test('rejects 6 photos', () => {
    const photos = Array.from({ length: 6 }, () => buildPhoto());

    expect(getErrors({ photos })).toHaveProperty('photos');
  });

  test.each([
    ['abc', 'Enter an amount such as 30, 1.5 or 1½.'],
    ['-1', 'Enter an amount such as 30, 1.5 or 1½.'],
    ['1/0', 'Enter an amount such as 30, 1.5 or 1½.'],
    ['1,000', 'Did you mean 1000 or 1? Type that number.'],
    ['10001', 'Enter an amount up to 10,000.'],
  ])('rejects the amount %j', (amount, expectedMessage) => {
    expect(getErrors({ ingredients: [buildRow({ amount })] })).toEqual({
      'ingredients.0.amount': expectedMessage,
    });
  });

  test.each([{ amount: '30' }, { note: 'Chilled' }])('requires a name for the row %j', (row) => {
    expect(getErrors({ ingredients: [{ ...BLANK_ROW, ...row }] })).toEqual({
      'ingredients.0.name': 'Name this ingredient, or remove the row.',
    });
  });

  test('counts blank rows in the index of an invalid row', () => {
    const errors = getErrors({ ingredients: [BLANK_ROW, buildRow(), buildRow({ amount: 'abc' })] });

    expect(Object.keys(errors)).toEqual(['ingredients.2.amount']);
  });
});

describe('conversion', () => {
  test.each([
    ['1,5', 1.5],
    ['1½', 1.5],
    ['0', 0],
    ['10000', 10_000],
    ['', null],
  ])('reads the amount %j as %j', (amount, expectedAmount) => {
    const { ingredients } = parseForm({ ingredients: [buildRow({ amount })] });

    expect(ingredients).toMatchObject([{ amount: expectedAmount }]);
  });

  test('drops blank rows', () => {
    const fields = parseForm({
      ingredients: [buildRow({ name: ' ', unit: 'tsp', isOptional: true }), buildRow(), BLANK_ROW],
      steps: [{ text: '' }, { text: 'Stir.' }, { text: ' ' }],
    });

    expect(fields).toMatchObject({ ingredients: [{ name: 'Gin' }], steps: ['Stir.'] });
  });

  test('trims names and steps', () => {
    const fields = parseForm({
      name: ' Gimlet ',
      ingredients: [buildRow({ name: ' Gin ' })],
      steps: [{ text: ' Stir.\n' }],
    });

    expect(fields).toMatchObject({
      name: 'Gimlet',
      ingredients: [{ name: 'Gin' }],
      steps: ['Stir.'],
    });
  });

  test('keeps a tag that was typed but not submitted', () => {
    expect(parseForm({ tags: ['Sour'], tagText: 'Picnic' }).tags).toEqual(['Sour', 'Picnic']);
  });
});

describe('opening and saving', () => {
  test('changes no field', () => {
    const recipe = buildPersonalRecipe({
      tags: ['summer', 'Sweet, not sour'],
      alcoholic: true,
      servings: 4,
      prepMinutes: 0,
      ingredients: [
        buildIngredientLine({ note: 'Strained' }),
        buildIngredientLine({ name: 'mint', amount: null, unit: 'to_taste', isOptional: true }),
      ],
      steps: ['Stir.\nTaste.', 'Serve.'],
      servingTip: 'Over ice.',
      info: 'Tart.',
      notes: ' From June.\n',
      photos: [buildPhoto(), buildPhoto()],
      collectionIds: ['summer-party'],
    });

    const fields = parseForm(convertRecipeToFormValues(recipe));

    expect(recipe).toMatchObject(fields);
  });

  test.each([0, 1e-7, 0.125, 0.33, 1 / 3, 0.99, 1.125, 1.234, 4 / 3, 22.5, 29.5735, 1000, 10_000])(
    'keeps the amount %d',
    (amount) => {
      const recipe = buildPersonalRecipe({ ingredients: [buildIngredientLine({ amount })] });

      expect(parseForm(convertRecipeToFormValues(recipe)).ingredients).toEqual(recipe.ingredients);
    },
  );
});
