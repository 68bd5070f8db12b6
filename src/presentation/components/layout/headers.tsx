import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@presentation/components/base/icon-button';
import { Text } from '@presentation/components/base/text';
import { SPACING } from '@presentation/theme/tokens';

import { PageSection } from './page-section';

/** A row of controls below the status bar. */
export function HeaderBar({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <PageSection style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
      {children}
    </PageSection>
  );
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
}

function CloseButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />;
}

interface TabHeaderProps {
  title: string;
  overline?: string;
}

export function TabHeader({ title, overline }: TabHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <View style={[styles.title, styles.tabTitle]}>
        {overline !== undefined && (
          <Text variant="captionStrong" color="primary">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </View>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderBar>
  );
}

interface StackHeaderProps {
  title: string;
  /** Shows a close button in place of the back button. */
  hasCloseButton?: boolean;
  /** The trailing actions. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  hasCloseButton = false,
  children,
}: StackHeaderProps): ReactNode {
  return (
    <HeaderBar>
      {hasCloseButton ? <CloseButton /> : <BackButton />}
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={[styles.title, styles.stackTitle]}
      >
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  tabTitle: { paddingVertical: SPACING.xs },
  stackTitle: { marginLeft: SPACING.xs },
});
