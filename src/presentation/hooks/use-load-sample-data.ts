import { loadSampleData } from '@application/samples/sample-workflows';
import { SAMPLE_RECIPES } from '@domain/samples/sample-recipes';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';

import { useApp } from './use-app';

export function useLoadSampleData(): () => void {
  const app = useApp();
  return () => {
    loadSampleData(app).then(
      () => showToast({ title: `Added ${SAMPLE_RECIPES.length} sample recipes` }),
      showSaveError,
    );
  };
}
