import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { buildIngredient } from '@test/builders';

import { compileLibrary } from './compile-library';
import { writeOutputFile } from './output-file';
import { formatProblem } from './problem';

const RECIPE_FILE = 'recipes/cocktail/neat.yaml';
const INGREDIENT_FILE = 'ingredients/spirits.yaml';
const GIN = { id: 'gin', name: 'gin', abv: 40, description: 'A juniper spirit.' };
const FIRST_TIMESTAMP = '2026-06-01T12:00:00.000Z';
const SECOND_TIMESTAMP = '2026-06-02T12:00:00.000Z';
const ZOMBIE = buildEntry('zombie', 'Zombie', 30);
const ECLAIR = buildEntry('eclair', 'Éclair', 45);

let directory: string;

function buildEntry(id: string, name: string, amount: number): object {
  return {
    id,
    name,
    sourceId: 'original',
    tags: ['Classic', 'Herbal'],
    glass: 'Rocks',
    servings: 1,
    prepMinutes: 1,
    ingredients: [{ name: 'gin', amount, unit: 'ml' }],
    steps: ['Chill.', 'Pour.', `Serve ${name}.`],
    servingTip: `Tip for ${name}.`,
    info: `About ${name}.`,
    illustrationSpec: { colors: ['#FFFFFF'], texture: 'clear' },
  };
}

function writeText(filePath: string, content: string): void {
  writeOutputFile({ filePath: path.join(directory, filePath), content });
}

function readText(filePath: string): string {
  return readFileSync(path.join(directory, filePath), 'utf8');
}

/** Writes the output files and returns the formatted problems. */
function runBuild(...recipeEntries: object[]): string[] {
  writeText(RECIPE_FILE, stringify(recipeEntries));
  const { problems, outdatedFiles } = compileLibrary(directory, directory);
  outdatedFiles.forEach(writeOutputFile);
  return problems.map(formatProblem);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(FIRST_TIMESTAMP) });
  directory = mkdtempSync(path.join(tmpdir(), 'library-'));
  writeText(INGREDIENT_FILE, stringify([GIN]));
});

afterEach(() => {
  jest.useRealTimers();
  rmSync(directory, { recursive: true });
});

describe('output', () => {
  test('has the derived recipe fields and no source-only field', () => {
    runBuild(ZOMBIE);

    expect(JSON.parse(readText('recipes.json'))).toHaveProperty('recipes', [
      {
        ...ZOMBIE,
        illustrationSpec: undefined,
        category: 'cocktail',
        alcoholic: true,
        aliases: [],
        imageAsset: 'zombie',
        ingredients: [{ name: 'Gin', amount: 30, unit: 'ml', note: '', isOptional: false }],
      },
    ]);
  });

  test('takes ingredientCategory from the file name', () => {
    runBuild();

    expect(JSON.parse(readText('ingredients.json'))).toEqual([
      buildIngredient('gin', { ...GIN, ingredientCategory: 'spirits' }),
    ]);
  });

  test('has one recipe per line, sorted by normalized name', () => {
    runBuild(ZOMBIE, ECLAIR);

    expect(readText('recipes.json').split('\n').slice(1, 3)).toEqual([
      expect.stringContaining('"id":"eclair"'),
      expect.stringContaining('"id":"zombie"'),
    ]);
  });

  test('adds a new id to the shipped ids', () => {
    runBuild(ZOMBIE);

    runBuild(ZOMBIE, ECLAIR);

    expect(readText('shipped-ids.txt')).toBe('eclair\nzombie\n');
  });

  test.each([
    ['no change', ZOMBIE, GIN, FIRST_TIMESTAMP],
    ['a refused change', { ...ZOMBIE, tags: [] }, GIN, FIRST_TIMESTAMP],
    ['a recipe change', { ...ZOMBIE, prepMinutes: 2 }, GIN, SECOND_TIMESTAMP],
    ['an ingredient change', ZOMBIE, { ...GIN, abv: 41 }, SECOND_TIMESTAMP],
  ])(
    'has the updatedAt of its last content change after %s',
    (_change, recipe, ingredient, expected) => {
      runBuild(ZOMBIE);
      jest.setSystemTime(new Date(SECOND_TIMESTAMP));
      writeText(INGREDIENT_FILE, stringify([ingredient]));

      runBuild(recipe);

      expect(JSON.parse(readText('recipes.json'))).toHaveProperty('updatedAt', expected);
    },
  );
});

describe('problems', () => {
  test.each([
    ['zombie: glass: Invalid option', { glass: 'Bucket' }],
    ['zombie: prepMinutes: Too big', { prepMinutes: 601 }],
    ['zombie: info: Too small', { info: ' ' }],
    ['zombie: ingredients[0].unit: Invalid option', { ingredients: [{ name: 'gin', unit: 'l' }] }],
    ['zombie: Unrecognized key: "alcoholic"', { alcoholic: true }],
    ['Zombie 2: id: Invalid string', { id: 'Zombie 2' }],
    ['entry 1: id: Invalid input', { id: null }],
  ])('include the schema violation %s', (expected, overrides) => {
    const problems = runBuild({ ...ZOMBIE, ...overrides });

    expect(problems).toEqual([expect.stringContaining(`${RECIPE_FILE}: ${expected}`)]);
  });

  test.each([
    ['recipes/tea/green.yaml', 'id: sencha', 'expected a YAML list'],
    ['recipes/soup/cold.yaml', '[]', 'directory name must be one of'],
    ['ingredients/snacks.yaml', '[]', 'file name must be one of'],
  ])('include the invalid file %s', (filePath, content, expected) => {
    writeText(filePath, content);

    expect(runBuild()).toEqual([expect.stringContaining(`${filePath}: ${expected}`)]);
  });

  test('are all reported despite a syntax error and a schema violation', () => {
    writeText('recipes/cocktail/broken.yaml', '- id: a\n  info: one: two');

    const problems = runBuild({ ...ZOMBIE, servings: 0 }, { ...ECLAIR, tags: [] });

    expect(problems).toEqual([
      expect.stringMatching(/^recipes\/cocktail\/broken.yaml: .* at line 2, column 9$/),
      expect.stringContaining('zombie: servings: '),
      expect.stringContaining('eclair: tags: '),
    ]);
  });

  test('include a shipped id that has disappeared', () => {
    runBuild(ZOMBIE, ECLAIR);

    expect(runBuild(ECLAIR)).toEqual([
      'shipped-ids.txt: zombie: id: was shipped, but no valid recipe has it',
    ]);
  });
});
