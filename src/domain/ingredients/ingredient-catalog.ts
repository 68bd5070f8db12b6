import type { Ingredient, IngredientCategory } from './ingredient';
import { getShortestForm, getSingularWords, listShortenedForms } from './ingredient-words';

export const INGREDIENT_CATEGORY_LABELS: Record<IngredientCategory, string> = {
  produce: 'Fruit and vegetables',
  herbs: 'Herbs and flowers',
  dairy: 'Milk, dairy and eggs',
  frozen: 'Frozen',
  juices: 'Juices',
  mixers: 'Sodas and mixers',
  'coffee-and-tea': 'Coffee and tea',
  sweeteners: 'Sugars and syrups',
  spices: 'Spices',
  groceries: 'Groceries',
  spirits: 'Spirits',
  liqueurs: 'Liqueurs and bitters',
  'wine-and-beer': 'Wine and beer',
  'water-and-ice': 'Water and ice',
};

// Catalog ids are slugs, which never contain a colon.
const CUSTOM_ID_PREFIX = 'custom:';

const MAX_MENTION_WORD_COUNT = 4;

const NAME_WITH_QUALIFIER = /^([^,(]+)([,(])(.+)$/;

/** The results of `getSingularWords`, `findIngredient` and `resolveIngredientId` for one name. */
interface ResolvedName {
  words: readonly string[];
  ingredient: Ingredient | undefined;
  id: string;
}

export interface IngredientCatalog {
  ingredients: readonly Ingredient[];
  ingredientsById: ReadonlyMap<string, Ingredient>;
  /** Keyed by `getLookupKey` of every name and alias. */
  ingredientsByLookupKey: ReadonlyMap<string, Ingredient>;
  /** Keyed by every name in lowercase, which is how most ingredient lines spell it. */
  resolvedNames: ReadonlyMap<string, ResolvedName>;
  childrenByParentId: ReadonlyMap<string, readonly Ingredient[]>;
  /** The ingredients that can be made from others. */
  madeIngredients: readonly Ingredient[];
  waterAndIceIds: readonly string[];
}

/** The key has no spaces, so that "lemon grass" and "lemongrass" are the same name. */
function getLookupKey(words: readonly string[]): string {
  return words.join('');
}

function indexNames(
  ingredients: readonly Ingredient[],
): Pick<IngredientCatalog, 'ingredientsByLookupKey' | 'resolvedNames'> {
  const ingredientsByLookupKey = new Map<string, Ingredient>();
  const resolvedNames = new Map<string, ResolvedName>();
  ingredients.forEach((ingredient) => {
    ingredient.aliases.forEach((alias) => {
      ingredientsByLookupKey.set(getLookupKey(getSingularWords(alias)), ingredient);
    });
  });
  // Names are added last, so that a name takes precedence over another ingredient's alias.
  ingredients.forEach((ingredient) => {
    const words = getSingularWords(ingredient.name);
    ingredientsByLookupKey.set(getLookupKey(words), ingredient);
    resolvedNames.set(ingredient.name.toLowerCase(), { words, ingredient, id: ingredient.id });
  });
  return { ingredientsByLookupKey, resolvedNames };
}

function groupByParentId(ingredients: readonly Ingredient[]): Map<string, Ingredient[]> {
  const childrenByParentId = new Map<string, Ingredient[]>();
  for (const ingredient of ingredients) {
    if (ingredient.parentId !== undefined) {
      const siblings = childrenByParentId.get(ingredient.parentId) ?? [];
      childrenByParentId.set(ingredient.parentId, [...siblings, ingredient]);
    }
  }
  return childrenByParentId;
}

export function createIngredientCatalog(ingredients: readonly Ingredient[]): IngredientCatalog {
  return {
    ingredients,
    ingredientsById: new Map(ingredients.map((ingredient) => [ingredient.id, ingredient])),
    ...indexNames(ingredients),
    childrenByParentId: groupByParentId(ingredients),
    madeIngredients: ingredients.filter(({ madeFromIds }) => madeFromIds.length > 0),
    waterAndIceIds: ingredients
      .filter(({ ingredientCategory }) => ingredientCategory === 'water-and-ice')
      .map(({ id }) => id),
  };
}

function findByLongestForm(
  catalog: IngredientCatalog,
  words: readonly string[],
): Ingredient | undefined {
  return listShortenedForms(words)
    .map((form) => catalog.ingredientsByLookupKey.get(getLookupKey(form)))
    .find((ingredient) => ingredient !== undefined);
}

/** Reads "rum, dark" and "rum (dark)" as dark rum, and "gin (any brand)" as gin. */
function findByQualifiedName(catalog: IngredientCatalog, name: string): Ingredient | undefined {
  const [, noun, separator, qualifier] = NAME_WITH_QUALIFIER.exec(name) ?? [];
  if (noun === undefined) {
    return undefined;
  }
  const ingredient = findByLongestForm(catalog, getSingularWords(`${qualifier} ${noun}`));
  // Text after a comma can be a second ingredient ("salt, pepper"), so it is never discarded.
  return (
    ingredient ??
    (separator === '(' ? findByLongestForm(catalog, getSingularWords(noun)) : undefined)
  );
}

export function resolveIngredientName(catalog: IngredientCatalog, name: string): ResolvedName {
  const resolvedName = catalog.resolvedNames.get(name.toLowerCase());
  if (resolvedName) {
    return resolvedName;
  }
  const words = getSingularWords(name);
  const ingredient = findByLongestForm(catalog, words) ?? findByQualifiedName(catalog, name);
  return { words, ingredient, id: ingredient?.id ?? CUSTOM_ID_PREFIX + getShortestForm(words) };
}

/**
 * Returns the catalog entry whose name or alias is `name`, in singular or plural, ignoring
 * descriptors such as "fresh" and "chilled".
 */
export function findIngredient(catalog: IngredientCatalog, name: string): Ingredient | undefined {
  return resolveIngredientName(catalog, name).ingredient;
}

/**
 * Returns the catalog id for `name`, or a custom id that all spellings of an unknown name share.
 * The pantry and the shopping list store these ids, so their format must stay stable.
 */
export function resolveIngredientId(catalog: IngredientCatalog, name: string): string {
  return resolveIngredientName(catalog, name).id;
}

/** Returns the id of every catalog entry that a run of the singular `words` names. */
export function listMentionedIds(catalog: IngredientCatalog, words: readonly string[]): string[] {
  const mentionedIds: string[] = [];
  for (let start = 0; start < words.length; start += 1) {
    const maxEnd = Math.min(start + MAX_MENTION_WORD_COUNT, words.length);
    for (let end = start + 1; end <= maxEnd; end += 1) {
      const ingredient = catalog.ingredientsByLookupKey.get(getLookupKey(words.slice(start, end)));
      if (ingredient) {
        mentionedIds.push(ingredient.id);
      }
    }
  }
  return mentionedIds;
}

/** Returns the ids of the more general kinds of `id`, nearest first, without `id` itself. */
export function getAncestorIds(catalog: IngredientCatalog, id: string): string[] {
  const ancestorIds: string[] = [];
  let parentId = catalog.ingredientsById.get(id)?.parentId;
  while (parentId !== undefined && !ancestorIds.includes(parentId)) {
    ancestorIds.push(parentId);
    parentId = catalog.ingredientsById.get(parentId)?.parentId;
  }
  return ancestorIds;
}

/** Returns the normalized name that the custom id `id` was derived from. */
export function getNameFromId(id: string): string {
  return id.replace(CUSTOM_ID_PREFIX, '');
}

export function isWaterOrIce(catalog: IngredientCatalog, id: string): boolean {
  return catalog.waterAndIceIds.includes(id);
}
