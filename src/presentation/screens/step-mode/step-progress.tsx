import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCountdown, getRemainingMs } from '@domain/timers/timer';
import { Chip } from '@presentation/components/base/chip';
import { ChipGroup } from '@presentation/components/base/chip-group';
import { PageSection } from '@presentation/components/layout/page-section';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';

import type { StepTimers } from './use-step-timers';

interface StepProgressProps {
  stepCount: number;
  pageIndex: number;
  stepTimers: StepTimers;
  onPageChange: (pageIndex: number) => void;
}

/** One segment per step, and a chip for each timer that runs on another step. */
export function StepProgress({
  stepCount,
  pageIndex,
  stepTimers,
  onPageChange,
}: StepProgressProps): ReactNode {
  const styles = useStyles();
  const otherTimers = stepTimers.timers.filter(
    ({ stepIndex, timer }) => stepIndex !== pageIndex && timer.status === 'running',
  );
  return (
    <PageSection style={styles.section}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: stepCount }, (_, stepIndex) => (
          <View
            key={stepIndex}
            style={[styles.segment, stepIndex <= pageIndex && styles.reachedSegment]}
          />
        ))}
      </View>
      {otherTimers.length > 0 && (
        <ChipGroup>
          {otherTimers.map(({ id, stepIndex, timer }) => (
            <Chip
              key={id}
              label={`Step ${stepIndex + 1} · ${formatCountdown(getRemainingMs(timer, stepTimers.currentTime))}`}
              variant="secondary"
              leadingIcon="timer-outline"
              onPress={() => onPageChange(stepIndex)}
            />
          ))}
        </ChipGroup>
      )}
    </PageSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { paddingBottom: SPACING.xs },
  segments: { flexDirection: 'row', gap: SPACING.xs, overflow: 'hidden' },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  reachedSegment: { backgroundColor: colors.primary },
}));
