import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Artwork } from '@presentation/components/base/artwork';
import { Callout } from '@presentation/components/base/callout';
import { Text } from '@presentation/components/base/text';
import { TextSection } from '@presentation/components/base/text-section';
import { StackHeader } from '@presentation/components/layout/headers';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { Screen } from '@presentation/components/layout/screen';
import { useApp } from '@presentation/hooks/use-app';
import { SPACING } from '@presentation/theme/tokens';

const ARTWORK_DIAMETER = 128;

const DEVICE_BACKUP_TEXT =
  Platform.OS === 'ios'
    ? 'Your own iCloud or computer backup of this device includes Brimful’s data.'
    : 'This device’s automatic backup does not include Brimful’s data.';

export function AboutScreen(): ReactNode {
  const { appVersion } = useApp().services;
  return (
    <Screen>
      <StackHeader title="About" />
      <PageScrollView>
        <View style={styles.identity}>
          <Artwork name="cheers" diameter={ARTWORK_DIAMETER} />
          <Text variant="title" style={styles.name}>
            Brimful
          </Text>
          <Text color="textSecondary">Version {appVersion}</Text>
        </View>
        <Callout
          icon="lock-closed-outline"
          title="All your data stays on this device"
          text="Brimful sends nothing anywhere. It has no account, no subscription and no analytics, and it works without a connection."
        />
        <TextSection
          title="Changing phones"
          text={`${DEVICE_BACKUP_TEXT} Before you change phones, use Back up in Settings, then Restore that file on the new one.`}
        />
        <TextSection
          title="The recipes"
          text="The built-in recipes were written by an AI model and have not been taste-tested. Strengths are estimates, and “Contains” lists only what is typical, so check labels if you have an allergy. Please drink responsibly."
        />
        <TextSection
          title="Credits"
          text="The official cocktails follow the proportions of the International Bartenders Association. The typeface is Inter by Rasmus Andersson (SIL Open Font License), and the icons are Ionicons (MIT)."
        />
      </PageScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  name: { marginTop: SPACING.md },
});
