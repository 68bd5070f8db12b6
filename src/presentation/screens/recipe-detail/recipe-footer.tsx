import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { AppContext } from '@application/app-context';
import type { Recipe } from '@domain/recipes/recipe';
import { Button } from '@presentation/components/base/button';
import { Footer } from '@presentation/components/layout/footer';
import { showErrorToast } from '@presentation/components/overlays/toast';
import { describePdfError } from '@presentation/error-messages';
import { useApp } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { exportRecipePdf } from '@presentation/pdf/export-recipe-pdf';

/** The window width, in points of unscaled text, that fits both labels with their icons. */
const MIN_WIDTH_FOR_ICONS = 350;

function exportPdfWithRetry(app: AppContext, recipe: Recipe, servings: number): Promise<void> {
  return exportRecipePdf(app, recipe, servings).catch((error: unknown) =>
    showErrorToast({
      ...describePdfError(error),
      action: { label: 'Retry', onPress: () => exportPdfWithRetry(app, recipe, servings) },
    }),
  );
}

interface RecipeFooterProps {
  recipe: Recipe;
  servings: number;
}

export function RecipeFooter({ recipe, servings }: RecipeFooterProps): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [exportPdf, isExporting] = useExclusiveAction(() =>
    exportPdfWithRetry(app, recipe, servings),
  );
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <Footer>
      <Button
        label="Step by step"
        icon={hasIcons ? 'play' : undefined}
        onPress={() => navigation.navigate('StepMode', { recipeId: recipe.id, servings })}
        style={styles.primaryAction}
      />
      <Button
        label="Export PDF"
        icon={hasIcons ? 'share-outline' : undefined}
        variant="secondary"
        isBusy={isExporting}
        onPress={exportPdf}
        style={styles.secondaryAction}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  primaryAction: { flexGrow: 4, flexShrink: 1 },
  secondaryAction: { flexGrow: 1, flexShrink: 1 },
});
