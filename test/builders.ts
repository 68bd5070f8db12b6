import type { Collection } from '@domain/collections/collection';
import type { EditorDraft } from '@domain/editor/editor-draft';
import type { Favorite } from '@domain/favorites/favorite';
import { ingredientSchema, type Ingredient } from '@domain/ingredients/ingredient';
import {
  isPersonalRecipe,
  type BuiltInRecipe,
  type IngredientLine,
  type PersonalRecipe,
  type Photo,
  type Recipe,
  type RecipeContent,
} from '@domain/recipes/recipe';
import { DEFAULT_SETTINGS } from '@domain/settings/settings';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import type { UserData } from '@domain/user-data/user-data';

const TIMESTAMP = '2026-06-01T12:00:00.000Z';

/** Later than the default timestamp of every builder. */
export const LATER_TIMESTAMP = '2026-07-01T12:00:00.000Z';

export const EMPTY_USER_DATA: UserData = {
  recipesById: new Map(),
  collections: [],
  favorites: [],
  settings: DEFAULT_SETTINGS,
  pantry: [],
  shoppingList: [],
  editorDraft: null,
};

let idCount = 0;

function generateTestId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export function buildIngredientLine(overrides: Partial<IngredientLine> = {}): IngredientLine {
  return { name: 'Lemon juice', amount: 30, unit: 'ml', note: '', isOptional: false, ...overrides };
}

export function buildIngredientLines(...names: string[]): IngredientLine[] {
  return names.map((name) => buildIngredientLine({ name }));
}

export function buildRecipeContent(overrides: Partial<RecipeContent> = {}): RecipeContent {
  return {
    name: 'Porch Lemonade',
    category: 'lemonade',
    tags: [],
    alcoholic: false,
    glass: 'Highball',
    servings: 1,
    prepMinutes: 5,
    ingredients: [buildIngredientLine()],
    steps: ['Stir and serve.'],
    servingTip: '',
    info: '',
    ...overrides,
  };
}

export function buildBuiltInRecipe(overrides: Partial<BuiltInRecipe> = {}): BuiltInRecipe {
  return {
    ...buildRecipeContent(),
    id: generateTestId('built-in'),
    aliases: [],
    imageAsset: null,
    sourceId: 'original',
    ...overrides,
  };
}

export function buildPersonalRecipe(overrides: Partial<PersonalRecipe> = {}): PersonalRecipe {
  return {
    ...buildRecipeContent(),
    id: generateTestId('personal'),
    photos: [],
    notes: '',
    collectionIds: [],
    isSample: false,
    originId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = generateTestId('photo');
  return { id, fileName: `${id}.jpg`, width: 1600, height: 1200, addedAt: TIMESTAMP, ...overrides };
}

export function buildCollection(overrides: Partial<Collection> = {}): Collection {
  return {
    id: generateTestId('collection'),
    name: 'Summer party',
    createdAt: TIMESTAMP,
    isSample: false,
    ...overrides,
  };
}

export function buildFavorite(recipe: Recipe, overrides: Partial<Favorite> = {}): Favorite {
  return {
    recipeId: recipe.id,
    kind: isPersonalRecipe(recipe) ? 'personal' : 'builtin',
    addedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildEditorDraft(photos: Photo[]): EditorDraft {
  const blankFields = {
    tagText: '',
    prepMinutes: '',
    ingredients: [],
    steps: [],
    notes: '',
    collectionIds: [],
  };
  return { baseRecipe: null, values: { ...buildRecipeContent(), ...blankFields, photos } };
}

export function buildShoppingItem(ingredientId: string): ShoppingItem {
  return {
    ingredientId,
    name: ingredientId,
    quantities: [],
    recipeNames: [],
    notes: [],
    isBought: false,
  };
}

/** Returns a catalog entry whose name is `id` with spaces in place of hyphens. */
export function buildIngredient(id: string, overrides: Partial<Ingredient> = {}): Ingredient {
  return ingredientSchema.parse({
    id,
    name: id.replaceAll('-', ' '),
    ingredientCategory: 'groceries',
    description: `Description of ${id}.`,
    ...overrides,
  });
}
