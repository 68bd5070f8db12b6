import { estimateDrinkVolume, measureMilliliters } from './drink-volume';
import type { ResolvedLine } from './resolved-line';

export function isAlcoholicLine(line: ResolvedLine): boolean {
  return line.ingredient.abv > 0;
}

/** Returns the volume of pure alcohol, or null when an alcoholic line has no measurable amount. */
export function measureAlcoholMilliliters(lines: readonly ResolvedLine[]): number | null {
  let alcoholMilliliters = 0;
  for (const line of lines.filter(isAlcoholicLine)) {
    const milliliters = measureMilliliters(line);
    if (milliliters === null) {
      return null;
    }
    alcoholMilliliters += (milliliters * line.ingredient.abv) / 100;
  }
  return alcoholMilliliters;
}

/** Returns a whole percentage of at least 1, so that a drink with alcohol never reads as 0%. */
export function estimateStrengthPercent(
  lines: readonly ResolvedLine[],
  steps: readonly string[],
): number | null {
  const alcoholMilliliters = measureAlcoholMilliliters(lines);
  if (alcoholMilliliters === null || alcoholMilliliters === 0) {
    return null;
  }
  const { dilutedMilliliters } = estimateDrinkVolume(lines, steps);
  return Math.max(1, Math.round((100 * alcoholMilliliters) / dilutedMilliliters));
}
