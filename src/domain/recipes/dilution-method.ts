import { isIceLine, type ResolvedLine } from './resolved-line';

export type DilutionMethod = 'shaken' | 'stirred' | 'built' | 'blended' | 'none';

const ICE_PATTERN = /\bice\b(?![ -](cream|cold|water|bath|cube tray))/i;

/** Infers from the wording of `steps` how ice enters the drink. */
export function detectDilutionMethod(
  lines: readonly ResolvedLine[],
  steps: readonly string[],
): DilutionMethod {
  const iceStepIndex = steps.findIndex((step) => ICE_PATTERN.test(step));
  if (iceStepIndex === -1 && !lines.some(isIceLine)) {
    return 'none';
  }
  // Blending or shaking before the ice is added melts nothing.
  const stepText = steps.slice(Math.max(iceStepIndex, 0)).join(' ');
  if (/\bblend(er)?\b/i.test(stepText)) {
    return 'blended';
  }
  if (/\bshake\b/i.test(stepText)) {
    return 'shaken';
  }
  return /\bstir\b/i.test(stepText) && /\bstrain\b/i.test(stepText) ? 'stirred' : 'built';
}
