import type { ReactNode } from 'react';

import { updateSettings } from '@application/settings/update-settings';
import type { UnitSystem } from '@domain/measurements/unit';
import { SegmentedControl } from '@presentation/components/base/segmented-control';
import type { Option } from '@presentation/components/base/selection';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';

const UNIT_SYSTEM_OPTIONS: readonly Option<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'us', label: 'US' },
];

export function UnitsControl(): ReactNode {
  const app = useApp();
  const unitSystem = useAppState((state) => state.settings.units);
  return (
    <SegmentedControl
      label="Units"
      options={UNIT_SYSTEM_OPTIONS}
      value={unitSystem}
      onChange={(units) => updateSettings(app, { units }).catch(showSaveError)}
    />
  );
}
