import type { z } from 'zod';

import type { CategoryId } from '@domain/recipes/category';
import type { Glass } from '@domain/recipes/glass';

import { illustrationSpecSchema } from '../library/illustration-spec';
import type { RecipeSource } from '../library/read-recipe-sources';

/** The fields of a recipe that determine its illustration. */
export type Drink = Pick<RecipeSource, 'id' | 'category' | 'glass' | 'illustrationSpec'>;

export type IllustrationSpecInput = z.input<typeof illustrationSpecSchema>;

export function createDrink(
  id: string,
  category: CategoryId,
  glass: Glass,
  spec: IllustrationSpecInput,
): Drink {
  return { id, category, glass, illustrationSpec: illustrationSpecSchema.parse(spec) };
}
