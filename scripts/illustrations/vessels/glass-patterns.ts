import { fadeWhite } from '../graphics/color';
import { spreadEvenly, tracePoints } from '../graphics/geometry';
import { createHorizontalGradient, createVerticalGradient } from '../graphics/gradients';
import {
  getMeridian,
  getWallPoint,
  insetProfile,
  traceFrontArc,
  type Profile,
} from '../graphics/profile';
import { fillPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

/** Draws a decoration on the front of `wall`, no lower than `bottomY`. */
export type GlassPattern = (wall: Profile, bottomY: number) => Drawing;

export function drawNoPattern(): Drawing {
  return [];
}

export function drawRibs(wall: Profile, bottomY: number): Drawing {
  const gradient = createVerticalGradient(fadeWhite(0), fadeWhite(0.2), fadeWhite(0.26));
  const topY = bottomY * 0.25;
  return spreadEvenly(14, 162, 13).map((angle) =>
    fillPath(
      tracePoints([
        ...getMeridian(wall, angle, topY, bottomY),
        ...getMeridian(wall, angle + 4, bottomY, topY),
      ]),
      gradient,
    ),
  );
}

export function drawDiamondCuts(wall: Profile, bottomY: number): Drawing {
  const cuts = spreadEvenly(-30, 210, 11).flatMap((startAngle) =>
    [-48, 48].map((sweep) =>
      spreadEvenly(0, 1, 17)
        .map((fraction) => ({ angle: startAngle + sweep * fraction, y: bottomY - 84 * fraction }))
        .filter(({ angle }) => angle > 4 && angle < 176)
        .map(({ angle, y }) => getWallPoint(wall, angle, y)),
    ),
  );
  const pathData = cuts
    .filter((points) => points.length > 1)
    .map(tracePoints)
    .join('');
  return strokePath(pathData, createVerticalGradient(fadeWhite(0.08), fadeWhite(0.42)), 2.2);
}

export function drawFacets(wall: Profile, bottomY: number): Drawing {
  const halfAngle = 15;
  return spreadEvenly(26, 154, 5).map((angle) => {
    const arch = spreadEvenly(0, Math.PI, 14).map((phase) =>
      getWallPoint(
        wall,
        angle - halfAngle * Math.cos(phase),
        bottomY * 0.45 - 22 * Math.sin(phase),
      ),
    );
    const facet = tracePoints([
      ...getMeridian(wall, angle - halfAngle, bottomY, bottomY * 0.45),
      ...arch,
      ...getMeridian(wall, angle + halfAngle, bottomY * 0.45, bottomY),
    ]);
    return [
      fillPath(facet, createHorizontalGradient(fadeWhite(0.14), fadeWhite(0))),
      strokePath(facet, fadeWhite(0.26), 1.8),
    ];
  });
}

export function drawScrewThreads(wall: Profile): Drawing {
  const thread = insetProfile(wall, -2);
  return [14, 28, 43].map((y) => strokePath(traceFrontArc(thread, y), fadeWhite(0.55), 5));
}
