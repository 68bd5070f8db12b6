import { CATEGORY_COLORS } from '@presentation/theme/colors';

import type { Drink } from './drink';
import { arrangeGarnishes } from './garnishes/arrange-garnishes';
import { mixColors } from './graphics/color';
import { createRandom } from './graphics/random';
import type { Drawing } from './graphics/svg';
import { drawBubbles, drawCondensation, drawSteam } from './liquid/effects';
import { drawIce } from './liquid/ice';
import { drawInclusions } from './liquid/inclusions';
import { drawLiquid } from './liquid/liquid';
import { createServing, getBottomColor, type Serving } from './serving';
import { drawMound, getTopPoint } from './toppings/drink-top';
import { drawTopDrizzle, drawWallDrizzle } from './toppings/drizzle';
import { drawDusting } from './toppings/dustings';
import { drawRimCrust } from './toppings/rim-crust';
import { createVessel } from './vessels/create-vessel';

/** All variation is seeded from `id`, so the same drink always gives the same serving. */
export function serveDrink({ id, category, glass, illustrationSpec: spec }: Drink): Serving {
  const random = createRandom(id);
  const vessel = createVessel(glass, {
    random,
    liquidColor: getBottomColor(spec),
    backgroundColor: mixColors(...CATEGORY_COLORS[category].gradient, 0.5),
  });
  return createServing(spec, vessel, random);
}

/** Draws the vessel and its contents from back to front, without a shadow. */
export function drawServing(serving: Serving): Drawing {
  const { spec, vessel } = serving;
  const garnishes = arrangeGarnishes(serving);
  const [, peakY] = getTopPoint(serving, [0, 0]);
  return [
    vessel.back,
    drawRimCrust(serving, 'back'),
    drawLiquid(serving),
    spec.effects.includes('steam') && drawSteam(serving, Math.min(-34, peakY + 16)),
    drawIce(serving),
    garnishes.standing,
    drawWallDrizzle(serving),
    drawInclusions(serving),
    spec.effects.includes('bubbles') && drawBubbles(serving),
    drawMound(serving),
    drawTopDrizzle(serving),
    drawDusting(serving),
    vessel.front,
    spec.ice !== undefined && drawCondensation(serving),
    drawRimCrust(serving, 'front'),
    garnishes.resting,
  ];
}

export function drawDrink(drink: Drink): Drawing {
  const serving = serveDrink(drink);
  return [serving.vessel.shadow, drawServing(serving)];
}
