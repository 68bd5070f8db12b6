import type { Dusting } from '../../library/illustration-spec';
import { fadeColor } from '../graphics/color';
import { applyTransform, repeatDrawing } from '../graphics/compositing';
import { ORIGIN, traceEllipse } from '../graphics/geometry';
import { createRadialGradient } from '../graphics/gradients';
import { fillCircle, fillPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import { projectOntoSurface, type Serving } from '../serving';
import { getTopPoint } from './drink-top';

interface DustingDesign {
  /** The path data of one particle. */
  particle: string;
  colors: readonly [string, ...string[]];
  count: number;
}

const GRAIN = traceEllipse(ORIGIN, [1.4, 1.1]);
const CHUNK = 'M-6 -2L-1 -5L6 -3L5 4L-3 5Z';
const ROD = 'M-5 -2H5A2 2 0 0 1 5 2H-5A2 2 0 0 1 -5 -2Z';
const SHAVING = 'M-7 -1Q0 -5 7 -3L6 3Q0 1 -5 4Z';
const THREAD = 'M-13 2Q0 -7 13 -1L13 2Q0 -4 -13 2Z';
const PETAL = 'M-10 0C-6 -9 8 -9 10 -2C8 0 11 3 7 5C0 8 -6 5 -10 0Z';
/** Separates pale particles from pale cream. */
const PARTICLE_OUTLINE_COLOR = fadeColor('#5A3A1A', 0.28);

const DUSTING_DESIGNS: Record<Exclude<Dusting, 'bitters'>, DustingDesign> = {
  cocoa: { particle: GRAIN, colors: ['#5B331E', '#7A4A2C'], count: 170 },
  cinnamon: { particle: GRAIN, colors: ['#A85A24', '#8C451A'], count: 150 },
  nutmeg: { particle: GRAIN, colors: ['#8F6238', '#6B4423'], count: 90 },
  matcha: { particle: GRAIN, colors: ['#5E9430', '#477A22'], count: 170 },
  pepper: { particle: 'M-2 -1L1 -2L2 1L-1 2Z', colors: ['#2A2320', '#4A3F38'], count: 50 },
  sprinkles: {
    particle: ROD,
    colors: ['#F0507E', '#FFC83D', '#3DB6E8', '#5FC86B', '#9C6BE0'],
    count: 36,
  },
  chocolate: { particle: SHAVING, colors: ['#42220F', '#63381C'], count: 28 },
  crumbs: {
    particle: 'M-4 -1L0 -4L4 -1L3 3L-2 3Z',
    colors: ['#C8924F', '#A56C33', '#DDB072'],
    count: 50,
  },
  nuts: { particle: CHUNK, colors: ['#D9AC6E', '#A96D38', '#EBCD9B'], count: 24 },
  pistachio: { particle: CHUNK, colors: ['#93B84A', '#6F9A35', '#C2D277'], count: 24 },
  coconut: { particle: SHAVING, colors: ['#FFFFFF', '#FFFDF6', '#E6BF84'], count: 30 },
  seeds: {
    particle: traceEllipse(ORIGIN, [3, 1.9]),
    colors: ['#2F2824', '#5A4C41', '#D9C69E'],
    count: 56,
  },
  oats: { particle: traceEllipse(ORIGIN, [7, 4.2]), colors: ['#EDD9AE', '#DDC08A'], count: 22 },
  saffron: { particle: THREAD, colors: ['#D2340F', '#E8590F'], count: 11 },
  'rose-petals': { particle: PETAL, colors: ['#D93A6A', '#EE7A9B', '#B62A58'], count: 11 },
};

/** Draws three drops, each pulled into a heart. */
function drawBitters(serving: Serving): Drawing {
  const drop = fillPath('M18 0C4 -10 -20 -9 -9 0C-20 9 4 10 18 0Z', '#A8401C');
  return [-0.42, 0, 0.42].map((fraction) => {
    const [x, y] = getTopPoint(serving, [fraction, 0.12]);
    return applyTransform({ x, y, scale: Math.min(1.15, serving.surfaceRadius / 100) }, drop);
  });
}

function drawParticles(serving: Serving, { particle, colors, count }: DustingDesign): Drawing {
  const { random, moundKind, surfaceRadius } = serving;
  const isPowder = particle === GRAIN;
  const haze = fillCircle(
    ORIGIN,
    72,
    createRadialGradient(fadeColor(colors[0], 0.5), fadeColor(colors[0], 0)),
  );
  return [
    isPowder && moundKind === undefined && projectOntoSurface(serving, haze),
    repeatDrawing(
      count * Math.min(1, surfaceRadius / 100) * (isPowder && moundKind ? 0.7 : 1),
      () => {
        const [diskX, depth] = random.getDiskPoint(0.7);
        // The back of a mound is hidden, so its particles move to the front.
        const [x, y] = getTopPoint(
          serving,
          moundKind ? [diskX * 0.88, Math.abs(depth) + 0.14] : [diskX, depth],
        );
        return applyTransform(
          { x, y, angle: random.getNumber(-45, 45), scale: random.getNumber(0.7, 1.15) },
          [
            !isPowder && strokePath(particle, PARTICLE_OUTLINE_COLOR, 1.4),
            fillPath(particle, random.pickItem(colors)),
          ],
        );
      },
    ),
  ];
}

export function drawDusting(serving: Serving): Drawing {
  const { dusting } = serving.spec;
  if (dusting === undefined) {
    return [];
  }
  return dusting === 'bitters'
    ? drawBitters(serving)
    : drawParticles(serving, DUSTING_DESIGNS[dusting]);
}
