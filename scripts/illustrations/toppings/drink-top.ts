import { applyTransform } from '../graphics/compositing';
import type { Point } from '../graphics/geometry';
import type { Drawing } from '../graphics/svg';
import type { Serving } from '../serving';
import { MOUND_DESIGNS } from './mounds';

/** Returns the radius of the mound's base, or of the surface if there is no mound. */
export function getTopRadius({ spec, moundKind, surfaceRadius, vessel }: Serving): number {
  if (moundKind === undefined) {
    return surfaceRadius;
  }
  // An opaque vessel keeps a ring of the drink visible around a topping.
  const coverage = vessel.isOpaque && spec.topping !== undefined ? 0.86 : 1;
  return Math.min(MOUND_DESIGNS[moundKind].maxRadius, surfaceRadius * coverage);
}

export function drawMound(serving: Serving): Drawing {
  const { moundKind, surfaceY } = serving;
  return (
    moundKind !== undefined &&
    applyTransform(
      { y: surfaceY, scale: getTopRadius(serving) / 100 },
      MOUND_DESIGNS[moundKind].draw(serving),
    )
  );
}

/**
 * Projects a point of the unit disk onto the mound, or onto the surface if there is none.
 * A positive `depth` is nearer to the viewer.
 */
export function getTopPoint(serving: Serving, [x, depth]: Point): Point {
  const { moundKind, surfaceY, vessel } = serving;
  const radius = getTopRadius(serving);
  const mound = moundKind && MOUND_DESIGNS[moundKind];
  const elevation = mound
    ? (mound.height / 100) * Math.max(0, 1 - Math.hypot(x, depth) ** mound.exponent)
    : 0;
  return [x * radius, surfaceY + (depth * vessel.cavity.tilt - elevation) * radius];
}
