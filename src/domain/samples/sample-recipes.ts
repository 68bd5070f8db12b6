import type { Unit } from '@domain/measurements/unit';
import type { IngredientLine, PersonalRecipe, RecipeContent } from '@domain/recipes/recipe';

type SampleRecipe = RecipeContent & Pick<PersonalRecipe, 'notes' | 'originId'>;

function createLine(name: string, amount: number | null, unit: Unit, note = ''): IngredientLine {
  return { name, amount, unit, note, isOptional: false };
}

function createGarnish(name: string, amount: number | null, unit: Unit): IngredientLine {
  return { name, amount, unit, note: 'To garnish', isOptional: true };
}

export const SAMPLE_COLLECTION_NAME = 'Family favorites';

export const SAMPLE_RECIPES: readonly SampleRecipe[] = [
  {
    name: 'Grandma June’s Porch Lemonade',
    originId: 'classic-lemonade',
    category: 'lemonade',
    tags: ['Summer', 'Kid-friendly'],
    alcoholic: false,
    glass: 'Pitcher',
    servings: 4,
    prepMinutes: 15,
    ingredients: [
      createLine('Lemon juice', 0.75, 'cup', 'Freshly squeezed'),
      createLine('Honey', 6, 'tbsp'),
      createLine('Hot water', 0.5, 'cup'),
      createLine('Water', 3, 'cup', 'Cold'),
      createLine('Salt', null, 'to_taste', 'A pinch'),
      createLine('Ice', null, 'to_taste'),
      createGarnish('Lemon', 4, 'slice'),
    ],
    steps: [
      'Stir the honey and salt into the hot water until the spoon comes out clean.',
      'Let it cool for 5 minutes, then add the lemon juice and cold water.',
      'Pour over ice and tuck a lemon slice into each glass.',
    ],
    servingTip: 'Carry it outside with a plate of ginger cookies.',
    info: '',
    notes:
      'June never admitted to the salt, but we all saw her add it. Roll the lemons on the counter first and you will need one fewer.',
  },
  {
    name: 'Uncle Rafa’s Sunday Sangria',
    originId: 'red-sangria',
    category: 'party',
    tags: ['Fruity', 'Make ahead'],
    alcoholic: true,
    glass: 'Pitcher',
    servings: 6,
    prepMinutes: 190,
    ingredients: [
      createLine('Red wine', 750, 'ml', 'Young and fruity'),
      createLine('Brandy', 60, 'ml'),
      createLine('Orange juice', 180, 'ml'),
      createLine('Brown sugar', 2, 'tbsp'),
      createLine('Orange', 6, 'slice'),
      createLine('Lemon', 4, 'slice'),
      createLine('Ginger ale', 240, 'ml', 'Chilled'),
      createLine('Ice', null, 'to_taste'),
    ],
    steps: [
      'Press the orange and lemon slices with the sugar in the bottom of a pitcher.',
      'Stir in the wine, brandy and orange juice, then chill for 3 hours.',
      'Add the ginger ale and ice at the table.',
    ],
    servingTip: 'Leave a wooden spoon in the pitcher to hold back the fruit.',
    info: '',
    notes:
      'Rafa mixes it before he starts the paella, and both are ready at the same time. Double it when the cousins come.',
  },
  {
    name: 'Report Card Milkshake',
    originId: 'chocolate-milkshake',
    category: 'milkshake',
    tags: ['Chocolate', 'Kid-friendly'],
    alcoholic: false,
    glass: 'Milkshake glass',
    servings: 2,
    prepMinutes: 5,
    ingredients: [
      createLine('Chocolate ice cream', 330, 'g'),
      createLine('Milk', 240, 'ml'),
      createLine('Malted milk powder', 2, 'tbsp'),
      createLine('Chocolate syrup', 2, 'tbsp'),
      createGarnish('Whipped cream', null, 'to_taste'),
      createGarnish('Maraschino cherries', 2, 'piece'),
    ],
    steps: [
      'Drizzle the chocolate syrup around the inside of each glass.',
      'Blend the ice cream, milk and malted milk powder for 20 seconds.',
      'Pour, pile on the whipped cream and finish with the cherries.',
    ],
    servingTip: 'Needs a long spoon as well as a straw.',
    info: '',
    notes: 'House rule: everyone gets one on report card day, whatever the grades say.',
  },
  {
    name: 'Mom’s Rainy Day Tea',
    originId: 'honey-lemon-tea',
    category: 'tea',
    tags: ['Hot', 'Spiced'],
    alcoholic: false,
    glass: 'Glass mug',
    servings: 1,
    prepMinutes: 7,
    ingredients: [
      createLine('Black tea', 1, 'tsp'),
      createLine('Honey', 1, 'tbsp'),
      createLine('Lemon juice', 15, 'ml'),
      createLine('Hot water', 240, 'ml'),
      createLine('Cinnamon stick', 1, 'piece'),
      createGarnish('Lemon', 1, 'slice'),
    ],
    steps: [
      'Pour the hot water over the tea and cinnamon, and steep for 4 minutes.',
      'Strain into a mug and stir in the honey and lemon juice.',
      'Add the lemon slice.',
    ],
    servingTip: 'Best on the sofa, under the green blanket.',
    info: '',
    notes:
      'Mom puts a saucer over the mug while it steeps so that it stays hot. Use rooibos after dinner.',
  },
  {
    name: 'School Run Smoothie',
    originId: 'blueberry-oat-smoothie',
    category: 'smoothie',
    tags: ['Breakfast', 'Berry'],
    alcoholic: false,
    glass: 'Tumbler',
    servings: 2,
    prepMinutes: 4,
    ingredients: [
      createLine('Blueberries', 1.5, 'cup', 'Frozen'),
      createLine('Banana', 120, 'g'),
      createLine('Rolled oats', 4, 'tbsp'),
      createLine('Greek yogurt', 0.5, 'cup'),
      createLine('Milk', 1, 'cup'),
    ],
    steps: [
      'Blend the oats on their own for 10 seconds.',
      'Add the milk, yogurt, banana and blueberries, and blend for 1 minute.',
    ],
    servingTip: 'Use the cups with lids. We learned this the hard way.',
    info: '',
    notes:
      'Bag the fruit and oats on Sunday night and freeze them. Theo still has not noticed the oats.',
  },
  {
    name: 'Maya’s Birthday Sunrise',
    originId: 'virgin-sunrise',
    category: 'mocktail',
    tags: ['Fruity', 'Kid-friendly'],
    alcoholic: false,
    glass: 'Hurricane',
    servings: 1,
    prepMinutes: 3,
    ingredients: [
      createLine('Orange juice', 90, 'ml'),
      createLine('Pineapple juice', 60, 'ml'),
      createLine('Grenadine', 15, 'ml'),
      createLine('Soda water', 45, 'ml'),
      createLine('Ice', null, 'to_taste'),
      createGarnish('Orange', 1, 'slice'),
      createGarnish('Maraschino cherry', 1, 'piece'),
    ],
    steps: [
      'Fill the fancy glass with ice and add the orange juice, pineapple juice and soda water.',
      'Trickle the grenadine down the side and watch it sink.',
      'Put the orange slice and the cherry on the rim.',
    ],
    servingTip: 'Take the photo before anyone stirs.',
    info: '',
    notes:
      'Invented for Maya’s seventh birthday and requested every year since. She pours the grenadine herself.',
  },
];
