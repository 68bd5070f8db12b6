import {
  darkenColor,
  fadeColor,
  fadeWhite,
  getLightness,
  lightenColor,
  mixColors,
} from '../graphics/color';
import { applyTransform, repeatDrawing } from '../graphics/compositing';
import { getEllipsePoint, ORIGIN, spreadEvenly } from '../graphics/geometry';
import { createHorizontalGradient, createRadialGradient } from '../graphics/gradients';
import { fillCircle, fillPath, strokeCircle, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import { projectOntoSurface, type Serving } from '../serving';

const HEART = 'M0 66C-98 8 -62 -84 0 -42C62 -84 98 8 0 66Z';
const CRESCENT = 'M-62 -24C-56 34 56 34 62 -24C40 6 -40 6 -62 -24Z';

function drawMilkHeart(milkColor: string, baseColor: string): Drawing {
  return [
    fillPath(HEART, milkColor),
    [0.76, 0.5].map((scale) =>
      applyTransform({ y: -3, scale }, strokePath(HEART, fadeColor(baseColor, 0.7), 5 / scale)),
    ),
  ];
}

function drawMilkLeaves(leafCount: number, milkColor: string): Drawing {
  return [
    spreadEvenly(0, 1, leafCount).map((fraction) =>
      applyTransform(
        { y: 52 - fraction * 70, scale: 1.05 - fraction * 0.4, scaleY: 3.3 / leafCount },
        fillPath(CRESCENT, milkColor),
      ),
    ),
    applyTransform({ y: -54, scale: 0.38 }, fillPath(HEART, milkColor)),
    strokePath('M0 -40V80', milkColor, 3),
  ];
}

function drawLatteArt({ topColor, surfaceColor, random }: Serving): Drawing {
  const baseColor =
    getLightness(topColor) > 0.5
      ? darkenColor(topColor, 0.16)
      : mixColors(topColor, '#C98A4B', 0.4);
  const leafCount = random.pickItem([0, 3, 5]);
  return [
    fillCircle(
      ORIGIN,
      100,
      createRadialGradient(
        lightenColor(baseColor, 0.15),
        [0.78, baseColor],
        darkenColor(baseColor, 0.45),
      ),
    ),
    leafCount === 0
      ? drawMilkHeart(surfaceColor, baseColor)
      : drawMilkLeaves(leafCount, surfaceColor),
  ];
}

function drawCrema({ surfaceColor, random }: Serving): Drawing {
  const swirl =
    'M-58 14C-62 -52 44 -66 52 -6C56 38 -12 52 -22 14C-2 36 40 22 34 -8C24 -46 -46 -34 -58 14Z';
  return [
    fillCircle(
      ORIGIN,
      100,
      createRadialGradient(
        lightenColor(surfaceColor, 0.15),
        [0.72, surfaceColor],
        darkenColor(surfaceColor, 0.6),
      ),
    ),
    applyTransform(
      { angle: random.getNumber(0, 360) },
      fillPath(swirl, lightenColor(surfaceColor, 0.36)),
    ),
  ];
}

function drawFoamBubbles({ surfaceColor, random }: Serving): Drawing {
  return repeatDrawing(26, () =>
    fillCircle(
      getEllipsePoint(random.getNumber(0, 360), random.getNumber(55, 92)),
      random.getNumber(1.4, 3.6),
      random.pickItem([darkenColor(surfaceColor, 0.2), lightenColor(surfaceColor, 0.6)]),
    ),
  );
}

function drawSpeckles({ surfaceColor, random }: Serving): Drawing {
  const colors = [darkenColor(surfaceColor, 0.5), lightenColor(surfaceColor, 0.4)];
  return repeatDrawing(50, () =>
    fillCircle(random.getDiskPoint(90), random.getNumber(1.5, 3.5), random.pickItem(colors)),
  );
}

function drawPlainSurface({ surfaceColor, head }: Serving): Drawing {
  return [
    fillCircle(
      ORIGIN,
      100,
      createHorizontalGradient(
        darkenColor(surfaceColor, head ? 0.02 : 0.12),
        lightenColor(surfaceColor, 0.1),
      ),
    ),
    strokeCircle(ORIGIN, 97.5, fadeWhite(0.25), 5),
    fillPath('M6 -78A78 78 0 0 1 78 -6Q52 -54 6 -78Z', fadeWhite(0.36)),
  ];
}

function drawTopView(serving: Serving): Drawing {
  const { spec, vessel, head, topColor } = serving;
  if (spec.topping === 'latte-art') {
    return drawLatteArt(serving);
  }
  if (spec.topping === 'crema') {
    return [drawCrema(serving), drawFoamBubbles(serving)];
  }
  return [
    drawPlainSurface(serving),
    // In an opaque vessel, a ring around the head is all that shows the color of the drink.
    vessel.isOpaque &&
      head !== undefined &&
      fillCircle(
        ORIGIN,
        100,
        createRadialGradient([0.66, fadeColor(topColor, 0)], [0.9, topColor]),
      ),
    spec.topping === 'foam' && drawFoamBubbles(serving),
    spec.texture === 'speckled' && head === undefined && drawSpeckles(serving),
  ];
}

export function drawSurface(serving: Serving): Drawing {
  return projectOntoSurface(serving, drawTopView(serving));
}
