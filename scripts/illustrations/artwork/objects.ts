import { LIGHT_COLORS } from '@presentation/theme/colors';

import { fadeWhite } from '../graphics/color';
import { applyClip, applyTransform, repeatRadially } from '../graphics/compositing';
import { spreadEvenly, traceStar, type Point } from '../graphics/geometry';
import {
  createCylinderGradient,
  createDiagonalGradient,
  createSphereGradient,
} from '../graphics/gradients';
import {
  fillEllipse,
  fillPath,
  fillRectangle,
  fillRoundedPath,
  strokeCircle,
  strokePath,
} from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

export const GOLD = '#FFD25E';
const WOOD = '#B9783F';

export function drawSparkle([x, y]: Point, radius: number, color: string): Drawing {
  return applyTransform(
    { x, y, scale: radius / 10 },
    fillPath('M0 -10Q1.4 -1.4 10 0Q1.4 1.4 0 10Q-1.4 1.4 -10 0Q-1.4 -1.4 0 -10Z', color),
  );
}

export function drawStar(): Drawing {
  return [
    fillRoundedPath(traceStar(5, 72, 36), createDiagonalGradient('#FFDF70', '#F7A921'), 8),
    repeatRadially(5, fillPath('M0 0V-76L-24 -33Z', fadeWhite(0.3))),
  ];
}

export function drawMagnifier(): Drawing {
  return [
    strokePath('M0 84V110', '#D9A032', 16),
    fillRectangle([-15, 104], [30, 108], createCylinderGradient('#F0705A'), 14),
    fillEllipse([0, 0], [78, 78], '#3F8890'),
    strokeCircle([0, 0], 80, createDiagonalGradient('#FFE596', '#E5A62E'), 15),
  ];
}

/** Draws a card with a title and four unchecked rows. */
export function drawBlankCard(): Drawing {
  return [
    fillRectangle([-106, -140], [220, 290], '#E3D9C4', 18),
    fillRectangle([-110, -145], [220, 290], '#FFFCF4', 18),
    strokePath('M-74 -100H22', LIGHT_COLORS.primary, 16),
    [76, 44, 66, 24].map((endX, index) =>
      applyTransform({ y: -46 + index * 48 }, [
        strokeCircle([-68, 0], 11, '#56B8AB', 4.5),
        strokePath(`M-38 0H${endX}`, '#D5E3DF', 10),
      ]),
    ),
  ];
}

/** Draws a pencil with its tip at the origin. */
export function drawPencil(): Drawing {
  return [
    fillRectangle([-14, -232], [28, 44], createCylinderGradient('#F58A9B'), 9),
    fillPath('M-14 -42H14L0 0Z', '#F3D5A5'),
    fillPath('M-5 -15H5L0 0Z', '#33403F'),
    fillRectangle([-14, -194], [28, 153], createCylinderGradient('#F0664E')),
    fillRectangle([-15, -208], [30, 18], createCylinderGradient('#D5DEE4'), 2),
  ];
}

export function drawWholeLemon(): Drawing {
  return [
    fillPath(
      'M36 -22C40 -56 70 -66 92 -60C86 -34 62 -20 36 -22Z',
      createDiagonalGradient('#6CBB4E', '#2F8A3C'),
    ),
    fillPath(
      'M-62 6Q-68 0 -60 -8C-46 -52 46 -52 60 -8Q68 0 62 6C46 54 -46 54 -62 6Z',
      createSphereGradient('#FFDD2E'),
    ),
    strokePath('M-36 -16Q-26 -29 -8 -31', fadeWhite(0.65), 6),
  ];
}

export function drawTray(): Drawing {
  return [
    fillEllipse([0, 14], [228, 52], '#8F5528'),
    fillEllipse([0, 0], [232, 52], '#E5B073'),
    fillEllipse([0, 2], [216, 43], createDiagonalGradient(WOOD, '#D59A5B')),
  ];
}

export function drawShelf(): Drawing {
  return [
    [-150, 126].map((x) => fillRectangle([x, 30], [24, 54], '#7E4820', 8)),
    fillRoundedPath('M-206 -16H206L228 24H-228Z', WOOD, 3),
    fillRectangle([-232, 22], [464, 22], '#955829', 6),
  ];
}

/** Draws a wicker basket around `contents`, with the center of its opening at the origin. */
export function drawBasket(contents: Drawing): Drawing {
  const body = 'M-176 0H176L146 150Q141 174 116 174H-116Q-141 174 -146 150Z';
  const weave = spreadEvenly(30, 156, 5).map((y, rowIndex) =>
    spreadEvenly(-180, 180, 7).map((x) =>
      fillRectangle(
        [(x + (rowIndex % 2) * 30) * (1 - y / 900) - 21, y - 11],
        [42, 22],
        fadeWhite(0.24),
        9,
      ),
    ),
  );
  return [
    strokePath('M-146 0C-150 -310 150 -310 146 0', WOOD, 20),
    strokePath('M-148 0C-152 -314 148 -314 144 0', '#E5B073', 9),
    contents,
    fillPath(body, createCylinderGradient('#CE8F4E')),
    applyClip(body, weave),
    fillRectangle([-190, -16], [380, 32], createCylinderGradient('#E5B073'), 16),
  ];
}
