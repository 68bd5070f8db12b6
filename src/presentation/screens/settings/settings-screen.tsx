import type { ReactNode } from 'react';

import { updateSettings } from '@application/settings/update-settings';
import type { Settings } from '@domain/settings/settings';
import { CardList } from '@presentation/components/base/card';
import { MenuRow } from '@presentation/components/base/menu-row';
import { SectionHeader } from '@presentation/components/base/section-header';
import { SegmentedControl } from '@presentation/components/base/segmented-control';
import type { Option } from '@presentation/components/base/selection';
import { UnitsControl } from '@presentation/components/form/units-control';
import { StackHeader } from '@presentation/components/layout/headers';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { Screen } from '@presentation/components/layout/screen';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import type { ScreenProps } from '@presentation/navigation/routes';

import { BackupRow } from './backup-row';
import { RestoreRow } from './restore-row';
import { SampleDataCard } from './sample-data-card';

const APPEARANCE_OPTIONS: readonly Option<Settings['colorScheme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const app = useApp();
  const appearance = useAppState((state) => state.settings.colorScheme);
  return (
    <Screen>
      <StackHeader title="Settings" />
      <PageScrollView>
        <SectionHeader title="Units" />
        <UnitsControl />
        <SectionHeader title="Appearance" />
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(colorScheme) => updateSettings(app, { colorScheme }).catch(showSaveError)}
        />
        <SectionHeader title="Your recipes" />
        <CardList>
          <BackupRow />
          <RestoreRow />
        </CardList>
        <SectionHeader title="Sample data" />
        <SampleDataCard />
        <SectionHeader title="About" />
        <CardList>
          <MenuRow
            hasChevron
            icon="lock-closed-outline"
            title="About Brimful"
            subtitle="All your data stays on this device"
            onPress={() => navigation.navigate('About')}
          />
        </CardList>
      </PageScrollView>
    </Screen>
  );
}
