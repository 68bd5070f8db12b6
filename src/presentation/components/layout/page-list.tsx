import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode, type RefObject } from 'react';

import { usePagePadding } from './use-page-padding';

interface PageListProps<Item> extends FlashListProps<Item> {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** The list returns to its top when this value changes. */
  scrollResetKey?: unknown;
}

export function PageList<Item>({
  ref,
  scrollResetKey,
  contentContainerStyle,
  ...props
}: PageListProps<Item>): ReactNode {
  const pagePadding = usePagePadding();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;

  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [listRef, scrollResetKey],
  );

  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default anchors the first visible row, which hides rows that are inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[pagePadding, contentContainerStyle]}
      {...props}
    />
  );
}
