import chroma from 'chroma-js';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const SHADOW_COLOR = '#10202A';
const WARM_GRAY = '#9C8580';
/** Below this CIEDE2000 difference, two colors merge in a thumbnail. */
const MIN_CONTRAST_DIFFERENCE = 24;

export function fadeColor(color: string, opacity: number): string {
  return chroma(color).alpha(opacity).hex();
}

export function fadeWhite(opacity: number): string {
  return fadeColor(WHITE, opacity);
}

export function mixColors(color: string, otherColor: string, otherFraction: number): string {
  return chroma.mix(color, otherColor, otherFraction, 'rgb').hex();
}

export function lightenColor(color: string, fraction: number): string {
  return mixColors(color, WHITE, fraction);
}

/** Raises the lightness of `color` and, unlike `lightenColor`, keeps its saturation. */
export function brightenColor(color: string): string {
  return chroma(color).brighten(0.9).set('lch.c', '*1.25').hex();
}

/** Multiplies `color` by itself to saturate it, because mixing in black turns yellow to olive. */
export function darkenColor(color: string, fraction: number): string {
  const deepColor = [color, color, color, WARM_GRAY].reduce((product, factor) =>
    chroma.blend(product, factor, 'multiply').hex(),
  );
  return mixColors(color, deepColor, fraction);
}

/** Returns the perceived lightness of `color`, from 0 to 1. */
export function getLightness(color: string): number {
  return chroma(color).get('lab.l') / 100;
}

/** Returns the CIEDE2000 difference, from 0 for equal colors to 100. */
export function getColorDifference(color: string, otherColor: string): number {
  return chroma.deltaE(color, otherColor);
}

export function hasContrast(color: string, backgroundColor: string): boolean {
  return getColorDifference(color, backgroundColor) > MIN_CONTRAST_DIFFERENCE;
}
