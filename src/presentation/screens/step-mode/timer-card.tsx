import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCountdown, getRemainingMs } from '@domain/timers/timer';
import { Card } from '@presentation/components/base/card';
import { IconButton } from '@presentation/components/base/icon-button';
import { ProgressBar } from '@presentation/components/base/progress-bar';
import { Text } from '@presentation/components/base/text';
import { createThemedStyles } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';

import type { StepTimer, StepTimers } from './use-step-timers';

interface TimerCardProps {
  stepTimer: StepTimer;
  stepTimers: StepTimers;
}

export function TimerCard({ stepTimer, stepTimers }: TimerCardProps): ReactNode {
  const styles = useStyles();
  const { timer, durationMs, label } = stepTimer;
  const remainingMs = getRemainingMs(timer, stepTimers.currentTime);
  const isRunning = timer.status === 'running';
  const isFinished = timer.status === 'finished';
  return (
    <Card style={[styles.card, isFinished && styles.finishedCard]}>
      <View style={styles.controls}>
        <Text
          role="timer"
          variant="timer"
          color={isFinished ? 'primary' : 'text'}
          style={styles.countdown}
        >
          {formatCountdown(remainingMs)}
        </Text>
        <IconButton
          icon="refresh"
          label="Reset timer"
          variant="secondary"
          disabled={!isRunning && remainingMs === durationMs}
          onPress={() => stepTimers.resetStepTimer(stepTimer)}
        />
        <IconButton
          isLarge
          icon={isRunning ? 'pause' : 'play'}
          label={isRunning ? 'Pause timer' : 'Start timer'}
          variant="primary"
          disabled={isFinished}
          onPress={() => stepTimers.toggleStepTimer(stepTimer)}
        />
      </View>
      <ProgressBar label={label} fraction={1 - remainingMs / durationMs} />
      <Text
        variant={isFinished ? 'captionStrong' : 'caption'}
        color={isFinished ? 'primary' : 'textSecondary'}
      >
        {isFinished ? 'Time’s up' : 'Chimes and vibrates while Brimful is open.'}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.lg },
  finishedCard: { borderColor: colors.primary },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  countdown: { flexGrow: 1 },
}));
