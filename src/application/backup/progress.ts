import { AbortError } from '@domain/backup/backup-errors';

/** Receives the completed fraction, from 0 to 1, at most once per percent. */
export type ProgressListener = (fraction: number) => void;

// React Native's AbortSignal has no throwIfAborted method.
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AbortError('signal was aborted');
  }
}

/** Reports 0 and returns a function that adds completed work. Both throw once `signal` aborts. */
export function startProgress(
  totalAmount: number,
  onProgress: ProgressListener,
  signal: AbortSignal | undefined,
): (amount: number) => void {
  let completedAmount = 0;
  let reportedPercent = 0;
  throwIfAborted(signal);
  onProgress(0);

  return (amount) => {
    throwIfAborted(signal);
    completedAmount += amount;
    const percent = Math.floor((100 * completedAmount) / totalAmount);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent / 100);
    }
  };
}
