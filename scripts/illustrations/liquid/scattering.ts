import { convertToDegrees, getDistance, type Circle, type Point } from '../graphics/geometry';
import { getClearance, getRadius, getWallPoint } from '../graphics/profile';
import type { Serving } from '../serving';

const CANDIDATE_COUNT = 30;
/** The fraction of its radius by which a new circle may overlap another. */
const MAX_OVERLAP = 0.45;

/** Returns a random point on the front of the liquid, below any head. */
export function getRandomLiquidPoint({
  vessel: { cavity },
  random,
  surfaceY,
  head,
}: Serving): Point {
  const y = random.getNumber(surfaceY + (head?.height ?? 0) + 6, cavity.bottomY - 6);
  const angle = convertToDegrees(Math.acos(random.getNumber(-0.9, 0.9)));
  return getWallPoint(cavity, angle, y);
}

/** Returns the center of a circle inside the liquid and far from `obstacles`, if one fits. */
export function findFreeCenter(
  serving: Serving,
  radius: number,
  obstacles: readonly Circle[],
): Point | undefined {
  const {
    vessel: { cavity },
    random,
    surfaceY,
    surfaceRadius,
    head,
  } = serving;
  const minY = surfaceY + (head?.height ?? 0) + surfaceRadius * cavity.tilt * 0.8 + radius;
  const candidates = Array.from({ length: CANDIDATE_COUNT }, (): Point => {
    const y = random.getNumber(minY, Math.max(minY, cavity.bottomY - radius));
    return [random.getNumber(-1, 1) * (getRadius(cavity, y) - radius), y];
  });
  return candidates
    .filter((center) => getClearance(cavity, center) >= radius)
    .map((center) => ({
      center,
      gap: Math.min(
        cavity.bottomY,
        ...obstacles.map((other) => getDistance(center, other.center) - other.radius - radius),
      ),
    }))
    .sort((first, second) => second.gap - first.gap)
    .find(({ gap }) => gap > -radius * MAX_OVERLAP)?.center;
}
