import { z } from 'zod';

export const categoryIdSchema = z.enum([
  'cocktail',
  'mocktail',
  'smoothie',
  'coffee',
  'tea',
  'milkshake',
  'lemonade',
  'healthy',
  'party',
]);

export type CategoryId = z.infer<typeof categoryIdSchema>;

export const CATEGORY_IDS: readonly CategoryId[] = categoryIdSchema.options;

export const CATEGORY_LABELS: Record<CategoryId, string> = {
  cocktail: 'Cocktails',
  mocktail: 'Mocktails',
  smoothie: 'Smoothies',
  coffee: 'Coffee',
  tea: 'Teas',
  milkshake: 'Milkshakes',
  lemonade: 'Lemonades',
  healthy: 'Healthy',
  party: 'Party',
};
