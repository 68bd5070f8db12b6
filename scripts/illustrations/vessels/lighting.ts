import { GLASS_TILT } from './glass-parts';
import { fadeColor, fadeWhite, SHADOW_COLOR } from '../graphics/color';
import { tracePoints, type Point } from '../graphics/geometry';
import { createVerticalGradient } from '../graphics/gradients';
import { getMeridian, type Profile } from '../graphics/profile';
import { fillEllipse, fillPath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

/** Draws the shadow of an object of `radius` that stands at the given point. */
export function drawShadow([x, y]: Point, radius: number, tilt = GLASS_TILT): Drawing {
  const color = fadeColor(SHADOW_COLOR, 0.09);
  return [
    fillEllipse([x + 14, y + 5], [radius + 36, radius * tilt + 10], color),
    fillEllipse([x + 6, y + 4], [radius + 14, radius * tilt + 4], color),
  ];
}

/** Draws the reflections of the light source on the wall between two heights. */
export function drawReflections(
  profile: Profile,
  topY: number,
  bottomY: number,
  opacity: number,
): Drawing {
  const streaks = [
    { startAngle: 134, endAngle: 147, length: 1, strength: 1 },
    { startAngle: 126, endAngle: 129, length: 0.75, strength: 0.7 },
    { startAngle: 27, endAngle: 33, length: 0.8, strength: 0.7 },
  ];
  return streaks.map(({ startAngle, endAngle, length, strength }) => {
    const endY = topY + (bottomY - topY) * length;
    const points = [
      ...getMeridian(profile, startAngle, topY, endY),
      ...getMeridian(profile, endAngle, endY, topY),
    ];
    const peakOpacity = opacity * strength;
    const gradient = createVerticalGradient(
      fadeWhite(0),
      [0.1, fadeWhite(peakOpacity)],
      [0.55, fadeWhite(peakOpacity * 0.7)],
      fadeWhite(0),
    );
    return fillPath(tracePoints(points), gradient);
  });
}
