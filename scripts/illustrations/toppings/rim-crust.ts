import { fadeColor } from '../graphics/color';
import { applyTransform } from '../graphics/compositing';
import { spreadEvenly, tracePoints } from '../graphics/geometry';
import { getRadius, getWallPoint, insetProfile } from '../graphics/profile';
import { fillPath, fillRectangle } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import type { Serving } from '../serving';

const CRUST_DESIGNS = {
  salt: { colors: ['#FFFFFF', '#FFFFFF', '#E3ECEF'], grainSize: 4.6 },
  sugar: { colors: ['#FFF8E8', '#FFFFFF', '#F6E6C4'], grainSize: 3.4 },
  chili: { colors: ['#D63A1A', '#A82410', '#F2793A'], grainSize: 4.2 },
  crumbs: { colors: ['#CF9A56', '#A56C33', '#E8C489'], grainSize: 5.6 },
} as const;
const CRUST_HEIGHT = 14;
const START_ANGLES = { front: 0, back: 180 };

export function drawRimCrust({ spec, vessel, random }: Serving, half: 'front' | 'back'): Drawing {
  if (spec.rim === undefined) {
    return [];
  }
  const { colors, grainSize } = CRUST_DESIGNS[spec.rim];
  const wall = insetProfile(vessel.cavity, -7);
  const startAngle = START_ANGLES[half];
  const angles = spreadEvenly(
    startAngle,
    startAngle + 180,
    Math.round((getRadius(wall, 0) * 6) / grainSize),
  );
  const height = half === 'front' ? CRUST_HEIGHT : CRUST_HEIGHT / 2;
  const band = [
    ...angles.map((angle) => getWallPoint(wall, angle, -1)),
    ...angles
      .map((angle) => getWallPoint(wall, angle, height * random.getNumber(0.65, 0.9)))
      .reverse(),
  ];
  return [
    fillPath(tracePoints(band), fadeColor(colors[0], 0.62)),
    angles.map((angle) => {
      const [x, y] = getWallPoint(wall, angle, random.getNumber(-3, height));
      const size = grainSize * random.getNumber(0.6, 1.1);
      return applyTransform(
        { x, y, angle: random.getNumber(0, 90) },
        fillRectangle([-size / 2, -size / 2], [size, size], random.pickItem(colors), 0.8),
      );
    }),
  ];
}
