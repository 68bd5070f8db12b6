import { darkenColor, fadeWhite, lightenColor } from '../graphics/color';
import { addMirrorImage, applyTransform } from '../graphics/compositing';
import { createRadialGradient, createVerticalGradient } from '../graphics/gradients';
import { fillEllipse, fillPath, fillRoundedPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

/** Draws a lengthwise slice through the core of an apple or a pear. */
function drawCoreSlice(outline: string, skinColor: string, stemY: number): Drawing {
  return [
    applyTransform({ y: stemY }, [
      strokePath('M0 4Q-1 -12 5 -22', '#6E4424', 4.5),
      fillPath('M3 -12C8 -30 26 -32 36 -28C32 -14 16 -8 3 -12Z', '#4FA043'),
    ]),
    fillRoundedPath(outline, skinColor, 4.5),
    fillPath(outline, createRadialGradient('#F9E9B4', '#FFF9E0', '#FCF1C6')),
    fillEllipse([0, 6], [17, 20], '#F2DFA4'),
    strokePath(`M0 ${stemY + 4}V40`, '#E6CE8C', 2),
    addMirrorImage(fillPath('M6 -4C14 4 14 15 8 15C3 15 3 5 6 -4Z', '#5E3418')),
  ];
}

/** Draws a crescent with its skin up. `innerColor` is the flesh next to the pit or seeds. */
export function drawCrescentWedge(
  skinColor: string,
  fleshColor: string,
  innerColor: string,
): Drawing {
  return [
    fillRoundedPath(
      'M-60 18C-58 -50 58 -50 60 18Q0 -10 -60 18Z',
      createVerticalGradient(skinColor, darkenColor(skinColor, 0.2)),
      2,
    ),
    fillRoundedPath(
      'M-56 19C-48 -37 48 -37 56 19Q30 20 18 14Q0 7 -18 14Q-30 20 -56 19Z',
      createVerticalGradient(lightenColor(fleshColor, 0.25), [0.55, fleshColor], innerColor),
      1.5,
    ),
    strokePath('M-36 -2Q-24 -15 -6 -16', fadeWhite(0.5), 3),
  ];
}

export function drawAppleSlice(skinColor: string): Drawing {
  return drawCoreSlice(
    'M0 -34C22 -54 54 -38 52 -2C50 32 24 54 0 43C-24 54 -50 32 -52 -2C-54 -38 -22 -54 0 -34Z',
    skinColor,
    -36,
  );
}

export function drawPearSlice(): Drawing {
  return drawCoreSlice(
    'M0 -62C20 -62 18 -36 30 -20C56 12 40 48 0 48C-40 48 -56 12 -30 -20C-18 -36 -20 -62 0 -62Z',
    '#A5BC3A',
    -64,
  );
}

export function drawAppleWedge(): Drawing {
  return drawCrescentWedge('#DA2F36', '#FFF4CE', '#F2DFA4');
}

export function drawPeachWedge(): Drawing {
  return drawCrescentWedge('#E8523A', '#FFB648', '#F58238');
}

export function drawPeachFan(): Drawing {
  return [applyTransform({ x: -4, y: -22, angle: -22 }, drawPeachWedge()), drawPeachWedge()];
}
