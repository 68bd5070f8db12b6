import { estimateDrinkVolume } from '@domain/recipes/drink-volume';
import type { Glass } from '@domain/recipes/glass';
import type { ResolvedLine } from '@domain/recipes/resolved-line';

import type { FieldProblem } from './problem';
import type { RecipeSource } from './read-recipe-sources';

/** The capacity of a large example of each glass. */
const MAX_SERVING_MILLILITERS: Record<Glass, number> = {
  Rocks: 350,
  Highball: 400,
  Collins: 450,
  Coupe: 240,
  Martini: 270,
  'Nick and Nora': 180,
  Margarita: 400,
  Flute: 240,
  'Wine glass': 500,
  Hurricane: 600,
  'Copper mug': 475,
  'Julep cup': 360,
  'Tiki mug': 550,
  'Shot glass': 70,
  Pint: 570,
  Tumbler: 450,
  'Small glass': 240,
  'Can glass': 500,
  Jar: 550,
  'Milkshake glass': 550,
  'Irish coffee glass': 300,
  'Glass mug': 400,
  Mug: 400,
  'Espresso cup': 100,
  'Coffee cup': 300,
  Teacup: 270,
  'Tea glass': 250,
  'Tea bowl': 350,
  // One serving of mate is many refills of the gourd.
  Gourd: 1000,
  // These hold all servings, so the limit is what one person is poured.
  Pitcher: 450,
  'Punch bowl': 350,
};

/** The fraction of a glass that remains for liquid beside a few ice cubes. */
const ICED_CAPACITY_RATIO = 0.8;

const REDUCTION_PATTERN = /\b(simmer|simmering|boil|reduce|drain)\b/i;

/** The smallest fraction of the listed volume that simmering or draining plausibly leaves. */
const REDUCED_VOLUME_RATIO = 0.6;

export function checkGlass(recipe: RecipeSource, lines: readonly ResolvedLine[]): FieldProblem[] {
  const isServedOnIce = recipe.illustrationSpec.ice !== undefined;
  const isReduced = recipe.steps.some((step) => REDUCTION_PATTERN.test(step));
  const volume = estimateDrinkVolume(lines, recipe.steps);
  // ICED_CAPACITY_RATIO already accounts for the ice, melted or not.
  const totalMilliliters = isServedOnIce ? volume.undilutedMilliliters : volume.dilutedMilliliters;
  const servedMilliliters = totalMilliliters * (isReduced ? REDUCED_VOLUME_RATIO : 1);
  const servingMilliliters = Math.round(servedMilliliters / recipe.servings);
  const capacityRatio = isServedOnIce ? ICED_CAPACITY_RATIO : 1;
  const maxMilliliters = Math.round(MAX_SERVING_MILLILITERS[recipe.glass] * capacityRatio);
  if (servingMilliliters <= maxMilliliters) {
    return [];
  }
  const glassLabel = isServedOnIce ? `${recipe.glass} with ice` : recipe.glass;
  const message = `${servingMilliliters} ml per serving exceeds the ${maxMilliliters} ml limit of ${glassLabel}`;
  return [{ field: 'glass', message }];
}
