import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { formatCount } from '@domain/text/format-count';
import { Button } from '@presentation/components/base/button';
import { IconButton } from '@presentation/components/base/icon-button';
import { Footer } from '@presentation/components/layout/footer';
import { StackHeader } from '@presentation/components/layout/headers';
import { KeepScreenAwake } from '@presentation/components/layout/keep-screen-awake';
import { Pager } from '@presentation/components/layout/pager';
import { Screen } from '@presentation/components/layout/screen';
import { ConfirmDialog } from '@presentation/components/overlays/confirm-dialog';
import { Sheet } from '@presentation/components/overlays/sheet';
import { MissingRecipe } from '@presentation/components/recipes/missing-recipe';
import { useAmountOptions } from '@presentation/hooks/use-amount-options';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useLeaveConfirmation } from '@presentation/hooks/use-leave-confirmation';
import { useRecipe } from '@presentation/hooks/use-recipe';
import type { ScreenProps } from '@presentation/navigation/routes';

import { IngredientCard } from './ingredient-card';
import { FinishPage, StepPage } from './step-pages';
import { StepProgress } from './step-progress';
import { useStepTimers } from './use-step-timers';

function StepMode({ recipe, servings }: { recipe: Recipe; servings: number }): ReactNode {
  const navigation = useNavigation();
  const amountOptions = useAmountOptions(recipe, servings);
  const stepTimers = useStepTimers(recipe.steps);
  const leaveConfirmation = useLeaveConfirmation(stepTimers.isAnyRunning);
  const [pageIndex, setPageIndex] = useState(0);
  const [isIngredientSheetOpen, setIsIngredientSheetOpen] = useState(false);
  const stepCount = recipe.steps.length;
  const currentStep = recipe.steps[pageIndex];

  useAnnouncement(currentStep ?? 'Cheers!');

  return (
    <Screen>
      <KeepScreenAwake />
      <StackHeader hasCloseButton title={recipe.name}>
        <IconButton
          icon="list"
          label="All ingredients"
          onPress={() => setIsIngredientSheetOpen(true)}
        />
      </StackHeader>
      <StepProgress
        stepCount={stepCount}
        pageIndex={pageIndex}
        stepTimers={stepTimers}
        onPageChange={setPageIndex}
      />
      <Pager
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        pages={[
          ...recipe.steps.map((step, stepIndex) => (
            <StepPage
              key={stepIndex}
              recipe={recipe}
              step={step}
              stepIndex={stepIndex}
              amountOptions={amountOptions}
              stepTimers={stepTimers}
            />
          )),
          <FinishPage key="finish" recipe={recipe} />,
        ]}
      />
      <Footer>
        <Button
          label="Back"
          variant="secondary"
          disabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
          style={styles.backButton}
        />
        {pageIndex < stepCount ? (
          <Button
            label={pageIndex === stepCount - 1 ? 'Finish' : 'Next step'}
            onPress={() => setPageIndex(pageIndex + 1)}
            style={styles.nextButton}
          />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} style={styles.nextButton} />
        )}
      </Footer>
      {isIngredientSheetOpen && (
        <Sheet
          title={`For ${formatCount(servings, 'serving')}`}
          onClose={() => setIsIngredientSheetOpen(false)}
        >
          <IngredientCard lines={recipe.ingredients} amountOptions={amountOptions} />
        </Sheet>
      )}
      {leaveConfirmation.isPending && (
        <ConfirmDialog
          title="Stop the timer?"
          message="Leaving step by step stops its timers."
          confirmLabel="Stop and leave"
          cancelLabel="Keep going"
          onConfirm={leaveConfirmation.confirmLeave}
          onClose={leaveConfirmation.cancelLeave}
        />
      )}
    </Screen>
  );
}

export function StepModeScreen({ route }: ScreenProps<'StepMode'>): ReactNode {
  const recipe = useRecipe(route.params.recipeId);
  return recipe ? <StepMode recipe={recipe} servings={route.params.servings} /> : <MissingRecipe />;
}

const styles = StyleSheet.create({
  backButton: { flex: 1 },
  nextButton: { flex: 2 },
});
