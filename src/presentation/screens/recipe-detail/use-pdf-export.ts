import type { AppContext } from '@application/app-context';
import type { Recipe } from '@domain/recipes/recipe';
import { showErrorToast } from '@presentation/components/overlays/toast';
import { describePdfError } from '@presentation/error-messages';
import { useApp } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { exportRecipePdf } from '@presentation/pdf/export-recipe-pdf';

function exportPdfWithRetry(app: AppContext, recipe: Recipe, servings: number): Promise<void> {
  return exportRecipePdf(app, recipe, servings).catch((error: unknown) =>
    showErrorToast({
      ...describePdfError(error),
      action: { label: 'Retry', onPress: () => exportPdfWithRetry(app, recipe, servings) },
    }),
  );
}

export function usePdfExport(
  recipe: Recipe,
  servings: number,
): { exportPdf: () => void; isExporting: boolean } {
  const app = useApp();
  const [exportPdf, isExporting] = useExclusiveAction(() =>
    exportPdfWithRetry(app, recipe, servings),
  );
  return { exportPdf, isExporting };
}
