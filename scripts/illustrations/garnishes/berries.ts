import { darkenColor, fadeWhite } from '../graphics/color';
import { addMirrorImage, applyTransform } from '../graphics/compositing';
import { ORIGIN, spreadEvenly, traceStar } from '../graphics/geometry';
import {
  createRadialGradient,
  createSphereGradient,
  createVerticalGradient,
} from '../graphics/gradients';
import { fillCircle, fillEllipse, fillPath, fillRoundedPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

type Row = readonly [y: number, maxX: number, count: number];

const STRAWBERRY_OUTLINE =
  'M0 -34C18 -44 42 -34 40 -8C38 18 16 46 0 46C-16 46 -38 18 -40 -8C-42 -34 -18 -44 0 -34Z';
const STRAWBERRY_SEED_ROWS: readonly Row[] = [
  [-15, 28, 4],
  [0, 19, 3],
  [14, 24, 4],
  [26, 14, 3],
  [37, 0, 1],
];
const DRUPELET_ROWS: readonly Row[] = [
  [18, 5, 2],
  [-16, 10, 3],
  [10, 11, 3],
  [-8, 16, 4],
  [1, 15, 4],
];

function repeatInRows(rows: readonly Row[], drawing: Drawing): Drawing {
  return rows.map(([y, maxX, count]) =>
    spreadEvenly(-maxX, maxX, count).map((x) =>
      applyTransform({ x, y: y - (x * x) / 130 }, drawing),
    ),
  );
}

export function drawGlossyBall(radius: number, color: string): Drawing {
  return [
    fillCircle(ORIGIN, radius, createSphereGradient(color)),
    applyTransform(
      { angle: -38 },
      fillEllipse([0, -radius * 0.56], [radius * 0.28, radius * 0.16], fadeWhite(0.7)),
    ),
  ];
}

function drawAggregateBerry(color: string): Drawing {
  return [
    fillEllipse(ORIGIN, [19, 21], darkenColor(color, 0.6)),
    repeatInRows(DRUPELET_ROWS, drawGlossyBall(7, color)),
  ];
}

export function drawRaspberry(): Drawing {
  return drawAggregateBerry('#E8305C');
}

export function drawBlackberry(): Drawing {
  return applyTransform({ scaleY: 1.1 }, drawAggregateBerry('#41224F'));
}

export function drawBlueberry(): Drawing {
  return [
    fillCircle(ORIGIN, 18, createSphereGradient('#4A5BB0')),
    applyTransform({ x: 4, y: -7, scaleY: 0.75, angle: 20 }, [
      fillCircle(ORIGIN, 8, '#7585CE'),
      fillRoundedPath(traceStar(5, 6, 3), '#232A63', 0.6),
    ]),
    strokePath('M-13 0Q-13 -7 -8 -11', fadeWhite(0.45), 2.5),
  ];
}

export function drawCranberry(): Drawing {
  return [drawGlossyBall(16, '#CC1836'), fillCircle([7, 6], 1.8, '#5E0A18')];
}

export function drawGrape(color: string): Drawing {
  return applyTransform({ scaleY: 1.14 }, drawGlossyBall(20, color));
}

export function drawPeeledLychee(): Drawing {
  return applyTransform({ scaleY: 1.12 }, drawGlossyBall(24, '#FBE6DA'));
}

export function drawCherry(): Drawing {
  return [
    drawGlossyBall(25, '#D9143A'),
    strokePath('M-4 -18Q2 -15 8 -18', '#8E0A24', 2.5),
    strokePath('M2 -18C2 -38 10 -54 24 -64', '#A8502E', 3.6),
  ];
}

export function drawStrawberry(): Drawing {
  const sepal = fillPath(
    'M0 0Q-11 -14 0 -31Q11 -14 0 0Z',
    createVerticalGradient('#62B84E', '#2B8038'),
  );
  return [
    fillPath(STRAWBERRY_OUTLINE, createSphereGradient('#EE2B3E')),
    repeatInRows(STRAWBERRY_SEED_ROWS, [
      fillEllipse([0, 0.6], [2.6, 3.8], '#C2182C'),
      fillEllipse(ORIGIN, [1.4, 2.4], '#FFE49A'),
    ]),
    strokePath('M-33 -6Q-35 -20 -27 -28', fadeWhite(0.45), 3.5),
    [-40, 40, -82, 82, -128, 128, 180].map((angle) =>
      applyTransform({ y: -36, angle, scale: 1 - Math.abs(angle) / 900 }, sepal),
    ),
    strokePath('M0 -36Q-1 -50 5 -58', '#3C8F3C', 5),
  ];
}

export function drawStrawberryHalf(): Drawing {
  return [
    fillPath(STRAWBERRY_OUTLINE, '#E0223A'),
    applyTransform(
      { scale: 0.88 },
      fillPath(STRAWBERRY_OUTLINE, createRadialGradient('#FFD5CE', '#FA7C7C', '#F2454F')),
    ),
    fillPath('M0 -28C12 -16 8 12 0 26C-8 12 -12 -16 0 -28Z', '#FFE9E2'),
    addMirrorImage(
      strokePath('M10 -14L26 -22M11 -3L28 -4M9 8L22 14M5 19L12 28', fadeWhite(0.55), 2.2),
    ),
  ];
}
