import { useState } from 'react';

import type { ProgressListener } from '@application/backup/progress';

export interface Progress {
  title: string;
  fraction: number;
  cancelTask: () => void;
}

type Task<Result> = (onProgress: ProgressListener, signal: AbortSignal) => Promise<Result>;

interface ProgressTask {
  /** Null until the running task first reports progress. */
  progress: Progress | null;
  runTask: <Result>(title: string, task: Task<Result>) => Promise<Result>;
}

export function useProgressTask(): ProgressTask {
  const [progress, setProgress] = useState<Progress | null>(null);

  function runTask<Result>(title: string, task: Task<Result>): Promise<Result> {
    const controller = new AbortController();
    const cancelTask = (): void => controller.abort();
    return task(
      (fraction) => setProgress({ title, fraction, cancelTask }),
      controller.signal,
    ).finally(() => setProgress(null));
  }

  return { progress, runTask };
}
