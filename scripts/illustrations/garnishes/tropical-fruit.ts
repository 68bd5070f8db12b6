import { drawCrescentWedge } from './orchard-fruit';
import { darkenColor, fadeWhite, lightenColor } from '../graphics/color';
import { applyClip, applyTransform, repeatRadially } from '../graphics/compositing';
import { getEllipsePoint, ORIGIN, spreadEvenly } from '../graphics/geometry';
import {
  createDiagonalGradient,
  createRadialGradient,
  createSphereGradient,
  createVerticalGradient,
} from '../graphics/gradients';
import {
  fillCircle,
  fillEllipse,
  fillPath,
  fillRectangle,
  fillRoundedPath,
  strokePath,
} from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

const GOLDEN_ANGLE = 137.5;
const PINEAPPLE_FLESH = createVerticalGradient('#FFCE2E', '#FFE873');

export function drawPineappleWedge(): Drawing {
  const drawFrond = (angle: number, scale: number, color: string): Drawing =>
    applyTransform(
      { x: 6, y: -24, angle, scale },
      fillPath(
        'M-9 0Q-15 -52 4 -96Q15 -48 9 0Z',
        createVerticalGradient(lightenColor(color, 0.2), darkenColor(color, 0.2)),
      ),
    );
  return [
    drawFrond(-16, 0.82, '#2E8A48'),
    drawFrond(36, 0.8, '#2E8A48'),
    drawFrond(10, 1, '#49A852'),
    fillRoundedPath('M-54 -30Q0 -60 54 -30L0 30Z', '#B57A1E', 4),
    spreadEvenly(-28, 28, 6).map((angle) =>
      applyTransform({ y: 56, angle }, fillRoundedPath('M-7 -100L0 -108L7 -100Z', '#8C6A1C', 1)),
    ),
    fillRoundedPath('M-51 -23Q0 -49 51 -23L0 44Z', PINEAPPLE_FLESH, 3),
    spreadEvenly(-26, 26, 5).map((angle) =>
      applyTransform({ y: 46, angle }, [
        strokePath('M0 -30V-72', '#F0B41E', 2),
        strokePath('M6 -52L7 -68', fadeWhite(0.55), 2),
      ]),
    ),
  ];
}

export function drawPineappleChunk(): Drawing {
  return [
    fillRoundedPath('M-24 -17Q0 -26 24 -17L12 20H-12Z', PINEAPPLE_FLESH, 3),
    strokePath('M-13 -13L-6 14M0 -16V14M13 -13L6 14', '#EDAE1A', 1.8),
  ];
}

export function drawFruitCube(color: string): Drawing {
  return [
    fillRectangle([-19, -19], [38, 38], darkenColor(color, 0.2), 8),
    fillRectangle([-19, -19], [33, 33], createDiagonalGradient(lightenColor(color, 0.3), color), 7),
    strokePath('M-12 0V-9Q-12 -12 -9 -12H-2', fadeWhite(0.55), 2.5),
  ];
}

/** Draws a mango cheek that is scored and turned inside out. */
export function drawMangoCheek(): Drawing {
  const drawCubeRow = (distance: number, angles: number[]): Drawing =>
    angles.map((angle) =>
      applyTransform(
        { y: 46, angle },
        applyTransform({ y: -distance, scale: 0.7 }, drawFruitCube('#FFB01F')),
      ),
    );
  return [
    fillPath('M-58 14C-50 -44 50 -44 58 14Z', '#E8860F'),
    drawCubeRow(72, spreadEvenly(-46, 46, 5)),
    drawCubeRow(46, spreadEvenly(-34, 34, 3)),
    fillRoundedPath(
      'M-60 12Q0 2 60 12C40 36 -40 36 -60 12Z',
      createDiagonalGradient('#E23F2C', '#F0802A', '#86A832'),
      2,
    ),
  ];
}

export function drawBananaSlices(): Drawing {
  const slice = [
    fillCircle([3, 2], 35, '#DDBE68'),
    fillCircle(
      ORIGIN,
      35,
      createRadialGradient('#F3DC94', '#FFF6D2', [0.86, '#FFF3C4'], '#F5DF96'),
    ),
    repeatRadially(3, strokePath('M0 0V-20', '#E8CD80', 3)),
    applyTransform({ angle: 30 }, repeatRadially(6, fillEllipse([0, -10], [1.6, 2.6], '#7C5A30'))),
  ];
  return [applyTransform({ x: 30, y: -12 }, slice), applyTransform({ x: -8, y: 0 }, slice)];
}

export function drawKiwiSlice(): Drawing {
  return [
    fillCircle([1.5, 1], 53, '#7A5A2E'),
    fillCircle(
      ORIGIN,
      49,
      createRadialGradient([0.25, '#D9EC8A'], [0.55, '#8CC63A'], [1, '#6FB52C']),
    ),
    repeatRadially(18, strokePath('M0 -20V-42', fadeWhite(0.3), 1.8)),
    applyTransform(
      { angle: 10 },
      repeatRadially(9, [
        fillEllipse([0, -21], [1.7, 3.2], '#26200F'),
        fillEllipse([9, -25], [1.7, 3], '#26200F'),
      ]),
    ),
    fillEllipse(ORIGIN, [13, 15], '#F8F9D6'),
  ];
}

export function drawWatermelonWedge(): Drawing {
  const seed = 'M0 -5C4 0 4 5 0 5C-4 5 -4 0 0 -5Z';
  const drawSeeds = (distance: number, angles: number[]): Drawing =>
    angles.map((angle) =>
      applyTransform({ angle }, applyTransform({ y: distance }, fillPath(seed, '#35191A'))),
    );
  return applyTransform(
    { y: -72 },
    applyClip('M-4 6Q0 0 4 6L70 116H-70Z', [
      fillCircle(ORIGIN, 112, '#2C8A3E'),
      fillCircle(ORIGIN, 104, '#E6F5C4'),
      fillCircle(ORIGIN, 96, createRadialGradient('#EE3048', [0.85, '#F8525E'], '#FF8E8A')),
      drawSeeds(74, [-18, 0, 18]),
      drawSeeds(48, [-13, 13]),
    ]),
  );
}

export function drawMelonWedge(): Drawing {
  return applyTransform({ scale: 1.15 }, drawCrescentWedge('#86B552', '#FFB673', '#F7964A'));
}

export function drawHoneydewWedge(): Drawing {
  return applyTransform({ scale: 1.15 }, drawCrescentWedge('#EDE596', '#A9DB70', '#D9EFAE'));
}

/** Draws a half shell that floats with its cut side up. */
export function drawPassionFruitHalf(): Drawing {
  const seeds = spreadEvenly(0.03, 1, 20).map((fraction, index) => {
    const center = getEllipsePoint(index * GOLDEN_ANGLE, 29 * Math.sqrt(fraction));
    return [fillCircle(center, 5.5, '#FFD545'), fillCircle(center, 2.9, '#33220F')];
  });
  return [
    fillPath('M-46 -12C-46 34 46 34 46 -12Z', createSphereGradient('#6E2748')),
    applyTransform({ y: -12, scaleY: 0.55 }, [
      fillCircle(ORIGIN, 46, '#8E3358'),
      fillCircle(ORIGIN, 41, '#FCEBDD'),
      fillCircle(ORIGIN, 35, '#F5A318'),
      seeds,
    ]),
  ];
}
