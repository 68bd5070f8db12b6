import { createIngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { Unit } from '@domain/measurements/unit';
import type { IngredientLine } from '@domain/recipes/recipe';

import { buildIngredient, buildIngredientLine } from './builders';

export const TEST_CATALOG = createIngredientCatalog([
  buildIngredient('gin', { ingredientCategory: 'spirits', abv: 41 }),
  buildIngredient('rum', { ingredientCategory: 'spirits', abv: 40 }),
  buildIngredient('absinthe', { ingredientCategory: 'spirits', abv: 65 }),
  buildIngredient('campari', { ingredientCategory: 'liqueurs', abv: 24 }),
  buildIngredient('vermouth', { ingredientCategory: 'wine-and-beer', abv: 15 }),
  buildIngredient('lime', { ingredientCategory: 'produce' }),
  buildIngredient('pineapple', { ingredientCategory: 'produce' }),
  buildIngredient('strawberries', { ingredientCategory: 'produce' }),
  buildIngredient('cantaloupe', { ingredientCategory: 'produce' }),
  buildIngredient('lime-juice', { ingredientCategory: 'juices' }),
  buildIngredient('soda-water', { ingredientCategory: 'mixers', aliases: ['club soda'] }),
  buildIngredient('ground-cinnamon', { ingredientCategory: 'spices' }),
  buildIngredient('sugar', { ingredientCategory: 'sweeteners' }),
  buildIngredient('honey-syrup', { ingredientCategory: 'sweeteners' }),
  buildIngredient('milk', { ingredientCategory: 'dairy', allergens: ['milk'] }),
  buildIngredient('egg', { ingredientCategory: 'dairy', allergens: ['egg'] }),
  buildIngredient('ice-cream', { ingredientCategory: 'frozen', allergens: ['milk', 'egg'] }),
  buildIngredient('coffee', { ingredientCategory: 'coffee-and-tea', hasCaffeine: true }),
  buildIngredient('water', { ingredientCategory: 'water-and-ice' }),
  buildIngredient('ice', { ingredientCategory: 'water-and-ice' }),
]);

export const ICE_LINE = buildLine('ice', null, 'to_taste');

export function buildLine(name: string, amount: number | null, unit: Unit = 'ml'): IngredientLine {
  return buildIngredientLine({ name, amount, unit });
}
