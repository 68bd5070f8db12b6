import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { usePagePadding } from './use-page-padding';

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
