/** Times are epoch milliseconds. A running timer stores its end, so it needs no ticks to advance. */
export type Timer =
  | { status: 'running'; endTime: number }
  | { status: 'paused'; remainingMs: number }
  | { status: 'finished' };

export function getRemainingMs(timer: Timer, currentTime: number): number {
  switch (timer.status) {
    case 'running':
      return Math.max(0, timer.endTime - currentTime);
    case 'paused':
      return timer.remainingMs;
    case 'finished':
      return 0;
  }
}

/** Starts a paused timer and pauses a running one. */
export function toggleTimer(timer: Timer, currentTime: number): Timer {
  const remainingMs = getRemainingMs(timer, currentTime);
  return timer.status === 'running'
    ? { status: 'paused', remainingMs }
    : { status: 'running', endTime: currentTime + remainingMs };
}

/** Returns "2:48". Rounds up, so that "0:00" appears only at the end. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
