import {
  brightenColor,
  darkenColor,
  fadeColor,
  fadeWhite,
  getColorDifference,
  lightenColor,
  mixColors,
  WHITE,
} from '../graphics/color';
import { applyBlur, applyClip, applyOpacity, repeatDrawing } from '../graphics/compositing';
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
  type ColorStop,
} from '../graphics/gradients';
import { getRadius, sliceProfile, traceCrossSection, traceSilhouette } from '../graphics/profile';
import { fillCircle, fillEllipse, fillPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import { getBottomColor, isTranslucent, type Serving } from '../serving';
import { getRandomLiquidPoint } from './scattering';
import { drawSurface } from './surface';

const WATER_SHADE_COLOR = '#7CC6D6';

/** Returns 1 for a drink as colorless as water, down to 0 for a colored or cloudy one. */
function getColorlessness({ spec, head }: Serving): number {
  if (spec.texture !== 'clear' || head) {
    return 0;
  }
  const difference = Math.max(...spec.colors.map((color) => getColorDifference(color, WHITE)));
  return Math.max(0, 1 - (difference / 20) ** 2);
}

/** Fills the liquid from its surface down to `bottomY`. */
export function fillBand({ vessel, surfaceY }: Serving, bottomY: number, color: string): Drawing {
  return fillPath(traceSilhouette(sliceProfile(vessel.cavity, surfaceY, bottomY)), color);
}

function drawColors(serving: Serving): Drawing {
  const {
    spec: { colors, isLayered },
    vessel,
    topColor,
    surfaceY,
    silhouette,
    head,
  } = serving;
  if (colors.length === 1) {
    return fillPath(
      silhouette,
      createVerticalGradient(lightenColor(topColor, 0.12), topColor, darkenColor(topColor, 0.12)),
    );
  }
  if (!isLayered) {
    const stops = colors.map((color, index): ColorStop => [
      0.2 + (0.7 * index) / (colors.length - 1),
      color,
    ]);
    return fillPath(silhouette, createVerticalGradient(...stops));
  }
  const topY = surfaceY + (head?.height ?? 0);
  const bandHeight = (vessel.cavity.bottomY - topY) / colors.length;
  // Each band extends up to the surface, so the lowest one is painted first.
  const bands = colors
    .map((color, index) => fillBand(serving, topY + bandHeight * (index + 1) + 1, color))
    .reverse();
  return [bands, applyClip(silhouette, applyBlur(3, bands))];
}

/** Draws the light that a clear drink focuses in its lower half, and the floor seen through it. */
function drawGlow({ spec, vessel: { cavity }, silhouette }: Serving): Drawing {
  const y = cavity.bottomY * 0.72;
  const color = brightenColor(getBottomColor(spec));
  const gradient = createRadialGradient(fadeColor(color, 0.7), fadeColor(color, 0));
  const floor = traceCrossSection(cavity, cavity.bottomY);
  return applyClip(silhouette, [
    fillEllipse([8, y], [getRadius(cavity, y), cavity.bottomY * 0.34], gradient),
    fillPath(floor, fadeColor(color, 0.45)),
    strokePath(floor, fadeWhite(0.24), 2.5),
  ]);
}

function drawTexture(serving: Serving): Drawing {
  const { spec, random, topColor, vessel } = serving;
  const drawGrains = (count: number, maxRadius: number, color: string): Drawing =>
    repeatDrawing(count, () =>
      fillCircle(getRandomLiquidPoint(serving), random.getNumber(1, maxRadius), color),
    );
  const depth = vessel.cavity.bottomY;
  switch (spec.texture) {
    case 'clear':
      return !spec.isLayered && drawGlow(serving);
    case 'speckled':
      return [
        drawGrains(depth / 4, 2.3, fadeColor(darkenColor(topColor, 1), 0.45)),
        drawGrains(depth / 12, 2.2, fadeWhite(0.35)),
      ];
    case 'frozen':
      return [
        drawGrains(depth / 5, 7, fadeWhite(0.13)),
        drawGrains(depth / 4, 2.6, fadeWhite(0.45)),
      ];
    default:
      return [];
  }
}

function drawShading(serving: Serving): Drawing {
  const { spec, silhouette } = serving;
  const shadeColor = mixColors(
    darkenColor(getBottomColor(spec), 0.6),
    WATER_SHADE_COLOR,
    getColorlessness(serving),
  );
  return applyClip(silhouette, [
    applyBlur(
      9,
      strokePath(silhouette, fadeColor(shadeColor, isTranslucent(spec) ? 0.42 : 0.22), 18),
    ),
    strokePath(silhouette, fadeColor(shadeColor, 0.45), 4),
    fillPath(
      silhouette,
      createHorizontalGradient(
        fadeWhite(0),
        [0.3, fadeWhite(0.1)],
        [0.55, fadeWhite(0)],
        [0.56, fadeColor(shadeColor, 0)],
        fadeColor(shadeColor, 0.24),
      ),
    ),
  ]);
}

export function drawLiquid(serving: Serving): Drawing {
  const { vessel, head, surfaceY } = serving;
  if (vessel.isOpaque) {
    return drawSurface(serving);
  }
  // Only a colorless drink lets the background through. Others keep their true color.
  return applyOpacity(1 - 0.26 * getColorlessness(serving), [
    drawColors(serving),
    drawTexture(serving),
    head !== undefined && fillBand(serving, surfaceY + head.height, darkenColor(head.color, 0.06)),
    drawShading(serving),
    drawSurface(serving),
  ]);
}
