import { CATEGORY_COLORS } from '@presentation/theme/colors';

import type { Drink } from './drink';
import { arrangeGarnishes } from './garnishes/arrange-garnishes';
import { darkenColor, fadeColor, getColorDifference, mixColors } from './graphics/color';
import { applyOutline } from './graphics/compositing';
import { createRandom } from './graphics/random';
import type { Drawing } from './graphics/svg';
import { drawBubbles, drawCondensation, drawSteam } from './liquid/effects';
import { drawIce } from './liquid/ice';
import { drawInclusions } from './liquid/inclusions';
import { drawLiquid } from './liquid/liquid';
import { createServing, getBottomColor, type Serving } from './serving';
import { drawMound } from './toppings/drink-top';
import { drawTopDrizzle, drawWallDrizzle } from './toppings/drizzle';
import { drawDusting } from './toppings/dustings';
import { drawRimCrust } from './toppings/rim-crust';
import { createVessel } from './vessels/create-vessel';
import type { VesselContext } from './vessels/vessel';

/** A drink within this CIEDE2000 difference of its background is outlined. */
const MAX_OUTLINED_DIFFERENCE = 18;

/** All variation is seeded from `id`, so the same drink always gives the same serving. */
export function createDrinkServing({
  id,
  category,
  glass,
  illustrationSpec: spec,
}: Drink): Serving {
  const context: VesselContext = {
    random: createRandom(id),
    liquidColor: getBottomColor(spec),
    backgroundColor: mixColors(...CATEGORY_COLORS[category].gradient, 0.5),
    glazeName: spec.glaze,
  };
  return createServing(spec, createVessel(glass, context), context);
}

/** Draws the vessel and its contents from back to front, without shadow or steam. */
export function drawServing(serving: Serving): Drawing {
  const { spec, vessel } = serving;
  const garnishes = arrangeGarnishes(serving);
  return [
    vessel.back,
    drawRimCrust(serving, 'back'),
    drawLiquid(serving),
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

/** An opaque vessel needs no outline, because its glaze provides the contrast. */
function needsOutline({ spec, vessel, backgroundColor }: Serving): boolean {
  return (
    !vessel.isOpaque &&
    spec.colors.some(
      (color) => getColorDifference(color, backgroundColor) < MAX_OUTLINED_DIFFERENCE,
    )
  );
}

export function drawDrink(drink: Drink): Drawing {
  const serving = createDrinkServing(drink);
  const drawing = drawServing(serving);
  const outlineColor = fadeColor(darkenColor(serving.backgroundColor, 1), 0.5);
  return [
    serving.vessel.shadow,
    serving.spec.effects.includes('steam') && drawSteam(serving),
    needsOutline(serving) ? applyOutline(outlineColor, drawing) : drawing,
  ];
}
