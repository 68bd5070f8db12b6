import { getRandomLiquidPoint } from './scattering';
import { fadeColor, fadeWhite, SHADOW_COLOR } from '../graphics/color';
import { applyClip, applyTransform, repeatDrawing } from '../graphics/compositing';
import { createVerticalGradient } from '../graphics/gradients';
import { getWallPoint } from '../graphics/profile';
import { fillCircle, fillEllipse, fillPath, strokeCircle } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import { projectOntoSurface, type Serving } from '../serving';
import { getTopPoint } from '../toppings/drink-top';

export function drawBubbles(serving: Serving): Drawing {
  const { vessel, random, silhouette } = serving;
  if (vessel.isOpaque) {
    return projectOntoSurface(
      serving,
      repeatDrawing(24, () =>
        fillCircle(random.getDiskPoint(90), random.getNumber(2, 4), fadeWhite(0.6)),
      ),
    );
  }
  const bubbles = repeatDrawing(16 + vessel.cavity.bottomY / 11, () => {
    const center = getRandomLiquidPoint(serving);
    const radius = random.getNumber(1.2, 2.15) ** 2;
    return radius > 3
      ? strokeCircle(center, radius, fadeWhite(0.7), 1.5)
      : fillCircle(center, radius, fadeWhite(0.7));
  });
  return applyClip(silhouette, bubbles);
}

/** Draws three wisps that rise from behind the rim, or from behind the peak of a mound. */
export function drawSteam(serving: Serving): Drawing {
  const { random } = serving;
  const [, peakY] = getTopPoint(serving, [0, 0]);
  const baseY = Math.min(-34, peakY + 16);
  const wisp = fillPath(
    'M0 0C-30 -26 -10 -46 0 -62C10 -80 -10 -92 4 -118C-2 -92 26 -82 14 -56C4 -38 -14 -26 0 0Z',
    createVerticalGradient(fadeWhite(0.25), fadeWhite(0.7), fadeWhite(0.3)),
  );
  return [-42, 0, 42].map((x) =>
    applyTransform(
      {
        x,
        y: baseY - random.getNumber(0, 10),
        scale: (x === 0 ? 1 : 0.8) * random.getNumber(0.92, 1.05),
      },
      wisp,
    ),
  );
}

/** Draws the droplets on the outside of a vessel that holds ice. */
export function drawCondensation({ vessel: { cavity }, random, surfaceY }: Serving): Drawing {
  const droplet = [
    fillEllipse([0.6, 1.6], [4.2, 5.6], fadeColor(SHADOW_COLOR, 0.13)),
    fillEllipse([0, 0], [3.8, 5.2], fadeWhite(0.36)),
    fillCircle([-1.2, -2], 1.4, fadeWhite(0.95)),
  ];
  return repeatDrawing(cavity.bottomY / 40, () => {
    const angle = random.pickItem([40, 140]) + random.getNumber(-18, 18);
    const [x, y] = getWallPoint(
      cavity,
      angle,
      random.getNumber(surfaceY + 24, cavity.bottomY - 16),
    );
    return applyTransform({ x, y, scale: random.getNumber(0.7, 1.15) }, droplet);
  });
}
