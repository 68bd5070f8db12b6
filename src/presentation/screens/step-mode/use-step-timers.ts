import { useEffect, useEffectEvent, useState } from 'react';

import { findDurations } from '@domain/steps/find-durations';
import { getRemainingMs, toggleTimer, type Timer } from '@domain/timers/timer';
import { showToast } from '@presentation/components/overlays/toast';
import { useApp } from '@presentation/hooks/use-app';

const TICK_INTERVAL_MS = 200;

export interface StepTimer {
  id: string;
  stepIndex: number;
  /** The duration as the step names it. */
  label: string;
  durationMs: number;
  timer: Timer;
}

export interface StepTimers {
  timers: readonly StepTimer[];
  isAnyRunning: boolean;
  currentTime: number;
  toggleStepTimer: (stepTimer: StepTimer) => void;
  resetStepTimer: (stepTimer: StepTimer) => void;
}

function createStepTimers(steps: readonly string[]): StepTimer[] {
  return steps.flatMap((step, stepIndex) =>
    findDurations(step).map(({ seconds, label }, durationIndex): StepTimer => {
      const durationMs = seconds * 1000;
      return {
        id: `${stepIndex}:${durationIndex}`,
        stepIndex,
        label,
        durationMs,
        timer: { status: 'paused', remainingMs: durationMs },
      };
    }),
  );
}

/** One timer for each duration that `steps` name. They keep running across steps. */
export function useStepTimers(steps: readonly string[]): StepTimers {
  const { services } = useApp();
  const [timers, setTimers] = useState(() => createStepTimers(steps));
  const [currentTime, setCurrentTime] = useState(() => Date.now());
  const isAnyRunning = timers.some(({ timer }) => timer.status === 'running');

  function replaceTimer({ id }: StepTimer, timer: Timer): void {
    setTimers((stepTimers) =>
      stepTimers.map((stepTimer) => (stepTimer.id === id ? { ...stepTimer, timer } : stepTimer)),
    );
  }

  const handleTick = useEffectEvent(() => {
    const tickTime = Date.now();
    setCurrentTime(tickTime);
    for (const stepTimer of timers) {
      if (stepTimer.timer.status === 'running' && getRemainingMs(stepTimer.timer, tickTime) === 0) {
        replaceTimer(stepTimer, { status: 'finished' });
        services.playTimerAlert();
        showToast({ title: `Time’s up for step ${stepTimer.stepIndex + 1}` });
      }
    }
  });

  useEffect(() => {
    if (!isAnyRunning) {
      return undefined;
    }
    // Each render schedules one tick, so a slow render cannot finish the same timer twice.
    const timeout = setTimeout(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [isAnyRunning, currentTime]);

  return {
    timers,
    isAnyRunning,
    currentTime,
    toggleStepTimer: (stepTimer) => {
      const toggleTime = Date.now();
      setCurrentTime(toggleTime);
      replaceTimer(stepTimer, toggleTimer(stepTimer.timer, toggleTime));
    },
    resetStepTimer: (stepTimer) =>
      replaceTimer(stepTimer, { status: 'paused', remainingMs: stepTimer.durationMs }),
  };
}
