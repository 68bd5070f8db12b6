import { darkenColor, fadeWhite, lightenColor } from '../graphics/color';
import { applyClip, applyTransform, repeatRadially } from '../graphics/compositing';
import { ORIGIN, spreadEvenly, tracePoints, type Point } from '../graphics/geometry';
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from '../graphics/gradients';
import { fillCircle, fillPath, fillRoundedPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

const CITRUS_COLORS = {
  lemon: { peel: '#F7CB15', pith: '#FFFBE0', flesh: '#FBDF4B' },
  lime: { peel: '#4C9E2B', pith: '#F0F9D2', flesh: '#A9D646' },
  orange: { peel: '#F58214', pith: '#FFF1D2', flesh: '#FFA126' },
  grapefruit: { peel: '#F8A04A', pith: '#FFEFDF', flesh: '#F6655A' },
};

type Citrus = keyof typeof CITRUS_COLORS;

export function drawCitrusWheel(citrus: Citrus): Drawing {
  const { peel, pith, flesh } = CITRUS_COLORS[citrus];
  return [
    fillCircle([2.5, 2], 57, darkenColor(peel, 0.3)),
    fillCircle(
      ORIGIN,
      57,
      createDiagonalGradient(lightenColor(peel, 0.15), darkenColor(peel, 0.08)),
    ),
    fillCircle(ORIGIN, 51.5, pith),
    repeatRadially(9, [
      fillRoundedPath(
        'M0 -10L-11.5 -42.5Q0 -47 11.5 -42.5Z',
        createVerticalGradient(flesh, flesh, lightenColor(flesh, 0.35)),
        2.2,
      ),
      strokePath('M-2 -26L-4.5 -38M3.5 -32L4.5 -38', fadeWhite(0.45), 1.8),
    ]),
  ];
}

/** Draws a wedge with its peel up, as it sits when its flesh is cut onto a rim. */
export function drawCitrusWedge(citrus: Citrus): Drawing {
  const { peel, pith, flesh } = CITRUS_COLORS[citrus];
  const fleshOutline = 'M-54 13C-42 -30 42 -30 54 13Q0 30 -54 13Z';
  const drawRays = (angles: number[], ray: Drawing): Drawing =>
    angles.map((angle) => applyTransform({ y: 24, angle }, ray));
  return applyTransform({ y: 9 }, [
    fillRoundedPath(
      'M-65 9C-60 -56 60 -56 65 9Z',
      createDiagonalGradient(lightenColor(peel, 0.2), peel, darkenColor(peel, 0.3)),
      1.5,
    ),
    fillPath('M-61 11C-48 -39 48 -39 61 11Q0 33 -61 11Z', pith),
    fillPath(
      fleshOutline,
      createVerticalGradient(darkenColor(flesh, 0.06), flesh, lightenColor(flesh, 0.3)),
    ),
    applyClip(fleshOutline, [
      drawRays([-54, -19, 19, 54], strokePath('M0 0V-60', pith, 2.4)),
      drawRays([-68, -36, 0, 36, 68], strokePath('M-1 -22L-2 -35', fadeWhite(0.5), 2)),
    ]),
    strokePath('M-40 -23Q-26 -34 -8 -35', fadeWhite(0.45), 3),
  ]);
}

/** Draws a ribbon of peel wound into a vertical helix. */
export function drawCitrusTwist(citrus: Citrus): Drawing {
  const { peel } = CITRUS_COLORS[citrus];
  const halfTurnCount = 5;
  const traceHalfTurn = (index: number): string => {
    const getEdge = (side: number): Point[] =>
      spreadEvenly(index, index + 1, 20).map((turn) => {
        const taper = Math.min(1, 0.15 + Math.min(turn, halfTurnCount - turn) * 1.6);
        return [-23 * Math.cos(turn * Math.PI), turn * 27 - 52 + side * 9.5 * taper];
      });
    return `${tracePoints([...getEdge(-1), ...getEdge(1).reverse()])}Z`;
  };
  const innerPaint = createHorizontalGradient(
    lightenColor(peel, 0.3),
    lightenColor(peel, 0.72),
    lightenColor(peel, 0.3),
  );
  const outerPaint = createHorizontalGradient(
    darkenColor(peel, 0.16),
    lightenColor(peel, 0.2),
    peel,
    darkenColor(peel, 0.24),
  );
  return applyTransform({ x: 4, angle: 30 }, [
    [1, 3].map((index) => fillRoundedPath(traceHalfTurn(index), innerPaint, 1.5)),
    [0, 2, 4].map((index) => fillRoundedPath(traceHalfTurn(index), outerPaint, 2)),
  ]);
}
