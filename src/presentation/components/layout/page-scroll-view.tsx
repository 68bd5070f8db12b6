import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

/** Returns the padding that centers scrolling content and clears the home indicator. */
export function usePagePadding(): ViewStyle {
  const { pageMargin } = usePageLayout();
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: pageMargin, paddingBottom: insets.bottom + SPACING.lg };
}

interface PageScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function PageScrollView({
  contentContainerStyle,
  ...props
}: PageScrollViewProps): ReactNode {
  const pagePadding = usePagePadding();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pagePadding, contentContainerStyle]}
      {...props}
    />
  );
}
