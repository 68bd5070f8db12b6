import { createIngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { buildIngredient, buildIngredientLine, buildIngredientLines } from '@test/builders';

import { findStepIngredients } from './find-step-ingredients';

const CATALOG = createIngredientCatalog([
  ...['gin', 'ginger', 'ice', 'ice-cream', 'lime', 'water', 'whiskey'].map((id) =>
    buildIngredient(id),
  ),
  buildIngredient('bourbon', { parentId: 'whiskey' }),
  buildIngredient('crushed-ice', { madeFromIds: ['ice'] }),
  buildIngredient('lime-juice', { madeFromIds: ['lime'] }),
  buildIngredient('soda-water', { aliases: ['club soda'] }),
]);

function findNames(stepText: string, names: string[]): string[] {
  const ingredients = buildIngredientLines(...names);
  return findStepIngredients(stepText, ingredients, CATALOG).map(({ name }) => name);
}

test.each([
  ['Add the rum.', 'White rum'],
  ['Add the vermouth.', 'Sweet vermouth'],
  ['Add the whiskey.', 'Bourbon'],
  ['Add the bourbon.', 'Whiskey'],
  ['Add the vanilla.', 'Vanilla extract'],
  ['Add the lime.', 'Fresh lime juice'],
  ['Add the ice cream.', 'Vanilla ice cream'],
  ['ADD THE CACHACA.', 'Cachaça'],
  ['Add the Pimm’s.', "Pimm's No. 1 Cup"],
  ['Hull the strawberries.', 'Strawberry'],
  ['Mash the berries.', 'Raspberries'],
  ['Slap the mint.', 'Mint leaves'],
  ['Top with club soda.', 'Soda water'],
  ['Fill with crushed ice.', 'Ice'],
])('%j mentions %s', (stepText, name) => {
  expect(findNames(stepText, [name, 'Salt'])).toEqual([name]);
});

test.each([
  ['Grate the ginger.', 'Gin'],
  ['Scoop the ice cream.', 'Ice'],
  ['Fill with ice.', 'Ice cream'],
  ['Top with soda water.', 'Water'],
  ['Add the lime wheel.', 'Lime juice'],
  ['Express the orange peel.', 'Orange bitters'],
  ['Dry shake.', 'Dry vermouth'],
  ['Cut it in half.', 'Half-and-half'],
  ['', 'Gin'],
])('%j does not mention %s', (stepText, name) => {
  expect(findNames(stepText, [name])).toEqual([]);
});

test.each([
  ['Add the lime juice.', 'Lime juice'],
  ['Shake the rum and lime.', 'Lime juice'],
  ['Add the lime wheel.', 'Lime'],
  ['Garnish with the lime.', 'Lime'],
  ['Cut a twist from the lime.', 'Lime'],
])('%j selects %s from a juice and a garnish', (stepText, name) => {
  const ingredients = [
    buildIngredientLine({ name: 'Lime juice' }),
    buildIngredientLine({ name: 'Lime', isOptional: true }),
  ];

  expect(findStepIngredients(stepText, ingredients, CATALOG)).toMatchObject([{ name }]);
});

test('does not apply a shared noun to a word that is an ingredient itself', () => {
  const names = ['Milk', 'Malted milk powder'];

  expect(findNames('Blend the milk and malt powder.', names)).toEqual(names);
});

test('applies a shared noun to each word of a series', () => {
  const juices = ['Lime juice', 'Lemon juice', 'Orange juice'];

  const names = findNames('Add the lime and lemon juices.', [...juices, 'Lime']);

  expect(names).toEqual(['Lime juice', 'Lemon juice']);
});

test('returns every kind of a general name', () => {
  const names = findNames('Add both rums.', ['White rum', 'Gin', 'Dark rum']);

  expect(names).toEqual(['White rum', 'Dark rum']);
});

test('returns only the kind that the step names', () => {
  expect(findNames('Float the dark rum.', ['White rum', 'Dark rum'])).toEqual(['Dark rum']);
});

test('does not read a name across a comma', () => {
  expect(findNames('Add ice, cream and sugar.', ['Ice', 'Ice cream'])).toContain('Ice');
});

test('returns each line once, in list order', () => {
  expect(findNames('Add ice, gin and more ice.', ['Gin', 'Ice'])).toEqual(['Gin', 'Ice']);
});
