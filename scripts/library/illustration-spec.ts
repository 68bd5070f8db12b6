import { z } from 'zod';

/** Drawn on the rim, on the surface or standing in the drink. */
const garnishSchema = z.enum([
  'lemon-wheel',
  'lime-wheel',
  'orange-wheel',
  'grapefruit-wheel',
  'lemon-wedge',
  'lime-wedge',
  'orange-wedge',
  'grapefruit-wedge',
  'lemon-twist',
  'lime-twist',
  'orange-twist',
  'grapefruit-twist',
  'cherry',
  'olive',
  'onion',
  'pineapple',
  'strawberry',
  'raspberry',
  'blackberry',
  'blueberry',
  'cranberry',
  'grape',
  'green-grape',
  'lychee',
  'apple',
  'green-apple',
  'pear',
  'peach',
  'mango',
  'banana',
  'kiwi',
  'watermelon',
  'melon',
  'honeydew',
  'passion-fruit',
  'cucumber',
  'celery',
  'chili',
  'green-chili',
  'ginger',
  'mint',
  'basil',
  'rosemary',
  'thyme',
  'sage',
  'lavender',
  'lemongrass',
  'cinnamon-stick',
  'star-anise',
  'coffee-beans',
  'speculoos',
  'sandwich-cookie',
  'ladyfinger',
  'candy-cane',
]);

/** Drawn inside the liquid. */
const inclusionSchema = z.enum([
  'lemon',
  'lime',
  'orange',
  'grapefruit',
  'cucumber',
  'mint',
  'basil',
  'strawberry',
  'raspberry',
  'blackberry',
  'blueberry',
  'cranberry',
  'pomegranate',
  'apple',
  'peach',
  'pineapple',
  'ginger',
  'tapioca',
  'sago',
  'popping-boba',
  'jelly',
  'coconut-jelly',
  'cendol',
  'seeds',
]);

const toppingSchema = z.enum([
  'foam',
  'crema',
  'latte-art',
  'cream',
  'whipped-cream',
  'ice-cream',
  'marshmallows',
]);

/** Scattered over the topping, or over the surface when there is no topping. */
const dustingSchema = z.enum([
  'cocoa',
  'cinnamon',
  'nutmeg',
  'matcha',
  'pepper',
  'bitters',
  'sprinkles',
  'chocolate',
  'crumbs',
  'nuts',
  'pistachio',
  'coconut',
  'seeds',
  'oats',
  'saffron',
  'rose-petals',
]);

const glazeSchema = z.enum([
  'ivory-and-blue',
  'ivory-and-teal',
  'teal',
  'navy',
  'terracotta',
  'yellow',
  'light-blue',
  'pink',
  'plum',
  'green',
]);

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

export const illustrationSpecSchema = z.strictObject({
  /** The colors of the liquid, from top to bottom. */
  colors: z.array(colorSchema).min(1).max(4),
  /** Whether `colors` form separate bands instead of a gradient. */
  isLayered: z.boolean().default(false),
  texture: z.enum(['clear', 'cloudy', 'creamy', 'speckled', 'frozen']),
  /** The glaze of a ceramic vessel. If omitted, the recipe id selects one. */
  glaze: glazeSchema.optional(),
  ice: z.enum(['cubed', 'block', 'crushed']).optional(),
  topping: toppingSchema.optional(),
  toppingColor: colorSchema.optional(),
  dusting: dustingSchema.optional(),
  drizzle: z.enum(['chocolate', 'caramel', 'berry', 'brown-sugar']).optional(),
  rim: z.enum(['salt', 'sugar', 'chili', 'crumbs']).optional(),
  garnishes: z.array(garnishSchema).max(3).default([]),
  inclusions: z.array(inclusionSchema).max(3).default([]),
  effects: z.array(z.enum(['bubbles', 'steam', 'straw'])).default([]),
});

export type IllustrationSpec = z.infer<typeof illustrationSpecSchema>;
export type Garnish = z.infer<typeof garnishSchema>;
export type Inclusion = z.infer<typeof inclusionSchema>;
export type GlazeName = z.infer<typeof glazeSchema>;
export type Dusting = z.infer<typeof dustingSchema>;
