import { fadeColor, fadeWhite } from '../graphics/color';
import { applyBlur, applyClip, applyTransform } from '../graphics/compositing';
import { spreadEvenly, tracePoints, type Point } from '../graphics/geometry';
import { createVerticalGradient } from '../graphics/gradients';
import { getMeridian, getWallPoint, traceFrontArc, traceFrontWall } from '../graphics/profile';
import { fillCircle, fillPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import type { Serving } from '../serving';
import { getTopPoint } from './drink-top';

const SAUCE_COLORS = {
  chocolate: '#4A2412',
  caramel: '#C9791F',
  berry: '#BC1B47',
  'brown-sugar': '#7A3D14',
};

/** Draws sauce that runs down the inside of the glass and ends in beads. */
function drawDrips({ vessel: { cavity }, surfaceY, random }: Serving, color: string): Drawing {
  const drips = spreadEvenly(24, 156, 7).map((angle, index) => {
    const endY =
      surfaceY +
      22 +
      (cavity.bottomY - surfaceY) * random.getNumber(0.08, 0.2) * (index % 2 === 0 ? 1 : 2.4);
    const funnel = spreadEvenly(-1, 1, 21).map((offset) =>
      getWallPoint(
        cavity,
        angle + offset * 11,
        surfaceY + 32 - 22 * Math.sqrt(1 - (1 - Math.abs(offset)) ** 2),
      ),
    );
    return [
      fillPath(tracePoints(funnel), color),
      strokePath(tracePoints(getMeridian(cavity, angle, surfaceY, endY)), color, 7.5),
      fillCircle(getWallPoint(cavity, angle, endY), 5.4, color),
    ];
  });
  return [strokePath(traceFrontArc(cavity, surfaceY + 4), color, 15), drips];
}

/** Draws syrup that is smeared around the glass and bleeds into the drink. */
function drawStreaks({ vessel: { cavity }, surfaceY, random }: Serving, color: string): Drawing {
  const streaks = spreadEvenly(26, 154, 5).map((angle) => {
    const phase = random.getNumber(0, 6);
    const getEdge = (side: number): Point[] =>
      spreadEvenly(surfaceY, cavity.bottomY, 40).map((y) =>
        getWallPoint(
          cavity,
          angle + 7 * Math.sin(y / 44 + phase) + side * (5.5 + 4 * Math.sin(y / 29 + phase * 2)),
          y,
        ),
      );
    return fillPath(
      tracePoints([...getEdge(-1), ...getEdge(1).reverse()]),
      createVerticalGradient(fadeColor(color, 0.3), fadeColor(color, 0.9)),
    );
  });
  return applyBlur(2.5, streaks);
}

export function drawWallDrizzle(serving: Serving): Drawing {
  const {
    spec: { drizzle },
    vessel,
    surfaceY,
  } = serving;
  if (drizzle === undefined || vessel.isOpaque) {
    return [];
  }
  const drawSauce = drizzle === 'brown-sugar' ? drawStreaks : drawDrips;
  return applyClip(
    traceFrontWall(vessel.cavity, surfaceY),
    drawSauce(serving, SAUCE_COLORS[drizzle]),
  );
}

export function drawTopDrizzle(serving: Serving): Drawing {
  const {
    spec: { drizzle, topping },
    vessel,
    moundKind,
  } = serving;
  // Without a topping to carry it, sauce sinks and shows only on the wall of a glass.
  if (drizzle === undefined || (topping === undefined && !vessel.isOpaque)) {
    return [];
  }
  const points = spreadEvenly(0, 1, 160).map((progress): Point => {
    if (moundKind === undefined) {
      const x = (progress - 0.5) * 1.3;
      const swing = Math.sin(progress * Math.PI * 9);
      return [x + swing * 0.1, swing * Math.sqrt(0.5 - x ** 2)];
    }
    const distance = 0.2 + progress * 0.62;
    const bearing = Math.sin(progress * Math.PI * 5.5) * 1.05;
    return [distance * Math.sin(bearing), distance * Math.cos(bearing)];
  });
  const zigzag = tracePoints(points.map((point) => getTopPoint(serving, point)));
  return [
    strokePath(zigzag, SAUCE_COLORS[drizzle], moundKind ? 6 : 4),
    applyTransform({ y: -1 }, strokePath(zigzag, fadeWhite(0.25), 1.3)),
  ];
}
