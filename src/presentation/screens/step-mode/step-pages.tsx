import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AmountOptions } from '@domain/measurements/format-ingredient-amount';
import type { Recipe } from '@domain/recipes/recipe';
import { findStepIngredients } from '@domain/steps/find-step-ingredients';
import { formatCount } from '@domain/text/format-count';
import { Callout } from '@presentation/components/base/callout';
import { EmptyState } from '@presentation/components/base/empty-state';
import { SectionHeader } from '@presentation/components/base/section-header';
import { Text } from '@presentation/components/base/text';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { SPACING } from '@presentation/theme/tokens';

import { IngredientCard } from './ingredient-card';
import { TimerCard } from './timer-card';
import type { StepTimers } from './use-step-timers';

/** The step length from which the largest font would push the timer off a phone's screen. */
const LONG_STEP_LENGTH = 110;

interface StepPageProps {
  recipe: Recipe;
  step: string;
  stepIndex: number;
  amountOptions: AmountOptions;
  stepTimers: StepTimers;
}

export function StepPage({
  recipe,
  step,
  stepIndex,
  amountOptions,
  stepTimers,
}: StepPageProps): ReactNode {
  const lines = findStepIngredients(step, recipe.ingredients, amountOptions.catalog);
  return (
    <PageScrollView>
      <SectionHeader title={`Step ${stepIndex + 1} of ${recipe.steps.length}`} />
      <View style={styles.content}>
        <Text variant={step.length < LONG_STEP_LENGTH ? 'instruction' : 'subtitle'}>{step}</Text>
        {lines.length > 0 && (
          <View style={styles.ingredients}>
            <IngredientCard lines={lines} amountOptions={amountOptions} />
            {/* A step may use only part of an ingredient. */}
            <Text variant="caption" color="textSecondary">
              Total amounts for {formatCount(amountOptions.targetServings, 'serving')}
            </Text>
          </View>
        )}
        {stepTimers.timers
          .filter((stepTimer) => stepTimer.stepIndex === stepIndex)
          .map((stepTimer) => (
            <TimerCard key={stepTimer.id} stepTimer={stepTimer} stepTimers={stepTimers} />
          ))}
      </View>
    </PageScrollView>
  );
}

export function FinishPage({ recipe }: { recipe: Recipe }): ReactNode {
  return (
    <PageScrollView>
      <EmptyState artwork="cheers" title="Cheers!" message={`${recipe.name} is ready.`}>
        <Callout icon="bulb-outline" title="Serving suggestion" text={recipe.servingTip} />
      </EmptyState>
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  ingredients: { gap: SPACING.sm },
  content: { gap: SPACING.lg },
});
