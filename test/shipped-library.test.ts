import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { DRINK_IMAGES } from '@assets/drinks';
import { createIngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { CategoryId } from '@domain/recipes/category';
import type { BuiltInRecipe } from '@domain/recipes/recipe';
import { SAMPLE_RECIPES } from '@domain/samples/sample-recipes';
import { buildRecipeIndex } from '@domain/search/recipe-index';
import type { SearchQuery } from '@domain/search/search-query';
import { searchRecipes } from '@domain/search/search-recipes';
import { suggestCorrection } from '@domain/search/suggest-correction';
import { loadLibrary } from '@infrastructure/device/load-library';

import { buildIngredientQuery, buildNameQuery, getRecipeNames } from './search-fixtures';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

const { recipes, ingredients } = loadLibrary();

describe('the categories', () => {
  function listCategoryRecipes(category: CategoryId): BuiltInRecipe[] {
    return recipes.filter((recipe) => recipe.category === category);
  }

  test.each<[CategoryId, number]>([
    ['cocktail', 300],
    ['mocktail', 130],
    ['smoothie', 130],
    ['coffee', 120],
    ['tea', 120],
    ['milkshake', 100],
    ['lemonade', 90],
    ['healthy', 110],
    ['party', 100],
  ])('%s has at least %d recipes', (category, minCount) => {
    expect(listCategoryRecipes(category).length).toBeGreaterThanOrEqual(minCount);
  });

  test('at least a third of the party drinks are alcohol-free', () => {
    const partyRecipes = listCategoryRecipes('party');

    const alcoholFreeCount = partyRecipes.filter((recipe) => !recipe.alcoholic).length;

    expect(alcoholFreeCount).toBeGreaterThanOrEqual(partyRecipes.length / 3);
  });
});

describe('search', () => {
  const index = buildRecipeIndex(recipes, createIngredientCatalog(ingredients));

  function searchNames(query: SearchQuery): string[] {
    return getRecipeNames(searchRecipes(index, query).entries);
  }

  test.each([
    ['pina', 'Piña Colada'],
    ['glogg', 'Gløgg'],
    ['bees knees', "Bee's Knees"],
    ['island tea', 'Long Island Iced Tea'],
    ['margarita', 'Margarita'],
  ])('the name "%s" ranks %s first', (text, expected) => {
    expect(searchNames(buildNameQuery(text))[0]).toBe(expected);
  });

  test.each(['margerita', 'zzqx'])('the name "%s" has no results', (text) => {
    expect(searchNames(buildNameQuery(text))).toEqual([]);
  });

  test.each([
    ['margerita', 'Margarita'],
    ['zzqx', null],
  ])('the name "%s" has the correction %s', (text, expected) => {
    expect(suggestCorrection(index, buildNameQuery(text))).toBe(expected);
  });

  test.each([
    ['lime', 'limes'],
    ['berry', 'berries'],
    ['leaf', 'leaves'],
    ['cookie', 'cookies'],
  ])('the terms "%s" and "%s" find the same recipes', (singular, plural) => {
    const singularResults = searchNames(buildIngredientQuery([], singular));

    expect(singularResults).not.toEqual([]);
    expect(searchNames(buildIngredientQuery([], plural))).toEqual(singularResults);
  });

  test.each([
    ['gin', 'London dry gin'],
    ['whiskey', 'Bourbon'],
    ['club soda', 'Soda water'],
  ])('the chip "%s" finds recipes with %s', (chip, ingredientName) => {
    const { entries } = searchRecipes(index, buildIngredientQuery([chip], ingredientName));

    expect(entries).not.toEqual([]);
    expect(getRecipeNames(entries).sort()).toEqual(
      searchNames(buildIngredientQuery([], ingredientName)).sort(),
    );
  });

  test('the chip "gin" does not match the ginger beer of a Moscow Mule', () => {
    expect(searchNames(buildIngredientQuery(['vodka', 'ginger beer']))).toContain('Moscow Mule');
    expect(searchNames(buildIngredientQuery(['vodka', 'gin']))).not.toContain('Moscow Mule');
  });
});

describe('the illustrations', () => {
  function getImagePath(imageId: string | null): string {
    return path.join(ASSET_DIRECTORY, 'drinks', `${imageId}.webp`);
  }

  function isImageBundled(imageId: string | null): boolean {
    return imageId !== null && imageId in DRINK_IMAGES && existsSync(getImagePath(imageId));
  }

  function hashImage(imageId: string | null): string {
    return createHash('sha256')
      .update(readFileSync(getImagePath(imageId)))
      .digest('hex');
  }

  test('include one for every recipe', () => {
    const recipesWithoutImage = recipes.filter(({ imageAsset }) => !isImageBundled(imageAsset));

    expect(recipesWithoutImage.map(({ id }) => id)).toEqual([]);
  });

  test('include one for the originId of every sample', () => {
    const originIds = SAMPLE_RECIPES.map(({ originId }) => originId);

    expect(originIds.filter((originId) => !isImageBundled(originId))).toEqual([]);
  });

  test('are at least 95% distinct', () => {
    const hashes = new Set(recipes.map(({ imageAsset }) => hashImage(imageAsset)));

    expect(hashes.size / recipes.length).toBeGreaterThanOrEqual(0.95);
  });

  test('total less than 24 MB with every other image', () => {
    const byteCount = readdirSync(ASSET_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => /\.(webp|png)$/.test(filePath))
      .reduce((sum, filePath) => sum + statSync(path.join(ASSET_DIRECTORY, filePath)).size, 0);

    expect(byteCount).toBeLessThan(24_000_000);
  });
});
