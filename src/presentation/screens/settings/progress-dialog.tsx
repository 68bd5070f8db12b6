import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProgressListener } from '@application/backup/progress';
import { Button } from '@presentation/components/base/button';
import { ProgressBar } from '@presentation/components/base/progress-bar';
import { Text } from '@presentation/components/base/text';
import { KeepScreenAwake } from '@presentation/components/layout/keep-screen-awake';
import { Dialog } from '@presentation/components/overlays/dialog';
import { SPACING } from '@presentation/theme/tokens';

interface Progress {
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

export function ProgressDialog({ title, fraction, cancelTask }: Progress): ReactNode {
  return (
    <>
      <KeepScreenAwake />
      <Dialog title={title} message="Keep Brimful open until this is done." onClose={cancelTask}>
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={fraction} />
          <Text variant="amount" color="primary">
            {Math.round(fraction * 100)}%
          </Text>
        </View>
        <Button label="Cancel" variant="secondary" onPress={cancelTask} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
