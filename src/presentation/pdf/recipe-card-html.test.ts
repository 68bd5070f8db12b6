import { createIngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import { buildIngredientLine, buildPersonalRecipe } from '@test/builders';

import { renderRecipeCardHtml } from './recipe-card-html';

const MARKUP = '<b>&"';

function renderCard(overrides: Partial<PersonalRecipe>): string {
  return renderRecipeCardHtml(buildPersonalRecipe(overrides), {
    targetServings: 4,
    unitSystem: 'metric',
    catalog: createIngredientCatalog([]),
    coverDataUri: 'data:image/png;base64,AAAA',
  });
}

function renderCardText(overrides: Partial<PersonalRecipe>): string {
  return renderCard(overrides)
    .replace(/<head>[^]*<\/head>|<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

test.each<[string, Partial<PersonalRecipe>]>([
  ['the name', { name: MARKUP }],
  ['a tag', { tags: [MARKUP] }],
  ['the glass', { glass: MARKUP }],
  ['an ingredient name', { ingredients: [buildIngredientLine({ name: MARKUP })] }],
  ['an ingredient note', { ingredients: [buildIngredientLine({ note: MARKUP })] }],
  ['a step', { steps: [MARKUP] }],
  ['the serving tip', { servingTip: MARKUP }],
  ['the info', { info: MARKUP }],
  ['the notes', { notes: MARKUP }],
])('escapes markup in %s', (_, overrides) => {
  const html = renderCard(overrides);

  expect(html).toContain('&lt;b&gt;&amp;&quot;');
  expect(html).not.toContain('<b>');
});

test('lists the metadata with the chosen servings', () => {
  const text = renderCardText({ servings: 1, prepMinutes: 130, glass: 'Coupe', alcoholic: true });

  expect(text).toContain('Servings 4 Prep 2 hr 10 min Glass Coupe Type Alcoholic');
});

test('numbers the steps', () => {
  expect(renderCardText({ steps: ['Shake.', 'Strain.'] })).toContain('1 Shake. 2 Strain.');
});

test('marks an optional ingredient after its note', () => {
  const line = buildIngredientLine({ name: 'Mint', note: 'Torn', isOptional: true });

  expect(renderCardText({ ingredients: [line] })).toContain('Mint Torn · Optional');
});

test('prints the caption of an amount', () => {
  const line = buildIngredientLine({ name: 'Lime', amount: 2, unit: 'piece' });

  expect(renderCardText({ ingredients: [line] })).toContain('Lime adjust to taste 2 for 1 serving');
});

test('keeps the line breaks in the notes', () => {
  const html = renderCard({ notes: 'First line\n\nSecond line' });

  expect(html).toContain('<p>First line\n\nSecond line</p>');
  expect(html).toContain('p { white-space: pre-wrap;');
});

test.each<[string, Partial<PersonalRecipe>]>([
  ['Prep', { prepMinutes: 0 }],
  ['Glass', { glass: '' }],
  ['Serving suggestion', { servingTip: '' }],
  ['Good to know', { info: '' }],
  ['Notes', { notes: '' }],
])('omits "%s" when its field is empty', (label, overrides) => {
  expect(renderCardText(overrides)).not.toContain(label);
});

test('puts a few short steps in a column beside the ingredients', () => {
  expect(renderCard({ steps: ['Shake.', 'Strain.'] })).toContain('class="columns"');
});

test.each([
  ['many steps', Array<string>(30).fill('Stir.')],
  ['one long step', ['Stir. '.repeat(200)]],
])('uses the full page width for %s', (_, steps) => {
  expect(renderCard({ steps })).not.toContain('class="columns"');
});
