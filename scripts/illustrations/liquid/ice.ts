import { brightenColor, darkenColor, fadeColor, fadeWhite, lightenColor } from '../graphics/color';
import { applyClip, applyTransform, repeatDrawing } from '../graphics/compositing';
import {
  getEllipsePoint,
  ORIGIN,
  spreadEvenly,
  tracePoints,
  type Point,
} from '../graphics/geometry';
import { createDiagonalGradient } from '../graphics/gradients';
import { getClearance, getRadius, traceFrontWall } from '../graphics/profile';
import type { Random } from '../graphics/random';
import { fillCircle, fillPath, fillRoundedPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import { isTranslucent, type Serving } from '../serving';
import { getRandomLiquidPoint } from './scattering';
import { submergeDrawing } from './submersion';

/** The radius of the circle around an unscaled cube. */
const CUBE_RADIUS = 46;

/** `liquidColor` tints the cube and shades its edges, which would otherwise vanish in a pale drink. */
export function drawIceCube(liquidColor: string): Drawing {
  const tintColor = lightenColor(brightenColor(brightenColor(liquidColor)), 0.6);
  const shadeColor = fadeColor(darkenColor(liquidColor, 0.5), 0.34);
  const outline =
    'M-38 -16Q-38 -22 -33 -26L-21 -35Q-17 -38 -11 -38H28Q38 -38 38 -28V14Q38 20 34 24L24 34Q20 38 13 38H-28Q-38 38 -38 28Z';
  return [
    applyTransform({ x: 1.5, y: 2 }, strokePath(outline, shadeColor, 4.5)),
    fillPath(
      outline,
      createDiagonalGradient(
        fadeWhite(0.6),
        fadeColor(tintColor, 0.34),
        fadeColor(tintColor, 0.66),
      ),
    ),
    fillPath('M-33 -23L-18 -35H31L19 -23Z', fadeWhite(0.5)),
    fillPath('M23 -19L35 -31V18L23 31Z', shadeColor),
    strokePath(outline, fadeWhite(0.85), 2),
    strokePath('M-29 10V-8Q-29 -14 -23 -14H-8', fadeWhite(0.9), 3),
    fillCircle([8, 22], 2.2, fadeWhite(0.6)),
  ];
}

export function drawIceShard([x, y]: Point, color: string, random: Random): Drawing {
  const corners = spreadEvenly(0, 288, 5).map((angle) =>
    getEllipsePoint(angle + random.getNumber(-20, 20), random.getNumber(10, 18)),
  );
  return applyTransform({ x, y, angle: random.getNumber(140, 220) }, [
    fillRoundedPath(`${tracePoints(corners)}Z`, color, 1),
    fillPath(tracePoints([ORIGIN, ...corners.slice(0, 3)]), fadeWhite(0.42)),
  ]);
}

function placeCube([x, y]: Point, radius: number, angle: number, liquidColor: string): Drawing {
  return applyTransform({ x, y, angle, scale: radius / CUBE_RADIUS }, drawIceCube(liquidColor));
}

/** Stacks cubes in staggered rows from the surface down, and omits those that cross the wall. */
function drawCubes(serving: Serving): Drawing {
  const { vessel, surfaceY, surfaceRadius, random, head, moundKind, topColor } = serving;
  const { cavity } = vessel;
  const radius = Math.min(52 * vessel.contentScale, surfaceRadius * 0.66);
  const topY = surfaceY + (head || moundKind ? radius + 14 : radius * 0.34);
  const bottomY = vessel.isOpaque ? surfaceY : cavity.bottomY - radius * 0.92;
  const rowCount = Math.max(1, Math.round((bottomY - topY) / (radius * 1.4)) + 1);
  return spreadEvenly(topY, bottomY, rowCount).map((y, rowIndex) => {
    const wallRadius = Math.min(
      getRadius(cavity, y - radius / 2),
      getRadius(cavity, y + radius / 2),
    );
    const maxX = Math.max(0, wallRadius - radius * 0.94);
    const columnCount = Math.floor(maxX / (radius * 0.9)) + 1;
    const side = rowIndex % 2 === 0 ? 1 : -1;
    const rowWidth = (columnCount - 1) * radius * 1.75;
    return spreadEvenly(side * maxX, side * (maxX - rowWidth), columnCount)
      .map((x): Point => [x * random.getNumber(0.82, 0.96), y + random.getNumber(-10, 2)])
      .filter((center) => getClearance(cavity, center) > radius * 0.7)
      .map((center) => {
        const cubeRadius = Math.min(
          radius * random.getNumber(0.88, 1),
          getClearance(cavity, center),
        );
        return placeCube(center, cubeRadius, random.getNumber(-32, 32), topColor);
      });
  });
}

function drawBlock({ vessel: { cavity, isOpaque }, surfaceY, random, topColor }: Serving): Drawing {
  const center: Point = [
    random.getNumber(-6, 6),
    surfaceY + (isOpaque ? 34 : Math.min(54, cavity.bottomY * 0.24)),
  ];
  return placeCube(
    center,
    Math.min(98, getClearance(cavity, center) - 2),
    random.getNumber(-14, 10),
    topColor,
  );
}

function drawCrushedIce(serving: Serving): Drawing {
  const {
    vessel: { cavity },
    surfaceY,
    surfaceRadius,
    random,
  } = serving;
  const shards = repeatDrawing((cavity.bottomY * surfaceRadius) / 520, () =>
    drawIceShard(getRandomLiquidPoint(serving), fadeWhite(random.getNumber(0.15, 0.4)), random),
  );
  return applyClip(traceFrontWall(cavity, surfaceY), shards);
}

const ICE_RENDERERS = { cubed: drawCubes, block: drawBlock, crushed: drawCrushedIce };

export function drawIce(serving: Serving): Drawing {
  const { ice } = serving.spec;
  // Ice presses against the glass, so it shows even in a creamy drink.
  const minOpacity = isTranslucent(serving.spec) ? 0.76 : 0.5;
  return ice !== undefined && submergeDrawing(serving, ICE_RENDERERS[ice](serving), minOpacity);
}
