import { distance } from 'fastest-levenshtein';

function getMaxEditDistance(length: number): number {
  if (length < 4) {
    return 0;
  }
  return length < 6 ? 1 : 2;
}

/**
 * Returns the candidate that `text` most likely misspells, or undefined if none is near enough.
 * The earliest candidate wins a tie.
 */
export function findClosestText(text: string, candidates: Iterable<string>): string | undefined {
  let closestText: string | undefined;
  let maxDistance = getMaxEditDistance(text.length);
  for (const candidate of candidates) {
    // The length difference is a lower bound of the distance, and much cheaper to compute.
    if (Math.abs(candidate.length - text.length) > maxDistance) {
      continue;
    }
    const candidateDistance = distance(text, candidate);
    if (candidateDistance <= maxDistance) {
      closestText = candidate;
      maxDistance = candidateDistance - 1;
    }
  }
  return closestText;
}
