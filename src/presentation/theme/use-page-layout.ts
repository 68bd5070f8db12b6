import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from './tokens';

/** The width, in points of unscaled text, below which side-by-side controls no longer fit. */
const MIN_ROW_LAYOUT_WIDTH = 260;

interface PageLayout {
  /** The horizontal padding that centers the content and clears the safe area. */
  pageMargin: number;
  contentWidth: number;
  /** Whether the system text size is too large for controls to share a row. */
  hasLargeText: boolean;
}

export function usePageLayout(): PageLayout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const minMargin = SPACING.lg + Math.max(insets.left, insets.right);
  const pageMargin = Math.max(minMargin, (width - SIZES.maxContentWidth) / 2);
  const contentWidth = width - 2 * pageMargin;
  return {
    pageMargin,
    contentWidth,
    hasLargeText: contentWidth / fontScale < MIN_ROW_LAYOUT_WIDTH,
  };
}
