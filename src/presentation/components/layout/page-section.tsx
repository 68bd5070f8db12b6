import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

/** A non-scrolling stack of controls inside the page margins. */
export function PageSection({ style, ...props }: ViewProps): ReactNode {
  const { pageMargin } = usePageLayout();
  return <View style={[styles.section, { paddingHorizontal: pageMargin }, style]} {...props} />;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
