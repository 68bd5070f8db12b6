import { LIGHT_COLORS } from '@presentation/theme/colors';

import { BLACK, fadeWhite, WHITE } from '../graphics/color';
import { applyMask, applyTransform, repeatRadially } from '../graphics/compositing';
import { ORIGIN, traceEllipse } from '../graphics/geometry';
import { createDiagonalGradient, createVerticalGradient } from '../graphics/gradients';
import {
  fillCircle,
  fillPath,
  fillRectangle,
  strokePath,
  fillRoundedPath,
} from '../graphics/shapes';
import { createSvgDocument, type Drawing } from '../graphics/svg';

const ICON_SIZE = 1024;
const VIEW_BOX = { left: -ICON_SIZE / 2, top: -ICON_SIZE / 2, width: ICON_SIZE, height: ICON_SIZE };
/** Fits the mark into the safe zone of an adaptive icon, a circle of 66 dp on a 108 dp layer. */
const ADAPTIVE_SCALE = 0.66;

const BACKGROUND_PAINT = createDiagonalGradient('#16968B', LIGHT_COLORS.primary, '#084B4C');

const GLASS =
  'M-304 -96A304 74 0 0 1 304 -96C304 60 170 136 66 156Q24 166 24 210V272Q24 312 70 320L140 332C176 338 174 374 140 374H-140C-174 374 -176 338 -140 332L-70 320Q-24 312 -24 272V210Q-24 166 -66 156C-170 136 -304 60 -304 -96Z';
const LIQUID = 'M-272 -58C-180 -2 180 -2 272 -58C250 56 130 130 0 130C-130 130 -250 56 -272 -58Z';
const SURFACE = traceEllipse([0, -96], [280, 56]);
const RIPPLE = traceEllipse([0, -98], [132, 23]);
const DROP = 'M0 -384C22 -340 62 -306 62 -262A62 62 0 0 1 -62 -262C-62 -306 -22 -340 0 -384Z';
const REFLECTION = 'M-206 6Q-176 58 -118 82';
const WHEEL_POSITION = { x: 222, y: -164, angle: 8 };

function drawWheel(peelColor: string, pithColor: string, fleshColor: string): Drawing {
  return applyTransform(WHEEL_POSITION, [
    fillCircle(ORIGIN, 132, peelColor),
    fillCircle(ORIGIN, 114, pithColor),
    repeatRadially(8, fillRoundedPath('M0 -30L-25 -91Q0 -99 25 -91Z', fleshColor, 6)),
  ]);
}

/** Draws a coupe that is full to the brim, with one more drop falling into it. */
function drawMark(): Drawing {
  return [
    drawWheel('#86CE3C', '#F0FACB', '#ABDF4A'),
    fillPath(GLASS, createVerticalGradient(WHITE, WHITE, '#D9F0EC')),
    fillPath(LIQUID, createVerticalGradient('#FF9440', '#F2475A')),
    fillPath(SURFACE, createVerticalGradient('#FFCB57', '#FFAB42')),
    strokePath(RIPPLE, '#FFEDB8', 11),
    strokePath(REFLECTION, fadeWhite(0.6), 20),
    fillPath(DROP, createVerticalGradient('#FFD866', '#FF9A3C')),
    strokePath('M-34 -262Q-33 -238 -14 -229', fadeWhite(0.7), 12),
  ];
}

/** Android tints this layer and reads only its alpha channel, so details are cut out. */
function drawMonochromeMark(): Drawing {
  const stencil = [
    fillCircle(ORIGIN, ICON_SIZE, BLACK),
    drawWheel(WHITE, BLACK, WHITE),
    strokePath(GLASS, BLACK, 32),
    fillPath(GLASS + DROP, WHITE),
    applyTransform({ y: -4, scale: 0.96 }, strokePath(SURFACE, BLACK, 16)),
    strokePath(REFLECTION, BLACK, 22),
  ];
  return applyMask(stencil, fillCircle(ORIGIN, ICON_SIZE / 2, WHITE));
}

function createIconSvg(background: Drawing, mark: Drawing, markScale: number): string {
  return createSvgDocument(
    [background, applyTransform({ scale: markScale }, mark)],
    VIEW_BOX,
    ICON_SIZE,
  );
}

const SQUARE_BACKGROUND = fillRectangle(
  [VIEW_BOX.left, VIEW_BOX.top],
  [ICON_SIZE, ICON_SIZE],
  BACKGROUND_PAINT,
);

/** Android crops the splash image to a circle, so both splash marks fit inside one. */
export const ICON_SVGS = {
  icon: createIconSvg(SQUARE_BACKGROUND, drawMark(), 1.04),
  'adaptive-background': createIconSvg(SQUARE_BACKGROUND, [], 1),
  'adaptive-foreground': createIconSvg([], drawMark(), ADAPTIVE_SCALE),
  'adaptive-monochrome': createIconSvg([], drawMonochromeMark(), ADAPTIVE_SCALE),
  'splash-light': createIconSvg(fillCircle(ORIGIN, 500, BACKGROUND_PAINT), drawMark(), 0.92),
  'splash-dark': createIconSvg([], drawMark(), 1.1),
};
