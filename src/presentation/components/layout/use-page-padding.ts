import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

/** Returns the padding that centers scrolling content and clears the home indicator. */
export function usePagePadding(): ViewStyle {
  const { pageMargin } = usePageLayout();
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: pageMargin, paddingBottom: insets.bottom + SPACING.lg };
}
