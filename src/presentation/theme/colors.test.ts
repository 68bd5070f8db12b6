import chroma from 'chroma-js';

import { CATEGORY_IDS } from '@domain/recipes/category';

import { CATEGORY_COLORS, DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_PAIRS: ColorPair[] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'primaryContainer'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'primaryContainer'],
  ['primary', 'background'],
  ['primary', 'surface'],
  ['primary', 'primaryContainer'],
  ['error', 'background'],
  ['error', 'surface'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['inverseText', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** Icons and the outlines of controls. */
const GRAPHIC_PAIRS: ColorPair[] = [
  ['favorite', 'background'],
  ['favorite', 'surface'],
  ['outline', 'background'],
  ['outline', 'surface'],
  ['error', 'errorContainer'],
  ['inverseError', 'inverseSurface'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_colorScheme, colors) => {
  test.each(TEXT_PAIRS)('has text contrast for %s on %s', (foreground, background) => {
    const contrast = chroma.contrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)('has graphic contrast for %s on %s', (foreground, background) => {
    const contrast = chroma.contrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

test.each(CATEGORY_IDS)('the %s label has text contrast on both gradient stops', (category) => {
  const { label, gradient } = CATEGORY_COLORS[category];

  const contrasts = gradient.map((stopColor) => chroma.contrast(label, stopColor));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
