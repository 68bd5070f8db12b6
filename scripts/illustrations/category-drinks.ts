import type { CategoryId } from '@domain/recipes/category';

import { createDrink, type Drink } from './drink';

/** The drink that represents each category. It does not change when a recipe is edited. */
export const CATEGORY_DRINKS: Record<CategoryId, Drink> = {
  cocktail: createDrink('cosmopolitan', 'cocktail', 'Martini', {
    colors: ['#FA7096', '#DD2A5C'],
    texture: 'clear',
    garnishes: ['orange-twist'],
  }),
  mocktail: createDrink('virgin-sunrise', 'mocktail', 'Hurricane', {
    colors: ['#FFC53D', '#FB8A2C', '#DA1F3F'],
    texture: 'cloudy',
    ice: 'cubed',
    garnishes: ['orange-wheel', 'cherry'],
    effects: ['straw'],
  }),
  smoothie: createDrink('strawberry-banana-smoothie', 'smoothie', 'Tumbler', {
    colors: ['#F67E97'],
    texture: 'speckled',
    garnishes: ['strawberry'],
    effects: ['straw'],
  }),
  coffee: createDrink('cappuccino', 'coffee', 'Coffee cup', {
    colors: ['#A8672F'],
    texture: 'creamy',
    glaze: 'teal',
    topping: 'latte-art',
    effects: ['steam'],
  }),
  tea: createDrink('honey-lemon-tea', 'tea', 'Glass mug', {
    colors: ['#EBA42C', '#C96C14'],
    texture: 'clear',
    garnishes: ['lemon-wheel', 'cinnamon-stick'],
    effects: ['steam'],
  }),
  milkshake: createDrink('chocolate-milkshake', 'milkshake', 'Milkshake glass', {
    colors: ['#A5704A'],
    texture: 'creamy',
    topping: 'whipped-cream',
    drizzle: 'chocolate',
    garnishes: ['cherry'],
    effects: ['straw'],
  }),
  lemonade: createDrink('classic-lemonade', 'lemonade', 'Can glass', {
    colors: ['#FCE977', '#F8D836'],
    texture: 'cloudy',
    ice: 'cubed',
    garnishes: ['lemon-wheel'],
    inclusions: ['lemon'],
    effects: ['straw'],
  }),
  healthy: createDrink('green-juice', 'healthy', 'Tumbler', {
    colors: ['#7CC242', '#3F9630'],
    texture: 'cloudy',
    garnishes: ['cucumber', 'mint'],
  }),
  party: createDrink('red-sangria', 'party', 'Pitcher', {
    colors: ['#C8284C', '#8E1236'],
    texture: 'clear',
    ice: 'cubed',
    inclusions: ['orange', 'lime'],
  }),
};
