import type { ReactNode } from 'react';

import { removeSampleData } from '@application/samples/sample-workflows';
import { SAMPLE_RECIPES } from '@domain/samples/sample-recipes';
import { formatCount } from '@domain/text/format-count';
import { CardList } from '@presentation/components/base/card';
import { MenuRow } from '@presentation/components/base/menu-row';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { useLoadSampleData } from '@presentation/hooks/use-load-sample-data';

export function SampleDataCard(): ReactNode {
  const app = useApp();
  const loadSampleData = useLoadSampleData();
  const isLoaded = useAppState((state) => state.settings.sampleLoaded);
  const recipesById = useAppState((state) => state.recipesById);
  const sampleCount = [...recipesById.values()].filter((recipe) => recipe.isSample).length;

  function removeSamples(): void {
    removeSampleData(app).then(
      () => showToast({ title: `Removed ${formatCount(sampleCount, 'sample recipe')}` }),
      showSaveError,
    );
  }

  return (
    <CardList>
      <MenuRow
        icon="sparkles-outline"
        title="Load sample data"
        subtitle={isLoaded ? 'Already loaded' : `${SAMPLE_RECIPES.length} recipes and a collection`}
        disabled={isLoaded}
        onPress={loadSampleData}
      />
      <MenuRow
        icon="trash-outline"
        title="Remove sample data"
        subtitle={isLoaded ? 'Keeps the ones you have edited' : 'None loaded'}
        disabled={!isLoaded}
        onPress={removeSamples}
      />
    </CardList>
  );
}
