import { z } from 'zod';

/** In the order of a walk through a grocery store, which is the display order. */
export const ingredientCategorySchema = z.enum([
  'produce',
  'herbs',
  'dairy',
  'frozen',
  'juices',
  'mixers',
  'coffee-and-tea',
  'sweeteners',
  'spices',
  'groceries',
  'spirits',
  'liqueurs',
  'wine-and-beer',
  'water-and-ice',
]);

const allergenSchema = z.enum([
  'milk',
  'egg',
  'peanuts',
  'tree nuts',
  'coconut',
  'soy',
  'gluten',
  'sesame',
  'fish',
  'shellfish',
  'celery',
  'mustard',
  'sulfites',
]);

export const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

export const ingredientSchema = z.strictObject({
  id: slugSchema,
  /** Spelled as in the middle of a sentence: "lime juice", "Campari", "London dry gin". */
  name: z.string().min(1),
  aliases: z.array(z.string().min(1)).default([]),
  /** The more general ingredient that this one is a kind of: bourbon has the parent whiskey. */
  parentId: slugSchema.optional(),
  ingredientCategory: ingredientCategorySchema,
  /** Alcohol by volume, in percent. */
  abv: z.number().min(0).max(96).default(0),
  allergens: z.array(allergenSchema).default([]),
  hasCaffeine: z.boolean().default(false),
  description: z.string().min(1),
  /** Instructions for making the ingredient at home. */
  preparation: z.string().min(1).optional(),
  /** Ingredients of which any one can replace this one. */
  substituteIds: z.array(slugSchema).default([]),
  /** Ingredients that together are sufficient to make this one. */
  madeFromIds: z.array(slugSchema).default([]),
  gramsPerPiece: z.number().positive().optional(),
  /** The singular and plural noun that `gramsPerPiece` counts: ["banana", "bananas"]. */
  pieceNames: z.tuple([z.string(), z.string()]).optional(),
  gramsPerCup: z.number().positive().optional(),
});

export type IngredientCategory = z.infer<typeof ingredientCategorySchema>;
export type Allergen = z.infer<typeof allergenSchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
